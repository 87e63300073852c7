export type Verdict = 'inTune' | 'sharp' | 'flat';

/** Halves round away from zero, so that sharp and flat are judged alike. */
export function wholeCents(cents: number): number {
  return cents < 0 ? 0 - Math.round(-cents) : Math.round(cents);
}

/** Judges the rounded figure, so that a colour never contradicts the number beside it. */
export function verdictOf(cents: number, toleranceCents: number): Verdict {
  if (Math.abs(wholeCents(cents)) <= toleranceCents) {
    return 'inTune';
  }
  return cents > 0 ? 'sharp' : 'flat';
}
