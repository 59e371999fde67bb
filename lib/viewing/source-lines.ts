import { CELL_SEPARATOR, type Line, type StoredPage } from '@/lib/documents/page';
import { splitSentences } from '@/lib/text/split-sentences';
import { shiftSpan, sliceSpan } from '@/lib/text/text-span';

// The viewer scrolls to the start of a line, so a line must fit on one screen.
const MAX_DISPLAY_LENGTH = 600;

/** A line ready for display. Its span is in document offsets. */
export interface SourceLine extends Line {
  text: string;
  pageNumber: number | null;
  isFirstOnPage: boolean;
  /** The header cells of the table that a `tableRow` belongs to. Empty when it has no header. */
  columnNames: string[];
}

export interface SourceCell {
  text: string;
  /** In document offsets. */
  startOffset: number;
}

export function listSourceLines(pages: StoredPage[]): SourceLine[] {
  const sourceLines: SourceLine[] = [];
  let columnNames: string[] = [];
  for (const page of pages) {
    const lines = page.lines.flatMap((line) => splitLongLine(page.text, line));
    for (const [index, line] of lines.entries()) {
      const text = sliceSpan(page.text, line);
      if (line.kind !== 'tableRow')
        columnNames = line.kind === 'tableHeader' ? text.split(CELL_SEPARATOR) : [];
      sourceLines.push({
        ...line,
        ...shiftSpan(line, page.startOffset),
        text,
        columnNames,
        pageNumber: page.pageNumber,
        isFirstOnPage: index === 0,
      });
    }
  }
  return sourceLines;
}

/** Splits a table line into cells, and pads it with the empty trailing cells that were not stored. */
export function splitIntoCells(line: SourceLine): SourceCell[] {
  const texts = line.text.split(CELL_SEPARATOR);
  const cells: SourceCell[] = [];
  let startOffset = line.startOffset;
  for (let index = 0; index < Math.max(texts.length, line.columnNames.length); index++) {
    const text = texts[index] ?? '';
    cells.push({ text, startOffset });
    startOffset += text.length + CELL_SEPARATOR.length;
  }
  return cells;
}

function splitLongLine(pageText: string, line: Line): Line[] {
  if (line.kind !== 'paragraph' || line.endOffset - line.startOffset <= MAX_DISPLAY_LENGTH)
    return [line];

  const parts: Line[] = [];
  for (const relativeSpan of splitSentences(sliceSpan(pageText, line))) {
    const sentence = shiftSpan(relativeSpan, line.startOffset);
    const lastPart = parts.at(-1);
    if (lastPart && sentence.endOffset - lastPart.startOffset <= MAX_DISPLAY_LENGTH)
      lastPart.endOffset = sentence.endOffset;
    else parts.push({ ...line, ...sentence });
  }
  return parts;
}
