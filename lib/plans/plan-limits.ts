import type { Plan } from '@/lib/services/billing';

/** `Infinity` means no limit. */
export interface PlanLimits {
  /** Across all libraries. */
  maxDocumentCount: number;
  maxLibraryCount: number;
  maxDailyMaximumUses: number;
  hasCloudDrive: boolean;
}

export type LimitReason = 'documentLimit' | 'libraryLimit' | 'maximumLimit' | 'cloudDriveLimit';

const PRO_LIMITS: PlanLimits = {
  maxDocumentCount: 1_000,
  maxLibraryCount: 10,
  maxDailyMaximumUses: Infinity,
  hasCloudDrive: true,
};

const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: { maxDocumentCount: 5, maxLibraryCount: 1, maxDailyMaximumUses: 3, hasCloudDrive: false },
  proMonthly: PRO_LIMITS,
  proYearly: PRO_LIMITS,
  lifetime: { ...PRO_LIMITS, maxDocumentCount: Infinity, maxLibraryCount: 20 },
};

export function getPlanLimits(plan: Plan): PlanLimits {
  return PLAN_LIMITS[plan];
}
