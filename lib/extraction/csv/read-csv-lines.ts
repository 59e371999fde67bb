import type { LineBatch } from '@/lib/extraction/build-segments';
import type { SourceFile } from '@/lib/extraction/source-file';
import { createCellCounter } from '@/lib/extraction/tables/create-cell-counter';
import { createTableBuilder } from '@/lib/extraction/tables/table-builder';
import { readText } from '@/lib/extraction/text/read-text';

import { detectDelimiter } from './detect-delimiter';
import { parseCsvRows } from './parse-csv-rows';

// Excel's convention for a first line that names the delimiter.
const DELIMITER_DECLARATION = /^"?sep=([^"\n])"?\n/i;

// Surrounds a table that was pasted from a chat or from Markdown.
const CODE_FENCE = /^```\w*$/;

export async function* readCsvLines(file: SourceFile): AsyncGenerator<LineBatch> {
  const table = createTableBuilder();
  const countCells = createCellCounter();
  let delimiter: string | undefined;
  let unparsedText = '';
  for await (const { text, progress } of readText(file)) {
    const isLastChunk = progress === 1;
    unparsedText += text.replace(/\r\n?/g, '\n') + (isLastChunk ? '\n' : '');
    if (delimiter === undefined) {
      delimiter = DELIMITER_DECLARATION.exec(unparsedText)?.[1] ?? detectDelimiter(unparsedText);
      unparsedText = unparsedText.replace(DELIMITER_DECLARATION, '');
    }
    const { rows, remainder } = parseCsvRows(unparsedText, delimiter, isLastChunk);
    unparsedText = remainder;
    const tableRows = rows.filter((cells) => cells.length > 1 || !CODE_FENCE.test(cells[0]));
    tableRows.forEach(countCells);
    yield { lines: tableRows.flatMap((cells) => table.addRow(cells)), progress };
  }
  yield { lines: table.finishTable(), progress: 1 };
}
