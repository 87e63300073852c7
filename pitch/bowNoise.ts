import type { Curve, Peak } from './Curve';

/** Only from here up is there room for noise below the note. */
const HIGH_NOTE_HZ = 950;
/** Beyond this share, the low sound is the main thing. */
const MOST_EXCUSED = 0.5;

/**
 * A peak's height without the sound far below its pitch. The bow's rush rings
 * in the violin's body at a few hundred Hz, and can rival a high note that is
 * soft, muted or a harmonic. Over one period the note's own curve averages to
 * nothing, so what remains is that slower sound's.
 */
export function heightAboveBowNoise(
  curve: Curve,
  { lag, height }: Readonly<Peak>,
): number {
  if (curve.rate / lag < HIGH_NOTE_HZ) {
    return height;
  }
  const share = Math.min(MOST_EXCUSED, meanAround(0, curve, lag));
  const underPeak = meanAround(lag, curve, lag);
  return Math.max(height, (height - underPeak) / (1 - share));
}

function meanAround(centre: number, curve: Curve, period: number): number {
  // More points than the note has partials, so that every one cancels.
  const points = Math.ceil(period / 2);
  let total = 0;
  for (let point = 0.5; point < points; point++) {
    total += curve.at(Math.abs(centre + (point / points - 0.5) * period));
  }
  return total / points;
}
