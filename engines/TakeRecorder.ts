import type { PitchFrame } from '../pitch/frame';
import type { Unsubscribe } from '../ports';
import { NoteTracker } from '../practice/hearing/NoteTracker';
import type { Settings } from '../practice/settings';
import type { Take, TakeNote } from '../practice/takes/take';
import { tunerNote } from '../practice/takes/takeNote';
import { TakeDraft } from '../storage/TakeDraft';
import type { TakeLibrary } from '../storage/TakeLibrary';
import type { Ear, Listener } from './Listener';
import { Observable } from './Observable';

const LONGEST_SECONDS = 120;

interface Recording {
  secondsLeft: number;
  notes: readonly TakeNote[];
}

/** One tuner take, recording from the moment it is made. */
export class TakeRecorder extends Observable<Recording> implements Ear {
  private readonly draft: TakeDraft;
  private readonly tracker: NoteTracker;
  private stopListening: Unsubscribe | null;
  private startTime: number | undefined;

  constructor(
    { listener, takes }: { listener: Listener; takes: TakeLibrary },
    settings: Settings,
    /** A take without notes has not been stored. */
    private readonly onEnd: (take: Take) => void,
  ) {
    super({ secondsLeft: LONGEST_SECONDS, notes: [] });
    this.draft = new TakeDraft(takes, {
      ...settings,
      setup: null,
      temperament: 'equal',
    });
    this.tracker = new NoteTracker(heard => {
      this.draft.add(tunerNote(heard, this.state.notes.length, settings));
      this.publish({ ...this.state, notes: this.draft.take.notes });
    });
    this.stopListening = listener.listen(this);
  }

  onFrame(frame: PitchFrame): void {
    this.startTime ??= frame.time;
    this.tracker.push(frame);
    const secondsLeft = Math.ceil(
      LONGEST_SECONDS - (frame.time - this.startTime),
    );
    if (secondsLeft <= 0) {
      this.stop('complete');
    } else if (secondsLeft !== this.state.secondsLeft) {
      this.publish({ ...this.state, secondsLeft });
    }
  }

  onBreak(): void {
    this.stop('partial');
  }

  stop(status: Take['status']): void {
    if (this.stopListening) {
      this.stopListening();
      this.stopListening = null;
      this.tracker.finish();
      this.draft.finish(status, this.tracker.quickNotes);
      this.onEnd(this.draft.take);
    }
  }
}
