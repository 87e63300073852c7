import type { ExerciseStep } from '../exercise/step';

export const BEATS_PER_BAR = 4;

/** A note to a beat, from beat 0. A pitch that repeats at a join waits for the bar line. */
export function beatOfEachStep(steps: readonly ExerciseStep[]): number[] {
  let beat = -1;
  return steps.map((step, index) => {
    beat++;
    if (step.midi === steps[index - 1]?.midi) {
      beat = Math.ceil(beat / BEATS_PER_BAR) * BEATS_PER_BAR;
    }
    return beat;
  });
}
