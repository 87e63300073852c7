import { range } from 'es-toolkit';
import { movingMean, valueAt } from './curves';
import type { PitchShape } from './pitchShape';
import type { Stretch } from './stretch';

const POINTS_PER_SECOND = 50;
const MOST_POINTS = 160;
/** About five points to a cycle of a fast vibrato. With fewer, it would draw a wave that was never played. */
const FEWEST_POINTS_PER_SECOND = 36;

/** The pitch at even steps, in cents from `centre`. A long note keeps only its centre line. */
export function contourOf(
  { seconds, cents }: Stretch,
  { centre, centreLine }: PitchShape,
): number[] {
  const points = Math.min(
    Math.ceil(seconds * POINTS_PER_SECOND) + 1,
    MOST_POINTS,
  );
  const step = (cents.length - 1) / (points - 1);
  const curve =
    points / seconds >= FEWEST_POINTS_PER_SECOND
      ? cents
      : movingMean(centreLine, Math.ceil(step));
  return range(points).map(point => valueAt(curve, point * step) - centre);
}
