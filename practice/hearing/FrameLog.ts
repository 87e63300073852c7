import { centsFrom } from '../../music/frequency';
import type { PitchFrame } from '../../pitch/frame';
import { fillGaps } from './curves';
import { BASE_HZ, type Stretch } from './stretch';

/** More than the two minutes of the longest take. */
const CAPACITY = 2 ** 14;

/** No vibrato reaches this far from its centre. */
export const STRAY_CENTS = 130;
export const OCTAVE_CENTS = 1200;
/** At either end of a note, a frame further off than this is its neighbour's. */
const EDGE_CENTS = 75;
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
    const faint = FAINT_SHARE * this.peakLevel(from, to - 1);
    const isNear = (index: number) =>
      Math.abs(this.cents[index] - centre) < EDGE_CENTS;
    let first = from;
    let last = to - 1;
    while (first < last && !(isNear(first) && this.levels[first] >= faint)) {
      first++;
    }
    while (first < last && !isNear(last)) {
      last--;
    }
    return first < last ? this.copy(centre, first, last) : null;
  }

  /** Of frames with a pitch, so that a click is no peak. */
  peakLevel(first: number, last: number): number {
    const { levels, cents } = this;
    let peak = 0;
    for (let i = first; i <= last; i++) {
      if (levels[i] > peak && !Number.isNaN(cents[i])) {
        peak = levels[i];
      }
    }
    return peak;
  }

  private copy(centre: number, first: number, last: number): Stretch {
    const cents: number[] = [];
    const levels: number[] = [];
    let heard = 0;
    let totalClarity = 0;
    for (let i = first; i <= last; i++) {
      // A slip of an octave, too brief to end the note, still tells its pitch.
      const slip =
        OCTAVE_CENTS * Math.round((this.cents[i] - centre) / OCTAVE_CENTS);
      const pitch = this.cents[i] - slip;
      const belongs = Math.abs(pitch - centre) < STRAY_CENTS;
      cents[i - first] = belongs ? pitch : NaN;
      levels[i - first] = this.levels[i];
      if (belongs) {
        heard++;
        totalClarity += this.clarities[i];
      }
    }
    const span = this.times[last] - this.times[first];
    return {
      start: this.times[first],
      seconds: span + span / (last - first),
      cents: fillGaps(cents),
      levels,
      clarity: totalClarity / heard,
      heardShare: heard / cents.length,
    };
  }
}
