import { useState } from 'react';
import type { ExerciseSetup } from '../../practice/exercise/setup';
import type { ScreenProps } from '../routes';
import { Playing } from './Playing';
import { RunSummary } from './RunSummary';
import { useRun } from './useRun';

export function PracticeRunScreen({ route }: ScreenProps<'PracticeRun'>) {
  const [attempt, setAttempt] = useState(0);
  return (
    <Attempt
      key={attempt}
      setup={route.params.setup}
      onRepeat={() => setAttempt(attempt + 1)}
    />
  );
}

function Attempt({
  setup,
  onRepeat,
}: {
  setup: ExerciseSetup;
  onRepeat(): void;
}) {
  const run = useRun(setup);
  const [kept, setKept] = useState(false);
  if (run === null) {
    return null;
  }
  const { ending } = run.progress;
  return ending === null || (ending === 'stopped' && !kept) ? (
    <Playing {...run} onKeep={() => setKept(true)} />
  ) : (
    <RunSummary
      take={run.runner.take}
      interrupted={ending === 'interrupted'}
      onRepeat={onRepeat}
    />
  );
}
