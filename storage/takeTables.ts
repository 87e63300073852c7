import type { SqlCommand } from '../ports';
import { summarize, type TakeSummary } from '../practice/takes/summary';
import type { Take, TakeHeader, TakeNote } from '../practice/takes/take';
import { Table } from './Table';

const HEADER_COLUMNS = {
  id: 'plain',
  createdAt: 'plain',
  source: 'plain',
  setup: 'json',
  a4Hz: 'plain',
  toleranceCents: 'plain',
  temperament: 'plain',
  status: 'plain',
  quickNotes: 'plain',
} as const;

export const takeHeaders = new Table<TakeHeader>('takes', HEADER_COLUMNS);

export const takeSummaries = new Table<TakeSummary>('takes', {
  ...HEADER_COLUMNS,
  noteCount: 'plain',
  meanCents: 'plain',
  strip: 'json',
  pitchTotals: 'json',
});

export const takeNotes = new Table<TakeNote & { takeId: string }>('takeNotes', {
  takeId: 'plain',
  index: 'plain',
  round: 'plain',
  outcome: 'plain',
  targetMidi: 'plain',
  targetHz: 'plain',
  spelling: 'plain',
  startMs: 'plain',
  durationMs: 'plain',
  measuredHz: 'plain',
  cents: 'plain',
  clarity: 'plain',
  landingCents: 'plain',
  settleMs: 'plain',
  vibratoCents: 'plain',
  vibratoHz: 'plain',
  contour: 'json',
});

/** Stores the take, leaving out the first notes where those are stored already. */
export function putTake(take: Take, storedNotes = 0): SqlCommand[] {
  const header = takeSummaries.put([summarize(take)]);
  const notes = take.notes
    .slice(storedNotes)
    .map(note => ({ ...note, takeId: take.id }));
  return notes.length > 0 ? [header, takeNotes.put(notes)] : [header];
}
