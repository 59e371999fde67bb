import { useState, type ReactElement } from 'react';

import { CurrentPlanCard } from '@/components/plans/current-plan-card';
import { describeLimit } from '@/components/plans/describe-limit';
import { IncludedFeatures } from '@/components/plans/included-features';
import { ProductList } from '@/components/plans/product-list';
import { StoreStatusCard } from '@/components/plans/store-status-card';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { PLAN_NAMES } from '@/constants/plan-names';
import type { ScreenProps } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBillingActions } from '@/hooks/use-billing-actions';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { usePlanUsage } from '@/hooks/use-plan-usage';
import { useProducts } from '@/hooks/use-products';
import type { LimitReason } from '@/lib/plans/plan-limits';
import type { PlanUsage } from '@/lib/plans/plan-usage';
import { selectOfferedProducts } from '@/lib/plans/purchases';
import type { PaidPlan, Plan, Product } from '@/lib/services/billing';

export function PlansScreen({ route }: ScreenProps<'Plans'>): ReactElement {
  const usageQuery = usePlanUsage();
  return (
    <Screen>
      <Header title="Plans" dismissal="close" />
      <QueryView query={usageQuery}>
        {(usage) => (
          // A change of plan discards the selection and the pending notice.
          <PlansContent key={usage.plan} usage={usage} reason={route.params?.reason} />
        )}
      </QueryView>
    </Screen>
  );
}

function PlansContent({ usage, reason }: { usage: PlanUsage; reason?: LimitReason }): ReactElement {
  const navigation = useAppNavigation();
  const isCompactLayout = useIsCompactLayout();
  const { data: catalog, isFetching, refetch } = useProducts();
  const { purchase, restore, pendingPlan } = useBillingActions();
  const [chosenPlan, setChosenPlan] = useState<PaidPlan | null>(null);

  const products =
    catalog?.kind === 'success' ? selectOfferedProducts(catalog.value, usage.plan) : [];
  const selectedPlan = getSelectedPlan(products, chosenPlan, usage.plan);
  const limitMessage = describeLimit(usage, reason);
  const restoreButton = (
    <Button
      label="Restore purchases"
      variant="text"
      isBusy={restore.isPending}
      isDisabled={purchase.isPending}
      onPress={restore.run}
    />
  );

  function renderOffers(): ReactElement {
    if (usage.plan === 'lifetime') return <IncludedFeatures />;
    if (catalog?.kind !== 'success')
      return <StoreStatusCard isLoading={isFetching} onRetry={refetch} />;
    return (
      <ProductList
        products={products}
        currentPlan={usage.plan}
        selectedPlan={selectedPlan}
        onSelect={setChosenPlan}
      />
    );
  }

  return (
    <>
      <ScreenBody>
        {limitMessage !== null && <Notice tone="warning" message={limitMessage} />}
        {pendingPlan !== null && (
          <Notice
            icon="hourglass-top"
            message={`${PLAN_NAMES[pendingPlan]} starts once the store approves the payment. You don’t need to buy it again.`}
          />
        )}
        <CurrentPlanCard usage={usage} />
        {renderOffers()}
        {isCompactLayout && restoreButton}
      </ScreenBody>
      <ScreenFooter>
        <Column gap="sm">
          {selectedPlan === null ? (
            <Button label="Done" onPress={() => navigation.goBack()} />
          ) : (
            <Button
              label={`Get ${PLAN_NAMES[selectedPlan]}`}
              isBusy={purchase.isPending}
              isDisabled={restore.isPending}
              onPress={() => purchase.run(selectedPlan)}
            />
          )}
          {!isCompactLayout && restoreButton}
        </Column>
      </ScreenFooter>
    </>
  );
}

/** Only Free has a preselected product, so one stray tap never changes a paid plan. */
function getSelectedPlan(
  products: Product[],
  chosenPlan: PaidPlan | null,
  currentPlan: Plan,
): PaidPlan | null {
  if (products.some((product) => product.plan === chosenPlan)) return chosenPlan;
  return currentPlan === 'free' && products.length > 0 ? products[0].plan : null;
}
