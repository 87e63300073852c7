import { OCTAVE_CENTS, STRAY_CENTS } from './FrameLog';

/** Pitch this near the centre is no evidence of a move. */
const SLACK_CENTS = 40;
/** In cents beyond the slack, summed over frames. A swing of the widest, slowest vibrato gathers 250. */
const ENOUGH_EVIDENCE = 400;
/** So that a few wild frames are never enough. */
const MOST_EVIDENCE_PER_FRAME = 70;
/** No swing lasts this long. By then the pitch has moved if it is a quarter-tone away, and was corrected if not. */
const LONGEST_DOUBT_FRAMES = 20;
const QUARTER_TONE_EVIDENCE = LONGEST_DOUBT_FRAMES * (50 - SLACK_CENTS);
/** The first few frames alone are too poor a centre to hold on to. */
const FEWEST_FRAMES = 8;
const CREST_CENTS = 60;

/**
 * Tells a lasting move of a note's centre from vibrato and stray frames, with a
 * cumulative sum (CUSUM): a swing takes back the evidence that it gave.
 */
export class MoveWatch {
  /** The mean pitch so far, without the frames in doubt. */
  centre = 0;
  /** The first of the frames that may belong to another note. */
  doubtFrom = 0;
  private doubtFrames = 0;
  private evidence = 0;
  /** 1 if the evidence is of a move up, and -1 if down. */
  private side = 1;
  private lastDistance = 0;
  private total = 0;
  private count = 0;

  /** True once the centre has moved, which it did at `doubtFrom`. */
  hasMoved(cents: number, index: number): boolean {
    const offset = this.count === 0 ? 0 : cents - this.centre;
    if (offset < STRAY_CENTS && offset > -STRAY_CENTS) {
      this.total += cents;
      this.count++;
    }
    if (this.side * offset < -SLACK_CENTS) {
      this.side = -this.side;
      this.endDoubt(index);
    }
    const distance = this.side * offset;
    // A leap from the crest of a swing: the move begins with the leap, not with the crest.
    if (
      this.lastDistance < CREST_CENTS &&
      distance > this.lastDistance + SLACK_CENTS
    ) {
      this.endDoubt(index);
    }
    this.lastDistance = distance;
    this.evidence += evidenceOf(distance);
    const isDue = ++this.doubtFrames === LONGEST_DOUBT_FRAMES;
    if (this.evidence > (isDue ? QUARTER_TONE_EVIDENCE : ENOUGH_EVIDENCE)) {
      return true;
    }
    if (isDue || this.evidence <= 0) {
      this.endDoubt(index + 1);
    }
    if (this.doubtFrames === 0 || this.count <= FEWEST_FRAMES) {
      this.centre = this.total / this.count;
    }
    return false;
  }

  reset(): void {
    this.total = this.count = 0;
    this.endDoubt(0);
  }

  private endDoubt(index: number): void {
    this.doubtFrom = index;
    this.evidence = this.doubtFrames = 0;
  }
}

function evidenceOf(distance: number): number {
  if (distance - SLACK_CENTS < MOST_EVIDENCE_PER_FRAME) {
    return distance - SLACK_CENTS;
  }
  // A light bow, like a detector, slips an octave for a moment, so that must last twice as long.
  const isOctave = Math.abs(distance - OCTAVE_CENTS) < STRAY_CENTS;
  return MOST_EVIDENCE_PER_FRAME / (isOctave ? 2 : 1);
}
