/** y[n] = gain × (x[n] + b1 × x[n−1] + x[n−2]) − a1 × y[n−1] − a2 × y[n−2] */
export interface Biquad {
  gain: number;
  b1: number;
  a1: number;
  a2: number;
}

/** An analogue second-order section, its frequencies as multiples of the cutoff. */
export interface Section {
  pole: number;
  q: number;
  zero: number;
}

/** The bilinear transform of a section. `cutoff` is in cycles per sample. */
export function biquad({ pole, q, zero }: Section, cutoff: number): Biquad {
  const warp = Math.tan(Math.PI * cutoff);
  const poleSquared = (pole * warp) ** 2;
  const zeroSquared = (zero * warp) ** 2;
  const damping = (pole * warp) / q;
  const scale = 1 / (1 + damping + poleSquared);
  const passbandGain = Math.max(1, zeroSquared / poleSquared);
  return {
    gain: ((1 + zeroSquared) * scale) / passbandGain,
    b1: (2 * (zeroSquared - 1)) / (zeroSquared + 1),
    a1: 2 * (poleSquared - 1) * scale,
    a2: (1 - damping + poleSquared) * scale,
  };
}
