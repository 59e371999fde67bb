import type { Result } from './result';

export type PaidPlan = 'proMonthly' | 'proYearly' | 'lifetime';

export type Plan = 'free' | PaidPlan;

export interface Product {
  plan: PaidPlan;
  /** Localized by the store. */
  displayPrice: string;
}

/** The best plan that the store account holds. */
export interface StoreEntitlement {
  plan: Plan;
  /** ISO 8601. Informational: a subscription in its grace period is valid past this date. */
  validUntil: string | null;
}

export type PurchaseResult =
  | { kind: 'purchased'; entitlement: StoreEntitlement }
  | { kind: 'cancelled' }
  | { kind: 'pending' }
  | { kind: 'failed' };

/** The app store's own billing. */
export interface Billing {
  getProducts(): Promise<Result<Product[], 'storeUnreachable'>>;
  purchaseProduct(plan: PaidPlan): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt, so only the Restore button calls it. */
  restorePurchases(): Promise<Result<StoreEntitlement, 'storeUnreachable'>>;
  getCurrentEntitlement(): Promise<Result<StoreEntitlement, 'storeUnreachable'>>;
  /** Opens the store's subscription management page. */
  openSubscriptionSettings(): Promise<void>;
  /** Reports renewals, refunds and completed pending purchases. Returns the unsubscribe function. */
  subscribeToTransactions(listener: () => void): () => void;
}
