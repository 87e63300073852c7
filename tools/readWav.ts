import { readFile } from 'node:fs/promises';
import { WaveFile } from 'wavefile';

export async function* readWav(path: string) {
  const wav = new WaveFile(await readFile(path));
  if (wav.bitDepth !== '16') {
    wav.toBitDepth('16');
  }
  const [channel] = [wav.getSamples()].flat();
  const samples = new Float32Array(channel.length);
  for (let i = 0; i < samples.length; i++) {
    samples[i] = channel[i] / 32768;
  }
  yield { samples, sampleRate: (wav.fmt as { sampleRate: number }).sampleRate };
}
