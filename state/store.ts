import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { entitlementSlice } from './entitlement';
import { metronomeSlice } from './metronome';
import { noticeSlice } from './notice';
import { runSlice } from './run';
import { settingsSlice } from './settings';

export function createStore() {
  return configureStore({
    reducer: combineSlices(
      settingsSlice,
      metronomeSlice,
      entitlementSlice,
      runSlice,
      noticeSlice,
    ),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<AppStore['getState']>;
