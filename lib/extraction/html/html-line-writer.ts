import type { LineKind } from '@/lib/documents/page';
import { findSplitOffset, MAX_SEGMENT_LENGTH } from '@/lib/extraction/build-segments';
import {
  formatListNumber,
  NUMBER_FORMATS_BY_FIRST_VALUE,
} from '@/lib/extraction/lists/format-list-number';
import { BULLET } from '@/lib/extraction/lists/list-counter';
import {
  createLine,
  normalizeWhitespace,
  prefixFirstLine,
  type LineDraft,
} from '@/lib/extraction/page-builder';
import {
  createDocumentTableBuilder,
  type DocumentCell,
} from '@/lib/extraction/tables/document-table-builder';
import type { TableBuilder } from '@/lib/extraction/tables/table-builder';
import { appendSuperscript } from '@/lib/extraction/text/append-superscript';
import { createParagraphLines } from '@/lib/extraction/text/create-paragraph-lines';

import { BLOCK_ELEMENTS, HEADING_ELEMENTS, isExcludedElement } from './html-elements';

// The parser's cost per tag grows with depth. Pages with unclosed tags reach a few hundred.
const MAX_DEPTH = 4_000;

export interface HtmlOptions {
  /** An e-book reader does not display the `title` element of a chapter. */
  omitsTitle?: boolean;
}

type Attributes = Record<string, string>;

/** The state inside one open element. A child starts with a copy of its parent's. */
interface Scope {
  /** The output, or the lines of the enclosing table cell. */
  lines: LineDraft[];
  lineKind: LineKind;
  isExcluded?: boolean;
  isSuperscript?: boolean;
  list?: { nextValue: number; step: number; numberFormat: string };
  table?: TableBuilder<DocumentCell>;
  row?: { cells: DocumentCell[]; hasDataCell: boolean };
}

function parseInteger(text: string | undefined): number | undefined {
  const value = Number.parseInt(text ?? '', 10);
  return Number.isNaN(value) ? undefined : value;
}

function createOrderedList({ start, type, reversed }: Attributes): Scope['list'] {
  return {
    nextValue: parseInteger(start) ?? 1,
    step: reversed !== undefined && start ? -1 : 1,
    numberFormat: NUMBER_FORMATS_BY_FIRST_VALUE[type] ?? 'decimal',
  };
}

function createListMarker(list: Scope['list'], attributes: Attributes): string {
  if (!list) return BULLET;
  const value = parseInteger(attributes.value) ?? list.nextValue;
  list.nextValue = value + list.step;
  return `${formatListNumber(value, list.numberFormat)}.`;
}

function createChildScope(parent: Scope, name: string, attributes: Attributes): Scope {
  if (HEADING_ELEMENTS.has(name)) return { ...parent, lineKind: 'heading' };
  switch (name) {
    case 'pre':
      return { ...parent, lineKind: 'code' };
    case 'sup':
      return { ...parent, isSuperscript: true };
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

/** Converts the events of an HTML parser to lines. */
export class HtmlLineWriter {
  private readonly outputLines: LineDraft[] = [];
  private readonly parentScopes: Scope[] = [];
  private scope: Scope = { lines: this.outputLines, lineKind: 'paragraph' };
  private pendingText = '';
  private pendingListMarker = '';

  constructor(private readonly options: HtmlOptions = {}) {}

  openElement(name: string, attributes: Attributes): void {
    if (this.parentScopes.push(this.scope) > MAX_DEPTH) {
      throw new RangeError(`HTML depth exceeds MAX_DEPTH ${MAX_DEPTH}`);
    }
    const isOmittedTitle = name === 'title' && this.options.omitsTitle;
    if (this.scope.isExcluded || isOmittedTitle || isExcludedElement(name, attributes)) {
      this.scope = { ...this.scope, isExcluded: true };
      return;
    }
    if (BLOCK_ELEMENTS.has(name)) this.endLine();
    if (name === 'li') this.pendingListMarker = createListMarker(this.scope.list, attributes);
    this.scope = createChildScope(this.scope, name, attributes);
  }

  appendText(text: string): void {
    if (this.scope.isExcluded) return;
    this.pendingText = this.scope.isSuperscript
      ? appendSuperscript(this.pendingText, text)
      : this.pendingText + text;
    if (this.pendingText.length <= MAX_SEGMENT_LENGTH) return;

    const { pendingText } = this;
    const splitOffset = pendingText.lastIndexOf('\n') + 1 || findSplitOffset(pendingText);
    this.pendingText = pendingText.slice(0, splitOffset);
    this.endLine();
    this.pendingText = pendingText.slice(splitOffset);
  }

  closeElement(name: string): void {
    const { isExcluded, table, row } = this.scope;
    if (!isExcluded && BLOCK_ELEMENTS.has(name)) {
      this.endLine();
      if (name === 'li') this.pendingListMarker = '';
      if (name === 'tr' && table && row) this.addLines(table.addRow(row.cells, !row.hasDataCell));
      if (name === 'table' && table) this.addLines(table.finishTable());
    }
    this.scope = this.parentScopes.pop() ?? this.scope;
  }

  endLine(): void {
    const text = this.pendingText;
    this.pendingText = '';
    if (text.trim() === '') return;
    const { lineKind } = this.scope;
    const lines =
      lineKind === 'code'
        ? text
            .trimEnd()
            .split('\n')
            .map((textLine) => createLine('code', textLine))
        : createParagraphLines(normalizeWhitespace(text), lineKind === 'heading');
    this.addLines(prefixFirstLine(this.pendingListMarker, lines));
    this.pendingListMarker = '';
  }

  /** Removes and returns the lines that are final. */
  takeLines(): LineDraft[] {
    return this.outputLines.splice(0);
  }

  private addLines(lines: LineDraft[]): void {
    for (const line of lines) this.scope.lines.push(line);
  }
}
