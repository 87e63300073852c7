import { Candidates } from './Candidates';
import { Correlator } from './Correlator';
import type { Curve, Peak } from './Curve';
import type { Band } from './Decimator';
import { SAME_NOTE, Streak } from './Streak';
import { BOTH_STRINGS, StringPairs } from './StringPairs';

/** Open G and D at A=415 repeat together at 92 Hz. */
const LOWEST_COMMON_HZ = 90;
const LEAST_HEIGHT = 0.8;
/** −54 dBFS. Anything fainter is open strings ringing on by themselves. */
const LEAST_LEVEL = 0.002;
/** Long lags are costly, and only a message depends on them. */
const FRAMES_PER_LOW_LOOK = 5;

/** A doubtful frame is taken for what the frames before it were. */
const SUSPICION_AFTER_TWO_STRINGS = 2;
const SUSPICION_AFTER_ONE_NOTE = 0.3;

/** Recognises two strings from frame to frame. Each frame, call one of its methods. */
export class DoubleStops {
  sounding = false;
  private readonly commonPeriod = new Streak(SAME_NOTE);
  private readonly pairs: StringPairs;
  private readonly low: Correlator;
  private readonly lowCandidates: Candidates;
  private unclearFrames = 0;

  constructor(band: Band, private readonly note: Streak) {
    this.pairs = new StringPairs(band.samples);
    this.low = new Correlator(band, LOWEST_COMMON_HZ);
    this.lowCandidates = new Candidates(this.low.newest);
  }

  /** Returns the period being played: the stronger string's, if another is faint beside it. */
  hearClear(curve: Curve, peak: Readonly<Peak>): number | null {
    this.unclearFrames = 0;
    return this.judge(curve, peak);
  }

  /** A sound with no clear peak may be two strings whose common period is below the range. */
  hearUnclear(level: number): void {
    if (level < LEAST_LEVEL) {
      this.hearNeither();
    } else if (++this.unclearFrames % FRAMES_PER_LOW_LOOK === 0) {
      this.low.update();
      const peak = this.lowCandidates.choose(this.commonPeriod);
      if (peak.height > LEAST_HEIGHT) {
        this.judge(this.low.newest, peak);
      } else {
        this.hearNeither();
      }
    }
  }

  private judge(curve: Curve, peak: Readonly<Peak>): number | null {
    const partial = this.pairs.playedPartial(
      curve,
      peak,
      this.suspicionAt(peak.lag),
    );
    this.commonPeriod.follow(partial === 1 ? null : peak.lag);
    this.sounding = partial === BOTH_STRINGS;
    return this.sounding ? null : peak.lag / partial;
  }

  private hearNeither(): void {
    this.commonPeriod.follow(null);
    this.sounding = false;
  }

  private suspicionAt(period: number): number {
    if (this.commonPeriod.lengthAt(period) > 0) {
      return SUSPICION_AFTER_TWO_STRINGS;
    }
    return this.note.holds(period) ? SUSPICION_AFTER_ONE_NOTE : 1;
  }
}
