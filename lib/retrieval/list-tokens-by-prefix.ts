import { countOccurrences } from '@/lib/indexing/count-occurrences';
import { getIndexTableName } from '@/lib/indexing/library-index';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { buildPostingCondition, type SearchScope } from './search-scope';

// An fts5vocab table would be complete, but SQLite 3.55 scans the whole index for a range of it.
const SAMPLE_CHUNK_COUNT = 100;

/**
 * Returns the indexed tokens that start with `prefix`, the most frequent first. They are read from
 * a sample of the matching chunks, so a rare token can be missing while the prefix is common.
 */
export async function listTokensByPrefix(
  executor: SqlExecutor,
  scope: SearchScope,
  prefix: string,
): Promise<string[]> {
  const condition = buildPostingCondition(scope);
  const rows = await executor.selectRows<{ tokens: string }>(
    `SELECT chunks.tokens FROM ${getIndexTableName(scope.libraryId)}(json_quote(?) || '*') AS posting
     CROSS JOIN chunks ON chunks.row_id = posting.rowid
     WHERE ${condition.sql} LIMIT ${SAMPLE_CHUNK_COUNT}`,
    [prefix, ...condition.parameters],
  );
  const tokens = rows.flatMap((row) =>
    row.tokens.split(' ').filter((token) => token.startsWith(prefix)),
  );
  return [...countOccurrences(tokens)]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([token]) => token);
}
