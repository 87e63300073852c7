import { median, takeRightWhile } from 'es-toolkit';
import { centsFrom, shiftByCents } from '../../music/frequency';
import { openStringAt } from '../../music/strings';
import type { ExerciseStep } from '../exercise/step';
import { describeNote } from '../hearing/describeNote';
import type { HeardNote } from '../hearing/heardNote';
import { HELD_SECONDS, kindOfSound } from '../hearing/kindOfSound';
import { separateVibrato, shapeOf } from '../hearing/pitchShape';
import { findLanding } from '../hearing/steadiness';
import {
  BASE_HZ,
  frameSecondsOf,
  joinStretches,
  type Stretch,
} from '../hearing/stretch';
import { verdictOf } from '../verdict';
import { nearerTargetHz } from './nearerTargetHz';

/** A landing further off than this is another note, not a try at this one. */
const TRY_CENTS = 75;

/** A player's tries at one expected note, from first arriving at it to holding it in tune. */
export class Attempt {
  private readonly tries: Stretch[] = [];
  private wrongNote: Stretch | undefined;

  constructor(
    private readonly step: ExerciseStep,
    private readonly previous: ExerciseStep | undefined,
    private readonly toleranceCents: number,
    /** When the note was asked for. */
    private readonly since: number,
  ) {}

  /** Keeps a stretch that has ended, if it was aimed at this note or played in its place. */
  consider(stretch: Stretch): void {
    if (this.landingOf(separateVibrato(stretch.cents).centreLine)) {
      this.tries.push(stretch);
    } else if (this.tries.length === 0 && this.isWrongNote(stretch)) {
      this.wrongNote ??= stretch;
    }
  }

  /** The end of the centre line, if it has stayed in the band for long enough. */
  holdIn(stretch: Stretch): number[] | null {
    const hold = takeRightWhile(
      separateVibrato(stretch.cents).centreLine,
      cents =>
        verdictOf(centsOff(this.step, cents), this.toleranceCents) === 'inTune',
    );
    return hold.length * frameSecondsOf(stretch) >= HELD_SECONDS ? hold : null;
  }

  /** The note's pitch is that of the hold, but its landing and time to settle go back to the first try. */
  describe(lastTry: Stretch, hold: number[], origin: number): HeardNote {
    if (this.wrongNote) {
      // Putting it right lets the run go on, but does not make the take clean.
      return describeNote(this.wrongNote, shapeOf(this.wrongNote), origin);
    }
    const whole = joinStretches([...this.tries, lastTry]);
    const shape = shapeOf(whole);
    const centre = median(hold);
    const holdFrom = whole.cents.length - hold.length;
    const landing = this.landingOf(shape.centreLine) ?? {
      frame: holdFrom,
      cents: centre,
    };
    return describeNote(whole, { ...shape, centre }, origin, {
      landing: landing.cents,
      settleFrames: Math.max(0, holdFrom - landing.frame),
    });
  }

  /** Going back to the previous note, or checking against an open string, is good practice. */
  private isWrongNote(stretch: Stretch): boolean {
    const shape = shapeOf(stretch);
    const midi =
      this.step.midi + Math.round(centsOff(this.step, shape.centre) / 100);
    return (
      stretch.start >= this.since &&
      kindOfSound(stretch, shape) === 'held' &&
      ![this.step.midi, this.previous?.midi].includes(midi) &&
      !openStringAt(midi)
    );
  }

  private landingOf(centreLine: readonly number[]) {
    const { step, previous = step } = this;
    return findLanding(
      centreLine,
      cents =>
        Math.abs(centsOff(step, cents)) <=
        Math.min(TRY_CENTS, Math.abs(centsOff(previous, cents))),
    );
  }
}

function centsOff(step: ExerciseStep, cents: number): number {
  const hz = shiftByCents(BASE_HZ, cents);
  return centsFrom(nearerTargetHz(step, hz), hz);
}
