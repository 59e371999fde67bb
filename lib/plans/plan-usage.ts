import type { Entitlement } from '@/lib/database/entitlement-repository';
import type { AppContext } from '@/lib/runtime/app-context';

import { getEntitlement } from './entitlement';
import { countRows } from './limit-checks';
import { getRemainingMaximumUses } from './maximum-usage';
import { getPlanLimits, type LimitReason, type PlanLimits } from './plan-limits';

export interface PlanUsage extends Entitlement {
  limits: PlanLimits;
  documentCount: number;
  libraryCount: number;
  /** Null when the plan has no daily cap. */
  remainingMaximumUses: number | null;
}

export async function getPlanUsage(context: AppContext): Promise<PlanUsage> {
  const entitlement = await getEntitlement(context.database);
  return {
    ...entitlement,
    limits: getPlanLimits(entitlement.plan),
    documentCount: await countRows(context.database, 'documents'),
    libraryCount: await countRows(context.database, 'libraries'),
    remainingMaximumUses: await getRemainingMaximumUses(context),
  };
}

export function isLimitReached(usage: PlanUsage, reason: LimitReason): boolean {
  switch (reason) {
    case 'documentLimit':
      return usage.documentCount >= usage.limits.maxDocumentCount;
    case 'libraryLimit':
      return usage.libraryCount >= usage.limits.maxLibraryCount;
    case 'maximumLimit':
      return usage.remainingMaximumUses === 0;
    case 'cloudDriveLimit':
      return !usage.limits.hasCloudDrive;
  }
}
