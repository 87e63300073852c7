import { correlated } from '../test/correlated';
import { bowed, harmonicTone, mix } from '../dev/signals';
import { BOTH_STRINGS, StringPairs } from './StringPairs';

const COMMON_HZ = 210;

function playedPartial(signal: Float32Array, suspicion = 1): number {
  const { band, correlator, peakAt } = correlated(signal);
  return new StringPairs(band.samples).playedPartial(
    correlator.lasting,
    peakAt(COMMON_HZ),
    suspicion,
  );
}

describe.each([
  [2, 3],
  [3, 4],
  [3, 5],
  [4, 5],
  [5, 6],
  [5, 8],
  [8, 9],
])('strings at %d to %d', (lower, upper) => {
  const pair = (upperDbfs: number) =>
    mix(
      bowed(lower * COMMON_HZ, 0.1),
      bowed(upper * COMMON_HZ, 0.1, { dbfs: upperDbfs }),
    );

  test('are both played when they are as loud', () => {
    expect(playedPartial(pair(-20))).toBe(BOTH_STRINGS);
  });

  test('are one string when the other is faint', () => {
    expect(playedPartial(pair(-35))).toBe(lower);
    expect(playedPartial(pair(-5))).toBe(upper);
  });
});

test('a note with no fundamental is known by its fifth partial', () => {
  expect(
    playedPartial(harmonicTone(COMMON_HZ, 0.2, [0, 1, 0.8, 0.3, 0.1])),
  ).toBe(1);
});

test('suspicion decides a doubtful sound', () => {
  const doubtful = harmonicTone(COMMON_HZ, 0.3, [0, 1, 1, 0, 0.02]);
  expect(playedPartial(doubtful, 0.3)).toBe(1);
  expect(playedPartial(doubtful, 2)).toBe(BOTH_STRINGS);
});
