import type { Ports, SpeakerLease } from '../../ports';

export type SoundPorts = Pick<Ports, 'speaker' | 'foreground'>;

export interface SpeakerHold {
  /** False from `release` on, after which no handler is called. */
  readonly held: boolean;
  release(): void;
}

interface Handlers {
  onReady(lease: SpeakerLease, hold: SpeakerHold): void | Promise<void>;
  onRestarted(): void;
  /** By a call, another app or the background. */
  onTakenAway(): void;
  /** There is no output, or `onReady` failed. */
  onFailure(): void;
}

/** One use of the speaker, which can be released at any moment, even before it is ready. */
export function holdSpeaker(
  { speaker, foreground }: SoundPorts,
  { onReady, onRestarted, onTakenAway, onFailure }: Handlers,
): SpeakerHold {
  const cleanUps = [
    speaker.subscribe(event =>
      event === 'restarted' ? onRestarted() : onTakenAway(),
    ),
    foreground.subscribe(active => {
      if (!active) {
        onTakenAway();
      }
    }),
  ];
  const hold = {
    held: true,
    release() {
      hold.held = false;
      cleanUps.splice(0).forEach(cleanUp => cleanUp());
    },
  };

  speaker
    .acquire()
    .then(lease => {
      if (!hold.held) {
        return lease.release();
      }
      cleanUps.push(() => lease.release());
      return onReady(lease, hold);
    })
    .catch(() => {
      if (hold.held) {
        onFailure();
      }
    });
  return hold;
}
