import { AppState, type AppStateStatus } from 'react-native';

/** Drives the mock that React Native's Jest preset puts in place of AppState. */
export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  for (const [type, listener] of jest.mocked(AppState.addEventListener).mock
    .calls) {
    if (type === 'change') {
      listener(state);
    }
  }
}
