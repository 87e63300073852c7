import { clamp } from 'es-toolkit';
import { useDerivedValue } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { Button } from '../../controls/Button';
import { PitchLine } from '../../controls/PitchLine';
import type { Take, TakeNote } from '../../practice/takes/take';
import { useEngine } from '../../state/hooks';
import { Stack, WrappingRow } from '../../theme/layout';
import { Caption, scaled } from '../../theme/type';
import { noteChangeText, noteStory } from '../../wording/takeNotes';
import { usePlayer } from '../shared/usePlayer';

/** Holds the widest band, and keeps a steady note from being magnified into a wobble. */
const LEAST_CENTS = 16;

interface Props {
  take: Take;
  note: TakeNote;
  previous: Take | null;
}

/** How one note went, to see and to hear. Both sounds are made from its numbers. */
export function NoteDetail({ take, note, previous }: Props) {
  const player = usePlayer();
  const { sounding } = useEngine(player);
  const share = scaled(useTheme(), 110);
  const { contour, targetHz, measuredHz } = note;
  const drawn = useDerivedValue(() => contour);
  // With a contour it lasts as long as it did, or the vibrato would change its rate.
  const seconds = contour.length > 0 ? note.durationMs / 1000 : 1;

  const playButton = (
    tag: string,
    hz: number,
    cents: number[],
    length: number,
  ) => (
    <Button
      label={tag}
      icon={sounding === tag ? 'stop' : 'play'}
      selected={sounding === tag}
      share={share}
      onPress={() =>
        sounding === tag
          ? player.stop()
          : player.playContour({ hz, cents, seconds: length, tag })
      }
    />
  );

  return (
    <Padded $gap={4}>
      {note.outcome === 'played' && (
        <>
          <PitchLine
            cents={drawn}
            lowest={Math.min(-LEAST_CENTS, ...contour)}
            highest={Math.max(LEAST_CENTS, ...contour)}
            toleranceCents={take.toleranceCents}
            height={64}
          />
          <Caption>{noteStory(note)}</Caption>
        </>
      )}
      {previous && <Caption>{noteChangeText(note, take, previous)}</Caption>}
      <Buttons>
        {playButton('Target', targetHz, [], clamp(seconds, 1, 2))}
        {measuredHz !== null &&
          playButton(
            'As played',
            contour.length > 0 ? targetHz : measuredHz,
            contour,
            seconds,
          )}
      </Buttons>
    </Padded>
  );
}

const Padded = styled(Stack)`
  padding: 0 12px 12px;
`;

const Buttons = styled(WrappingRow)`
  margin-top: 4px;
`;
