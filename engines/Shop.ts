import { withTimeout } from 'es-toolkit';
import * as v from 'valibot';
import type { Billing, Offering } from '../ports';
import {
  EntitlementSchema,
  PRODUCT_TYPES,
  type Entitlement,
  type Errand,
  type ProductType,
  type ShopOutcome,
} from '../practice/pro/entitlement';
import { Observable } from './Observable';

const ANSWER_TIMEOUT_MS = 10_000;
/** Buying and restoring may wait for the player to sign in to the store. */
const ERRAND_TIMEOUT_MS = 90_000;

const OfferingsSchema = v.pipe(
  v.array(
    v.object({ productType: v.picklist(PRODUCT_TYPES), price: v.string() }),
  ),
  v.nonEmpty(),
);
const CancelledSchema = v.object({ code: v.literal('cancelled') });

/** The app store, with time limits and checked answers. Its state is the errand under way. */
export class Shop extends Observable<Errand | null> {
  private answers = 0;

  constructor(
    private readonly billing: Billing,
    private readonly onAnswer: (entitlement: Entitlement) => void,
    private readonly onOutcome: (outcome: ShopOutcome) => void,
  ) {
    super(null);
  }

  async offerings(): Promise<Offering[]> {
    return v.parse(
      OfferingsSchema,
      await withTimeout(() => this.billing.getOfferings(), ANSWER_TIMEOUT_MS),
    );
  }

  async check(): Promise<void> {
    const answersBefore = this.answers;
    const answer = await withTimeout(
      () => this.billing.getEntitlement(),
      ANSWER_TIMEOUT_MS,
    );
    // A slow "not Pro" must not undo a purchase that overtook it.
    if (this.answers === answersBefore) {
      this.accept(answer);
    }
  }

  buy(productType: ProductType) {
    return this.run('buy', () => this.billing.purchase(productType));
  }

  restore() {
    return this.run('restore', () => this.billing.restore());
  }

  manage() {
    return this.billing
      .openManageSubscription()
      .catch(() => this.onOutcome({ errand: 'manage', answer: null }));
  }

  /** One at a time, so that a double tap buys once. A cancelled errand has no outcome. */
  private async run(errand: Errand, ask: () => Promise<Entitlement>) {
    if (this.state !== null) {
      return;
    }
    this.publish(errand);
    try {
      // The answer is accepted whenever it comes, so a purchase that is late still counts.
      const answer = await withTimeout(
        async () => this.accept(await ask()),
        ERRAND_TIMEOUT_MS,
      );
      this.onOutcome({ errand, answer });
    } catch (error) {
      if (!v.is(CancelledSchema, error)) {
        this.onOutcome({ errand, answer: null });
      }
    } finally {
      this.publish(null);
    }
  }

  private accept(answer: unknown): Entitlement {
    const entitlement = v.parse(EntitlementSchema, answer);
    this.answers++;
    this.onAnswer(entitlement);
    return entitlement;
  }
}
