import styled from 'styled-components/native';
import { Button } from '../../controls/Button';
import { Choices, numberChoices } from '../../controls/Choices';
import { FieldLine } from '../../controls/FieldLine';
import { Page } from '../../controls/Page';
import { Stepper } from '../../controls/Stepper';
import { BEAT_LIMITS, SUBDIVISIONS } from '../../practice/metronome/settings';
import {
  useAppDispatch,
  useAppSelector,
  useEnginePart,
  useServices,
} from '../../state/hooks';
import { metronomeChanged } from '../../state/metronome';
import { Screen } from '../shared/Screen';
import { Beats } from './Beats';
import { QuietCount } from './QuietCount';
import { Tempo } from './Tempo';
import { TempoTrainer } from './TempoTrainer';

export function MetronomeScreen() {
  const dispatch = useAppDispatch();
  const beats = useAppSelector(state => state.metronome.beatsPerBar);
  const clicks = useAppSelector(state => state.metronome.subdivision);
  return (
    <Screen title="Metronome" footer={<StartStop />}>
      <Page>
        <Beats />
        <Tempo />
        <Stepper
          label="Beats per bar"
          value={beats}
          limits={BEAT_LIMITS}
          onChange={beatsPerBar => dispatch(metronomeChanged({ beatsPerBar }))}
        />
        <FieldLine label="Subdivision">
          <Subdivisions>
            <Choices
              label="Subdivision"
              choices={numberChoices(SUBDIVISIONS)}
              value={clicks}
              onChange={subdivision =>
                dispatch(metronomeChanged({ subdivision }))
              }
            />
          </Subdivisions>
        </FieldLine>
        <TempoTrainer />
        <QuietCount />
      </Page>
    </Screen>
  );
}

function StartStop() {
  const { metronome, store } = useServices();
  const running = useEnginePart(metronome, state => state.running);
  return (
    <Button
      large
      tone="accent"
      icon={running ? 'stop' : 'play'}
      label={running ? 'Stop' : 'Start'}
      onPress={() =>
        running ? metronome.stop() : metronome.start(store.getState().metronome)
      }
    />
  );
}

const Subdivisions = styled.View`
  flex: 1 1 190px;
  max-width: 280px;
`;
