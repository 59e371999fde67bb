import { phone } from '@/test/platform/mocks/mock-phone';

import { createPhoneBilling } from '@/platform/phone-billing';

const MONTHLY = { productId: 'ibid.pro.monthly', expiresAt: '2027-02-15T12:00:00Z' };
const LIFETIME = { productId: 'ibid.lifetime' };
const UNREACHABLE = { kind: 'failure', reason: 'storeUnreachable' };
const STORE_ERROR = new Error('The store is offline');

describe('getProducts', () => {
  test('returns the store prices in plan order', async () => {
    phone.storeBilling.listProducts.mockResolvedValue([
      { productId: 'ibid.lifetime', displayPrice: '59,99 €' },
      { productId: 'ibid.pro.monthly', displayPrice: '4,99 €' },
    ]);

    expect(await createPhoneBilling('ios').getProducts()).toEqual({
      kind: 'success',
      value: [
        { plan: 'proMonthly', displayPrice: '4,99 €' },
        { plan: 'lifetime', displayPrice: '59,99 €' },
      ],
    });
  });

  test('treats an empty catalog as an unreachable store', async () => {
    phone.storeBilling.listProducts.mockResolvedValue([]);

    expect(await createPhoneBilling('ios').getProducts()).toEqual(UNREACHABLE);
  });
});

describe('getCurrentEntitlement', () => {
  test.each([
    ['free', [{ productId: 'retired.product' }], null],
    ['proMonthly', [MONTHLY], MONTHLY.expiresAt],
    ['lifetime', [LIFETIME, MONTHLY], null],
  ])('selects %s as the best plan', async (plan, purchases, validUntil) => {
    phone.storeBilling.listPurchases.mockResolvedValue(purchases);

    expect(await createPhoneBilling('ios').getCurrentEntitlement()).toEqual({
      kind: 'success',
      value: { plan, validUntil },
    });
  });

  test('reports a failed query as unreachable, not as the free plan', async () => {
    phone.storeBilling.listPurchases.mockRejectedValue(STORE_ERROR);

    expect(await createPhoneBilling('android').getCurrentEntitlement()).toEqual(UNREACHABLE);
  });
});

describe('purchaseProduct', () => {
  const purchaseMonthly = () => createPhoneBilling('android').purchaseProduct('proMonthly');

  test.each(['cancelled', 'pending', 'failed'])('grants nothing when %s', async (kind) => {
    phone.storeBilling.purchaseProduct.mockResolvedValue(kind);

    expect(await purchaseMonthly()).toEqual({ kind });
  });

  test.each(['purchased', 'alreadyOwned'])('grants a listed product after %s', async (outcome) => {
    phone.storeBilling.purchaseProduct.mockResolvedValue(outcome);
    phone.storeBilling.listPurchases.mockResolvedValue([MONTHLY]);

    expect(await purchaseMonthly()).toEqual({
      kind: 'purchased',
      entitlement: { plan: 'proMonthly', validUntil: MONTHLY.expiresAt },
    });
  });

  test('grants a paid product when the following query fails', async () => {
    phone.storeBilling.purchaseProduct.mockResolvedValue('purchased');
    phone.storeBilling.listPurchases.mockRejectedValue(STORE_ERROR);

    expect(await purchaseMonthly()).toMatchObject({ entitlement: { plan: 'proMonthly' } });
  });

  test('reports an owned but unpaid product as pending', async () => {
    phone.storeBilling.purchaseProduct.mockResolvedValue('alreadyOwned');

    expect(await purchaseMonthly()).toEqual({ kind: 'pending' });
  });

  test('fails when the store rejects', async () => {
    phone.storeBilling.purchaseProduct.mockRejectedValue(STORE_ERROR);

    expect(await purchaseMonthly()).toEqual({ kind: 'failed' });
  });
});

test.each([
  ['ios', 1],
  ['android', 0],
] as const)('restorePurchases on %s makes %i sync calls', async (platform, expectedCount) => {
  phone.storeBilling.listPurchases.mockResolvedValue([LIFETIME]);

  const result = await createPhoneBilling(platform).restorePurchases();

  expect(result).toMatchObject({ value: { plan: 'lifetime' } });
  expect(phone.storeBilling.syncPurchases).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
] as const)('opens the subscription settings on %s', async (platform, expectedUrl) => {
  await createPhoneBilling(platform).openSubscriptionSettings();

  expect(phone.linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('reports transactions until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createPhoneBilling('ios').subscribeToTransactions(listener);

  phone.storeBilling.events.emit('onPurchasesChanged');
  unsubscribe();
  phone.storeBilling.events.emit('onPurchasesChanged');

  expect(listener).toHaveBeenCalledTimes(1);
});
