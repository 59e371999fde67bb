import { CELL_SEPARATOR } from '@/lib/documents/page';
import { BULLET } from '@/lib/extraction/lists/list-counter';
import type { LineDraft } from '@/lib/extraction/page-builder';

import { createTableBuilder, type TableBuilder } from './table-builder';

// HTML's limit, which also bounds the memory that a declared span can claim.
const MAX_COLUMN_COUNT = 1_000;
// One chunk. A longer row that holds headings or another table is page layout, not data.
const MAX_NESTED_ROW_LENGTH = 800;
// A merged label is repeated in each row that it spans. Longer text appears once.
const MAX_REPEATED_CELL_LENGTH = 200;

const LEADING_BULLET = new RegExp(`^${BULLET} `);

export interface DocumentCell {
  lines: LineDraft[];
  columnSpan?: number;
  /** The rows below omit the cells that this one covers. */
  rowSpan?: number;
  /** Word's form of a row span: the covered cell is present and marked. */
  isMergedWithAbove?: boolean;
}

function joinCellLines(lines: LineDraft[]): string {
  // LibreOffice wraps the text of each slide table cell in a list of one item.
  if (lines.length === 1) return lines[0].text.replace(LEADING_BULLET, '');
  return lines
    .map(({ kind, text }) => (kind === 'paragraph' ? text : text.replaceAll(CELL_SEPARATOR, ', ')))
    .join(' ');
}

function isLayoutRow(cells: DocumentCell[], lines: LineDraft[]): boolean {
  if (cells.length === 1 && lines.length > 1) return true;
  const textLength = lines.reduce((sum, { text }) => sum + text.length, 0);
  return textLength > MAX_NESTED_ROW_LENGTH && lines.some(({ kind }) => kind !== 'paragraph');
}

/** Builds a table of a document, slide or web page, whose cells can merge and hold any content. */
export function createDocumentTableBuilder(): TableBuilder<DocumentCell> {
  let builder = createTableBuilder({ mayBeForm: true });
  /** By column index, the latest cell and the index of the last row that it covers. */
  const cellsAbove: ({ text: string; lastRowIndex: number } | undefined)[] = [];
  let rowIndex = -1;

  function appendCoveredCells(texts: string[]): void {
    let cellAbove = cellsAbove[texts.length];
    while (cellAbove && cellAbove.lastRowIndex >= rowIndex) {
      texts.push(cellAbove.text);
      cellAbove = cellsAbove[texts.length];
    }
  }

  function appendCell(texts: string[], cell: DocumentCell): void {
    const text = cell.isMergedWithAbove
      ? (cellsAbove[texts.length]?.text ?? '')
      : joinCellLines(cell.lines);
    const lastRowIndex = rowIndex + (cell.rowSpan ?? 1) - 1;
    const endColumnIndex = Math.min(texts.length + (cell.columnSpan ?? 1), MAX_COLUMN_COUNT);
    const repeatedText = text.length <= MAX_REPEATED_CELL_LENGTH ? text : '';
    cellsAbove[texts.length] = { text: repeatedText, lastRowIndex };
    texts.push(text);
    while (texts.length < endColumnIndex) {
      cellsAbove[texts.length] = { text: '', lastRowIndex };
      texts.push('');
    }
  }

  function addRow(cells: DocumentCell[], isMarkedHeader?: boolean): LineDraft[] {
    rowIndex += 1;
    const texts: string[] = [];
    appendCoveredCells(texts);
    for (const cell of cells) {
      appendCell(texts, cell);
      appendCoveredCells(texts);
    }

    const lines = cells.flatMap((cell) => cell.lines);
    if (lines.length === 0) return [];
    if (!isLayoutRow(cells, lines)) return builder.addRow(texts, isMarkedHeader);
    const precedingLines = builder.finishTable();
    builder = createTableBuilder({ mayBeForm: true });
    return precedingLines.concat(lines);
  }

  return { addRow, finishTable: () => builder.finishTable() };
}
