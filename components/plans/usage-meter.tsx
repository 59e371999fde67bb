import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Meter } from '@/components/ui/meter';
import { formatNumber } from '@/lib/formatting/format-quantity';

interface UsageMeterProps {
  label: string;
  count: number;
  /** `Infinity` means no limit. */
  maxCount: number;
}

export function UsageMeter({ label, count, maxCount }: UsageMeterProps): ReactElement {
  if (maxCount === Infinity) {
    return (
      <Row gap="xs" style={layoutStyles.spaceBetween}>
        <AppText variant="captionStrong">{label}</AppText>
        <AppText variant="caption" color="textMuted">
          {count === 0 ? 'No limit' : `${formatNumber(count)} · No limit`}
        </AppText>
      </Row>
    );
  }
  return (
    <Meter
      label={label}
      valueText={`${formatNumber(count)} of ${formatNumber(maxCount)}`}
      fraction={count / maxCount}
      color={count >= maxCount ? 'warning' : 'brand'}
    />
  );
}
