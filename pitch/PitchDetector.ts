import { Decimator } from './Decimator';
import type { PitchFrame } from './frame';
import { FrameReader } from './FrameReader';

/** A telephone headset's. */
const LOWEST_SAMPLE_RATE = 8000;

/** An unbroken run of samples at one rate. */
interface Stream {
  decimator: Decimator;
  reader: FrameReader;
  samplesTaken: number;
}

/** Turns samples, in buffers of any size, into about 100 frames a second. */
export class PitchDetector {
  private readonly frame: PitchFrame = {
    time: 0,
    hz: null,
    clarity: 0,
    level: 0,
    twoStrings: false,
  };
  private stream: Stream | null = null;
  private streamStart = 0;

  constructor(private readonly onFrame: (frame: PitchFrame) => void) {}

  /** Seconds of audio pushed so far. */
  get time(): number {
    const { stream, streamStart } = this;
    return stream
      ? streamStart + stream.samplesTaken / stream.decimator.inputRate
      : streamStart;
  }

  push(samples: Float32Array, sampleRate: number): void {
    for (let start = 0; start < samples.length; ) {
      // Looked up each time, since `onFrame` may call `reset`.
      const stream = this.streamAt(sampleRate);
      const taken = stream.decimator.take(samples, start);
      start += taken;
      stream.samplesTaken += taken;
      if (stream.decimator.hasBlock) {
        stream.reader.read(this.frame);
        this.frame.time = this.time;
        this.onFrame(this.frame);
      }
    }
  }

  /** Forgets the sound, after a gap in the stream. Time runs on. */
  reset(): void {
    this.streamStart = this.time;
    this.stream = null;
  }

  private streamAt(sampleRate: number): Stream {
    if (this.stream?.decimator.inputRate === sampleRate) {
      return this.stream;
    }
    if (!Number.isFinite(sampleRate) || sampleRate < LOWEST_SAMPLE_RATE) {
      throw new RangeError(
        `The sample rate must be at least ${LOWEST_SAMPLE_RATE} Hz, not ${sampleRate}.`,
      );
    }
    this.reset();
    const decimator = new Decimator(sampleRate);
    const reader = new FrameReader(decimator);
    this.stream = { decimator, reader, samplesTaken: 0 };
    return this.stream;
  }
}
