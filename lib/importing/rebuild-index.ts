import { insertRebuildJobs } from '@/lib/database/index-job-repository';
import type { Runtime } from '@/lib/runtime/runtime';
import type { Result } from '@/lib/services/result';

import { emitDocumentChange } from './emit-document-change';

/** Resolves once the documents are queued. Each keeps its chunks until new ones replace them. */
export async function rebuildIndex(
  runtime: Runtime,
  libraryId: string,
): Promise<Result<null, 'driveUnavailable' | 'diskFull'>> {
  await runtime.database.runTransaction((transaction) => insertRebuildJobs(transaction, libraryId));
  emitDocumentChange(runtime);
  runtime.importQueue.requestRun();
  return { kind: 'success', value: null };
}
