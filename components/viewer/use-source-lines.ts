import { useInfiniteQuery } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/runtime-context';
import type { QueryState } from '@/hooks/use-live-query';
import { listPages } from '@/lib/database/page-repository';
import type { OpenedSource } from '@/lib/viewing/open-source';
import { listSourceLines, type SourceLine } from '@/lib/viewing/source-lines';

const BATCH_PAGE_COUNT = 5;

export interface SourceLinesQuery extends QueryState<SourceLine[]> {
  loadEarlierLines: () => void;
  loadLaterLines: () => void;
}

/** Loads the pages around the highlight first, and further batches as the user scrolls. */
export function useSourceLines({
  revision,
  focus,
  storedPageCount,
}: OpenedSource): SourceLinesQuery {
  const { database } = useRuntime();
  const query = useInfiniteQuery({
    queryKey: ['sourceLines', revision, focus.pageIndex],
    queryFn: async ({ pageParam: startPageIndex }) =>
      listSourceLines(
        await listPages(database, revision, { startPageIndex, pageCount: BATCH_PAGE_COUNT }),
      ),
    // A batch may start below index 0, in which case it is shorter.
    initialPageParam: focus.pageIndex - Math.floor(BATCH_PAGE_COUNT / 2),
    getPreviousPageParam: (_lines, _batches, startPageIndex) =>
      startPageIndex > 0 ? startPageIndex - BATCH_PAGE_COUNT : null,
    getNextPageParam: (_lines, _batches, startPageIndex) =>
      startPageIndex + BATCH_PAGE_COUNT < storedPageCount
        ? startPageIndex + BATCH_PAGE_COUNT
        : null,
    structuralSharing: false,
  });
  return {
    data: query.data?.pages.flat(),
    isError: query.isError,
    refetch: query.refetch,
    loadEarlierLines: () =>
      query.hasPreviousPage && query.fetchPreviousPage({ cancelRefetch: false }),
    loadLaterLines: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
  };
}
