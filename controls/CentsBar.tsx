import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { verdictOf } from '../practice/verdict';

export interface BarScale {
  height: number;
  barWidth: number;
  /** The cents at the top edge. */
  reach: number;
  toleranceCents: number;
  /** Draws the in-tune band, which joins up with the neighbouring bars'. */
  band: boolean;
}

/** The smallest round scale that holds all of these. */
export function reachFor(cents: readonly (number | null)[]): number {
  const furthest = Math.max(0, ...cents.map(value => Math.abs(value ?? 0)));
  return clamp(Math.ceil(furthest / 10) * 10, 20, 100);
}

interface Props {
  scale: BarScale;
  /** Null leaves a gap. */
  cents: number | null;
  /** An earlier figure to compare with, drawn as a line. */
  earlierCents?: number | null;
}

const THINNEST = 2;

/** One bar of a chart: up for sharp, down for flat. Plain styles, as lists draw hundreds. */
export function CentsBar({ scale, cents, earlierCents = null }: Props) {
  const theme = useTheme();
  const { height, barWidth, reach, toleranceCents } = scale;
  const yOf = (value: number) =>
    (height / 2) * (1 - clamp(value / reach, -1, 1));
  const span = (
    from: number,
    to: number,
    backgroundColor: string,
    width: number | '100%',
  ) => {
    const length = Math.max(THINNEST, Math.abs(yOf(from) - yOf(to)));
    return {
      top: (yOf(from) + yOf(to) - length) / 2,
      height: length,
      width,
      backgroundColor,
    };
  };
  return (
    <View style={[styles.slot, { height, minWidth: barWidth }]}>
      {scale.band && (
        <View
          style={[
            styles.band,
            span(-toleranceCents, toleranceCents, theme.band, '100%'),
          ]}
        />
      )}
      {cents !== null && (
        <View
          style={[
            styles.bar,
            span(0, cents, theme[verdictOf(cents, toleranceCents)], barWidth),
          ]}
        />
      )}
      {earlierCents !== null && (
        <View
          style={[
            styles.bar,
            span(earlierCents, earlierCents, theme.muted, barWidth + 6),
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignSelf: 'stretch', alignItems: 'center' },
  band: { position: 'absolute' },
  bar: { position: 'absolute', borderRadius: 1.5 },
});
