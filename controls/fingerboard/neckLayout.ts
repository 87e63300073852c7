import { distanceFromNut, type Spot } from '../../music/fingerboard';
import type { OpenString } from '../../music/strings';
import { TOUCH_SIZE } from '../../theme/layout';

const GUTTER = 24;
const WIDEST_STRING_GAP = 96;
const NUT_Y = TOUCH_SIZE + 4;
const LEAST_STOP_GAP = 38;
/** The strings fan out by this share from the top of the picture to the bottom. */
const FAN = 0.14;

/** The stretch of string that is shown: from a semitone behind the hand to its last stop. */
function stretchOf(spots: readonly Spot[]) {
  const stops = spots.map(({ semitones }) => semitones).filter(Boolean);
  const last = Math.max(...stops);
  const from = distanceFromNut(Math.min(...stops) - 1);
  const closest = distanceFromNut(last) - distanceFromNut(last - 1);
  return { from, length: distanceFromNut(last) - from, closest };
}

/** Leaves a finger's width between the two closest stops. */
export function leastNeckHeight(spots: readonly Spot[]): number {
  const { length, closest } = stretchOf(spots);
  return Math.round(
    NUT_Y + (length / closest) * LEAST_STOP_GAP + TOUCH_SIZE / 2,
  );
}

/** Where everything lies, with the stops spaced as on a real string. */
export function neckLayout(
  spots: readonly Spot[],
  width: number,
  height: number,
) {
  const { from, length } = stretchOf(spots);
  const stringGap = Math.min(WIDEST_STRING_GAP, (width - GUTTER) / 4.2);
  /** `across` runs from −1.5 at the G string to 1.5 at the E string. */
  const xAt = (across: number, y: number) =>
    (width + GUTTER) / 2 + across * stringGap * (1 - FAN * (1 - y / height));
  return {
    width,
    height,
    nutY: NUT_Y,
    startsAtNut: from === 0,
    xAt,
    xOfString: ({ fifths }: OpenString, y: number) => xAt(fifths + 0.5, y),
    yOf: (semitones: number) =>
      semitones === 0
        ? TOUCH_SIZE / 2
        : NUT_Y +
          ((distanceFromNut(semitones) - from) / length) *
            (height - NUT_Y - TOUCH_SIZE / 2),
  };
}

export type NeckLayout = ReturnType<typeof neckLayout>;
