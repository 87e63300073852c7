export type ProductType = 'monthly' | 'yearly' | 'lifetime';

export interface Entitlement {
  isPro: boolean;
  productType: ProductType | null;
  expiresAt: string | null;
  lastCheckedAt: string;
}
