import { memo, useMemo } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { CentsBar, reachFor } from '../../controls/CentsBar';
import type { ColumnParts } from '../../controls/staff/StaffColumn';
import { StaffColumns } from '../../controls/staff/StaffColumns';
import { StaffHead } from '../../controls/staff/StaffHead';
import { melodyOnStaff } from '../../controls/staff/staffLayout';
import { StaffPanel } from '../../controls/staff/StaffPanel';
import { keyOf } from '../../practice/exercise/setup';
import { isJudgedByLanding, judgedCents } from '../../practice/takes/review';
import type { Take } from '../../practice/takes/take';
import { verdictOf } from '../../practice/verdict';
import { Surface } from '../../theme/layout';
import { Legend } from '../../theme/type';
import { dotted, signed } from '../../wording/figures';
import { spokenChartNote } from '../../wording/takeNotes';

const BARS_HEIGHT = 88;
const BARS_MARGIN = 9;

interface Props {
  take: Take;
  previous: Take | null;
  selected: number | null;
  onSelect(index: number): void;
}

function chartOf(
  take: Take,
  previous: Take | null,
  onPress: (index: number) => void,
) {
  const { notes, toleranceCents } = take;
  const centsOf = (which: Take | null) =>
    which?.notes.map(note => judgedCents(note, which)) ?? [];
  const [cents, earlier] = [centsOf(take), centsOf(previous)];
  const scale = {
    height: BARS_HEIGHT,
    barWidth: 12,
    reach: reachFor(cents),
    toleranceCents,
    band: true,
  };
  const parts: ColumnParts = {
    colorOf(index) {
      const value = cents[index];
      return value === null ? 'outline' : verdictOf(value, toleranceCents);
    },
    below: index => (
      <Bars
        $startsRound={
          index > 0 && notes[index].round !== notes[index - 1].round
        }
      >
        <CentsBar
          scale={scale}
          cents={cents[index]}
          earlierCents={earlier[index]}
        />
      </Bars>
    ),
    tap: { nameOf: index => spokenChartNote(notes[index], take), onPress },
  };
  const staff = melodyOnStaff(
    notes.map(({ spelling }) => spelling),
    take.setup && keyOf(take.setup),
  );
  return { staff, parts, reach: scale.reach };
}

/** Each note on the staff, over the bar of its cents. */
export const TakeChart = memo(function Chart({
  take,
  previous,
  selected,
  onSelect,
}: Props) {
  const { staff, parts, reach } = useMemo(
    () => chartOf(take, previous, onSelect),
    [take, previous, onSelect],
  );
  const key = dotted(
    isJudgedByLanding(take) && 'Bars: landings',
    previous && 'Grey lines: last take',
  );
  return (
    <Surface>
      <StaffPanel>
        <View aria-hidden>
          <StaffHead layout={staff.layout} leastWidth={38} />
          <Axis>
            {[reach, 0, -reach].map(mark => (
              <Legend key={mark} $align="right">
                {signed(mark)}
              </Legend>
            ))}
          </Axis>
        </View>
        <StaffColumns
          label="Chart of each note's cents"
          {...staff}
          selected={selected}
          parts={parts}
        />
      </StaffPanel>
      {key !== '' && <Key $align="right">{key}</Key>}
    </Surface>
  );
});

const Bars = styled.View<{ $startsRound: boolean }>`
  margin: ${BARS_MARGIN}px 0;
  border-left-width: ${({ $startsRound }) => Number($startsRound)}px;
  border-color: ${({ theme }) => theme.outline};
`;

const Axis = styled.View`
  height: ${BARS_HEIGHT + 2 * BARS_MARGIN}px;
  justify-content: space-between;
  padding-right: 6px;
`;

const Key = styled(Legend)`
  padding: 0 8px 6px;
`;
