import { AbortError } from '@/lib/async/abort';
import { createActiveTimeClock } from '@/lib/async/active-time-clock';
import { runWithTimeout } from '@/lib/async/run-with-timeout';
import { createTimeSlicer } from '@/lib/async/time-slicer';
import { updateAttemptCount, type IndexJob } from '@/lib/database/index-job-repository';
import { appendPage, getPageTotals } from '@/lib/database/page-repository';
import { markRevisionExtracted, saveRevisionDuration } from '@/lib/database/revision-repository';
import { extractPages } from '@/lib/extraction/extract-pages';
import type { ExtractionStep } from '@/lib/extraction/extractor';
import type { AppContext } from '@/lib/runtime/app-context';

import { assertFreeSpace } from './disk-space';
import { ImportError } from './import-error';

// The slowest step is a 55-second transcription window that waits for a permission prompt.
export const STEP_TIMEOUT_MS = 5 * 60_000;

interface ExtractionOptions {
  job: IndexJob;
  signal: AbortSignal;
  onPageStored: (progress: number) => Promise<void>;
}

/** Stores the revision's remaining pages, one transaction each. */
export async function extractRevision(
  context: AppContext,
  { job, signal, onPageStored }: ExtractionOptions,
): Promise<void> {
  const { pageCount } = await getPageTotals(context.database, job);
  const extractorController = new AbortController();
  const steps = extractPages(job.format, {
    services: context.services,
    filePath: job.filePath,
    startPageIndex: pageCount,
    signal: extractorController.signal,
  });
  const timeSlicer = createTimeSlicer();
  try {
    let step = await readNextStep(context, steps, signal);
    while (!step.done) {
      await storeStep(context, job, step.value);
      await onPageStored(step.value.progress);
      await timeSlicer.yieldIfDue();
      step = await readNextStep(context, steps, signal);
    }
  } finally {
    extractorController.abort();
    // Not awaited: a generator that is stuck in a step never completes its return.
    steps.return(undefined).catch(() => undefined);
  }
  await markRevisionExtracted(context.database, job);
}

async function readNextStep(
  context: AppContext,
  steps: AsyncGenerator<ExtractionStep>,
  signal: AbortSignal,
): Promise<IteratorResult<ExtractionStep>> {
  const clock = createActiveTimeClock(context.services.clock);
  const options = { clock, timeoutMs: STEP_TIMEOUT_MS, signal };
  const result = await runWithTimeout(options, () => steps.next());
  if (result.kind === 'success') return result.value;
  throw result.reason === 'timeout' ? new ImportError('timeout') : new AbortError();
}

async function storeStep(context: AppContext, job: IndexJob, step: ExtractionStep): Promise<void> {
  await assertFreeSpace(context.services.fileStore, step.page.text.length);
  await context.database.runTransaction(async (transaction) => {
    // Progress clears the earlier attempts. The current one still counts if the app crashes.
    const isJobCurrent = await updateAttemptCount(transaction, job.id, 1);
    if (!isJobCurrent) throw new AbortError();
    await appendPage(transaction, job, step.page);
    if (step.durationSec !== undefined) {
      await saveRevisionDuration(transaction, job, step.durationSec);
    }
  });
}
