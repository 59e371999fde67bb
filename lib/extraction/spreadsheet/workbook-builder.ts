import { createLine, type LineDraft } from '@/lib/extraction/page-builder';
import { createCellCounter } from '@/lib/extraction/tables/create-cell-counter';
import {
  createTableLines,
  isBlankRow,
  type TableBuilder,
} from '@/lib/extraction/tables/table-builder';

import { splitAdjacentTables } from './split-adjacent-tables';
import { createStackedTablesBuilder } from './stacked-tables-builder';

/** Excel's limit, which also bounds the memory that a declared cell address can claim. */
export const MAX_COLUMN_COUNT = 16_384;
// A sheet up to this size is held whole to analyze its layout. A larger one is a list of records.
const MAX_BUFFERED_CELL_COUNT = 2_000;

/** Converts the rows of consecutive sheets. Each method returns the lines that became final. */
interface WorkbookBuilder {
  startSheet(sheetName: string): LineDraft[];
  /** A blank row can separate two tables, so callers pass at least one for each gap. */
  addRow(cells: string[]): LineDraft[];
  finishSheet(): LineDraft[];
}

export function createWorkbookBuilder(): WorkbookBuilder {
  const countCells = createCellCounter();
  const bufferedRows: string[][] = [];
  let bufferedCellCount = 0;
  let streamingBuilder: TableBuilder | null = null;
  /** Held until the sheet has a value, so that an empty workbook has no text. */
  let headingLines: LineDraft[] = [];

  function addRow(cells: string[]): LineDraft[] {
    countCells(cells);
    const lines = isBlankRow(cells) ? [] : headingLines.splice(0);
    bufferedRows.push(cells);
    bufferedCellCount += cells.length + 1;
    if (bufferedCellCount <= MAX_BUFFERED_CELL_COUNT) return lines;
    const builder = (streamingBuilder ??= createStackedTablesBuilder());
    return lines.concat(bufferedRows.splice(0).flatMap((row) => builder.addRow(row)));
  }

  function finishSheet(): LineDraft[] {
    const lines =
      streamingBuilder?.finishTable() ??
      splitAdjacentTables(bufferedRows.splice(0)).flatMap((rows) =>
        createTableLines(rows, createStackedTablesBuilder()),
      );
    streamingBuilder = null;
    bufferedCellCount = 0;
    return lines;
  }

  function startSheet(sheetName: string): LineDraft[] {
    headingLines = [createLine('heading', sheetName)];
    return finishSheet();
  }

  return { startSheet, addRow, finishSheet };
}
