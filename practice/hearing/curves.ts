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

/** The curve at a fractional index. */
export function valueAt(curve: readonly number[], index: number): number {
  const before = Math.floor(index);
  const after = Math.min(before + 1, curve.length - 1);
  return curve[before] + (index - before) * (curve[after] - curve[before]);
}
