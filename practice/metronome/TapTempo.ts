import { clamp } from 'es-toolkit';
import { BPM_LIMITS } from './settings';

const AVERAGED_INTERVALS = 4;
const RESET_AFTER_MS = 2000;

export class TapTempo {
  private earlierTaps: number[] = [];

  /** The tempo of the latest taps, or null for the first of a series. */
  tap(ms: number): number | null {
    const sinceLast = ms - (this.earlierTaps.at(-1) ?? -Infinity);
    const continues = sinceLast >= 0 && sinceLast <= RESET_AFTER_MS;
    const series = continues ? this.earlierTaps.slice(-AVERAGED_INTERVALS) : [];
    this.earlierTaps = [...series, ms];
    if (!continues) {
      return null;
    }
    const bpm = (60_000 * series.length) / (ms - series[0]);
    return clamp(Math.round(bpm), BPM_LIMITS.min, BPM_LIMITS.max);
  }
}
