import { Note } from 'tonal';
import { hzOfMidi, shiftByCents } from './frequency';
import type { Spelling } from './spelling';

export const TEMPERAMENTS = ['equal', 'just', 'pythagorean'] as const;
export type Temperament = (typeof TEMPERAMENTS)[number];

/** By semitones above the tonic. */
// prettier-ignore
const JUST_RATIOS = [1, 16 / 15, 9 / 8, 6 / 5, 5 / 4, 4 / 3, 45 / 32, 3 / 2, 8 / 5, 5 / 3, 9 / 5, 15 / 8];

/** How much wider a pure fifth is than an equal-tempered one. */
const FIFTH_EXCESS_CENTS = 1200 * Math.log2(3 / 2) - 700;

/** The pitch reached from A4 by pure fifths and octaves along the spelled notes. */
function byPureFifths(midi: number, name: Spelling, a4Hz: number): number {
  const fifths = Note.get(name).coord[0] - Note.get('A').coord[0];
  return shiftByCents(hzOfMidi(midi, a4Hz), fifths * FIFTH_EXCESS_CENTS);
}

interface Tuning {
  a4Hz: number;
  temperament: Temperament;
}

/** With no tonic there is nothing to temper against, so the note is equal-tempered. */
export function temperedHz(
  note: Spelling,
  tonic: Spelling | null,
  { a4Hz, temperament }: Tuning,
): number {
  const { height: midi } = Note.get(note);
  if (tonic === null || temperament === 'equal') {
    return hzOfMidi(midi, a4Hz);
  }
  if (temperament === 'pythagorean') {
    return byPureFifths(midi, note, a4Hz);
  }
  const aboveTonic = (midi - Note.get(tonic).chroma) % 12;
  return byPureFifths(midi - aboveTonic, tonic, a4Hz) * JUST_RATIOS[aboveTonic];
}
