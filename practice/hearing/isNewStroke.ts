import { mean, meanBy, range } from 'es-toolkit';
import type { FrameLog } from './FrameLog';

/** Frames looked at on either side of a dip: more than a cycle of vibrato. */
export const STROKE_REACH = 25;
const DIP_REACH = 12;
const SURROUNDINGS = range(DIP_REACH, STROKE_REACH + 1).flatMap(away => [
  -away,
  away,
]);
const BOTTOM = range(-3, 6);

/** A dip is at least 3 dB under a peak on each side. */
const SHALLOWEST_DIP = Math.SQRT2;
/** A note is played again when it has died away by 18 dB and then gains 12 dB within 80 ms. */
const DIED_AWAY = 1 / 8;
const ATTACK_GAIN = 4;
const ATTACK_FRAMES = 8;
/** The fall that a bow change needs on an even tone, and what unevenness and a kink add to it and take off. */
const FALL_DB = 5;
const SPREAD_WEIGHT = 1.8;
const FLUTTER_WEIGHT = 3;
const KINK_WEIGHT = 1.8;
/** A frame with no pitch counts as the sharpest kink. */
const LEAST_KINK_CENTS = 0.2;
const MOST_KINK_CENTS = 12;
/** Keeps digital silence finite. */
const LEAST_LEVEL = 1e-6;

/** Whether the same pitch was started afresh at a frame. */
export function isNewStroke(log: FrameLog, index: number): boolean {
  return isPlayedAgain(log, index) || isBowChange(log, index);
}

function isPlayedAgain(log: FrameLog, index: number): boolean {
  const attack = index + ATTACK_FRAMES;
  return (
    log.levels[attack] > ATTACK_GAIN * log.levels[index] &&
    !Number.isNaN(log.cents[attack]) &&
    log.peakLevel(index - DIP_REACH, index) <
      DIED_AWAY * log.peakLevel(0, index)
  );
}

/**
 * A bow change is a dip in level. Vibrato makes dips too, above all in a room,
 * so the fall must stand out from how the level varies around it. A kink in
 * the pitch, where the string starts afresh, speaks for a shallower one.
 */
function isBowChange(log: FrameLog, dip: number): boolean {
  const { levels } = log;
  const bottom = levels[dip];
  for (let away = 1; away <= DIP_REACH; away++) {
    if (levels[dip - away] < bottom || levels[dip + away] <= bottom) {
      return false;
    }
  }
  const before = log.peakLevel(dip - STROKE_REACH, dip);
  const after = log.peakLevel(dip, dip + STROKE_REACH);
  return (
    Math.min(before, after) > SHALLOWEST_DIP * bottom &&
    decibels(before, bottom) > fallNeeded(log, dip)
  );
}

function fallNeeded({ levels, cents }: FrameLog, dip: number): number {
  const heights = SURROUNDINGS.map(away =>
    decibels(levels[dip + away], levels[dip]),
  );
  const height = mean(heights);
  const spread = Math.sqrt(meanBy(heights, each => (each - height) ** 2));
  const flutter = meanBy(SURROUNDINGS, away =>
    Math.abs(decibels(levels[dip + away], levels[dip + away - 1])),
  );
  const kinkOver = (aways: number[]) =>
    LEAST_KINK_CENTS + meanBy(aways, away => kinkAt(cents, dip + away));
  return (
    FALL_DB +
    SPREAD_WEIGHT * spread +
    FLUTTER_WEIGHT * flutter -
    KINK_WEIGHT * Math.log(kinkOver(BOTTOM) / kinkOver(SURROUNDINGS))
  );
}

function kinkAt(cents: Float64Array, index: number): number {
  const kink = Math.abs(cents[index] - 2 * cents[index - 1] + cents[index - 2]);
  return kink < MOST_KINK_CENTS ? kink : MOST_KINK_CENTS;
}

function decibels(level: number, reference: number): number {
  return 20 * Math.log10((level + LEAST_LEVEL) / (reference + LEAST_LEVEL));
}
