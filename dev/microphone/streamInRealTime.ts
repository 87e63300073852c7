import type { MicrophoneSink, Unsubscribe } from '../../ports';
import { SAMPLE_RATE } from '../signals';

const BUFFER_MS = 10;
const BUFFER_LENGTH = (SAMPLE_RATE * BUFFER_MS) / 1000;

/** Hands over buffers at a microphone's pace. `fill` writes the next one. */
export function streamInRealTime(
  sink: MicrophoneSink,
  fill: (buffer: Float32Array) => void,
): Unsubscribe {
  let sentUntil = performance.now();
  const timer = setInterval(() => {
    for (; sentUntil + BUFFER_MS <= performance.now(); sentUntil += BUFFER_MS) {
      const buffer = new Float32Array(BUFFER_LENGTH);
      fill(buffer);
      sink.onSamples(buffer, SAMPLE_RATE);
    }
  }, BUFFER_MS);
  return () => clearInterval(timer);
}
