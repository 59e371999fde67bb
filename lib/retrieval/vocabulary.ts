import { getVocabularyTableName } from '@/lib/indexing/library-index';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

// Sorts after every character, so `prefix + LAST_CODE_POINT` ends the range of a prefix.
const LAST_CODE_POINT = 0x10ffff;

/** Returns the indexed tokens that start with `prefix`, the most frequent first. */
export async function listTokensByPrefix(
  executor: SqlExecutor,
  libraryId: string,
  prefix: string,
  limit: number,
): Promise<string[]> {
  const [{ tokens }] = await executor.selectRows<{ tokens: string | null }>(
    `SELECT group_concat(term, ' ') AS tokens FROM (
       SELECT term FROM ${getVocabularyTableName(libraryId)}
       WHERE term >= ? AND term < ? || char(${LAST_CODE_POINT}) ORDER BY doc DESC LIMIT ${limit})`,
    [prefix, prefix],
  );
  return tokens?.split(' ') ?? [];
}
