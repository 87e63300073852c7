import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { WrittenNote } from '../../music/notation';
import { Fill } from '../../theme/layout';
import { useSize } from '../useSize';
import { StaffColumn, type ColumnParts } from './StaffColumn';
import type { StaffLayout } from './staffLayout';

const PLAIN: ColumnParts = {};
/** Enough to fill a phone before the list has been measured. */
const FIRST_WIDTH = 320;

interface Props {
  label: string;
  layout: StaffLayout;
  notes: readonly WrittenNote[];
  leastWidth?: number;
  /** Framed, and scrolled into view. */
  selected?: number | null;
  parts?: ColumnParts;
}

/** A staff that scrolls. Only the columns near the view exist, however long the music is. */
export function StaffColumns({
  label,
  layout,
  notes,
  leastWidth = 26,
  selected = null,
  parts = PLAIN,
}: Props) {
  const list = useRef<FlatList<WrittenNote>>(null);
  const scrolled = useRef(0);
  const animated = !useReducedMotion();
  const view = useSize();
  const width = Math.max(leastWidth, Math.floor(view.width / notes.length));

  useEffect(() => {
    if (selected === null || view.width === 0) {
      return;
    }
    const left = selected * width - scrolled.current;
    if (left < 0 || left + width > view.width) {
      list.current?.scrollToIndex({
        index: selected,
        viewPosition: 0.5,
        animated,
      });
    }
  }, [selected, width, view.width, animated]);

  return (
    <Fill onLayout={view.onLayout}>
      <FlatList
        ref={list}
        horizontal
        role={parts.tap ? 'radiogroup' : 'img'}
        accessibilityLabel={label}
        accessible={!parts.tap}
        tabIndex={parts.tap ? undefined : 0}
        data={notes}
        keyExtractor={(_, index) => String(index)}
        getItemLayout={(_, index) => ({
          index,
          length: width,
          offset: width * index,
        })}
        initialNumToRender={Math.ceil(FIRST_WIDTH / leastWidth)}
        maxToRenderPerBatch={5}
        windowSize={3}
        onScroll={({ nativeEvent }) =>
          (scrolled.current = nativeEvent.contentOffset.x)
        }
        renderItem={({ item, index }) => (
          <StaffColumn
            layout={layout}
            note={item}
            index={index}
            width={width}
            selected={index === selected}
            parts={parts}
          />
        )}
      />
    </Fill>
  );
}
