import { listProducts } from '@/lib/plans/purchases';
import type { StoreResult } from '@/lib/plans/query-store';
import type { Product } from '@/lib/services/billing';

import { useLiveQuery, type LiveQuery } from './use-live-query';

export function useProducts(): LiveQuery<StoreResult<Product[]>> {
  return useLiveQuery({ key: ['products'], topics: [], load: listProducts });
}
