import { groupBy, range, round, sumBy } from 'es-toolkit';
import { figuresOf, judgedCents, judgedNotes } from './review';
import type { Take, TakeHeader } from './take';

const STRIP_BARS = 14;

/** How one pitch went in one take. */
export type PitchTotal = [midi: number, count: number, centsSum: number];

/** All that the list and the tendencies need, so that neither ever reads notes. */
export interface TakeSummary extends TakeHeader {
  noteCount: number;
  meanCents: number | null;
  /** The cents of notes spread evenly through the take. */
  strip: (number | null)[];
  pitchTotals: PitchTotal[];
}

export function summarize(take: Take): TakeSummary {
  const { notes, ...header } = take;
  const bars = Math.min(notes.length, STRIP_BARS);
  const byPitch = groupBy(judgedNotes(take), ({ note }) => note.targetMidi);
  return {
    ...header,
    noteCount: notes.length,
    meanCents: figuresOf(take)?.meanCents ?? null,
    strip: range(bars).map(bar =>
      judgedCents(notes[Math.floor((bar * notes.length) / bars)], take),
    ),
    pitchTotals: Object.values(byPitch).map(same => [
      same[0].note.targetMidi,
      same.length,
      round(
        sumBy(same, ({ cents }) => cents),
        1,
      ),
    ]),
  };
}
