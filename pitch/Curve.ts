/** How many lags on each side an interpolated value draws on. */
const REACH = 9;
const STEPS_PER_LAG = 32;

/** A Hann-windowed sinc for each step between two whole lags. */
const KERNELS = Array.from({ length: STEPS_PER_LAG }, (_, step) => {
  const kernel = new Float64Array(2 * REACH).map((__, tap) => {
    const angle = Math.PI * (tap + 1 - REACH - step / STEPS_PER_LAG);
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return sinc * Math.cos(angle / (2 * REACH + 1)) ** 2;
  });
  const total = kernel.reduce((sum, weight) => sum + weight);
  return kernel.map(weight => weight / total);
});

export interface Peak {
  /** In samples, with a fraction. */
  lag: number;
  height: number;
}

/**
 * How alike the sound is to itself some samples earlier, from −1 to 1: the
 * normalised square difference function of McLeod and Wyvill.
 */
export class Curve {
  /** Peaks can be measured up to here. */
  readonly longestLag: number;
  readonly values: Float64Array;

  constructor(readonly rate: number, lowestHz: number) {
    this.longestLag = Math.ceil(rate / lowestHz);
    this.values = new Float64Array(this.longestLag + REACH + 1);
  }

  /** Near 0 for a dull sound. A bright one has narrow peaks, which any unsteadiness lowers. */
  get brightness(): number {
    return 1 - this.values[1];
  }

  /** The value between whole lags. The curve is taken as even around lag 0. */
  at(lag: number): number {
    const { values } = this;
    const steps = Math.round(lag * STEPS_PER_LAG);
    const step = steps % STEPS_PER_LAG;
    const kernel = KERNELS[step];
    let index = (steps - step) / STEPS_PER_LAG + 1 - REACH;
    let value = 0;
    for (let tap = 0; tap < 2 * REACH; tap++, index++) {
      value += kernel[tap] * values[index < 0 ? -index : index];
    }
    return value;
  }

  /**
   * Sets `peak` to the top of the positive local maximum at `index`. A high
   * note's period is under three samples, where a parabola errs by many cents,
   * so this fits a cosine to three points half a sample apart.
   */
  measurePeak(index: number, peak: Peak): void {
    const { values } = this;
    let lag = index;
    let before = this.at(index - 0.5);
    let middle = values[index];
    let after = this.at(index + 0.5);
    if (after > middle) {
      lag += 0.5;
      before = middle;
      middle = after;
      after = values[index + 1];
    } else if (before > middle) {
      lag -= 0.5;
      after = middle;
      middle = before;
      before = values[index - 1];
    }
    const turn = Math.acos((before + after) / (2 * middle));
    const phase = Math.atan((after - before) / (2 * middle * Math.sin(turn)));
    // Points that no cosine within the band passes through would fit a wild top.
    const fits = turn < Math.PI / 2 && Math.abs(phase) < turn;
    peak.lag = fits ? lag + phase / (2 * turn) : lag;
    peak.height = Math.min(1, fits ? middle / Math.cos(phase) : middle);
  }
}
