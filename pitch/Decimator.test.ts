import { correlated } from '../test/correlated';
import { harmonicTone } from '../dev/signals';
import { Decimator } from './Decimator';

function gainDb(hz: number, sampleRate: number): number {
  const sine = harmonicTone(hz, 0.06, [1], { sampleRate, dbfs: 0 });
  return 10 * Math.log10(correlated(sine, sampleRate).correlator.power);
}

test.each([
  [8000, 8000, 80],
  [32_000, 16_000, 160],
  [44_100, 11_025, 110],
  [96_000, 12_000, 120],
])(
  'thins %d samples a second to %d, in blocks of %d',
  (inputRate, rate, blockSize) => {
    expect(new Decimator(inputRate)).toMatchObject({ rate, blockSize });
  },
);

describe.each([44_100, 192_000])('at %d samples a second', sampleRate => {
  test.each([440, 2000, 4186])('passes %d Hz', hz => {
    expect(Math.abs(gainDb(hz, sampleRate))).toBeLessThan(1.1);
  });

  test.each([
    [50, -27],
    [7000, -38],
    [15_000, -38],
  ])('holds %d Hz under %d dB', (hz, decibels) => {
    expect(gainDb(hz, sampleRate)).toBeLessThan(decibels);
  });
});

test('takes no more than completes a block', () => {
  const decimator = new Decimator(48_000);
  const input = new Float32Array(300);
  expect([decimator.take(input, 0), decimator.hasBlock]).toEqual([300, false]);
  expect([decimator.take(input, 0), decimator.hasBlock]).toEqual([180, true]);
});
