import { range } from 'es-toolkit';
import fc from 'fast-check';
import { centsFrom } from '../../music/frequency';
import type { PitchFrame } from '../../pitch/frame';
import {
  anyVibrato,
  between,
  detectedFrames,
  expectWithin,
  fingered,
  hzOf,
  idealFrames,
  stepsOf,
  type Fingering,
  type Sound,
} from '../../test/playing';
import { bowed, join, mix, noise, silence } from '../../dev/signals';
import type { TakeNote } from '../takes/take';
import { beatOfEachStep } from './beatOfEachStep';
import { TempoRun } from './TempoRun';

const FIRST_BEAT = 0.5;
const SCALE = [62, 64, 66, 67, 69, 71];

function play(midis: number[], bpm: number, frames: PitchFrame[]) {
  const notes: TakeNote[] = [];
  const run = new TempoRun({
    steps: stepsOf(...midis),
    bpm,
    onNote: note => notes.push(note),
  });
  run.place(FIRST_BEAT);
  frames.forEach(frame => run.push(frame));
  return { run, notes };
}

const fromFirstBeat = (...sounds: Sound[]) =>
  idealFrames([null, FIRST_BEAT], ...sounds);
const outcomesOf = (notes: TakeNote[]) =>
  notes.map(note => note.outcome).join(' ');

/** The scale with its E 15 cents flat, F for F♯, and no A. */
function flawedScale(wave: Fingering) {
  return [62, 63.85, 65, 67, null, 71].map(midi =>
    midi === null ? null : fingered(hzOf(midi), wave),
  );
}

function expectFlaws(notes: TakeNote[], widthCents: number) {
  expect(outcomesOf(notes)).toBe('played played wrong played missed played');
  expectWithin(centsFrom(hzOf(65), notes[2].measuredHz!), 0, 2.5);
  for (const note of notes.filter(({ outcome }) => outcome === 'played')) {
    const cents = note.index === 1 ? -15 : 0;
    expectWithin(note.cents, cents, 2.5);
    expectWithin(note.landingCents, cents, 3);
    expectWithin(note.vibratoCents, widthCents, widthCents / 10);
  }
}

function withClicks(violin: Float32Array, bpm: number, latency: number) {
  const click = mix(noise(0.03, { dbfs: -14 }), silence(60 / bpm));
  const clicks = join(...SCALE.map(() => click));
  return detectedFrames(
    join(silence(FIRST_BEAT + latency), mix(violin, clicks), silence(0.4)),
  );
}

test('known errors are reported so at any tempo, latency and vibrato', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 30, max: 300 }),
      between(0, 0.15),
      anyVibrato,
      (frames, latency, wave) => {
        const sounds = flawedScale(wave).map(
          (pitch): Sound => [pitch, frames / 100],
        );
        const { run, notes } = play(
          SCALE,
          6000 / frames,
          fromFirstBeat([null, latency], ...sounds, [null, 0.3]),
        );
        expectFlaws(notes, wave.widthCents);
        expect(run.done).toBe(true);
      },
    ),
  );
});

test.each([
  [20, 0.15],
  [90, 0.07],
  [200, 0],
  [200, 0.15],
])(
  'and through the detector, with clicks, at %i BPM and %f s of latency',
  (bpm, latency) => {
    const violin = flawedScale({ widthCents: 40 }).map(pitch =>
      pitch ? bowed(pitch, 60 / bpm) : silence(60 / bpm),
    );
    expectFlaws(
      play(SCALE, bpm, withClicks(join(...violin), bpm, latency)).notes,
      40,
    );
  },
);

test('clicks alone are all missed, each on its beat', () => {
  const { notes } = play(SCALE, 200, withClicks(silence(0), 200, 0.1));
  expect(notes).toMatchObject(
    range(6).map(index => ({ index, outcome: 'missed', durationMs: 300 })),
  );
  expectWithin(notes[5].startMs, 2000, 30);
});

test('a note held through the next beat is wrong there, and one left ringing is not', () => {
  const second = (level: number) =>
    play([69, 71], 60, fromFirstBeat([440, 1], [440, 1, level], [null, 1]))
      .notes[1];
  expect(second(0.1)).toMatchObject({ outcome: 'wrong', measuredHz: 440 });
  expect(second(0.01).outcome).toBe('missed');
});

test.each([-0.5, 0.8])(
  'a slow note that comes %f s off its beat still counts',
  late => {
    const frames = fromFirstBeat(
      [hzOf(69), 3 + late],
      [hzOf(71, 8), 3 - late],
      [null, 1],
    );
    expect(play([69, 71], 20, frames).notes).toMatchObject([
      { cents: 0 },
      { cents: 8 },
    ]);
  },
);

test('a short note counts in a long beat, and an early one does not fill the beat before', () => {
  const frames = fromFirstBeat(
    [hzOf(69), 0.4],
    [null, 5],
    [hzOf(73), 3],
    [null, 1],
  );
  expect(outcomesOf(play([69, 71, 73], 20, frames).notes)).toBe(
    'played missed played',
  );
});

test('the value is the median over the beat, across a change of bow', () => {
  const frames = fromFirstBeat(
    [hzOf(69, -20), 0.8],
    [null, 0.2],
    [hzOf(69, 6), 1.1],
    [null, 0.2],
    [hzOf(69, 6), 0.7],
    [null, 1],
  );
  expect(play([69], 20, frames).notes).toMatchObject([
    { cents: 6, landingCents: -20 },
  ]);
});

test('a repeated pitch rests to the bar line', () => {
  const midis = [69, 71, 73, 71, 69, 69, 71];
  expect(beatOfEachStep(stepsOf(...midis))).toEqual([0, 1, 2, 3, 4, 8, 9]);
  const positionAfter = (beats: number) =>
    play(midis, 60, fromFirstBeat([null, beats])).run.position;
  expect([0, 0.9, 1.1, 7.9, 8.1, 20].map(positionAfter)).toEqual([
    0, 0, 1, 4, 5, 6,
  ]);
});

test('the next round may begin much more softly, on the same pitch', () => {
  const frames = fromFirstBeat([440, 1], [null, 3], [440, 1, 0.02], [null, 1]);
  expect(outcomesOf(play([69, 69], 60, frames).notes)).toBe('played played');
});

test('an early note keeps its landing', () => {
  const early = fingered(hzOf(71), { landingCents: -20 });
  const frames = fromFirstBeat([440, 2.5], [early, 3.5], [null, 1]);
  expect(play([69, 71], 20, frames).notes[1]).toMatchObject({
    cents: 0,
    landingCents: -20,
  });
});

test('nothing is judged until the beat is placed, and it can be placed again', () => {
  const onNote = jest.fn();
  const run = new TempoRun({ steps: stepsOf(69), bpm: 120, onNote });
  const frames = idealFrames([null, 4], [440, 0.5], [null, 0.5]);
  frames.slice(0, 200).forEach(frame => run.push(frame));
  run.place(3);
  run.place(4);
  frames.slice(200).forEach(frame => run.push(frame));
  expect(onNote.mock.calls).toMatchObject([
    [{ outcome: 'played', startMs: 4000 }],
  ]);
});

test.each<[Sound, string]>([
  [[hzOf(71), 0.8], 'played played'],
  [[hzOf(71), 0.1], 'played'],
  [[null, 0.8], 'played'],
])('stopping after %j keeps: %s', (last, outcomes) => {
  const { run, notes } = play([69, 71, 73], 60, fromFirstBeat([440, 1], last));
  run.finish();
  run.finish();
  expect(outcomesOf(notes)).toBe(outcomes);
  expect(run.done).toBe(true);
});
