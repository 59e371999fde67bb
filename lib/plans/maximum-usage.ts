import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { AppContext } from '@/lib/runtime/app-context';
import { readStoredJson } from '@/lib/settings/read-stored-json';

import { getCurrentLimits } from './limit-checks';
import { formatLocalDate } from './local-date';

const USAGE_DAY_KEY = 'usageDay';

const usageDaySchema = z.object({ date: z.string(), maximumUses: z.int().nonnegative() });

type UsageDay = z.infer<typeof usageDaySchema>;

// The key-value store has no transactions, so read-modify-write cycles take turns.
const writeMutex = new Mutex();

/** Returns null when the plan has no daily cap. */
export async function getRemainingMaximumUses(context: AppContext): Promise<number | null> {
  const { maxDailyMaximumUses } = await getCurrentLimits(context.database);
  if (maxDailyMaximumUses === Infinity) return null;
  const { maximumUses } = await getCurrentUsageDay(context);
  return Math.max(0, maxDailyMaximumUses - maximumUses);
}

export async function spendMaximumUse(context: AppContext): Promise<void> {
  await writeMutex.runExclusive(async () => {
    const { date, maximumUses } = await getCurrentUsageDay(context);
    const usageDay: UsageDay = { date, maximumUses: maximumUses + 1 };
    await context.services.keyValueStore.setItem(USAGE_DAY_KEY, JSON.stringify(usageDay));
  });
  context.events.emit('dataChanged', 'plan');
}

async function getCurrentUsageDay({ services }: AppContext): Promise<UsageDay> {
  const storedDay = await readStoredJson(services.keyValueStore, USAGE_DAY_KEY, usageDaySchema);
  const date = formatLocalDate(services.clock.getCurrentDate());
  return storedDay?.date === date ? storedDay : { date, maximumUses: 0 };
}
