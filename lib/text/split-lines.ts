import { createWordSet } from './create-word-set';
import type { TextSpan } from './text-span';

export const LIST_MARKER_PATTERN =
  /^(?:[-*+•◦▪–]|\(?(?:\d{1,3}(?:\.\d+)*|[a-zA-Z]|[ivx]{2,4})[.)]|\d+(?:\.\d+)+(?= (?:(?:A )?[A-Z][a-z]{2}|[AIO][fnst] |No |We )))\s/;
const NON_FINAL_WORDS = createWordSet(`a an the of to in on at by for from with within without and
  or nor but than that if unless as is are be not no shall must may will per its their any`);

/** Extractors join the cells of a table row with vertical bars. */
export function isTableRow(line: string): boolean {
  return line.includes(' | ') || line.startsWith('| ') || line.endsWith(' |');
}

export function startsWithLowerCase(text: string): boolean {
  const character = text.charAt(0);
  return character !== character.toUpperCase();
}

function isContinuation(previousLine: string, line: string): boolean {
  if (previousLine === '' || line === '') return false;
  if (isTableRow(previousLine) || isTableRow(line) || LIST_MARKER_PATTERN.test(line)) return false;
  if (startsWithLowerCase(line) || previousLine.endsWith(',')) return true;
  return NON_FINAL_WORDS.has(previousLine.slice(previousLine.lastIndexOf(' ') + 1));
}

/** Returns the logical lines of `text`, untrimmed. Lines that a page width wrapped are joined. */
export function splitLines(text: string): TextSpan[] {
  const spans: TextSpan[] = [];
  let startOffset = 0;
  let previousLine = '';
  for (const rawLine of text.split('\n')) {
    const line = rawLine.trim();
    const endOffset = startOffset + rawLine.length;
    if (isContinuation(previousLine, line)) spans[spans.length - 1].endOffset = endOffset;
    else if (line !== '') spans.push({ startOffset, endOffset });
    startOffset = endOffset + 1;
    previousLine = line;
  }
  return spans;
}
