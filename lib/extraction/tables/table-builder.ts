import { createLine, createTableLine, type LineDraft } from '@/lib/extraction/page-builder';

// Titles, notes and account details above a header rarely take more rows than this.
const HEADER_SEARCH_ROW_COUNT = 20;
// A header may leave some columns unnamed, such as the one that holds the row labels.
const MIN_HEADER_FILL_SHARE = 0.6;

const NUMERIC_VALUE = /^[-+−($€£¥\s]*\d[\d\s.,:/'-]*[%)$€£¥\s]*$/;
const PERIOD_LABEL = /^((19|20)\d\d([-/]\d{1,4})?|\d{1,4}[-/.]\d\d?[-/.]\d{1,4})$/;

/** Converts rows of cells to lines in a stream, and infers which row is the header. */
export interface TableBuilder {
  /** Returns the lines that became final. The first rows are held until the header is known. */
  addRow(cells: string[]): LineDraft[];
  /** Returns the remaining lines. */
  finishTable(): LineDraft[];
}

function listFilledCells(cells: string[]): string[] {
  return cells.map((cell) => cell.trim()).filter((cell) => cell !== '');
}

function isBlankRow(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

/** Column names are text, or a series of years or dates. "Name:" labels a value beside it. */
function hasOnlyLabels(cells: string[]): boolean {
  const filledCells = listFilledCells(cells);
  if (filledCells[0].endsWith(':') && !filledCells.every((cell) => cell.endsWith(':')))
    return false;
  const numericCells = filledCells.filter((cell) => NUMERIC_VALUE.test(cell));
  return numericCells.length !== 1 && numericCells.every((cell) => PERIOD_LABEL.test(cell));
}

/** Returns the index of the first row that spans the table, or -1 for a single column. */
function findFirstWideRow(rows: string[][]): number {
  const filledCounts = rows.map((row) => listFilledCells(row).length);
  const columnCount = Math.max(...filledCounts);
  const minFilledCount = Math.max(2, columnCount * MIN_HEADER_FILL_SHARE);
  return filledCounts.findIndex((filledCount) => filledCount >= minFilledCount);
}

/** A lone cell above the table is a title or a note. */
function convertPreambleRow(cells: string[]): LineDraft {
  const filledCells = listFilledCells(cells);
  if (filledCells.length === 1) return createLine('paragraph', filledCells[0]);
  return { ...createTableLine('tableRow', filledCells), kind: 'paragraph' };
}

function convertLeadingRows(rows: string[][]): LineDraft[] {
  const firstWideIndex = findFirstWideRow(rows);
  return rows.map((cells, index) => {
    if (index < firstWideIndex) return convertPreambleRow(cells);
    const isHeader = index === Math.max(firstWideIndex, 0) && index < rows.length - 1;
    return createTableLine(isHeader && hasOnlyLabels(cells) ? 'tableHeader' : 'tableRow', cells);
  });
}

export function createTableBuilder(): TableBuilder {
  let leadingRows: string[][] | null = [];

  function finishTable(): LineDraft[] {
    const lines = convertLeadingRows(leadingRows ?? []);
    leadingRows = null;
    return lines;
  }

  function addRow(cells: string[]): LineDraft[] {
    if (isBlankRow(cells)) return [];
    if (!leadingRows) return [createTableLine('tableRow', cells)];
    leadingRows.push(cells);
    return leadingRows.length < HEADER_SEARCH_ROW_COUNT ? [] : finishTable();
  }

  return { addRow, finishTable };
}

export function createTableLines(rows: string[][]): LineDraft[] {
  const builder = createTableBuilder();
  return rows.flatMap(builder.addRow).concat(builder.finishTable());
}
