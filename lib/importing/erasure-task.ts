import { createBackgroundTask, type BackgroundTask } from '@/lib/async/background-task';
import { listUnerasedLibraryIds, setErasurePending } from '@/lib/database/library-repository';
import { truncateWal } from '@/lib/database/truncate-wal';
import { eraseDeletedTerms } from '@/lib/indexing/erase-deleted-terms';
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
      await database.runTransaction(async (transaction) => {
        for (const libraryId of await listUnerasedLibraryIds(transaction)) {
          await eraseDeletedTerms(transaction, libraryId);
          await setErasurePending(transaction, libraryId, false);
        }
      });
    } finally {
      await truncateWal(database);
    }
  }
  return createBackgroundTask(eraseDeletedData, (error) => reportBackgroundError(context, error));
}
