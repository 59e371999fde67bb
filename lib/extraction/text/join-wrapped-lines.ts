import { startsInLowerCase } from '@/lib/extraction/layout/text-patterns';

// Editors and mail programs wrap between these column counts.
const MIN_WRAP_WIDTH = 40;
const MAX_WRAP_WIDTH = 132;
// Text that was wrapped in a proportional font has lines of unequal character counts.
const MIN_FULL_LINE_SHARE = 0.85;

const LIST_MARKER =
  /^([-*+•◦▪–—]|\d{1,3}(\.\d{1,3})*[.)]|\(?([a-z]|[ivx]{1,4})\)|[a-z]\.|\(\d\))\s/i;
const FIELD_LABEL = /^[*_]*([A-Z][^\s:]*( [^\s:]+){0,2}|[^\s:]+):[*_]*\s/;
const TIMESTAMP = /^\[?(\d{4}-\d\d-\d\d|\d\d:\d\d:\d\d|\d\d?[./]\d\d?[./]\d{2,4},? \d\d?:\d\d)/;

const CJK_CHARACTERS = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uff60]/g;
const SENTENCE_END = /[.!?:;。！？：]["'”’)」]?$/;

/** A list item, a form field, a speaker's turn or a log record. */
function startsNewItem(line: string): boolean {
  return LIST_MARKER.test(line) || FIELD_LABEL.test(line) || TIMESTAMP.test(line);
}

export function isListItem(line: string): boolean {
  return LIST_MARKER.test(line);
}

function isCjkBoundary(line: string, nextLine: string): boolean {
  return (line.slice(-1) + nextLine.charAt(0)).match(CJK_CHARACTERS)?.length === 2;
}

/** A CJK character occupies two columns. */
function measureWidth(line: string): number {
  if (line.length > MAX_WRAP_WIDTH) return line.length;
  return line.length + (line.match(CJK_CHARACTERS)?.length ?? 0);
}

/** Disregards the widest line, which may hold a long URL or a later edit. */
function estimateWrapWidth(widths: number[]): number {
  const [widest = 0, secondWidest = 0] = widths.slice().sort((first, second) => second - first);
  return secondWidest >= MIN_WRAP_WIDTH ? secondWidest : widest;
}

function breaksInsideSentence(line: string, nextLine: string): boolean {
  if (SENTENCE_END.test(line.slice(-2))) return false;
  return (line.includes(' ') && startsInLowerCase(nextLine)) || isCjkBoundary(line, nextLine);
}

function joinLines(lines: string[], isContinuation: (index: number) => boolean): string[] {
  const paragraphs: string[] = [];
  lines.forEach((line, index) => {
    if (index > 0 && isContinuation(index)) {
      const separator = isCjkBoundary(lines[index - 1], line) ? '' : ' ';
      paragraphs[paragraphs.length - 1] += separator + line;
    } else {
      paragraphs.push(line);
    }
  });
  return paragraphs;
}

/**
 * Restores the paragraphs of a plain text block, given as trimmed lines. A block is hard-wrapped
 * only if some line that reaches the right margin ends inside a sentence.
 */
export function joinWrappedLines(lines: string[]): string[] {
  const widths = lines.map(measureWidth);
  const wrapWidth = estimateWrapWidth(widths);
  if (wrapWidth < MIN_WRAP_WIDTH || wrapWidth > MAX_WRAP_WIDTH) return lines;

  function followsFullLine(index: number): boolean {
    const line = lines[index];
    if (index === 0 || widths[index - 1] > MAX_WRAP_WIDTH || startsNewItem(line)) return false;
    const firstWordWidth = isCjkBoundary(lines[index - 1], line) ? 2 : line.split(' ', 1)[0].length;
    return widths[index - 1] + 1 + firstWordWidth > wrapWidth * MIN_FULL_LINE_SHARE;
  }

  const isHardWrapped = lines.some(
    (line, index) => followsFullLine(index) && breaksInsideSentence(lines[index - 1], line),
  );
  return isHardWrapped ? joinLines(lines, followsFullLine) : lines;
}

/** Joins the trimmed lines of a Markdown paragraph, except short ones, as in an address. */
export function joinSoftLineBreaks(lines: string[]): string[] {
  return joinLines(lines, (index) => {
    if (startsNewItem(lines[index])) return false;
    return startsInLowerCase(lines[index]) || measureWidth(lines[index - 1]) >= MIN_WRAP_WIDTH;
  });
}
