import { clamp, range } from 'es-toolkit';
import fc from 'fast-check';
import { hzOfMidi, shiftByCents } from '../music/frequency';
import { spellWithoutKey } from '../music/spelling';
import type { PitchFrame } from '../pitch/frame';
import { PitchDetector } from '../pitch/PitchDetector';
import type { ExerciseStep } from '../practice/exercise/step';
import { SAMPLE_RATE, vibrato, type PitchCurve } from '../dev/signals';

const FRAMES_PER_SECOND = 100;

/** A null pitch is silence. */
export type Sound = [
  pitch: number | PitchCurve | null,
  seconds: number,
  level?: number,
];

export interface Fingering {
  /** The finger lands this far off, waits, and takes 150 ms to correct it. */
  landingCents?: number;
  waitSeconds?: number;
  widthCents?: number;
  rateHz?: number;
  /** The part of a cycle at which the vibrato starts. */
  phase?: number;
}

export function hzOf(midi: number, cents = 0): number {
  return shiftByCents(hzOfMidi(midi, 440), cents);
}

export function fingered(
  hz: number,
  {
    landingCents = 0,
    waitSeconds = 0.25,
    widthCents = 0,
    rateHz = 6,
    phase = 0,
  }: Fingering,
): PitchCurve {
  const wave = vibrato(hz, widthCents, rateHz);
  return time =>
    shiftByCents(
      wave(time + phase / rateHz),
      landingCents * clamp(1 - (time - waitSeconds) / 0.15, 0, 1),
    );
}

export function between(min: number, max: number): fc.Arbitrary<number> {
  return fc.nat(1000).map(share => min + ((max - min) * share) / 1000);
}

export const anyVibrato = fc.record({
  widthCents: between(20, 100),
  rateHz: between(4.5, 7.5),
  phase: between(0, 1),
});

export function stepsOf(...midis: number[]): ExerciseStep[] {
  return midis.map(midi => ({
    round: 1,
    midi,
    spelling: spellWithoutKey(midi),
    targetsHz: [hzOf(midi)],
  }));
}

/** What a perfect detector would report, with no audio to make. */
export function idealFrames(...sounds: Sound[]): PitchFrame[] {
  return sounds
    .flatMap(([pitch, seconds, level = pitch === null ? 0 : 0.1]) =>
      range(Math.round(seconds * FRAMES_PER_SECOND)).map(frame => ({
        hz:
          typeof pitch === 'function'
            ? pitch(frame / FRAMES_PER_SECOND)
            : pitch,
        clarity: pitch === null ? 0 : 0.98,
        level,
        twoStrings: false,
      })),
    )
    .map((frame, index) => ({ ...frame, time: index / FRAMES_PER_SECOND }));
}

export function detectedFrames(samples: Float32Array): PitchFrame[] {
  const frames: PitchFrame[] = [];
  new PitchDetector(frame => frames.push({ ...frame })).push(
    samples,
    SAMPLE_RATE,
  );
  return frames;
}

export function expectWithin(
  actual: number | null | undefined,
  expected: number,
  margin: number,
): void {
  expect(actual).toBeGreaterThanOrEqual(expected - margin);
  expect(actual).toBeLessThanOrEqual(expected + margin);
}
