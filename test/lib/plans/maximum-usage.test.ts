import { refreshEntitlement } from '@/lib/plans/entitlement';
import { getRemainingMaximumUses, spendMaximumUse } from '@/lib/plans/maximum-usage';
import { purchasePlan } from '@/lib/plans/purchases';
import type { AppContext } from '@/lib/runtime/app-context';
import { createTestContext } from '@/test/support/create-test-context';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

async function spendUses(context: AppContext, useCount: number) {
  await Promise.all(Array.from({ length: useCount }, () => spendMaximumUse(context)));
}

test('gives Free 3 uses a day', async () => {
  const { context } = await createTestContext();

  expect(await getRemainingMaximumUses(context)).toBe(3);
});

test('counts each of two concurrent uses', async () => {
  const { context } = await createTestContext();

  await spendUses(context, 2);

  expect(await getRemainingMaximumUses(context)).toBe(1);
});

test.each(['proMonthly', 'proYearly', 'lifetime'] as const)('has no cap on %s', async (plan) => {
  const { context } = await createTestContext();
  await spendUses(context, 3);

  await purchasePlan(context, plan);

  expect(await getRemainingMaximumUses(context)).toBeNull();
});

test('returns 0, not a negative count, after a downgrade', async () => {
  const { context, options } = await createTestContext();
  await purchasePlan(context, 'proMonthly');
  await spendUses(context, 7);

  options.setState({ storePlan: 'free' });
  await refreshEntitlement(context);

  expect(await getRemainingMaximumUses(context)).toBe(0);
});

test('resets between 23:59 and 00:01 local time', async () => {
  const { context, clock } = await createTestContext();
  clock.setCurrentDate(new Date(2027, 0, 15, 23, 59));
  await spendUses(context, 3);

  clock.advanceTime(2 * MINUTE_MS);

  expect(await getRemainingMaximumUses(context)).toBe(3);
});

// jest.config.js sets the time zone to America/New_York.
test.each([
  { dayName: 'an ordinary day', midnight: new Date(2027, 0, 15), hourCount: 24 },
  { dayName: 'the day daylight saving starts', midnight: new Date(2027, 2, 14), hourCount: 23 },
  { dayName: 'the day daylight saving ends', midnight: new Date(2027, 10, 7), hourCount: 25 },
])('resets once, after $hourCount hours, on $dayName', async ({ midnight, hourCount }) => {
  const { context, clock } = await createTestContext();
  clock.setCurrentDate(midnight);
  const resetHours = [];

  for (let elapsedHours = 1; elapsedHours <= 30; elapsedHours++) {
    await spendUses(context, 3);
    clock.advanceTime(HOUR_MS);
    if ((await getRemainingMaximumUses(context)) === 3) resetHours.push(elapsedHours);
  }

  expect(resetHours).toEqual([hourCount]);
});
