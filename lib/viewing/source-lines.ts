import { CELL_SEPARATOR, type Line, type StoredPage } from '@/lib/documents/page';
import { shiftSpan, sliceSpan } from '@/lib/text/text-span';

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
    for (const [index, line] of page.lines.entries()) {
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
