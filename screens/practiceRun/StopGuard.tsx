import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Confirm } from '../../controls/Confirm';
import type { ExerciseRunner } from '../../engines/ExerciseRunner';
import { useAppNavigation } from '../routes';

interface Props {
  runner: ExerciseRunner;
  stopped: boolean;
  onKeep(): void;
}

/** Going back stops the run as Stop does. With notes played it asks; without, it leaves. */
export function StopGuard({ runner, stopped, onKeep }: Props) {
  const navigation = useAppNavigation();
  const [discarded, setDiscarded] = useState(false);
  const played = runner.take.notes.length;
  const leaving = stopped && (played === 0 || discarded);

  usePreventRemove(!leaving, () => runner.end('stopped'));
  useEffect(() => {
    if (leaving) {
      navigation.goBack();
    }
  }, [leaving, navigation]);

  function discard() {
    runner.discard();
    setDiscarded(true);
  }

  return (
    stopped &&
    !leaving && (
      <Confirm
        title="Save partial take?"
        text={`You got through ${played} of ${runner.steps.length} notes.`}
        answers={[
          { label: 'Discard', tone: 'sharp', onPress: discard },
          { label: 'Save', tone: 'accent', onPress: onKeep },
        ]}
        onDismiss={onKeep}
      />
    )
  );
}
