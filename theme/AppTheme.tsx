import {
  useEffect,
  useMemo,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useAppSelector, useServices } from '../state/hooks';
import { darkPalette, lightPalette } from './palettes';

const COMPACT_HEIGHT = 740;

export function AppTheme({ children }: { children: ReactNode }) {
  const { textSize, shareTheme } = useServices().ports;
  const choice = useAppSelector(state => state.settings.theme);
  const system = useColorScheme();
  const isDark = (choice === 'system' ? system : choice) === 'dark';
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const textScale = useSyncExternalStore(textSize.subscribe, textSize.scale);
  const theme = useMemo(
    () => ({
      ...(isDark ? darkPalette : lightPalette),
      isDark,
      isCompact,
      textScale,
    }),
    [isDark, isCompact, textScale],
  );
  useEffect(() => shareTheme(choice), [shareTheme, choice]);
  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
