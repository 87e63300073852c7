import { uniqBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Spot } from '../../music/fingerboard';
import { OPEN_STRINGS } from '../../music/strings';
import { ChartLabel } from '../ChartLabel';
import type { NeckLayout } from './neckLayout';

const EDGE = 2.05;

/** The wood, the strings, and each finger's number at its usual place. */
export function Neck({
  layout,
  spots,
}: {
  layout: NeckLayout;
  spots: readonly Spot[];
}) {
  const { surface, muted, outline } = useTheme();
  const { width, height, nutY, startsAtNut, xAt, xOfString, yOf } = layout;
  const top = `M${xAt(-EDGE, nutY)} ${nutY}H${xAt(EDGE, nutY)}`;
  const usual = uniqBy(
    spots.filter(({ placement }) => placement === null),
    ({ finger }) => finger,
  );
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path
          d={`${top}L${xAt(EDGE, height)} ${height}H${xAt(-EDGE, height)}Z`}
          fill={surface}
        />
        {/* In a higher position the neck is cut short, and the cut is dashed. */}
        {startsAtNut ? (
          <Path d={top} stroke={muted} strokeWidth={5} />
        ) : (
          <Path
            d={top}
            stroke={outline}
            strokeWidth={2}
            strokeDasharray="5 5"
          />
        )}
        {OPEN_STRINGS.map((string, index) => (
          <Path
            key={string.name}
            d={`M${xOfString(string, yOf(0))} ${yOf(0)}L${xOfString(
              string,
              height,
            )} ${height}`}
            stroke={muted}
            strokeWidth={3 - index * 0.65}
          />
        ))}
        {usual.map(({ finger, semitones }) => (
          <ChartLabel
            key={finger}
            x={xAt(-EDGE, height) - 14}
            y={yOf(semitones)}
            text={String(finger)}
          />
        ))}
      </Svg>
    </View>
  );
}
