import { range, uniq } from 'es-toolkit';
import { shiftByCents } from '../../music/frequency';
import { A_STRING } from '../../music/strings';
import { DEFAULT_SETTINGS } from '../settings';
import { Meter } from './Meter';
import { SettledReadings } from './SettledReadings';
import { StringTuning } from './StringTuning';

/** Follows a pitch, given in cents from A4 at each moment, as the Tuner does. */
function listen(seconds, centsAt, tuning = new StringTuning(DEFAULT_SETTINGS)) {
  const meter = new Meter(DEFAULT_SETTINGS, tuning.aim);
  const settled = new SettledReadings();
  const names = [];
  const spokenAt = [];
  for (const time of range(100 * seconds).map(frame => frame / 100)) {
    meter.push({
      time,
      hz: shiftByCents(440, centsAt(time)),
      clarity: 1,
      level: 0.1,
      twoStrings: false,
    });
    tuning.follow(meter.reading, time);
    names.push(meter.reading?.midi);
    if (settled.isNews(meter.reading, time)) {
      spokenAt.push(time);
    }
  }
  return { names: uniq(names).filter(Boolean), spokenAt, tuning };
}

test('the name does not flicker at a quarter-tone', () => {
  expect(listen(6, time => 50 - 5 * Math.cos(3 * time)).names).toEqual([69]);
});

test('a peg turned through the pitch earns no tick', () => {
  expect(listen(2, time => 30 * time - 45).tuning.strings.tuned).toEqual([]);
});

test('a tick goes when the string drifts, and when A4 changes', () => {
  const { tuning } = listen(1, () => 2);
  expect(tuning.strings.tuned).toEqual([A_STRING]);
  tuning.configure({ ...DEFAULT_SETTINGS, a4Hz: 442 });
  expect(tuning.strings.tuned).toEqual([]);
  expect(listen(3, time => (time < 1 ? 2 : -12)).tuning.strings.tuned).toEqual(
    [],
  );
});

test('readings are spoken at most once a second', () => {
  const { spokenAt } = listen(12, time => 200 * (Math.floor(time / 0.7) % 5));
  expect(spokenAt.length).toBeGreaterThan(3);
  spokenAt
    .slice(1)
    .forEach((time, index) =>
      expect(time - spokenAt[index]).toBeGreaterThanOrEqual(1),
    );
});

test("a voice's gliding pitch after an announcement sets off no other", () => {
  expect(
    listen(6, time => (time < 0.7 ? 3 : -1200 + 150 * Math.sin(9 * time)))
      .spokenAt,
  ).toHaveLength(1);
});
