import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { shiftByCents } from '../music/frequency';

export const SAMPLE_RATE = 48_000;

// Jest's sandbox makes each look-up of a global slow.
const { min, PI, sin } = Math;

/** The pitch in Hz, some seconds into a tone. */
export type PitchCurve = (time: number) => number;

interface SignalOptions {
  sampleRate?: number;
  /** The RMS level, where 0 is full scale. */
  dbfs?: number;
  /** The same seed gives the same samples. */
  seed?: number;
}

/** Draws numbers between two bounds, the same ones for the same seed. */
export function seededDraw(seed = 1): (low: number, high: number) => number {
  const generator = mersenne(seed);
  return (low, high) => low + (high - low) * uniformFloat64(generator);
}

/** Swings `widthCents` from trough to crest around `hz`. */
export function vibrato(
  hz: number,
  widthCents: number,
  cyclesPerSecond = 6,
): PitchCurve {
  return time =>
    shiftByCents(hz, (widthCents / 2) * sin(2 * PI * cyclesPerSecond * time));
}

export function silence(
  seconds: number,
  { sampleRate = SAMPLE_RATE }: SignalOptions = {},
): Float32Array {
  return new Float32Array(Math.round(seconds * sampleRate));
}

/** Partials of the given amplitudes, in drawn phases. `[1]` makes a sine. */
export function harmonicTone(
  pitch: number | PitchCurve,
  seconds: number,
  amplitudes: readonly number[],
  { sampleRate = SAMPLE_RATE, dbfs, seed }: SignalOptions = {},
): Float32Array {
  const draw = seededDraw(seed);
  const offsets = amplitudes.map(() => draw(0, 2 * PI));
  const samples = silence(seconds, { sampleRate });
  let phase = 0;
  for (let i = 0; i < samples.length; i++) {
    const hz = typeof pitch === 'number' ? pitch : pitch(i / sampleRate);
    phase += (2 * PI * hz) / sampleRate;
    // Like a converter, leave out the partials that would alias.
    const partials = min(amplitudes.length, (0.48 * sampleRate) / hz);
    for (let k = 1; k <= partials; k++) {
      samples[i] += amplitudes[k - 1] * sin(k * phase + offsets[k - 1]);
    }
  }
  return atLevel(samples, dbfs);
}

/** Like a bowed string: a sawtooth, each partial moved by up to 8 dB. */
export function bowed(
  pitch: number | PitchCurve,
  seconds: number,
  options: SignalOptions = {},
): Float32Array {
  const draw = seededDraw(options.seed);
  const amplitudes = Array.from(
    { length: 20 },
    (_, k) => gainOf(draw(-8, 8)) / (k + 1),
  );
  return harmonicTone(pitch, seconds, amplitudes, options);
}

/** White noise. */
export function noise(
  seconds: number,
  options: SignalOptions = {},
): Float32Array {
  const draw = seededDraw(options.seed);
  const samples = silence(seconds, options).map(() => draw(-1, 1));
  return atLevel(samples, options.dbfs);
}

export function hum(
  mainsHz: 50 | 60,
  seconds: number,
  options?: SignalOptions,
): Float32Array {
  return harmonicTone(mainsHz, seconds, [1, 1 / 4, 1 / 9], options);
}

/** One after another. */
export function join(...signals: Float32Array[]): Float32Array {
  const joined = new Float32Array(
    signals.reduce((total, signal) => total + signal.length, 0),
  );
  let start = 0;
  for (const signal of signals) {
    joined.set(signal, start);
    start += signal.length;
  }
  return joined;
}

/** All at once, for as long as the longest. */
export function mix(...signals: Float32Array[]): Float32Array {
  const length = Math.max(...signals.map(signal => signal.length));
  return new Float32Array(length).map((_, i) =>
    signals.reduce((total, signal) => total + (signal[i] ?? 0), 0),
  );
}

/** Cut up as a microphone would hand it over. The last buffer may be short. */
export function buffersOf(signal: Float32Array, size: number): Float32Array[] {
  return Array.from({ length: Math.ceil(signal.length / size) }, (_, i) =>
    signal.subarray(i * size, (i + 1) * size),
  );
}

function gainOf(decibels: number): number {
  return 10 ** (decibels / 20);
}

function atLevel(signal: Float32Array, dbfs = -20): Float32Array {
  const energy = signal.reduce((total, sample) => total + sample * sample, 0);
  const gain = energy && gainOf(dbfs) / Math.sqrt(energy / signal.length);
  return signal.map(sample => sample * gain);
}
