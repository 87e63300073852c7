import { centsFrom } from '../../music/frequency';
import type { PitchFrame } from '../../pitch/frame';
import { fillGaps } from './curves';
import { BASE_HZ, type Stretch } from './stretch';

/** More than the two minutes of the longest take. */
const CAPACITY = 2 ** 14;

/** No vibrato reaches this far from its centre. */
export const STRAY_CENTS = 130;
/** A start 30 dB under the note's peak is the last stroke still ringing. */
const FAINT_SHARE = 1 / 32;

/** The frames of the sound in hand, in buffers that are allocated once. */
export class FrameLog {
  length = 0;
  readonly times = new Float64Array(CAPACITY);
  /** NaN where a frame had no pitch. */
  readonly cents = new Float64Array(CAPACITY);
  readonly levels = new Float64Array(CAPACITY);
  readonly clarities = new Float64Array(CAPACITY);

  get isFull(): boolean {
    return this.length === CAPACITY;
  }

  add({ time, hz, level, clarity }: PitchFrame): void {
    const index = this.length++;
    this.times[index] = time;
    this.cents[index] = hz === null ? NaN : centsFrom(BASE_HZ, hz);
    this.levels[index] = level;
    this.clarities[index] = clarity;
  }

  dropBefore(index: number): void {
    for (const column of [
      this.times,
      this.cents,
      this.levels,
      this.clarities,
    ]) {
      column.copyWithin(0, index, this.length);
    }
    this.length -= index;
  }

  /** Copies out the frames that lie around `centre`. Null when fewer than two do. */
  stretchAround(centre: number, from: number, to: number): Stretch | null {
    const cents: number[] = [];
    const levels: number[] = [];
    let first = to;
    let last = from;
    let heard = 0;
    let totalClarity = 0;
    const faint = FAINT_SHARE * Math.max(...this.levels.subarray(from, to));
    for (let i = from; i < to; i++) {
      const belongs =
        Math.abs(this.cents[i] - centre) < STRAY_CENTS &&
        (heard > 0 || this.levels[i] >= faint);
      cents[i - from] = belongs ? this.cents[i] : NaN;
      levels[i - from] = this.levels[i];
      if (belongs) {
        first = heard === 0 ? i : first;
        last = i;
        heard++;
        totalClarity += this.clarities[i];
      }
    }
    if (heard < 2) {
      return null;
    }
    const span = this.times[last] - this.times[first];
    return {
      start: this.times[first],
      seconds: span + span / (last - first),
      cents: fillGaps(cents.slice(first - from, last + 1 - from)),
      levels: levels.slice(first - from, last + 1 - from),
      clarity: totalClarity / heard,
      heardShare: heard / (last + 1 - first),
    };
  }
}
