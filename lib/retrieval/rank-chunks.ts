import { listPassagesByRowId } from '@/lib/database/chunk-repository';
import type { DocumentSpan } from '@/lib/documents/document';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { addSpellingVariants } from './add-spelling-variants';
import { findCandidates } from './find-candidates';
import { getCorpusStatistics } from './get-corpus-statistics';
import { listTokensByPrefix } from './list-tokens-by-prefix';
import type { ScoredPassage } from './passage';
import { listQueryTokens, type Query } from './query';
import { scoreTexts } from './score-texts';
import type { SearchScope } from './search-scope';
import { selectSearchTokens } from './select-search-tokens';

interface RankingRequest {
  scope: SearchScope;
  query: Query;
  limit: number;
  candidateSpans?: readonly DocumentSpan[];
}

/**
 * Returns the best chunks of `scope`, best first. It needs a transaction, because a rebuild that
 * replaced the chunks between its statements would look like a library without a match.
 */
export async function rankChunks(
  transaction: SqlExecutor,
  { scope, query, limit, candidateSpans = [] }: RankingRequest,
): Promise<ScoredPassage[]> {
  if (scope.chunkCount === 0) return [];
  await addSpellingVariants(query, (prefix) => listTokensByPrefix(transaction, scope, prefix));
  const statistics = await getCorpusStatistics(transaction, scope, listQueryTokens(query));
  const valuesByToken = selectSearchTokens(query, statistics);
  const candidates = await findCandidates(transaction, scope, valuesByToken, candidateSpans);

  const ranking = scoreTexts(query, statistics, candidates)
    .map((scores, index) => ({ scores, candidate: candidates[index] }))
    .sort((first, second) => second.scores.score - first.scores.score)
    .slice(0, limit);
  const rowIds = ranking.map(({ candidate }) => candidate.rowId);
  const passages = await listPassagesByRowId(transaction, rowIds);
  return ranking.flatMap(({ scores, candidate }) =>
    passages
      .filter((passage) => passage.chunkId === candidate.chunkId)
      .map((passage) => ({ ...passage, ...scores })),
  );
}
