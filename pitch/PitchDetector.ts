import { Decimator } from './Decimator';
import type { PitchFrame } from './frame';
import { LOWEST_HZ } from './range';

const CLARITY_GATE = 0.85;
const LEVEL_GATE = 10 ** (-66 / 20);

/** Turns a stream of samples into about 100 pitch frames a second. */
export class PitchDetector {
  private readonly frame: PitchFrame = {
    time: 0,
    hz: null,
    clarity: 0,
    level: 0,
    twoStrings: false,
  };
  private decimator: Decimator | null = null;
  private history = new Float64Array(0);
  private curve = new Float64Array(0);
  private earlierSeconds = 0;
  private count = 0;

  constructor(private readonly onFrame: (frame: PitchFrame) => void) {}

  /** Seconds of audio pushed so far. */
  get time(): number {
    return this.earlierSeconds + this.count / (this.decimator?.inputRate ?? 1);
  }

  push(samples: Float32Array, sampleRate: number): void {
    if (this.decimator?.inputRate !== sampleRate) {
      this.reset();
      this.decimator = new Decimator(sampleRate);
      this.curve = new Float64Array(
        Math.ceil(this.decimator.rate / LOWEST_HZ) + 2,
      );
      this.history = new Float64Array(
        2 * this.decimator.block.length + this.curve.length,
      );
    }
    const { decimator } = this;
    for (let i = 0; i < samples.length; i++) {
      this.count++;
      if (decimator.add(samples[i] || 0)) {
        this.read(decimator);
      }
    }
  }

  /** Forgets the sound, after a gap in the stream. Time runs on. */
  reset(): void {
    this.earlierSeconds = this.time;
    this.count = 0;
    this.decimator = null;
  }

  private read({ block, rate }: Decimator): void {
    const { history, curve, frame } = this;
    history
      .copyWithin(0, block.length)
      .set(block, history.length - block.length);
    for (let lag = curve.length - 1; lag >= 0; lag--) {
      let product = 0;
      let energy = 0;
      for (let i = curve.length; i < history.length; i++) {
        product += history[i] * history[i - lag];
        energy += history[i] * history[i] + history[i - lag] * history[i - lag];
      }
      curve[lag] = energy && (2 * product) / energy;
      frame.level = Math.sqrt(energy / (4 * block.length));
    }
    let period = 0;
    frame.clarity = 0;
    for (let lag = 2; lag < curve.length - 1; lag++) {
      const before = curve[lag - 1];
      const after = curve[lag + 1];
      if (curve[lag] > Math.max(0.1, before, after)) {
        const turn = Math.acos((before + after) / (2 * curve[lag]));
        const phase = Math.atan(
          (after - before) / (2 * curve[lag] * Math.sin(turn)),
        );
        const height = Math.min(1, curve[lag] / Math.cos(phase));
        const at = lag + phase / turn;
        const multiple = Math.round(at / period);
        if (0.92 * height > frame.clarity) {
          period = at;
          frame.clarity = height;
        } else if (Math.abs(at - multiple * period) < 0.7) {
          period = at / multiple;
        }
      }
    }
    frame.time = this.time;
    frame.hz =
      frame.clarity >= CLARITY_GATE && frame.level >= LEVEL_GATE
        ? rate / period
        : null;
    this.onFrame(frame);
  }
}
