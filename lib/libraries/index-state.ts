import type { IndexState, Library } from './library';

export interface IndexCounts extends Pick<
  Library,
  'documentCount' | 'readyDocumentCount' | 'pendingDocumentCount'
> {
  /** Searchable documents whose last rebuild failed. */
  failedRebuildCount: number;
  /** Documents whose drive copy differs from the indexed file. */
  editedDocumentCount: number;
}

/** The state is derived and never stored, so no failure can leave it inconsistent. */
export function getIndexState(counts: IndexCounts): IndexState {
  if (counts.documentCount === 0) return 'empty';
  if (counts.pendingDocumentCount > 0) return 'building';
  if (counts.failedRebuildCount > 0) return 'error';
  if (counts.editedDocumentCount > 0) return 'stale';
  return counts.readyDocumentCount > 0 ? 'ready' : 'error';
}
