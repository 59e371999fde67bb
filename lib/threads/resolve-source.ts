import type { SourceDocument } from '@/lib/database/source-text-repository';

import type { Source } from './message';
import type { StoredSource } from './stored-answer';

/** Returns null when the document, or the revision that was cited, no longer exists. */
export function resolveSource(
  source: StoredSource | null,
  documents: Map<string, SourceDocument>,
): Source | null {
  const document = source && documents.get(source.documentId);
  if (!source || !document?.storedSha256s.includes(source.sha256)) return null;
  return { ...source, fileName: document.fileName, format: document.format };
}
