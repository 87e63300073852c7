import { ledgerSteps, type WrittenNote } from '../../music/notation';
import type { ColorName } from '../../theme/palettes';
import { accidentalGlyph, Glyph, GLYPHS } from './Glyph';
import { yOfStep, type StaffLayout } from './staffLayout';
import { StaffLines } from './StaffLines';

/** In staff spaces, as Bravura draws it. */
export const HEAD_WIDTH = 1.18;

interface Props {
  layout: StaffLayout;
  note: WrittenNote;
  /** The middle of the head. */
  x: number;
  /** In a chord the accidental stands clear of the other note: before this x. */
  signX?: number;
  color: ColorName;
}

export function StaffNote({ layout, note, x, signX = x, color }: Props) {
  const { space } = layout;
  const y = yOfStep(layout, note.step);
  return (
    <>
      <StaffLines
        layout={layout}
        steps={ledgerSteps(note.step)}
        x={x - space}
        width={2 * space}
      />
      <Glyph
        glyph={GLYPHS.notehead}
        x={x - (space * HEAD_WIDTH) / 2}
        y={y}
        space={space}
        color={color}
      />
      {note.accidental !== null && (
        <Glyph
          glyph={accidentalGlyph(note.accidental)}
          x={signX - space * (note.accidental < -1 ? 2.5 : 1.9)}
          y={y}
          space={space}
          color={color}
        />
      )}
    </>
  );
}

export function OctaveSign({
  layout,
  note,
  x,
}: Pick<Props, 'layout' | 'note' | 'x'>) {
  const { space } = layout;
  return (
    note.octavesUp > 0 && (
      <Glyph
        glyph={note.octavesUp > 1 ? GLYPHS.twoOctavesUp : GLYPHS.octaveUp}
        x={x - space * (note.octavesUp > 1 ? 2 : 1.3)}
        y={space * 1.6}
        space={space * 0.62}
        color="muted"
      />
    )
  );
}
