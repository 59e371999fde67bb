import { LIST_MARKER_PATTERN } from '@/lib/text/split-lines';
import { sliceSpan } from '@/lib/text/text-span';

import { QUESTION_END_PATTERN } from './parsing/parse-passage';
import type { Statement } from './parsing/statement';

/** Letter case is kept after the first letter, because 5 mW is not 5 MW. */
function normalizeCopy(text: string): string {
  const copy = text
    .replace(/["“”]/g, '')
    .replace(/[.。]$/, '')
    .replaceAll('’', "'")
    .replace(/\s+/g, ' ');
  return copy.charAt(0).toLowerCase() + copy.slice(1);
}

/** Returns the texts that reproduce the whole sentence or row of `statement`. */
function listCopies({ passage, span, cell, introduction, isTruncated }: Statement): string[] {
  const text = sliceSpan(passage.text, span);
  if (isTruncated || QUESTION_END_PATTERN.test(text)) return [];
  // A list item is no whole sentence: its introduction may negate it.
  if (!cell) return introduction === null ? [text, text.replace(LIST_MARKER_PATTERN, '')] : [];
  if (cell.columnIndex > 0) return [];

  const headers = introduction?.split('\n').pop()?.split('|') ?? [];
  const fields = cell.row.flatMap((field, index) =>
    field.text ? [headers[index]?.trim(), field.text].filter(Boolean).join(': ') : [],
  );
  return [text, fields.join(', ')];
}

/** Finds the sentence or row that `text` copies in full. A row may be written as "Header: cell, …". */
export function findExactCopy(text: string, statements: Statement[]): Statement | undefined {
  const copy = normalizeCopy(text);
  return statements.find((statement) =>
    listCopies(statement).some((other) => normalizeCopy(other) === copy),
  );
}
