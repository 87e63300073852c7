import fc from 'fast-check';
import { centsFrom } from './frequency';
import { TONICS } from './key';
import { OPEN_STRINGS, openStringHz } from './strings';
import { TEMPERAMENTS, temperedHz } from './temperament';

const hz = (note, tonic, temperament, a4Hz = 440) =>
  temperedHz(note, tonic, { a4Hz, temperament });

test('just intonation takes its ratios from a tonic that is a pure fifth from A', () => {
  const d = (440 * 2) / 3;
  const notes = 'D4 Eb4 E4 F4 F#4 G4 G#4 A4 Bb4 B4 C5 C#5'.split(' ');
  // prettier-ignore
  const ratios = [1, 16 / 15, 9 / 8, 6 / 5, 5 / 4, 4 / 3, 45 / 32, 3 / 2, 8 / 5, 5 / 3, 9 / 5, 15 / 8];
  notes.forEach((note, index) =>
    expect(hz(note, 'D', 'just')).toBeCloseTo(d * ratios[index], 8),
  );
  expect(hz('B3', 'D', 'just')).toBeCloseTo((d * 5) / 6, 8);
});

test('Pythagorean tuning follows the spelling: G♯ is a comma above A♭', () => {
  expect(hz('C#5', 'A', 'pythagorean')).toBeCloseTo((440 * 81) / 64, 8);
  expect(
    centsFrom(hz('Ab4', 'Eb', 'pythagorean'), hz('G#4', 'E', 'pythagorean')),
  ).toBeCloseTo(23.46, 2);
});

test('with no key every temperament is equal', () => {
  TEMPERAMENTS.forEach(temperament =>
    expect(hz('C#5', null, temperament)).toBeCloseTo(554.365, 3),
  );
});

test('octaves are pure in every key, temperament and A4', () => {
  const name = fc.constantFrom(...TONICS.major);
  fc.assert(
    fc.property(
      name,
      name,
      fc.constantFrom(...TEMPERAMENTS),
      fc.integer({ min: 415, max: 466 }),
      (note, ...tuning) => {
        expect(
          hz(`${note}5`, ...tuning) / hz(`${note}4`, ...tuning),
        ).toBeCloseTo(2, 10);
      },
    ),
  );
});

test('pure fifths move the open strings by −3.9, −2.0, 0 and +2.0 cents', () => {
  const moved = OPEN_STRINGS.map(string => {
    const [equal, pure] = [false, true].map(pureFifths =>
      openStringHz(string, { a4Hz: 442, pureFifths }),
    );
    return centsFrom(equal, pure).toFixed(1);
  });
  expect(moved).toEqual(['-3.9', '-2.0', '0.0', '2.0']);
});
