import { createNanoEvents } from 'nanoevents';
import { FakeSpeaker } from './fakes/FakeSpeaker';

/** What an engine that makes sound needs, on fake timers. */
export function soundPorts(sampleRate?: number) {
  jest.useFakeTimers();
  const events = createNanoEvents();
  let active = true;
  return {
    speaker: new FakeSpeaker(sampleRate),
    foreground: {
      isActive: () => active,
      subscribe: listener => events.on('change', listener),
      set(next: boolean) {
        active = next;
        events.emit('change', next);
      },
    },
  };
}

export function passSeconds(seconds: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(Math.round(seconds * 1000));
}
