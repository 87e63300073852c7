import { countBy, isNotNil, mean, meanBy } from 'es-toolkit';
import { centsFrom } from '../../music/frequency';
import { verdictOf, type Verdict } from '../verdict';
import type { Take, TakeHeader, TakeNote } from './take';

/**
 * At the player's own pace a note only passes once it is in tune, so what it
 * shows is where the finger landed.
 */
export function isJudgedByLanding({ setup }: TakeHeader): boolean {
  return setup?.mode === 'free';
}

/** The cents that a note is judged by. Null for a wrong, missed or skipped one. */
export function judgedCents(note: TakeNote, take: TakeHeader): number | null {
  return isJudgedByLanding(take) ? note.landingCents : note.cents;
}

/** Counted from the target, which a temperament may have moved off its equal pitch. */
export function semitonesOff({ targetHz, measuredHz }: TakeNote): number {
  return Math.round(centsFrom(targetHz, measuredHz ?? targetHz) / 100);
}

export interface JudgedNote {
  note: TakeNote;
  cents: number;
  verdict: Verdict;
}

export function judgedNotes(take: Take): JudgedNote[] {
  return take.notes.flatMap(note => {
    const cents = judgedCents(note, take);
    return cents === null
      ? []
      : { note, cents, verdict: verdictOf(cents, take.toleranceCents) };
  });
}

interface TakeFigures {
  judged: number;
  inTune: number;
  /** Mean absolute cents. */
  meanCents: number;
  /** Signed mean: negative when the take leans flat. */
  leanCents: number;
  meanSettleMs: number;
}

/** Null when no note could be judged. */
export function figuresOf(take: Take): TakeFigures | null {
  const judged = judgedNotes(take);
  if (judged.length === 0) {
    return null;
  }
  return {
    judged: judged.length,
    inTune: judged.filter(({ verdict }) => verdict === 'inTune').length,
    meanCents: meanBy(judged, ({ cents }) => Math.abs(cents)),
    leanCents: meanBy(judged, ({ cents }) => cents),
    meanSettleMs: mean(take.notes.map(note => note.settleMs).filter(isNotNil)),
  };
}

export function outcomeCounts(
  take: Take,
): Partial<Record<TakeNote['outcome'], number>> {
  return countBy(take.notes, note => note.outcome);
}
