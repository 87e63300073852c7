import { noop } from 'es-toolkit';
import { shiftByCents } from '../../music/frequency';
import type { SpeakerLease } from '../../ports';
import type { Sound } from '../../practice/settings';
import { Observable } from '../Observable';
import { holdSpeaker, type SoundPorts, type SpeakerHold } from './holdSpeaker';
import { RecordingBank } from './RecordingBank';
import { synthTone } from './synthTone';
import { Voice, type Phrase } from './Voice';

interface Notes {
  /** One note, or the two of a double stop. */
  hz: number[];
  sound: Sound;
  /** A recording may end sooner. Infinity holds a synth tone until `stop`. */
  seconds?: number;
  tag?: string;
}

interface Contour {
  hz: number;
  /** From `hz`, evenly spread over `seconds`. */
  cents: number[];
  seconds: number;
  tag?: string;
}

interface NotePlayerState {
  /** The tag of what a microphone may be hearing from us, tail included. */
  readonly sounding: string | null;
}

const DEFAULT_SECONDS = 1.5;
const DEFAULT_TAG = 'note';
/** For the room to fall quiet, and for the delay of a Bluetooth speaker. */
const TAIL_MS = 350;

/** Sounds one thing at a time: each replaces the last. */
export class NotePlayer extends Observable<NotePlayerState> {
  private readonly recordings = new RecordingBank();
  private hold?: SpeakerHold;
  private voice?: Voice;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly ports: SoundPorts,
    private readonly onFailure: () => void,
  ) {
    super({ sounding: null });
  }

  /** Loads a sound ahead of its first tap. It never rejects: `play` tries again, and reports. */
  async prepare(sound: Sound): Promise<void> {
    if (sound !== 'synth') {
      await this.ports.speaker
        .acquire()
        .then(lease =>
          this.recordings.loadAll(lease, sound).finally(() => lease.release()),
        )
        .catch(noop);
    }
  }

  play({
    hz,
    sound,
    seconds = DEFAULT_SECONDS,
    tag = DEFAULT_TAG,
  }: Notes): void {
    assertPlayable(hz, seconds);
    this.begin(tag, async lease => {
      const tones = hz.map(each =>
        sound === 'synth'
          ? synthTone(lease.context, each)
          : this.recordings.toneAt(lease, sound, each),
      );
      return { tones: await Promise.all(tones), seconds };
    });
  }

  playContour({ hz, cents, seconds, tag = DEFAULT_TAG }: Contour): void {
    // The tone is made for the highest point, as it can only be slowed down.
    const top = Math.max(0, ...cents);
    const topHz = shiftByCents(hz, top);
    assertPlayable([topHz], seconds);
    this.begin(tag, ({ context }) => ({
      tones: [synthTone(context, topHz)],
      cents: cents.map(point => point - top),
      seconds,
    }));
  }

  stop(): void {
    if (this.hold?.held) {
      this.silence();
      this.timer = setTimeout(() => this.announce(null), TAIL_MS);
    }
  }

  private begin(
    tag: string,
    compose: (lease: SpeakerLease) => Phrase | Promise<Phrase>,
  ): void {
    if (!this.ports.foreground.isActive()) {
      return;
    }
    this.silence();
    this.hold = holdSpeaker(this.ports, {
      onReady: async (lease, hold) => {
        const phrase = await compose(lease);
        if (hold.held) {
          this.follow(new Voice(lease.context, phrase));
        }
      },
      onRestarted: () => this.voice && this.follow(this.voice.again()),
      onTakenAway: () => {
        this.voice?.drop();
        this.stop();
      },
      onFailure: () => {
        this.stop();
        this.onFailure();
      },
    });
    this.announce(tag);
  }

  /** On a timer, so that an audio clock that halts cannot leave the tuner deaf. */
  private follow(voice: Voice): void {
    this.voice = voice;
    clearTimeout(this.timer);
    if (Number.isFinite(voice.seconds)) {
      this.timer = setTimeout(() => this.stop(), voice.seconds * 1000);
    }
  }

  private silence(): void {
    clearTimeout(this.timer);
    this.voice?.stop();
    this.voice = undefined;
    this.hold?.release();
  }

  private announce(sounding: string | null): void {
    if (sounding !== this.state.sounding) {
      this.publish({ sounding });
    }
  }
}

function assertPlayable(hz: number[], seconds: number): void {
  const isAudible = (each: number) => each >= 20 && each <= 20_000;
  if (!(hz.length > 0 && hz.every(isAudible) && seconds > 0)) {
    throw new RangeError(`Cannot play [${hz.join(', ')}] Hz for ${seconds} s.`);
  }
}
