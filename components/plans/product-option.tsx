import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { layoutStyles, Row } from '@/components/ui/layout';
import { PLAN_NAMES } from '@/constants/plan-names';
import { BORDER_WIDTH, SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { formatCount } from '@/lib/formatting/format-quantity';
import { getPlanLimits } from '@/lib/plans/plan-limits';
import type { PaidPlan, Product } from '@/lib/services/billing';

const BILLING_PERIODS: Record<PaidPlan, string> = {
  proMonthly: 'a month',
  proYearly: 'a year',
  lifetime: 'once',
};

interface ProductOptionProps {
  product: Product;
  isSelected: boolean;
  onSelect: () => void;
}

export function ProductOption({ product, isSelected, onSelect }: ProductOptionProps): ReactElement {
  const isCompactLayout = useIsCompactLayout();
  const { plan, displayPrice } = product;
  const priceText = `${displayPrice} ${BILLING_PERIODS[plan]}`;
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={`${PLAN_NAMES[plan]}, ${priceText}, ${describeCapacity(plan)}`}
      accent={isSelected ? 'brand' : undefined}
      style={!isSelected && styles.unselected}
      onPress={onSelect}
    >
      <Row gap="md">
        <Icon
          name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
          color={isSelected ? 'primary' : 'textMuted'}
        />
        <View style={layoutStyles.fill}>
          <AppText variant="title">{PLAN_NAMES[plan]}</AppText>
          {isCompactLayout && <AppText variant="bodyStrong">{priceText}</AppText>}
          <AppText variant="caption" color="textMuted">
            {describeCapacity(plan)}
          </AppText>
        </View>
        {!isCompactLayout && (
          <View style={styles.price}>
            <AppText variant="title">{displayPrice}</AppText>
            <AppText variant="caption" color="textMuted">
              {BILLING_PERIODS[plan]}
            </AppText>
          </View>
        )}
      </Row>
    </Card>
  );
}

function describeCapacity(plan: PaidPlan): string {
  const { maxDocumentCount, maxLibraryCount } = getPlanLimits(plan);
  const documentText =
    maxDocumentCount === Infinity ? 'No document limit' : formatCount(maxDocumentCount, 'document');
  return `${documentText}, ${formatCount(maxLibraryCount, 'library', 'libraries')}`;
}

const styles = StyleSheet.create({
  // Compensates for the thinner border, so that selecting an option does not move the others.
  unselected: { padding: SPACING.md + BORDER_WIDTH.heavy - BORDER_WIDTH.regular },
  price: { alignItems: 'flex-end' },
});
