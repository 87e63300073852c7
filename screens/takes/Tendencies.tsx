import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { reachFor } from '../../controls/CentsBar';
import { Touchable } from '../../controls/Touchable';
import { TENDENCY_DAYS } from '../../practice/takes/tendencies';
import { useSettings } from '../../state/hooks';
import type { TakeHistory } from '../../storage/takeHistory';
import { Panel, RADIUS, Row } from '../../theme/layout';
import { Caption, Heading, Legend } from '../../theme/type';
import { counted, dotted } from '../../wording/figures';
import { aloud } from '../../wording/notes';
import { chromaName, leanText } from '../../wording/tendencies';
import { LeanBar } from './LeanBar';
import { TendencyDetail } from './TendencyDetail';

interface Props {
  history: TakeHistory;
  /** The player sees only the latest takes, and these are of those alone. */
  capped: boolean;
}

export function Tendencies({
  history: { tendencies, takes, total },
  capped,
}: Props) {
  const [{ toleranceCents }] = useSettings();
  const [chosen, setChosen] = useState<number | null>(null);
  const reach = reachFor(tendencies.map(({ cents }) => cents));
  const scale = { height: 76, barWidth: 14, reach, toleranceCents, band: true };
  const span =
    capped && total > takes.length
      ? `Latest ${takes.length} takes`
      : `Last ${TENDENCY_DAYS} days`;
  return (
    <Panel>
      <View>
        <Heading role="heading">Your tendencies</Heading>
        <Caption>
          {dotted(
            span,
            counted(
              sumBy(tendencies, ({ count }) => count),
              'note',
            ),
          )}
        </Caption>
      </View>
      <Row $gap={0}>
        {tendencies.map((tendency, chroma) => (
          <Column
            key={chroma}
            aria-label={aloud(`${chromaName(chroma)}, ${leanText(tendency)}`)}
            aria-expanded={chroma === chosen}
            $chosen={chroma === chosen}
            onPress={() => setChosen(chroma === chosen ? null : chroma)}
          >
            <LeanBar lean={tendency} scale={scale} />
            <Legend $color={chroma === chosen ? 'ink' : 'muted'}>
              {chromaName(chroma)}
            </Legend>
          </Column>
        ))}
      </Row>
      {tendencies.some(({ cents }) => cents === null) && (
        <Legend aria-hidden>A ring means too few notes to tell.</Legend>
      )}
      {chosen !== null && (
        <TendencyDetail tendency={tendencies[chosen]} scale={scale} />
      )}
    </Panel>
  );
}

const Column = styled(Touchable)<{ $chosen: boolean }>`
  flex: 1;
  align-items: center;
  gap: 4px;
  padding: 4px 0;
  border-radius: ${RADIUS}px;
  background-color: ${({ theme, $chosen }) =>
    $chosen ? theme.rule : 'transparent'};
`;
