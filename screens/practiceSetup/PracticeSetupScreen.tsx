import { useDeferredValue, useState } from 'react';
import { useTheme } from 'styled-components/native';
import { Button } from '../../controls/Button';
import { Page } from '../../controls/Page';
import { rangeProblem } from '../../practice/exercise/sequence';
import {
  changeSetup,
  DEFAULT_SETUP,
  type SetupChoices,
} from '../../practice/exercise/setup';
import { useAppSelector } from '../../state/hooks';
import { Pinned } from '../../theme/layout';
import { Caption } from '../../theme/type';
import { RANGE_PROBLEMS } from '../../wording/exercises';
import type { ScreenProps } from '../routes';
import { Screen } from '../shared/Screen';
import { ToleranceStepper } from '../shared/ToleranceStepper';
import { useGate } from '../shared/useGate';
import { useSpoken } from '../shared/useSpoken';
import { ExercisePreview } from './ExercisePreview';
import { NoteFields } from './NoteFields';
import { PaceFields } from './PaceFields';

export function PracticeSetupScreen({
  navigation,
}: ScreenProps<'PracticeSetup'>) {
  const gate = useGate('practice');
  const { isCompact, textScale } = useTheme();
  const last = useAppSelector(state => state.run.lastSetup);
  const [setup, setSetup] = useState(DEFAULT_SETUP);
  const change = (choices: Partial<SetupChoices>) =>
    setSetup(changeSetup(setup, choices));
  const problem = rangeProblem(setup);
  useSpoken(problem && RANGE_PROBLEMS[problem]);
  const preview = <ExercisePreview setup={useDeferredValue(setup)} />;
  const roomToPin = !isCompact && textScale < 1.3;
  return (
    <Screen
      title="Practice"
      footer={
        <>
          {problem && (
            <Caption $color="sharp" $align="center" $mostScale={1.4}>
              {RANGE_PROBLEMS[problem]}
            </Caption>
          )}
          <Button
            large
            tone="accent"
            icon="play"
            label="Start Practice"
            disabled={problem !== null}
            locked={gate.locked}
            onPress={() =>
              gate.pass(() => navigation.navigate('PracticeRun', { setup }))
            }
          />
        </>
      }
    >
      {roomToPin && <Pinned>{preview}</Pinned>}
      <Page gap={16}>
        {!roomToPin && preview}
        <Button
          label="Repeat last"
          icon="history"
          disabled={last === null}
          onPress={() => last && setSetup(last)}
        />
        <NoteFields setup={setup} change={change} />
        <PaceFields setup={setup} change={change} />
        <ToleranceStepper />
        <Caption>
          5 cents is strict. If you are starting out, try 10 or 15.
        </Caption>
      </Page>
    </Screen>
  );
}
