import type { PitchFrame } from '../../pitch/frame';
import type { ExerciseStep } from '../exercise/step';
import type { TakeNote } from '../takes/take';

export interface RunOptions {
  /** All rounds in one list. */
  steps: readonly ExerciseStep[];
  /** Called once for each step, in order. */
  onNote: (note: TakeNote) => void;
}

/** An exercise being played. */
export interface Run {
  /** The index of the step to show now. It stays on the last step at the end. */
  readonly position: number;
  readonly done: boolean;
  push(frame: PitchFrame): void;
  /** Stops early, keeping what can fairly be judged. */
  finish(): void;
}
