import { selectFirstRow } from '@/lib/database/database';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { getEntitlement } from './entitlement';
import { getPlanLimits, type PlanLimits } from './plan-limits';

/** Call inside the transaction that inserts the document, so concurrent imports cannot overshoot. */
export async function canAddDocument(executor: SqlExecutor): Promise<boolean> {
  const { maxDocumentCount } = await getCurrentLimits(executor);
  return (await countRows(executor, 'documents')) < maxDocumentCount;
}

export async function canAddLibrary(executor: SqlExecutor): Promise<boolean> {
  const { maxLibraryCount } = await getCurrentLimits(executor);
  return (await countRows(executor, 'libraries')) < maxLibraryCount;
}

export async function canUseCloudDrive(executor: SqlExecutor): Promise<boolean> {
  return (await getCurrentLimits(executor)).hasCloudDrive;
}

export async function getCurrentLimits(executor: SqlExecutor): Promise<PlanLimits> {
  return getPlanLimits((await getEntitlement(executor)).plan);
}

/** Queued and failed documents count, because either can become ready without another check. */
export async function countRows(
  executor: SqlExecutor,
  table: 'documents' | 'libraries',
): Promise<number> {
  const row = await selectFirstRow<{ rowCount: number }>(
    executor,
    `SELECT COUNT(*) AS rowCount FROM ${table}`,
  );
  return row?.rowCount ?? 0;
}
