import { useState } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../controls/Button';
import { LargeStepper } from '../../controls/LargeStepper';
import { BPM_LIMITS } from '../../practice/metronome/settings';
import { TapTempo } from '../../practice/metronome/TapTempo';
import {
  useAppDispatch,
  useAppSelector,
  useEnginePart,
  useServices,
} from '../../state/hooks';
import { tempoChosen } from '../../state/metronome';
import { Body, Display } from '../../theme/type';

export function Tempo() {
  const dispatch = useAppDispatch();
  const [taps] = useState(() => new TapTempo());
  const chosen = useAppSelector(state => state.metronome.bpm);
  const trainer = useAppSelector(state => state.metronome.trainer);
  const sounding = useEnginePart(
    useServices().metronome,
    ({ beat }) => beat?.bpm,
  );
  const bpm = trainer.enabled ? sounding ?? trainer.startBpm : chosen;
  const choose = (tempo: number | null) =>
    tempo !== null && dispatch(tempoChosen(tempo));
  return (
    <>
      <Roomy>
        <LargeStepper
          label="Tempo"
          value={bpm}
          limits={BPM_LIMITS}
          onChange={choose}
        >
          <Display testID="bpm">{bpm}</Display>
          <Body $color="muted" $mostScale={1.25}>
            BPM
          </Body>
        </LargeStepper>
      </Roomy>
      <Button
        label="Tap tempo"
        icon="gesture-tap"
        onPress={() => choose(taps.tap(Date.now()))}
      />
    </>
  );
}

const Roomy = styled.View`
  flex-grow: 1;
  justify-content: center;
`;
