import type { LineDraft } from '@/lib/extraction/page-builder';
import {
  hasNumericCell,
  hasOnlyColumnNames,
  listFilledCells,
} from '@/lib/extraction/tables/find-header-row';
import {
  createTableBuilder,
  isBlankRow,
  type TableBuilder,
} from '@/lib/extraction/tables/table-builder';

const MAX_TITLE_ROW_COUNT = 3;

/** Builds the tables that lie one below another. Blank rows followed by a header start a new one. */
export function createStackedTablesBuilder(): TableBuilder {
  let table = createTableBuilder();
  let lastRow: string[] = [];
  /** The single-cell rows since a gap: the next table's title, or a group label in this table. */
  let rowsAfterGap: string[][] | null = null;

  function flushRowsAfterGap(): LineDraft[] {
    const rows = rowsAfterGap ?? [];
    rowsAfterGap = null;
    return rows.flatMap((cells) => table.addRow(cells));
  }

  function startNextTable(): LineDraft[] {
    const lines = table.finishTable();
    table = createTableBuilder();
    return lines;
  }

  function addRow(cells: string[]): LineDraft[] {
    if (isBlankRow(cells)) {
      rowsAfterGap ??= [];
      return [];
    }
    const isSingleCell = rowsAfterGap !== null && listFilledCells(cells).length === 1;
    if (rowsAfterGap && isSingleCell && rowsAfterGap.length < MAX_TITLE_ROW_COUNT) {
      rowsAfterGap.push(cells);
      return [];
    }
    const startsTable =
      rowsAfterGap && !isSingleCell && hasNumericCell(lastRow) && hasOnlyColumnNames(cells);
    const lines = startsTable ? startNextTable() : [];
    lastRow = cells;
    return lines.concat(flushRowsAfterGap(), table.addRow(cells));
  }

  return { addRow, finishTable: () => flushRowsAfterGap().concat(table.finishTable()) };
}
