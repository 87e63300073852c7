import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import styled from 'styled-components/native';
import type { WrittenNote } from '../../music/notation';
import { RADIUS } from '../../theme/layout';
import type { ColorName } from '../../theme/palettes';
import { Touchable } from '../Touchable';
import type { StaffLayout } from './staffLayout';
import { StaffLines } from './StaffLines';
import { OctaveSign, StaffNote } from './StaffNote';

/** What a staff's columns are, beyond their notes. Keep the object stable: columns are memoized. */
export interface ColumnParts {
  colorOf?(index: number): ColorName;
  /** Drawn under the note. */
  below?(index: number): ReactNode;
  tap?: { nameOf(index: number): string; onPress(index: number): void };
}

interface Props {
  layout: StaffLayout;
  note: WrittenNote;
  index: number;
  width: number;
  selected: boolean;
  parts: ColumnParts;
}

export const StaffColumn = memo(function Column({
  layout,
  note,
  index,
  width,
  selected,
  parts,
}: Props) {
  // Off centre where the column is too narrow for an accidental otherwise.
  const x = Math.max(
    width / 2,
    note.accidental === null ? 0 : 2 * layout.space,
  );
  const drawing = (
    <>
      <Svg width={width} height={layout.height}>
        <StaffLines layout={layout} width={width} />
        <StaffNote
          layout={layout}
          note={note}
          x={x}
          color={parts.colorOf?.(index) ?? 'ink'}
        />
        <OctaveSign layout={layout} note={note} x={x} />
      </Svg>
      {parts.below?.(index)}
      {selected && <Frame />}
    </>
  );
  const { tap } = parts;
  return tap ? (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={tap.nameOf(index)}
      onPress={() => tap.onPress(index)}
    >
      {drawing}
    </Touchable>
  ) : (
    <View aria-hidden>{drawing}</View>
  );
});

const Frame = styled.View`
  position: absolute;
  width: 100%;
  height: 100%;
  border: 2px solid ${({ theme }) => theme.accent};
  border-radius: ${RADIUS}px;
`;
