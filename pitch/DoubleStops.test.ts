import { range } from 'es-toolkit';
import { correlated } from '../test/correlated';
import { bowed, mix, noise } from '../dev/signals';
import { DoubleStops } from './DoubleStops';
import { SAME_NOTE, Streak } from './Streak';

function afterUnclear(signal: Float32Array): DoubleStops {
  const doubleStops = new DoubleStops(
    correlated(signal).band,
    new Streak(SAME_NOTE),
  );
  range(7).forEach(() => doubleStops.hearUnclear(0.1));
  return doubleStops;
}

test('hears open G and D below the range, until they fade', () => {
  const doubleStops = afterUnclear(mix(bowed(196, 0.1), bowed(294, 0.1)));
  expect(doubleStops.sounding).toBe(true);
  doubleStops.hearUnclear(0.001);
  expect(doubleStops.sounding).toBe(false);
});

test('neither a low voice nor noise is two strings', () => {
  expect(afterUnclear(bowed(98, 0.1)).sounding).toBe(false);
  expect(afterUnclear(noise(0.1)).sounding).toBe(false);
});
