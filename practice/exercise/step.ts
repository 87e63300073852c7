import type { Spelling } from '../../music/spelling';

/** One expected note of an exercise. */
export interface ExerciseStep {
  /** From 1. */
  round: number;
  spelling: Spelling;
  midi: number;
  /** The temperament's pitch, then the open string's where it differs. The nearer one counts. */
  targetsHz: readonly number[];
}
