import { biquad, type Biquad } from './biquad';
import { HIGHEST_HZ, LOWEST_HZ } from './range';

const LOWEST_WORKING_RATE = 11_000;
const BLOCK_SECONDS = 0.01;

/** Keeps the violin's band, thins it to about 12 kHz and cuts it into blocks. */
export class Decimator {
  readonly rate: number;
  readonly block: Float64Array;
  /** Input samples that the block still lacks. */
  wanted: number;
  private readonly factor: number;
  private readonly filters: readonly Biquad[];
  private readonly state = new Float64Array(6);

  constructor(readonly inputRate: number) {
    this.factor = Math.max(1, Math.floor(inputRate / LOWEST_WORKING_RATE));
    this.rate = inputRate / this.factor;
    this.block = new Float64Array(Math.round(this.rate * BLOCK_SECONDS));
    this.wanted = this.block.length * this.factor;
    const top = Math.min(HIGHEST_HZ, 0.36 * this.rate) / inputRate;
    this.filters = [
      biquad('low', top, 0.54),
      biquad('low', top, 1.31),
      biquad('high', (1.3 * LOWEST_HZ) / inputRate, 0.71),
    ];
  }

  /** Says whether this sample completed the block. */
  add(sample: number): boolean {
    const { state, filters, block, factor } = this;
    let value = sample;
    for (let i = 0; i < 3; i++) {
      const { gain, a1, a2 } = filters[i];
      const inner = value - a1 * state[2 * i] - a2 * state[2 * i + 1];
      value =
        gain * (inner + (i < 2 ? 2 : -2) * state[2 * i] + state[2 * i + 1]);
      state[2 * i + 1] = state[2 * i];
      state[2 * i] = inner;
    }
    if (--this.wanted % factor === 0) {
      block[block.length - 1 - this.wanted / factor] = value;
    }
    if (this.wanted > 0) {
      return false;
    }
    this.wanted = block.length * factor;
    return true;
  }
}
