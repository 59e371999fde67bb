import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { STORE_NAMES } from '@/constants/plan-names';
import { useServices } from '@/contexts/services-context';
import { isSubscription } from '@/lib/plans/purchases';
import type { PaidPlan, Plan, Product } from '@/lib/services/billing';

import { ProductOption } from './product-option';

interface ProductListProps {
  products: Product[];
  currentPlan: Plan;
  selectedPlan: PaidPlan | null;
  onSelect: (plan: PaidPlan) => void;
}

export function ProductList({
  products,
  currentPlan,
  selectedPlan,
  onSelect,
}: ProductListProps): ReactElement {
  const storeName = STORE_NAMES[useServices().appInfo.platform];
  return (
    <>
      {isSubscription(currentPlan) && (
        <Notice
          tone={selectedPlan === 'lifetime' ? 'warning' : 'neutral'}
          message={`Buying Lifetime doesn’t end Pro. Cancel Pro in ${storeName} afterward, or it keeps renewing.`}
        />
      )}
      <Column role="radiogroup" aria-label="Paid plans">
        {products.map((product) => (
          <ProductOption
            key={product.plan}
            product={product}
            isSelected={product.plan === selectedPlan}
            onSelect={() => onSelect(product.plan)}
          />
        ))}
      </Column>
      <AppText variant="caption" color="textMuted">
        Paid plans add cloud drive storage and lift the daily Maximum cap. Pro renews at the price
        shown until you cancel in {storeName}.
      </AppText>
    </>
  );
}
