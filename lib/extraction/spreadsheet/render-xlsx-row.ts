import { utils } from '@e965/xlsx';

import {
  findChild,
  getTextContent,
  listChildren,
  type XmlElement,
} from '@/lib/extraction/xml/xml-element';

import { createNumberFormatter, type NumberFormatter } from './create-number-formatter';
import { MAX_COLUMN_COUNT } from './workbook-builder';

// SpreadsheetML's escape for a character that XML cannot contain, such as _x000D_.
const ESCAPED_CHARACTER = /_x([\dA-Fa-f]{4})_/g;

const formatGeneralNumber = createNumberFormatter('General');

export interface XlsxContext {
  sharedStrings: string[];
  numberFormatters: NumberFormatter[];
}

function unescapeText(text: string): string {
  return text.replace(ESCAPED_CHARACTER, (_, code: string) =>
    String.fromCharCode(Number.parseInt(code, 16)),
  );
}

/** Joins the runs of a string item, without its phonetic guide (`rPh`). */
export function renderRichText(item: XmlElement | undefined): string {
  const parts = listChildren(item)
    .filter(({ name }) => name !== 'rPh')
    .map((child) => getTextContent(child.name === 't' ? child : findChild(child, 't')));
  return unescapeText(parts.join(''));
}

/** A formula contributes the result that was saved with the file. */
function renderCell(context: XlsxContext, cell: XmlElement): string {
  const { t: valueType = 'n', s: styleIndex = '0' } = cell.attributes;
  if (valueType === 'inlineStr') return renderRichText(findChild(cell, 'is'));
  const value = getTextContent(findChild(cell, 'v'));
  if (value === '') return '';
  if (valueType === 's') return context.sharedStrings[Number(value)] ?? '';
  if (valueType === 'b') return value === '1' || value === 'true' ? 'TRUE' : 'FALSE';
  if (valueType !== 'n' || !Number.isFinite(Number(value))) return unescapeText(value);
  const formatNumber = context.numberFormatters[Number(styleIndex)] ?? formatGeneralNumber;
  return formatNumber(Number(value));
}

/** Returns the displayed values by column index. The file omits empty cells. */
export function renderXlsxRow(context: XlsxContext, row: XmlElement): string[] {
  const cells: string[] = [];
  let columnIndex = -1;
  for (const cell of listChildren(row, 'c')) {
    const address = cell.attributes.r;
    columnIndex = address ? utils.decode_cell(address).c : columnIndex + 1;
    if (columnIndex >= MAX_COLUMN_COUNT) {
      throw new RangeError(`columnIndex ${columnIndex} exceeds MAX_COLUMN_COUNT`);
    }
    const text = renderCell(context, cell);
    if (text === '') continue;
    while (cells.length < columnIndex) cells.push('');
    cells[columnIndex] = text;
  }
  return cells;
}
