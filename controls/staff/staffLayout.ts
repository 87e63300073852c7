import { signatureOf, type Key } from '../../music/key';
import { writeMelody } from '../../music/notation';
import type { Spelling } from '../../music/spelling';

export interface StaffLayout {
  /** The distance between two lines. */
  space: number;
  signature: number;
  /** The step at the top edge. */
  topStep: number;
  height: number;
}

const CLEF_STEPS = { top: 12, bottom: -4 };
/** A sharp reaches this far either side of its note. */
const NOTE_STEPS = 3;
const OCTAVE_SIGN_STEPS = 3;

/** The notes as they are written in a key, and a staff just tall enough for them. */
export function melodyOnStaff(
  melody: readonly Spelling[],
  key: Key | null,
  space = 8,
) {
  const signature = signatureOf(key);
  const notes = writeMelody(melody, signature);
  const steps = notes.map(({ step }) => step);
  const topStep =
    Math.max(CLEF_STEPS.top, Math.max(...steps) + NOTE_STEPS + 1) +
    (notes.some(({ octavesUp }) => octavesUp > 0) ? OCTAVE_SIGN_STEPS : 0);
  const bottomStep = Math.min(
    CLEF_STEPS.bottom,
    Math.min(...steps) - NOTE_STEPS,
  );
  const layout: StaffLayout = {
    space,
    signature,
    topStep,
    height: ((topStep - bottomStep) * space) / 2,
  };
  return { notes, layout };
}

export function yOfStep({ topStep, space }: StaffLayout, step: number): number {
  return ((topStep - step) * space) / 2;
}
