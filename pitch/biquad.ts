/** y[n] = gain × (x[n] ± 2x[n-1] + x[n-2]) − a1 × y[n-1] − a2 × y[n-2] */
export interface Biquad {
  gain: number;
  a1: number;
  a2: number;
}

/** A second-order filter by the bilinear transform. `cutoff` is in cycles per sample. */
export function biquad(
  pass: 'low' | 'high',
  cutoff: number,
  q: number,
): Biquad {
  const warped = Math.tan(Math.PI * cutoff);
  const squared = warped * warped;
  const scale = 1 / (1 + warped / q + squared);
  return {
    gain: pass === 'low' ? squared * scale : scale,
    a1: 2 * (squared - 1) * scale,
    a2: (1 - warped / q + squared) * scale,
  };
}
