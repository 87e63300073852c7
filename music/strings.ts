import { hzOfMidi } from './frequency';

/** From low to high. `fifths` counts from the A string. */
export const OPEN_STRINGS = [
  { name: 'G', note: 'G3', midi: 55, fifths: -2 },
  { name: 'D', note: 'D4', midi: 62, fifths: -1 },
  { name: 'A', note: 'A4', midi: 69, fifths: 0 },
  { name: 'E', note: 'E5', midi: 76, fifths: 1 },
] as const;

export const A_STRING = OPEN_STRINGS[2];

export type OpenString = (typeof OPEN_STRINGS)[number];

interface StringPitch {
  a4Hz: number;
  pureFifths: boolean;
}

/** With pure fifths, as violinists tune by ear: G −3.9, D −2.0 and E +2.0 cents. */
export function openStringHz(
  string: OpenString,
  { a4Hz, pureFifths }: StringPitch,
): number {
  return pureFifths ? a4Hz * 1.5 ** string.fifths : hzOfMidi(string.midi, a4Hz);
}

export function openStringAt(midi: number): OpenString | undefined {
  return OPEN_STRINGS.find(string => string.midi === midi);
}

/** A note's pitch where there is no key: equal-tempered, unless it is an open string's. */
export function keylessHz(midi: number, tuning: StringPitch): number {
  const string = openStringAt(midi);
  return string ? openStringHz(string, tuning) : hzOfMidi(midi, tuning.a4Hz);
}
