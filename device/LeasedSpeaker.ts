import { noop, withTimeout } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import type {
  Foreground,
  SoundAsset,
  SoundBuffer,
  SoundContext,
  Speaker,
  SpeakerEvent,
  SpeakerLease,
} from '../ports';
import { createQueue } from './createQueue';

/** Waking takes long enough to hear, so the output stays up between taps. */
export const REST_AFTER_MS = 10_000;
/** A browser that withholds sound leaves `resume` pending instead of rejecting. */
const RESUME_TIMEOUT_MS = 3000;

interface OutputContext extends SoundContext {
  readonly state: string;
  suspend(): Promise<void>;
  close(): Promise<void>;
}

/** What differs between a phone's output and a browser's. */
interface Output<Context extends OutputContext> {
  createContext(): Context;
  resume(context: Context): Promise<void>;
  decode(context: Context, asset: SoundAsset): Promise<SoundBuffer>;
  /** Where apps take turns to sound. Either call may be repeated. */
  turn?: { take(): Promise<void>; giveBack(): Promise<void> };
}

/** Keeps one context running for as long as anyone holds a lease on it. */
export class LeasedSpeaker<Context extends OutputContext> implements Speaker {
  private readonly events = createNanoEvents<{
    event(event: SpeakerEvent): void;
  }>();
  private readonly leases = new Set<SpeakerLease>();
  private readonly inOrder = createQueue();
  private context: Context | null = null;
  private restTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly output: Output<Context>,
    private readonly foreground: Foreground,
  ) {
    foreground.subscribe(() => this.planRest());
  }

  acquire(): Promise<SpeakerLease> {
    return this.inOrder(async () => {
      try {
        await this.output.turn?.take();
        return this.lease(await this.runningContext());
      } finally {
        this.planRest();
      }
    });
  }

  subscribe(listener: (event: SpeakerEvent) => void) {
    return this.events.on('event', listener);
  }

  reportRestart() {
    this.events.emit('event', 'restarted');
  }

  /** The end of an interruption may never be told, so the next `acquire` starts afresh. */
  reportInterruption() {
    this.rest();
    this.revokeLeases();
  }

  private async runningContext() {
    if (this.context) {
      try {
        return await this.resume(this.context);
      } catch {
        // After some stream errors on Android a context never resumes again.
        this.context.close().catch(noop);
        this.context = null;
        this.revokeLeases();
      }
    }
    this.context = this.output.createContext();
    return this.resume(this.context);
  }

  private async resume(context: Context) {
    if (context.state !== 'running') {
      await withTimeout(() => this.output.resume(context), RESUME_TIMEOUT_MS);
    }
    return context;
  }

  private lease(context: Context) {
    const lease: SpeakerLease = {
      context,
      decode: asset => this.output.decode(context, asset),
      release: () => {
        if (this.leases.delete(lease)) {
          this.planRest();
        }
      },
    };
    this.leases.add(lease);
    return lease;
  }

  private revokeLeases() {
    if (this.leases.size > 0) {
      this.leases.clear();
      this.events.emit('event', 'interrupted');
    }
  }

  private planRest() {
    clearTimeout(this.restTimer);
    if (this.leases.size > 0) {
      return;
    }
    if (this.foreground.isActive() && this.context?.state === 'running') {
      this.restTimer = setTimeout(() => this.rest(), REST_AFTER_MS);
    } else {
      // A phone runs no timers for an app in the background.
      this.rest();
    }
  }

  private rest() {
    this.inOrder(async () => {
      if (this.leases.size === 0) {
        // A context that will not rest is replaced when it will not resume either.
        await this.context?.suspend().catch(noop);
        await this.output.turn?.giveBack();
      }
    });
  }
}
