import { useLayoutEffect, useState } from 'react';
import { ExerciseRunner } from '../../engines/ExerciseRunner';
import { ReadingAnnouncer } from '../../engines/ReadingAnnouncer';
import type { ExerciseSetup } from '../../practice/exercise/setup';
import { useAppSelector, useServices } from '../../state/hooks';
import { selectSettings } from '../../state/plan';
import { runLeft, runProgressed, runStarted } from '../../state/run';

/** Runs the exercise once, from when the caller mounts. */
export function useRun(setup: ExerciseSetup) {
  const services = useServices();
  const progress = useAppSelector(state => state.run.progress);
  const [runner, setRunner] = useState<ExerciseRunner | null>(null);

  useLayoutEffect(() => {
    const { dispatch, getState } = services.store;
    dispatch(runStarted(setup));
    const announcer = new ReadingAnnouncer(
      services.ports.screenReader,
      () => getState().settings.hideNeedle,
    );
    const started = new ExerciseRunner(
      { ...services, announcer },
      setup,
      selectSettings(getState()),
      change => dispatch(runProgressed(change)),
    );
    setRunner(started);
    started.start();
    return () => {
      started.end('interrupted');
      dispatch(runLeft());
    };
  }, [services, setup]);

  return runner && progress && { runner, progress };
}
