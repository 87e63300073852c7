import type { PitchFrame } from '../../pitch/frame';
import { NoteSplitter } from '../hearing/NoteSplitter';
import type { TakeNote } from '../takes/take';
import { exerciseNote, unplayedNote } from '../takes/takeNote';
import { Attempt } from './Attempt';
import type { Run, RunOptions } from './Run';

/** Looking for the hold costs too much to do on every frame. */
const LOOK_EVERY_SECONDS = 0.035;
/** A pitch that repeats without a new stroke must sound this much longer. */
const REPEAT_SECONDS = 1;

/** Moves on when the centre of the pitch has stayed in the band for 300 ms. */
export class OwnPaceRun implements Run {
  position = 0;
  done: boolean;
  private readonly splitter = new NoteSplitter(stretch => {
    if (stretch.start >= this.passedAt) {
      this.attempt.consider(stretch);
    }
  });
  private attempt: Attempt;
  private nextLook = 0;
  private shownMs = 0;
  private passedAt = -Infinity;

  constructor(
    private readonly options: RunOptions & { toleranceCents: number },
  ) {
    this.done = options.steps.length === 0;
    this.attempt = this.newAttempt();
  }

  push(frame: PitchFrame): void {
    if (this.done) {
      return;
    }
    this.splitter.push(frame);
    if (frame.time >= this.nextLook) {
      this.nextLook = frame.time + LOOK_EVERY_SECONDS;
      this.look();
    }
  }

  skip(): void {
    if (this.done) {
      return;
    }
    const { position, shownMs: startMs } = this;
    const durationMs = this.elapsedMs - startMs;
    this.advance(
      unplayedNote(
        { outcome: 'skipped', startMs, durationMs },
        position,
        this.options.steps[position],
      ),
    );
  }

  /** A note that has not passed has no result, so nothing more is kept. */
  finish(): void {
    this.done = true;
  }

  private get elapsedMs(): number {
    return 1000 * (this.splitter.now - this.splitter.origin);
  }

  private look(): void {
    const { splitter, attempt, position } = this;
    const recent = splitter.held(splitter.now - REPEAT_SECONDS);
    if (!recent || recent.start < this.passedAt) {
      return;
    }
    const hold = attempt.holdIn(recent);
    if (hold) {
      const lastTry = splitter.sounding(this.passedAt) ?? recent;
      const heard = attempt.describe(lastTry, hold, splitter.origin);
      this.passedAt = splitter.now;
      this.advance(exerciseNote(heard, position, this.options.steps[position]));
    }
  }

  private advance(note: TakeNote): void {
    this.done = this.position === this.options.steps.length - 1;
    if (!this.done) {
      this.position++;
      this.attempt = this.newAttempt();
      this.shownMs = this.elapsedMs;
    }
    this.options.onNote(note);
  }

  private newAttempt(): Attempt {
    const { steps, toleranceCents } = this.options;
    return new Attempt(
      steps[this.position],
      steps[this.position - 1],
      toleranceCents,
      this.splitter.now,
    );
  }
}
