import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/palettes';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration: whatever holds the icon carries the name. */
export function Icon({ name, color = 'ink', size = 20 }: Props) {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={theme[color]}
    />
  );
}
