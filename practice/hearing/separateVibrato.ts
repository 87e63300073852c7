import { median, sumBy } from 'es-toolkit';
import { fillGaps, movingMean } from './curves';
import type { Vibrato } from './heardNote';
import { frameSecondsOf, type Stretch } from './stretch';
import { findWaves, type Swing } from './swings';

const SMOOTHING_REACH = 2;
/** Two cycles. Fewer count only where they fill the whole note. */
const FEWEST_SWINGS = 4;
/** An open string wavers by less than this. */
const NARROWEST_CENTS = 10;
/** How far a wave may run beyond the last turn that can be seen, in swings. */
const OVERRUN = 1.7;

export interface PitchShape {
  /** The pitch at each frame, with the vibrato taken out. */
  centreLine: number[];
  vibrato: Vibrato | null;
}

/** Under vibrato the centre runs through the middle of each swing; elsewhere it is the pitch itself. */
export function separateVibrato(stretch: Stretch): PitchShape {
  const line = movingMean(stretch.cents, SMOOTHING_REACH);
  const swings: Swing[] = [];
  for (const wave of findWaves(line)) {
    const { first, end } = extentOf(wave, line.length);
    const fillsNote = end - first === line.length;
    if (fillsNote || wave.length > 1) {
      line.fill(NaN, first, end);
      for (const { from, to, middleCents } of wave) {
        line[Math.round((from + to) / 2)] = middleCents;
      }
    }
    if (fillsNote || wave.length >= FEWEST_SWINGS) {
      swings.push(...wave);
    }
  }
  return {
    centreLine: fillGaps(line),
    vibrato: measure(swings, frameSecondsOf(stretch)),
  };
}

function framesPerSwing(swings: readonly Swing[]): number {
  return sumBy(swings, ({ from, to }) => to - from) / swings.length;
}

function extentOf(wave: readonly Swing[], length: number) {
  const frames = framesPerSwing(wave);
  const { from } = wave[0];
  const { to } = wave[wave.length - 1];
  return {
    first: from < OVERRUN * frames ? 0 : Math.round(from - frames / 2),
    end: length - to < OVERRUN * frames ? length : Math.round(to + frames / 2),
  };
}

function measure(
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

/** The share of a wave's width that the moving mean leaves. */
function smoothingGain(swingFrames: number): number {
  const points = 2 * SMOOTHING_REACH + 1;
  const angle = Math.PI / (2 * swingFrames);
  return Math.sin(points * angle) / (points * Math.sin(angle));
}
