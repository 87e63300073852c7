import { range } from 'es-toolkit';
import { memo } from 'react';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import type { Smoothing } from '../practice/settings';
import type { Verdict } from '../practice/verdict';
import { signed } from '../wording/figures';
import { ChartLabel } from './ChartLabel';

// The drawing's own units; `scale` turns them into points.
export const DIAL_WIDTH = 364;
const HEIGHT = 122;
const PIVOT_Y = 228;
const RADIUS = 205;
const NEEDLE = { width: 5, length: 76, reach: RADIUS + 3 };
const DEGREES_PER_CENT = 1.02;

const EASE_MS: Record<Smoothing, number> = { low: 50, med: 110, high: 220 };

function pointAt(cents: number, radius: number) {
  const angle = (cents * DEGREES_PER_CENT * Math.PI) / 180;
  return {
    x: DIAL_WIDTH / 2 + radius * Math.sin(angle),
    y: PIVOT_Y - radius * Math.cos(angle),
  };
}

function bandPath(toleranceCents: number) {
  const radius = RADIUS - 12;
  const from = pointAt(-toleranceCents, radius);
  const to = pointAt(toleranceCents, radius);
  return `M${from.x} ${from.y}A${radius} ${radius} 0 0 1 ${to.x} ${to.y}`;
}

interface Needle {
  /** Null hides the needle. */
  cents: SharedValue<number | null>;
  verdict: SharedValue<Verdict>;
}

interface Props {
  needle: Needle;
  toleranceCents: number;
  smoothing: Smoothing;
  scale: number;
}

/** The scale from −50 to +50 cents. Its needle moves on the UI thread, with no render. */
export const Dial = memo(function DialFace({
  needle: { cents, verdict },
  toleranceCents,
  smoothing,
  scale,
}: Props) {
  const { ink, muted, band, inTune, sharp, flat } = useTheme();
  const duration = EASE_MS[smoothing];
  const opacity = useDerivedValue(() => Number(cents.value !== null));
  const degrees = useSharedValue(0);

  useAnimatedReaction(
    () => cents.value,
    (now, before) => {
      if (now !== null) {
        const aim = clamp(now, -50, 50) * DEGREES_PER_CENT;
        // After silence it appears in place, and does not sweep in from the last note.
        degrees.value =
          before === null
            ? aim
            : withSpring(aim, { duration, dampingRatio: 1 });
      }
    },
  );

  const arm = (NEEDLE.reach - NEEDLE.length / 2) * scale;
  const motion = useAnimatedStyle(() => ({
    opacity: opacity.value,
    backgroundColor: { inTune, sharp, flat }[verdict.value],
    transform: [{ rotate: `${degrees.value}deg` }, { translateY: -arm }],
  }));

  return (
    <Face aria-hidden>
      <Svg
        width={DIAL_WIDTH * scale}
        height={HEIGHT * scale}
        viewBox={`0 0 ${DIAL_WIDTH} ${HEIGHT}`}
      >
        <Path
          d={bandPath(toleranceCents)}
          stroke={band}
          strokeWidth={30}
          fill="none"
        />
        {range(-50, 51, 5).map(mark => {
          const major = mark % 25 === 0;
          const from = pointAt(mark, RADIUS - 24);
          const to = pointAt(mark, major ? RADIUS : RADIUS - 13);
          return (
            <Line
              key={mark}
              x1={from.x}
              y1={from.y}
              x2={to.x}
              y2={to.y}
              stroke={major ? ink : muted}
              strokeWidth={major ? 2 : 1}
            />
          );
        })}
        {range(-50, 51, 25).map(mark => (
          <ChartLabel
            key={mark}
            {...pointAt(mark * 0.97, RADIUS + 13)}
            text={signed(mark)}
          />
        ))}
      </Svg>
      <Pointer testID="needle" $scale={scale} style={motion} />
    </Face>
  );
});

const Face = styled.View`
  align-items: center;
`;

/** Centred on the pivot, from where the transform swings it out to the scale. */
const Pointer = styled(Animated.View)<{ $scale: number }>`
  position: absolute;
  top: ${({ $scale }) => (PIVOT_Y - NEEDLE.length / 2) * $scale}px;
  width: ${({ $scale }) => NEEDLE.width * $scale}px;
  height: ${({ $scale }) => NEEDLE.length * $scale}px;
  border-radius: ${NEEDLE.width}px;
`;
