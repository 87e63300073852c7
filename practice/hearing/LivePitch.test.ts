import { median } from 'es-toolkit';
import fc from 'fast-check';
import { centsFrom } from '../../music/frequency';
import {
  anyVibrato,
  between,
  expectWithin,
  fingered,
  hzOf,
  idealFrames,
  type Sound,
} from '../../test/playing';
import { LivePitch } from './LivePitch';

/** The centre after each frame, in cents from A4. */
function follow(sounds: Sound[], live = new LivePitch(5)) {
  return idealFrames(...sounds).map(frame => {
    live.push(frame);
    return live.centreHz === null ? NaN : centsFrom(440, live.centreHz);
  });
}

const furthest = (centres: number[]) => Math.max(...centres.map(Math.abs));

test.each([3, 5, 9])('the needle is the median of the last %i frames', size => {
  fc.assert(
    fc.property(fc.array(between(435, 445), { minLength: 12 }), pitches => {
      const live = new LivePitch(size);
      follow(
        pitches.map(hz => [hz, 0.01]),
        live,
      );
      expect(live.needleHz).toBe(median(pitches.slice(-size)));
    }),
  );
});

test('the centre holds still under vibrato, as one note', () => {
  fc.assert(
    fc.property(anyVibrato, wave => {
      const live = new LivePitch(5);
      const centres = follow([[fingered(440, wave), 2]], live);
      expect(furthest(centres.slice(35))).toBeLessThan(4);
      expect(furthest(centres.slice(55))).toBeLessThan(0.5);
      expect(live.heldSeconds).toBeCloseTo(1.99);
    }),
  );
});

test('a new note shows on its third frame, with nothing in between', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(-12, -2, -1, 1, 2, 7, 12),
      between(0.08, 1),
      (semitones, seconds) => {
        const live = new LivePitch(9);
        const centres = follow(
          [
            [440, seconds],
            [hzOf(69 + semitones), 0.03],
          ],
          live,
        );
        expect(centres.at(-2)).toBeCloseTo(0);
        expect(centres.at(-1)).toBeCloseTo(100 * semitones);
        expect(live.needleHz).toBe(hzOf(69 + semitones));
        expect(live.heldSeconds).toBeCloseTo(0.02);
      },
    ),
  );
});

test('a turning peg is followed 100 ms behind at most', () => {
  const centres = follow([[time => hzOf(69, 100 * time - 150), 1.5]]);
  centres
    .slice(2)
    .forEach((cents, frame) => expectWithin(cents, frame - 148, 10));
});

test('a jerk of the peg is followed within 200 ms', () => {
  expect(
    follow([
      [hzOf(69, -30), 1],
      [440, 0.2],
    ]).at(-1),
  ).toBeCloseTo(0);
});

test.each<Sound>([
  [880, 0.02],
  [null, 0.1],
])('a reading of %s for %f s changes nothing', (...flaw) => {
  expect(furthest(follow([[440, 0.5], flaw, [440, 0.1]]).slice(2))).toBeCloseTo(
    0,
  );
});

test('a stray frame in silence shows nothing', () => {
  expect(
    follow([
      [null, 0.1],
      [440, 0.01],
      [null, 0.1],
    ]).every(Number.isNaN),
  ).toBe(true);
});

test('silence and reset both clear it', () => {
  const cleared = { needleHz: null, centreHz: null, heldSeconds: 0 };
  const live = new LivePitch(5);
  follow(
    [
      [440, 0.5],
      [null, 0.17],
    ],
    live,
  );
  expect(live).toMatchObject(cleared);
  expect(follow([[440, 0.5]], live).at(-1)).toBeCloseTo(0);
  live.reset();
  expect(live).toMatchObject(cleared);
});

test.each([0, 2.5, NaN])('a median of %f frames is refused', size => {
  expect(() => new LivePitch(size)).toThrow('whole number of frames');
});
