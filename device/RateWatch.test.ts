import fc from 'fast-check';
import { RateWatch } from './RateWatch';

const BUFFER_MS = 512 / 48;
const CHANGE_AT_MS = 5000;

interface Stream {
  /** How fast audio comes after the change, as a share of its stated rate. */
  speed?: number;
  /** Input lost at the change. */
  gapMs?: number;
  /** How often the hardware hands over what it has. */
  burstMs?: number;
  /** What one buffer costs the JS thread. */
  workMs?: number;
  stalls?: { atMs: number; forMs: number }[];
}

/** Plays 30 s, and gives how long after the change the rate was called wrong. */
function alarmAfterMs({
  speed = 1,
  gapMs = 0,
  burstMs = 4,
  workMs = 1,
  stalls = [],
}: Stream) {
  const watch = new RateWatch(0);
  const stallsInOrder = [...stalls].sort((a, b) => a.atMs - b.atMs);
  let nowMs = 0;
  for (let heardMs = 100; heardMs < 30_000; ) {
    const changed = heardMs >= CHANGE_AT_MS;
    heardMs += changed ? BUFFER_MS / speed : BUFFER_MS;
    const readyMs = Math.ceil(heardMs / burstMs) * burstMs;
    nowMs = Math.max(nowMs + workMs, readyMs + (changed ? gapMs : 0));
    for (const { atMs, forMs } of stallsInOrder) {
      nowMs = nowMs >= atMs ? Math.max(nowMs, atMs + forMs) : nowMs;
    }
    if (watch.isWrongAfter(BUFFER_MS, nowMs)) {
      return nowMs - CHANGE_AT_MS - gapMs;
    }
  }
  return Infinity;
}

const device = {
  gapMs: fc.integer({ min: 0, max: 900 }),
  burstMs: fc.constantFrom(2, 4, 5, 20, 40),
};

test.each([44_100 / 48_000, 48_000 / 44_100, 1 / 6, 1 / 3, 1 / 2, 2, 3])(
  'audio at %d of its rate is noticed within 3.5 seconds',
  speed => {
    fc.assert(
      fc.property(fc.record(device), stream => {
        const afterMs = alarmAfterMs({ ...stream, speed });
        expect(afterMs).toBeGreaterThan(0);
        expect(afterMs).toBeLessThan(3500);
      }),
      { numRuns: 30 },
    );
  },
);

test('stalls of the JS thread, their backlogs and lost input are not a wrong rate', () => {
  const stall = fc.record({
    atMs: fc.integer({ min: 0, max: 25_000 }),
    forMs: fc.oneof(
      fc.integer({ min: 10, max: 300 }),
      fc.integer({ min: 300, max: 8000 }),
    ),
  });
  const streams = fc.record({
    ...device,
    workMs: fc.integer({ min: 1, max: 7 }),
    stalls: fc.array(stall, { maxLength: 12 }),
  });
  fc.assert(
    fc.property(streams, stream => {
      expect(alarmAfterMs(stream)).toBe(Infinity);
    }),
  );
});
