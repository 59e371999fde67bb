import type { BadgeProps } from '@/components/ui/badge';
import { formatCount, formatNumber } from '@/lib/formatting/format-quantity';
import type { IndexState, Library, StorageMode } from '@/lib/libraries/library';

export const STORAGE_MODE_BADGES: Record<StorageMode, BadgeProps> = {
  local: { label: 'Local Only', tone: 'neutral', icon: 'lock' },
  cloudDrive: { label: 'Cloud drive', tone: 'cloud', icon: 'cloud' },
};

export const INDEX_STATE_BADGES: Record<IndexState, BadgeProps> = {
  empty: { label: 'Empty', tone: 'neutral' },
  building: { label: 'Building', tone: 'primary', icon: 'sync' },
  ready: { label: 'Ready', tone: 'success', icon: 'check' },
  stale: { label: 'Out of date', tone: 'warning', icon: 'update' },
  error: { label: 'Needs attention', tone: 'error', icon: 'error-outline' },
};

export function formatDocumentCount(library: Library): string {
  return library.documentCount === 0
    ? 'No documents yet'
    : formatCount(library.documentCount, 'document');
}

/** Returns "4 documents · Local Only". */
export function formatLibraryFacts(library: Library): string {
  return `${formatDocumentCount(library)} · ${STORAGE_MODE_BADGES[library.storageMode].label}`;
}

/** While building, names the document in progress: "Building 31 of 38". */
export function formatIndexState({
  indexState,
  documentCount,
  pendingDocumentCount,
}: Library): string {
  const { label } = INDEX_STATE_BADGES[indexState];
  if (indexState !== 'building') return label;
  return `${label} ${formatNumber(documentCount - pendingDocumentCount + 1)} of ${formatNumber(documentCount)}`;
}
