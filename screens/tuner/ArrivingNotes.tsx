import styled from 'styled-components/native';
import type { TakeRecorder } from '../../engines/TakeRecorder';
import { verdictOf } from '../../practice/verdict';
import { useEnginePart } from '../../state/hooks';
import { Middle, Surface, TOUCH_SIZE } from '../../theme/layout';
import { smallTextColor } from '../../theme/palettes';
import { Caption, Label } from '../../theme/type';
import { signed } from '../../wording/figures';
import { writtenNote } from '../../wording/notes';

const SHOWN = 5;

interface Props {
  recorder: TakeRecorder;
  toleranceCents: number;
  byEar: boolean;
}

/** How many notes the take has, and the last few. */
export function ArrivingNotes({ recorder, toleranceCents, byEar }: Props) {
  const notes = useEnginePart(recorder, recording => recording.notes);
  return (
    <Strip role="group" aria-label="Notes so far">
      <Cell accessible>
        <Label $color="accent" $mostScale={1.2}>
          {notes.length}
        </Label>
        <Caption $mostScale={1.2}>
          {notes.length === 1 ? 'note' : 'notes'}
        </Caption>
      </Cell>
      {notes.length === 0 && (
        <Middle>
          <Caption $mostScale={1.2}>Held notes appear here</Caption>
        </Middle>
      )}
      {notes.slice(-SHOWN).map(({ index, spelling, cents }) => (
        <Cell key={index} accessible>
          <Label $mostScale={1.2}>{writtenNote(spelling)}</Label>
          {!byEar && cents !== null && (
            <Caption
              $color={smallTextColor(verdictOf(cents, toleranceCents))}
              $mostScale={1.2}
            >
              {signed(cents)}
            </Caption>
          )}
        </Cell>
      ))}
    </Strip>
  );
}

const Strip = styled(Surface)`
  flex-direction: row;
  align-items: center;
  min-height: ${({ theme }) => (theme.isCompact ? TOUCH_SIZE : 56)}px;
`;

const Cell = styled.View`
  width: ${100 / (SHOWN + 1)}%;
  align-items: center;
`;
