import { clamp, range, sortBy, uniqBy } from 'es-toolkit';
import { Note } from 'tonal';
import { degreesOf, spellInKey, type Key } from './key';
import { lettersAbove, spellWithoutKey, type Spelling } from './spelling';
import { OPEN_STRINGS, type OpenString } from './strings';

export const POSITIONS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Position = (typeof POSITIONS)[number];

/** A place to stop a string, or the open string itself. */
export interface Spot {
  string: OpenString;
  /** Above the open string. */
  semitones: number;
  midi: number;
  spelling: Spelling;
  /** 0 is the open string. */
  finger: number;
  placement: 'low' | 'high' | null;
  /** From 1 for the tonic. Null outside the key, and with no key. */
  degree: number | null;
}

/** Semitones from the first finger's low place to the fourth finger's usual one. */
const HAND_SPANS: Record<Position, [number, number]> = {
  1: [1, 7],
  2: [3, 9],
  3: [5, 11],
  4: [6, 12],
  5: [8, 14],
  6: [10, 16],
  7: [12, 17],
};

/** A finger's usual place is on its string's major scale. By letters above the open string. */
const USUAL_SEMITONES = [0, 2, 4, 5, 7, 9, 11, 12, 14, 16, 17];

/** Finger f in position p plays the letter p + f − 1 steps above the open string. */
function fingerFor(note: Spelling, string: OpenString, position: Position) {
  return lettersAbove(string.note, note) - position + 1;
}

const isAFinger = (finger: number) => finger >= 1 && finger <= 4;

function spotAt(
  string: OpenString,
  semitones: number,
  position: Position,
  key: Key | null,
): Spot {
  const midi = string.midi + semitones;
  const plain = spellWithoutKey(midi);
  const underTheHand = [plain, Note.enharmonic(plain)].find(name =>
    isAFinger(fingerFor(name, string, position)),
  );
  const spelling = (key && spellInKey(midi, key)) ?? underTheHand ?? plain;
  const finger =
    semitones && clamp(fingerFor(spelling, string, position), 1, 4);
  const offset = finger && semitones - USUAL_SEMITONES[position + finger - 1];
  return {
    string,
    semitones,
    midi,
    spelling,
    finger,
    placement: offset === 0 ? null : offset < 0 ? 'low' : 'high',
    degree:
      (key && degreesOf(key).indexOf(Note.pitchClass(spelling)) + 1) || null,
  };
}

/** String by string from G: the open string, then every semitone under the hand. */
export function spotsOf(position: Position, key: Key | null): Spot[] {
  const [lowest, highest] = HAND_SPANS[position];
  const keyNeeds = (semitones: number) =>
    OPEN_STRINGS.some(string => {
      const { spelling, degree } = spotAt(string, semitones, position, key);
      return (
        degree !== null && isAFinger(fingerFor(spelling, string, position))
      );
    });
  // A key's sharps or flats can move the outer fingers beyond the usual span.
  const reached = range(Math.max(1, lowest - 2), highest + 3).filter(keyNeeds);
  const stops = range(
    Math.min(lowest, ...reached),
    Math.max(highest, ...reached) + 1,
  );
  return OPEN_STRINGS.flatMap(string =>
    [0, ...stops].map(semitones => spotAt(string, semitones, position, key)),
  );
}

/** One spot for each pitch, from low to high. */
export function distinctPitches(spots: readonly Spot[]): Spot[] {
  return sortBy(
    uniqBy(spots, spot => spot.midi),
    ['midi'],
  );
}

/** The share of the string's length between the nut and a stop. */
export function distanceFromNut(semitones: number): number {
  return 1 - 2 ** (-semitones / 12);
}

/** Pairs a spot with a chosen one on an adjacent string, low note first, or starts anew. */
export function doubleStop(chosen: readonly Spot[], spot: Spot): Spot[] {
  const partner = chosen.find(
    ({ string }) => Math.abs(string.fifths - spot.string.fifths) === 1,
  );
  return partner ? sortBy([partner, spot], ['midi']) : [spot];
}
