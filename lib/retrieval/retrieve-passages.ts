import { listPassagesByRowId } from '@/lib/database/chunk-repository';
import type { DocumentSpan } from '@/lib/documents/document';
import type { AppContext } from '@/lib/runtime/app-context';

import { countChunksByToken, findCandidates } from './find-candidates';
import { gradeRetrieval } from './grade-retrieval';
import type { Retrieval } from './passage';
import { buildQuery } from './query';
import { scoreTexts } from './score-texts';
import { getSearchScope } from './search-scope';

export interface RetrievalRequest {
  libraryId: string;
  question: string;
  limit: number;
  /** The thread's earlier questions, oldest first. */
  previousQuestions?: string[];
  documentIds?: string[] | null;
  candidateSpans?: DocumentSpan[];
}

export async function retrievePassages(
  { database, lexicon }: AppContext,
  request: RetrievalRequest,
): Promise<Retrieval> {
  const scope = await getSearchScope(database, {
    libraryId: request.libraryId,
    documentIds: request.documentIds ?? null,
  });
  if (scope.chunkCount === 0) return { passages: [], bestScore: 0, quality: 'none' };
  const query = await buildQuery(lexicon, request.question, request.previousQuestions);
  const weights = new Map(
    query.terms
      .flatMap((term) =>
        [...term.alternatives].map(
          ([token, weight]) => [token, weight ** 3 * term.weight] as const,
        ),
      )
      .sort((a, b) => a[1] - b[1]),
  );
  const chunkCountsByToken = await countChunksByToken(database, scope, [...weights.keys()]);
  const candidates = await findCandidates(database, scope, weights, request.candidateSpans ?? []);
  const best = scoreTexts(query, candidates, { ...scope, chunkCountsByToken })
    .map((scores, index) => ({ scores, candidate: candidates[index] }))
    .sort((first, second) => second.scores.score - first.scores.score)
    .slice(0, request.limit);
  const loaded = await listPassagesByRowId(
    database,
    best.map(({ candidate }) => candidate.rowId),
  );
  const passages = best.flatMap(({ scores, candidate }) =>
    loaded
      .filter((passage) => passage.chunkId === candidate.chunkId)
      .map((passage) => ({ ...passage, ...scores })),
  );
  const bestScore = passages[0]?.score ?? 0;
  return { passages, bestScore, quality: gradeRetrieval(bestScore) };
}
