import { createNanoEvents } from 'nanoevents';
import {
  verdictOfReading,
  type Meter,
  type Reading,
} from '../practice/tuner/Meter';
import type { Verdict } from '../practice/verdict';
import { Observable } from './Observable';

interface Readout {
  reading: Reading | null;
  twoStrings: boolean;
}

const NOTHING: Readout = { reading: null, twoStrings: false };
const READOUTS_A_SECOND = 10;
/** Enough to draw a vibrato. The UI thread eases the needle in between. */
export const MOVES_A_SECOND = 33;

/** Paces a meter for the screen: words as state, and the needle as events that render nothing. */
export class LiveDisplay extends Observable<Readout> {
  readonly events = createNanoEvents<{
    move(cents: number | null, verdict: Verdict, isNewTarget: boolean): void;
  }>();
  private readoutSlot = 0;
  private moveSlot = 0;

  constructor() {
    super(NOTHING);
  }

  show({ reading, twoStrings, needleCents }: Meter, time: number): void {
    const shown = this.state;
    const isNewTarget = reading?.target.midi !== shown.reading?.target.midi;
    const isNewNote = isNewTarget || reading?.midi !== shown.reading?.midi;
    const readoutSlot = Math.floor(time * READOUTS_A_SECOND);
    if (
      isNewNote ||
      twoStrings !== shown.twoStrings ||
      (reading && readoutSlot !== this.readoutSlot)
    ) {
      this.readoutSlot = readoutSlot;
      this.publish({ reading, twoStrings });
    }
    const moveSlot = Math.floor(time * MOVES_A_SECOND);
    if (isNewNote || moveSlot !== this.moveSlot) {
      this.moveSlot = moveSlot;
      this.move(needleCents, isNewTarget);
    }
  }

  clear(): void {
    this.publish(NOTHING);
    this.move(null, true);
  }

  /** The needle takes its colour from the words, so that the two never disagree. */
  private move(cents: number | null, isNewTarget: boolean): void {
    const { reading } = this.state;
    const verdict = reading ? verdictOfReading(reading) : 'inTune';
    this.events.emit('move', cents, verdict, isNewTarget);
  }
}
