import { getDocument, updateDocumentStatus } from '@/lib/database/document-repository';
import { insertJob } from '@/lib/database/index-job-repository';
import type { Runtime } from '@/lib/runtime/runtime';

import { emitDocumentChange } from './emit-document-change';

/** Does nothing unless the document has an `error`, so a double tap queues it once. */
export async function retryImport(runtime: Runtime, documentId: string): Promise<void> {
  await runtime.database.runTransaction(async (transaction) => {
    const document = await getDocument(transaction, documentId);
    if (!document?.error) return;
    await insertJob(transaction, documentId, document);
    await updateDocumentStatus(transaction, documentId, 'queued');
  });
  emitDocumentChange(runtime);
  runtime.importQueue.requestRun();
}
