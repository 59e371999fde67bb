import { Mutex } from 'async-mutex';

import { AbortError } from '@/lib/async/abort';
import { createBackgroundTask, type BackgroundTask } from '@/lib/async/background-task';
import { listSyncedLibraryIds } from '@/lib/database/drive-copy-repository';
import { reportBackgroundError } from '@/lib/runtime/report-background-error';

import { syncLibrary, type SyncContext } from './sync-library';

/** Synchronizes the drive with the database. It runs by itself after every relevant change. */
export interface DriveSync extends BackgroundTask {
  /** Requests a run that also looks for files edited in, or removed from, the drive. */
  requestCheck(): void;
  hasFailed(libraryId: string): boolean;
  /** Runs `operation` while no sync is running. Its signal aborts when the runtime stops. */
  runExclusive<Value>(operation: (stopSignal: AbortSignal) => Promise<Value>): Promise<Value>;
}

export function createDriveSync(context: SyncContext): DriveSync {
  const mutex = new Mutex();
  const stopController = new AbortController();
  const { signal } = stopController;
  const failedLibraryIds = new Set<string>();
  let isCheckRequested = false;

  async function syncAllLibraries(): Promise<void> {
    const shouldCheck = isCheckRequested;
    isCheckRequested = false;
    for (const libraryId of await listSyncedLibraryIds(context.database)) {
      try {
        await syncLibrary(context, { libraryId, shouldCheck, signal });
        failedLibraryIds.delete(libraryId);
      } catch (error) {
        if (signal.aborted) return;
        // The library was deleted or returned to Local Only, which has requested another run.
        if (error instanceof AbortError) continue;
        failedLibraryIds.add(libraryId);
        reportBackgroundError(context, error);
      }
      context.events.emit('dataChanged', 'drive');
    }
  }

  const task = createBackgroundTask(
    () => mutex.runExclusive(syncAllLibraries),
    (error) => reportBackgroundError(context, error),
  );
  // The `documents` topic would start a sync for each of a rebuild's thousands of status changes.
  context.events.on('driveSourceChanged', task.requestRun);
  context.events.on('dataChanged', (topic) => {
    if (topic === 'threads' || topic === 'plan') task.requestRun();
  });

  return {
    ...task,
    requestCheck() {
      isCheckRequested = true;
      task.requestRun();
    },
    hasFailed: (libraryId) => failedLibraryIds.has(libraryId),
    runExclusive: (operation) => mutex.runExclusive(() => operation(signal)),
    async stopTask() {
      stopController.abort();
      await task.stopTask();
      await mutex.waitForUnlock();
    },
  };
}
