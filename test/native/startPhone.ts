import type * as ReactNative from 'react-native';
import type * as PhonePorts from '../../device/phonePorts';
import { FakeSqlite } from './FakeSqlite';
import type * as Fakes from './installNativeModules';

// Each audio context asks for a second JavaScript runtime, which only a phone has.
jest.mock('react-native-worklets', () => ({ createWorkletRuntime() {} }));

export const PLATFORMS = ['ios', 'android'] as const;

/** The real phone ports over fresh native fakes, with Jest's timers faked. */
export function startPhone(
  platform: (typeof PLATFORMS)[number],
  moreNativeModules: object = {},
) {
  jest.resetModules();
  jest.useFakeTimers();
  const reactNative: typeof ReactNative = require('react-native');
  reactNative.Platform.OS = platform;
  Object.assign(reactNative.NativeModules, moreNativeModules);
  const fakes: typeof Fakes = require('./installNativeModules');
  const native = fakes.installNativeModules(new FakeSqlite());
  const device: typeof PhonePorts = require('../../device/phonePorts');
  return { ...native, ...device.createPhonePorts(), reactNative };
}

/** Lets the short time pass that native calls take. */
export async function settled<Result>(work?: Promise<Result>) {
  const [result] = await Promise.all([
    work,
    jest.advanceTimersByTimeAsync(100),
  ]);
  return result as Result;
}
