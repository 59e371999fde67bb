import { createTimeSlicer } from '@/lib/async/time-slicer';
import { listPages } from '@/lib/database/page-repository';
import type { LibraryDocument } from '@/lib/documents/document';
import type { StoredPage } from '@/lib/documents/page';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

const PAGE_BATCH_SIZE = 20;

/** Yields the pages in order, without holding the whole document or blocking the interface. */
export async function* readAllPages(
  executor: SqlExecutor,
  { id: documentId, sha256 }: LibraryDocument,
): AsyncGenerator<StoredPage> {
  const timeSlicer = createTimeSlicer();
  for (let startPageIndex = 0; ; startPageIndex += PAGE_BATCH_SIZE) {
    const range = { startPageIndex, pageCount: PAGE_BATCH_SIZE };
    const pages = await listPages(executor, { documentId, sha256 }, range);
    if (pages.length === 0) return;
    yield* pages;
    await timeSlicer.yieldIfDue();
  }
}
