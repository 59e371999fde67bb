import { assertNotAborted } from '@/lib/async/abort';
import { insertChunks } from '@/lib/database/chunk-repository';
import { getPageTotals, listPages } from '@/lib/database/page-repository';
import type { DocumentRevision } from '@/lib/documents/document';
import type { StoredPage } from '@/lib/documents/page';
import type { AppContext } from '@/lib/runtime/app-context';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { indexPages } from './index-pages';
import { discardStagedChunks } from './library-index';

interface StagingRequest {
  revision: DocumentRevision;
  fileName: string;
  signal?: AbortSignal;
  /** Receives the share of the pages that has been read, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/**
 * Chunks and embeds the stored pages of `revision`, and returns the chunk count. The chunks are not
 * searchable until `publishStagedChunks` runs.
 */
export async function stageChunks(
  { database, lexicon, services }: AppContext,
  request: StagingRequest,
): Promise<number> {
  const { revision, fileName, signal } = request;
  await discardStagedChunks(database, revision.documentId);

  let chunkCount = 0;
  for await (const batch of indexPages(lexicon, fileName, readPages(database, request))) {
    assertNotAborted(signal);
    const newChunks = batch.map((embeddedChunk, index) => ({
      ...embeddedChunk,
      id: services.createUuid(),
      ordinal: chunkCount + index,
    }));
    await insertChunks(database, revision, newChunks);
    chunkCount += batch.length;
  }
  return chunkCount;
}

async function* readPages(
  executor: SqlExecutor,
  { revision, signal, onProgress }: StagingRequest,
): AsyncGenerator<StoredPage> {
  const { pageCount } = await getPageTotals(executor, revision);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    assertNotAborted(signal);
    yield* await listPages(executor, revision, { startPageIndex: pageIndex, pageCount: 1 });
    onProgress?.((pageIndex + 1) / pageCount);
  }
}
