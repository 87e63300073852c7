import type { ProductType, ShopOutcome } from '../practice/pro/entitlement';
import type { ProFeature } from '../practice/pro/features';
import type { Passage } from './explanations';

export const FEATURE_PASSAGES: Record<ProFeature, Passage> = {
  practice: {
    title: 'Guided practice',
    text: 'Scales and arpeggios in every key',
  },
  history: {
    title: 'Complete take history',
    text: 'Every take, and a month of tendencies',
  },
  positions: {
    title: 'The full fingerboard',
    text: 'Second to seventh position',
  },
  keys: { title: 'Key highlighting', text: 'See any scale under your fingers' },
  ear: { title: 'More ear training', text: 'Intervals and higher positions' },
  intonation: {
    title: 'Intonation controls',
    text: 'Tolerance, temperament and smoothing',
  },
};

export const PRODUCTS: Record<
  ProductType,
  { name: string; terms: string; owned: string }
> = {
  monthly: {
    name: 'Monthly',
    terms: 'Renews every month until you cancel',
    owned: 'monthly subscription',
  },
  yearly: {
    name: 'Yearly',
    terms: 'Renews every year until you cancel',
    owned: 'yearly subscription',
  },
  lifetime: {
    name: 'Lifetime',
    terms: 'One payment. Never renews',
    owned: 'lifetime purchase',
  },
};

export const STORE_UNAVAILABLE = 'Store unavailable, try again';

const ownedName = (product: ProductType | null) =>
  product ? PRODUCTS[product].owned : 'purchase';

export function planText(product: ProductType | null): string {
  return `You have Pro, through your ${ownedName(product)}.`;
}

export function outcomeText({ errand, answer }: ShopOutcome): string {
  if (errand === 'buy') {
    if (answer === null) {
      return 'The purchase did not go through. If you were charged, choose Restore purchases.';
    }
    return answer.isPro
      ? 'Welcome to Truebow Pro.'
      : 'The store has not confirmed the purchase yet. Pro starts once it does.';
  }
  if (answer === null) {
    return STORE_UNAVAILABLE;
  }
  return answer.isPro
    ? `Restored your ${ownedName(answer.productType)}.`
    : 'No purchases were found for this store account.';
}
