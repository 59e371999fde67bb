import { getEntitlement, refreshEntitlement, startEntitlementSync } from '@/lib/plans/entitlement';
import { purchasePlan } from '@/lib/plans/purchases';
import { STORE_TIMEOUT_MS } from '@/lib/plans/query-store';
import type { AppContext } from '@/lib/runtime/app-context';
import type { Plan } from '@/lib/services/billing';
import { createTestContext } from '@/test/support/create-test-context';
import { registerCleanup } from '@/test/support/test-cleanup';
import { waitUntil } from '@/test/support/wait-until';

async function getPlan(context: AppContext) {
  return (await getEntitlement(context.database)).plan;
}

function waitForPlanEvent(context: AppContext) {
  return new Promise((resolve) => context.events.on('dataChanged', resolve));
}

async function startSync(context: AppContext) {
  registerCleanup(startEntitlementSync(context));
  await waitUntil(async () => (await getEntitlement(context.database)).verifiedAt);
}

/** Stalls the next entitlement request. Returns the function that sends its reply. */
function stallEntitlementRequest(context: AppContext) {
  let sendReply: (plan: Plan) => void;
  jest.spyOn(context.services.billing, 'getCurrentEntitlement').mockReturnValueOnce(
    new Promise((resolve) => {
      sendReply = (plan) => resolve({ kind: 'success', value: { plan, validUntil: null } });
    }),
  );
  return (plan: Plan) => sendReply(plan);
}

test('is Free before the store has answered', async () => {
  const { context } = await createTestContext();

  expect(await getEntitlement(context.database)).toMatchObject({ plan: 'free', verifiedAt: null });
});

describe('refreshEntitlement', () => {
  test('keeps a paid plan past validUntil while the store is unreachable', async () => {
    const { context, options, clock } = await createTestContext();
    await purchasePlan(context, 'proMonthly');
    const expectedEntitlement = await getEntitlement(context.database);
    options.setState({ isOffline: true, storePlan: 'free' });
    clock.setCurrentDate(new Date(2099, 0, 1));

    await refreshEntitlement(context);

    expect(await getEntitlement(context.database)).toEqual(expectedEntitlement);
  });

  test('keeps the stored plan when the store times out', async () => {
    const { context, clock } = await createTestContext();
    await purchasePlan(context, 'lifetime');
    stallEntitlementRequest(context);

    const refresh = refreshEntitlement(context);
    clock.advanceTime(STORE_TIMEOUT_MS);
    await refresh;

    expect(await getPlan(context)).toBe('lifetime');
  });

  test('ignores a reply that was requested before a purchase', async () => {
    const { context } = await createTestContext();
    const sendReply = stallEntitlementRequest(context);
    const refresh = refreshEntitlement(context);
    await purchasePlan(context, 'proYearly');

    sendReply('free');
    await refresh;

    expect(await getPlan(context)).toBe('proYearly');
  });
});

describe('startEntitlementSync', () => {
  test('reads the plan of the store account at launch', async () => {
    const { context } = await createTestContext({ options: { storePlan: 'proYearly' } });

    await startSync(context);

    expect(await getPlan(context)).toBe('proYearly');
  });

  test('grants a pending purchase when the store completes it', async () => {
    const { context, options } = await createTestContext({
      options: { purchaseOutcome: 'pending' },
    });
    await startSync(context);
    await purchasePlan(context, 'lifetime');

    options.setState({ storePlan: 'lifetime' });
    await waitForPlanEvent(context);

    expect(await getPlan(context)).toBe('lifetime');
  });

  test('downgrades after a refund', async () => {
    const { context, options } = await createTestContext({ options: { storePlan: 'lifetime' } });
    await startSync(context);

    options.setState({ storePlan: 'free' });
    await waitForPlanEvent(context);

    expect(await getPlan(context)).toBe('free');
  });

  test('stops without waiting for a stalled store', async () => {
    const { context } = await createTestContext();
    stallEntitlementRequest(context);
    const stopSync = startEntitlementSync(context);

    await expect(stopSync()).resolves.toBeUndefined();
  });

  test('ignores transactions after it is stopped', async () => {
    const { context, options } = await createTestContext();
    const stopSync = startEntitlementSync(context);
    await stopSync();
    const getCurrentEntitlement = jest.spyOn(context.services.billing, 'getCurrentEntitlement');

    options.setState({ storePlan: 'lifetime' });

    expect(getCurrentEntitlement).not.toHaveBeenCalled();
  });
});
