import { selectFirstRow } from '@/lib/database/database';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { getIndexTableName } from './library-index';

/** About 64 KB of index, which is refilled in a few milliseconds. */
const MAX_REFILLED_BLOCK_COUNT = 16;

/**
 * FTS5 deletes a token by writing a marker that repeats it. One `optimize` drops the markers only
 * if the segments lie on different levels. After it there is a single segment, so deleting a dummy
 * row adds one on another level, and a second `optimize` drops them all. In a tiny index FTS5 would
 * move both to one level, so that is refilled instead. At scale a refill is several times slower.
 */
export async function eraseDeletedTerms(
  transaction: SqlExecutor,
  libraryId: string,
): Promise<void> {
  const indexTable = getIndexTableName(libraryId);
  const optimizeSql = `INSERT INTO ${indexTable} (${indexTable}) VALUES ('optimize');`;
  await transaction.executeScript(`
    INSERT INTO ${indexTable} (rowid, tokens) VALUES (0, 'x');
    ${optimizeSql}
  `);

  const totals = await selectFirstRow<{ blockCount: number }>(
    transaction,
    `SELECT count(*) AS blockCount FROM ${indexTable}_data`,
  );
  if (totals && totals.blockCount > MAX_REFILLED_BLOCK_COUNT) {
    await transaction.executeScript(`
      INSERT INTO ${indexTable} (${indexTable}, rowid, tokens) VALUES ('delete', 0, 'x');
      ${optimizeSql}
    `);
    return;
  }
  await transaction.runStatement(`INSERT INTO ${indexTable} (${indexTable}) VALUES ('delete-all')`);
  await transaction.runStatement(
    `INSERT INTO ${indexTable} (rowid, tokens)
     SELECT row_id, tokens FROM live_chunks WHERE library_id = ? ORDER BY row_id`,
    [libraryId],
  );
}
