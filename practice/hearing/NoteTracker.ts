import type { PitchFrame } from '../../pitch/frame';
import { describeNote } from './describeNote';
import type { HeardNote } from './heardNote';
import { NoteSplitter } from './NoteSplitter';
import { separateVibrato } from './separateVibrato';
import { HELD_SECONDS, isSlide } from './steadiness';
import type { Stretch } from './stretch';

export type { HeardNote };

/** Anything shorter is a scrape or the way to a note. */
const QUICKEST_SECONDS = 0.075;
/** How far back `steadyHz` looks, which bounds its cost. */
const RECENT_SECONDS = 1;

/** Turns frames into held notes, and counts those too quick to judge. */
export class NoteTracker {
  quickNotes = 0;
  private readonly splitter = new NoteSplitter(stretch => this.keep(stretch));

  constructor(private readonly onNote: (note: HeardNote) => void) {}

  push(frame: PitchFrame): void {
    this.splitter.push(frame);
  }

  /** The centre of the note now sounding, once it has been held. */
  steadyHz(): number | null {
    const stretch = this.splitter.sounding(this.splitter.now - RECENT_SECONDS);
    return (stretch && this.heldNote(stretch))?.measuredHz ?? null;
  }

  /** Ends the note that still sounds. Pushing may go on afterwards. */
  finish(): void {
    this.splitter.finish();
  }

  private keep(stretch: Stretch): void {
    const note = this.heldNote(stretch);
    if (note) {
      this.onNote(note);
    } else if (isQuickNote(stretch)) {
      this.quickNotes++;
    }
  }

  private heldNote(stretch: Stretch): HeardNote | null {
    if (stretch.seconds < HELD_SECONDS) {
      return null;
    }
    const shape = separateVibrato(stretch);
    return isSlide(shape.centreLine)
      ? null
      : describeNote(stretch, shape, this.splitter.origin);
  }
}

function isQuickNote({ seconds, cents }: Stretch): boolean {
  return (
    seconds >= QUICKEST_SECONDS && seconds < HELD_SECONDS && !isSlide(cents)
  );
}
