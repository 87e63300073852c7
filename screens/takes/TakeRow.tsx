import { memo, useRef } from 'react';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled from 'styled-components/native';
import { CentsBar } from '../../controls/CentsBar';
import { Icon } from '../../controls/Icon';
import { Touchable } from '../../controls/Touchable';
import type { TakeSummary } from '../../practice/takes/summary';
import { Row, Stack } from '../../theme/layout';
import { Caption, Heading, Label, scaled } from '../../theme/type';
import { spokenSummary, summaryLine, takeTitle } from '../../wording/takes';

const DELETE = [{ name: 'delete', label: 'Delete' }];

interface Props {
  take: TakeSummary;
  onOpen(take: TakeSummary): void;
  onDelete(take: TakeSummary): void;
}

export const TakeRow = memo(function SwipedRow({
  take,
  onOpen,
  onDelete,
}: Props) {
  // The lift that ends a swipe is not a tap.
  const swiped = useRef(false);

  const scale = {
    height: 24,
    barWidth: 5,
    reach: 20,
    toleranceCents: take.toleranceCents,
    band: false,
  };
  const deleteAction = (
    _progress: unknown,
    _offset: unknown,
    row: SwipeableMethods,
  ) => (
    // Screen readers get the row's own delete action instead.
    <Delete
      aria-hidden
      tabIndex={-1}
      onPress={() => {
        row.close();
        onDelete(take);
      }}
    >
      <Icon name="trash-can-outline" color="ground" size={24} />
      <Label $color="ground" $mostScale={1.2}>
        Delete
      </Label>
    </Delete>
  );
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={deleteAction}
      onSwipeableOpenStartDrag={() => (swiped.current = true)}
      onSwipeableClose={() => (swiped.current = false)}
    >
      <Ground>
        <Line
          aria-label={spokenSummary(take)}
          accessibilityActions={DELETE}
          onAccessibilityAction={() => onDelete(take)}
          onPress={() => swiped.current || onOpen(take)}
        >
          <Words $gap={4}>
            <Heading>{takeTitle(take)}</Heading>
            <Caption>{summaryLine(take)}</Caption>
          </Words>
          <Score $gap={4}>
            <Mean $gap={4}>
              <Heading>{take.meanCents?.toFixed(1) ?? '—'}</Heading>
              <Caption>cents</Caption>
            </Mean>
            <Strip>
              {take.strip.map((cents, bar) => (
                <CentsBar key={bar} scale={scale} cents={cents} />
              ))}
            </Strip>
          </Score>
        </Line>
      </Ground>
    </Swipeable>
  );
});

const Ground = styled.View`
  background-color: ${({ theme }) => theme.ground};
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.rule};
`;

const Line = styled(Touchable)`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 8px;
  padding: 12px 0;
`;

const Words = styled(Stack)`
  flex: 1 1 ${({ theme }) => scaled(theme, 140)}px;
`;

const Score = styled(Stack)`
  align-items: flex-end;
`;

const Mean = styled(Row)`
  align-items: baseline;
`;

const Strip = styled.View`
  flex-direction: row;
  gap: 3px;
`;

const Delete = styled(Touchable)`
  width: 88px;
  margin-left: 12px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.sharp};
`;
