import type { StoreEntitlement } from '@/lib/services/billing';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { selectFirstRow } from './database';

export interface Entitlement extends StoreEntitlement {
  /** ISO 8601. Null until the store has answered once. */
  verifiedAt: string | null;
}

export function findEntitlement(executor: SqlExecutor): Promise<Entitlement | null> {
  return selectFirstRow<Entitlement>(
    executor,
    'SELECT plan, valid_until AS validUntil, verified_at AS verifiedAt FROM entitlement',
  );
}

export async function replaceEntitlement(
  executor: SqlExecutor,
  entitlement: Entitlement,
): Promise<void> {
  await executor.runStatement(
    'INSERT OR REPLACE INTO entitlement (id, plan, valid_until, verified_at) VALUES (1, ?, ?, ?)',
    [entitlement.plan, entitlement.validUntil, entitlement.verifiedAt],
  );
}
