import { useRoute } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Icon } from '../../controls/Icon';
import { Touchable } from '../../controls/Touchable';
import { useEnginePart, useServices } from '../../state/hooks';
import { RADIUS, Row, TOUCH_SIZE } from '../../theme/layout';
import { Label } from '../../theme/type';

/** Shows that the metronome is on, and stops it, from any other screen. */
export function RunningClick() {
  const { metronome } = useServices();
  const elsewhere = useRoute().name !== 'Metronome';
  const bpm = useEnginePart(metronome, ({ beat }) =>
    elsewhere ? beat?.bpm : undefined,
  );
  return (
    bpm !== undefined && (
      <Target
        aria-label={`Stop the metronome, ${bpm} BPM`}
        onPress={() => metronome.stop()}
      >
        <Chip $gap={4}>
          <Icon name="metronome" color="accent" size={18} />
          <Label $color="accent" $mostScale={1}>
            {bpm}
          </Label>
          <Icon name="stop" color="accent" size={18} />
        </Chip>
      </Target>
    )
  );
}

const Target = styled(Touchable)`
  height: ${TOUCH_SIZE}px;
  justify-content: center;
`;

const Chip = styled(Row)`
  padding: 3px 4px;
  border: 2px solid ${({ theme }) => theme.accent};
  border-radius: ${RADIUS}px;
`;
