import { useId } from 'react';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedProps,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useSize } from './useSize';

const MovingPath = Animated.createAnimatedComponent(Path);
const STROKE = 2;

interface Props {
  /** At even steps in time. A null leaves a gap. */
  cents: Pick<DerivedValue<readonly (number | null)[]>, 'value'>;
  /** The cents at the bottom edge and at the top. */
  lowest: number;
  highest: number;
  toleranceCents: number;
  height: number;
}

/** Pitch over time against the in-tune band, redrawn on the UI thread. */
export function PitchLine({
  cents,
  lowest,
  highest,
  toleranceCents,
  height,
}: Props) {
  const theme = useTheme();
  const { width, onLayout } = useSize();
  const gradient = useId();
  const perCent = (height - 2 * STROKE) / (highest - lowest);
  const targetY = STROKE + highest * perCent;
  // Half a cent more, because a figure that rounds to the tolerance is in tune.
  const halfBand = (toleranceCents + 0.5) * perCent;
  const bandTop = (targetY - halfBand) / height;
  const bandBottom = (targetY + halfBand) / height;

  const line = useAnimatedProps(() => {
    const points = cents.value;
    const step = width / Math.max(1, points.length - 1);
    let d = 'M0 0';
    let command = 'M';
    for (let i = 0; i < points.length; i++) {
      const point = points[i];
      if (point !== null) {
        const y = targetY - clamp(point, lowest, highest) * perCent;
        d += `${command}${Math.round(i * step * 10) / 10} ${
          Math.round(y * 10) / 10
        }`;
      }
      command = point === null ? 'M' : 'L';
    }
    return { d };
  });

  return (
    <View aria-hidden onLayout={onLayout}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient
            id={gradient}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={0}
            y2={height}
          >
            <Stop offset={bandTop - 0.001} stopColor={theme.sharp} />
            <Stop offset={bandTop} stopColor={theme.inTune} />
            <Stop offset={bandBottom} stopColor={theme.inTune} />
            <Stop offset={bandBottom + 0.001} stopColor={theme.flat} />
          </LinearGradient>
        </Defs>
        <Rect
          y={targetY - halfBand}
          width="100%"
          height={2 * halfBand}
          fill={theme.band}
        />
        <MovingPath
          animatedProps={line}
          fill="none"
          stroke={`url(#${gradient})`}
          strokeWidth={STROKE}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
