import { createNanoEvents } from 'nanoevents';
import type { Unsubscribe } from '../ports';

/** An engine's state as immutable snapshots, which screens follow through `useEngine`. */
export class Observable<State> {
  private readonly changes = createNanoEvents<{ change(): void }>();

  constructor(private snapshot: State) {}

  get state(): State {
    return this.snapshot;
  }

  readonly subscribe = (listener: () => void): Unsubscribe =>
    this.changes.on('change', listener);

  protected publish(state: State): void {
    if (state !== this.snapshot) {
      this.snapshot = state;
      this.changes.emit('change');
    }
  }
}
