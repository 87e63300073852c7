import { centsFrom, shiftByCents } from '../../music/frequency';
import type { PitchFrame } from '../../pitch/frame';
import { CentreFilter } from './CentreFilter';
import { STRAY_CENTS } from './FrameLog';
import { SILENCE_SECONDS } from './NoteSplitter';
import { Recent } from './Recent';
import { BASE_HZ } from './stretch';

/** Vibrato stays this near its centre, once a cycle has shown where that is. */
const REACH_CENTS = 70;
/** Nor does it cover that distance in so few frames. */
const LEAP_FRAMES = 3;
/** A new note is shown after this many frames in a row, each near the one before. */
const CONFIRMING_FRAMES = 3;

/** What a live display shows. Both pitches are null when nothing sounds. */
export class LivePitch {
  /** The median of the note's last few frames. */
  needleHz: number | null = null;
  /** Holds still under vibrato, and jumps to a new note. */
  centreHz: number | null = null;
  /** How long the present note has sounded. */
  heldSeconds = 0;
  private readonly needle: Recent;
  private readonly filter = new CentreFilter();
  private centre = 0;
  private start = 0;
  private lastHeard = 0;
  private newFrames = 0;
  private newCents = 0;
  private newStart = 0;

  constructor(medianFrames: number) {
    this.needle = new Recent(medianFrames);
  }

  push({ time, hz }: PitchFrame): void {
    if (this.centreHz !== null && time - this.lastHeard > SILENCE_SECONDS) {
      this.clearNote();
    }
    if (hz === null) {
      this.newFrames = 0;
      return;
    }
    const cents = centsFrom(BASE_HZ, hz);
    if (this.isAnotherNote(cents)) {
      if (!this.confirmsNewNote(cents, time)) {
        return;
      }
      this.clearNote();
      this.start = this.newStart;
    }
    this.newFrames = 0;
    this.lastHeard = time;
    this.heldSeconds = time - this.start;
    this.centre = this.filter.add(cents);
    this.centreHz = shiftByCents(BASE_HZ, this.centre);
    this.needle.add(hz);
    this.needleHz = this.needle.median();
  }

  reset(): void {
    this.clearNote();
    this.newFrames = 0;
  }

  private clearNote(): void {
    this.needle.clear();
    this.filter.cycle.clear();
    this.needleHz = this.centreHz = null;
    this.heldSeconds = 0;
  }

  private isAnotherNote(cents: number): boolean {
    const distance = Math.abs(cents - this.centre);
    if (this.centreHz === null || distance > STRAY_CENTS) {
      return true;
    }
    const { cycle } = this.filter;
    return (
      distance > REACH_CENTS &&
      (cycle.isFull ||
        Math.abs(cents - cycle.ago(LEAP_FRAMES - 1)) > REACH_CENTS)
    );
  }

  private confirmsNewNote(cents: number, time: number): boolean {
    if (this.newFrames === 0 || Math.abs(cents - this.newCents) > STRAY_CENTS) {
      this.newFrames = 0;
      this.newStart = time;
    }
    this.newCents = cents;
    return ++this.newFrames === CONFIRMING_FRAMES;
  }
}
