import { median, range } from 'es-toolkit';
import { PitchDetector } from 'pitchy';
import { centsFrom } from '../music/frequency';
import { resample } from '../tools/sounds/filters';

// Jest's sandbox makes each look-up of a global slow.
const { abs, max, sqrt } = Math;

const PITCH_WINDOW = 2048;
/** With fewer frames to a period, pitchy reads even an exact tone a cent off. */
const LEAST_PERIOD_FRAMES = 24;
const LEAST_CLARITY = 0.9;
/** 20 dB under its loudest, a plucked note has had its say. */
const FAINTEST_SHARE = 0.1;
const LOUDNESS_SECONDS = 0.2;

const pitchy = PitchDetector.forFloat32Array(PITCH_WINDOW);

export function peakOf(samples: Float32Array): number {
  return samples.reduce((peak, sample) => max(peak, abs(sample)), 0);
}

export function rmsOf(samples: Float32Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return sqrt(energy / samples.length);
}

/** The RMS level of the loudest fifth of a second, about as long as the ear sums over. */
export function loudnessOf(samples: Float32Array, sampleRate: number): number {
  const size = Math.round(LOUDNESS_SECONDS * sampleRate);
  return max(...windowsOf(samples, size, size / 10).map(rmsOf));
}

/** pitchy's readings, in cents from `hz`, wherever the note is clear and has not died away. */
export function centsAlong(
  samples: Float32Array,
  sampleRate: number,
  hz: number,
): number[] {
  if (sampleRate / hz < LEAST_PERIOD_FRAMES) {
    const doubled = resample(samples, () => 0.5);
    return centsAlong(doubled, 2 * sampleRate, hz);
  }
  const windows = windowsOf(samples, PITCH_WINDOW, PITCH_WINDOW / 4);
  const faintest = FAINTEST_SHARE * max(...windows.map(rmsOf));
  return windows
    .filter(window => rmsOf(window) >= faintest)
    .map(window => pitchy.findPitch(window, sampleRate))
    .filter(([, clarity]) => clarity >= LEAST_CLARITY)
    .map(([heardHz]) => centsFrom(hz, heardHz));
}

/** How far a note's centre lies from `hz`; NaN if pitchy hears no note. */
export function centreCents(
  samples: Float32Array,
  sampleRate: number,
  hz: number,
): number {
  return median(centsAlong(samples, sampleRate, hz));
}

function windowsOf(samples: Float32Array, size: number, hop: number) {
  return range(0, max(1, samples.length - size), Math.round(hop)).map(start =>
    samples.subarray(start, start + size),
  );
}
