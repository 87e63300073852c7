import { isEqual, pick } from 'es-toolkit';
import {
  DEFAULT_METRONOME,
  type MetronomeSettings,
} from '../../practice/metronome/settings';
import type { Beat } from '../../practice/metronome/timeline';
import { Observable } from '../Observable';
import {
  holdSpeaker,
  type SoundPorts,
  type SpeakerHold,
} from '../sound/holdSpeaker';
import { ClickTrack } from './ClickTrack';

interface MetronomeState {
  readonly running: boolean;
  /** What is sounding, not what is booked. Bars and beats count from 0. */
  readonly beat: Readonly<Pick<Beat, 'bar' | 'beat' | 'bpm' | 'silent'>> | null;
}

/** Paces only the indicator and the booking. No click's time depends on it. */
const TICK_MS = 16;

const STOPPED: MetronomeState = { running: false, beat: null };

export class Metronome extends Observable<MetronomeState> {
  private settings = DEFAULT_METRONOME;
  private hold?: SpeakerHold;
  private track?: ClickTrack;
  private ticker?: ReturnType<typeof setInterval>;

  constructor(
    private readonly ports: SoundPorts,
    private readonly onFailure: () => void,
  ) {
    super(STOPPED);
  }

  /** From the first beat, after `leadSeconds` of silence, also when already running. */
  start(settings: MetronomeSettings, { leadSeconds = 0 } = {}): void {
    if (!this.ports.foreground.isActive()) {
      return;
    }
    this.silence();
    this.settings = settings;
    this.hold = holdSpeaker(this.ports, {
      onReady: ({ context }) => {
        const track = new ClickTrack(context, this.settings, leadSeconds);
        this.track = track;
        this.ticker = setInterval(() => this.tick(track), TICK_MS);
      },
      onRestarted: () => this.track?.rebook(),
      onTakenAway: () => this.stop(),
      onFailure: () => {
        this.stop();
        this.onFailure();
      },
    });
    this.publish({ running: true, beat: null });
  }

  update(settings: MetronomeSettings): void {
    this.settings = settings;
  }

  stop(): void {
    this.silence();
    this.publish(STOPPED);
  }

  /** On the audio clock: negative before the first beat, null until the output runs. */
  secondsSinceFirstBeat(): number | null {
    return this.track?.seconds ?? null;
  }

  private tick(track: ClickTrack): void {
    const sounding = track.advance(this.settings);
    const beat = sounding && pick(sounding, ['bar', 'beat', 'bpm', 'silent']);
    if (!isEqual(beat, this.state.beat)) {
      this.publish({ running: true, beat });
    }
  }

  private silence(): void {
    clearInterval(this.ticker);
    this.track?.stop();
    this.track = undefined;
    this.hold?.release();
  }
}
