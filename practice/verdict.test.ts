import fc from 'fast-check';
import { signed } from '../wording/figures';
import { verdictOf } from './verdict';

test('the colour always agrees with the number shown', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -64, max: 64 }),
      fc.integer({ min: 1, max: 15 }),
      (quarters, tolerance) => {
        const shown = Number(signed(quarters / 4).replace('−', '-'));
        const side = shown > 0 ? 'sharp' : 'flat';
        expect(verdictOf(quarters / 4, tolerance)).toBe(
          Math.abs(shown) <= tolerance ? 'inTune' : side,
        );
      },
    ),
    { numRuns: 2000 },
  );
});
