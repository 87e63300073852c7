import { biquad } from './biquad';

test('gives the textbook Butterworth high-pass at a quarter of the rate', () => {
  const { gain, b1, a1, a2 } = biquad(
    { pole: 1, q: Math.SQRT1_2, zero: 0 },
    0.25,
  );
  expect(gain).toBeCloseTo(1 / (2 + Math.SQRT2), 9);
  expect(b1).toBe(-2);
  expect(a1).toBeCloseTo(0, 9);
  expect(a2).toBeCloseTo(3 - 2 * Math.SQRT2, 9);
});

test('a low-pass lets a constant through unchanged', () => {
  const { gain, b1, a1, a2 } = biquad({ pole: 0.6, q: 0.8, zero: 3.5 }, 0.1);
  expect((gain * (2 + b1)) / (1 + a1 + a2)).toBeCloseTo(1, 9);
});
