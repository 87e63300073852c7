import { nanoid } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit';
import { hzOfMidi } from '../music/frequency';
import { A_STRING } from '../music/strings';
import type { PitchFrame } from '../pitch/frame';
import type { Ports, Unsubscribe } from '../ports';
import type { EarQuestion } from '../practice/ear/questions';
import { marked, playedAnswer, type EarAnswer } from '../practice/ear/session';
import { NoteTracker } from '../practice/hearing/NoteTracker';
import type { Settings } from '../practice/settings';
import type { EarSessions } from '../storage/EarSessions';
import type { Ear, Listener } from './Listener';
import { Observable } from './Observable';
import type { NotePlayer } from './sound/NotePlayer';

const NOTE_SECONDS = 1;
const LOOK_MS = { correct: 2000, incorrect: 3500 };

export interface DrillState {
  /** The named note sounds as the reference, and then the note to find. */
  phase:
    | 'reference'
    | 'question'
    | 'interrupted'
    | 'answering'
    | 'feedback'
    | 'done';
  index: number;
  /** The note to find has sounded, so a tap is an answer. */
  asked: boolean;
  /** Null where the player asked to be shown. */
  answers: readonly (EarAnswer | null)[];
}

interface Engines {
  ports: Pick<Ports, 'speaker'>;
  listener: Listener;
  player: NotePlayer;
  earSessions: EarSessions;
}

/** One ear training session. */
export class EarDrill extends Observable<DrillState> implements Ear {
  private readonly startedAt = new Date().toISOString();
  private tracker = new NoteTracker(noop);
  private moveOn?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly engines: Engines,
    readonly questions: readonly EarQuestion[],
    private readonly settings: () => Pick<Settings, 'a4Hz' | 'sound'>,
  ) {
    super({ phase: 'reference', index: 0, asked: false, answers: [] });
  }

  /** Sounds and listens until the returned function is called. It may be resumed again. */
  resume(): Unsubscribe {
    const { listener, player, ports } = this.engines;
    const subscriptions = [
      listener.listen(this),
      player.subscribe(
        () => player.state.sounding === null && this.afterSound(),
      ),
      ports.speaker.subscribe(
        event =>
          event === 'interrupted' && this.isAsking && this.enter('interrupted'),
      ),
    ];
    if (this.isAsking) {
      this.replay();
    } else {
      this.moveOnIfPlayed();
    }
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      clearTimeout(this.moveOn);
      player.stop();
    };
  }

  replay(): void {
    clearTimeout(this.moveOn);
    if (this.isAsking) {
      this.enter('reference');
      this.sound(this.question.given?.midi ?? A_STRING.midi);
    } else {
      this.sound(this.question.target.midi);
    }
  }

  answer(answer: EarAnswer | null): void {
    if (!this.isAsking || !this.state.asked) {
      return;
    }
    this.publish({
      ...this.state,
      phase: 'feedback',
      answers: [...this.state.answers, answer],
    });
    // A right answer on the violin is still sounding, and needs no echo.
    if (answer?.midi !== this.question.target.midi || answer.cents === null) {
      this.sound(this.question.target.midi);
    }
    this.moveOnIfPlayed();
    if (this.state.answers.length === this.questions.length) {
      this.store();
    }
  }

  next(): void {
    const { phase, answers } = this.state;
    if (phase !== 'feedback') {
      return;
    }
    if (answers.length === this.questions.length) {
      this.enter('done');
    } else {
      this.publish({
        phase: 'reference',
        index: answers.length,
        asked: false,
        answers,
      });
      this.replay();
    }
  }

  onFrame(frame: PitchFrame): void {
    if (this.state.phase === 'answering') {
      this.tracker.push(frame);
      const hz = this.tracker.steadyHz();
      if (hz !== null) {
        this.answer(playedAnswer(hz, this.settings().a4Hz));
      }
    }
  }

  onBreak(): void {
    this.tracker.finish();
  }

  private get question(): EarQuestion {
    return this.questions[this.state.index];
  }

  private get isAsking(): boolean {
    return this.state.answers.length === this.state.index;
  }

  private moveOnIfPlayed(): void {
    const answer = this.state.answers[this.state.index];
    if (answer && answer.cents !== null) {
      const correct = answer.midi === this.question.target.midi;
      this.moveOn = setTimeout(
        () => this.next(),
        correct ? LOOK_MS.correct : LOOK_MS.incorrect,
      );
    }
  }

  private afterSound(): void {
    if (this.state.phase === 'reference') {
      this.publish({ ...this.state, phase: 'question', asked: true });
      this.sound(this.question.target.midi);
    } else if (this.state.phase === 'question') {
      this.tracker = new NoteTracker(noop);
      this.enter('answering');
    }
  }

  private enter(phase: DrillState['phase']): void {
    this.publish({ ...this.state, phase });
  }

  private sound(midi: number): void {
    const { a4Hz, sound } = this.settings();
    this.engines.player.play({
      hz: [hzOfMidi(midi, a4Hz)],
      sound,
      seconds: NOTE_SECONDS,
    });
  }

  private store(): void {
    this.engines.earSessions.save({
      id: nanoid(),
      startedAt: this.startedAt,
      ...marked(this.questions, this.state.answers),
    });
  }
}
