import { runWithTimeout } from '@/lib/async/run-with-timeout';
import type { AppContext } from '@/lib/runtime/app-context';
import type { Billing } from '@/lib/services/billing';
import type { Result } from '@/lib/services/result';

// StoreKit can stall for 30 to 60 seconds without a connection.
export const STORE_TIMEOUT_MS = 15_000;

export type StoreResult<Value> = Result<Value, 'storeUnreachable'>;

/** Runs a store request that shows no prompt. A timeout or an abort counts as unreachable. */
export async function queryStore<Value>(
  context: AppContext,
  sendRequest: (billing: Billing) => Promise<StoreResult<Value>>,
  signal?: AbortSignal,
): Promise<StoreResult<Value>> {
  const { billing, clock } = context.services;
  const result = await runWithTimeout({ clock, timeoutMs: STORE_TIMEOUT_MS, signal }, () =>
    sendRequest(billing),
  );
  return result.kind === 'success' ? result.value : { kind: 'failure', reason: 'storeUnreachable' };
}
