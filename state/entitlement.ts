import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { seenAt, type CachedEntitlement } from '../practice/pro/entitlement';

interface EntitlementState {
  cached: CachedEntitlement | null;
  /** The time that the cached answer is aged against. Null until the cache has been read. */
  now: string | null;
  /** The latest check is over, with an answer or without. */
  asked: boolean;
}

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { cached: null, now: null, asked: false } as EntitlementState,
  reducers: {
    entitlementLoaded(state, { payload }: PayloadAction<CachedEntitlement>) {
      state.cached = payload;
    },
    checkBegan(state, { payload: now }: PayloadAction<string>) {
      state.now = now;
      // An answer that has only grown old may be about to be renewed.
      state.asked &&= !state.cached?.isPro;
      state.cached &&= seenAt(state.cached, new Date(now));
    },
    storeAnswered: (_, { payload }: PayloadAction<CachedEntitlement>) => ({
      cached: payload,
      now: payload.lastCheckedAt,
      asked: true,
    }),
    storeFailed(state) {
      state.asked = true;
    },
  },
});

export const { entitlementLoaded, checkBegan, storeAnswered, storeFailed } =
  entitlementSlice.actions;
