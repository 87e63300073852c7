import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { Choice } from '../../controls/Choices';
import type { ProFeature } from '../../practice/pro/features';
import { useAppSelector, useServices } from '../../state/hooks';
import { selectPlan } from '../../state/plan';
import { useAppNavigation } from '../routes';

/** The one way to a Pro feature. */
export function useGate(feature: ProFeature) {
  const navigation = useAppNavigation();
  const { store } = useServices();
  const plan = useAppSelector(selectPlan);
  const waiting = useRef<(() => void) | undefined>(undefined);

  // Back from the Paywall, the action goes on if the player has bought.
  useFocusEffect(
    useCallback(() => {
      if (selectPlan(store.getState()) === 'pro') {
        waiting.current?.();
      }
      waiting.current = undefined;
    }, [store]),
  );

  function pass(action?: () => void) {
    if (plan === 'pro') {
      action?.();
    } else {
      waiting.current = action;
      navigation.navigate('Paywall', { feature });
    }
  }

  const locked = plan === 'free';
  return {
    allowed: plan === 'pro',
    /** Whether to show a lock. Until the plan is known, a feature is neither. */
    locked,
    pass,
    /** Props for choices of which only one is free. */
    choices: <Value>(
      all: readonly Choice<Value>[],
      free: Value,
      choose: (value: Value) => void,
    ) => ({
      choices: all.map(choice => ({
        ...choice,
        locked: locked && choice.value !== free,
      })),
      onChange: (value: Value) =>
        value === free ? choose(value) : pass(() => choose(value)),
    }),
  };
}
