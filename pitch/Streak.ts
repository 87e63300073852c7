/** The frames after which a period counts as held, and as settled. */
const HELD_FRAMES = 4;
const SETTLED_FRAMES = 30;

interface Tolerance {
  /** The share by which the period may move from frame to frame. */
  drift: number;
  /** How many frames without a period the streak outlasts. */
  gapFrames: number;
}

/** Allows for vibrato and a bow change, but not for a semitone. */
export const SAME_NOTE: Tolerance = { drift: 0.04, gapFrames: 5 };

/** Counts the frames in a row that found about the same period. */
export class Streak {
  private period = 0;
  private length = 0;
  private misses = 0;

  constructor(private readonly tolerance: Tolerance) {}

  /** How many frames a period would follow on from. */
  lengthAt(period: number): number {
    return Math.abs(period - this.period) < this.tolerance.drift * this.period
      ? this.length
      : 0;
  }

  holds(period: number): boolean {
    return this.lengthAt(period) >= HELD_FRAMES;
  }

  hasSettledOn(period: number): boolean {
    return this.lengthAt(period) >= SETTLED_FRAMES;
  }

  unsettle(): void {
    this.length = Math.min(this.length, HELD_FRAMES);
  }

  /** Call once a frame. */
  follow(period: number | null): void {
    if (period !== null) {
      this.length = this.lengthAt(period) + 1;
      this.period = period;
      this.misses = 0;
    } else if (++this.misses > this.tolerance.gapFrames) {
      this.length = 0;
    }
  }
}
