import { Note } from 'tonal';
import type { Spelling } from '../music/spelling';

/** `F#4` is F♯4. A double accidental is doubled, since phone fonts may lack its own sign. */
export function writtenNote(spelling: Spelling): string {
  const { letter, alt, oct } = Note.get(spelling);
  return `${letter}${(alt > 0 ? '♯' : '♭').repeat(Math.abs(alt))}${oct ?? ''}`;
}

/** `F#4` is "F sharp 4". */
export function spokenNote(spelling: Spelling): string {
  const { letter, alt, oct } = Note.get(spelling);
  return [
    letter,
    Math.abs(alt) > 1 && 'double',
    alt !== 0 && (alt > 0 ? 'sharp' : 'flat'),
    oct,
  ]
    .filter(Boolean)
    .join(' ');
}
