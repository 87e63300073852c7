import { Note } from 'tonal';
import type { Key } from '../music/key';
import type { Spelling } from '../music/spelling';

/** `F#4` is F♯4. A double accidental is doubled, since phone fonts may lack its own sign. */
export function writtenNote(spelling: Spelling): string {
  const { letter, alt, oct } = Note.get(spelling);
  return `${letter}${(alt > 0 ? '♯' : '♭').repeat(Math.abs(alt))}${oct ?? ''}`;
}

/** `F#4` is "F sharp 4". */
export function spokenNote(spelling: Spelling): string {
  return aloud(writtenNote(spelling));
}

export function writtenKey({ tonic, mode }: Key): string {
  return `${writtenNote(tonic)} ${mode}`;
}

/** A sentence for a screen reader, which would stumble over the signs in it. */
export function aloud(text: string): string {
  return text
    .replace(
      /([♯♭])(\1?)(\d?)/g,
      (_, sign, double, octave) =>
        ` ${double && 'double '}${sign === '♯' ? 'sharp' : 'flat'}${
          octave && ` ${octave}`
        }`,
    )
    .replaceAll(' · ', ', ');
}
