import { STRAY_CENTS } from './FrameLog';

/** Pitch this near the centre is no evidence of a move. */
const SLACK_CENTS = 40;
/** In cents beyond the slack, summed over frames. A swing of the widest, slowest vibrato gathers 250. */
const ENOUGH_EVIDENCE = 400;
/** So that a few wild frames are never enough. */
const MOST_EVIDENCE_PER_FRAME = 70;

/**
 * Tells a lasting move of a note's centre from vibrato and stray frames, with a
 * cumulative sum (CUSUM) on either side: a swing takes back the evidence that it gave.
 */
export class MoveWatch {
  /** The mean pitch so far, without the frames in doubt. */
  centre = 0;
  /** The first of the frames that may belong to another note. */
  doubtFrom = 0;
  private above = 0;
  private below = 0;
  private aboveFrom = 0;
  private belowFrom = 0;
  private total = 0;
  private count = 0;

  /** True once the centre has moved, which it did at `doubtFrom`. */
  hasMoved(cents: number, index: number): boolean {
    const offset = this.count === 0 ? 0 : cents - this.centre;
    if (Math.abs(offset) < STRAY_CENTS) {
      this.total += cents;
      this.count++;
    }
    this.above = gather(this.above, offset);
    this.below = gather(this.below, -offset);
    if (this.above === 0) {
      this.aboveFrom = index + 1;
    }
    if (this.below === 0) {
      this.belowFrom = index + 1;
    }
    const isAbove = this.above > this.below;
    const evidence = isAbove ? this.above : this.below;
    this.doubtFrom = isAbove ? this.aboveFrom : this.belowFrom;
    if (evidence === 0) {
      this.centre = this.total / this.count;
    }
    return evidence > ENOUGH_EVIDENCE;
  }

  reset(): void {
    this.above = this.below = this.total = this.count = 0;
  }
}

function gather(evidence: number, offset: number): number {
  return Math.max(
    0,
    evidence + Math.min(offset - SLACK_CENTS, MOST_EVIDENCE_PER_FRAME),
  );
}
