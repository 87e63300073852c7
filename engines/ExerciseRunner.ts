import type { PitchFrame } from '../pitch/frame';
import type { Unsubscribe } from '../ports';
import { stepsOf } from '../practice/exercise/sequence';
import type { ExerciseSetup } from '../practice/exercise/setup';
import type { ExerciseStep } from '../practice/exercise/step';
import type { Cue } from '../practice/run/cue';
import { nearerTargetHz } from '../practice/run/nearerTargetHz';
import { OwnPaceRun } from '../practice/run/OwnPaceRun';
import { TempoRun } from '../practice/run/TempoRun';
import type { Settings } from '../practice/settings';
import type { Take, TakeNote } from '../practice/takes/take';
import { Meter, type Target } from '../practice/tuner/Meter';
import { TakeDraft } from '../storage/TakeDraft';
import type { TakeLibrary } from '../storage/TakeLibrary';
import { ExerciseClick } from './ExerciseClick';
import type { Ear, Listener } from './Listener';
import { LiveDisplay } from './LiveDisplay';
import type { Metronome } from './metronome/Metronome';
import type { ReadingAnnouncer } from './ReadingAnnouncer';

/** For this long after its turn, a note that still sounds is not shown as a wrong one. */
const LINGER_SECONDS = { free: 2, tempo: 0.3 };

export type RunEnding = 'finished' | 'stopped' | 'interrupted';

export interface RunProgress {
  /** The index of the expected step. */
  position: number;
  cue: Cue | null;
  ending: RunEnding | null;
}

interface Engines {
  announcer: ReadingAnnouncer;
  listener: Listener;
  takes: TakeLibrary;
  metronome: Metronome;
  exerciseMetronome: Metronome;
}

/** One run of an exercise, with the settings that it began with. */
export class ExerciseRunner implements Ear {
  readonly display = new LiveDisplay();
  readonly steps: readonly ExerciseStep[];
  private readonly draft: TakeDraft;
  private readonly run: OwnPaceRun | TempoRun;
  private readonly meter: Meter;
  private click: ExerciseClick | undefined;
  private position = 0;
  private time = 0;
  private movedAt = 0;
  private undo: Unsubscribe[] = [];

  constructor(
    private readonly engines: Engines,
    readonly setup: ExerciseSetup,
    readonly settings: Settings,
    private readonly report: (change: Partial<RunProgress>) => void,
  ) {
    const { toleranceCents } = settings;
    const steps = (this.steps = stepsOf(setup, settings));
    const onNote = (note: TakeNote) => this.draft.add(note);
    this.draft = new TakeDraft(engines.takes, { ...settings, setup });
    this.run =
      setup.mode === 'tempo'
        ? new TempoRun({ steps, bpm: setup.bpm, onNote })
        : new OwnPaceRun({ steps, toleranceCents, onNote });
    this.meter = new Meter(settings, (midi, hz) => this.aim(midi, hz));
  }

  get take(): Take {
    return this.draft.take;
  }

  start(): void {
    this.undo = [this.engines.listener.listen(this)];
  }

  onFrame(frame: PitchFrame): void {
    if (this.run instanceof TempoRun) {
      // Not before the first frame: opening the microphone restarts the output on iOS.
      this.click ??= this.startClick();
      const firstBeat = this.click.estimateFirstBeat(frame.time);
      if (firstBeat !== null) {
        this.run.place(firstBeat);
      }
    } else {
      this.engines.announcer.follow(this.meter.reading, frame.time);
    }
    this.time = frame.time;
    this.meter.push(frame);
    this.display.show(this.meter, frame.time);
    this.run.push(frame);
    this.follow();
  }

  onBreak(): void {
    this.end('interrupted');
  }

  skip(): void {
    if (this.run instanceof OwnPaceRun && this.undo.length > 0) {
      this.run.skip();
      this.follow();
    }
  }

  end(ending: RunEnding): void {
    if (this.undo.length === 0) {
      return;
    }
    this.undo.splice(0).forEach(undo => undo());
    this.run.finish();
    this.display.clear();
    const whole = this.take.notes.length === this.steps.length;
    this.draft.finish(whole ? 'complete' : 'partial');
    this.report({ ending: whole ? 'finished' : ending });
  }

  discard(): void {
    this.draft.discard();
  }

  private aim(heardMidi: number, hz: number): Target | null {
    const step = this.steps[this.position];
    const lingers =
      heardMidi !== step.midi &&
      heardMidi === this.steps[this.position - 1]?.midi &&
      this.time - this.movedAt < LINGER_SECONDS[this.setup.mode];
    const { toleranceCents } = this.settings;
    return lingers
      ? null
      : { midi: step.midi, hz: nearerTargetHz(step, hz), toleranceCents };
  }

  private follow(): void {
    if (this.run.done) {
      this.end('finished');
    } else if (this.run.position !== this.position) {
      this.position = this.run.position;
      this.movedAt = this.time;
      this.report({ position: this.position });
    }
  }

  private startClick(): ExerciseClick {
    const { metronome, exerciseMetronome } = this.engines;
    const click = new ExerciseClick(exerciseMetronome, this.setup, this.steps);
    metronome.stop();
    click.start();
    this.undo.push(
      exerciseMetronome.subscribe(() => {
        const { running, beat } = exerciseMetronome.state;
        if (!running) {
          this.end('interrupted');
        } else if (beat) {
          this.report({ cue: click.cueAt(beat) });
        }
      }),
      () => exerciseMetronome.stop(),
    );
    return click;
  }
}
