import { read } from '@e965/xlsx';

import type { LineBatch } from '@/lib/extraction/build-segments';
import type { SourceFile } from '@/lib/extraction/source-file';

import { createWorkbookBuilder, MAX_COLUMN_COUNT } from './workbook-builder';

const MAX_ROW_COUNT = 1_048_576;

/** Reads Excel 2003 XML, which SheetJS parses in a single call. */
export async function* readXmlWorkbookLines(file: SourceFile): AsyncGenerator<LineBatch> {
  const { SheetNames: sheetNames, Sheets: sheets } = read(await file.readBytes(), { dense: true });
  const workbook = createWorkbookBuilder();
  for (const [sheetIndex, sheetName] of sheetNames.entries()) {
    const progress = sheetIndex / sheetNames.length;
    yield { lines: workbook.startSheet(sheetName), progress };
    for (const row of sheets[sheetName]['!data']?.slice(0, MAX_ROW_COUNT) ?? []) {
      await file.yieldIfDue();
      const cells = Array.from(
        row?.slice(0, MAX_COLUMN_COUNT) ?? [],
        (cell) => cell?.w ?? String(cell?.v ?? ''),
      );
      yield { lines: workbook.addRow(cells), progress };
    }
  }
  yield { lines: workbook.finishSheet(), progress: 1 };
}
