import { getIndexTableName } from '@/lib/indexing/library-index';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { buildPostingCondition, type SearchScope } from './search-scope';
import type { CorpusStatistics } from './term-values';

/** Counts within `scope`, so chosen documents score as they would in a library of their own. */
export async function getCorpusStatistics(
  executor: SqlExecutor,
  scope: SearchScope,
  tokens: string[],
): Promise<CorpusStatistics> {
  const condition = buildPostingCondition(scope);
  const rows = await executor.selectRows<{ token: string; frequency: number }>(
    `SELECT token.value AS token, (
       SELECT count(*) FROM ${getIndexTableName(scope.libraryId)}(json_quote(token.value)) AS posting
       WHERE ${condition.sql}) AS frequency
     FROM json_each(?) AS token`,
    [...condition.parameters, JSON.stringify(tokens)],
  );
  return {
    textCount: scope.chunkCount,
    tokenCount: scope.tokenCount,
    textFrequencies: new Map(rows.map(({ token, frequency }) => [token, frequency])),
  };
}
