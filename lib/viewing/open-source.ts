import { getDocument } from '@/lib/database/document-repository';
import { getPageTotals, listPagesInSpan } from '@/lib/database/page-repository';
import type { DocumentRevision, LibraryDocument } from '@/lib/documents/document';
import type { AppContext } from '@/lib/runtime/app-context';
import { intersectSpans, type TextSpan } from '@/lib/text/text-span';

import { listSourceLines } from './source-lines';

/** Spans are in document offsets. Without them the document opens at its start. */
export interface SourceHighlight {
  passageSpan: TextSpan | null;
  /** The supporting sentence within the passage. */
  supportSpan: TextSpan | null;
}

export interface TimeRange {
  startSec: number;
  endSec: number;
}

export interface OpenedSource extends SourceHighlight {
  document: LibraryDocument;
  revision: DocumentRevision;
  /** Null when the file was edited after it was cited, so that only the cited text remains. */
  fileUri: string | null;
  /** Stored pages, which are not numbered in every format. */
  storedPageCount: number;
  /** Where the viewer scrolls to first. */
  focus: { offset: number; pageIndex: number; pageNumber: number | null };
  /** Recordings only: when the highlighted text is spoken. */
  timeRange: TimeRange | null;
}

/** Returns null when the document was deleted. */
export async function openSource(
  { database, services }: AppContext,
  { documentId, sha256, passageSpan, supportSpan }: DocumentRevision & SourceHighlight,
): Promise<OpenedSource | null> {
  const revision = { documentId, sha256 };
  const focusSpan = supportSpan ?? passageSpan ?? { startOffset: 0, endOffset: 0 };
  const document = await getDocument(database, documentId);
  const pages = await listPagesInSpan(database, { ...revision, ...focusSpan });
  if (!document || pages.length === 0) return null;

  const focusLines = listSourceLines(pages).filter((line) => intersectSpans(line, focusSpan));
  const startSec = focusLines[0]?.startSec;
  const endSec = focusLines.at(-1)?.endSec;
  return {
    document,
    revision,
    passageSpan,
    supportSpan,
    fileUri:
      sha256 === document.sha256 ? await services.fileStore.getFileUri(document.filePath) : null,
    storedPageCount: (await getPageTotals(database, revision)).pageCount,
    focus: {
      offset: focusSpan.startOffset,
      pageIndex: pages[0].pageIndex,
      pageNumber: pages[0].pageNumber,
    },
    timeRange: startSec === undefined || endSec === undefined ? null : { startSec, endSec },
  };
}
