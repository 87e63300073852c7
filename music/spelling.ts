import { Interval, Note } from 'tonal';

/** A note in tonal's notation, with or without its octave: `F#4`, `Bb`, `F##5`. */
export type Spelling = string;

const FLAT_CHROMAS = [Note.chroma('Eb'), Note.chroma('Bb')];

/** With no key, the black notes are the ones violinists meet first: C♯ E♭ F♯ G♯ B♭. */
export function spellWithoutKey(midi: number): Spelling {
  return FLAT_CHROMAS.includes(midi % 12)
    ? Note.fromMidi(midi)
    : Note.fromMidiSharps(midi);
}

/** How many letters `note` lies above `from`, whatever their accidentals. */
export function lettersAbove(from: Spelling, note: Spelling): number {
  const [low, high] = [from, note].map(name => {
    const { step, oct = 0 } = Note.get(name);
    return step + 7 * oct;
  });
  return high - low;
}

/** With no key, two notes are named so that their interval is a plain one: G♯ with D♯, not E♭. */
export function spellTogether(low: Spelling, high: Spelling): Spelling[] {
  const pairs = [
    [low, high],
    [low, Note.enharmonic(high)],
    [Note.enharmonic(low), high],
  ];
  return (
    pairs.find(([from, to]) => /[PMm]/.test(Interval.distance(from, to))) ??
    pairs[0]
  );
}
