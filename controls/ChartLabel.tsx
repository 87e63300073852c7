import { Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { FONTS } from '../theme/type';

interface Props {
  x: number;
  /** The middle of the text. */
  y: number;
  text: string;
  anchor?: 'start' | 'middle' | 'end';
}

export function ChartLabel({ x, y, text, anchor = 'middle' }: Props) {
  const { muted } = useTheme();
  return (
    <Text
      x={x}
      y={y + 4.5}
      textAnchor={anchor}
      fontFamily={FONTS.regular}
      fontSize={13}
      fill={muted}
    >
      {text}
    </Text>
  );
}
