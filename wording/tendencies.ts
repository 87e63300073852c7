import { Note } from 'tonal';
import { spellWithoutKey } from '../music/spelling';
import type { Lean } from '../practice/takes/tendencies';
import { centsOff, counted } from './figures';
import { writtenNote } from './notes';

export function chromaName(chroma: number): string {
  return writtenNote(Note.pitchClass(spellWithoutKey(chroma)));
}

/** "12 cents flat over 18 notes", "only 2 notes, too few to tell". */
export function leanText({ count, cents }: Lean): string {
  if (cents !== null) {
    return `${centsOff(cents)} over ${counted(count, 'note')}`;
  }
  return count === 0
    ? 'not played'
    : `only ${counted(count, 'note')}, too few to tell`;
}
