import { shiftByCents } from '../../music/frequency';
import type { PitchFrame } from '../../pitch/frame';
import { describeNote } from './describeNote';
import type { HeardNote } from './heardNote';
import { BACKGROUND_SHARE, kindOfSound } from './kindOfSound';
import { NoteSplitter } from './NoteSplitter';
import { shapeOf } from './pitchShape';
import { BASE_HZ, type Stretch } from './stretch';

export type { HeardNote };

/** How far back `steadyHz` looks, which bounds its cost. */
const RECENT_SECONDS = 1;
/** After this long, the player may be playing much more softly. */
const BACKGROUND_SECONDS = 2;

/** Turns frames into held notes, and counts those too quick to judge. */
export class NoteTracker {
  quickNotes = 0;
  private readonly splitter = new NoteSplitter(stretch => this.keep(stretch));
  private backgroundLevel = 0;
  private backgroundUntil = 0;

  constructor(private readonly onNote: (note: HeardNote) => void) {}

  push(frame: PitchFrame): void {
    this.splitter.push(frame);
  }

  /** The centre of the note now sounding, once it has been held. */
  steadyHz(): number | null {
    const stretch = this.splitter.held(this.splitter.now - RECENT_SECONDS);
    if (!stretch) {
      return null;
    }
    const shape = shapeOf(stretch);
    return kindOfSound(stretch, shape) === 'held'
      ? shiftByCents(BASE_HZ, shape.centre)
      : null;
  }

  /** Ends the note that still sounds. Pushing may go on afterwards. */
  finish(): void {
    this.splitter.finish();
  }

  private isBackground({ start, levels }: Stretch): boolean {
    return (
      start < this.backgroundUntil &&
      levels.every(level => level < this.backgroundLevel)
    );
  }

  private keep(stretch: Stretch): void {
    if (this.isBackground(stretch)) {
      return;
    }
    const shape = shapeOf(stretch);
    const kind = kindOfSound(stretch, shape);
    if (kind === 'held') {
      this.backgroundLevel = BACKGROUND_SHARE * Math.max(...stretch.levels);
      this.backgroundUntil = this.splitter.now + BACKGROUND_SECONDS;
      this.onNote(describeNote(stretch, shape, this.splitter.origin));
    } else if (kind === 'quick') {
      this.quickNotes++;
    }
  }
}
