import styled from 'styled-components/native';
import type { Spot } from '../../music/fingerboard';
import type { ColorName } from '../../theme/palettes';
import { useSize } from '../useSize';
import { Neck } from './Neck';
import { leastNeckHeight, neckLayout } from './neckLayout';
import { SpotButton } from './SpotButton';

interface Props {
  spots: readonly Spot[];
  /** The colour that lights a spot, if any. */
  fillOf(spot: Spot): ColorName | null;
  onPress(spot: Spot): void;
}

/** With a key only its degrees and the open strings are named, and its tonic has the heavy ring. */
export function Fingerboard({ spots, fillOf, onPress }: Props) {
  const { width, height, onLayout } = useSize();
  const leastHeight = leastNeckHeight(spots);
  const layout = neckLayout(spots, width, Math.max(height, leastHeight));
  const hasKey = spots.some(({ degree }) => degree !== null);
  return (
    <Board
      role="group"
      aria-label="Fingerboard"
      $height={leastHeight}
      onLayout={onLayout}
      $ready={width > 0}
    >
      <Neck layout={layout} spots={spots} />
      {spots.map(spot => {
        const y = layout.yOf(spot.semitones);
        return (
          <SpotButton
            key={spot.string.name + spot.semitones}
            spot={spot}
            x={layout.xOfString(spot.string, y)}
            y={y}
            outsideKey={hasKey && spot.degree === null}
            fill={fillOf(spot)}
            onPress={onPress}
          />
        );
      })}
    </Board>
  );
}

const Board = styled.View<{ $height: number; $ready: boolean }>`
  flex-grow: 1;
  min-height: ${({ $height }) => $height}px;
  opacity: ${({ $ready }) => Number($ready)};
`;
