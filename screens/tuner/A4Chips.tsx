import { useState } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../controls/Button';
import { Choices, numberChoices } from '../../controls/Choices';
import { useSettings } from '../../state/hooks';
import { Row } from '../../theme/layout';
import { A4Sheet } from './A4Sheet';

const USUAL_PITCHES = [415, 440, 442, 443];

export function A4Chips() {
  const [{ a4Hz }, change] = useSettings();
  const [sheetOpen, setSheetOpen] = useState(false);
  const unusual = !USUAL_PITCHES.includes(a4Hz);
  return (
    <>
      <Row>
        <Chips>
          <Choices
            label="A4 in hertz"
            choices={numberChoices(USUAL_PITCHES)}
            value={a4Hz}
            onChange={hz => change({ a4Hz: hz })}
          />
        </Chips>
        <Button
          aria-label={`Adjust A4, now ${a4Hz} hertz`}
          icon={unusual ? undefined : 'tune'}
          label={unusual ? String(a4Hz) : 'A4'}
          selected={unusual}
          share={0}
          onPress={() => setSheetOpen(true)}
        />
      </Row>
      {sheetOpen && <A4Sheet onClose={() => setSheetOpen(false)} />}
    </>
  );
}

const Chips = styled.View`
  flex: 3.4;
`;
