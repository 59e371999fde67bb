import type { DocumentRevision, DocumentSpan } from '@/lib/documents/document';
import type { ExtractedPage, StoredPage } from '@/lib/documents/page';
import type { SqlExecutor, SqlValue } from '@/lib/services/sqlite-driver';

import { selectFirstRow } from './database';
import { readSpanTexts } from './source-text-repository';

interface PageRow extends Omit<StoredPage, 'lines' | 'boxes'> {
  linesJson: string;
  boxesJson: string;
}

interface PageTotals {
  pageCount: number;
  /** The `startOffset` of the page that would be appended next. */
  nextOffset: number;
}

export async function getPageTotals(
  executor: SqlExecutor,
  revision: DocumentRevision,
): Promise<PageTotals> {
  const totals = await selectFirstRow<PageTotals>(
    executor,
    `SELECT page_index + 1 AS pageCount, end_offset + 1 AS nextOffset FROM pages
     WHERE document_id = ? AND sha256 = ? ORDER BY page_index DESC LIMIT 1`,
    [revision.documentId, revision.sha256],
  );
  return totals ?? { pageCount: 0, nextOffset: 0 };
}

export async function appendPage(
  executor: SqlExecutor,
  revision: DocumentRevision,
  page: ExtractedPage,
): Promise<void> {
  const { pageCount, nextOffset } = await getPageTotals(executor, revision);
  await executor.runStatement(
    `INSERT INTO pages (document_id, sha256, page_index, page_number, start_offset, end_offset,
       aspect_ratio, text, lines_json, boxes_json)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      revision.documentId,
      revision.sha256,
      pageCount,
      page.pageNumber,
      nextOffset,
      nextOffset + page.text.length,
      page.aspectRatio,
      page.text,
      JSON.stringify(page.lines),
      JSON.stringify(page.boxes),
    ],
  );
}

export function listPages(
  executor: SqlExecutor,
  revision: DocumentRevision,
  range: { startPageIndex: number; pageCount: number },
): Promise<StoredPage[]> {
  return selectPages(executor, revision, 'page_index >= ? AND page_index < ?', [
    range.startPageIndex,
    range.startPageIndex + range.pageCount,
  ]);
}

export function listPagesInSpan(executor: SqlExecutor, span: DocumentSpan): Promise<StoredPage[]> {
  return selectPages(executor, span, 'end_offset >= ? AND start_offset <= ?', [
    span.startOffset,
    span.endOffset,
  ]);
}

/** Returns null when the revision that `span` names no longer exists. */
export async function readSpanText(
  executor: SqlExecutor,
  span: DocumentSpan,
): Promise<string | null> {
  const [text] = await readSpanTexts(executor, [span]);
  return text;
}

async function selectPages(
  executor: SqlExecutor,
  revision: DocumentRevision,
  condition: string,
  parameters: SqlValue[],
): Promise<StoredPage[]> {
  const rows = await executor.selectRows<PageRow>(
    `SELECT page_index AS pageIndex, page_number AS pageNumber, start_offset AS startOffset,
       aspect_ratio AS aspectRatio, text, lines_json AS linesJson, boxes_json AS boxesJson
     FROM pages WHERE document_id = ? AND sha256 = ? AND ${condition} ORDER BY page_index`,
    [revision.documentId, revision.sha256, ...parameters],
  );
  return rows.map(({ linesJson, boxesJson, ...page }) => ({
    ...page,
    lines: JSON.parse(linesJson),
    boxes: JSON.parse(boxesJson),
  }));
}
