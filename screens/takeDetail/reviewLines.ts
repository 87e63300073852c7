import type { Take, TakeNote } from '../../practice/takes/take';

/** The review is one list: two blocks, then the table, with a heading for each round. */
export type ReviewLine =
  | 'verdict'
  | 'chart'
  | { startsRound: number }
  | TakeNote;

export function reviewLines({ notes, setup }: Take): ReviewLine[] {
  const hasRounds = setup !== null && setup.rounds > 1;
  return [
    'verdict',
    'chart',
    ...notes.flatMap(note =>
      hasRounds && note.round !== notes[note.index - 1]?.round
        ? [{ startsRound: note.round }, note]
        : note,
    ),
  ];
}

/** Where each line starts, and last where they end. */
export function offsetsOf(heights: readonly number[]): number[] {
  const offsets = [0];
  heights.forEach((height, index) => offsets.push(offsets[index] + height));
  return offsets;
}
