import { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { yOfStep, type StaffLayout } from './staffLayout';

const FIVE_LINES = [0, 2, 4, 6, 8];

interface Props {
  layout: StaffLayout;
  width: number;
  x?: number;
  steps?: readonly number[];
}

export function StaffLines({
  layout,
  width,
  x = 0,
  steps = FIVE_LINES,
}: Props) {
  const { outline } = useTheme();
  const lines = steps.map(step => `M${x} ${yOfStep(layout, step)}h${width}`);
  return lines.length > 0 && <Path d={lines.join('')} stroke={outline} />;
}
