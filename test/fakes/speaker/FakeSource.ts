import type { SoundBuffer, SoundContext, SoundSource } from '../../../ports';
import type { FakeInput } from './FakeGain';
import { FakeParam } from './FakeParam';

const BLOCK_FRAMES = 128;
const RATE_LIMIT = 4;

// Looking up a global for every sample is slow inside Jest's sandbox.
const { floor, max, min, round } = Math;

export class FakeSource implements SoundSource {
  loop = false;
  readonly playbackRate: FakeParam;
  private assigned: SoundBuffer | null = null;
  private samples = new Float32Array(0);
  private output?: FakeInput;
  private startFrame = Infinity;
  private stopFrame = Infinity;
  /** How far into the buffer each block begins. */
  private readonly blockPositions = [0];

  constructor(private readonly context: SoundContext) {
    this.playbackRate = new FakeParam(context, RATE_LIMIT);
  }

  get started(): boolean {
    return this.startFrame < Infinity;
  }

  get buffer(): SoundBuffer | null {
    return this.assigned;
  }

  /** Copies, so what is written to the buffer later is never heard. */
  set buffer(buffer: SoundBuffer | null) {
    if (this.assigned) {
      throw new Error('A source takes one buffer.');
    }
    if (buffer?.sampleRate !== this.context.sampleRate) {
      throw new Error('A phone plays a buffer of another rate out of tune.');
    }
    this.assigned = buffer;
    this.samples = buffer.getChannelData(0).slice();
  }

  connect(output: FakeInput): void {
    this.output = output;
  }

  start(when: number): void {
    if (this.started) {
      throw new Error('A source starts once.');
    }
    this.startFrame = this.frameAt(when);
  }

  stop(when: number): void {
    if (!this.started) {
      throw new Error('A source cannot be stopped before it is started.');
    }
    if (this.stopFrame > this.frameAt(0)) {
      this.stopFrame = this.frameAt(when);
    }
  }

  /** The rate is read once a block, and interpolation is linear. */
  addTo(mix: Float32Array, firstFrame: number): void {
    const { samples, loop, startFrame, output } = this;
    const { sampleRate } = this.context;
    const end = loop
      ? floor((samples.length / sampleRate) * sampleRate)
      : samples.length;
    const until = min(firstFrame + mix.length, this.stopFrame);
    for (let frame = max(firstFrame, startFrame); frame < until; frame++) {
      const travelled = this.positionAfter(frame - startFrame);
      const position = loop ? travelled % end : travelled;
      if (!output || position >= end) {
        return;
      }
      const index = floor(position);
      const here = samples[index];
      const next = samples[loop ? (index + 1) % end : min(index + 1, end - 1)];
      mix[frame - firstFrame] +=
        (here + (next - here) * (position - index)) *
        output.levelAt(frame / sampleRate);
    }
  }

  private positionAfter(frames: number): number {
    const { blockPositions: positions } = this;
    const block = floor(frames / BLOCK_FRAMES);
    for (let known = positions.length - 1; known <= block; known++) {
      const frame = this.startFrame + known * BLOCK_FRAMES;
      const rate = this.playbackRate.valueAt(frame / this.context.sampleRate);
      positions.push(positions[known] + rate * BLOCK_FRAMES);
    }
    const stride = positions[block + 1] - positions[block];
    return positions[block] + stride * (frames / BLOCK_FRAMES - block);
  }

  /** Rounds down, and a time that has passed means now. */
  private frameAt(when: number): number {
    if (!Number.isFinite(when) || when < 0) {
      throw new RangeError(`${when} is no time on the audio clock.`);
    }
    const { currentTime, sampleRate } = this.context;
    return max(floor(when * sampleRate), round(currentTime * sampleRate));
  }
}
