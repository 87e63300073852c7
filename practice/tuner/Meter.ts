import { centsFrom, midiOfHz } from '../../music/frequency';
import type { PitchFrame } from '../../pitch/frame';
import { LivePitch } from '../hearing/LivePitch';
import type { Settings, Smoothing } from '../settings';
import { verdictOf, type Verdict } from '../verdict';

const MEDIAN_FRAMES: Record<Smoothing, number> = { low: 3, med: 5, high: 9 };
/** A name holds a little past the quarter-tone, or it would flicker there. */
const NAME_HOLDS_SEMITONES = 0.58;
/** One note ringing into the next is two strings too, but only for a moment. */
const TWO_STRING_FRAMES = 20;

export interface Target {
  midi: number;
  hz: number;
  toleranceCents: number;
}

export interface Reading {
  /** The centre of what is heard, and its nearest note. */
  hz: number;
  midi: number;
  target: Target;
  /** From the target, however far. */
  cents: number;
}

export function verdictOfReading({ cents, target }: Reading): Verdict {
  return verdictOf(cents, target.toleranceCents);
}

/** Reads live pitch against a target, which `aim` chooses for the note that is heard. With none it reads nothing. */
export class Meter {
  /** Swings with the vibrato, while the reading holds its centre. */
  needleCents: number | null = null;
  reading: Reading | null = null;
  twoStrings = false;
  private twoStringFrames = 0;
  private readonly pitch: LivePitch;

  constructor(
    private readonly settings: Pick<Settings, 'a4Hz' | 'smoothing'>,
    private readonly aim: (midi: number, hz: number) => Target | null,
  ) {
    this.pitch = new LivePitch(MEDIAN_FRAMES[settings.smoothing]);
  }

  push(frame: PitchFrame): void {
    this.pitch.push(frame);
    this.countStrings(frame);
    const { centreHz: hz, needleHz } = this.pitch;
    if (hz === null || this.twoStrings) {
      this.reading = this.needleCents = null;
      return;
    }
    const midi = this.nameOf(hz);
    const target = this.aim(midi, hz);
    this.reading = target && {
      hz,
      midi,
      target,
      cents: centsFrom(target.hz, hz),
    };
    this.needleCents = target && centsFrom(target.hz, needleHz ?? hz);
  }

  reset(): void {
    this.pitch.reset();
    this.reading = this.needleCents = null;
    this.twoStringFrames = 0;
  }

  private nameOf(hz: number): number {
    const exact = midiOfHz(hz, this.settings.a4Hz);
    return this.reading &&
      Math.abs(exact - this.reading.midi) < NAME_HOLDS_SEMITONES
      ? this.reading.midi
      : Math.round(exact);
  }

  private countStrings({ twoStrings }: PitchFrame): void {
    const count = this.twoStringFrames + (twoStrings ? 1 : -1);
    if (count < 0 || count > TWO_STRING_FRAMES) {
      this.twoStrings = twoStrings;
    } else {
      this.twoStringFrames = count;
    }
  }
}
