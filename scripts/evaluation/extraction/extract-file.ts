import { createIncomingFile } from '@/dev/node/node-file-store';
import { getDocument } from '@/lib/database/document-repository';
import { getPageTotals, listPages } from '@/lib/database/page-repository';
import type { StoredPage } from '@/lib/documents/page';
import { deleteLibrary } from '@/lib/importing/deletion';
import { importFiles } from '@/lib/importing/import-files';
import { createLibrary } from '@/lib/libraries/library-operations';
import type { Runtime } from '@/lib/runtime/runtime';

export interface FileExtraction {
  outcome: 'ready' | 'failed' | 'refused';
  /** The code of a failure or refusal. */
  reason: string | null;
  pages: StoredPage[];
}

async function readExtraction({ database }: Runtime, documentId: string): Promise<FileExtraction> {
  const document = await getDocument(database, documentId);
  if (document?.status !== 'ready')
    return { outcome: 'failed', reason: document?.error ?? null, pages: [] };
  const revision = { documentId, sha256: document.sha256 };
  const { pageCount } = await getPageTotals(database, revision);
  return {
    outcome: 'ready',
    reason: null,
    pages: await listPages(database, revision, { startPageIndex: 0, pageCount }),
  };
}

/** Imports a file into a library of its own, as the app does, and returns the stored pages. */
export async function extractFile(runtime: Runtime, sourcePath: string): Promise<FileExtraction> {
  const library = await createLibrary(runtime, { name: 'Temporary', storageMode: 'local' });
  if (library.kind === 'failure')
    throw new Error(`createLibrary failed with reason ${library.reason}`);
  try {
    const [result] = await importFiles(runtime, library.value.id, [createIncomingFile(sourcePath)]);
    if (result.kind !== 'queued') {
      const outcome =
        result.kind === 'refused' || result.kind === 'tooLarge' ? 'refused' : 'failed';
      return {
        outcome,
        reason: result.kind === 'refused' ? result.reason : result.kind,
        pages: [],
      };
    }
    await runtime.importQueue.waitUntilIdle();
    return await readExtraction(runtime, result.documentId);
  } finally {
    await deleteLibrary(runtime, library.value.id);
  }
}
