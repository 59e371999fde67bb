import { PLAN_NAMES } from '@/constants/plan-names';
import { formatCount, formatNumber } from '@/lib/formatting/format-quantity';
import type { LimitReason } from '@/lib/plans/plan-limits';
import { isLimitReached, type PlanUsage } from '@/lib/plans/plan-usage';

/**
 * Explains the limit that opened Plans while it still applies, or else a limit that a downgrade
 * left exceeded. Returns null when there is neither.
 */
export function describeLimit(usage: PlanUsage, reason: LimitReason | undefined): string | null {
  const { plan, limits, documentCount, libraryCount } = usage;
  const planName = PLAN_NAMES[plan];

  switch (reason && isLimitReached(usage, reason) ? reason : findExceededLimit(usage)) {
    case 'documentLimit': {
      const capacity = formatCount(limits.maxDocumentCount, 'document');
      const remedy = describeRemedy(usage, documentCount - limits.maxDocumentCount);
      return `${planName} holds ${capacity}. ${remedy} to import another.`;
    }
    case 'libraryLimit': {
      const capacity = formatCount(limits.maxLibraryCount, 'library', 'libraries');
      const remedy = describeRemedy(usage, libraryCount - limits.maxLibraryCount);
      return `${planName} holds ${capacity}. ${remedy} to create another.`;
    }
    case 'maximumLimit':
      return `You’ve used today’s ${limits.maxDailyMaximumUses} Maximum answers. Upgrade, or use Deep Think until midnight.`;
    case 'cloudDriveLimit':
      return 'Cloud drive storage comes with Pro and Lifetime.';
    case null:
      return null;
  }
}

function findExceededLimit({ limits, documentCount, libraryCount }: PlanUsage): LimitReason | null {
  if (documentCount > limits.maxDocumentCount) return 'documentLimit';
  return libraryCount > limits.maxLibraryCount ? 'libraryLimit' : null;
}

function describeRemedy({ plan }: PlanUsage, excessCount: number): string {
  const quantity = excessCount === 0 ? 'one' : formatNumber(excessCount + 1);
  const remedy = plan === 'lifetime' ? `Delete ${quantity}` : `Upgrade, or delete ${quantity},`;
  return excessCount === 0 ? remedy : `Everything you have still works. ${remedy}`;
}
