import { Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme/palettes';
import { FONTS } from '../../theme/type';

/** Code points of the Standard Music Font Layout, which Bravura follows. */
export const GLYPHS = {
  trebleClef: '\uE050',
  notehead: '\uE0A4',
  octaveUp: '\uE511',
  twoOctavesUp: '\uE515',
};

const ACCIDENTALS = ['\uE264', '\uE260', '\uE261', '\uE262', '\uE263'];

/** From a double flat at −2 to a double sharp at 2. */
export function accidentalGlyph(alteration: number): string {
  return ACCIDENTALS[alteration + 2];
}

interface Props {
  glyph: string;
  x: number;
  /** The line or space that the sign belongs to. */
  y: number;
  /** The distance between two staff lines, a quarter of the font's size. */
  space: number;
  color?: ColorName;
}

export function Glyph({ glyph, x, y, space, color = 'ink' }: Props) {
  const theme = useTheme();
  return (
    <Text
      x={x}
      y={y}
      fontFamily={FONTS.music}
      fontSize={4 * space}
      fill={theme[color]}
    >
      {glyph}
    </Text>
  );
}
