import type { ExtractedPage, Line } from '@/lib/documents/page';
import { sliceSpan, type TextSpan } from '@/lib/text/text-span';

import { splitIntoUnits } from './split-into-units';

// A heading is stored with every chunk of its section, so a misdetected one must stay small.
const MAX_HEADING_LENGTH = 200;

export type PageText = Pick<ExtractedPage, 'pageNumber' | 'text' | 'lines'>;

/** The smallest unit of chunking, with the context that it has in its document. */
export interface TextUnit extends TextSpan {
  text: string;
  /** The document text between the previous unit and this one. */
  precedingText: string;
  line: Line;
  pageNumber: number | null;
  heading: string | null;
  /** For a table row, the header lines of its table. */
  tableHeader: string | null;
}

/** Returns a function that must be called with each page of one document, in order. */
export function createTextUnitReader(): (page: PageText) => TextUnit[] {
  let heading: string | null = null;
  let tableHeader: string | null = null;
  let previousLine: Line | null = null;
  let pageOffset = 0;
  let unreadText = '';

  function updateContext(line: Line, lineText: string): void {
    if (line.kind === 'heading') heading = lineText.slice(0, MAX_HEADING_LENGTH);
    if (line.kind === 'tableHeader') {
      tableHeader = previousLine?.kind === 'tableHeader' ? `${tableHeader}\n${lineText}` : lineText;
    } else if (line.kind !== 'tableRow') {
      tableHeader = null;
    }
    previousLine = line;
  }

  return (page) => {
    const units: TextUnit[] = [];
    let readOffset = 0;
    for (const line of page.lines) {
      const spans = splitIntoUnits(page.text, line);
      if (spans.length > 0) updateContext(line, sliceSpan(page.text, line));
      for (const span of spans) {
        units.push({
          startOffset: pageOffset + span.startOffset,
          endOffset: pageOffset + span.endOffset,
          text: sliceSpan(page.text, span),
          precedingText: unreadText + page.text.slice(readOffset, span.startOffset),
          line,
          pageNumber: page.pageNumber,
          heading,
          tableHeader: line.kind === 'tableRow' ? tableHeader : null,
        });
        unreadText = '';
        readOffset = span.endOffset;
      }
    }
    unreadText += `${page.text.slice(readOffset)}\n`;
    pageOffset += page.text.length + 1;
    return units;
  };
}
