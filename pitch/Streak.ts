/** The frames after which a period counts as held. */
const HELD_FRAMES = 4;

/** Counts the frames in a row that found about the same period. */
export class Streak {
  private period = 0;
  private length = 0;
  private misses = 0;

  /**
   * @param drift The share by which the period may move from frame to frame.
   * @param patience How many frames without a period the streak outlasts.
   */
  constructor(
    private readonly drift: number,
    private readonly patience: number,
  ) {}

  /** How many frames a period would follow on from. */
  lengthAt(period: number): number {
    return Math.abs(period - this.period) < this.drift * this.period
      ? this.length
      : 0;
  }

  holds(period: number): boolean {
    return this.lengthAt(period) >= HELD_FRAMES;
  }

  /** Call once a frame. */
  follow(period: number | null): void {
    if (period !== null) {
      this.length = this.lengthAt(period) + 1;
      this.period = period;
      this.misses = 0;
    } else if (++this.misses > this.patience) {
      this.length = 0;
    }
  }
}
