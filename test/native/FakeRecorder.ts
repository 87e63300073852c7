import { Platform } from 'react-native';
import type { FakeAudioSystem } from './FakeAudioSystem';
import { nativeBuffer } from './nativeBuffer';

interface Request {
  sampleRate: number;
  bufferLength: number;
  callbackId: string;
}

const success = { status: 'success' };
const failure = (message: string) => ({ status: 'error', message });

/** The native recorder. It has no file output, so asking for one throws. */
export class FakeRecorder {
  state: 'idle' | 'recording' | 'stalled' = 'idle';
  heldByAnotherApp = false;
  private request: Request | null = null;
  private errorCallbackId: string | null = null;

  constructor(private readonly system: FakeAudioSystem) {}

  /** Delivers the samples in buffers of exactly the length asked for. */
  hear(samples: Float32Array) {
    const length = this.request?.bufferLength ?? Infinity;
    for (let end = length; end <= samples.length; end += length) {
      if (this.state === 'recording') {
        this.deliver(samples.slice(end - length, end));
      }
    }
  }

  /** Only a stop and a start bring it back. */
  stall() {
    if (this.state === 'recording') {
      this.state = 'stalled';
    }
  }

  breakStream() {
    this.stall();
    this.system.listener(this.errorCallbackId)?.({ message: 'ErrorInternal' });
  }

  setOnAudioReady(request: Request) {
    this.request = request;
    return success;
  }

  clearOnAudioReady() {
    this.request = null;
  }

  setOnError({ callbackId }: { callbackId: string }) {
    this.errorCallbackId = callbackId;
  }

  clearOnError() {
    this.errorCallbackId = null;
  }

  async start() {
    if (this.state !== 'idle') {
      return failure('Recorder is already recording');
    }
    if (!this.canOpen()) {
      return failure('Failed to open audio stream');
    }
    this.state = 'recording';
    return success;
  }

  async stop() {
    if (this.state === 'idle') {
      return failure('Recorder is not in recording state.');
    }
    this.state = 'idle';
    const remainder = new Float32Array(100);
    this.deliver(remainder);
    return success;
  }

  private canOpen() {
    const { permission, hasMicrophone, sessionActive, sessionOptions } =
      this.system;
    const sessionAllows =
      Platform.OS === 'android' ||
      (sessionActive && sessionOptions.category === 'playAndRecord');
    return (
      sessionAllows &&
      permission === 'granted' &&
      hasMicrophone &&
      !this.heldByAnotherApp
    );
  }

  private deliver(samples: Float32Array) {
    if (this.request) {
      const { sampleRate, callbackId } = this.request;
      this.system.listener(callbackId)?.({
        numFrames: samples.length,
        buffer: nativeBuffer(samples, sampleRate),
      });
    }
  }
}
