import {
  keepPreviousData,
  useQuery,
  type Query,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useRuntime } from '@/contexts/runtime-context';
import type { DataTopic } from '@/lib/runtime/app-context';
import type { Runtime } from '@/lib/runtime/runtime';

export type LiveQuery<Data> = UseQueryResult<Data>;

/** The part of a query that a screen needs to show its loading, error or loaded state. */
export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

interface LiveQueryOptions<Data> {
  /** Names the query and every value that `load` depends on. */
  key: readonly unknown[];
  /** The query reloads after a write to any of these. */
  topics: DataTopic[];
  load: (runtime: Runtime) => Promise<Data>;
  /** Shows the previous key's data while the next loads. */
  shouldKeepPreviousData?: boolean;
}

export function useLiveQuery<Data>(options: LiveQueryOptions<Data>): LiveQuery<Data> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: options.key,
    queryFn: () => options.load(runtime),
    meta: { topics: options.topics },
    placeholderData: options.shouldKeepPreviousData ? keepPreviousData : undefined,
  });
}

/** Resolves once every mounted query of `changedTopics` holds data read after this call. */
export async function reloadTopics(
  queryClient: QueryClient,
  changedTopics: DataTopic[],
): Promise<void> {
  const predicate = (query: Query): boolean => {
    const topics = query.meta?.topics;
    return Array.isArray(topics) && changedTopics.some((topic) => topics.includes(topic));
  };
  // Invalidation alone would reuse a first load that began before the write.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
