import { noop, once } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import type {
  SoundContext,
  Speaker,
  SpeakerEvent,
  SpeakerLease,
} from '../../ports';
import { bufferOf, decodeFile } from './speaker/buffers';
import { FakeGain, type FakeInput } from './speaker/FakeGain';
import { FakeSource } from './speaker/FakeSource';

/**
 * A speaker and its context, rendering as react-native-audio-api does. It throws
 * where a phone would throw, and also where a phone would quietly sound wrong.
 * Its clock starts at 0 and follows `performance.now()`: set up fake timers first.
 */
export class FakeSpeaker implements Speaker, SoundContext {
  /** Makes `acquire` reject. */
  failing = false;
  /** How many are open. */
  leases = 0;
  /** A restarted engine may do either. */
  losesSoundsOnRestart = true;
  readonly destination: FakeInput = { connect: noop, levelAt: () => 1 };

  private readonly events = createNanoEvents<{
    event(event: SpeakerEvent): void;
  }>();
  private readonly sources: FakeSource[] = [];
  private readonly createdMs = performance.now();

  constructor(readonly sampleRate = 48000) {}

  get currentTime(): number {
    const ms = performance.now() - this.createdMs;
    return Math.floor((ms * this.sampleRate) / 1000) / this.sampleRate;
  }

  async acquire(): Promise<SpeakerLease> {
    if (this.failing) {
      throw new Error('There is no output.');
    }
    this.leases++;
    return {
      context: this,
      decode: async asset => decodeFile(String(asset), this.sampleRate),
      release: once(() => {
        this.leases--;
      }),
    };
  }

  subscribe(listener: (event: SpeakerEvent) => void) {
    return this.events.on('event', listener);
  }

  emit(event: SpeakerEvent): void {
    if (event === 'restarted' && this.losesSoundsOnRestart) {
      this.sources
        .filter(source => source.started)
        .forEach(source => source.stop(0));
    }
    this.events.emit('event', event);
  }

  /** What was heard, or what will be unless something is changed. */
  render(fromSeconds: number, toSeconds: number): Float32Array {
    const firstFrame = Math.round(fromSeconds * this.sampleRate);
    const endFrame = Math.round(toSeconds * this.sampleRate);
    const mix = new Float32Array(endFrame - firstFrame);
    this.sources.forEach(source => source.addTo(mix, firstFrame));
    if (mix.some(sample => sample > 1 || sample < -1)) {
      throw new Error('A phone distorts a mix above 1.');
    }
    return mix;
  }

  createBuffer(_channels: number, length: number, rate: number) {
    return bufferOf(new Float32Array(length), rate);
  }

  createBufferSource(): FakeSource {
    if (this.leases === 0) {
      throw new Error('With no lease open the output may be resting.');
    }
    const source = new FakeSource(this);
    this.sources.push(source);
    return source;
  }

  createGain(): FakeGain {
    return new FakeGain(this);
  }
}
