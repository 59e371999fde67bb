import type { LibraryDocument } from '@/lib/documents/document';

/** `documents` is null for the whole library. */
export function formatSourceSelection(documents: LibraryDocument[] | null): string {
  if (documents === null) return 'this library';
  return documents.length === 1 ? documents[0].fileName : 'these documents';
}

/** The question that a Summarize button or link sends. */
export function formatSummaryRequest(documents: LibraryDocument[] | null): string {
  return `Summarize ${formatSourceSelection(documents)}`;
}
