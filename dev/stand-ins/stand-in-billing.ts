import { addMonths } from 'date-fns/addMonths';

import type { Billing, Plan, Product, StoreEntitlement } from '@/lib/services/billing';
import type { Result } from '@/lib/services/result';

import type { StandInOptionsStore } from './stand-in-options';

const PRODUCTS: Product[] = [
  { plan: 'proMonthly', displayPrice: '$4.99' },
  { plan: 'proYearly', displayPrice: '$39.99' },
  { plan: 'lifetime', displayPrice: '$79.99' },
];

const SUBSCRIPTION_MONTH_COUNTS: Partial<Record<Plan, number>> = { proMonthly: 1, proYearly: 12 };

/** A store whose account owns `storePlan`. It is unreachable while `isOffline` is set. */
export function createStandInBilling(options: StandInOptionsStore): Billing {
  async function queryStore<Value>(value: Value): Promise<Result<Value, 'storeUnreachable'>> {
    if (options.getState().isOffline) return { kind: 'failure', reason: 'storeUnreachable' };
    return { kind: 'success', value };
  }

  function getStoreEntitlement(): StoreEntitlement {
    const plan = options.getState().storePlan;
    const monthCount = SUBSCRIPTION_MONTH_COUNTS[plan];
    const validUntil = monthCount ? addMonths(new Date(), monthCount).toISOString() : null;
    return { plan, validUntil };
  }

  return {
    getProducts: () => queryStore(PRODUCTS),
    getCurrentEntitlement: () => queryStore(getStoreEntitlement()),
    restorePurchases: () => queryStore(getStoreEntitlement()),
    async purchaseProduct(plan) {
      const { isOffline, purchaseOutcome } = options.getState();
      if (isOffline) return { kind: 'failed' };
      if (purchaseOutcome !== 'purchased') return { kind: purchaseOutcome };
      options.setState({ storePlan: plan });
      return { kind: 'purchased', entitlement: getStoreEntitlement() };
    },
    // There is no store page to open. Setting `storePlan` simulates a cancellation.
    openSubscriptionSettings: async () => undefined,
    subscribeToTransactions: (listener) =>
      options.subscribe((state, previousState) => {
        if (state.storePlan !== previousState.storePlan) listener();
      }),
  };
}
