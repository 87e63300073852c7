import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { PitchLine } from '../../controls/PitchLine';
import { MOVES_A_SECOND, type LiveDisplay } from '../../engines/LiveDisplay';
import { Surface } from '../../theme/layout';

const POINTS = 6 * MOVES_A_SECOND;
const POINTS_A_REDRAW = 2;

interface Props {
  display: LiveDisplay;
  toleranceCents: number;
}

/** The needle's last six seconds. */
export function Trace({ display, toleranceCents }: Props) {
  const { isCompact } = useTheme();
  const points = useSharedValue(Array<number | null>(POINTS).fill(null));

  useEffect(() => {
    let blanks = 0;
    const waiting: (number | null)[] = [];
    return display.events.on('move', (cents, _verdict, isNewTarget) => {
      // The gap keeps two notes from being joined by a line.
      const point = isNewTarget ? null : cents;
      blanks = point === null ? blanks + 1 : 0;
      if (
        blanks <= POINTS + POINTS_A_REDRAW &&
        waiting.push(point) === POINTS_A_REDRAW
      ) {
        const fresh = waiting.splice(0);
        points.modify(drawn => {
          'worklet';
          drawn.splice(0, fresh.length);
          drawn.push(...fresh);
          return drawn;
        });
      }
    });
  }, [display, points]);

  return (
    <Surface testID="trace">
      <PitchLine
        cents={points}
        lowest={-50}
        highest={50}
        toleranceCents={toleranceCents}
        height={isCompact ? 44 : 80}
      />
    </Surface>
  );
}
