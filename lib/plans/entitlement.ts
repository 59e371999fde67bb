import type { Database } from '@/lib/database/database';
import {
  findEntitlement,
  replaceEntitlement,
  type Entitlement,
} from '@/lib/database/entitlement-repository';
import type { AppContext } from '@/lib/runtime/app-context';
import type { StoreEntitlement } from '@/lib/services/billing';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { queryStore } from './query-store';

const INITIAL_ENTITLEMENT: Entitlement = { plan: 'free', validUntil: null, verifiedAt: null };

/** The refresh in flight. A newer refresh or a purchase aborts it, because its reply is outdated. */
const refreshControllers = new WeakMap<Database, AbortController>();

/** Only the store ends a plan: `validUntil` is never compared with the phone's clock. */
export async function getEntitlement(executor: SqlExecutor): Promise<Entitlement> {
  return (await findEntitlement(executor)) ?? INITIAL_ENTITLEMENT;
}

export async function saveEntitlement(
  context: AppContext,
  entitlement: StoreEntitlement,
): Promise<void> {
  abortRefresh(context);
  const verifiedAt = context.services.clock.getCurrentDate().toISOString();
  await replaceEntitlement(context.database, { ...entitlement, verifiedAt });
  context.events.emit('dataChanged', 'plan');
}

/** An unreachable store leaves the stored entitlement in force. */
export async function refreshEntitlement(context: AppContext): Promise<void> {
  abortRefresh(context);
  const controller = new AbortController();
  refreshControllers.set(context.database, controller);

  const { signal } = controller;
  const result = await queryStore(context, (billing) => billing.getCurrentEntitlement(), signal);
  if (result.kind === 'success' && !signal.aborted) await saveEntitlement(context, result.value);
}

/**
 * Refreshes the entitlement now and after every store transaction. The returned function stops the
 * sync without waiting for a stalled store.
 */
export function startEntitlementSync(context: AppContext): () => Promise<void> {
  let latestRefresh = Promise.resolve();
  function startRefresh(): void {
    // If the write fails, as on a full disk, the stored entitlement holds until the next refresh.
    latestRefresh = refreshEntitlement(context).catch(() => undefined);
  }

  const unsubscribe = context.services.billing.subscribeToTransactions(startRefresh);
  startRefresh();
  return async () => {
    unsubscribe();
    abortRefresh(context);
    await latestRefresh;
  };
}

function abortRefresh(context: AppContext): void {
  refreshControllers.get(context.database)?.abort();
}
