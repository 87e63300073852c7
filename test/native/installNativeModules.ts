import { NativeModules } from 'react-native';
import { FakeAudioSystem } from './FakeAudioSystem';
import type { FakeSqlite } from './FakeSqlite';
import { setAppState } from './fakeAppState';

/** Fakes the native modules that `device/` needs. Call it before importing from there. */
export function installNativeModules(sqlite: FakeSqlite) {
  const audio = new FakeAudioSystem();
  const screen = { keptAwake: false, showsSplash: true };
  const preferences = new Map<string, string>();
  Object.assign(globalThis, audio.globals, { __OPSQLiteProxy: sqlite });
  Object.assign(NativeModules, {
    AudioAPIModule: audio.module,
    OPSQLite: {},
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
  return { audio, sqlite, screen, setAppState };
}
