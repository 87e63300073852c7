import { biquad, type Biquad, type Section } from './biquad';

/** The work grows with the square of the rate, and this much holds the top note. */
const LOWEST_WORKING_RATE = 11_000;
const BLOCK_SECONDS = 0.01;
/** The newest block, and enough before it for the longest lag. */
const BLOCKS_KEPT = 3;
const INAUDIBLE = 1e-20;

/** A fourth-order elliptic low-pass: 1 dB of ripple, then 40 dB down. */
const LOW_PASS: readonly Section[] = [
  { pole: 0.6015, q: 0.8255, zero: 3.5253 },
  { pole: 0.9993, q: 4.7457, zero: 1.6096 },
];
const LOW_PASS_HZ = 4400;
/** Above this share of the working rate, a curve cannot be interpolated. */
const WIDEST_BAND = 0.39;

/** Removes hum and rumble. A low note is carried by its upper partials anyway. */
const HIGH_PASS: Section = { pole: 1, q: Math.SQRT1_2, zero: 0 };
const HIGH_PASS_HZ = 250;

/** The last moments of sound, in the violin's band. */
export interface Band {
  readonly rate: number;
  /** The newest block is at the end. */
  readonly samples: Float64Array;
  readonly blockSize: number;
  /** Roughly the newest block's mean square before the low-pass, less its bass. */
  readonly treblePower: number;
}

/** Filters the input, thins it to about 12 kHz and gathers it in blocks of 10 ms. */
export class Decimator implements Band {
  readonly rate: number;
  readonly samples: Float64Array;
  readonly blockSize: number;
  treblePower = 0;
  private readonly factor: number;
  private readonly filters: readonly Biquad[];
  private readonly delays = new Float64Array(7);
  private filled: number;
  private skipped = 0;

  constructor(readonly inputRate: number) {
    this.factor = Math.max(1, Math.floor(inputRate / LOWEST_WORKING_RATE));
    this.rate = inputRate / this.factor;
    this.blockSize = Math.round(this.rate * BLOCK_SECONDS);
    this.samples = new Float64Array(BLOCKS_KEPT * this.blockSize);
    this.filled = this.samples.length - this.blockSize;
    const topHz = Math.min(LOW_PASS_HZ, WIDEST_BAND * this.rate);
    this.filters = [
      ...LOW_PASS.map(section => biquad(section, topHz / inputRate)),
      biquad(HIGH_PASS, HIGH_PASS_HZ / this.rate),
    ];
  }

  get hasBlock(): boolean {
    return this.filled === this.samples.length;
  }

  /**
   * Takes input from `start` until it ends or a block is complete, and returns
   * how much it took. The filters are written out in local variables, which
   * Hermes reads several times faster than arrays.
   */
  take(input: Float32Array, start: number): number {
    const { samples, factor, filters, delays, blockSize } = this;
    if (this.hasBlock) {
      samples.copyWithin(0, blockSize);
      this.filled -= blockSize;
      this.treblePower = 0;
    }
    const { b1: ub1, a1: ua1, a2: ua2 } = filters[0];
    const { b1: vb1, a1: va1, a2: va2 } = filters[1];
    const { b1: wb1, a1: wa1, a2: wa2 } = filters[2];
    const gain = filters[0].gain * filters[1].gain * filters[2].gain;
    let { 0: u1, 1: u2, 2: v1, 3: v2, 4: w1, 5: w2, 6: lastKept } = delays;
    let { filled, skipped, treblePower } = this;
    const wanted = (samples.length - filled) * factor - skipped;
    const end = Math.min(input.length, start + wanted);

    for (let i = start; i < end; i++) {
      const sample = input[i];
      const u = sample - ua1 * u1 - ua2 * u2;
      const v = u + ub1 * u1 + u2 - va1 * v1 - va2 * v2;
      if (++skipped === factor) {
        const w = v + vb1 * v1 + v2 - wa1 * w1 - wa2 * w2;
        samples[filled++] = gain * (w + wb1 * w1 + w2);
        w2 = w1;
        w1 = w;
        const step = sample - lastKept;
        treblePower += (step * step) / blockSize;
        lastKept = sample;
        skipped = 0;
      }
      u2 = u1;
      u1 = u;
      v2 = v1;
      v1 = v;
    }

    this.keepDelays(0, u1, u2);
    this.keepDelays(1, v1, v2);
    this.keepDelays(2, w1, w2);
    delays[6] = lastKept;
    this.treblePower = treblePower;
    this.filled = filled;
    this.skipped = skipped;
    if (this.hasBlock) {
      this.tidy();
    }
    return end - start;
  }

  private keepDelays(filter: number, last: number, beforeLast: number): void {
    this.delays[2 * filter] = last;
    this.delays[2 * filter + 1] = beforeLast;
  }

  /** A NaN would circle for ever, and silence would decay into slow subnormal numbers. */
  private tidy(): void {
    const size = Math.abs(this.delays[2]) + Math.abs(this.delays[4]);
    if (!Number.isFinite(size)) {
      this.delays.fill(0);
      this.samples.fill(0);
    } else if (size < INAUDIBLE) {
      this.delays.fill(0);
    }
  }
}
