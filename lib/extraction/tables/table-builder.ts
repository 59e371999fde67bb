import { createTableLine, type LineDraft } from '@/lib/extraction/page-builder';

import { findHeaderRow, isFormTable, listFilledCells, type TableRow } from './find-header-row';

// Titles, notes and account details above a header rarely take more rows than this.
const HEADER_SEARCH_ROW_COUNT = 30;

/** Converts rows of cells to lines in a stream, and infers which row is the header. */
export interface TableBuilder<Cell = string> {
  /** Returns the lines that became final. The first rows are held until the header is known. */
  addRow(cells: Cell[], isMarkedHeader?: boolean): LineDraft[];
  /** Returns the remaining lines. */
  finishTable(): LineDraft[];
}

function findFirstFilledColumn(cells: string[]): number {
  return cells.findIndex((cell) => cell.trim() !== '');
}

export function isBlankRow(cells: string[]): boolean {
  return findFirstFilledColumn(cells) < 0;
}

/** A title or a note above the header is not one of the table's rows. */
function createPreambleLine(cells: string[]): LineDraft {
  return { kind: 'paragraph', text: createTableLine('tableRow', listFilledCells(cells)).text };
}

/** Distinguishes repeated column names by the group label above them: "2024 Q1", "2025 Q1". */
function qualifyColumnNames(names: string[], groupLabels: string[] = []): string[] {
  const filledNames = listFilledCells(names);
  const hasRepeatedName = new Set(filledNames).size < filledNames.length;
  if (!hasRepeatedName || listFilledCells(groupLabels).length < 2) return names;
  let groupLabel = '';
  return names.map((name, columnIndex) => {
    groupLabel = groupLabels[columnIndex]?.trim() || groupLabel;
    return name.trim() === '' || name === groupLabel ? name : `${groupLabel} ${name}`;
  });
}

/** `mayBeForm` is for documents. In a data file, a two-column table normally has a header. */
export function createTableBuilder({ mayBeForm = false } = {}): TableBuilder {
  let leadingRows: TableRow[] | null = [];
  let firstColumnIndex = 0;

  /** Drops the empty columns left of the table. Text that appears there joins the first cell. */
  function createRowLine(kind: 'tableHeader' | 'tableRow', cells: string[]): LineDraft {
    if (firstColumnIndex === 0) return createTableLine(kind, cells);
    const firstCell = cells.slice(0, firstColumnIndex + 1).join(' ');
    return createTableLine(kind, [firstCell, ...cells.slice(firstColumnIndex + 1)]);
  }

  function finishTable(): LineDraft[] {
    const rows = leadingRows ?? [];
    leadingRows = null;
    if (rows.length === 0) return [];

    const headerIndex = mayBeForm && isFormTable(rows) ? -1 : findHeaderRow(rows);
    const tableRows = rows.slice(Math.max(headerIndex, 0));
    firstColumnIndex = Math.min(...tableRows.map(({ cells }) => findFirstFilledColumn(cells)));
    return rows.map(({ cells }, index) => {
      if (index < headerIndex) return createPreambleLine(cells);
      if (index > headerIndex) return createRowLine('tableRow', cells);
      return createRowLine('tableHeader', qualifyColumnNames(cells, rows[index - 1]?.cells));
    });
  }

  function addRow(cells: string[], isMarkedHeader = false): LineDraft[] {
    if (isBlankRow(cells)) return [];
    if (!leadingRows) return [createRowLine('tableRow', cells)];
    leadingRows.push({ cells, isMarkedHeader });
    return leadingRows.length < HEADER_SEARCH_ROW_COUNT ? [] : finishTable();
  }

  return { addRow, finishTable };
}

export function createTableLines(rows: string[][], builder = createTableBuilder()): LineDraft[] {
  return rows.flatMap((cells) => builder.addRow(cells)).concat(builder.finishTable());
}
