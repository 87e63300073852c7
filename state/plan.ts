import { createSelector } from '@reduxjs/toolkit';
import { grantsPro } from '../practice/pro/entitlement';
import { settingsInForce } from '../practice/pro/features';
import type { AppState } from './store';

/** While it is unknown nothing is unlocked, but no lock is shown either. */
type Plan = 'pro' | 'free' | 'unknown';

const selectEntitledPlan = createSelector(
  (state: AppState) => state.entitlement,
  ({ cached, now, asked }): Plan => {
    if (cached && now && grantsPro(cached, new Date(now))) {
      return 'pro';
    }
    return now && (asked || cached?.isPro === false) ? 'free' : 'unknown';
  },
);

/** Only Pro starts a run, and nobody is downgraded in the middle of one. */
export function selectPlan(state: AppState): Plan {
  return state.run.progress?.ending === null
    ? 'pro'
    : selectEntitledPlan(state);
}

export function selectOwnedProduct(state: AppState) {
  return state.entitlement.cached?.productType ?? null;
}

export const selectSettings = createSelector(
  (state: AppState) => state.settings,
  (state: AppState) => selectPlan(state) === 'pro',
  settingsInForce,
);
