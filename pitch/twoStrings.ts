import type { Curve, Peak } from './Curve';

/** Two strings at these intervals look like two partials of a note nobody plays. */
const INTERVALS = [
  { lower: 2, upper: 3 }, // fifth
  { lower: 3, upper: 4 }, // fourth
  { lower: 3, upper: 5 }, // major sixth
  { lower: 4, upper: 5 }, // major third
  { lower: 5, upper: 6 }, // minor third
  { lower: 5, upper: 8 }, // minor sixth
];
/** In samples. A shorter period is above the range. */
const SHORTEST_PERIOD = 2.4;

/** Shares of the sound's energy. */
const LEAST_TOGETHER = 0.85;
const LEAST_EACH = 0.04;

/** What may be left over beside the two strings. */
const REST_PER_NOISE = 0.3;
const REST_PER_BRIGHTNESS = 0.03;
const REST_PER_WEAKER_STRING = 0.2;

/**
 * Whether a period is only the one that two strings have in common: all the
 * energy is in the partials of one or the other, and none in the partials
 * between. A missing fundamental alone says nothing, since a phone hardly
 * hears the G string's. `leniency` scales what may be left over.
 */
export function isTwoStrings(
  curve: Curve,
  peak: Readonly<Peak>,
  leniency: number,
): boolean {
  const explainable =
    REST_PER_NOISE * (1 - peak.height) + REST_PER_BRIGHTNESS * curve.brightness;
  for (const { lower, upper } of INTERVALS) {
    if (peak.lag / upper < SHORTEST_PERIOD) {
      break;
    }
    const lowerShare = shareOfEvery(lower, curve, peak);
    const upperShare = shareOfEvery(upper, curve, peak);
    if (lowerShare + upperShare < LEAST_TOGETHER * peak.height) {
      continue;
    }
    const common = shareOfEvery(lower * upper, curve, peak);
    const weaker = Math.min(lowerShare, upperShare) - common;
    const rest = peak.height - (lowerShare + upperShare - common);
    if (
      weaker > LEAST_EACH &&
      rest < REST_PER_WEAKER_STRING * weaker &&
      rest < leniency * explainable
    ) {
      return true;
    }
  }
  return false;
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
