import fc from 'fast-check';
import {
  anyVibrato,
  between,
  detectedFrames,
  expectWithin,
  fingered,
  hzOf,
  idealFrames,
  stepsOf,
  type Sound,
} from '../../test/playing';
import { bowed, join } from '../../dev/signals';
import type { TakeNote } from '../takes/take';
import { OwnPaceRun } from './OwnPaceRun';

function start(steps = stepsOf(69), toleranceCents = 5) {
  const notes: TakeNote[] = [];
  const run = new OwnPaceRun({
    steps,
    toleranceCents,
    onNote: note => notes.push(note),
  });
  const play = (...sounds: Sound[]) => {
    idealFrames(...sounds).forEach(frame => run.push(frame));
    return notes;
  };
  return { run, notes, play };
}

test('a note passes after 300 ms in the band', () => {
  expect(start().play([440, 0.28], [null, 1])).toEqual([]);
  const { run, play } = start();
  expect(play([null, 1], [hzOf(69, 4), 0.35])).toMatchObject([
    {
      outcome: 'played',
      startMs: 1000,
      cents: 4,
      landingCents: 4,
      settleMs: 0,
    },
  ]);
  expect(run).toMatchObject({ done: true, position: 0 });
});

test.each([-7, 100, 1200])('a note %i cents off never passes', cents => {
  expect(start().play([hzOf(69, cents), 2])).toEqual([]);
});

test('a centred vibrato passes as soon, and one that is off centre does not', () => {
  fc.assert(
    fc.property(anyVibrato, wave => {
      const [note] = start().play([fingered(440, wave), 0.4]);
      expectWithin(note.cents, 0, 1);
      expectWithin(note.vibratoCents, wave.widthCents, wave.widthCents / 10);
      expect(start().play([fingered(hzOf(69, -9), wave), 1])).toEqual([]);
    }),
  );
});

test('a slide through the band does not pass', () => {
  fc.assert(
    fc.property(between(40, 600), speed => {
      expect(start().play([time => hzOf(69, speed * (time - 0.5)), 1])).toEqual(
        [],
      );
    }),
  );
});

test('an open string passes beside the tempered pitch', () => {
  const step = { ...stepsOf(69)[0], targetsHz: [434.6, 440] };
  expect(start([step]).play([440, 0.4])).toMatchObject([
    { targetHz: 440, cents: 0 },
  ]);
});

describe('landing and time to settle', () => {
  test('count from the arrival, however long the previous note went on', () => {
    fc.assert(
      fc.property(
        between(0.4, 2),
        between(15, 45),
        fc.constantFrom(1, -1),
        (seconds, off, side) => {
          const landingCents = side * off;
          const [, note] = start(stepsOf(71, 72)).play(
            [hzOf(71), seconds],
            [fingered(hzOf(72), { landingCents }), 1],
          );
          expectWithin(note.landingCents, landingCents, 1);
          expectWithin(note.settleMs, 370, 40);
        },
      ),
    );
  });

  test('go back to the first try, across a lift of the bow', () => {
    const [note] = start().play(
      [hzOf(69, -60), 0.4],
      [null, 5],
      [hzOf(69, 20), 0.3],
      [440, 0.4],
    );
    expect(note).toMatchObject({ startMs: 0, cents: 0, landingCents: -60 });
    expectWithin(note.settleMs, 700, 30);
  });

  test('leave out the previous note bowed again, an open string and a slide', () => {
    const [, note] = start(stepsOf(71, 72)).play(
      [hzOf(71), 0.4],
      [null, 0.2],
      [hzOf(71, 30), 0.4],
      [hzOf(76), 0.4],
      [time => hzOf(74, -800 * time), 0.25],
      [hzOf(72), 0.4],
    );
    expectWithin(note.landingCents, 0, 1);
    expect(note.settleMs).toBe(0);
  });
});

test('a repeated pitch needs a new stroke or a further second', () => {
  const repeat = (...sounds: Sound[]) => start(stepsOf(69, 69)).play(...sounds);
  expect(repeat([440, 1.25])).toHaveLength(1);
  expect(repeat([440, 1.4])).toHaveLength(2);
  expect(repeat([440, 0.4], [440, 0.04, 0.01], [440, 0.4])).toHaveLength(2);
});

test('skipping moves on, and nothing follows the end', () => {
  const { run, notes, play } = start(stepsOf(69, 71));
  run.skip();
  play([null, 1.01]);
  run.skip();
  run.skip();
  expect(notes).toMatchObject([
    { index: 0, outcome: 'skipped', durationMs: 0 },
    { index: 1, outcome: 'skipped', durationMs: 1000 },
  ]);
  expect(run.done).toBe(true);
});

test('a run that was stopped hears no more', () => {
  const { run, play } = start();
  run.finish();
  expect(play([440, 1])).toEqual([]);
});

test('a performance with known errors is reported so, through the detector', () => {
  const { run, notes } = start(stepsOf(62, 64, 66, 67, 69));
  const note = (midi: number, landingCents = 0) =>
    bowed(fingered(hzOf(midi), { landingCents, widthCents: 40 }), 1);
  const skips = [2.9, 2.95];
  for (const frame of detectedFrames(
    join(note(62), note(64, -15), note(65), note(69)),
  )) {
    run.push(frame);
    if (frame.time > skips[0]) {
      skips.shift();
      run.skip();
    }
  }
  expect(notes.map(({ outcome }) => outcome)).toEqual([
    'played',
    'played',
    'skipped',
    'skipped',
    'played',
  ]);
  for (const { index, cents, landingCents, vibratoCents } of [
    notes[0],
    notes[1],
    notes[4],
  ]) {
    expectWithin(cents, 0, 1);
    expectWithin(landingCents, index === 1 ? -15 : 0, 2);
    expectWithin(vibratoCents, 40, 4);
  }
});
