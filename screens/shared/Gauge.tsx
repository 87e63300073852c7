import { clamp } from 'es-toolkit';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { Dial, DIAL_WIDTH } from '../../controls/Dial';
import { useSize } from '../../controls/useSize';
import type { LiveDisplay } from '../../engines/LiveDisplay';
import type { Smoothing } from '../../practice/settings';
import type { Verdict } from '../../practice/verdict';
import { scaled } from '../../theme/type';

// At a scale of 1.
const NOTE_SIZE = 115;
const NOTE_OVERLAP = 28;
const DIAL_AND_NOTE_HEIGHT = 232;
const SCALES = { least: 0.6, most: 1.75 };

interface Props {
  display: LiveDisplay;
  toleranceCents: number;
  smoothing: Smoothing;
  /** The note's name at the given size, then two lines of words. */
  children(noteSize: number): ReactNode;
}

/** The dial over a readout, as large as the room allows. */
export function Gauge({ display, children, ...dial }: Props) {
  const theme = useTheme();
  const { width, height, onLayout } = useSize();
  const cents = useSharedValue<number | null>(null);
  const verdict = useSharedValue<Verdict>('inTune');
  const needle = useMemo(() => ({ cents, verdict }), [cents, verdict]);

  useEffect(() => {
    // Each write is a message to the UI thread, so only changes are sent.
    let sent: { cents?: number | null; verdict?: Verdict } = {};
    return display.events.on('move', (nextCents, nextVerdict) => {
      if (nextCents !== sent.cents) {
        cents.set(nextCents);
      }
      if (nextVerdict !== sent.verdict) {
        verdict.set(nextVerdict);
      }
      sent = { cents: nextCents, verdict: nextVerdict };
    });
  }, [display, cents, verdict]);

  const wordsHeight = scaled(theme, 58, 1.25);
  const fitting = Math.min(
    width / DIAL_WIDTH,
    (height - wordsHeight) / DIAL_AND_NOTE_HEIGHT,
  );
  const scale = clamp(fitting, SCALES.least, SCALES.most);
  return (
    <Room
      $least={DIAL_AND_NOTE_HEIGHT * SCALES.least + wordsHeight}
      onLayout={onLayout}
    >
      <Centred $ready={width > 0}>
        <Dial needle={needle} scale={scale} {...dial} />
        <Words testID="readout" $overlap={NOTE_OVERLAP * scale}>
          {children(NOTE_SIZE * scale)}
        </Words>
      </Centred>
    </Room>
  );
}

const Room = styled.View<{ $least: number }>`
  flex-grow: 1;
  min-height: ${({ $least }) => $least}px;
`;

/** Out of the flow, or the size that it is given would feed back into the room's. */
const Centred = styled.View<{ $ready: boolean }>`
  position: absolute;
  width: 100%;
  height: 100%;
  justify-content: center;
  opacity: ${({ $ready }) => Number($ready)};
`;

const Words = styled.View<{ $overlap: number }>`
  align-items: center;
  margin-top: ${({ $overlap }) => -$overlap}px;
`;
