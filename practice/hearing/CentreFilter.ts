import { Recent } from './Recent';

/** A bend in the pitch under this is not vibrato. */
const STRAIGHT_CENTS = 9;

/**
 * The centre of one note, with no look ahead. A mean over a whole cycle cancels
 * vibrato, and three means in a row (for 5.5, 4.5 and 7 Hz) cancel any rate.
 * While the pitch runs straight, as on an open string, only the first is used.
 */
export class CentreFilter {
  /** The last 180 ms of the note. */
  readonly cycle = new Recent(18);
  private readonly slowCycle = new Recent(22);
  private readonly fastCycle = new Recent(14);

  /** Takes a frame's pitch and returns the centre, both in cents. */
  add(cents: number): number {
    const once = this.cycle.add(cents);
    if (!this.cycle.isFull || this.isStraight()) {
      this.slowCycle.clear();
      this.fastCycle.clear();
      return once;
    }
    const twice = this.slowCycle.add(once);
    return this.slowCycle.isFull ? this.fastCycle.add(twice) : twice;
  }

  private isStraight(): boolean {
    const { cycle } = this;
    const middle = cycle.ago(8);
    const newest = cycle.ago(0);
    const oldest = cycle.ago(16);
    const bend =
      Math.abs(newest + oldest - 2 * middle) +
      Math.abs(newest + middle - 2 * cycle.ago(4)) +
      Math.abs(middle + oldest - 2 * cycle.ago(12));
    return bend < STRAIGHT_CENTS;
  }
}
