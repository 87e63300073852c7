/** Only hiss this far from periodic is background. A rumble would pull a faint note's peak aside. */
const NOISE_BELOW = 0.25;
/** Background is first measured once this many frames have been noise. */
const FIRST_FRAMES = 10;
/** After that it rises by at most 9 dB a second, so that a scratch is not learnt. */
const RISE = 0.02;
const FALL = 0.1;
/** −90 dBFS. Less is a microphone that has not started yet. */
const LEAST_POWER = 1e-9;

/** A sound is excused nothing unless it is this many times as strong as the background. */
const STANDS_OUT = 2;
const MOST_EXCUSED = 0.25;

/** Learns the room's steady noise between notes, so that a fan does not count against a note's clarity. */
export class Background {
  private power = 0;
  private framesHeard = 0;

  hear(power: number, periodicity: number): void {
    if (power < LEAST_POWER) {
      return;
    }
    if (periodicity >= NOISE_BELOW) {
      // The background can be no louder than what is not periodic.
      const excess = this.power - (1 - periodicity) * power;
      this.power -= FALL * Math.max(0, excess);
    } else if (++this.framesHeard === FIRST_FRAMES) {
      this.power = power;
    } else {
      const ceiling = 2 * Math.max(this.power, LEAST_POWER);
      this.power += RISE * (Math.min(power, ceiling) - this.power);
    }
  }

  /** The share of a sound of this power that is put down to the room. */
  shareOf(power: number): number {
    return power > STANDS_OUT * this.power
      ? Math.min(MOST_EXCUSED, this.power / power)
      : 0;
  }
}
