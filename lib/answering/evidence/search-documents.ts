import { MODE_LIMITS } from '@/lib/answering/mode-limits';
import { listIds, type AnswerRun } from '@/lib/answering/run/answer-run';
import { listPassagesInSpan } from '@/lib/database/chunk-repository';
import type { DocumentSpan } from '@/lib/documents/document';
import type { Passage, Retrieval } from '@/lib/retrieval/passage';
import { retrievePassages, type RetrievalRequest } from '@/lib/retrieval/retrieve-passages';

/** Searches the run's documents for as many passages as its mode reads. */
export function searchDocuments(
  run: AnswerRun,
  query: string,
  overrides: Partial<RetrievalRequest> = {},
): Promise<Retrieval> {
  return retrievePassages(run.context, {
    libraryId: run.thread.libraryId,
    question: query,
    limit: MODE_LIMITS[run.mode].passageCount,
    documentIds: listIds(run.searchableDocuments),
    ...overrides,
  });
}

/**
 * Returns the passage that overlaps each span most, since a rebuild can move passage boundaries.
 * Skips spans outside the run's documents.
 */
export async function findPassagesAtSpans(
  run: AnswerRun,
  spans: DocumentSpan[],
): Promise<Passage[]> {
  const passages: Passage[] = [];
  const documentIds = listIds(run.searchableDocuments);
  for (const span of spans.filter(({ documentId }) => documentIds.includes(documentId))) {
    const measureOverlap = (passage: Passage): number =>
      Math.min(passage.endOffset, span.endOffset) - Math.max(passage.startOffset, span.startOffset);
    const candidates = await listPassagesInSpan(run.context.database, span);
    candidates.sort((first, second) => measureOverlap(second) - measureOverlap(first));
    passages.push(...candidates.slice(0, 1));
  }
  return passages;
}
