import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import { AudioManager, type SessionOptions } from 'react-native-audio-api';
import { createQueue } from './createQueue';

/**
 * Nearly every phone's own rate. The library converts where it is not, and
 * refuses buffers at the 192 kHz that some USB outputs would choose.
 */
export const SAMPLE_RATE = 48_000;

const IOS_SESSION: SessionOptions = {
  iosCategory: 'playAndRecord',
  // 'measurement' processes the input less, but makes the speaker very quiet.
  iosMode: 'default',
  // No 'allowBluetoothHFP': it moves the input to a telephone-quality headset.
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
};

type Member = 'microphone' | 'speaker';

/** The app's one claim on the phone's audio, held while either direction needs it. */
export class AudioSession {
  private readonly members = new Set<Member>();
  private readonly inOrder = createQueue();
  private observing = false;

  constructor() {
    AudioManager.setAudioSessionOptions(IOS_SESSION);
  }

  /** Rejects when iOS keeps the audio for something else, such as a call. */
  join(member: Member): Promise<void> {
    return this.inOrder(async () => {
      if (!this.members.has(member)) {
        await AudioManager.setAudioSessionActivity(true);
        this.members.add(member);
        this.updateObserving();
      }
    });
  }

  leave(member: Member): Promise<void> {
    return this.inOrder(async () => {
      const wasLast = this.members.delete(member) && this.members.size === 0;
      this.updateObserving();
      if (wasLast) {
        // A refusal only delays other apps, and the next join activates anyway.
        await AudioManager.setAudioSessionActivity(false).catch(noop);
      }
    });
  }

  onInterruption(listener: () => void) {
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') {
        listener();
      }
    });
  }

  // On Android, to observe is to hold the audio focus, which pauses other apps.
  // We hold it only to sound, and as a transient one, so that they carry on after.
  private updateObserving() {
    const wanted =
      Platform.OS === 'android'
        ? this.members.has('speaker')
        : this.members.size > 0;
    if (wanted !== this.observing) {
      this.observing = wanted;
      AudioManager.observeAudioInterruptions(wanted && 'gainTransient');
    }
  }
}
