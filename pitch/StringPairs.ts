import type { Curve, Peak } from './Curve';
import { Partials } from './Partials';

/**
 * Two strings at these intervals look like two partials of a note nobody plays.
 * Such a note would also have the partials `between`, which neither string has.
 * The highest come first, since 3 and 4 would also pass for 2 and 3.
 */
const INTERVALS = [
  // Whole tones, as when one note of a scale rings on into the next.
  { lower: 8, upper: 9, between: [1, 2, 3] },
  { lower: 7, upper: 8, between: [1, 2, 3] },
  { lower: 6, upper: 7, between: [1, 2, 3] },
  { lower: 5, upper: 8, between: [1, 2, 3] }, // minor sixth
  { lower: 5, upper: 6, between: [1, 2, 3] }, // minor third
  { lower: 4, upper: 5, between: [1, 2, 3] }, // major third
  { lower: 3, upper: 5, between: [1, 2, 4] }, // major sixth
  { lower: 3, upper: 4, between: [1, 2, 5] }, // fourth
  { lower: 2, upper: 3, between: [1, 5, 7] }, // fifth
];
const HIGHEST_PARTIAL = INTERVALS[0].upper;
/** Double stops end at about E7. Higher pairs are the partials of one note. */
const HIGHEST_STRING_HZ = 2750;

/** Shares of the sound's energy. */
const MOST_LEFT_OVER = 0.05;
const FAINTEST_PARTIAL = 0.0002;
const FAINTEST_STRING = 0.06;
/** How much of the noise can pass for partials. */
const PARTIALS_PER_NOISE = 0.08;

export const BOTH_STRINGS = 0;

/** Tells a note's period from one that two strings merely have in common. */
export class StringPairs {
  private readonly partials: Partials;
  private readonly shares = new Float64Array(HIGHEST_PARTIAL + 1);

  constructor(samples: Float64Array) {
    this.partials = new Partials(samples);
  }

  /**
   * Which partial of the peak's pitch is being played: 1 for a plain note, a
   * higher one for a string with another faint beside it, or `BOTH_STRINGS`.
   * A missing fundamental alone says nothing, since a phone hardly hears the G
   * string's. The higher `suspicion`, the more a note must show to be believed.
   */
  playedPartial(curve: Curve, peak: Readonly<Peak>, suspicion: number): number {
    const highest = Math.min(
      HIGHEST_PARTIAL,
      (HIGHEST_STRING_HZ * peak.lag) / curve.rate,
    );
    for (let n = 2; n <= highest; n++) {
      this.shares[n] = shareOfEvery(n, curve, peak);
    }
    for (const { lower, upper, between } of INTERVALS) {
      if (upper > highest) {
        continue;
      }
      const lowerShare = this.shares[lower];
      const upperShare = this.shares[upper];
      const leftOver = peak.height - lowerShare - upperShare;
      if (leftOver > MOST_LEFT_OVER) {
        continue;
      }
      const countedTwice = shareOfEvery(lower * upper, curve, peak);
      if (
        leftOver + countedTwice > MOST_LEFT_OVER ||
        this.hasPartials(between, peak, suspicion)
      ) {
        continue;
      }
      if (Math.min(lowerShare, upperShare) - countedTwice > FAINTEST_STRING) {
        return BOTH_STRINGS;
      }
      return lowerShare > upperShare ? lower : upper;
    }
    return 1;
  }

  private hasPartials(
    numbers: readonly number[],
    { lag, height }: Readonly<Peak>,
    suspicion: number,
  ): boolean {
    let needed =
      suspicion * (FAINTEST_PARTIAL + PARTIALS_PER_NOISE * (1 - height));
    for (let i = 0; i < numbers.length && needed > 0; i++) {
      needed -= this.partials.shareAt(lag / numbers[i]);
    }
    return needed <= 0;
  }
}

/**
 * The share of the energy in every nth partial. It is the curve's mean at n
 * even steps through the period, where all other partials cancel. The second
 * half of the period mirrors the first.
 */
function shareOfEvery(n: number, curve: Curve, peak: Readonly<Peak>): number {
  let total = peak.height;
  for (let step = 1; 2 * step <= n; step++) {
    total += (2 * step === n ? 1 : 2) * curve.at((step * peak.lag) / n);
  }
  return total / n;
}
