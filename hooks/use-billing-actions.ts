import { useState } from 'react';

import { PLAN_NAMES } from '@/constants/plan-names';
import { useRuntime } from '@/contexts/runtime-context';
import { purchasePlan, restorePlan } from '@/lib/plans/purchases';
import type { StoreResult } from '@/lib/plans/query-store';
import type { PaidPlan, Plan, PurchaseResult } from '@/lib/services/billing';

import { showToast } from './show-toast';
import { useAction, type Action } from './use-action';

interface BillingActions {
  purchase: Action<[plan: PaidPlan]>;
  restore: Action<[]>;
  /** The plan of the last purchase that the store left pending. */
  pendingPlan: PaidPlan | null;
}

export function useBillingActions(): BillingActions {
  const runtime = useRuntime();
  const [pendingPlan, setPendingPlan] = useState<PaidPlan | null>(null);

  const purchase = useAction(async (plan: PaidPlan) => {
    const result = await purchasePlan(runtime, plan);
    if (result.kind === 'pending') setPendingPlan(plan);
    showPurchaseToast(result);
  }, 'Your plan wasn’t updated');

  const restore = useAction(
    async () => showRestoreToast(await restorePlan(runtime)),
    'Your purchases weren’t restored',
  );

  return { purchase, restore, pendingPlan };
}

function showPurchaseToast(result: PurchaseResult): void {
  switch (result.kind) {
    case 'purchased':
      return showToast({
        icon: 'check-circle',
        title: `${PLAN_NAMES[result.entitlement.plan]} is active`,
        message: 'Thank you. Your new limits apply now.',
      });
    case 'pending':
      return showToast({ icon: 'hourglass-top', title: 'Waiting for the store' });
    case 'failed':
      return showToast({
        icon: 'error-outline',
        title: 'The purchase didn’t go through',
        message: 'Check your connection and payment method, then try again.',
      });
    case 'cancelled':
      return;
  }
}

function showRestoreToast(result: StoreResult<Plan>): void {
  if (result.kind === 'failure') {
    showToast({
      icon: 'wifi-off',
      title: 'The store didn’t answer',
      message: 'Your plan hasn’t changed. Check your connection and try again.',
    });
  } else if (result.value === 'free') {
    showToast({
      icon: 'info-outline',
      title: 'No purchases to restore',
      message: 'Check that you’re signed in with the store account that paid.',
    });
  } else {
    showToast({ icon: 'check-circle', title: `${PLAN_NAMES[result.value]} is restored` });
  }
}
