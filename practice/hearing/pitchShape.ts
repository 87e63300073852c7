import { median } from 'es-toolkit';
import { centreOf } from './centreOf';
import { fillGaps, movingMean, softMedian, spanOf, valueAt } from './curves';
import type { Vibrato } from './heardNote';
import { frameSecondsOf, type Stretch } from './stretch';
import { findWaves, isTrill, type Swing } from './swings';

const SMOOTHING_REACH = 2;
/** It takes this many swings to be sure of a wave, unless it fills the whole note. */
const FEWEST_SWINGS = 3;
/** An open string wavers by less than this. */
const NARROWEST_CENTS = 10;
/** A wave that turns this many swings from an end of the note is taken to reach that end. */
const OVERRUN_SWINGS = 1.7;
const OPENING_PAIRS = 5;
const OPENING_CENTS = 3;

export interface PitchShape {
  centre: number;
  /** The pitch at each frame, with the vibrato taken out. */
  centreLine: number[];
  vibrato: Vibrato | null;
}

export function shapeOf(stretch: Stretch): PitchShape {
  const { centreLine, vibratoSwings } = separateVibrato(stretch.cents);
  const vibrato = measureVibrato(vibratoSwings, frameSecondsOf(stretch));
  return {
    centre: centreOf(stretch, centreLine, vibrato),
    centreLine,
    vibrato,
  };
}

/**
 * The centre line runs through the middle of each swing of a vibrato, and along
 * the lower note of a trill. Elsewhere it is the pitch itself.
 */
export function separateVibrato(cents: readonly number[]) {
  const line = movingMean(cents, SMOOTHING_REACH);
  const waves = findWaves(line, SMOOTHING_REACH + 0.5).map(swings => ({
    swings,
    trills: isTrill(swings, cents),
    ...extentOf(swings, line.length),
  }));
  const certain = waves.filter(
    ({ swings, first, end }) =>
      swings.length >= FEWEST_SWINGS || end - first === line.length,
  );
  // A few swings alone are the finger searching. Beside a certain wave, they are more of it.
  if (certain.length === 0) {
    return { centreLine: line, vibratoSwings: [] };
  }
  for (const { swings, trills, first, end } of waves) {
    line.fill(NaN, first, end);
    for (const { from, to, lowCents, middleCents } of swings) {
      line[Math.round((from + to) / 2)] = trills ? lowCents : middleCents;
    }
  }
  const vibratoSwings = certain.flatMap(wave =>
    wave.trills ? [] : wave.swings,
  );
  if (vibratoSwings.length > 0) {
    levelOpening(line, cents, framesPerSwing(vibratoSwings));
  }
  return { centreLine: fillGaps(line), vibratoSwings };
}

/**
 * A finger may correct itself before the first whole swing is over. Two frames
 * one swing apart cancel at any phase, so a few such pairs that agree show the opening pitch.
 */
function levelOpening(
  line: number[],
  cents: readonly number[],
  swingFrames: number,
): void {
  const pairs = cents
    .slice(0, OPENING_PAIRS)
    .map((pitch, i) => (pitch + valueAt(cents, i + swingFrames)) / 2);
  if (spanOf(pairs) <= OPENING_CENTS) {
    line.fill(median(pairs), 0, Math.round(swingFrames) + 1);
  }
}

function framesPerSwing(swings: readonly Swing[]): number {
  return softMedian(
    swings.map(({ from, to }) => to - from),
    swings.map(swing => swing.widthCents),
  );
}

function extentOf(wave: readonly Swing[], length: number) {
  const frames = framesPerSwing(wave);
  const overrun = OVERRUN_SWINGS * frames;
  const { from } = wave[0];
  const { to } = wave[wave.length - 1];
  return {
    first: from < overrun ? 0 : Math.round(from - frames / 2),
    end: length - to < overrun ? length : Math.round(to + frames / 2),
  };
}

function measureVibrato(
  swings: readonly Swing[],
  frameSeconds: number,
): Vibrato | null {
  if (swings.length === 0) {
    return null;
  }
  const frames = framesPerSwing(swings);
  const widthCents =
    median(swings.map(swing => swing.widthCents)) / smoothingGain(frames);
  return widthCents < NARROWEST_CENTS
    ? null
    : { widthCents, rateHz: 1 / (2 * frames * frameSeconds) };
}

/** The share of a wave's width that is left by the moving mean and the detector's window of two frames. */
function smoothingGain(swingFrames: number): number {
  const points = 2 * SMOOTHING_REACH + 1;
  const angle = Math.PI / (2 * swingFrames);
  return (
    (Math.cos(angle) * Math.sin(points * angle)) / (points * Math.sin(angle))
  );
}
