import { range } from 'es-toolkit';
import { keyOn, signatureOf, spellInKey } from './key';
import {
  ledgerSteps,
  signatureSteps,
  writeChord,
  writeMelody,
} from './notation';
import { spellWithoutKey } from './spelling';

const signs = (notes, signature) =>
  writeMelody(notes.split(' '), signature).map(note => note.accidental);

test('with no key the black notes are C♯ E♭ F♯ G♯ B♭', () => {
  expect(range(60, 72).map(spellWithoutKey).join(' ')).toBe(
    'C4 C#4 D4 Eb4 E4 F4 F#4 G4 G#4 A4 Bb4 B4',
  );
});

test('a key spells across the octave line', () => {
  expect(spellInKey(71, keyOn('Eb', 'minor'))).toBe('Cb5');
  expect(spellInKey(60, keyOn('Db', 'minor'))).toBe('B#3');
});

test.each([
  ['D', 'major', [8, 5]],
  ['G', 'minor', [4, 7]],
  ['Ab', 'minor', [8, 5, 9, 6, 3]],
  ['A', 'minor', []],
])('the signature of %s %s stands on steps %j', (tonic, mode, steps) => {
  expect(signatureSteps(signatureOf(keyOn(tonic, mode)))).toEqual(steps);
});

test('a sign is written outside the signature, and once on the way back into it', () => {
  expect(signs('F#4 F4 F4 F#4 F#4 F#5', 1)).toEqual([
    null,
    0,
    0,
    1,
    null,
    null,
  ]);
  expect(signs('Bb4 B4 B4 F##5', 0)).toEqual([-1, 0, null, 2]);
});

test.each([
  ['G3', [-2, -4], 0],
  ['C4', [-2], 0],
  ['D4', [], 0],
  ['G5', [], 0],
  ['E6', [10, 12, 14], 0],
  ['F6', [], 1],
  ['C8', [10, 12], 2],
])(
  '%s has ledger lines %j and sounds %d octaves up',
  (name, ledgers, octavesUp) => {
    const [note] = writeMelody([name], 0);
    expect([ledgerSteps(note.step), note.octavesUp]).toEqual([
      ledgers,
      octavesUp,
    ]);
  },
);

test('a double stop goes under one octave sign', () => {
  expect(writeChord(['B5', 'G6'], 0)).toMatchObject([
    { step: 4, octavesUp: 1 },
    { step: 9, octavesUp: 1 },
  ]);
});
