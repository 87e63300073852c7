import type { PitchFrame } from '../../pitch/frame';
import { FrameLog } from './FrameLog';
import { isNewStroke, STROKE_REACH } from './isNewStroke';
import { HELD_SECONDS } from './kindOfSound';
import { MoveWatch } from './MoveWatch';
import type { Stretch } from './stretch';

/** A shorter loss of pitch is a dropout, not a silence. */
export const SILENCE_SECONDS = 0.15;
/** An earlier dip is more often a rough attack, and a cut there could lose a held note. */
const FIRST_STROKE_FRAME = 33;
const NEARLY_HELD_FRAMES = 28;

/** Cuts frames into stretches: at a silence, a lasting move of the centre or a new bow stroke. */
export class NoteSplitter {
  /** The times of the first and the latest frame. */
  origin = 0;
  now = 0;
  private hasStarted = false;
  private readonly log = new FrameLog();
  private readonly watch = new MoveWatch();
  private watched = 0;
  private lastHeard = -Infinity;

  constructor(private readonly onStretch: (stretch: Stretch) => void) {}

  push(frame: PitchFrame): void {
    const { log } = this;
    if (!this.hasStarted) {
      this.hasStarted = true;
      this.origin = frame.time;
    }
    this.now = frame.time;
    if (
      log.length > 0 &&
      (frame.time - this.lastHeard > SILENCE_SECONDS || log.isFull)
    ) {
      this.finish();
    }
    if (frame.hz !== null) {
      this.lastHeard = frame.time;
    } else if (log.length === 0) {
      return;
    }
    log.add(frame);
    const dip = log.length - 1 - STROKE_REACH;
    if (dip >= FIRST_STROKE_FRAME && isNewStroke(log, dip)) {
      this.cutAt(dip);
    }
    this.cutAtMoves();
  }

  /** The stretch that has not ended yet, from `since` on. It is a copy, so not for every frame. */
  sounding(since: number): Stretch | null {
    const { log } = this;
    let from = log.length;
    while (from > 0 && log.times[from - 1] >= since) {
      from--;
    }
    return log.stretchAround(this.watch.centre, from, this.watch.doubtFrom);
  }

  /** The same, once it is long enough for a note. Until then it costs next to nothing. */
  held(since: number): Stretch | null {
    const stretch =
      this.log.length >= NEARLY_HELD_FRAMES ? this.sounding(since) : null;
    return stretch && stretch.seconds >= HELD_SECONDS ? stretch : null;
  }

  /** Ends the stretch that still sounds. */
  finish(): void {
    this.cutAt(this.log.length);
  }

  private cutAtMoves(): void {
    const { log, watch } = this;
    while (this.watched < log.length) {
      const index = this.watched++;
      const cents = log.cents[index];
      if (!Number.isNaN(cents) && watch.hasMoved(cents, index)) {
        this.cutAt(watch.doubtFrom);
      }
    }
  }

  /** A cut is known only afterwards, so the frames since then are watched again as a new stretch. */
  private cutAt(index: number): void {
    const stretch = this.log.stretchAround(this.watch.centre, 0, index);
    this.log.dropBefore(index);
    this.watch.reset();
    this.watched = 0;
    if (stretch) {
      this.onStretch(stretch);
    }
  }
}
