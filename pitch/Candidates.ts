import type { Curve, Peak } from './Curve';
import type { Streak } from './Streak';

const LOWEST_PEAK = 0.15;
const NO_PEAK: Readonly<Peak> = { lag: 0, height: 0 };

/** A note at this pitch gets as much slack as there is doubt about a peak's height. */
const MIDDLE_HZ = 800;
const DOUBT_PER_BRIGHTNESS = 0.025;
const LEAST_SLACK = 0.0002;
const MOST_SLACK = 0.25;
/** A held note gets this many times the slack, and its rivals as many times less. */
const LOYALTY = 2;
/** An echo can all but cancel a settled note's fundamental, so its rivals get less still. */
const SETTLED_LOYALTY = 10;

/**
 * The peaks that may be the period, and the choice among them. A sound repeats
 * at every multiple of its period, so the period is the first peak that is as
 * good as the highest.
 */
export class Candidates {
  /** Each is higher than all before it: no other peak could be chosen. */
  private readonly peaks: Peak[];
  private count = 0;
  /** The height of the highest peak. */
  highest = 0;

  constructor(private readonly curve: Curve) {
    this.peaks = Array.from({ length: curve.longestLag }, () => ({
      ...NO_PEAK,
    }));
  }

  /** The period's peak, as the curve is now. It has no height if there are no peaks. */
  choose(note: Streak): Readonly<Peak> {
    this.findPeaks();
    const held = this.heldBy(note);
    const loyal = held !== NO_PEAK && this.isAsGood(held, LOYALTY);
    const loyalty = note.hasSettledOn(held.lag) ? SETTLED_LOYALTY : LOYALTY;
    const leniency = loyal ? 1 / loyalty : 1;
    for (let i = 0; i < this.count; i++) {
      const peak = this.peaks[i];
      if ((loyal && peak === held) || this.isAsGood(peak, leniency)) {
        return peak;
      }
    }
    return NO_PEAK;
  }

  private findPeaks(): void {
    const { curve } = this;
    const { values, longestLag } = curve;
    // No peak is narrower than the one at lag 0, so none hides more between samples.
    const hidden = 1 - curve.at(0.5);
    let highest = 0;
    let count = 0;
    // The slope down from lag 0 is no repetition.
    let lag = 1;
    while (lag < longestLag && values[lag] > 0) {
      lag++;
    }
    let before = values[lag - 1];
    let value = values[lag];
    for (; lag <= longestLag; lag++) {
      const after = values[lag + 1];
      if (
        value > before &&
        value >= after &&
        value > LOWEST_PEAK &&
        value + hidden > highest
      ) {
        const peak = this.peaks[count];
        curve.measurePeak(lag, peak);
        if (peak.height > highest) {
          highest = peak.height;
          count++;
        }
      }
      before = value;
      value = after;
    }
    this.count = count;
    this.highest = highest;
  }

  private heldBy(note: Streak): Readonly<Peak> {
    for (let i = 0; i < this.count; i++) {
      if (note.holds(this.peaks[i].lag)) {
        return this.peaks[i];
      }
    }
    return NO_PEAK;
  }

  /**
   * A fixed share of the highest peak would read a clean G string with a faint
   * fundamental an octave high, or a rough high note an octave low. So the
   * slack is what noise and unsteadiness can explain. It grows with the pitch,
   * since bow noise and ringing open strings lie below high notes.
   */
  private isAsGood({ lag, height }: Readonly<Peak>, leniency: number): boolean {
    const { brightness, rate } = this.curve;
    const doubt = 1 - this.highest + DOUBT_PER_BRIGHTNESS * brightness;
    const slack = LEAST_SLACK + doubt * Math.sqrt(rate / lag / MIDDLE_HZ);
    return this.highest - height <= Math.min(leniency * slack, MOST_SLACK);
  }
}
