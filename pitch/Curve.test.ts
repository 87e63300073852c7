import fc from 'fast-check';
import { between, expectWithin } from '../test/playing';
import { Curve } from './Curve';

function cosine(period: number): Curve {
  const curve = new Curve(12_000, 150);
  curve.values.set(
    curve.values.map((_, lag) => Math.cos((2 * Math.PI * lag) / period)),
  );
  return curve;
}

test('has the right value between whole lags', () => {
  fc.assert(
    fc.property(between(2.6, 80), between(0, 80), (period, lag) =>
      expectWithin(
        cosine(period).at(lag),
        Math.cos((2 * Math.PI * lag) / period),
        0.13 / period,
      ),
    ),
  );
});

test('finds the top of a peak, even for a period under three samples', () => {
  fc.assert(
    fc.property(between(2.6, 80), period => {
      const peak = { lag: 0, height: 0 };
      cosine(period).measurePeak(Math.round(period), peak);
      expectWithin(peak.lag, period, 0.01);
      expectWithin(peak.height, 1, 0.01);
    }),
  );
});
