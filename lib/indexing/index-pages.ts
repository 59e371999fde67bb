import { createTimeSlicer } from '@/lib/async/time-slicer';
import type { Lexicon } from '@/lib/lexicon/lexicon';

import type { Chunk, EmbeddedChunk } from './chunk';
import { createChunker } from './chunker';
import { embedChunks } from './embed-chunks';
import type { PageText } from './text-unit-reader';

// A batch is one lexicon look-up, one INSERT and about 10 ms of uninterrupted work on Hermes.
const BATCH_CHUNK_COUNT = 16;

/** Chunks, tokenizes and embeds a document in batches. It holds one page at a time. */
export async function* indexPages(
  lexicon: Pick<Lexicon, 'getEntries'>,
  fileName: string,
  pages: AsyncIterable<PageText> | Iterable<PageText>,
): AsyncGenerator<EmbeddedChunk[]> {
  const timeSlicer = createTimeSlicer();
  const chunker = createChunker();
  const pendingChunks: Chunk[] = [];
  for await (const page of pages) {
    pendingChunks.push(...chunker.addPage(page));
    await timeSlicer.yieldIfDue();
    while (pendingChunks.length >= BATCH_CHUNK_COUNT) {
      yield await embedChunks(lexicon, fileName, pendingChunks.splice(0, BATCH_CHUNK_COUNT));
      await timeSlicer.yieldIfDue();
    }
  }
  pendingChunks.push(...chunker.finishDocument());
  if (pendingChunks.length > 0) yield await embedChunks(lexicon, fileName, pendingChunks);
}
