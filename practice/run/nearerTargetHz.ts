import { centsFrom } from '../../music/frequency';
import type { ExerciseStep } from '../exercise/step';

/** A note that may be an open string has two right pitches: this is the one that `hz` aims at. */
export function nearerTargetHz(
  { targetsHz }: ExerciseStep,
  hz: number,
): number {
  const stopped = targetsHz[0];
  const open = targetsHz[targetsHz.length - 1];
  return Math.abs(centsFrom(open, hz)) < Math.abs(centsFrom(stopped, hz))
    ? open
    : stopped;
}
