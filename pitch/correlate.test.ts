import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { correlate, LAGS_PER_PASS } from './correlate';

test('equals the plain sum of products at every lag', () => {
  const lags = 2 * LAGS_PER_PASS;
  const anySamples = fc.array(fc.integer({ min: -99, max: 99 }), {
    minLength: lags + 1,
  });
  fc.assert(
    fc.property(anySamples, samples => {
      const products = new Float64Array(lags);
      correlate(Float64Array.from(samples), lags, products);
      expect([...products]).toEqual(
        range(lags).map(lag =>
          sumBy(
            range(lags, samples.length),
            i => samples[i] * samples[i - lag],
          ),
        ),
      );
    }),
  );
});
