import type { PitchFrame } from '../pitch/frame';
import { PitchDetector } from '../pitch/PitchDetector';
import type { Unsubscribe } from '../ports';
import {
  OpenMicrophone,
  type MicrophonePorts,
  type PromptMemory,
} from './OpenMicrophone';

export interface Ear {
  onFrame(frame: PitchFrame): void;
  /** A call, the background or a lost stream. Frames come again by themselves. */
  onBreak(): void;
}

/** Turns the microphone into pitch frames for as long as anything listens. */
export class Listener {
  readonly microphone: OpenMicrophone;
  private ears: readonly Ear[] = [];
  private readonly detector = new PitchDetector(frame => this.share(frame));
  private readonly blank: PitchFrame = {
    time: 0,
    hz: null,
    clarity: 0,
    level: 0,
    twoStrings: false,
  };

  constructor(
    ports: MicrophonePorts,
    prompt: PromptMemory,
    /** While this holds every frame is blank, so that nothing judges our own sound. */
    private readonly hearsItself: () => boolean,
  ) {
    this.microphone = new OpenMicrophone(ports, prompt, {
      onSamples: (samples, sampleRate) =>
        this.detector.push(samples, sampleRate),
      onBreak: () => {
        this.detector.reset();
        this.ears.forEach(ear => ear.onBreak());
      },
    });
  }

  listen(ear: Ear): Unsubscribe {
    this.setEars([...this.ears, ear]);
    return () => this.setEars(this.ears.filter(other => other !== ear));
  }

  private setEars(ears: readonly Ear[]): void {
    this.ears = ears;
    this.microphone.want(ears.length > 0);
  }

  private share(heard: PitchFrame): void {
    this.blank.time = heard.time;
    const frame = this.hearsItself() ? this.blank : heard;
    for (const ear of this.ears) {
      ear.onFrame(frame);
    }
  }
}
