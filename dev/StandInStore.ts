import dayjs from 'dayjs';
import { delay, noop } from 'es-toolkit';
import type { Billing, Offering } from '../ports';
import type { Entitlement, ProductType } from '../practice/pro/entitlement';

export const STORE_BEHAVIOURS = [
  'ok',
  'fail',
  'slow',
  'refuse',
  'silent',
] as const;

const SLOW_MS = 3000;
const TERMS = { monthly: 'month', yearly: 'year' } as const;

/** An app store in memory. It answers, fails, is slow, is refused by the player, or never answers. */
export class StandInStore implements Billing {
  behaviour: (typeof STORE_BEHAVIOURS)[number] = 'ok';
  owned: ProductType | null = null;

  constructor(
    private readonly events: {
      onPurchase?(product: ProductType): void;
      onManage?(): void;
    } = {},
  ) {}

  async getOfferings(): Promise<Offering[]> {
    await this.reach();
    return [
      { productType: 'monthly', price: '$3.99' },
      { productType: 'yearly', price: '$24.99' },
      { productType: 'lifetime', price: '$59.99' },
    ];
  }

  async purchase(productType: ProductType): Promise<Entitlement> {
    await this.reach();
    if (this.behaviour === 'refuse') {
      throw Object.assign(new Error('The player cancelled.'), {
        code: 'cancelled',
      });
    }
    this.owned = productType;
    this.events.onPurchase?.(productType);
    return this.entitlement();
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    // Made before the wait, so that a slow answer can be out of date, as a real one can.
    const answer = this.entitlement();
    await this.reach();
    return answer;
  }

  async openManageSubscription(): Promise<void> {
    await this.reach();
    this.events.onManage?.();
  }

  private async reach(): Promise<void> {
    if (this.behaviour === 'fail') {
      throw new Error('The store cannot be reached.');
    }
    if (this.behaviour === 'slow') {
      await delay(SLOW_MS);
    }
    if (this.behaviour === 'silent') {
      await new Promise(noop);
    }
  }

  private entitlement(): Entitlement {
    const { owned } = this;
    return {
      isPro: owned !== null,
      productType: owned,
      expiresAt:
        owned === null || owned === 'lifetime'
          ? null
          : dayjs().add(1, TERMS[owned]).toISOString(),
      lastCheckedAt: dayjs().toISOString(),
    };
  }
}
