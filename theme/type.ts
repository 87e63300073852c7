import styled, { type DefaultTheme } from 'styled-components/native';
import type { ColorName } from './palettes';

export const FONTS = {
  light: 'Inter-Light',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  music: 'Bravura',
};

/** Large type and type in tight rows stop growing sooner than running text. */
export function scaled(theme: DefaultTheme, points: number, most = 2): number {
  return Math.round(points * Math.min(theme.textScale, most));
}

interface TypeProps {
  $color?: ColorName;
  $align?: 'center' | 'right';
  $mostScale?: number;
}

/**
 * The system's text size reaches text through the theme, so that lists and
 * drawings can size themselves to it. React Native must not apply it again.
 */
export const ThemeSizedText = styled.Text.attrs({ allowFontScaling: false })`
  font-variant: tabular-nums;
`;

function typeStyle(
  font: string,
  size: number,
  lineHeight: number,
  mostScale: number,
  color: ColorName = 'ink',
) {
  return styled(ThemeSizedText)<TypeProps>`
    flex-shrink: 1;
    font-family: ${font};
    ${({ theme, $color = color, $align = 'left', $mostScale = mostScale }) => `
      font-size: ${scaled(theme, size, $mostScale)}px;
      line-height: ${scaled(theme, lineHeight, $mostScale)}px;
      color: ${theme[$color]};
      text-align: ${$align};
    `}
  `;
}

export const Display = typeStyle(FONTS.light, 88, 96, 1);
export const Numeral = typeStyle(FONTS.light, 30, 36, 1.4);
export const Headline = typeStyle(FONTS.medium, 24, 30, 1.25);
export const Heading = typeStyle(FONTS.medium, 20, 26, 1.5);
export const Label = typeStyle(FONTS.medium, 16, 22, 2);
export const Body = typeStyle(FONTS.regular, 16, 22, 2);
export const Caption = typeStyle(FONTS.regular, 14, 19, 2, 'muted');
export const Legend = typeStyle(FONTS.regular, 12, 16, 1.2, 'muted');
