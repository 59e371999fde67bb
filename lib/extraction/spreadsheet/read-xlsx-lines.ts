import type { ZipArchive } from '@/lib/extraction/archive/zip-archive';
import type { LineBatch } from '@/lib/extraction/build-segments';
import {
  findPartPath,
  getPartPathById,
  readRelationships,
} from '@/lib/extraction/office-open-xml/read-relationships';
import {
  listXmlElements,
  mapXmlElements,
  readXmlElements,
} from '@/lib/extraction/xml/read-xml-elements';
import {
  getIntegerAttribute,
  getPrefixedAttribute,
  isAttributeTrue,
} from '@/lib/extraction/xml/xml-element';

import { createNumberFormatter, type NumberFormatter } from './create-number-formatter';
import { readSheetAnnotations } from './read-sheet-annotations';
import { renderRichText, renderXlsxRow, type XlsxContext } from './render-xlsx-row';
import { createWorkbookBuilder } from './workbook-builder';

/** Returns the formatter of each cell style, by style index. */
async function readNumberFormatters(
  archive: ZipArchive,
  stylesPath: string | undefined,
  usesEpoch1904: boolean,
): Promise<NumberFormatter[]> {
  const formatCodes = new Map<number, string>();
  const formatters: NumberFormatter[] = [];
  if (stylesPath === undefined || !archive.hasEntry(stylesPath)) return formatters;
  for await (const { elements } of readXmlElements(archive, stylesPath, ['numFmt', 'xf'])) {
    for (const element of elements) {
      const formatId = getIntegerAttribute(element, 'numFmtId') ?? 0;
      if (element.parent?.name === 'numFmts') {
        formatCodes.set(formatId, element.attributes.formatCode);
      } else if (element.parent?.name === 'cellXfs') {
        formatters.push(
          createNumberFormatter(formatCodes.get(formatId) ?? formatId, usesEpoch1904),
        );
      }
    }
  }
  return formatters;
}

/** Streams the sheets, because SheetJS parses a workbook in one call that blocks for seconds. */
export async function* readXlsxLines(
  archive: ZipArchive,
  workbookPath: string,
): AsyncGenerator<LineBatch> {
  const relationships = await readRelationships(archive, workbookPath);
  const workbookElements = await listXmlElements(archive, workbookPath, ['workbookPr', 'sheet']);
  const usesEpoch1904 = workbookElements.some((element) => isAttributeTrue(element, 'date1904'));
  const sheets = workbookElements.filter(
    ({ name, attributes }) => name === 'sheet' && attributes.state !== 'veryHidden',
  );
  const stringsPath = findPartPath(relationships, 'sharedStrings');
  const stylesPath = findPartPath(relationships, 'styles');
  const context: XlsxContext = {
    sharedStrings: await mapXmlElements(archive, stringsPath, ['si'], renderRichText),
    numberFormatters: await readNumberFormatters(archive, stylesPath, usesEpoch1904),
  };

  const workbook = createWorkbookBuilder();
  for (const [sheetIndex, sheet] of sheets.entries()) {
    const sheetPath = getPartPathById(relationships, getPrefixedAttribute(sheet, 'id'));
    yield {
      lines: workbook.startSheet(sheet.attributes.name ?? ''),
      progress: sheetIndex / sheets.length,
    };
    let previousRowNumber = 0;
    for await (const { elements, progress } of readXmlElements(archive, sheetPath, ['row'])) {
      const lines = elements.flatMap((row) => {
        const rowNumber = getIntegerAttribute(row, 'r') ?? previousRowNumber + 1;
        const gapLines = rowNumber > previousRowNumber + 1 ? workbook.addRow([]) : [];
        previousRowNumber = rowNumber;
        return gapLines.concat(workbook.addRow(renderXlsxRow(context, row)));
      });
      yield { lines, progress: (sheetIndex + progress) / sheets.length };
    }
    const lines = workbook.finishSheet().concat(await readSheetAnnotations(archive, sheetPath));
    yield { lines, progress: (sheetIndex + 1) / sheets.length };
  }
}
