import { sum } from 'es-toolkit';

/** Draws a straight line across each run of NaN, in place. A run at either end is levelled. */
export function fillGaps(curve: number[]): number[] {
  let known = -1;
  for (let i = 0; i < curve.length; i++) {
    if (Number.isNaN(curve[i])) {
      continue;
    }
    for (let gap = known + 1; gap < i; gap++) {
      const slope = known < 0 ? 0 : (curve[i] - curve[known]) / (i - known);
      curve[gap] = curve[i] - slope * (i - gap);
    }
    known = i;
  }
  return curve.fill(curve[known], known + 1);
}

/** The mean of each point and `reach` points on either side, or as many as there are. */
export function movingMean(curve: readonly number[], reach: number): number[] {
  const means: number[] = [];
  let total = 0;
  let first = 0;
  let end = 0;
  for (let i = 0; i < curve.length; i++) {
    while (end <= i + reach && end < curve.length) {
      total += curve[end++];
    }
    if (first < i - reach) {
      total -= curve[first++];
    }
    means[i] = total / (end - first);
  }
  return means;
}

/** From the lowest value to the highest. */
export function spanOf(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** The curve at a fractional index. */
export function valueAt(curve: readonly number[], index: number): number {
  const before = Math.floor(index);
  const after = Math.min(before + 1, curve.length - 1);
  return curve[before] + (index - before) * (curve[after] - curve[before]);
}

/** The mean between two fractional indices. */
export function meanBetween(
  curve: readonly number[],
  from: number,
  to: number,
): number {
  const first = Math.round(from);
  const last = Math.round(to);
  let total =
    curve[first] * (first + 0.5 - from) + curve[last] * (to + 0.5 - last);
  for (let i = first + 1; i < last; i++) {
    total += curve[i];
  }
  return total / (to - from);
}

/** The mean of the middle third by weight: as robust as a median, and finer than the values' spacing. */
export function softMedian(
  values: readonly number[],
  weights: readonly number[],
): number {
  const order = values.map((_, i) => i).sort((a, b) => values[a] - values[b]);
  const third = sum(weights) / 3;
  let passed = 0;
  let total = 0;
  for (let rank = 0; passed < 2 * third; rank++) {
    const next = passed + weights[order[rank]];
    if (next > third) {
      total +=
        values[order[rank]] *
        (Math.min(next, 2 * third) - Math.max(passed, third));
    }
    passed = next;
  }
  return total / third;
}
