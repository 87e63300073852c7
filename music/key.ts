import { Key as Keys, Note, Scale } from 'tonal';
import { spellWithoutKey, type Spelling } from './spelling';

export type Mode = 'major' | 'minor';

export interface Key {
  tonic: Spelling;
  mode: Mode;
}

/** Each of the twelve keys under its usual name. */
export const TONICS: Record<Mode, readonly Spelling[]> = {
  major: ['C', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'],
  minor: ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'G#', 'A', 'Bb', 'B'],
};

/** `keyOn('Ab', 'minor')` is G♯ minor. */
export function keyOn(tonic: Spelling, mode: Mode): Key {
  return { tonic: TONICS[mode][Note.get(tonic).chroma], mode };
}

/** The number of sharps, or of flats when negative. */
export function signatureOf(key: Key | null): number {
  if (key === null) {
    return 0;
  }
  const lookUp = key.mode === 'major' ? Keys.majorKey : Keys.minorKey;
  return lookUp(key.tonic).alteration;
}

/** The seven degrees as the signature gives them, from the tonic. */
export function degreesOf({ tonic, mode }: Key): readonly Spelling[] {
  return Scale.get([tonic, mode]).notes;
}

/** The key's own name for a pitch, the raised sixth and seventh of a minor key included. */
export function spellInKey(midi: number, key: Key): Spelling | null {
  const raised =
    key.mode === 'minor' ? Scale.get([key.tonic, 'melodic minor']).notes : [];
  const name = [...degreesOf(key), ...raised].find(
    degree => Note.chroma(degree) === midi % 12,
  );
  return name ? Note.enharmonic(Note.fromMidi(midi), name) : null;
}

/** A note played for the expected one. Outside the key, a near miss keeps its letter: A♯ for A. */
export function spellStray(
  midi: number,
  expected: Spelling,
  key: Key | null,
): Spelling {
  const { letter, oct } = Note.get(expected);
  const sameLetter = ['b', '', '#']
    .map(sign => `${letter}${sign}${oct}`)
    .find(name => Note.midi(name) === midi);
  return (
    (key && spellInKey(midi, key)) ??
    Note.simplify(sameLetter ?? spellWithoutKey(midi))
  );
}
