import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../state/hooks';

/** The note player, whose sound does not follow the player to another screen. */
export function usePlayer() {
  const { player } = useServices();
  useFocusEffect(useCallback(() => () => player.stop(), [player]));
  return player;
}
