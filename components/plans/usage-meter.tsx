import type { ReactElement } from 'react';

import { Meter } from '@/components/ui/meter';
import { formatNumber } from '@/lib/formatting/format-quantity';

interface UsageMeterProps {
  label: string;
  count: number;
  /** `Infinity` means no limit. */
  maxCount: number;
}

export function UsageMeter({ label, count, maxCount }: UsageMeterProps): ReactElement {
  return (
    <Meter
      label={label}
      valueText={formatUsage(count, maxCount)}
      fraction={count / maxCount}
      color={count >= maxCount ? 'warning' : 'brand'}
    />
  );
}

function formatUsage(count: number, maxCount: number): string {
  if (maxCount !== Infinity) return `${formatNumber(count)} of ${formatNumber(maxCount)}`;
  return count === 0 ? 'No limit' : `${formatNumber(count)} · No limit`;
}
