import { useEffect } from 'react';

import { useServices } from '@/contexts/services-context';
import { subscribeToMidnight } from '@/lib/plans/local-date';
import { getPlanUsage, type PlanUsage } from '@/lib/plans/plan-usage';

import { useLiveQuery, type LiveQuery } from './use-live-query';

/** Also reloads at local midnight, when Maximum uses reset without a write. */
export function usePlanUsage(): LiveQuery<PlanUsage> {
  const { clock } = useServices();
  const query = useLiveQuery({
    key: ['planUsage'],
    topics: ['plan', 'libraries', 'documents'],
    load: getPlanUsage,
  });
  const { refetch } = query;
  useEffect(() => subscribeToMidnight(clock, refetch), [clock, refetch]);
  return query;
}
