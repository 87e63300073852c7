import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Middle } from '../theme/layout';
import { Caption } from '../theme/type';

export function Loading({ label }: { label: string }) {
  const { accent } = useTheme();
  return (
    <Middle>
      <ActivityIndicator
        accessibilityLabel={label}
        color={accent}
        size="large"
      />
      <Caption aria-hidden>{label}</Caption>
    </Middle>
  );
}
