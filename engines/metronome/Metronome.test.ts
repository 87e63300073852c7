import { delay, range, round, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { BPM_LIMITS } from '../../practice/metronome/settings';
import { findClicks } from '../../test/findClicks';
import { peakOf } from '../../test/measureSound';
import { metronomeWith } from '../../test/metronomeWith';
import { passSeconds, soundPorts } from '../../test/soundPorts';
import { Metronome } from './Metronome';

const AT_120 = metronomeWith({ bpm: 120 });
const UNACCENTED = Array(12).fill('normal');

function setUp() {
  const ports = soundPorts();
  const { speaker } = ports;
  const onFailure = jest.fn();
  const heard = () =>
    findClicks(speaker.render(0, speaker.currentTime), speaker.sampleRate);
  const gaps = () =>
    heard().flatMap(({ seconds }, index, all) =>
      index > 0 ? round(seconds - all[index - 1].seconds, 4) : [],
    );
  const peakFromNow = () =>
    peakOf(speaker.render(speaker.currentTime, speaker.currentTime + 2));
  const metronome = new Metronome(ports, onFailure);
  return { ...ports, metronome, onFailure, heard, gaps, peakFromNow };
}

/** The audio clock runs on while no timer fires. */
function stallFor(seconds) {
  const { now } = performance;
  performance.now = () => now.call(performance) + seconds * 1000;
}

afterEach(() => jest.useRealTimers());

test('every click of a minute at 137 BPM is on its nearest sample', async () => {
  const { metronome, heard } = setUp();
  metronome.start(metronomeWith({ bpm: 137, subdivision: 3 }));
  await passSeconds(60.05);

  const frames = heard().map(({ seconds }) => Math.round(seconds * 48000));
  expect(frames.map(frame => frame - frames[0])).toEqual(
    range(3 * 137).map(click => Math.round((click * 20 * 48000) / 137)),
  );
});

test('the first gap after a cold start is a whole beat', async () => {
  const { metronome, speaker, gaps } = setUp();
  const acquire = speaker.acquire.bind(speaker);
  const createBuffer = speaker.createBuffer.bind(speaker);
  speaker.acquire = () => delay(300).then(acquire);
  speaker.createBuffer = (...shape) => {
    stallFor(0.1);
    return createBuffer(...shape);
  };
  metronome.start(AT_120);
  expect(metronome.state).toEqual({ running: true, beat: null });
  await passSeconds(1.5);

  expect(gaps()).toEqual([0.5, 0.5]);
});

test('the state follows what is sounding, through the trainer and silent bars', async () => {
  const { metronome } = setUp();
  const shown = [];
  metronome.start(
    metronomeWith({
      beatsPerBar: 2,
      trainer: { enabled: true, startBpm: 60, step: 20, barsPerStep: 1 },
      quiet: { enabled: true, playBars: 1 },
    }),
  );
  metronome.subscribe(() =>
    shown.push([metronome.secondsSinceFirstBeat(), metronome.state.beat]),
  );
  await passSeconds(3);

  const justAfter = seconds => expect.closeTo(seconds + 0.008, 1.75);
  expect(shown).toEqual([
    [justAfter(0), { bar: 0, beat: 0, bpm: 60, silent: false }],
    [justAfter(1), { bar: 0, beat: 1, bpm: 60, silent: false }],
    [justAfter(2), { bar: 1, beat: 0, bpm: 80, silent: true }],
    [justAfter(2.75), { bar: 1, beat: 1, bpm: 80, silent: true }],
  ]);
});

test('a lead is silent, and counts up to the first beat', async () => {
  const { metronome, heard } = setUp();
  expect(metronome.secondsSinceFirstBeat()).toBeNull();
  metronome.start(AT_120, { leadSeconds: 2 });
  await passSeconds(0.5);
  expect(metronome.secondsSinceFirstBeat()).toBe(-1.5);
  expect(metronome.state.beat).toBeNull();

  await passSeconds(1.75);
  expect(heard().map(click => click.seconds)).toEqual([2]);
});

describe('changed while running', () => {
  test('the subdivision and the bar length stay on the beat', async () => {
    const { metronome, gaps } = setUp();
    metronome.start(AT_120);
    await passSeconds(0.8);
    metronome.update({ ...AT_120, subdivision: 4, beatsPerBar: 2 });
    await passSeconds(0.5);
    metronome.update({ ...AT_120, subdivision: 2, beatsPerBar: 7 });
    await passSeconds(0.9);

    expect(gaps()).toEqual([0.5, 0.5, 0.125, 0.125, 0.125, 0.125, 0.25, 0.25]);
  });

  test.each([0.2, 0.35, 0.5])(
    'a drag from 120 to 20 and back, begun at %d s, leaves no hole',
    async begun => {
      const { metronome, gaps } = setUp();
      metronome.start(AT_120);
      await passSeconds(begun);
      for (const step of range(-20, 21)) {
        metronome.update({ ...AT_120, bpm: 20 + 5 * Math.abs(step) });
        await passSeconds(0.016);
      }
      await passSeconds(2);

      expect(Math.max(...gaps())).toBeLessThan(1);
      expect(Math.min(...gaps())).toBe(0.5);
      expect(gaps().at(-1)).toBe(0.5);
    },
  );

  test('no run of tempos and restarts loses or doubles a click', async () => {
    const move = fc.record({
      bpm: fc.integer(BPM_LIMITS),
      ms: fc.integer({ min: 0, max: 400 }),
      restarts: fc.boolean(),
    });
    const settings = metronomeWith({ subdivision: 2, accents: UNACCENTED });
    await fc.assert(
      fc.asyncProperty(fc.array(move, { minLength: 8 }), async moves => {
        const { metronome, speaker, heard, gaps } = setUp();
        metronome.start(settings);
        await passSeconds(0.6);
        for (const { bpm, ms, restarts } of moves) {
          metronome.update({ ...settings, bpm });
          await passSeconds(ms / 1000);
          speaker.losesSoundsOnRestart = false;
          if (restarts) {
            speaker.emit('restarted');
          }
        }
        const peaks = heard()
          .map(click => click.peak)
          .slice(0, -1);
        expect(peaks).toEqual(peaks.map((_, index) => peaks[index % 2]));
        expect(Math.min(...gaps())).toBeGreaterThanOrEqual(0.1);
      }),
      { numRuns: 25 },
    );
  });

  test('a change made before the output is ready is not lost', async () => {
    const { metronome, gaps } = setUp();
    metronome.start(AT_120);
    metronome.update({ ...AT_120, bpm: 60 });
    await passSeconds(1.5);
    expect(gaps()).toEqual([1]);
  });
});

test.each([
  ['Stop', ({ metronome }) => metronome.stop()],
  ['the background', ({ foreground }) => foreground.set(false)],
  ['an interruption', ({ speaker }) => speaker.emit('interrupted')],
])('%s silences it at once and frees the speaker', async (_cause, end) => {
  const rig = setUp();
  rig.metronome.start(AT_120);
  await passSeconds(0.602);
  end(rig);

  expect(rig.peakFromNow()).toBe(0);
  expect(rig.metronome.state).toEqual({ running: false, beat: null });
  expect(rig.speaker.leases).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('quick Start and Stop never doubles the click', async () => {
  const { metronome, speaker, gaps } = setUp();
  for (const seconds of [0, 0.03, 0.06]) {
    metronome.start(AT_120);
    metronome.stop();
    metronome.start(AT_120);
    await passSeconds(seconds);
  }
  await passSeconds(1.6);

  expect(gaps()).toEqual([0.5, 0.5, 0.5]);
  expect(speaker.leases).toBe(1);
});

test('a stall of half a second loses nothing', async () => {
  const { metronome, gaps } = setUp();
  metronome.start(metronomeWith({ bpm: 300, subdivision: 4 }));
  await passSeconds(1);
  stallFor(0.5);
  await passSeconds(1);

  expect(uniq(gaps())).toEqual([0.05]);
});

test('after a long stall the overdue clicks are skipped, and the count is kept', async () => {
  const { metronome, gaps } = setUp();
  metronome.start(AT_120);
  await passSeconds(0.2);
  stallFor(5);
  await passSeconds(1);

  expect(gaps()).toEqual([0.5, 0.5, 4.5, 0.5]);
  expect(metronome.state.beat).toMatchObject({ bar: 3, beat: 0 });
});

test.each([true, false])(
  'it carries on through a restart, each click once (booked sounds lost: %s)',
  async lost => {
    const { metronome, speaker, heard, gaps } = setUp();
    speaker.losesSoundsOnRestart = lost;
    metronome.start({ ...AT_120, accents: UNACCENTED });
    for (const seconds of [0.05, 0.54, 0.06]) {
      await passSeconds(seconds);
      speaker.emit('restarted');
    }
    await passSeconds(1.6);

    expect(gaps()).toEqual([0.5, 0.5, 0.5, 0.5]);
    expect(uniq(heard().map(click => click.peak))).toHaveLength(1);
  },
);

test('it does not start in the background', () => {
  const { metronome, foreground } = setUp();
  foreground.set(false);
  metronome.start(AT_120);
  expect(metronome.state.running).toBe(false);
});

test('with no output it stops and says so, and the next Start works', async () => {
  const { metronome, speaker, onFailure, heard } = setUp();
  speaker.failing = true;
  metronome.start(AT_120);
  await passSeconds(0);
  expect(metronome.state.running).toBe(false);
  expect(onFailure).toHaveBeenCalledTimes(1);

  speaker.failing = false;
  metronome.start(AT_120);
  await passSeconds(0.2);
  expect(heard()).toHaveLength(1);
});
