import { subscribeToAbort } from '@/lib/async/abort';
import { createBackgroundTask, type BackgroundTask } from '@/lib/async/background-task';
import { getNextJob, type IndexJob } from '@/lib/database/index-job-repository';
import { isRecording } from '@/lib/extraction/file-format';
import type { AppContext } from '@/lib/runtime/app-context';
import { reportBackgroundError } from '@/lib/runtime/report-background-error';

import { runIndexJob } from './run-index-job';

/** Runs the stored index jobs one at a time. Call `requestRun` after inserting one. */
export interface ImportQueue extends BackgroundTask {
  /** Aborts the running job if `isAffected` accepts it, and waits for its last write. */
  abortRunningJob(isAffected: (job: IndexJob) => boolean): Promise<void>;
  /** Keeps the queue from starting the document's job until `operation` settles. */
  deferDocument(documentId: string, operation: () => Promise<void>): Promise<void>;
}

interface RunningJob {
  job: IndexJob;
  controller: AbortController;
  completion: Promise<void>;
}

export function createImportQueue(context: AppContext): ImportQueue {
  const deferredDocumentIds = new Set<string>();
  let runningJob: RunningJob | null = null;

  function findNextJob(): Promise<IndexJob | null> {
    return getNextJob(context.database, [...deferredDocumentIds]);
  }

  async function runJob(job: IndexJob, stopSignal: AbortSignal): Promise<void> {
    const controller = new AbortController();
    const unsubscribe = subscribeToAbort(stopSignal, () => controller.abort());
    // A recording can take hours and resumes cheaply, so more urgent jobs preempt it.
    async function preemptRecording(): Promise<void> {
      if (isRecording(job.format) && (await findNextJob())?.id !== job.id) controller.abort();
    }

    const { signal } = controller;
    const completion = runIndexJob(context, { job, signal, onPageStored: preemptRecording });
    runningJob = { job, controller, completion };
    try {
      await completion;
    } finally {
      runningJob = null;
      unsubscribe();
    }
  }

  async function runAllJobs(stopSignal: AbortSignal): Promise<void> {
    for (let job = await findNextJob(); job && !stopSignal.aborted; job = await findNextJob()) {
      await runJob(job, stopSignal);
    }
  }

  const task = createBackgroundTask(runAllJobs, (error) => reportBackgroundError(context, error));
  return {
    ...task,
    async abortRunningJob(isAffected) {
      if (!runningJob || !isAffected(runningJob.job)) return;
      runningJob.controller.abort();
      // The background task reports a rejection.
      await runningJob.completion.catch(() => undefined);
    },
    async deferDocument(documentId, operation) {
      deferredDocumentIds.add(documentId);
      try {
        await operation();
      } finally {
        deferredDocumentIds.delete(documentId);
        task.requestRun();
      }
    },
  };
}
