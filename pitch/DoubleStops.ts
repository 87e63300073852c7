import { Candidates } from './Candidates';
import { Correlator } from './Correlator';
import type { Curve, Peak } from './Curve';
import type { Band } from './Decimator';
import { Streak } from './Streak';
import { isTwoStrings } from './twoStrings';

/** Open G and D at A=415 repeat together at 92 Hz. */
const LOWEST_COMMON_HZ = 90;
const LEAST_HEIGHT = 0.8;
/** Long lags are costly, and only a message depends on them. */
const FRAMES_PER_LOW_LOOK = 5;

/** A doubtful frame is taken for what the frames before it were. */
const LENIENCY_AFTER_TWO_STRINGS = 2;
const LENIENCY_AFTER_ONE_NOTE = 0.3;

/** Recognises two strings from frame to frame. Ask one of its questions each frame. */
export class DoubleStops {
  private readonly streak = new Streak(0.04, 5);
  private readonly correlator: Correlator;
  private readonly candidates: Candidates;
  private unclearFrames = 0;
  private foundLow = false;

  constructor(band: Band) {
    this.correlator = new Correlator(band, LOWEST_COMMON_HZ);
    this.candidates = new Candidates(
      band.rate,
      this.correlator.lasting.longestLag,
    );
  }

  /** Whether a clear peak comes from two strings. */
  explains(curve: Curve, peak: Readonly<Peak>, isHeldNote: boolean): boolean {
    this.unclearFrames = 0;
    this.foundLow = this.judge(curve, peak, isHeldNote);
    return this.foundLow;
  }

  /** Whether a sound with no clear peak is two strings whose common period is below the range. */
  soundsBelowRange(): boolean {
    const { correlator, candidates } = this;
    if (++this.unclearFrames % FRAMES_PER_LOW_LOOK === 0) {
      correlator.update();
      if (this.unclearFrames === FRAMES_PER_LOW_LOOK) {
        correlator.startOver();
      }
      candidates.findIn(correlator.recent);
      const peak = candidates.choose(this.streak);
      this.foundLow =
        peak.height > LEAST_HEIGHT &&
        this.judge(correlator.recent, peak, false);
    }
    return this.foundLow;
  }

  private judge(
    curve: Curve,
    peak: Readonly<Peak>,
    isHeldNote: boolean,
  ): boolean {
    let leniency = isHeldNote ? LENIENCY_AFTER_ONE_NOTE : 1;
    if (this.streak.lengthAt(peak.lag) > 0) {
      leniency = LENIENCY_AFTER_TWO_STRINGS;
    }
    const found = isTwoStrings(curve, peak, leniency);
    this.streak.follow(found ? peak.lag : null);
    return found;
  }
}
