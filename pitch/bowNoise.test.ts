import { correlated } from '../test/correlated';
import { bowed, harmonicTone, mix, noise } from '../dev/signals';
import { heightAboveBowNoise } from './bowNoise';

function heights(hz: number, beside: Float32Array) {
  const { correlator, peakAt } = correlated(mix(bowed(hz, 0.2), beside));
  const peak = peakAt(hz);
  return {
    plain: peak.height,
    above: heightAboveBowNoise(correlator.lasting, peak),
  };
}

const body = harmonicTone(280, 0.2, [1], { dbfs: -20 });

test("leaves aside the body's ringing under a high note", () => {
  const { plain, above } = heights(1760, body);
  expect(plain).toBeLessThan(0.85);
  expect(above).toBeGreaterThan(0.97);
});

test('leaves a middle note as it is', () => {
  const { plain, above } = heights(660, body);
  expect(above).toBe(plain);
});

test('does little for a note in hiss', () => {
  const { plain, above } = heights(1760, noise(0.2, { dbfs: -17 }));
  expect(above - plain).toBeLessThan(0.06);
});
