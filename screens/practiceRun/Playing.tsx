import { Button } from '../../controls/Button';
import { Page } from '../../controls/Page';
import type { ExerciseRunner, RunProgress } from '../../engines/ExerciseRunner';
import { useSettings } from '../../state/hooks';
import { Middle, Row } from '../../theme/layout';
import { exerciseTitle } from '../../wording/exercises';
import { Gauge } from '../shared/Gauge';
import { HideNeedle } from '../shared/HideNeedle';
import { Screen } from '../shared/Screen';
import { WithMicrophone } from '../shared/WithMicrophone';
import { RunReadout } from './RunReadout';
import { StopGuard } from './StopGuard';
import { Upcoming } from './Upcoming';

const NOTE_SIZE_BY_EAR = 130;

interface Props {
  runner: ExerciseRunner;
  progress: RunProgress;
  onKeep(): void;
}

export function Playing({ runner, progress, onKeep }: Props) {
  const [{ hideNeedle }] = useSettings();
  const { setup, display, settings } = runner;
  const readout = (size: number) => (
    <RunReadout
      runner={runner}
      progress={progress}
      byEar={hideNeedle}
      size={size}
    />
  );
  return (
    <Screen
      title={exerciseTitle(setup)}
      footer={
        <Row>
          {setup.mode === 'free' && (
            <Button
              label="Skip"
              icon="skip-next"
              large
              share={0}
              onPress={() => runner.skip()}
            />
          )}
          <Button
            label="Stop"
            icon="stop"
            tone="sharp"
            large
            share={0}
            onPress={() => runner.end('stopped')}
          />
        </Row>
      }
    >
      <Page>
        <Upcoming runner={runner} position={progress.position} />
        <WithMicrophone>
          {hideNeedle ? (
            <Middle $gap={0}>{readout(NOTE_SIZE_BY_EAR)}</Middle>
          ) : (
            <Gauge
              display={display}
              toleranceCents={settings.toleranceCents}
              smoothing={settings.smoothing}
            >
              {readout}
            </Gauge>
          )}
        </WithMicrophone>
        <HideNeedle />
      </Page>
      <StopGuard
        runner={runner}
        stopped={progress.ending === 'stopped'}
        onKeep={onKeep}
      />
    </Screen>
  );
}
