import { Interval } from 'tonal';
import { POSITIONS, type Spot } from '../music/fingerboard';
import { dotted, ordinal } from './figures';
import { spokenNote } from './notes';

// prettier-ignore
const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth', 'tenth'];

const QUALITIES: Record<string, string> = {
  P: 'perfect',
  M: 'major',
  m: 'minor',
  A: 'augmented',
  d: 'diminished',
};

export const POSITION_CHOICES = POSITIONS.map(value => ({
  value,
  label: ordinal(value),
  spoken: `${ordinal(value)} position`,
}));

const ordinalWord = (number: number) => ORDINAL_WORDS[number - 1];

/** "D string, low 2nd finger", "A string, open". */
function fingering(
  { string, finger, placement }: Spot,
  count = ordinal,
): string {
  const stop = finger === 0 ? ['open'] : [placement, count(finger), 'finger'];
  return `${string.name} string, ${stop.filter(Boolean).join(' ')}`;
}

/** "D string, second finger, F sharp 4". */
export function spokenSpot(spot: Spot): string {
  return `${fingering(spot, ordinalWord)}, ${spokenNote(spot.spelling)}`;
}

/** `6M` is "major sixth". Past a tenth: "octave and perfect fourth". */
export function intervalName(interval: string): string {
  const { num, q } = Interval.get(interval);
  const quality = ['', 'doubly ', 'triply '][q.length - 1] + QUALITIES[q[0]];
  const named = (size: number): string => {
    if (size > ORDINAL_WORDS.length) {
      return `octave and ${named(size - 7)}`.replace(
        'octave and octave',
        'two octaves',
      );
    }
    if (size % 7 !== 1) {
      return `${quality} ${ordinalWord(size)}`;
    }
    const name = size === 1 ? 'unison' : 'octave';
    return q === 'P' ? name : `${quality} ${name}`;
  };
  return named(Math.abs(num));
}

/** "tonic", "3rd degree", and nothing outside a key. */
export function degreeText({ degree }: Spot): string | undefined {
  if (degree !== null) {
    return degree === 1 ? 'tonic' : `${ordinal(degree)} degree`;
  }
}

/** What stands beside the chosen notes: their interval, where they lie, or what to do. */
export function selectionText(
  sounded: readonly Spot[],
  lit: readonly Spot[],
  pairing: boolean,
): string {
  const [low, high] = sounded;
  if (high) {
    return intervalName(Interval.distance(low.spelling, high.spelling));
  }
  if (pairing) {
    return low
      ? 'Now tap a string next to it'
      : 'Tap two spots on adjacent strings';
  }
  if (!low) {
    return 'Tap a spot, or a note on the staff';
  }
  return dotted(...lit.map(spot => fingering(spot)), degreeText(low));
}
