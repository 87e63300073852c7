import { Note } from 'tonal';
import { spellWithoutKey } from '../music/spelling';
import { verdictOfReading, type Reading } from '../practice/tuner/Meter';
import { centsOff, dotted, signedCents } from './figures';
import { spokenNote } from './notes';

export const TWO_STRINGS = 'One string at a time';

/** "A, 3 cents sharp". */
export function spokenReading({ target, cents }: Reading): string {
  return `${spokenNote(
    Note.pitchClass(spellWithoutKey(target.midi)),
  )}, ${centsOff(cents)}`;
}

/** "In tune" or "12 cents flat". */
export function verdictText(reading: Reading): string {
  return verdictOfReading(reading) === 'inTune'
    ? 'In tune'
    : centsOff(reading.cents);
}

/** "440.3 Hz · +1 cent", or at the peg "291.6 Hz · tune up". */
export function readingDetail(reading: Reading, atThePeg = false): string {
  const turn = { flat: 'tune up', sharp: 'tune down', inTune: null }[
    verdictOfReading(reading)
  ];
  return dotted(
    `${reading.hz.toFixed(1)} Hz`,
    (atThePeg && turn) || signedCents(reading.cents),
  );
}
