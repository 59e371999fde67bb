import type { LineKind } from '@/lib/documents/page';
import {
  formatListNumber,
  NUMBER_FORMATS_BY_FIRST_VALUE,
} from '@/lib/extraction/lists/format-list-number';
import { BULLET } from '@/lib/extraction/lists/list-counter';
import type { LineDraft } from '@/lib/extraction/page-builder';
import {
  createDocumentTableBuilder,
  type DocumentCell,
} from '@/lib/extraction/tables/document-table-builder';
import type { TableBuilder } from '@/lib/extraction/tables/table-builder';
import type { TextFormat } from '@/lib/extraction/text/append-formatted-text';

import { HEADING_ELEMENTS } from './html-elements';

export type Attributes = Record<string, string>;

/** The state inside one open element. A child starts with a copy of its parent's. */
export interface HtmlScope extends TextFormat {
  /** The output, or the lines of the enclosing table cell. */
  lines: LineDraft[];
  lineKind: LineKind;
  isExcluded?: boolean;
  list?: { nextValue: number; step: number; numberFormat: string };
  table?: TableBuilder<DocumentCell>;
  row?: { cells: DocumentCell[]; hasDataCell: boolean };
}

function parseInteger(text: string | undefined): number | undefined {
  const value = Number.parseInt(text ?? '', 10);
  return Number.isNaN(value) ? undefined : value;
}

function createOrderedList({ start, type, reversed }: Attributes): HtmlScope['list'] {
  return {
    nextValue: parseInteger(start) ?? 1,
    step: reversed !== undefined && start ? -1 : 1,
    numberFormat: NUMBER_FORMATS_BY_FIRST_VALUE[type] ?? 'decimal',
  };
}

export function createListMarker(list: HtmlScope['list'], attributes: Attributes): string {
  if (!list) return BULLET;
  const value = parseInteger(attributes.value) ?? list.nextValue;
  list.nextValue = value + list.step;
  return `${formatListNumber(value, list.numberFormat)}.`;
}

export function createChildScope(
  parent: HtmlScope,
  name: string,
  attributes: Attributes,
): HtmlScope {
  if (HEADING_ELEMENTS.has(name)) return { ...parent, lineKind: 'heading' };
  switch (name) {
    case 'pre':
      return { ...parent, lineKind: 'code' };
    case 'sup':
      return { ...parent, isSuperscript: true };
    case 'del':
    case 's':
    case 'strike':
      return { ...parent, isStrikethrough: true };
    case 'ol':
      return { ...parent, list: createOrderedList(attributes) };
    case 'ul':
      return { ...parent, list: undefined };
    case 'table':
      return { ...parent, table: createDocumentTableBuilder(), row: undefined };
    case 'tr':
      return parent.table ? { ...parent, row: { cells: [], hasDataCell: false } } : parent;
    case 'td':
    case 'th': {
      if (!parent.row) return parent;
      const { colspan, rowspan } = attributes;
      const cell = { lines: [], columnSpan: parseInteger(colspan), rowSpan: parseInteger(rowspan) };
      parent.row.cells.push(cell);
      parent.row.hasDataCell ||= name === 'td';
      return { ...parent, lines: cell.lines };
    }
    default:
      return parent;
  }
}
