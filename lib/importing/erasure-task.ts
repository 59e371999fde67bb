import { createBackgroundTask, type BackgroundTask } from '@/lib/async/background-task';
import { adjustUnerasedCount, listPendingErasures } from '@/lib/database/library-repository';
import { truncateWal } from '@/lib/database/truncate-wal';
import { eraseDeletedTerms } from '@/lib/indexing/library-index';
import type { AppContext } from '@/lib/runtime/app-context';
import { reportBackgroundError } from '@/lib/runtime/report-background-error';

/**
 * Removes what deleted rows leave in the full-text index and the WAL. It runs after each deletion,
 * and at launch, in case the app ended between a deletion and its erasure.
 */
export function createErasureTask(context: AppContext): BackgroundTask {
  const { database } = context;
  async function eraseDeletedData(): Promise<void> {
    try {
      for (const { libraryId, documentCount } of await listPendingErasures(database)) {
        await eraseDeletedTerms(database, libraryId);
        await adjustUnerasedCount(database, libraryId, -documentCount);
      }
    } finally {
      await truncateWal(database);
    }
  }
  return createBackgroundTask(eraseDeletedData, (error) => reportBackgroundError(context, error));
}
