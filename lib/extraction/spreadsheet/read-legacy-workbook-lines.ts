import { read, type CellObject, type WorkBook } from '@e965/xlsx';

import type { LineBatch } from '@/lib/extraction/build-segments';
import { ExtractionError } from '@/lib/extraction/extraction-error';
import type { SourceFile } from '@/lib/extraction/source-file';

import {
  createNumberFormatter,
  type NumberFormat,
  type NumberFormatter,
} from './create-number-formatter';
import { createWorkbookBuilder } from './workbook-builder';

function parseWorkbook(bytes: Uint8Array): WorkBook {
  try {
    return read(bytes, { dense: true, cellNF: true, cellText: false, cellFormula: false });
  } catch (cause) {
    // SheetJS has no error codes.
    const isEncrypted = cause instanceof Error && /password|encrypt/i.test(cause.message);
    throw new ExtractionError(isEncrypted ? 'passwordProtected' : 'corrupted', { cause });
  }
}

function createCellRenderer(usesEpoch1904: boolean): (cell: CellObject | undefined) => string {
  const formatters = new Map<NumberFormat, NumberFormatter>();
  return (cell) => {
    if (cell?.v === undefined) return '';
    if (cell.t === 'e') return '#ERROR';
    if (typeof cell.v === 'boolean') return cell.v ? 'TRUE' : 'FALSE';
    if (typeof cell.v !== 'number') return String(cell.v);
    const numberFormat = cell.z ?? 'General';
    const formatNumber =
      formatters.get(numberFormat) ?? createNumberFormatter(numberFormat, usesEpoch1904);
    formatters.set(numberFormat, formatNumber);
    return formatNumber(cell.v);
  };
}

/** Reads XLS and Excel 2003 XML, which SheetJS parses in a single call. */
export async function* readLegacyWorkbookLines(
  file: SourceFile,
  bytes: Uint8Array,
): AsyncGenerator<LineBatch> {
  const { SheetNames: sheetNames, Sheets: sheets, Workbook: properties } = parseWorkbook(bytes);
  const renderCell = createCellRenderer(properties?.WBProps?.date1904 ?? false);
  const workbook = createWorkbookBuilder();
  for (const [sheetIndex, sheetName] of sheetNames.entries()) {
    yield { lines: workbook.startSheet(sheetName), progress: sheetIndex / sheetNames.length };
    // Iterates the stored rows, because the declared range can span a billion empty cells.
    const rows = sheets[sheetName]?.['!data'] ?? [];
    for (const [rowIndex, row] of rows.entries()) {
      await file.yieldIfDue();
      const progress = (sheetIndex + rowIndex / rows.length) / sheetNames.length;
      yield { lines: workbook.addRow(Array.from(row ?? [], renderCell)), progress };
    }
  }
  yield { lines: workbook.finishWorkbook(), progress: 1 };
}
