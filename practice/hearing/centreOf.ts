import { clamp } from 'es-toolkit';
import { softMedian } from './curves';
import type { Vibrato } from './heardNote';
import { frameSecondsOf, type Stretch } from './stretch';

/** Not all of it, since a room or a microphone also makes one side of a vibrato louder. */
const LEAN_SHARE = 0.75;

/**
 * The one pitch that stands for a note: the median of its centre line, so that a
 * corrected landing does not count, weighted by loudness, so that its ring hardly does.
 * A lopsided vibrato pulls it towards the side where the sound lingers.
 */
export function centreOf(
  stretch: Stretch,
  centreLine: readonly number[],
  vibrato: Vibrato | null,
): number {
  const loudness = stretch.levels.map(Math.sqrt);
  const centre = softMedian(centreLine, loudness);
  if (!vibrato) {
    return centre;
  }
  // The frames beyond a whole number of cycles repeat the first ones, so each end counts half.
  const { length } = centreLine;
  const spare = length % (1 / (vibrato.rateHz * frameSecondsOf(stretch)));
  const weights = loudness.map(
    (weight, i) =>
      weight * (1 - clamp(spare - Math.min(i, length - 1 - i), 0, 1) / 2),
  );
  const swing = stretch.cents.map((cents, i) => cents - centreLine[i]);
  return centre + LEAN_SHARE * softMedian(swing, weights);
}
