import type { ZipArchive } from '@/lib/extraction/archive/zip-archive';
import type { LineBatch } from '@/lib/extraction/build-segments';
import {
  createWorkbookBuilder,
  MAX_COLUMN_COUNT,
} from '@/lib/extraction/spreadsheet/workbook-builder';
import { isBlankRow } from '@/lib/extraction/tables/table-builder';
import { readXmlElements } from '@/lib/extraction/xml/read-xml-elements';
import {
  findAncestor,
  getAttribute,
  getIntegerAttribute,
  listChildren,
  type XmlElement,
} from '@/lib/extraction/xml/xml-element';

import { createOdfContext, registerStyle, type OdfContext } from './odf-context';
import { renderOdfText } from './render-odf-text';

const CONTENT_ELEMENTS = ['style', 'table-row'];

/** A cell stores its displayed text. Programs that only write data store the bare value. */
function renderCell(context: OdfContext, cell: XmlElement): string {
  const paragraphs = listChildren(cell, 'p');
  if (paragraphs.length === 0) {
    return getAttribute(cell, 'date-value') ?? getAttribute(cell, 'value') ?? '';
  }
  return paragraphs.map((paragraph) => renderOdfText(context, paragraph).text).join(' ');
}

/** A sheet declares its unused area as repeated empty cells and rows, which are never expanded. */
function renderRow(context: OdfContext, row: XmlElement): string[] {
  const cells: string[] = [];
  let endColumnIndex = 0;
  for (const cell of listChildren(row)) {
    const startColumnIndex = endColumnIndex;
    const repeatCount = getIntegerAttribute(cell, 'number-columns-repeated') ?? 1;
    endColumnIndex = Math.min(startColumnIndex + repeatCount, MAX_COLUMN_COUNT);
    const text = cell.name === 'table-cell' ? renderCell(context, cell).trim() : '';
    while (text !== '' && cells.length < endColumnIndex) {
      cells.push(cells.length < startColumnIndex ? '' : text);
    }
  }
  return cells;
}

export async function* readOdsLines(archive: ZipArchive): AsyncGenerator<LineBatch> {
  const context = createOdfContext();
  const workbook = createWorkbookBuilder();
  let currentSheet: XmlElement | undefined;

  function* convertRow(row: XmlElement, progress: number): Generator<LineBatch> {
    const sheet = findAncestor(row, 'table');
    if (sheet !== currentSheet) {
      yield { lines: workbook.startSheet(getAttribute(sheet, 'name') ?? ''), progress };
    }
    currentSheet = sheet;
    const cells = renderRow(context, row);
    const repeatCount = isBlankRow(cells)
      ? 1
      : (getIntegerAttribute(row, 'number-rows-repeated') ?? 1);
    for (let index = 0; index < repeatCount; index += 1) {
      yield { lines: workbook.addRow(cells), progress };
    }
  }

  for await (const { elements, progress } of readXmlElements(
    archive,
    'content.xml',
    CONTENT_ELEMENTS,
  )) {
    for (const element of elements) {
      if (element.name === 'style') registerStyle(context, element);
      else yield* convertRow(element, progress);
    }
  }
  yield { lines: workbook.finishSheet(), progress: 1 };
}
