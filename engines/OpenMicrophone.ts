import { limitAsync, noop } from 'es-toolkit';
import type { MicrophoneProblem, MicrophoneSink, Ports } from '../ports';
import { Observable } from './Observable';

type MicrophoneStatus = 'closed' | 'asking' | 'open' | MicrophoneProblem;
export type MicrophonePorts = Pick<
  Ports,
  'microphone' | 'speaker' | 'foreground'
>;

/** Whether the player has ever seen the permission prompt. */
export interface PromptMemory {
  wasShown(): boolean;
  markShown(): void;
}

interface Stream extends Pick<MicrophoneSink, 'onSamples'> {
  /** Samples were coming and have stopped. */
  onBreak(): void;
}

// The watchdog counts its own ticks, so that a stalled JS thread is not taken for a dead stream.
const TICK_MS = 250;
const SILENT_TICKS = 4;
const RETRY_TICKS = 10;

/** Keeps the microphone open while it is wanted and the app is in front, and reopens it after any break. */
export class OpenMicrophone extends Observable<MicrophoneStatus> {
  private wanted = false;
  /** Set while the port is started. Samples for an earlier one are dropped. */
  private sink: MicrophoneSink | null = null;
  private flowing = false;
  private broken = false;
  private askedThisLaunch = false;
  private quietTicks = 0;
  private watchdog?: ReturnType<typeof setInterval>;

  constructor(
    private readonly ports: MicrophonePorts,
    private readonly prompt: PromptMemory,
    private readonly stream: Stream,
  ) {
    super('closed');
    ports.foreground.subscribe(this.reopen);
    ports.speaker.subscribe(event => event === 'interrupted' && this.reopen());
  }

  want(wanted: boolean): void {
    this.wanted = wanted;
    this.settle();
  }

  readonly reopen = (): void => {
    this.broken = true;
    this.endFlow();
    this.settle();
  };

  private get shouldBeOpen(): boolean {
    return this.wanted && this.ports.foreground.isActive();
  }

  private readonly settle = limitAsync(async () => {
    clearInterval(this.watchdog);
    if (this.sink && (this.broken || !this.shouldBeOpen)) {
      this.sink = null;
      this.endFlow();
      await this.ports.microphone.stop().catch(noop);
    }
    this.broken = false;
    if (!this.shouldBeOpen) {
      this.publish('closed');
      return;
    }
    if (!this.sink) {
      const status = await this.open().catch(() => 'busy' as const);
      this.sink = status === 'open' ? this.sink : null;
      this.publish(status);
    }
    this.quietTicks = 0;
    this.watchdog = setInterval(() => this.watch(), TICK_MS);
  }, 1);

  private async open(): Promise<MicrophoneStatus> {
    if (!(await this.isPermitted())) {
      return 'denied';
    }
    if (!this.shouldBeOpen) {
      return 'closed';
    }
    const sink: MicrophoneSink = {
      onSamples: (samples, sampleRate) => {
        if (this.sink === sink && !this.broken) {
          this.flowing = true;
          this.quietTicks = 0;
          this.stream.onSamples(samples, sampleRate);
        }
      },
      onLost: () => this.sink === sink && this.reopen(),
    };
    this.sink = sink;
    return (await this.ports.microphone.start(sink)) ?? 'open';
  }

  /** Asks once a launch, as an "only this time" grant lapses. After a refusal the system shows nothing. */
  private async isPermitted(): Promise<boolean> {
    const { microphone } = this.ports;
    const permitted = await microphone.hasPermission();
    if (permitted || this.askedThisLaunch) {
      return permitted;
    }
    this.askedThisLaunch = true;
    if (!this.prompt.wasShown()) {
      this.prompt.markShown();
      this.publish('asking');
    }
    return microphone.requestPermission();
  }

  private watch(): void {
    if (++this.quietTicks >= (this.flowing ? SILENT_TICKS : RETRY_TICKS)) {
      this.reopen();
    }
  }

  private endFlow(): void {
    if (this.flowing) {
      this.flowing = false;
      this.stream.onBreak();
    }
  }
}
