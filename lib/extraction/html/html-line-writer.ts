import { findSplitOffset, MAX_SEGMENT_LENGTH } from '@/lib/extraction/build-segments';
import {
  createLine,
  normalizeWhitespace,
  prefixFirstLine,
  type LineDraft,
} from '@/lib/extraction/page-builder';
import { appendFormattedText } from '@/lib/extraction/text/append-formatted-text';
import { createParagraphLines } from '@/lib/extraction/text/create-paragraph-lines';

import { BLOCK_ELEMENTS, isExcludedElement } from './html-elements';
import { createChildScope, createListMarker, type Attributes, type HtmlScope } from './html-scope';

// The parser's cost per tag grows with depth. Pages with unclosed tags reach a few hundred.
const MAX_DEPTH = 4_000;

export interface HtmlOptions {
  /** An e-book reader does not display the `title` element of a chapter. */
  omitsTitle?: boolean;
}

/** Converts the events of an HTML parser to lines. */
export class HtmlLineWriter {
  private readonly outputLines: LineDraft[] = [];
  private readonly parentScopes: HtmlScope[] = [];
  private scope: HtmlScope = { lines: this.outputLines, lineKind: 'paragraph' };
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
    this.pendingText = appendFormattedText(this.pendingText, text, this.scope);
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
