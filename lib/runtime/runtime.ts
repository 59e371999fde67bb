import type { BackgroundTask } from '@/lib/async/background-task';
import { clearAttemptCounts, insertReindexJobs } from '@/lib/database/index-job-repository';
import { createDriveSync, type DriveSync } from '@/lib/drive/drive-sync';
import { discardOrphanFiles } from '@/lib/importing/discard-files';
import { createErasureTask } from '@/lib/importing/erasure-task';
import { createImportQueue, type ImportQueue } from '@/lib/importing/import-queue';
import { INDEX_VERSION } from '@/lib/indexing/library-index';
import { refreshEntitlement, startEntitlementSync } from '@/lib/plans/entitlement';
import type { Services } from '@/lib/services/services';
import { failPendingMessages } from '@/lib/threads/thread-operations';

import type { AppContext } from './app-context';
import { closeAppContext, openAppContext } from './open-app-context';
import { reportBackgroundError } from './report-background-error';

/** An AppContext with its background work running. */
export interface Runtime extends AppContext {
  importQueue: ImportQueue;
  driveSync: DriveSync;
  erasureTask: BackgroundTask;
  stopEntitlementSync: () => Promise<void>;
}

const shutdowns = new WeakMap<Runtime, Promise<void>>();

/** Rejects only when a database cannot be opened. */
export async function startRuntime(services: Services): Promise<Runtime> {
  const context = await openAppContext(services);
  await recoverFromLastLaunch(context);
  const importQueue = createImportQueue(context);
  const runtime: Runtime = {
    ...context,
    importQueue,
    driveSync: createDriveSync({ ...context, importQueue }),
    erasureTask: createErasureTask(context),
    stopEntitlementSync: startEntitlementSync(context),
  };
  resumeBackgroundTasks(runtime);
  return runtime;
}

/** Call it when the app returns to the foreground. Never rejects. */
export async function refreshRuntime(runtime: Runtime): Promise<void> {
  resumeBackgroundTasks(runtime);
  await refreshEntitlement(runtime).catch((error) => reportBackgroundError(runtime, error));
}

/**
 * Call it when the app moves to the background. The system may end the process there, which must
 * not count as a crash of the running import. Never rejects.
 */
export async function suspendRuntime(runtime: Runtime): Promise<void> {
  await clearAttemptCounts(runtime.database).catch((error) =>
    reportBackgroundError(runtime, error),
  );
}

/** Idempotent. Unfinished imports stay queued for the next launch. */
export function stopRuntime(runtime: Runtime): Promise<void> {
  const shutdown = shutdowns.get(runtime) ?? shutDownRuntime(runtime);
  shutdowns.set(runtime, shutdown);
  return shutdown;
}

/** A step that fails, as on a full disk, must not keep the user from reading or deleting. */
async function recoverFromLastLaunch(context: AppContext): Promise<void> {
  const steps = [
    context.services.fileStore.deleteTemporaryFiles(),
    discardOrphanFiles(context),
    failPendingMessages(context),
    insertReindexJobs(context.database, INDEX_VERSION),
  ];
  await Promise.all(
    steps.map((step) => step.catch((error) => reportBackgroundError(context, error))),
  );
}

function resumeBackgroundTasks(runtime: Runtime): void {
  runtime.erasureTask.requestRun();
  runtime.importQueue.requestRun();
  runtime.driveSync.requestCheck();
}

async function shutDownRuntime(runtime: Runtime): Promise<void> {
  await Promise.all([
    runtime.importQueue.stopTask(),
    runtime.driveSync.stopTask(),
    runtime.erasureTask.stopTask(),
    runtime.stopEntitlementSync(),
  ]);
  await closeAppContext(runtime);
}
