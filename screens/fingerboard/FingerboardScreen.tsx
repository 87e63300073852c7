import { useDeferredValue, useState } from 'react';
import { Button } from '../../controls/Button';
import { Choices, choicesOf } from '../../controls/Choices';
import { Fingerboard } from '../../controls/fingerboard/Fingerboard';
import { Page } from '../../controls/Page';
import type { Position } from '../../music/fingerboard';
import type { Key } from '../../music/key';
import { PRO_FEATURES } from '../../practice/pro/features';
import { useSettings } from '../../state/hooks';
import { Row } from '../../theme/layout';
import { POSITION_CHOICES } from '../../wording/fingering';
import { SOUND_LABELS } from '../../wording/settings';
import { Screen } from '../shared/Screen';
import { useGate } from '../shared/useGate';
import { KeyPicker } from './KeyPicker';
import { PositionStaff } from './PositionStaff';
import { useExploring } from './useExploring';

const FREE_POSITION = PRO_FEATURES.positions.free;

export function FingerboardScreen() {
  const [{ sound }, change] = useSettings();
  const positions = useGate('positions');
  const keys = useGate('keys');
  const [chosenPosition, setPosition] = useState<Position>(1);
  const [chosenKey, setKey] = useState<Key | null>(null);
  const [pairing, setPairing] = useState(false);
  const position = positions.allowed ? chosenPosition : FREE_POSITION;
  const key = keys.allowed ? chosenKey : null;
  const drawnKey = useDeferredValue(key);
  const { spots, selection, chooseSpot, choosePitch } = useExploring(
    useDeferredValue(position),
    drawnKey,
    pairing,
  );
  return (
    <Screen title="Fingerboard">
      <PositionStaff
        spots={spots}
        inKey={drawnKey}
        selection={selection}
        pairing={pairing}
        onChoose={choosePitch}
      />
      <Page>
        <Choices
          label="Position"
          value={position}
          {...positions.choices(POSITION_CHOICES, FREE_POSITION, setPosition)}
        />
        <Fingerboard
          spots={spots}
          fillOf={spot => (selection.lit.includes(spot) ? 'accent' : null)}
          onPress={chooseSpot}
        />
        <Row>
          <KeyPicker chosen={key} onChange={setKey} />
          <Button
            role="switch"
            aria-checked={pairing}
            label="Double stop"
            selected={pairing}
            share={0}
            onPress={() => setPairing(!pairing)}
          />
        </Row>
        <Choices
          label="Sound"
          choices={choicesOf(SOUND_LABELS)}
          value={sound}
          onChange={value => change({ sound: value })}
        />
      </Page>
    </Screen>
  );
}
