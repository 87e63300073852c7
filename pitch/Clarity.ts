import { Background } from './Background';
import { heightAboveBowNoise } from './bowNoise';
import type { Correlator } from './Correlator';
import type { Peak } from './Curve';

/** A note has ended once its recent peak is under this share of its lasting one. */
const STILL_SOUNDING = 0.6;
/** A sound this periodic shows how loud the violin is. That memory fades by 2 dB a second. */
const PLAYING_ABOVE = 0.9;
const PLAYING_MEMORY = 0.995;
/** 17 dB under the playing, a tone is a string ringing on, or comes from outside. */
const FAINT = 0.02;

/** How periodic a note is, leaving aside noise that is known not to be the string's. */
export class Clarity {
  private readonly background = new Background();
  private playingPower = 0;

  constructor(private readonly sound: Pick<Correlator, 'lasting' | 'power'>) {}

  /** Call once a frame, with the height of the highest peak. */
  hear(periodicity: number): void {
    const { power } = this.sound;
    this.background.hear(power, periodicity);
    this.playingPower = Math.max(
      PLAYING_MEMORY * this.playingPower,
      periodicity > PLAYING_ABOVE ? power : 0,
    );
  }

  /** From a note's peak on the lasting curve and on the recent one. */
  of(lasting: Readonly<Peak>, recent: Readonly<Peak>, isHeld: boolean): number {
    if (recent.height < STILL_SOUNDING * lasting.height) {
      return recent.height;
    }
    // Wide vibrato smears the lasting curve.
    const height = Math.max(lasting.height, isHeld ? recent.height : 0);
    const { power } = this.sound;
    if (power < FAINT * this.playingPower) {
      return height;
    }
    // They may be the same noise, so only the greater is left aside.
    const aboveRoom = height / (1 - this.background.shareOf(power));
    const aboveBow = heightAboveBowNoise(this.sound.lasting, lasting);
    return Math.min(1, Math.max(aboveRoom, aboveBow));
  }
}
