import type { SoundBuffer, SoundContext } from '../../ports';

/** Always at the context's rate, since a phone ignores a buffer's own. */
export function monoBuffer(
  context: SoundContext,
  samples: ArrayLike<number>,
): SoundBuffer {
  const buffer = context.createBuffer(1, samples.length, context.sampleRate);
  buffer.getChannelData(0).set(samples);
  return buffer;
}
