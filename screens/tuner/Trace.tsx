import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { PitchLine } from '../../controls/PitchLine';
import { MOVES_A_SECOND, type LiveDisplay } from '../../engines/LiveDisplay';
import { Surface } from '../../theme/layout';

const POINTS = 6 * MOVES_A_SECOND;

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
    return display.events.on('move', (cents, _verdict, isNewTarget) => {
      // The gap keeps two notes from being joined by a line.
      const point = isNewTarget ? null : cents;
      blanks = point === null ? blanks + 1 : 0;
      if (blanks <= POINTS) {
        points.modify(drawn => {
          'worklet';
          drawn.shift();
          drawn.push(point);
          return drawn;
        });
      }
    });
  }, [display, points]);

  return (
    <Surface>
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
