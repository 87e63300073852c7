import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import type { FakeAudioSystem } from './FakeAudioSystem';
import type { NativeBuffer } from './nativeBuffer';

const nativeParam = (value: number) => ({
  value,
  setValueAtTime: noop,
  linearRampToValueAtTime: noop,
  checkCurveExclusion: () => ({ status: 'success' }),
});

/** A native audio context. It renders nothing, and only notes what is started. */
export class FakeOutput {
  state: 'suspended' | 'running' | 'closed' = 'suspended';
  readonly currentTime = 0;
  readonly destination = {};
  readonly started: NativeBuffer[] = [];
  private starting = false;
  private broken = false;

  constructor(
    readonly sampleRate: number,
    private readonly system: FakeAudioSystem,
  ) {}

  halt() {
    if (this.state === 'running') {
      this.state = 'suspended';
    }
  }

  /** As after a stream error on Android: no event, and `resume` rejects for good. */
  breakStream() {
    this.halt();
    this.broken = true;
  }

  createGain() {
    return { gain: nativeParam(1), connect: noop };
  }

  createBufferSource() {
    let buffer: NativeBuffer;
    return {
      detune: nativeParam(0),
      playbackRate: nativeParam(1),
      setBuffer: (given: NativeBuffer) => (buffer = given),
      start: () => this.started.push(buffer),
      stop: noop,
      connect: noop,
    };
  }

  async resume() {
    const refused = Platform.OS === 'ios' && this.system.inCall;
    if (refused || this.broken || this.starting || this.state === 'closed') {
      throw new Error('Failed to resume audio context.');
    }
    if (Platform.OS === 'ios') {
      this.state = 'running';
      return;
    }
    this.starting = true;
    setTimeout(() => {
      this.starting = false;
      this.state = 'running';
    }, 30);
  }

  async suspend() {
    this.halt();
  }

  async close() {
    this.state = 'closed';
  }
}
