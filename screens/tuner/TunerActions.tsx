import { useTheme } from 'styled-components/native';
import { Button } from '../../controls/Button';
import type { TakeRecorder } from '../../engines/TakeRecorder';
import { useEnginePart, useServices } from '../../state/hooks';
import { Row } from '../../theme/layout';
import { useAppNavigation } from '../routes';
import { useGate } from '../shared/useGate';

interface Props {
  recorder: TakeRecorder | null;
  onRecord(): void;
}

/** Record, Takes and Practice: on two rows, or on one where height is short. */
export function TunerActions({ recorder, onRecord }: Props) {
  const navigation = useAppNavigation();
  const practice = useGate('practice');
  const { isCompact, textScale } = useTheme();
  const canHear = useEnginePart(
    useServices().listener.microphone,
    status => status === 'open' || status === 'closed',
  );
  const roomForIcons = textScale < (isCompact ? 1.05 : 1.4);
  const record = (
    <Button
      label={recorder ? 'Stop' : 'Record'}
      icon={
        roomForIcons ? (recorder ? 'stop' : 'record-circle-outline') : undefined
      }
      tone={recorder ? 'sharp' : 'accent'}
      large={!isCompact}
      share={isCompact ? 0 : undefined}
      disabled={!recorder && !canHear}
      onPress={recorder ? () => recorder.stop('complete') : onRecord}
    />
  );
  return (
    <>
      {!isCompact && record}
      <Row>
        {isCompact && record}
        <Button
          label="Takes"
          icon={roomForIcons ? 'chart-bar' : undefined}
          share={0}
          onPress={() => navigation.navigate('Takes')}
        />
        <Button
          label="Practice"
          icon={roomForIcons && !isCompact ? 'music-clef-treble' : undefined}
          locked={practice.locked}
          share={0}
          onPress={() =>
            practice.pass(() => navigation.navigate('PracticeSetup'))
          }
        />
      </Row>
    </>
  );
}
