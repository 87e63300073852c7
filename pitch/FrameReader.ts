import { Background } from './Background';
import { BOW_NOISE_BELOW_HZ, heightAboveBowNoise } from './bowNoise';
import { Candidates } from './Candidates';
import { Correlator } from './Correlator';
import type { Peak } from './Curve';
import type { Band } from './Decimator';
import { DoubleStops } from './DoubleStops';
import type { PitchFrame } from './frame';
import { refinePeriod } from './refinePeriod';
import { Streak } from './Streak';

/** A G string at A=415 is 184 Hz; this leaves room for a slipped peg. */
const LOWEST_HZ = 150;
/** Above the top of every three-octave scale, at the highest A4. */
const HIGHEST_HZ = 4650;

const CLARITY_GATE = 0.85;
/** −66 dBFS. */
const LEVEL_GATE = 0.0005;

/** A changed block that is this periodic alone is a new note, and the old one is forgotten. */
const FRESH_START = 0.97;
/** A note has ended once its recent peak is under this share of its lasting one. */
const STILL_SOUNDING = 0.6;

/** The frames that must agree before a new note is shown: fewer, the cleaner it is. */
function framesToBelieve(height: number): number {
  return height > 0.985 ? 1 : height > 0.95 ? 2 : 3;
}

/** Runs the stages of detection over each block of one unbroken stream. */
export class FrameReader {
  private readonly correlator: Correlator;
  private readonly candidates: Candidates;
  private readonly doubleStops: DoubleStops;
  private readonly background = new Background();
  /** The note being shown, through vibrato and brief gaps. */
  private readonly note = new Streak(0.04, 5);
  /** A note about to be shown. Speech and creaks seldom hold this still. */
  private readonly onset = new Streak(0.012, 0);
  private readonly refined: Peak = { lag: 0, height: 0 };

  constructor(private readonly band: Band) {
    this.correlator = new Correlator(band, LOWEST_HZ);
    this.candidates = new Candidates(
      band.rate,
      this.correlator.lasting.longestLag,
    );
    this.doubleStops = new DoubleStops(band);
  }

  /** Fills in all of `frame` but its time, from the band's newest block. */
  read(frame: PitchFrame): void {
    const { correlator, candidates, background, doubleStops, note, onset } =
      this;
    const powerBefore = correlator.power;
    correlator.update();
    // One block is under two periods of a low note, and would ripple.
    const power = (powerBefore + correlator.power) / 2;
    let peak = this.findPeak();
    background.hear(power, frame.twoStrings ? 1 : candidates.highest);

    frame.level = Math.sqrt(power);
    frame.clarity = this.measure(peak, power);
    onset.follow(frame.clarity > 0.7 ? peak.lag : null);
    const isLoud = frame.level >= LEVEL_GATE;
    const isClear = frame.clarity >= CLARITY_GATE;
    frame.twoStrings =
      isLoud &&
      (isClear
        ? doubleStops.explains(correlator.lasting, peak, note.holds(peak.lag))
        : doubleStops.soundsBelowRange());
    if (frame.twoStrings && isClear) {
      const held = candidates.heldBy(note);
      if (held.lag < peak.lag && this.measure(held, power) >= CLARITY_GATE) {
        peak = held;
        frame.twoStrings = false;
      }
    }
    const hz = this.band.rate / this.refined.lag;
    const isShown =
      isLoud &&
      isClear &&
      !frame.twoStrings &&
      hz <= HIGHEST_HZ &&
      (note.lengthAt(peak.lag) > 0 ||
        onset.lengthAt(peak.lag) >= framesToBelieve(peak.height));
    frame.hz = isShown ? hz : null;
    note.follow(isShown ? this.refined.lag : null);
  }

  private findPeak(): Readonly<Peak> {
    const { correlator, candidates, note } = this;
    if (correlator.hasChanged) {
      candidates.findIn(correlator.newest);
      const peak = candidates.choose(note);
      if (peak.height >= FRESH_START) {
        correlator.startOver();
        return peak;
      }
    }
    candidates.findIn(correlator.lasting);
    return candidates.choose(note);
  }

  /** Refines the peak's period, and returns its clarity. */
  private measure(peak: Readonly<Peak>, power: number): number {
    const { correlator, refined } = this;
    if (peak.height < 0.4) {
      return peak.height;
    }
    refinePeriod(correlator.recent, peak.lag, refined);
    if (refined.height < STILL_SOUNDING * peak.height) {
      return refined.height;
    }
    let height =
      this.band.rate / peak.lag > BOW_NOISE_BELOW_HZ
        ? heightAboveBowNoise(correlator.lasting, peak)
        : peak.height;
    if (this.note.holds(peak.lag)) {
      // Wide vibrato smears the lasting curve.
      height = Math.max(height, refined.height);
    }
    return Math.min(1, height / (1 - this.background.shareOf(power)));
  }
}
