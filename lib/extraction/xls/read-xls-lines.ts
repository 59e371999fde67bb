import type { LineBatch } from '@/lib/extraction/build-segments';
import type { SourceFile } from '@/lib/extraction/source-file';
import { createWorkbookBuilder } from '@/lib/extraction/spreadsheet/workbook-builder';
import { createCellCounter } from '@/lib/extraction/tables/create-cell-counter';

import { readBiffRecords, RECORD_TYPES, YIELD_INTERVAL } from './read-biff-records';
import { readBiffString } from './read-biff-strings';
import { readXlsGlobals, type XlsGlobals } from './read-xls-globals';
import { renderXlsCells } from './render-xls-cells';

const MAX_COLUMN_COUNT = 256;

/** Returns a sparse grid. Cell records can be in any order, so the whole sheet is collected. */
async function readSheetRows(
  file: SourceFile,
  globals: XlsGlobals,
  records: ReturnType<typeof readBiffRecords>,
): Promise<((string | undefined)[] | undefined)[]> {
  const countCells = createCellCounter();
  const rows: string[][] = [];
  let row: string[] = [];
  let columnIndex = 0;
  let recordCount = 0;
  for (const record of records) {
    recordCount += 1;
    if (recordCount % YIELD_INTERVAL === 0) await file.yieldIfDue();
    if (record.type === RECORD_TYPES.formulaString) {
      row[columnIndex] = readBiffString(record, 0, 2, globals.legacyEncoding);
    }
    const cells = renderXlsCells(globals, record);
    if (cells.length === 0) continue;

    countCells(cells);
    row = rows[record.data.getUint16(0, true)] ??= [];
    columnIndex = record.data.getUint16(2, true);
    if (columnIndex >= MAX_COLUMN_COUNT) {
      throw new RangeError(`columnIndex ${columnIndex} exceeds MAX_COLUMN_COUNT`);
    }
    cells.forEach((text, index) => (row[columnIndex + index] = text));
  }
  return rows;
}

/** SheetJS parses a workbook in one blocking call, and exhausts its memory on some damaged ones. */
export async function* readXlsLines(file: SourceFile, stream: DataView): AsyncGenerator<LineBatch> {
  const globals = await readXlsGlobals(file, stream);
  const workbook = createWorkbookBuilder();
  const sheetCount = globals.sheets.length;
  for (const [sheetIndex, { name, startOffset }] of globals.sheets.entries()) {
    yield { lines: workbook.startSheet(name), progress: sheetIndex / sheetCount };
    const rows = await readSheetRows(file, globals, readBiffRecords(stream, startOffset));
    for (const [rowIndex, row] of rows.entries()) {
      await file.yieldIfDue();
      const lines = workbook.addRow(Array.from(row ?? [], (text) => text ?? ''));
      yield { lines, progress: (sheetIndex + rowIndex / rows.length) / sheetCount };
    }
  }
  yield { lines: workbook.finishSheet(), progress: 1 };
}
