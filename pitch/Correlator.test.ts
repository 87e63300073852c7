import { correlated } from '../test/correlated';
import { bowed, harmonicTone, silence } from '../dev/signals';

test("a sine's curves are all its cosine", () => {
  const { correlator } = correlated(harmonicTone(500, 0.2, [1]));
  for (const curve of [
    correlator.newest,
    correlator.recent,
    correlator.lasting,
  ]) {
    curve.values.forEach((value, lag) =>
      expect(value).toBeCloseTo(
        Math.cos((2 * Math.PI * 500 * lag) / curve.rate),
        3,
      ),
    );
  }
  expect(correlator.hasChanged).toBe(false);
});

test("silence's curve is flat", () => {
  const { values } = correlated(silence(0.05)).correlator.lasting;
  expect(new Set(values)).toEqual(new Set([0]));
});

test('the old note lingers in the lasting curve until it starts over', () => {
  const { correlator, peakAt } = correlated(
    bowed(time => (time < 0.1 ? 440 : 523), 0.12),
  );
  expect(correlator.hasChanged).toBe(true);
  expect(peakAt(523, correlator.newest).height).toBeGreaterThan(0.99);
  expect(peakAt(523).height).toBeLessThan(0.85);
  correlator.startOver();
  expect(peakAt(523).height).toBeGreaterThan(0.99);
});
