import type { Curve, Peak } from './Curve';

/** A multiple counts if its peak has this share of the first one's height. */
const FAIR_HEIGHT = 0.6;
/** How far a peak may be from where it is due: in samples, or as a share of the period. */
const STRAY_SAMPLES = 0.7;
const STRAY_SHARE = 0.04;
/** A click rings for a few periods, in our own filters if nowhere else. A note repeats for longer. */
const SHORTEST_REPEAT_SECONDS = 0.0025;

/**
 * Measures a roughly known period on `curve`, and sets `result` to it and to
 * the curve's height there, or to no height if the curve lacks its peaks. The
 * peak at the nth multiple gives the period n times as finely, so they all vote.
 */
export function refinePeriod(curve: Curve, rough: number, result: Peak): void {
  const stray = Math.max(STRAY_SAMPLES, STRAY_SHARE * rough);
  let period = rough;
  let firstHeight = 0;
  let furthest = 0;
  let lags = 0;
  let multiples = 0;
  for (let n = 1; n * period < curve.longestLag + 0.5; n++) {
    const due = n * period;
    curve.measurePeak(climb(curve, Math.round(due)), result);
    if (
      Math.abs(result.lag - due) < stray &&
      result.height > FAIR_HEIGHT * firstHeight
    ) {
      firstHeight ||= result.height;
      furthest = result.lag;
      lags += result.lag;
      multiples += n;
      period = lags / multiples;
    }
  }
  result.lag = period;
  result.height =
    furthest > SHORTEST_REPEAT_SECONDS * curve.rate ? firstHeight : 0;
}

/** The local maximum uphill from `start`. */
function climb({ values, longestLag }: Curve, start: number): number {
  const step = values[start + 1] > values[start - 1] ? 1 : -1;
  const limit = step > 0 ? longestLag : 1;
  let index = start;
  while (index !== limit && values[index + step] > values[index]) {
    index += step;
  }
  return index;
}
