import { Candidates } from './Candidates';
import { Clarity } from './Clarity';
import { Correlator } from './Correlator';
import type { Peak } from './Curve';
import type { Band } from './Decimator';
import { DoubleStops } from './DoubleStops';
import type { PitchFrame } from './frame';
import { Onset } from './Onset';
import { refinePeriod } from './refinePeriod';
import { SAME_NOTE, Streak } from './Streak';

/** A G string at A=415 is 184 Hz; this leaves room for a slipped peg. */
const LOWEST_HZ = 150;
/** Above the top of every three-octave scale, at the highest A4. */
const HIGHEST_HZ = 4650;
/** Under this share of the treble, a tone is a shrill one's alias that leaked past the low-pass. */
const LEAK = 0.002;

const CLARITY_GATE = 0.85;
/** −66 dBFS. */
const LEVEL_GATE = 0.0005;

/** A block this periodic can be read without those before it. */
const CLEAN = 0.97;
/** With this many times less noise than the blocks before it, an attack is over. */
const MUCH_CLEANER = 10;
/** No allowance for noise lifts a lower peak to the gate, so it is not worth refining. */
const HOPELESS = 0.4;

/** Runs the stages of detection over each block of one unbroken stream. */
export class FrameReader {
  private readonly correlator: Correlator;
  private readonly newestCandidates: Candidates;
  private readonly lastingCandidates: Candidates;
  private readonly doubleStops: DoubleStops;
  private readonly clarity: Clarity;
  private readonly onset = new Onset();
  /** The note being shown. */
  private readonly note = new Streak(SAME_NOTE);
  private readonly refined: Peak = { lag: 0, height: 0 };

  constructor(private readonly band: Band) {
    this.correlator = new Correlator(band, LOWEST_HZ);
    this.newestCandidates = new Candidates(this.correlator.newest);
    this.lastingCandidates = new Candidates(this.correlator.lasting);
    this.clarity = new Clarity(this.correlator);
    this.doubleStops = new DoubleStops(band, this.note);
  }

  /** Fills in all of `frame` but its time, from the band's newest block. */
  read(frame: PitchFrame): void {
    const { correlator, doubleStops, refined } = this;
    correlator.update();
    const peak = this.choosePeak();
    // Two strings are playing, not background, however low their peaks in the range.
    this.clarity.hear(
      doubleStops.sounding ? 1 : this.lastingCandidates.highest,
    );
    frame.level = Math.sqrt(correlator.power);
    frame.clarity = peak.height;
    if (peak.height > HOPELESS) {
      refinePeriod(correlator.recent, peak.lag, refined);
      frame.clarity = this.clarity.of(peak, refined, this.note.holds(peak.lag));
    }
    this.onset.hear(peak, frame.clarity);

    let period: number | null = null;
    if (frame.clarity >= CLARITY_GATE && frame.level >= LEVEL_GATE) {
      period = this.periodToShow(peak);
    } else {
      doubleStops.hearUnclear(frame.level);
    }
    this.note.follow(period);
    frame.hz = period === null ? null : this.band.rate / period;
    frame.twoStrings = doubleStops.sounding;
  }

  private choosePeak(): Readonly<Peak> {
    const peak = this.lastingCandidates.choose(this.note);
    if (!this.isFreshStart(peak)) {
      return peak;
    }
    this.correlator.startOver();
    this.note.unsettle();
    return this.lastingCandidates.choose(this.note);
  }

  /** The newest block is a clean note, and those before it were another note or its attack. */
  private isFreshStart(lasting: Readonly<Peak>): boolean {
    const { newest, hasChanged } = this.correlator;
    const noiseNow = 1 - newest.at(lasting.lag);
    return (
      (hasChanged || MUCH_CLEANER * noiseNow < 1 - lasting.height) &&
      this.newestCandidates.choose(this.note).height >= CLEAN
    );
  }

  private periodToShow(peak: Readonly<Peak>): number | null {
    const { band, correlator, refined } = this;
    const played = this.doubleStops.hearClear(correlator.lasting, peak);
    if (
      played === null ||
      band.rate / played > HIGHEST_HZ ||
      correlator.power < LEAK * band.treblePower
    ) {
      return null;
    }
    return this.onset.isBelieved || this.note.lengthAt(played) > 0
      ? played * (refined.lag / peak.lag)
      : null;
  }
}
