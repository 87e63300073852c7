import { useMemo } from 'react';
import styled, { useTheme } from 'styled-components/native';
import type { ColumnParts } from '../../controls/staff/StaffColumn';
import { StaffColumns } from '../../controls/staff/StaffColumns';
import { StaffHead } from '../../controls/staff/StaffHead';
import { melodyOnStaff, yOfStep } from '../../controls/staff/staffLayout';
import { StaffPanel } from '../../controls/staff/StaffPanel';
import { distinctPitches, type Spot } from '../../music/fingerboard';
import type { Key } from '../../music/key';
import { Pinned, Row, Surface, TOUCH_SIZE } from '../../theme/layout';
import { Caption, Heading, scaled } from '../../theme/type';
import { selectionText } from '../../wording/fingering';
import { spokenNote, writtenNote } from '../../wording/notes';
import { useSpoken } from '../shared/useSpoken';
import type { Selection } from './useExploring';

interface Props {
  spots: readonly Spot[];
  inKey: Key | null;
  selection: Selection;
  pairing: boolean;
  onChoose(spot: Spot): void;
}

/** What is chosen, then a bar line, then every note of the position to tap. */
export function PositionStaff({
  spots,
  inKey,
  selection: { sounded, lit },
  pairing,
  onChoose,
}: Props) {
  const space = useTheme().isCompact ? 6 : 7;
  const { pitches, staff, parts } = useMemo(() => {
    const offered = distinctPitches(spots);
    const tap: ColumnParts['tap'] = {
      nameOf: index => spokenNote(offered[index].spelling),
      onPress: index => onChoose(offered[index]),
    };
    return {
      pitches: offered,
      staff: melodyOnStaff(
        offered.map(({ spelling }) => spelling),
        inKey,
        space,
      ),
      parts: { tap },
    };
  }, [spots, inKey, space, onChoose]);
  const selected =
    sounded.length === 1
      ? pitches.findIndex(({ midi }) => midi === sounded[0].midi)
      : null;
  const words = selectionText(sounded, lit, pairing);
  useSpoken(sounded.length > 0 && words);
  return (
    <Pinned>
      <Surface>
        <Staff>
          <StaffHead
            layout={staff.layout}
            chord={sounded.map(({ spelling }) => spelling)}
          />
          <BarLine $top={yOfStep(staff.layout, 8)} $height={4 * space} />
          <StaffColumns
            label="Notes on the staff"
            {...staff}
            leastWidth={TOUCH_SIZE}
            selected={selected}
            parts={parts}
          />
        </Staff>
        <Words testID="selection" accessible>
          {sounded.length > 0 && (
            <Name $mostScale={1.2}>
              {sounded.map(({ spelling }) => writtenNote(spelling)).join(' + ')}
            </Name>
          )}
          <Caption $mostScale={1.2}>{words}</Caption>
        </Words>
      </Surface>
    </Pinned>
  );
}

const Staff = styled(StaffPanel)`
  padding: 0 8px;
`;

const BarLine = styled.View<{ $top: number; $height: number }>`
  width: 2px;
  margin-right: 10px;
  margin-top: ${({ $top }) => $top}px;
  height: ${({ $height }) => $height}px;
  background-color: ${({ theme }) => theme.muted};
`;

/** Always room for two lines, so that the fingerboard never moves under a finger. */
const Words = styled(Row)`
  min-height: ${({ theme }) => scaled(theme, 40, 1.2)}px;
  padding: 0 12px 2px;
`;

const Name = styled(Heading)`
  flex-shrink: 0;
`;
