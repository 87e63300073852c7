import { readFile } from 'node:fs/promises';
import {
  AudioSampleSink,
  BufferSource,
  Input,
  WAVE,
  type AudioSample,
} from 'mediabunny';

interface MonoBuffer {
  samples: Float32Array;
  sampleRate: number;
}

/** A WAV file's sound, as a microphone would hand it over. */
export async function* readWav(path: string): AsyncGenerator<MonoBuffer> {
  const source = new BufferSource(await readFile(path));
  const [track] = await new Input({ source, formats: [WAVE] }).getAudioTracks();
  for await (const chunk of new AudioSampleSink(track).samples()) {
    yield { samples: mixDown(chunk), sampleRate: chunk.sampleRate };
    chunk.close();
  }
}

function mixDown(chunk: AudioSample): Float32Array {
  const { numberOfChannels, numberOfFrames } = chunk;
  const mono = new Float32Array(numberOfFrames);
  const channel = new Float32Array(numberOfFrames);
  for (let planeIndex = 0; planeIndex < numberOfChannels; planeIndex++) {
    chunk.copyTo(channel, { planeIndex, format: 'f32-planar' });
    for (let i = 0; i < numberOfFrames; i++) {
      mono[i] += channel[i] / numberOfChannels;
    }
  }
  return mono;
}
