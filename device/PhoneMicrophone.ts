import { Platform } from 'react-native';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import type { Microphone, MicrophoneProblem, MicrophoneSink } from '../ports';
import { type AudioSession, SAMPLE_RATE } from './AudioSession';
import { stayInFrontDuring } from './foreground';
import { RateWatch } from './RateWatch';

// React Native has this monotonic clock, but its types leave it out.
declare const performance: { now(): number };

/** About 11 ms. It divides the 1,024 frames that iOS delivers at a time, so none wait over. */
const BUFFER_LENGTH = 512;

/** Live buffers only: the recorder opens no file unless it is asked to. */
export class PhoneMicrophone implements Microphone {
  private readonly recorder = new AudioRecorder();
  private sink: MicrophoneSink | null = null;

  constructor(
    private readonly session: AudioSession,
    private readonly onEngineRestart: () => void,
  ) {
    // An interruption on Android takes the output only.
    if (Platform.OS === 'ios') {
      session.onInterruption(() => this.lose());
    }
  }

  async hasPermission() {
    return (await AudioManager.checkRecordingPermissions()) === 'Granted';
  }

  async requestPermission() {
    const answer = await stayInFrontDuring(() =>
      AudioManager.requestRecordingPermissions(),
    );
    return answer === 'Granted';
  }

  async start(sink: MicrophoneSink): Promise<MicrophoneProblem | null> {
    if (!(await this.hasPermission())) {
      return 'denied';
    }
    try {
      await this.session.join('microphone');
    } catch {
      return 'busy';
    }
    if (await this.record(sink)) {
      this.reportRestart();
      return null;
    }
    const { availableInputs } = await AudioManager.getDevicesInfo();
    await this.stop();
    return availableInputs.length === 0 ? 'missing' : 'busy';
  }

  async stop() {
    this.sink = null;
    // It resolves with an error only when the recorder had stopped already.
    await this.recorder.stop();
    this.recorder.clearOnAudioReady();
    this.recorder.clearOnError();
    this.reportRestart();
    await this.session.leave('microphone');
  }

  /** The library's failures are values: none of these calls throws or rejects. */
  private async record(sink: MicrophoneSink) {
    const rate = new RateWatch(performance.now());
    this.sink = sink;
    this.recorder.onError(() => this.lose());
    const subscribed = this.recorder.onAudioReady(
      { sampleRate: SAMPLE_RATE, bufferLength: BUFFER_LENGTH, channelCount: 1 },
      ({ buffer }) => {
        // When its input device changes, Android's recorder keeps the old
        // device's rate converter and says nothing, so every pitch shifts.
        if (
          Platform.OS === 'android' &&
          rate.isWrongAfter(buffer.duration * 1000, performance.now())
        ) {
          this.lose();
        }
        this.sink?.onSamples(buffer.getChannelData(0), buffer.sampleRate);
      },
    );
    return (
      subscribed.status === 'success' &&
      (await this.recorder.start()).status === 'success'
    );
  }

  private lose() {
    const { sink } = this;
    this.sink = null;
    sink?.onLost();
  }

  /** iOS has one engine for both directions, and restarts it to add or drop the input. */
  private reportRestart() {
    if (Platform.OS === 'ios') {
      this.onEngineRestart();
    }
  }
}
