import type { ExtractedPage } from '@/lib/documents/page';
import { createChunker } from '@/lib/indexing/chunker';

export function chunkPages(pages: ExtractedPage[]) {
  const chunker = createChunker();
  return [...pages.flatMap((page) => chunker.addPage(page)), ...chunker.finishDocument()];
}
