import { delay, range } from 'es-toolkit';
import {
  centreCents,
  centsAlong,
  peakOf,
  rmsOf,
} from '../../test/measureSound';
import { metronomeWith } from '../../test/metronomeWith';
import { mix } from '../../dev/signals';
import { passSeconds, soundPorts } from '../../test/soundPorts';
import { FakeSpeaker } from '../../test/fakes/FakeSpeaker';
import { Metronome } from '../metronome/Metronome';
import { NotePlayer } from './NotePlayer';

const SOUNDS = ['bowed', 'pizz', 'synth'];
const LATCHED_A = { hz: [440], sound: 'synth', seconds: Infinity };

function setUp(sampleRate = 48000) {
  const ports = soundPorts(sampleRate);
  const onFailure = jest.fn();
  const player = new NotePlayer(ports, onFailure);
  const centsBetween = (from, to, hz) =>
    centreCents(ports.speaker.render(from, to), ports.speaker.sampleRate, hz);
  return { ...ports, ports, player, onFailure, centsBetween };
}

async function rendered(notes) {
  const { player, speaker } = setUp();
  player.play(notes);
  await passSeconds(0);
  return speaker.render(0, 0.5);
}

/** Largest at a click, and small for any low tone. */
function sharpestBend(samples) {
  return peakOf(
    samples
      .subarray(2)
      .map((sample, frame) => sample - 2 * samples[frame + 1] + samples[frame]),
  );
}

function replaceDecode(speaker, decode) {
  const acquire = speaker.acquire.bind(speaker);
  speaker.acquire = async () => {
    const lease = await acquire();
    return { ...lease, decode: asset => decode(() => lease.decode(asset)) };
  };
}

afterEach(() => jest.useRealTimers());

test.each(SOUNDS)('a %s tap sounds within 50 ms', async sound => {
  const samples = await rendered({ hz: [440], sound });
  expect(peakOf(samples.subarray(0, 2400))).toBeGreaterThan(0.1);
});

test.each(SOUNDS)(
  'it is sounding from the tap until a %s note has left the room',
  async sound => {
    const { player, speaker } = setUp();
    const changes = [];
    player.subscribe(() =>
      changes.push({ ...player.state, seconds: speaker.currentTime }),
    );
    player.play({ hz: [440], sound, tag: 'A' });
    expect(player.state.sounding).toBe('A');
    await passSeconds(3);

    expect(changes.map(change => change.sounding)).toEqual(['A', null]);
    const over = changes[1].seconds;
    expect(peakOf(speaker.render(over - 0.3, 3))).toBe(0);
    expect(peakOf(speaker.render(over - 0.5, 3))).toBeGreaterThan(0);
    expect(speaker.leases).toBe(0);
  },
);

test.each(SOUNDS)(
  'a %s double stop is both notes at half level',
  async sound => {
    const apart = mix(
      await rendered({ hz: [294], sound }),
      await rendered({ hz: [440], sound }),
    );
    const together = await rendered({ hz: [294, 440], sound });
    const difference = together.map(
      (sample, frame) => sample - apart[frame] / 2,
    );
    expect(peakOf(difference)).toBeLessThan(1e-6);
  },
);

test('a note under the metronome does not overload the output', async () => {
  const { ports, player, speaker, onFailure } = setUp();
  new Metronome(ports, onFailure).start(
    metronomeWith({ bpm: 300, beatsPerBar: 1 }),
  );
  player.play({ hz: [220, 220], sound: 'bowed' });
  await passSeconds(1.5);
  expect(peakOf(speaker.render(0, 1.5))).toBeLessThan(1);
});

test('a note starts, replaces another, ends and is stopped without a click', async () => {
  const { player, speaker, centsBetween } = setUp();
  player.play({ ...LATCHED_A, hz: [196] });
  await passSeconds(0.303);
  player.play({ hz: [220], sound: 'synth', seconds: 0.4 });
  await passSeconds(0.5);
  player.play({ ...LATCHED_A, hz: [196] });
  await passSeconds(0.101);
  player.stop();

  expect(centsBetween(0.4, 0.6, 220)).toBeCloseTo(0, 1);
  expect(sharpestBend(speaker.render(0, 1))).toBeLessThan(
    1.5 * sharpestBend(speaker.render(0.4, 0.6)),
  );
  expect(peakOf(speaker.render(0.95, 2))).toBe(0);
});

test.each([16000, 22050, 44100, 48000, 96000])(
  'a latched tone holds its pitch for a minute at %d Hz',
  async sampleRate => {
    const { player, centsBetween } = setUp(sampleRate);
    player.play(LATCHED_A);
    await passSeconds(60);

    expect(player.state.sounding).toBe('note');
    expect(centsBetween(59.8, 60, 440)).toBeCloseTo(0, 0);
  },
);

test('a contour of hundreds of points is followed to its end', async () => {
  const { player, speaker, centsBetween } = setUp();
  const vibrato = range(200).map(point => 20 * Math.sin(point / 2));
  const cents = [...Array(100).fill(-30), ...vibrato];
  player.playContour({ hz: 440, cents, seconds: 6 });
  await passSeconds(6);

  expect(centsBetween(0.5, 1, 440)).toBeCloseTo(-30, 0);
  const ending = centsAlong(speaker.render(5, 5.8), 48000, 440);
  expect(Math.min(...ending)).toBeCloseTo(-20, -0.6);
  expect(Math.max(...ending)).toBeCloseTo(20, -0.6);
});

test.each([
  [[], 0],
  [[-15], -15],
  [[1300, 1300], 1300],
])('the contour %j sounds at %d cents', async (cents, expected) => {
  const { player, centsBetween } = setUp();
  player.playContour({ hz: 370, cents, seconds: 0.5 });
  await passSeconds(0.5);
  expect(centsBetween(0, 0.5, 370)).toBeCloseTo(expected, 0);
});

test.each([
  ['the background', ({ foreground }) => foreground.set(false)],
  ['an interruption', ({ speaker }) => speaker.emit('interrupted')],
])('%s silences it at once and frees the speaker', async (_cause, end) => {
  const rig = setUp();
  rig.player.play(LATCHED_A);
  await passSeconds(1);
  end(rig);
  expect(peakOf(rig.speaker.render(1, 2))).toBe(0);
  expect(rig.speaker.leases).toBe(0);

  await passSeconds(1);
  expect(rig.player.state.sounding).toBeNull();
});

test('it does not play in the background', async () => {
  const { player, speaker, foreground } = setUp();
  foreground.set(false);
  player.play(LATCHED_A);
  await passSeconds(1);
  expect(peakOf(speaker.render(0, 1))).toBe(0);
});

test.each([true, false])(
  'a tone carries on through a restart, no louder (booked sounds lost: %s)',
  async lost => {
    const { player, speaker } = setUp();
    speaker.losesSoundsOnRestart = lost;
    player.play(LATCHED_A);
    await passSeconds(1);
    speaker.emit('restarted');

    expect(rmsOf(speaker.render(1.1, 1.2))).toBeCloseTo(
      rmsOf(speaker.render(0.1, 0.2)),
      3,
    );
  },
);

test('a recording stays in tune when the output comes back at another rate', async () => {
  const { ports, player, centsBetween } = setUp(44100);
  await player.prepare('pizz');
  ports.speaker = new FakeSpeaker(48000);
  player.play({ hz: [523], sound: 'pizz' });
  await passSeconds(0);
  expect(Math.abs(centsBetween(0, 0.5, 523))).toBeLessThan(3);
});

test('a prepared sound is not decoded again on a tap', async () => {
  const { player, speaker } = setUp();
  await player.prepare('bowed');
  expect(speaker.leases).toBe(0);

  const decode = jest.fn();
  replaceDecode(speaker, decode);
  player.play({ hz: [196, 2637], sound: 'bowed' });
  await passSeconds(0);
  expect(decode).not.toHaveBeenCalled();
});

test('a note that is replaced while it loads is never heard', async () => {
  const { player, speaker } = setUp();
  replaceDecode(speaker, decode => delay(500).then(decode));
  player.play({ hz: [196], sound: 'bowed' });
  await passSeconds(0.1);
  player.play({ hz: [440], sound: 'synth', seconds: 0.2 });
  await passSeconds(1);

  expect(peakOf(speaker.render(0.4, 1))).toBe(0);
  expect(speaker.leases).toBe(0);
});

test('a recording that will not load is reported on a tap, and tried again on the next', async () => {
  const { player, speaker, onFailure } = setUp();
  let readable = false;
  replaceDecode(speaker, decode =>
    readable ? decode() : Promise.reject(new Error('Unreadable.')),
  );
  await player.prepare('bowed');
  player.play({ hz: [440], sound: 'bowed' });
  await passSeconds(1);
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(speaker.leases).toBe(0);

  readable = true;
  player.play({ hz: [440], sound: 'bowed' });
  await passSeconds(0);
  expect(peakOf(speaker.render(1, 1.1))).toBeGreaterThan(0.1);
});

test('with no output it says so, and does not stay sounding', async () => {
  const { player, speaker, onFailure } = setUp();
  speaker.failing = true;
  player.play(LATCHED_A);
  await passSeconds(1);
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(player.state.sounding).toBeNull();
});

test('what cannot be played is refused', () => {
  const { player } = setUp();
  expect(() => player.play({ hz: [NaN], sound: 'synth' })).toThrow(
    'Cannot play [NaN] Hz for 1.5 s.',
  );
  expect(() => player.play({ hz: [], sound: 'pizz' })).toThrow(RangeError);
  expect(() => player.playContour({ hz: 440, cents: [0], seconds: 0 })).toThrow(
    RangeError,
  );
});
