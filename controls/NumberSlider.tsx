import Slider from '@react-native-community/slider';
import { useTheme } from 'styled-components/native';
import { TOUCH_SIZE } from '../theme/layout';
import type { NumberProps } from './StepButton';

const size = { height: TOUCH_SIZE, flexGrow: 0, flexBasis: 'auto' } as const;

export function NumberSlider({ label, value, limits, onChange }: NumberProps) {
  const theme = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      aria-valuemin={limits.min}
      aria-valuemax={limits.max}
      aria-valuenow={value}
      minimumValue={limits.min}
      maximumValue={limits.max}
      step={limits.step}
      value={value}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={theme.accent}
      maximumTrackTintColor={theme.outline}
      thumbTintColor={theme.accent}
      style={size}
    />
  );
}
