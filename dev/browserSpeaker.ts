import { foreground } from '../device/foreground';
import { LeasedSpeaker } from '../device/LeasedSpeaker';
import type { Speaker } from '../ports';

export function createBrowserSpeaker(): Speaker {
  return new LeasedSpeaker(
    {
      createContext: () => new AudioContext(),
      resume: context => context.resume(),
      async decode(context, asset) {
        const response = await fetch(String(asset));
        return context.decodeAudioData(await response.arrayBuffer());
      },
    },
    foreground,
  );
}
