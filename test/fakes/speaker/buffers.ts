import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import type { SoundBuffer } from '../../../ports';

export function bufferOf(
  samples: Float32Array,
  sampleRate: number,
): SoundBuffer {
  return {
    length: samples.length,
    duration: samples.length / sampleRate,
    sampleRate,
    getChannelData: () => samples,
  };
}

const decoded = new Map<string, SoundBuffer>();

/** A 16-bit mono WAV, read once for each rate. */
export function decodeFile(path: string, sampleRate: number): SoundBuffer {
  const key = `${sampleRate} ${path}`;
  const buffer = decoded.get(key) ?? read(path, sampleRate);
  decoded.set(key, buffer);
  return buffer;
}

function read(path: string, sampleRate: number): SoundBuffer {
  const wav = new WaveFile(readFileSync(path));
  if ((wav.fmt as { sampleRate: number }).sampleRate !== sampleRate) {
    wav.toSampleRate(sampleRate);
  }
  const samples = new Float32Array(wav.getSamples());
  return bufferOf(
    samples.map(sample => sample / 32768),
    sampleRate,
  );
}
