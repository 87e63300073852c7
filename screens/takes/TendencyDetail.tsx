import styled from 'styled-components/native';
import { reachFor, type BarScale } from '../../controls/CentsBar';
import { spellWithoutKey } from '../../music/spelling';
import type { Tendency } from '../../practice/takes/tendencies';
import { Row, Stack } from '../../theme/layout';
import { Caption, Label, Legend, scaled } from '../../theme/type';
import { dayAndMonth } from '../../wording/dates';
import { signed } from '../../wording/figures';
import { writtenNote } from '../../wording/notes';
import { chromaName, leanText } from '../../wording/tendencies';
import { LeanBar } from './LeanBar';

export function TendencyDetail({
  tendency,
  scale,
}: {
  tendency: Tendency;
  scale: BarScale;
}) {
  const { chroma, count, byOctave, overTime } = tendency;
  const name = chromaName(chroma);
  if (count === 0) {
    return <Caption>No {name} in these takes yet.</Caption>;
  }
  const reach = reachFor(overTime.map(({ cents }) => cents));
  return (
    <Stack $gap={4}>
      <Label role="heading">{name} by octave</Label>
      {byOctave.map(lean => (
        <Row key={lean.midi} accessible>
          <Pitch $color="ink">{writtenNote(spellWithoutKey(lean.midi))}</Pitch>
          <Caption>{leanText(lean)}</Caption>
        </Row>
      ))}
      <Spaced role="heading">{name} over time</Spaced>
      <Row $gap={0}>
        {overTime.map(lean => (
          <Period
            key={lean.from}
            accessible
            role="img"
            aria-label={`From ${dayAndMonth(lean.from)}, ${leanText(lean)}`}
          >
            <LeanBar lean={lean} scale={{ ...scale, reach, height: 56 }} />
            <Legend $color="ink">
              {lean.cents === null ? '—' : signed(lean.cents)}
            </Legend>
            <Legend>{dayAndMonth(lean.from)}</Legend>
          </Period>
        ))}
      </Row>
    </Stack>
  );
}

const Pitch = styled(Caption)`
  flex-shrink: 0;
  width: ${({ theme }) => scaled(theme, 32)}px;
`;

const Spaced = styled(Label)`
  margin-top: 8px;
`;

const Period = styled.View`
  flex: 1;
  align-items: center;
`;
