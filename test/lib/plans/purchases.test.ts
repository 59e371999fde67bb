import { getEntitlement } from '@/lib/plans/entitlement';
import { listProducts, purchasePlan, restorePlan } from '@/lib/plans/purchases';
import { STORE_TIMEOUT_MS } from '@/lib/plans/query-store';
import { createTestContext } from '@/test/support/create-test-context';

const STORE_UNREACHABLE = { kind: 'failure', reason: 'storeUnreachable' };

describe('listProducts', () => {
  test('returns the store prices with the yearly plan first', async () => {
    const { context } = await createTestContext();

    expect(await listProducts(context)).toHaveProperty('value', [
      { plan: 'proYearly', displayPrice: '$39.99' },
      { plan: 'proMonthly', displayPrice: '$4.99' },
      { plan: 'lifetime', displayPrice: '$79.99' },
    ]);
  });

  test('reports an empty catalog as unreachable', async () => {
    const { context, services } = await createTestContext();
    jest.spyOn(services.billing, 'getProducts').mockResolvedValue({ kind: 'success', value: [] });

    expect(await listProducts(context)).toEqual(STORE_UNREACHABLE);
  });

  test('reports a stalled store as unreachable', async () => {
    const { context, services, clock } = await createTestContext();
    jest.spyOn(services.billing, 'getProducts').mockReturnValue(new Promise(() => undefined));

    const products = listProducts(context);
    clock.advanceTime(STORE_TIMEOUT_MS);

    expect(await products).toEqual(STORE_UNREACHABLE);
  });
});

describe('purchasePlan', () => {
  test.each(['proMonthly', 'proYearly', 'lifetime'] as const)('stores %s', async (plan) => {
    const { context } = await createTestContext();

    await purchasePlan(context, plan);

    expect(await getEntitlement(context.database)).toMatchObject({ plan });
  });

  test.each(['cancelled', 'pending', 'failed'] as const)(
    'grants nothing for a %s purchase',
    async (purchaseOutcome) => {
      const { context } = await createTestContext({ options: { purchaseOutcome } });

      const result = await purchasePlan(context, 'lifetime');

      expect(result).toEqual({ kind: purchaseOutcome });
      expect(await getEntitlement(context.database)).toMatchObject({ plan: 'free' });
    },
  );
});

describe('restorePlan', () => {
  test('stores the plan that the store account owns', async () => {
    const { context } = await createTestContext({ options: { storePlan: 'lifetime' } });

    await restorePlan(context);

    expect(await getEntitlement(context.database)).toMatchObject({ plan: 'lifetime' });
  });

  test('rewrites verifiedAt when the plan is unchanged', async () => {
    const { context, clock } = await createTestContext();
    await purchasePlan(context, 'lifetime');
    clock.setCurrentDate(new Date('2027-06-01T08:00:00Z'));

    await restorePlan(context);

    expect((await getEntitlement(context.database)).verifiedAt).toBe('2027-06-01T08:00:00.000Z');
  });

  test('leaves the stored entitlement in force when the store is unreachable', async () => {
    const { context, options, clock } = await createTestContext();
    await purchasePlan(context, 'proYearly');
    const expectedEntitlement = await getEntitlement(context.database);
    options.setState({ isOffline: true });
    clock.advanceTime(1_000);

    const result = await restorePlan(context);

    expect(result).toEqual(STORE_UNREACHABLE);
    expect(await getEntitlement(context.database)).toEqual(expectedEntitlement);
  });
});
