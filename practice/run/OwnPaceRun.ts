import { median } from 'es-toolkit';
import { centsFrom, shiftByCents } from '../../music/frequency';
import type { PitchFrame } from '../../pitch/frame';
import type { ExerciseStep } from '../exercise/step';
import { describeNote } from '../hearing/describeNote';
import { NoteSplitter } from '../hearing/NoteSplitter';
import { separateVibrato } from '../hearing/separateVibrato';
import { findLanding, HELD_SECONDS } from '../hearing/steadiness';
import {
  BASE_HZ,
  frameSecondsOf,
  joinStretches,
  type Stretch,
} from '../hearing/stretch';
import type { TakeNote } from '../takes/take';
import { exerciseNote, unplayedNote } from '../takes/takeNote';
import { verdictOf } from '../verdict';
import { nearerTargetHz } from './nearerTargetHz';
import type { Run, RunOptions } from './Run';

const LOOK_EVERY_SECONDS = 0.04;
/** Enough before the hold to see its vibrato coming. */
const LOOK_BACK_SECONDS = 0.6;
/** A pitch that repeats without a new stroke must sound this much longer. */
const REPEAT_SECONDS = 1;
/** A landing further off than this is another note, not a try at this one. */
const TRY_CENTS = 75;

/** Moves on when the centre of the pitch has stayed in the band for 300 ms. */
export class OwnPaceRun implements Run {
  position = 0;
  done: boolean;
  private readonly splitter = new NoteSplitter(stretch =>
    this.keepTry(stretch),
  );
  /** The player's earlier tries at the present step. */
  private tries: Stretch[] = [];
  private origin = NaN;
  private now = 0;
  private nextLook = 0;
  private shownAt = 0;
  private passedAt = -Infinity;

  constructor(
    private readonly options: RunOptions & { toleranceCents: number },
  ) {
    this.done = options.steps.length === 0;
  }

  push(frame: PitchFrame): void {
    if (this.done) {
      return;
    }
    if (Number.isNaN(this.origin)) {
      this.origin = frame.time;
    }
    this.now = frame.time;
    this.splitter.push(frame);
    if (frame.hz !== null && frame.time >= this.nextLook) {
      this.nextLook = frame.time + LOOK_EVERY_SECONDS;
      this.look();
    }
  }

  skip(): void {
    if (!this.done) {
      const startMs = 1000 * this.shownAt;
      const durationMs = 1000 * (this.now - this.origin || 0) - startMs;
      this.advance(
        unplayedNote(
          { outcome: 'skipped', startMs, durationMs },
          this.position,
          this.step,
        ),
      );
    }
  }

  /** A note that has not passed has no result, so nothing more is kept. */
  finish(): void {
    this.done = true;
  }

  private get step(): ExerciseStep {
    return this.options.steps[this.position];
  }

  private look(): void {
    const recent = this.splitter.sounding(
      this.now - Math.max(REPEAT_SECONDS, LOOK_BACK_SECONDS),
    );
    if (
      !recent ||
      recent.seconds < HELD_SECONDS ||
      recent.start < this.passedAt
    ) {
      return;
    }
    const hold = separateVibrato(recent).centreLine.slice(
      -Math.round(HELD_SECONDS / frameSecondsOf(recent)),
    );
    const inBand = (cents: number) =>
      verdictOf(centsOff(this.step, cents), this.options.toleranceCents) ===
      'inTune';
    if (hold.every(inBand)) {
      this.pass(this.splitter.sounding(this.passedAt) ?? recent, hold);
    }
  }

  private pass(lastTry: Stretch, hold: number[]): void {
    const whole = joinStretches([...this.tries, lastTry]);
    const shape = separateVibrato(whole);
    const centre = median(hold);
    const holdFrom = whole.cents.length - hold.length;
    const landing = this.landingOf(shape.centreLine) ?? {
      frame: holdFrom,
      cents: centre,
    };
    const heard = describeNote(whole, shape, this.origin, {
      centre,
      landing: landing.cents,
      settleFrames: Math.max(0, holdFrom - landing.frame),
    });
    this.passedAt = this.now;
    this.advance(exerciseNote(heard, this.position, this.step));
  }

  private keepTry(stretch: Stretch): void {
    if (
      stretch.start >= this.passedAt &&
      this.landingOf(separateVibrato(stretch).centreLine)
    ) {
      this.tries.push(stretch);
    }
  }

  private landingOf(centreLine: readonly number[]) {
    const previous = this.options.steps[this.position - 1] ?? this.step;
    return findLanding(
      centreLine,
      cents =>
        Math.abs(centsOff(this.step, cents)) <=
        Math.min(TRY_CENTS, Math.abs(centsOff(previous, cents))),
    );
  }

  private advance(note: TakeNote): void {
    this.tries = [];
    this.shownAt = this.now - this.origin || 0;
    this.done = this.position === this.options.steps.length - 1;
    if (!this.done) {
      this.position++;
    }
    this.options.onNote(note);
  }
}

function centsOff(step: ExerciseStep, cents: number): number {
  const hz = shiftByCents(BASE_HZ, cents);
  return centsFrom(nearerTargetHz(step, hz), hz);
}
