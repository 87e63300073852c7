import { centsFrom } from '../music/frequency';
import { correlated } from '../test/correlated';
import { bowed, harmonicTone } from '../dev/signals';
import { refinePeriod } from './refinePeriod';

function refined(signal: Float32Array, roughHz: number) {
  const { correlator, band } = correlated(signal);
  const peak = { lag: 0, height: 0 };
  refinePeriod(correlator.recent, band.rate / roughHz, peak);
  return { hz: band.rate / peak.lag, height: peak.height };
}

test.each([165, 440, 1319, 4186])(
  'brings a guess 2%% off %d Hz to a fifth of a cent',
  trueHz => {
    const { hz, height } = refined(bowed(trueHz, 0.15), 1.02 * trueHz);
    expect(Math.abs(centsFrom(trueHz, hz))).toBeLessThan(0.2);
    expect(height).toBeGreaterThan(0.98);
  },
);

test('gives no height to a period that the sound does not have', () => {
  expect(refined(harmonicTone(440, 0.1, [1]), 392).height).toBe(0);
});
