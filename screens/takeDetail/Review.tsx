import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { Explainer } from '../../controls/Explainer';
import { useSize } from '../../controls/useSize';
import type { Take } from '../../practice/takes/take';
import { pageColumn } from '../../theme/layout';
import { Caption } from '../../theme/type';
import { CENTS, LANDING, VIBRATO } from '../../wording/explanations';
import { takeStandard } from '../../wording/takes';
import { TakeChart } from '../shared/TakeChart';
import { TakeVerdict } from '../shared/TakeVerdict';
import { NoteDetail } from './NoteDetail';
import { NoteRow, RoundHeading, rowHeight, TableHeading } from './NoteTable';
import { offsetsOf, reviewLines, type ReviewLine } from './reviewLines';

const CHART_LINE = 1;
/** The chart stays in view only where it leaves this much for an unfolded note. */
const TABLE_ROOM = 260;

interface Props {
  take: Take;
  previous: Take | null;
  /** The note that is selected at first. */
  opensOn?: number;
}

/** The chart and the table, with one selected note between them. */
export function Review({ take, previous, opensOn }: Props) {
  const [selected, setSelected] = useState(opensOn ?? null);
  const toggle = useCallback(
    (index: number) => setSelected(was => (was === index ? null : index)),
    [],
  );
  const lines = useMemo(() => reviewLines(take), [take]);
  const list = useRef<FlatList<ReviewLine>>(null);
  const scrolled = useRef(0);
  const animated = !useReducedMotion();
  const row = rowHeight(useTheme());
  const view = useSize();
  const blocks = { verdict: useSize(), chart: useSize() };
  const detail = useSize();

  const selectedLine =
    selected === null ? -1 : lines.indexOf(take.notes[selected]);
  const offsets = offsetsOf(
    lines.map((line, index) =>
      typeof line === 'string'
        ? blocks[line].height
        : row + (index === selectedLine ? detail.height : 0),
    ),
  );
  const sticky = view.height - blocks.chart.height >= TABLE_ROOM;
  // The selected note is wholly in view between these two scroll positions.
  const least = offsets[selectedLine + 1] - view.height;
  const most = offsets[selectedLine] - (sticky ? blocks.chart.height : 0);

  useEffect(() => {
    if (selected !== null) {
      const offset = Math.min(most, Math.max(least, scrolled.current));
      list.current?.scrollToOffset({ offset, animated });
    }
  }, [selected, least, most, animated]);

  function draw(line: ReviewLine) {
    if (line === 'verdict') {
      return (
        <View onLayout={blocks.verdict.onLayout}>
          <TakeVerdict take={take} previous={previous} />
        </View>
      );
    }
    if (line === 'chart') {
      return (
        <Opaque onLayout={blocks.chart.onLayout}>
          <TakeChart
            take={take}
            previous={previous}
            selected={selected}
            onSelect={toggle}
          />
          <TableHeading take={take} />
        </Opaque>
      );
    }
    if ('startsRound' in line) {
      return <RoundHeading take={take} round={line.startsRound} />;
    }
    return (
      <NoteRow take={take} note={line} onPress={toggle}>
        {line.index === selected && (
          <View onLayout={detail.onLayout}>
            <NoteDetail take={take} note={line} previous={previous} />
          </View>
        )}
      </NoteRow>
    );
  }

  return (
    <FlatList
      ref={list}
      testID="review"
      data={lines}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => draw(item)}
      getItemLayout={(_, index) => ({
        index,
        offset: offsets[index],
        length: offsets[index + 1] - offsets[index],
      })}
      stickyHeaderIndices={sticky ? [CHART_LINE] : undefined}
      removeClippedSubviews={false}
      initialNumToRender={7}
      maxToRenderPerBatch={5}
      windowSize={5}
      contentContainerStyle={pageColumn}
      onLayout={view.onLayout}
      onScroll={({ nativeEvent }) =>
        (scrolled.current = nativeEvent.contentOffset.y)
      }
      ListFooterComponent={
        <Footer>
          <Caption>{takeStandard(take)}</Caption>
          <Explainer
            label="About these figures"
            passages={[CENTS, LANDING, VIBRATO]}
          />
        </Footer>
      }
    />
  );
}

const Opaque = styled.View`
  padding-top: 8px;
  background-color: ${({ theme }) => theme.ground};
`;

const Footer = styled.View`
  padding: 16px 0 8px;
`;
