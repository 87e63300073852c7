import type { ExerciseSetup } from '../practice/exercise/setup';
import type { ExerciseStep } from '../practice/exercise/step';
import { DEFAULT_METRONOME } from '../practice/metronome/settings';
import { beatSeconds, type Beat } from '../practice/metronome/timeline';
import { beatOfEachStep, BEATS_PER_BAR } from '../practice/run/beatOfEachStep';
import { cueAt, type Cue } from '../practice/run/cue';
import type { Metronome } from './metronome/Metronome';

const BEFORE_COUNT_IN_SECONDS = 0.7;
/** With no count-in there is still time to lift the bow. */
const LIFT_BOW_SECONDS = 2.5;
const ESTIMATE_SECONDS = 1;

/** The click of an exercise in tempo, and where its beats fall among the microphone's frames. */
export class ExerciseClick {
  private readonly countInBeats: number;
  private readonly noteBeats: number[];
  private latest = -Infinity;
  private estimateDue = 0;

  constructor(
    private readonly metronome: Metronome,
    private readonly setup: ExerciseSetup,
    steps: readonly ExerciseStep[],
  ) {
    this.noteBeats = beatOfEachStep(steps);
    this.countInBeats = setup.countIn ? BEATS_PER_BAR : 0;
  }

  start(): void {
    this.metronome.start(
      {
        ...DEFAULT_METRONOME,
        bpm: this.setup.bpm,
        beatsPerBar: BEATS_PER_BAR,
      },
      {
        leadSeconds: this.setup.countIn
          ? BEFORE_COUNT_IN_SECONDS
          : LIFT_BOW_SECONDS,
      },
    );
  }

  cueAt({ bar, beat }: Pick<Beat, 'bar' | 'beat'>): Cue | null {
    return cueAt(
      bar * BEATS_PER_BAR + beat - this.countInBeats,
      this.noteBeats,
    );
  }

  /**
   * Now and then, the frame time of the first note's beat. A frame can only
   * arrive late, so of a second's estimates the latest is the truest.
   */
  estimateFirstBeat(frameTime: number): number | null {
    const clicked = this.metronome.secondsSinceFirstBeat();
    if (clicked === null) {
      this.estimateDue = frameTime + BEFORE_COUNT_IN_SECONDS / 2;
      return null;
    }
    this.latest = Math.max(this.latest, frameTime - clicked);
    if (frameTime < this.estimateDue) {
      return null;
    }
    const firstClick = this.latest;
    this.latest = -Infinity;
    this.estimateDue = frameTime + ESTIMATE_SECONDS;
    return firstClick + this.countInBeats * beatSeconds(this.setup.bpm);
  }
}
