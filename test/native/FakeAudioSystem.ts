import { Platform } from 'react-native';
import type { PermissionStatus } from 'react-native-audio-api';
import { FakeOutput } from './FakeOutput';
import { FakeRecorder } from './FakeRecorder';
import { setAppState } from './fakeAppState';
import { nativeBuffer } from './nativeBuffer';

type Listener = (event: object) => void;

/**
 * The native half of react-native-audio-api, as its source behaves. The
 * library's own JavaScript runs on top of it.
 */
export class FakeAudioSystem {
  permission: 'unasked' | 'granted' | 'refused' = 'granted';
  /** What the player does at the prompt. Only Android's can be dismissed. */
  answer: 'granted' | 'refused' | 'dismissed' = 'granted';
  hasMicrophone = true;
  inCall = false;
  sessionActive = false;
  sessionOptions = {
    category: 'playback',
    mode: 'default',
    options: [] as string[],
  };
  /** On Android, the audio focus that the app holds. */
  observing: string | null = null;
  readonly recorder = new FakeRecorder(this);
  readonly outputs: FakeOutput[] = [];
  private readonly listeners = new Map<string, [string, Listener]>();
  private nextId = 1;

  readonly globals = {
    createAudioRecorder: () => this.recorder,
    createAudioContext: (sampleRate: number) => {
      const output = new FakeOutput(sampleRate, this);
      this.outputs.push(output);
      return output;
    },
    createAudioBuffer: (_channels: number, length: number, rate: number) =>
      nativeBuffer(new Float32Array(length), rate),
    createAudioDecoder: () => ({
      // With no rate asked for, a file keeps its own.
      decodeWithFilePath: async (_path: string, rate: number) =>
        nativeBuffer(new Float32Array(1), rate || 44_100),
    }),
    AudioEventEmitter: {
      addAudioEventListener: (name: string, listener: Listener) => {
        const id = String(this.nextId++);
        this.listeners.set(id, [name, listener]);
        return id;
      },
      removeAudioEventListener: (_name: string, id: string) =>
        this.listeners.delete(id),
    },
  };

  readonly module = {
    install: () => true,
    setAudioSessionOptions: (
      category: string,
      mode: string,
      options: string[],
    ) => {
      this.sessionOptions = { category, mode, options };
    },
    setAudioSessionActivity: (active: boolean) => this.setActive(active),
    observeAudioInterruptions: (focus: string, enabled: boolean) => {
      this.observing = enabled ? focus : null;
    },
    checkRecordingPermissions: async () => this.check(),
    requestRecordingPermissions: () => this.prompt(),
    getDevicesInfo: async () => ({
      availableInputs: this.hasMicrophone ? [{ id: 'built-in' }] : [],
    }),
  };

  listener(id: string | null) {
    return id === null ? undefined : this.listeners.get(id)?.[1];
  }

  /** iOS stops both directions itself. Android only tells whoever holds the focus. */
  beginCall() {
    this.inCall = true;
    if (Platform.OS === 'ios') {
      this.sessionActive = false;
      this.recorder.stall();
      this.outputs.forEach(output => output.halt());
    }
    for (const [name, listener] of [...this.listeners.values()]) {
      if (name === 'interruption' && this.observing) {
        listener({ type: 'began', shouldResume: false });
      }
    }
  }

  /** No event, since neither system promises one. */
  endCall() {
    this.inCall = false;
  }

  private async setActive(active: boolean) {
    if (Platform.OS === 'android') {
      return;
    }
    if (active && this.inCall) {
      throw new Error('Failed to set audio session active state');
    }
    // It runs on a concurrent queue, so a later call can overtake a deactivation.
    if (!active) {
      await new Promise(resolve => setTimeout(resolve, 20));
      await this.recorder.stop();
      this.outputs.forEach(output => output.halt());
    }
    this.sessionActive = active;
  }

  private check(): PermissionStatus {
    if (this.permission === 'granted') {
      return 'Granted';
    }
    // Android gives a permanent refusal the same word as never having asked.
    return this.permission === 'refused' && Platform.OS === 'ios'
      ? 'Denied'
      : 'Undetermined';
  }

  private async prompt(): Promise<PermissionStatus> {
    if (this.permission === 'unasked') {
      setAppState(Platform.OS === 'android' ? 'background' : 'inactive');
      await new Promise(resolve => setTimeout(resolve, 20));
      setAppState('active');
      if (this.answer === 'dismissed') {
        return 'Undetermined';
      }
      this.permission = this.answer;
    }
    return this.permission === 'granted' ? 'Granted' : 'Denied';
  }
}
