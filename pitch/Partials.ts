/** In samples. A shorter period would alias onto a lower partial. */
const SHORTEST_PERIOD = 2;

/**
 * Measures single partials, by Goertzel's method under a Hann window. It is
 * slower than reading a curve, and sees partials a hundred times fainter.
 */
export class Partials {
  private readonly window: Float64Array;

  constructor(private readonly samples: Float64Array) {
    this.window = samples.map(
      (_, i) => Math.sin((Math.PI * (i + 0.5)) / samples.length) ** 2,
    );
  }

  /** The share of the samples' energy in the partial of this period. */
  shareAt(period: number): number {
    if (period < SHORTEST_PERIOD) {
      return 0;
    }
    const { samples, window } = this;
    const { length } = samples;
    const feedback = 2 * Math.cos((2 * Math.PI) / period);
    let energy = 0;
    let last = 0;
    let before = 0;
    for (let i = 0; i < length; i++) {
      const sample = samples[i] * window[i];
      const next = sample + feedback * last - before;
      before = last;
      last = next;
      energy += sample * sample;
    }
    const power = last * last + before * before - feedback * last * before;
    // Scaled so that a lone sine gives 1.
    return (3 * power) / (length * energy);
  }
}
