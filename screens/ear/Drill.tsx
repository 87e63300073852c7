import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { EarDrill } from '../../engines/EarDrill';
import { useEnginePart, useServices } from '../../state/hooks';
import { Question } from './Question';
import { Score } from './Score';

interface Props {
  drill: EarDrill;
  onAgain(): void;
  onLeave(): void;
}

/** A session under way. It waits while the player is on another screen or in another app. */
export function Drill({ drill, onAgain, onLeave }: Props) {
  const { foreground } = useServices().ports;
  const inFront = useSyncExternalStore(
    foreground.subscribe,
    foreground.isActive,
  );
  const done = useEnginePart(drill, ({ phase }) => phase === 'done');
  useFocusEffect(
    useCallback(
      () => (inFront && !done ? drill.resume() : undefined),
      [drill, inFront, done],
    ),
  );
  return done ? (
    <Score drill={drill} onAgain={onAgain} onLeave={onLeave} />
  ) : (
    <Question drill={drill} onLeave={onLeave} />
  );
}
