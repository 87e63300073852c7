import { NativeModules } from 'react-native';
import { FakeAudioSystem } from './FakeAudioSystem';
import { setAppState } from './fakeAppState';

/** Fakes the native modules that `device/` needs. Call it before importing from there. */
export function installNativeModules() {
  const audio = new FakeAudioSystem();
  const screen = { keptAwake: false, showsSplash: true };
  const preferences = new Map<string, string>();
  Object.assign(NativeModules, {
    AudioAPIModule: audio.module,
    OPSQLite: {
      install: () => Object.assign(globalThis, { __OPSQLiteProxy: {} }),
    },
    ReactNativeKCKeepAwake: {
      activate: () => (screen.keptAwake = true),
      deactivate: () => (screen.keptAwake = false),
    },
    RNBootSplash: { hide: async () => (screen.showsSplash = false) },
    RNAsyncStorage: {
      legacy_multiGet: async (keys: string[]) =>
        keys.map(key => [key, preferences.get(key) ?? null]),
      legacy_multiSet: async (pairs: [string, string][]) =>
        pairs.forEach(([key, value]) => preferences.set(key, value)),
    },
  });
  setAppState('active');
  return { audio, screen, setAppState };
}
