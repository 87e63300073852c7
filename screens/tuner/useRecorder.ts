import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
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
    setRecorder(null);
    if (notes.length === 0) {
      const quick = quickNotes > 0 ? ` ${tooQuickText(quickNotes)}` : '';
      dispatch(noticeShown(NOTICES.noSteadyNotes + quick));
    } else if (status === 'partial') {
      dispatch(noticeShown(NOTICES.partialTake));
    } else {
      navigation.navigate('TakeDetail', { id });
    }
  }

  function record() {
    services.player.stop();
    setRecorder(new TakeRecorder(services, settings, onEnd));
  }

  return { recorder, record };
}
