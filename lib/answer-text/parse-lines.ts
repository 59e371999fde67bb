import { isTableRow, startsWithLowerCase } from '@/lib/text/split-lines';

/** A line of model output without its block-level Markdown. */
export type AnswerLine =
  | { kind: 'paragraph' | 'heading' | 'code'; text: string }
  | { kind: 'listItem'; marker: string; text: string };

const BULLET = '•';
const CODE_FENCE_PATTERN = /^(?:```|~~~)(\w*)$/;
const PROSE_FENCE_LANGUAGES = ['markdown', 'md', 'text'];
const QUOTE_PREFIX_PATTERN = /^(?:>+(?: +|$))+/;
const RULE_PATTERN = /^[-*_=|: ]{3,}$/;
const HEADING_PATTERN = /^(?:#{2,}|#(?= |$))/;
const BOLD_LINE_PATTERN = /^\*\*[^*.!?:]+\*\*$/;
const LIST_ITEM_PATTERN = /^(?:[-*+•]|(\d{1,2})[.)])(?: +|$)(?:[-*+•] +)*/;
const UNMARKED_ITEM_PATTERN = /^[^.!?。]+$/;
const UNFINISHED_LINE_PATTERN = /[^.!?:\])]$/;

function parseLine(line: string): AnswerLine {
  if (HEADING_PATTERN.test(line) || BOLD_LINE_PATTERN.test(line)) {
    return { kind: 'heading', text: line.replace(HEADING_PATTERN, '').trim() };
  }
  const match = LIST_ITEM_PATTERN.exec(line);
  const text = line.slice(match?.[0].length);
  // "12." alone is an answer, not an empty list item.
  if (!match || (match[1] && text === '')) return { kind: 'paragraph', text: line };
  return { kind: 'listItem', marker: match[1] ? `${match[1]}.` : BULLET, text };
}

function splitCells(row: string): string[] {
  return row
    .replace(/^\||\|$/g, '')
    .split('|')
    .map((cell) => cell.trim());
}

/** A phone is too narrow for a table, so each row becomes "Header: cell, Header: cell". */
function convertTableRow(row: string, headerRow: string): AnswerLine {
  const headers = splitCells(headerRow);
  const fields = splitCells(row).map((cell, index) =>
    cell && headers[index] ? `${headers[index]}: ${cell}` : cell,
  );
  return { kind: 'listItem', marker: BULLET, text: fields.filter(Boolean).join(', ') };
}

function isWrappedLine(previousLine: string, line: string): boolean {
  return (
    startsWithLowerCase(line) &&
    UNFINISHED_LINE_PATTERN.test(previousLine) &&
    ![previousLine, line].some((text) => isTableRow(text) || CODE_FENCE_PATTERN.test(text))
  );
}

/** Lines without final punctuation after a colon are list items whose markers the model omitted. */
function markListItems(lines: AnswerLine[]): AnswerLine[] {
  let isInList = false;
  return lines.map((line) => {
    const isItem = isInList && line.kind === 'paragraph' && UNMARKED_ITEM_PATTERN.test(line.text);
    isInList = isItem || (line.kind === 'paragraph' && line.text.endsWith(':'));
    return isItem ? { kind: 'listItem', marker: BULLET, text: line.text } : line;
  });
}

export function parseLines(rawText: string): AnswerLine[] {
  const rawLines = rawText.split('\n').map((line) => line.trim().replace(QUOTE_PREFIX_PATTERN, ''));
  const lines: AnswerLine[] = [];
  let fenceLanguage: string | null = null;
  let headerRow: string | null = null;

  rawLines.forEach((line, index) => {
    const fence = CODE_FENCE_PATTERN.exec(line);
    const lastLine = lines[lines.length - 1];
    if (!line.includes('|')) headerRow = null;
    if (line === '' || RULE_PATTERN.test(line)) return;

    if (fence) {
      fenceLanguage = fenceLanguage === null ? fence[1] : null;
    } else if (fenceLanguage !== null && !PROSE_FENCE_LANGUAGES.includes(fenceLanguage)) {
      lines.push({ kind: 'code', text: line });
    } else if (headerRow !== null) {
      lines.push(convertTableRow(line, headerRow));
    } else if (line.includes('|') && RULE_PATTERN.test(rawLines[index + 1] ?? '')) {
      headerRow = line;
    } else if (
      lastLine &&
      lastLine.kind !== 'heading' &&
      isWrappedLine(rawLines[index - 1], line)
    ) {
      lastLine.text += ` ${line}`;
    } else {
      lines.push(parseLine(line));
    }
  });
  return markListItems(lines);
}
