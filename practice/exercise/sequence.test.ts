import fc from 'fast-check';
import { Note } from 'tonal';
import { TONICS } from '../../music/key';
import { lettersAbove } from '../../music/spelling';
import { DEFAULT_SETTINGS } from '../settings';
import { notesOfRound, rangeProblem, stepsOf } from './sequence';
import { changeSetup, DEFAULT_SETUP } from './setup';

const setupOf = choices => changeSetup(DEFAULT_SETUP, choices);
const notesOf = choices => notesOfRound(setupOf(choices));
const moves = (notes, measure) =>
  notes.slice(1).map((note, index) => measure(notes[index], note));

const NATURAL_MINOR = [2, 1, 2, 2, 1, 2, 2];
const SEMITONES = {
  major: [2, 2, 1, 2, 2, 2, 1],
  minorNatural: NATURAL_MINOR,
  minorHarmonic: [2, 1, 2, 2, 1, 3, 1],
  minorMelodic: [2, 1, 2, 2, 2, 2, 1],
  arpMajor: [4, 3, 5],
  arpMinor: [3, 4, 5],
};

function everyShape(check) {
  for (const tonic of TONICS.major) {
    for (const octaves of [1, 2, 3]) {
      ['up', 'down', 'upDown'].forEach(direction =>
        check({ tonic, octaves, direction }),
      );
    }
  }
}

function expectedMoves(rising, falling, { octaves, direction }) {
  const up = Array(octaves).fill(rising).flat();
  const down = Array(octaves)
    .fill(falling)
    .flat()
    .map(move => -move)
    .reverse();
  return { up, down, upDown: [...up, ...down] }[direction];
}

test.each(Object.keys(SEMITONES))(
  '%s follows its pattern and its letters in every key, range and direction',
  type => {
    const letters = type.startsWith('arp') ? [2, 2, 3] : Array(7).fill(1);
    const falling = type === 'minorMelodic' ? NATURAL_MINOR : SEMITONES[type];
    everyShape(shape => {
      const notes = notesOf({ type, ...shape });
      const lowest = Math.min(...notes.map(Note.midi));
      expect(
        moves(notes, (from, to) => Note.midi(to) - Note.midi(from)),
      ).toEqual(expectedMoves(SEMITONES[type], falling, shape));
      expect(moves(notes, lettersAbove)).toEqual(
        expectedMoves(letters, letters, shape),
      );
      expect(lowest).toBe(55 + ((Note.chroma(shape.tonic) + 5) % 12));
    });
  },
);

test.each([
  ['major', 'arpMajor'],
  ['minorNatural', 'arpMinor'],
  ['minorHarmonic', 'arpMinor'],
  ['minorMelodic', 'arpMinor'],
])('combined is %s and then %s', (combinedScale, arpeggio) => {
  everyShape(shape =>
    expect(notesOf({ type: 'combined', combinedScale, ...shape })).toEqual(
      [combinedScale, arpeggio].flatMap(type => notesOf({ type, ...shape })),
    ),
  );
});

test.each([
  ['F', 'major', 'Bb4'],
  ['F#', 'major', 'E#5'],
  ['Ab', 'minorHarmonic', 'F##4'],
])('%s %s has %s', (tonic, type, note) => {
  expect(notesOf({ tonic, type })).toContain(note);
});

test('each round is whole', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10 }), rounds => {
      const steps = stepsOf(setupOf({ rounds }), DEFAULT_SETTINGS);
      expect(steps).toHaveLength(29 * rounds);
      expect(steps.at(-29)).toMatchObject({ round: rounds, spelling: 'G3' });
    }),
  );
});

test.each([
  [{ tonic: 'F#', startOctave: 3 }, 'tooLow'],
  [{ tonic: 'G', startOctave: 3, direction: 'down' }, null],
  [{ tonic: 'C', startOctave: 5, octaves: 3 }, null],
  [{ tonic: 'Db', startOctave: 5, octaves: 3 }, 'tooHigh'],
])('the range of %j is %s', (choices, problem) => {
  expect(rangeProblem(setupOf(choices))).toBe(problem);
});

test("a note that may be an open string also has the open string's pitch", () => {
  const steps = stepsOf(DEFAULT_SETUP, {
    a4Hz: 440,
    temperament: 'just',
    pureFifths: true,
  });
  const targetsOf = name =>
    steps.find(({ spelling }) => spelling === name).targetsHz;
  expect(targetsOf('E5')).toEqual([expect.closeTo(651.85, 2), 660]);
  expect(targetsOf('E4')).toEqual([expect.closeTo(325.93, 2)]);
});

test('setups share an id only when they ask for the same playing', () => {
  expect(
    setupOf({ bpm: 90, countIn: false, combinedScale: 'minorMelodic' }).id,
  ).toBe(DEFAULT_SETUP.id);
  expect(setupOf({ mode: 'tempo', bpm: 90 }).id).not.toBe(
    setupOf({ mode: 'tempo' }).id,
  );
});
