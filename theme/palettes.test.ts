import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { darkPalette, lightPalette } from './palettes';

extend([a11y]);

const GROUNDS = ['ground', 'surface'];
// WCAG AA asks 4.5 of text, and 3 of large type and of marks that carry meaning.
const PAIRS = [
  [4.5, ['ink', 'muted', 'accent', 'inTune', 'sharp', 'flatText'], GROUNDS],
  [4.5, ['ink', 'accent'], ['accentWash', 'rule']],
  [4.5, ['ground'], ['ink', 'muted', 'accent', 'inTune', 'sharp']],
  [3, ['flat', 'outline'], GROUNDS],
].flatMap(([least, inks, grounds]) =>
  inks.flatMap(ink => grounds.map(ground => [ink, ground, least])),
);

describe.each(Object.entries({ darkPalette, lightPalette }))(
  '%s',
  (_, palette) => {
    test.each(PAIRS)('%s on %s has a contrast of %d', (ink, ground, least) => {
      expect(
        colord(palette[ink]).contrast(palette[ground]),
      ).toBeGreaterThanOrEqual(least);
    });
  },
);
