import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useServices } from '../../state/hooks';

/** The note player, whose sound does not follow the player to another screen. */
export function usePlayer() {
  const { player } = useServices();
  const focused = useIsFocused();
  // A layout effect, so that it is over before the next screen's effects start a sound.
  useLayoutEffect(
    () => (focused ? () => player.stop() : undefined),
    [focused, player],
  );
  return player;
}
