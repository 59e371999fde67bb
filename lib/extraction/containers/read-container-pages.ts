import { buildSegments } from '@/lib/extraction/build-segments';
import {
  COMPOUND_FILE_SIGNATURE,
  decodeFileHead,
  HEAD_BYTE_COUNT,
  XML_WORKBOOK_SIGNATURE,
} from '@/lib/extraction/detection/file-signatures';
import type { ExtractionStep } from '@/lib/extraction/extractor';
import type { SourceFile } from '@/lib/extraction/source-file';

/**
 * Reads any Office, OpenDocument or EPUB file. The content selects the parser, because a renamed
 * or password-protected file is not in the container that its extension suggests.
 */
export async function* readContainerPages(file: SourceFile): AsyncGenerator<ExtractionStep> {
  const head = decodeFileHead(await file.readBytes({ startByte: 0, endByte: HEAD_BYTE_COUNT }));
  if (COMPOUND_FILE_SIGNATURE.test(head)) {
    const { readCompoundFileLines } = await import('./read-compound-file-lines');
    yield* buildSegments(readCompoundFileLines(file));
  } else if (XML_WORKBOOK_SIGNATURE.test(head)) {
    const { readXmlWorkbookLines } =
      await import('@/lib/extraction/spreadsheet/read-xml-workbook-lines');
    yield* buildSegments(readXmlWorkbookLines(file));
  } else {
    const { readZipPages } = await import('./read-zip-pages');
    yield* readZipPages(file);
  }
}
