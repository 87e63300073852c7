import 'styled-components/native';
import type { Palette } from './palettes';

declare module 'styled-components/native' {
  export interface DefaultTheme extends Palette {
    isDark: boolean;
    /** A short screen, where controls give up height to what is being read. */
    isCompact: boolean;
    textScale: number;
  }
}
