import dayjs from 'dayjs';
import * as v from 'valibot';

export const PRODUCT_TYPES = ['monthly', 'yearly', 'lifetime'] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

export const EntitlementSchema = v.object({
  isPro: v.boolean(),
  productType: v.nullable(v.picklist(PRODUCT_TYPES)),
  expiresAt: v.nullable(v.string()),
  lastCheckedAt: v.string(),
});

export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

export type Errand = 'buy' | 'restore' | 'manage';

/** How an errand to the store ended. The answer is null when it failed. */
export interface ShopOutcome {
  errand: Errand;
  answer: Entitlement | null;
}

export const CachedEntitlementSchema = v.object({
  ...EntitlementSchema.entries,
  /** The latest that the clock has shown since the check, which tells when it is set back. */
  latestSeenAt: v.string(),
});

/** The store's last answer. */
export type CachedEntitlement = v.InferOutput<typeof CachedEntitlementSchema>;

const HONOURED_HOURS = 7 * 24;
const CLOCK_SLACK_HOURS = 24;

/** Stamped by our own clock, since that is the one it will be aged by. */
export function cacheAnswer(answer: Entitlement, now: Date): CachedEntitlement {
  return {
    ...answer,
    lastCheckedAt: now.toISOString(),
    latestSeenAt: now.toISOString(),
  };
}

export function seenAt(
  cached: CachedEntitlement,
  now: Date,
): CachedEntitlement {
  return dayjs(now).isAfter(cached.latestSeenAt)
    ? { ...cached, latestSeenAt: now.toISOString() }
    : cached;
}

/** `expiresAt` plays no part: offline, a renewal cannot be seen. */
export function grantsPro(cached: CachedEntitlement, now: Date): boolean {
  const hoursSince = (time: string) => dayjs(now).diff(time, 'hour', true);
  return (
    cached.isPro &&
    (cached.productType === 'lifetime' ||
      (hoursSince(cached.lastCheckedAt) <= HONOURED_HOURS &&
        hoursSince(cached.latestSeenAt) >= -CLOCK_SLACK_HOURS))
  );
}
