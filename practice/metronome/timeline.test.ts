import fc from 'fast-check';
import { metronomeWith } from '../../test/metronomeWith';
import { BEAT_LIMITS, BPM_LIMITS, TRAINER_STEP_LIMITS } from './settings';
import { clicksOf, firstBeat, nextBeat, retimeBeat } from './timeline';

function beatsAfter(last, settings, count) {
  let beat = last;
  return Array.from({ length: count }, () => (beat = nextBeat(beat, settings)));
}

function beatsOf(changes, count) {
  const settings = metronomeWith(changes);
  const first = firstBeat(settings);
  return [first, ...beatsAfter(first, settings, count - 1)];
}

const ramp = (startBpm, endBpm, step, barsPerStep) => ({
  enabled: true,
  startBpm,
  endBpm,
  step,
  barsPerStep,
});
const temposOf = beats => beats.map(beat => beat.bpm);

test('an hour at any tempo drifts by less than a microsecond', () => {
  fc.assert(
    fc.property(fc.integer(BPM_LIMITS), bpm => {
      expect(beatsOf({ bpm }, 60 * bpm + 1).at(-1).seconds).toBeCloseTo(
        3600,
        6,
      );
    }),
    { numRuns: 5 },
  );
});

test('a muted beat mutes its subdivisions', () => {
  const accents = ['accent', 'mute', 'normal'];
  const beats = beatsOf({ bpm: 60, subdivision: 2, accents }, 3);
  expect(beats.flatMap(clicksOf)).toEqual([
    { seconds: 0, kind: 'accent' },
    { seconds: 0.5, kind: 'subdivision' },
    { seconds: 2, kind: 'beat' },
    { seconds: 2.5, kind: 'subdivision' },
  ]);
});

test('a bar made shorter than the count has reached ends with that beat', () => {
  const fifth = beatsOf({ beatsPerBar: 6 }, 5).at(-1);
  expect(nextBeat(fifth, metronomeWith({ beatsPerBar: 3 }))).toMatchObject({
    bar: 1,
    beat: 0,
  });
});

test('a tempo changed halfway through a beat takes the other half at its own pace', () => {
  const faster = metronomeWith({ bpm: 120 });
  const retimed = retimeBeat(beatsOf({ bpm: 20 }, 1)[0], 1.5, faster);
  expect(nextBeat(retimed, faster).seconds).toBe(1.75);
});

describe('the tempo trainer', () => {
  test.each([
    [ramp(60, 80, 10, 2), [60, 60, 70, 70, 80, 80, 80, 80]],
    [ramp(60, 75, 10, 1), [60, 70, 75, 75]],
    [ramp(100, 85, 10, 1), [100, 90, 85, 85]],
    [ramp(90, 90, 10, 1), [90, 90, 90]],
  ])('%j plays its bars at %j', (trainer, tempos) => {
    const beats = beatsOf({ trainer }, 4 * tempos.length);
    expect(temposOf(beats)).toEqual(tempos.flatMap(bpm => Array(4).fill(bpm)));
  });

  test('steps only on bar lines, and never past its end', () => {
    fc.assert(
      fc.property(
        fc.integer(BPM_LIMITS),
        fc.integer(BPM_LIMITS),
        fc.integer(TRAINER_STEP_LIMITS),
        fc.integer({ min: 1, max: 4 }),
        fc.integer(BEAT_LIMITS),
        (start, end, step, barsPerStep, beatsPerBar) => {
          const trainer = ramp(start, end, step, barsPerStep);
          const beats = beatsOf({ trainer, beatsPerBar }, 100);
          const expected = beats.map((_, index) => {
            const steps = Math.floor(index / (beatsPerBar * barsPerStep));
            const moved = Math.min(steps * step, Math.abs(end - start));
            return start + Math.sign(end - start) * moved;
          });
          expect(temposOf(beats)).toEqual(expected);
        },
      ),
    );
  });

  test('counts silent bars', () => {
    const quiet = { enabled: true, playBars: 1, silentBars: 2 };
    const trainer = ramp(60, 90, 10, 1);
    const beats = beatsOf({ beatsPerBar: 1, quiet, trainer }, 4);
    expect(temposOf(beats.filter(beat => !beat.silent))).toEqual([60, 90]);
  });

  test('switched on late, begins from its start at the next bar line', () => {
    const last = beatsOf({ bpm: 100, beatsPerBar: 2 }, 41).at(-1);
    const training = metronomeWith({
      beatsPerBar: 2,
      trainer: ramp(60, 80, 10, 1),
    });
    expect(temposOf(beatsAfter(last, training, 4))).toEqual([100, 60, 60, 70]);
  });

  test('given a further end, goes on from where it is', () => {
    const last = beatsOf(
      { beatsPerBar: 1, trainer: ramp(60, 70, 10, 1) },
      9,
    ).at(-1);
    const further = metronomeWith({
      beatsPerBar: 1,
      trainer: ramp(60, 200, 10, 1),
    });
    expect(temposOf(beatsAfter(last, further, 2))).toEqual([80, 90]);
  });
});

describe('quiet count', () => {
  const quiet = { enabled: true, playBars: 2, silentBars: 1 };
  const clickCounts = beats => beats.map(beat => clicksOf(beat).length);

  test('alternates audible and silent bars', () => {
    const beats = beatsOf({ beatsPerBar: 2, quiet }, 8);
    expect(clickCounts(beats)).toEqual([1, 1, 1, 1, 0, 0, 1, 1]);
  });

  test('switched off in a silent bar, sounds from the next beat', () => {
    const silent = beatsOf({ quiet }, 9).at(-1);
    const next = nextBeat(silent, metronomeWith({}));
    expect(clickCounts([silent, next])).toEqual([0, 1]);
  });
});
