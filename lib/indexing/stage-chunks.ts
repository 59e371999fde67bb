import { assertNotAborted } from '@/lib/async/abort';
import { createTimeSlicer } from '@/lib/async/time-slicer';
import { insertChunks, type NewChunk } from '@/lib/database/chunk-repository';
import { getPageTotals, listPages } from '@/lib/database/page-repository';
import type { DocumentRevision } from '@/lib/documents/document';
import type { AppContext } from '@/lib/runtime/app-context';

import type { Chunk } from './chunk';
import { createChunker } from './chunker';
import { embedChunks } from './embed-chunks';
import { discardStagedChunks } from './library-index';

/** One batch is one uninterrupted computation, one lexicon look-up and one INSERT. */
export const CHUNK_BATCH_SIZE = 24;

interface StagingRequest {
  revision: DocumentRevision;
  fileName: string;
  signal?: AbortSignal;
  /** Receives the share of the pages that has been read, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/**
 * Chunks and embeds the stored pages of `revision`, and returns the chunk count. The chunks are not
 * searchable until `publishStagedChunks` runs. Only one page is in memory at a time.
 */
export async function stageChunks(context: AppContext, request: StagingRequest): Promise<number> {
  const { database } = context;
  const { revision, signal, onProgress } = request;
  await discardStagedChunks(database, revision.documentId);

  const timeSlicer = createTimeSlicer();
  const pendingChunks: Chunk[] = [];
  let chunkCount = 0;

  async function writePendingChunks(minBatchSize: number): Promise<void> {
    while (pendingChunks.length >= minBatchSize) {
      await timeSlicer.yieldIfDue();
      assertNotAborted(signal);
      const batch = pendingChunks.splice(0, CHUNK_BATCH_SIZE);
      await writeBatch(context, request, batch, chunkCount);
      chunkCount += batch.length;
    }
  }

  const chunker = createChunker();
  const { pageCount } = await getPageTotals(database, revision);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    await timeSlicer.yieldIfDue();
    assertNotAborted(signal);
    const pages = await listPages(database, revision, { startPageIndex: pageIndex, pageCount: 1 });
    for (const chunk of pages.flatMap(chunker.addPage)) pendingChunks.push(chunk);
    await writePendingChunks(CHUNK_BATCH_SIZE);
    onProgress?.((pageIndex + 1) / pageCount);
  }
  pendingChunks.push(...chunker.finishDocument());
  await writePendingChunks(1);
  return chunkCount;
}

async function writeBatch(
  { database, lexicon, services }: AppContext,
  { revision, fileName }: StagingRequest,
  chunks: Chunk[],
  firstOrdinal: number,
): Promise<void> {
  const embeddedChunks = await embedChunks(lexicon, fileName, chunks);
  const newChunks = embeddedChunks.map((embeddedChunk, index): NewChunk => ({
    ...embeddedChunk,
    id: services.createUuid(),
    ordinal: firstOrdinal + index,
  }));
  await insertChunks(database, revision, newChunks);
}
