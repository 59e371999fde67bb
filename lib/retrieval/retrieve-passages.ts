import type { DocumentSpan } from '@/lib/documents/document';
import type { AppContext } from '@/lib/runtime/app-context';

import { gradeRetrieval } from './grade-retrieval';
import type { Retrieval } from './passage';
import { buildQuery } from './query';
import { rankChunks } from './rank-chunks';
import { getSearchScope } from './search-scope';

export interface RetrievalRequest {
  libraryId: string;
  question: string;
  limit: number;
  /** The thread's earlier questions, oldest first. */
  previousQuestions?: string[];
  /** Null or absent for the whole library. */
  documentIds?: string[] | null;
  /** The last answer's passages. They are scored even if no keyword finds them. */
  candidateSpans?: DocumentSpan[];
}

export async function retrievePassages(
  { database, lexicon }: AppContext,
  request: RetrievalRequest,
): Promise<Retrieval> {
  const { libraryId, documentIds = null, limit, candidateSpans } = request;
  const query = await buildQuery(lexicon, request.question, request.previousQuestions);
  const passages = await database.runTransaction(async (transaction) => {
    const scope = await getSearchScope(transaction, { libraryId, documentIds });
    return rankChunks(transaction, { scope, query, limit, candidateSpans });
  });
  const bestScore = passages[0]?.score ?? 0;
  return { passages, bestScore, quality: gradeRetrieval(bestScore) };
}
