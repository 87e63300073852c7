import type { Peak } from './Curve';
import { Streak } from './Streak';

/** 20 cents a frame. Speech and creaks seldom hold this still. */
const STEADY = { drift: 0.012, gapFrames: 0 };
/** Frames just short of the clarity gate count too, so a swelling note does not wait twice. */
const PROMISING = 0.8;

const SURE_AT_ONCE = 0.985;
const SURE_IN_TWO_FRAMES = 0.95;
const MOST_FRAMES = 3;

/** Believes a new note after up to three frames that agree: fewer, the cleaner it is. */
export class Onset {
  isBelieved = false;
  private readonly streak = new Streak(STEADY);

  hear({ lag, height }: Readonly<Peak>, clarity: number): void {
    this.streak.follow(clarity > PROMISING ? lag : null);
    const frames = this.streak.lengthAt(lag);
    this.isBelieved =
      frames >= MOST_FRAMES ||
      height > (frames === 2 ? SURE_IN_TWO_FRAMES : SURE_AT_ONCE);
  }
}
