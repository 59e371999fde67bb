import { getIndexTableName } from '@/lib/indexing/library-index';
import { createCachedLookup, type Lookup } from '@/lib/lexicon/cached-lookup';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { buildPostingCondition, type SearchScope } from './search-scope';
import type { CorpusStatistics } from './term-values';

interface FrequencyCache {
  /** The serialized scope. Every import, rebuild and deletion changes its totals or row range. */
  scopeKey: string;
  getFrequencies: Lookup<number>;
}

// Counting is a third of a query's time, and keystrokes and follow-ups repeat most tokens.
const cachesByConnection = new WeakMap<SqlExecutor, FrequencyCache>();

/** Counts within `scope`, so chosen documents score as they would in a library of their own. */
export async function getCorpusStatistics(
  executor: SqlExecutor,
  scope: SearchScope,
  tokens: string[],
): Promise<CorpusStatistics> {
  const scopeKey = JSON.stringify(scope);
  let cache = cachesByConnection.get(executor);
  if (cache?.scopeKey !== scopeKey) {
    const getFrequencies = createCachedLookup((keys) => countChunks(executor, scope, keys), 0);
    cache = { scopeKey, getFrequencies };
    cachesByConnection.set(executor, cache);
  }
  return {
    textCount: scope.chunkCount,
    tokenCount: scope.tokenCount,
    textFrequencies: await cache.getFrequencies(tokens),
  };
}

async function countChunks(
  executor: SqlExecutor,
  scope: SearchScope,
  tokens: string[],
): Promise<Map<string, number>> {
  const condition = buildPostingCondition(scope);
  const rows = await executor.selectRows<{ token: string; frequency: number }>(
    `SELECT token.value AS token, (
       SELECT count(*) FROM ${getIndexTableName(scope.libraryId)}(json_quote(token.value)) AS posting
       WHERE ${condition.sql}) AS frequency
     FROM json_each(?) AS token`,
    [...condition.parameters, JSON.stringify(tokens)],
  );
  return new Map(rows.map(({ token, frequency }) => [token, frequency]));
}
