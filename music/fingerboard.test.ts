import { Note } from 'tonal';
import { distanceFromNut, doubleStop, POSITIONS, spotsOf } from './fingerboard';
import { TONICS } from './key';
import { lettersAbove } from './spelling';
import { OPEN_STRINGS } from './strings';

const KEYS = Object.entries(TONICS).flatMap(([mode, tonics]) =>
  tonics.map(tonic => ({ tonic, mode })),
);

test('first position on the D string, with no key', () => {
  const spots = spotsOf(1, null).filter(({ string }) => string.name === 'D');
  expect(
    spots.map(({ spelling, placement, finger }) =>
      [spelling, placement, finger].join(' '),
    ),
  ).toEqual([
    'D4  0',
    'Eb4 low 1',
    'E4  1',
    'F4 low 2',
    'F#4  2',
    'G4  3',
    'G#4 high 3',
    'A4  4',
  ]);
});

test.each(POSITIONS)(
  "in position %d of every key, finger f has the key's note p + f − 1 letters up",
  position => {
    for (const key of KEYS) {
      const spots = spotsOf(position, key);
      expect(
        spots.filter(({ spelling, midi }) => Note.midi(spelling) !== midi),
      ).toEqual([]);
      for (const string of OPEN_STRINGS) {
        const fingers = spots
          .filter(
            spot =>
              spot.string === string && spot.degree !== null && spot.finger > 0,
          )
          .filter(
            ({ spelling, finger }) =>
              lettersAbove(string.note, spelling) === position + finger - 1,
          )
          .map(({ finger }) => finger);
        expect(fingers).toEqual([1, 2, 3, 4]);
      }
    }
  },
);

test('the octave lies halfway along the string', () => {
  expect(distanceFromNut(12)).toBe(0.5);
});

test('a double stop keeps the chosen note on the adjacent string', () => {
  const [g, d, a, e] = spotsOf(1, null).filter(({ finger }) => finger === 0);
  expect(doubleStop([a], d)).toEqual([d, a]);
  expect(doubleStop([g, d], a)).toEqual([d, a]);
  expect(doubleStop([g, d], e)).toEqual([e]);
  expect(doubleStop([g], g)).toEqual([g]);
});
