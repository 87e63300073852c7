import { Note } from 'tonal';
import { lettersAbove, type Spelling } from './spelling';

/** A note as it stands on a treble staff. */
export interface WrittenNote {
  /** Lines and spaces above the bottom line: E4 is 0, F5 is 8. */
  step: number;
  /** The sign before it, from −2 to 2, where 0 is a natural. */
  accidental: number | null;
  /** It sounds this many octaves above where it stands: 8va or 15ma. */
  octavesUp: number;
}

const TOP_LINE = 8;
/** E6, on the third ledger line. */
const HIGHEST_STEP = 14;
const SHARPS = ['F5', 'C5', 'G5', 'D5', 'A4', 'E5', 'B4'];
const FLATS = ['B4', 'E5', 'A4', 'D5', 'G4', 'C5', 'F4'];

const stepOf = (note: Spelling) => lettersAbove('E4', note);

function signedNotes(signature: number) {
  return (signature > 0 ? SHARPS : FLATS).slice(0, Math.abs(signature));
}

export function signatureSteps(signature: number): number[] {
  return signedNotes(signature).map(stepOf);
}

export function ledgerSteps(step: number): number[] {
  const count = Math.floor(Math.max(0, -step, step - TOP_LINE) / 2);
  return Array.from({ length: count }, (_, i) =>
    step < 0 ? -2 * (i + 1) : TOP_LINE + 2 * (i + 1),
  );
}

function octavesOver(step: number): number {
  return Math.max(0, Math.ceil((step - HIGHEST_STEP) / 7));
}

/**
 * There are no bar lines, so a note outside the signature always carries its
 * sign, and the next one on that line says that it is back in the key.
 */
function write(
  notes: readonly Spelling[],
  signature: number,
  octavesUpAt: (step: number) => number,
): WrittenNote[] {
  const signedLetters = signedNotes(signature).map(note => note[0]);
  const lastOnStep = new Map<number, number>();
  return notes.map(note => {
    const { letter, alt } = Note.get(note);
    const step = stepOf(note);
    const keyed = signedLetters.includes(letter) ? Math.sign(signature) : 0;
    const plain = alt === keyed && alt === (lastOnStep.get(step) ?? keyed);
    const octavesUp = octavesUpAt(step);
    lastOnStep.set(step, alt);
    return {
      step: step - 7 * octavesUp,
      accidental: plain ? null : alt,
      octavesUp,
    };
  });
}

export function writeMelody(notes: readonly Spelling[], signature: number) {
  return write(notes, signature, octavesOver);
}

/** Notes that sound together share one octave sign. */
export function writeChord(notes: readonly Spelling[], signature: number) {
  const highest = Math.max(...notes.map(stepOf));
  return write(notes, signature, () => octavesOver(highest));
}
