import { correlate, LAGS_PER_PASS } from './correlate';
import { Curve } from './Curve';
import type { Band } from './Decimator';

/** What is left of a block's weight in `lasting` after each further block. */
const MEMORY = 0.55;
/** The share of `lasting` in `recent`. */
const STEADYING = 0.25;
/** The mean square by which `newest` strays from `lasting` when the sound changes. */
const CHANGE = 0.015;
/** Keeps silence from dividing by zero. */
const LEAST_ENERGY = 1e-18;

/**
 * Correlates each block once, and weighs the blocks into three curves. A long
 * view tells best which note it is, and a short one where its pitch is now.
 */
export class Correlator {
  /** The newest block alone. */
  readonly newest: Curve;
  /** Mostly the newest block. */
  readonly recent: Curve;
  /** About the last 35 ms. */
  readonly lasting: Curve;
  /** The mean square of the last two blocks. One alone would ripple on a low note. */
  power = 0;
  /** The newest block is unlike those before it. */
  hasChanged = false;
  private readonly products: Float64Array;
  private readonly lastingProducts: Float64Array;
  private readonly lastingEnergies: Float64Array;

  constructor(private readonly band: Band, lowestHz: number) {
    this.newest = new Curve(band.rate, lowestHz);
    this.recent = new Curve(band.rate, lowestHz);
    this.lasting = new Curve(band.rate, lowestHz);
    const lags = this.lasting.values.length;
    this.products = new Float64Array(
      Math.ceil(lags / LAGS_PER_PASS) * LAGS_PER_PASS,
    );
    this.lastingProducts = new Float64Array(lags);
    this.lastingEnergies = new Float64Array(lags);
  }

  /** Takes in the band's newest block. */
  update(): void {
    const { samples, blockSize } = this.band;
    const energyBefore = this.products[0];
    correlate(samples, samples.length - blockSize, this.products);
    this.power = (energyBefore + this.products[0]) / (2 * blockSize);
    this.weigh(MEMORY);
  }

  /** Forgets every block but the newest. */
  startOver(): void {
    this.weigh(0);
  }

  private weigh(memory: number): void {
    const { products, lastingProducts, lastingEnergies } = this;
    const { samples, blockSize } = this.band;
    const newest = this.newest.values;
    const recent = this.recent.values;
    const lasting = this.lasting.values;
    const lags = lasting.length;
    const last = samples.length - 1;
    // Of the block, plus that of the stretch `lag` samples before it.
    let energy = 2 * products[0] + LEAST_ENERGY;
    let change = 0;
    for (let lag = 0; lag < lags; lag++) {
      const product = 2 * products[lag];
      const lastingProduct = memory * lastingProducts[lag] + product;
      const lastingEnergy = memory * lastingEnergies[lag] + energy;
      const now = product / energy;
      const gap = lastingProduct / lastingEnergy - now;
      lastingProducts[lag] = lastingProduct;
      lastingEnergies[lag] = lastingEnergy;
      newest[lag] = now;
      recent[lag] = now + STEADYING * gap;
      lasting[lag] = now + gap;
      change += gap * gap;

      const entering = samples[last - blockSize - lag];
      const leaving = samples[last - lag];
      energy += entering * entering - leaving * leaving;
    }
    this.hasChanged = change > CHANGE * lags;
  }
}
