import { delay } from 'es-toolkit';
import { AudioContext } from 'react-native-audio-api';
import { type AudioSession, SAMPLE_RATE } from './AudioSession';
import { foreground } from './foreground';
import { LeasedSpeaker } from './LeasedSpeaker';

const START_POLL_MS = 5;
const START_POLLS = 200;

// On Android `resume` resolves while the stream is still starting. Its clock
// stands until it has, and a second `resume` in that time can fail.
async function resumeUntilRunning(context: AudioContext) {
  await context.resume();
  for (let polls = 0; context.state !== 'running'; polls++) {
    if (polls === START_POLLS) {
      throw new Error('The sound output did not start.');
    }
    await delay(START_POLL_MS);
  }
}

export function createPhoneSpeaker(session: AudioSession) {
  const speaker = new LeasedSpeaker(
    {
      createContext: () => new AudioContext({ sampleRate: SAMPLE_RATE }),
      resume: resumeUntilRunning,
      decode: (context, asset) => context.decodeAudioData(asset),
      turn: {
        take: () => session.join('speaker'),
        giveBack: () => session.leave('speaker'),
      },
    },
    foreground,
  );
  session.onInterruption(() => speaker.reportInterruption());
  return speaker;
}
