import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RunProgress } from '../engines/ExerciseRunner';
import type { ExerciseSetup } from '../practice/exercise/setup';

interface RunState {
  lastSetup: ExerciseSetup | null;
  /** Null unless a run or its summary is on screen. */
  progress: RunProgress | null;
}

export const runSlice = createSlice({
  name: 'run',
  initialState: { lastSetup: null, progress: null } as RunState,
  reducers: {
    lastSetupLoaded(run, { payload }: PayloadAction<ExerciseSetup>) {
      run.lastSetup = payload;
    },
    runStarted: (
      _,
      { payload: setup }: PayloadAction<ExerciseSetup>,
    ): RunState => ({
      lastSetup: setup,
      progress: {
        position: 0,
        cue: setup.mode === 'tempo' ? { kind: 'ready' } : null,
        ending: null,
      },
    }),
    runProgressed(
      { progress },
      { payload }: PayloadAction<Partial<RunProgress>>,
    ) {
      Object.assign(progress ?? {}, payload);
    },
    runLeft(run) {
      run.progress = null;
    },
  },
});

export const { lastSetupLoaded, runStarted, runProgressed, runLeft } =
  runSlice.actions;
