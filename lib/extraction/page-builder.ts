import {
  CELL_SEPARATOR,
  type ExtractedPage,
  type Line,
  type LineKind,
  type TextBox,
} from '@/lib/documents/page';
import { shiftSpan, type TextSpan } from '@/lib/text/text-span';

/** A line that has no position in a page yet. */
export interface LineDraft extends Omit<Line, keyof TextSpan> {
  text: string;
  /** Offsets are relative to `text`. */
  boxes?: TextBox[];
}

type PageProperties = Partial<Pick<ExtractedPage, 'pageNumber' | 'aspectRatio'>>;

// SQLite truncates text at NUL, and a line cannot contain a line terminator. Tab is allowed.
const CONTROL_CHARACTERS = /[\0-\x08\n-\x1f\x7f-\x9f\u2028\u2029]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
// Soft hyphens, zero-width spaces, byte order marks and the color codes of terminal output.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\ufeff]|\x1b\[[\d;]*m/g;
// A single space does not match, which avoids one replacement per word.
const IRREGULAR_WHITESPACE = /[\s\0]{2,}|[^\S ]|\0/g;
const SEPARATOR_IN_CELL = /(^| )\|(?= |$)/g;

export function normalizeWhitespace(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(IRREGULAR_WHITESPACE, ' ').trim();
}

/** Collapses whitespace, except in code, where indentation has meaning. */
export function createLine(kind: LineKind, text: string): LineDraft {
  return { kind, text: kind === 'code' ? text.trimEnd() : normalizeWhitespace(text) };
}

/** Returns one line for each line of `text` that is not blank. */
export function createLines(kind: LineKind, text: string): LineDraft[] {
  return text
    .split('\n')
    .map((part) => createLine(kind, part))
    .filter((line) => line.text !== '');
}

/** Puts a list marker or a label before the first of `lines`. */
export function prefixFirstLine(prefix: string, lines: LineDraft[]): LineDraft[] {
  if (prefix === '' || lines.length === 0) return lines;
  const [firstLine, ...otherLines] = lines;
  if (firstLine.kind !== 'paragraph' && firstLine.kind !== 'heading') {
    return [createLine('paragraph', prefix), ...lines];
  }
  return [createLine(firstLine.kind, `${prefix} ${firstLine.text}`), ...otherLines];
}

/** Splitting the line at CELL_SEPARATOR returns each cell at its column index. */
export function createTableLine(kind: 'tableHeader' | 'tableRow', cells: string[]): LineDraft {
  const texts = cells.map((cell) => normalizeWhitespace(cell).replace(SEPARATOR_IN_CELL, '$1¦'));
  while (texts.at(-1) === '') texts.pop();
  return { kind, text: texts.join(CELL_SEPARATOR) };
}

/** Preserves the length of `text`, so that box offsets stay valid. */
function replaceUnstorableCharacters(text: string): string {
  return text
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(SURROGATES, (match) => (match.length === 2 ? match : '\ufffd'));
}

/** Assigns page offsets to `drafts`. Drops blank lines, except those inside a code block. */
export function buildPage(
  drafts: LineDraft[],
  { pageNumber = null, aspectRatio = null }: PageProperties = {},
): ExtractedPage {
  const texts: string[] = [];
  const lines: Line[] = [];
  const boxes: TextBox[] = [];
  const endIndex = drafts.findLastIndex(({ text }) => text !== '') + 1;
  let startOffset = 0;
  for (const { text: rawText, boxes: lineBoxes = [], ...properties } of drafts.slice(0, endIndex)) {
    const text = replaceUnstorableCharacters(rawText);
    const isInCodeBlock = properties.kind === 'code' && lines.at(-1)?.kind === 'code';
    if (text.trim() === '' && !isInCodeBlock) continue;

    texts.push(text);
    lines.push({ ...properties, startOffset, endOffset: startOffset + text.length });
    for (const box of lineBoxes) boxes.push({ ...box, ...shiftSpan(box, startOffset) });
    startOffset += text.length + 1;
  }
  return { pageNumber, text: texts.join('\n'), lines, boxes, aspectRatio };
}
