/** From low to high. `fifths` counts from the A string. */
export const OPEN_STRINGS = [
  { name: 'G', note: 'G3', midi: 55, fifths: -2 },
  { name: 'D', note: 'D4', midi: 62, fifths: -1 },
  { name: 'A', note: 'A4', midi: 69, fifths: 0 },
  { name: 'E', note: 'E5', midi: 76, fifths: 1 },
] as const;

export type OpenString = (typeof OPEN_STRINGS)[number];
export type StringName = OpenString['name'];

/** The string tuned from A by pure fifths, as violinists tune by ear. */
export function pureStringHz(string: OpenString, a4Hz: number): number {
  return a4Hz * 1.5 ** string.fifths;
}
