import fc from 'fast-check';
import { centsFrom } from '../../music/frequency';
import { between, expectWithin, hzOf, stepsOf } from '../../test/playing';
import type { HeardNote } from '../hearing/heardNote';
import { exerciseNote, tunerNote, unplayedNote } from './takeNote';

const heard: HeardNote = {
  startMs: 120.4,
  durationMs: 799.6,
  measuredHz: hzOf(66, -12.34),
  clarity: 0.9712,
  landingHz: hzOf(66, -30),
  settleMs: 180.2,
  vibrato: { widthCents: 41.3, rateHz: 5.87 },
  contour: [-17.66, 0, 12.33],
};
const [fSharp, g] = stepsOf(66, 67);

test('a tuner note is judged against the nearest note, in rounded figures', () => {
  expect(tunerNote(heard, 3, { a4Hz: 440 })).toEqual({
    index: 3,
    round: 1,
    outcome: 'played',
    targetMidi: 66,
    targetHz: 369.99,
    spelling: 'F#4',
    startMs: 120,
    durationMs: 800,
    measuredHz: 367.37,
    cents: -12.3,
    clarity: 0.97,
    landingCents: -30,
    settleMs: 180,
    vibratoCents: 41,
    vibratoHz: 5.9,
    contour: [-30, -12.3, 0],
  });
});

test('a tuner note is within 50 cents at any A4, and its figures agree', () => {
  fc.assert(
    fc.property(between(150, 4600), between(415, 466), (measuredHz, a4Hz) => {
      const note = tunerNote({ ...heard, measuredHz }, 0, { a4Hz });
      expectWithin(note.cents, 0, 50);
      expectWithin(note.cents, centsFrom(note.targetHz, note.measuredHz!), 0.2);
    }),
  );
});

test.each([g, ...stepsOf(78)])(
  'a wrong note for $spelling keeps its Hz and has no cents',
  step => {
    expect(exerciseNote(heard, 0, step)).toMatchObject({
      outcome: 'wrong',
      targetMidi: step.midi,
      measuredHz: 367.37,
      cents: null,
      landingCents: null,
      contour: [],
    });
  },
);

test('the nearer of two targets is stored', () => {
  for (const targetsHz of [
    [368, 372],
    [372, 368],
  ]) {
    expect(exerciseNote(heard, 0, { ...fSharp, targetsHz }).targetHz).toBe(368);
  }
});

test('a note that never sounded keeps its place and has no pitch', () => {
  const gap = { outcome: 'missed', startMs: 500, durationMs: 250 } as const;
  expect(unplayedNote(gap, 7, { ...g, round: 2 })).toMatchObject({
    ...gap,
    index: 7,
    round: 2,
    targetHz: 392,
    measuredHz: null,
    cents: null,
  });
});
