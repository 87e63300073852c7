import { clamp } from 'es-toolkit';
import type { PitchFrame } from '../../pitch/frame';
import { describeNote } from '../hearing/describeNote';
import { NoteSplitter } from '../hearing/NoteSplitter';
import { shapeOf } from '../hearing/pitchShape';
import { endOf, type Stretch } from '../hearing/stretch';
import { exerciseNote, unplayedNote } from '../takes/takeNote';
import { beatOfEachStep } from './beatOfEachStep';
import type { Run, RunOptions } from './Run';
import { LEEWAY_SECONDS, soundOfBeat } from './soundOfBeat';

/** The middle of the unknown latency, and the time it takes to hear a new pitch. */
const FIRST_LAG_SECONDS = 0.095;
const MOST_LAG_SECONDS = 0.22;
/** How much of each note's lateness is believed. */
const LAG_GAIN = 0.3;
/** A usual delay from the audio clock to the speaker. */
const OUTPUT_SECONDS = 0.04;

/** Takes a note on each beat. It learns how late the beat reaches the microphone from where the notes begin. */
export class TempoRun implements Run {
  position = 0;
  done: boolean;
  private readonly splitter = new NoteSplitter(stretch =>
    this.ended.push(stretch),
  );
  private readonly beats: number[];
  private readonly beatSeconds: number;
  private ended: Stretch[] = [];
  private previous: Stretch | null = null;
  private judged = 0;
  private firstBeat = Infinity;
  private lag = FIRST_LAG_SECONDS;

  constructor(private readonly options: RunOptions & { bpm: number }) {
    this.beats = beatOfEachStep(options.steps);
    this.beatSeconds = 60 / options.bpm;
    this.done = options.steps.length === 0;
  }

  /** Where the first step's beat falls on the frames' clock, less up to 150 ms of latency. */
  place(time: number): void {
    this.firstBeat = time;
  }

  push(frame: PitchFrame): void {
    if (this.done) {
      return;
    }
    this.splitter.push(frame);
    while (
      this.position + 1 < this.beats.length &&
      frame.time >= this.timeOf(this.position + 1) + OUTPUT_SECONDS
    ) {
      this.position++;
    }
    this.judgeBeatsEndedBy(frame.time - LEEWAY_SECONDS);
  }

  /** A beat that was cut short is kept if its note was heard, and is never called missed. */
  finish(): void {
    this.judgeBeatsEndedBy(this.splitter.now);
    const sound = this.done ? null : this.soundOfNextBeat();
    if (sound) {
      this.judge(sound);
    }
    this.done = true;
  }

  private timeOf(index: number): number {
    return this.firstBeat + this.beats[index] * this.beatSeconds;
  }

  private judgeBeatsEndedBy(time: number): void {
    while (
      !this.done &&
      this.timeOf(this.judged) + this.lag + this.beatSeconds <= time
    ) {
      this.judge(this.soundOfNextBeat());
    }
  }

  private soundOfNextBeat(): Stretch | null {
    const from = this.timeOf(this.judged) + this.lag;
    this.ended = this.ended.filter(stretch => endOf(stretch) > from);
    return soundOfBeat(
      { from, to: from + this.beatSeconds },
      {
        ended: this.ended,
        sounding: this.splitter.sounding(from - this.beatSeconds),
        previous: this.previous,
      },
    );
  }

  private judge(sound: Stretch | null): void {
    const { steps, onNote } = this.options;
    const index = this.judged++;
    const { origin } = this.splitter;
    const beat = this.timeOf(index);
    this.done = this.judged === steps.length;
    if (sound) {
      this.previous = sound;
      this.lag +=
        LAG_GAIN * (clamp(sound.start - beat, 0, MOST_LAG_SECONDS) - this.lag);
      onNote(
        exerciseNote(
          describeNote(sound, shapeOf(sound), origin),
          index,
          steps[index],
        ),
      );
    } else {
      const startMs = 1000 * Math.max(0, beat - origin);
      onNote(
        unplayedNote(
          { outcome: 'missed', startMs, durationMs: 1000 * this.beatSeconds },
          index,
          steps[index],
        ),
      );
    }
  }
}
