import { memo } from 'react';
import styled from 'styled-components/native';
import Svg from 'react-native-svg';
import { Note } from 'tonal';
import type { Spelling } from '../music/spelling';
import type { ColorName } from '../theme/palettes';
import { FONTS, ThemeSizedText } from '../theme/type';
import { spokenNote } from '../wording/notes';
import { accidentalGlyph, Glyph } from './staff/Glyph';

interface Props {
  /** Null shows the dash for no pitch. */
  spelling: Spelling | null;
  size: number;
  color: ColorName;
}

/** A note to be read from a music stand: its accidental is as tall as its letter. */
export const NoteName = memo(function Name({ spelling, size, color }: Props) {
  const note = spelling === null ? null : Note.get(spelling);
  return (
    <Line
      accessible
      role="img"
      aria-label={note ? spokenNote(note.name) : 'No pitch'}
    >
      <Letter $size={size} $color={color}>
        {note?.letter ?? '—'}
      </Letter>
      {note && note.alt !== 0 && (
        <Svg width={size * 0.34} height={size * LINE_HEIGHT}>
          <Glyph
            glyph={accidentalGlyph(note.alt)}
            x={size * 0.03}
            y={size * (note.alt > 0 ? 0.6 : 0.75)}
            space={size * 0.28}
            color={color}
          />
        </Svg>
      )}
      {note && (
        <Octave $size={size * 0.4} $color={color}>
          {note.oct}
        </Octave>
      )}
    </Line>
  );
});

const LINE_HEIGHT = 1.2;

const Line = styled.View`
  flex-direction: row;
  align-items: flex-end;
`;

const Letter = styled(ThemeSizedText)<{ $size: number; $color: ColorName }>`
  font-family: ${FONTS.light};
  font-size: ${({ $size }) => Math.round($size)}px;
  line-height: ${({ $size }) => Math.round($size * LINE_HEIGHT)}px;
  color: ${({ theme, $color }) => theme[$color]};
`;

/** Raised onto the letter's baseline. */
const Octave = styled(Letter)`
  margin-bottom: ${({ $size }) => Math.round($size * 0.36)}px;
`;
