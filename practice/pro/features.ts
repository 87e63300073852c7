import { pick } from 'es-toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../settings';

/** All that is Pro, with what a free player has of it. */
export const PRO_FEATURES = {
  practice: {},
  history: { free: 3 },
  positions: { free: 1 },
  keys: {},
  ear: { free: { kind: 'notes', highestPosition: 1 } },
  intonation: {
    free: pick(DEFAULT_SETTINGS, [
      'toleranceCents',
      'temperament',
      'smoothing',
    ]),
  },
} as const;

export type ProFeature = keyof typeof PRO_FEATURES;

/** The player's own choices stay stored through a lapse, and come back with Pro. */
export function settingsInForce(chosen: Settings, isPro: boolean): Settings {
  return isPro ? chosen : { ...chosen, ...PRO_FEATURES.intonation.free };
}
