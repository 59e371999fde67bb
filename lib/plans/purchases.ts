import type { AppContext } from '@/lib/runtime/app-context';
import type { PaidPlan, Plan, Product, PurchaseResult } from '@/lib/services/billing';

import { saveEntitlement } from './entitlement';
import { queryStore, type StoreResult } from './query-store';

const DISPLAY_ORDER: PaidPlan[] = ['proYearly', 'proMonthly', 'lifetime'];

export function isSubscription(plan: Plan): boolean {
  return plan === 'proMonthly' || plan === 'proYearly';
}

/** Returns the store's products in display order. An empty catalog counts as unreachable. */
export async function listProducts(context: AppContext): Promise<StoreResult<Product[]>> {
  const result = await queryStore(context, (billing) => billing.getProducts());
  if (result.kind === 'failure' || result.value.length === 0) {
    return { kind: 'failure', reason: 'storeUnreachable' };
  }
  const products = DISPLAY_ORDER.flatMap((plan) =>
    result.value.filter((product) => product.plan === plan),
  );
  return { kind: 'success', value: products };
}

/** Lifetime includes everything, so its owner is offered nothing. */
export function selectOfferedProducts(products: Product[], currentPlan: Plan): Product[] {
  if (currentPlan === 'lifetime') return [];
  return products.filter((product) => product.plan !== currentPlan);
}

/** A pending purchase grants nothing until the store reports its transaction. */
export async function purchasePlan(context: AppContext, plan: PaidPlan): Promise<PurchaseResult> {
  const result = await context.services.billing.purchaseProduct(plan);
  if (result.kind === 'purchased') await saveEntitlement(context, result.entitlement);
  return result;
}

/** Has no timeout, because the store may be waiting for the user to sign in. */
export async function restorePlan(context: AppContext): Promise<StoreResult<Plan>> {
  const result = await context.services.billing.restorePurchases();
  if (result.kind === 'failure') return result;
  await saveEntitlement(context, result.value);
  return { kind: 'success', value: result.value.plan };
}
