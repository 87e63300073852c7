import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';
import { foreground } from '../device/foreground';
import type { Microphone, Ports } from '../ports';
import { PRODUCT_TYPES } from '../practice/pro/entitlement';
import { createBrowserSpeaker } from './browserSpeaker';
import type { Options } from './options';
import { openBrowserDatabase } from './sqlite/browserDatabase';
import { StandInStore } from './StandInStore';

const PURCHASE = 'standInPurchase';

/** Like a store account, it remembers a purchase across reloads unless `plan` says otherwise. */
function createStore({ plan, store: behaviour }: Options) {
  const store = new StandInStore({
    onPurchase: product => localStorage.setItem(PURCHASE, product),
    onManage: () =>
      console.info("A phone opens the store's subscription page here."),
  });
  const bought = PRODUCT_TYPES.find(
    product => product === localStorage.getItem(PURCHASE),
  );
  store.owned =
    plan === 'free' ? null : bought ?? (plan === 'pro' ? 'yearly' : null);
  store.behaviour = behaviour;
  return store;
}

export function createBrowserPorts(
  options: Options,
  microphone: Microphone,
): Ports {
  return {
    microphone,
    speaker: createBrowserSpeaker(),
    openDatabase: () => openBrowserDatabase(options.takes),
    preferences: AsyncStorage,
    billing: createStore(options),
    foreground,
    screenReader: {
      // A page cannot tell, and a live region costs nothing without one.
      isOn: () => true,
      announce: text =>
        document.getElementById('announcements')?.replaceChildren(text),
    },
    textSize: {
      scale: () => (options.text ?? 100) / 100,
      subscribe: () => noop,
    },
    shareTheme: noop,
    keepAwake: noop,
    openSystemSettings: () =>
      console.info("Allow the microphone in the browser's site settings."),
    hideSplash: noop,
  };
}
