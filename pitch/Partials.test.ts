import { harmonicTone, SAMPLE_RATE } from '../dev/signals';
import { Partials } from './Partials';

const partials = new Partials(
  Float64Array.from(harmonicTone(220, 0.03, [0.03, 0.8, 0.6])),
);
const shareOf = (number: number) =>
  partials.shareAt(SAMPLE_RATE / (220 * number));

test('gives each partial its share of the energy', () => {
  expect(shareOf(2)).toBeCloseTo(0.64, 2);
  expect(shareOf(3)).toBeCloseTo(0.36, 2);
});

test('tells a partial 30 dB down from one that is absent', () => {
  expect(shareOf(1)).toBeCloseTo(0.0009, 3);
  expect(shareOf(4)).toBeLessThan(0.00001);
});
