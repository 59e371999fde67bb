import { openURL } from 'expo-linking';

import type {
  Billing,
  PaidPlan,
  Product,
  PurchaseResult,
  StoreEntitlement,
} from '@/lib/services/billing';
import type { PlatformName } from '@/lib/services/interface-services';
import type { Result } from '@/lib/services/result';
import { getStoreBillingModule, type NativePurchase } from '@/modules/store-billing';

/** The same identifiers are registered in both stores. */
const PRODUCT_IDS: Record<PaidPlan, string> = {
  proMonthly: 'ibid.pro.monthly',
  proYearly: 'ibid.pro.yearly',
  lifetime: 'ibid.lifetime',
};

const PLANS_IN_ASCENDING_ORDER: PaidPlan[] = ['proMonthly', 'proYearly', 'lifetime'];

const SUBSCRIPTION_SETTINGS_URLS: Record<PlatformName, string> = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

export function createPhoneBilling(platform: PlatformName): Billing {
  const store = getStoreBillingModule();
  return {
    getProducts: () => callStore(listProducts),
    purchaseProduct: (plan) => purchasePlan(plan).catch(() => ({ kind: 'failed' })),
    getCurrentEntitlement: () => callStore(readEntitlement),
    restorePurchases: () =>
      callStore(async () => {
        // Play has no restore call: its query covers the whole account.
        if (platform === 'ios') await store.syncPurchases();
        return readEntitlement();
      }),
    async openSubscriptionSettings() {
      await openURL(SUBSCRIPTION_SETTINGS_URLS[platform]);
    },
    subscribeToTransactions(listener) {
      const subscription = store.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}

async function callStore<Value>(
  operation: () => Promise<Value>,
): Promise<Result<Value, 'storeUnreachable'>> {
  try {
    return { kind: 'success', value: await operation() };
  } catch {
    return { kind: 'failure', reason: 'storeUnreachable' };
  }
}

async function listProducts(): Promise<Product[]> {
  const storeProducts = await getStoreBillingModule().listProducts(Object.values(PRODUCT_IDS));
  // Offline, StoreKit can return an empty list in place of an error.
  if (storeProducts.length === 0) throw new Error('The store returned none of PRODUCT_IDS');
  return PLANS_IN_ASCENDING_ORDER.flatMap((plan) => {
    const product = storeProducts.find(({ productId }) => productId === PRODUCT_IDS[plan]);
    return product ? [{ plan, displayPrice: product.displayPrice }] : [];
  });
}

async function purchasePlan(plan: PaidPlan): Promise<PurchaseResult> {
  const store = getStoreBillingModule();
  const productId = PRODUCT_IDS[plan];
  const outcome = await store.purchaseProduct(productId);

  if (outcome === 'purchased') {
    // The user has paid, so the plan is granted even if this query fails or is out of date.
    const purchases = await store.listPurchases().catch(() => []);
    return { kind: 'purchased', entitlement: selectEntitlement([...purchases, { productId }]) };
  }
  if (outcome === 'alreadyOwned') {
    const purchases = await store.listPurchases();
    if (!purchases.some((purchase) => purchase.productId === productId)) return { kind: 'pending' };
    return { kind: 'purchased', entitlement: selectEntitlement(purchases) };
  }
  return { kind: outcome };
}

async function readEntitlement(): Promise<StoreEntitlement> {
  return selectEntitlement(await getStoreBillingModule().listPurchases());
}

function selectEntitlement(purchases: NativePurchase[]): StoreEntitlement {
  let entitlement: StoreEntitlement = { plan: 'free', validUntil: null };
  for (const plan of PLANS_IN_ASCENDING_ORDER) {
    const purchase = purchases.find(({ productId }) => productId === PRODUCT_IDS[plan]);
    if (purchase) entitlement = { plan, validUntil: purchase.expiresAt ?? null };
  }
  return entitlement;
}
