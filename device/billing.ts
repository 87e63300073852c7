import { type TurboModule, TurboModuleRegistry } from 'react-native';
import type { Billing } from '../ports';

const refuse = () =>
  Promise.reject(new Error('This build has no store billing module.'));

const noStore: Billing = {
  getOfferings: refuse,
  purchase: refuse,
  restore: refuse,
  getEntitlement: refuse,
  openManageSubscription: refuse,
};

/** The module's contract is in docs/releasing.md. */
export function findBilling(): Billing {
  return (
    TurboModuleRegistry.get<Billing & TurboModule>('TruebowBilling') ?? noStore
  );
}
