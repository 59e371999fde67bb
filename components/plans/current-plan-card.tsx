import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Column, Divider, layoutStyles, Row } from '@/components/ui/layout';
import { LinkButton } from '@/components/ui/link-button';
import { PLAN_NAMES } from '@/constants/plan-names';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { useAction } from '@/hooks/use-action';
import type { PlanUsage } from '@/lib/plans/plan-usage';

import { UsageMeter } from './usage-meter';

export function CurrentPlanCard({ usage }: { usage: PlanUsage }): ReactElement {
  const { plan, limits, remainingMaximumUses } = usage;
  const maximumUseCount =
    remainingMaximumUses === null ? 0 : limits.maxDailyMaximumUses - remainingMaximumUses;
  return (
    <Card accent={plan === 'lifetime' ? 'brand' : undefined}>
      <Row style={layoutStyles.spaceBetween}>
        <AppText role="heading" variant="title">
          {PLAN_NAMES[plan]}
        </AppText>
        <Badge label="Current plan" tone="primary" />
      </Row>
      <Column>
        <UsageMeter
          label="Documents"
          count={usage.documentCount}
          maxCount={limits.maxDocumentCount}
        />
        <UsageMeter
          label="Libraries"
          count={usage.libraryCount}
          maxCount={limits.maxLibraryCount}
        />
        <UsageMeter
          label="Maximum today"
          count={maximumUseCount}
          maxCount={limits.maxDailyMaximumUses}
        />
        {plan !== 'free' && <SubscriptionRow usage={usage} />}
      </Column>
    </Card>
  );
}

function SubscriptionRow({ usage }: { usage: PlanUsage }): ReactElement {
  const { billing, clock } = useServices();
  const manageAction = useAction(() => billing.openSubscriptionSettings(), 'The store didn’t open');
  return (
    <Column gap="xs" style={styles.subscriptionRow}>
      <Divider />
      <Row gap="xs" style={layoutStyles.spaceBetween}>
        <AppText variant="caption" color="textMuted">
          {describeBillingPeriod(usage, clock.getCurrentDate())}
        </AppText>
        <LinkButton label="Manage" aria-label="Manage subscriptions" onPress={manageAction.run} />
      </Row>
    </Column>
  );
}

/** Google Play reports no date, and a subscription in its grace period has a date in the past. */
function describeBillingPeriod({ plan, validUntil }: PlanUsage, currentDate: Date): string {
  if (plan === 'lifetime') return 'Had Pro? Cancel it in the store.';
  if (validUntil === null || new Date(validUntil) < currentDate) return 'Renews until you cancel';
  return `Paid through ${format(validUntil, 'MMM d, yyyy')}`;
}

const styles = StyleSheet.create({
  // The link's touch target already pads the bottom of the card.
  subscriptionRow: { marginBottom: -SPACING.sm },
});
