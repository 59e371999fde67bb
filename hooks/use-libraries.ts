import type { Library } from '@/lib/libraries/library';
import { getLibrary, listLibraries } from '@/lib/libraries/library-operations';

import { useLiveQuery, type LiveQuery } from './use-live-query';

export function useLibraries(): LiveQuery<Library[]> {
  return useLiveQuery({
    key: ['libraries'],
    topics: ['libraries', 'documents'],
    load: listLibraries,
  });
}

/** The data is null after the library was deleted. */
export function useLibrary(libraryId: string): LiveQuery<Library | null> {
  return useLiveQuery({
    key: ['library', libraryId],
    topics: ['libraries', 'documents'],
    load: (runtime) => getLibrary(runtime, libraryId),
  });
}
