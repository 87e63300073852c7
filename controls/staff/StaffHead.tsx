import { View } from 'react-native';
import Svg from 'react-native-svg';
import { signatureSteps, writeChord } from '../../music/notation';
import type { Spelling } from '../../music/spelling';
import { accidentalGlyph, Glyph, GLYPHS } from './Glyph';
import { yOfStep, type StaffLayout } from './staffLayout';
import { StaffLines } from './StaffLines';
import { HEAD_WIDTH, OctaveSign, StaffNote } from './StaffNote';

// In staff spaces.
const CLEF_WIDTH = 3.6;
const CHORD_WIDTH = 6.6;
const CHORD_CENTRE = 3.6;

interface Props {
  layout: StaffLayout;
  /** Keeps a place after the signature for one note, or two from low to high. */
  chord?: readonly Spelling[];
  leastWidth?: number;
}

/** The start of a staff: the clef and the key signature. */
export function StaffHead({ layout, chord, leastWidth = 0 }: Props) {
  const { space, signature, height } = layout;
  const afterSignature = CLEF_WIDTH + Math.abs(signature);
  const width = Math.max(
    leastWidth,
    Math.round(space * (afterSignature + (chord ? CHORD_WIDTH : 0.3))),
  );
  const x = space * (afterSignature + CHORD_CENTRE);
  const notes = writeChord(chord ?? [], signature);
  const apart = notes.length > 1 ? notes[1].step - notes[0].step : Infinity;
  const signsClash = apart < 6 && notes[0].accidental !== null;
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <StaffLines layout={layout} width={width} />
        <Glyph
          glyph={GLYPHS.trebleClef}
          x={space / 2}
          y={yOfStep(layout, 2)}
          space={space}
        />
        {signatureSteps(signature).map((step, index) => (
          <Glyph
            key={step}
            glyph={accidentalGlyph(Math.sign(signature))}
            x={space * (CLEF_WIDTH + index)}
            y={yOfStep(layout, step)}
            space={space}
          />
        ))}
        {notes.map((note, upper) => (
          <StaffNote
            key={upper}
            layout={layout}
            note={note}
            x={upper && apart < 2 ? x + space * HEAD_WIDTH : x}
            signX={upper && signsClash ? x - space * 1.2 : x}
            color="accent"
          />
        ))}
        {notes.length > 0 && (
          <OctaveSign layout={layout} note={notes[0]} x={x} />
        )}
      </Svg>
    </View>
  );
}
