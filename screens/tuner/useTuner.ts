import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Tuner } from '../../engines/Tuner';
import type { Settings } from '../../practice/settings';
import { useServices } from '../../state/hooks';

/** A tuner that listens for as long as its screen is in front. */
export function useTuner(settings: Settings, byEar: boolean): Tuner {
  const { listener, ports } = useServices();
  const [tuner] = useState(() => new Tuner(settings, ports.screenReader));
  useEffect(() => tuner.configure(settings, byEar), [tuner, settings, byEar]);
  useFocusEffect(
    useCallback(() => {
      const stopListening = listener.listen(tuner);
      return () => {
        stopListening();
        tuner.onBreak();
      };
    }, [listener, tuner]),
  );
  return tuner;
}
