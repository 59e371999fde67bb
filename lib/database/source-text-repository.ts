import type { DocumentSpan } from '@/lib/documents/document';
import type { FileFormat } from '@/lib/extraction/file-format';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';
import { shiftSpan, sliceSpan } from '@/lib/text/text-span';

export interface SourceDocument {
  fileName: string;
  format: FileFormat;
  /** The revisions whose pages are stored, so that a citation to them can be opened. */
  storedSha256s: string[];
}

/** Returns the documents that still exist, by identifier. */
export async function getSourceDocuments(
  executor: SqlExecutor,
  documentIds: string[],
): Promise<Map<string, SourceDocument>> {
  const rows = await executor.selectRows<
    Omit<SourceDocument, 'storedSha256s'> & { id: string; sha256sJson: string }
  >(
    `SELECT id, file_name AS fileName, format,
       (SELECT json_group_array(DISTINCT sha256) FROM pages WHERE document_id = documents.id)
         AS sha256sJson
     FROM documents WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify([...new Set(documentIds)])],
  );
  return new Map(
    rows.map(({ id, sha256sJson, ...document }) => [
      id,
      { ...document, storedSha256s: JSON.parse(sha256sJson) },
    ]),
  );
}

/** Reads any number of spans in one query. A span of a missing revision gives null. */
export async function readSpanTexts(
  executor: SqlExecutor,
  spans: DocumentSpan[],
): Promise<(string | null)[]> {
  const pages = await executor.selectRows<DocumentSpan & { text: string }>(
    `SELECT document_id AS documentId, sha256, start_offset AS startOffset,
       end_offset AS endOffset, text
     FROM pages WHERE rowid IN (
       SELECT pages.rowid FROM json_each(?) CROSS JOIN pages
       WHERE document_id = value ->> 'documentId' AND sha256 = value ->> 'sha256'
         AND end_offset >= value ->> 'startOffset' AND start_offset <= value ->> 'endOffset')
     ORDER BY page_index`,
    [JSON.stringify(spans, ['documentId', 'sha256', 'startOffset', 'endOffset'])],
  );
  return spans.map((span) => {
    const spanPages = pages.filter((page) => touchesSpan(page, span));
    if (spanPages.length === 0) return null;
    const text = spanPages.map((page) => page.text).join('\n');
    return sliceSpan(text, shiftSpan(span, -spanPages[0].startOffset));
  });
}

function touchesSpan(page: DocumentSpan, span: DocumentSpan): boolean {
  return (
    page.endOffset >= span.startOffset &&
    page.startOffset <= span.endOffset &&
    page.documentId === span.documentId &&
    page.sha256 === span.sha256
  );
}
