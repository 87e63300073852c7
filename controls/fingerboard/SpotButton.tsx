import { memo } from 'react';
import styled from 'styled-components/native';
import { Note } from 'tonal';
import type { Spot } from '../../music/fingerboard';
import { TOUCH_SIZE } from '../../theme/layout';
import type { ColorName } from '../../theme/palettes';
import { Label } from '../../theme/type';
import { degreeText, spokenSpot } from '../../wording/fingering';
import { writtenNote } from '../../wording/notes';
import { Touchable } from '../Touchable';

const TARGET_WIDTH = 56;

interface Props {
  spot: Spot;
  x: number;
  y: number;
  outsideKey: boolean;
  fill: ColorName | null;
  onPress(spot: Spot): void;
}

export const SpotButton = memo(function FingerSpot({
  spot,
  x,
  y,
  outsideKey,
  fill,
  onPress,
}: Props) {
  return (
    <Target
      role="radio"
      aria-checked={fill !== null}
      aria-label={spokenSpot(spot)}
      accessibilityHint={degreeText(spot)}
      onPress={() => onPress(spot)}
      style={{ left: x - TARGET_WIDTH / 2, top: y - TOUCH_SIZE / 2 }}
    >
      {!outsideKey || spot.finger === 0 || fill ? (
        <Disc
          $size={37}
          $fill={fill ?? 'ground'}
          $edge={fill ?? (outsideKey ? 'outline' : 'accent')}
          $thick={spot.degree === 1}
        >
          <Label $color={fill ? 'ground' : 'ink'} $mostScale={1}>
            {writtenNote(Note.pitchClass(spot.spelling))}
          </Label>
        </Disc>
      ) : (
        <Disc $size={14} $fill="ground" $edge="outline" />
      )}
    </Target>
  );
});

const Target = styled(Touchable)`
  position: absolute;
  width: ${TARGET_WIDTH}px;
  height: ${TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
`;

const Disc = styled.View<{
  $size: number;
  $fill: ColorName;
  $edge: ColorName;
  $thick?: boolean;
}>`
  align-items: center;
  justify-content: center;
  ${({ theme, $size, $fill, $edge, $thick }) => `
    width: ${$size}px;
    height: ${$size}px;
    border-radius: ${$size / 2}px;
    border: ${$thick ? 4 : 2}px solid ${theme[$edge]};
    background-color: ${theme[$fill]};
  `}
`;
