import { range } from 'es-toolkit';
import { Background } from './Background';

type Sound = [frames: number, power: number, periodicity: number];

const FAN: Sound = [30, 0.001, 0.1];

function shareAfter(...sounds: Sound[]): (power: number) => number {
  const background = new Background();
  for (const [frames, power, periodicity] of sounds) {
    range(frames).forEach(() => background.hear(power, periodicity));
  }
  return power => background.shareOf(power);
}

test('puts at most a quarter of a sound down to the room, if it stands out', () => {
  expect([0.01, 0.003, 0.0015].map(shareAfter(FAN))).toEqual([0.1, 0.25, 0]);
});

test("learns nothing from a note's attack", () => {
  expect(shareAfter([5, 0.01, 0.1], [50, 0.01, 0.7])(0.01)).toBeCloseTo(0, 5);
});

test('is hardly moved by a loud scratch', () => {
  expect(shareAfter(FAN, [10, 1, 0.1])(0.01)).toBeLessThan(0.13);
});

test('notices during a note that the fan has stopped', () => {
  expect(shareAfter(FAN, [50, 0.01, 0.999])(0.01)).toBeLessThan(0.002);
});

test('waits for a microphone that starts with zeros', () => {
  expect(shareAfter([50, 0, 0], FAN)(0.01)).toBe(0.1);
});
