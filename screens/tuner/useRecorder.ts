import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { TakeRecorder } from '../../engines/TakeRecorder';
import type { Settings } from '../../practice/settings';
import type { Take } from '../../practice/takes/take';
import { useAppDispatch, useServices } from '../../state/hooks';
import { noticeShown } from '../../state/notice';
import { NOTICES } from '../../wording/notices';
import { tooQuickText } from '../../wording/takes';
import { useAppNavigation } from '../routes';

/** The take being recorded, if any. A complete one opens its review. */
export function useRecorder(settings: Settings) {
  const services = useServices();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [recorder, setRecorder] = useState<TakeRecorder | null>(null);

  useFocusEffect(
    useCallback(() => () => recorder?.stop('partial'), [recorder]),
  );

  function onEnd({ id, notes, status, quickNotes }: Take) {
    if (notes.length > 0 && status === 'complete') {
      navigation.navigate('TakeDetail', { id });
      // The review comes first; the Tuner can put its buttons back behind it.
      startTransition(() => setRecorder(null));
      return;
    }
    const quick = quickNotes > 0 ? ` ${tooQuickText(quickNotes)}` : '';
    dispatch(
      noticeShown(
        notes.length > 0 ? NOTICES.partialTake : NOTICES.noSteadyNotes + quick,
      ),
    );
    setRecorder(null);
  }

  function record() {
    services.player.stop();
    setRecorder(new TakeRecorder(services, settings, onEnd));
  }

  return { recorder, record };
}
