import { DECLINE_REPLY } from '@/lib/answering/prompts/instructions';
import { tokenizeText } from '@/lib/indexing/tokenize';

import { YEAR, type Candidate, type Cell } from './list-candidates';

const MAX_CELL_COUNT = 6;
const FINAL_PUNCTUATION = /[.!?:。！？]["'”’)]?$/;

/** Writes each candidate as a sentence with its label, and several table rows as a list. */
export function formatReply(candidates: Candidate[], question: string): string {
  if (candidates.length === 0) return DECLINE_REPLY;
  const sentences = candidates.map(({ text, cells, passage }) => {
    const sentence = cells.length > 0 ? formatRow(cells, question) : formatClause(text);
    return `${sentence}${FINAL_PUNCTUATION.test(sentence) ? '' : '.'} [${passage.label}]`;
  });
  const isList = candidates.length > 1 && candidates.every(({ cells }) => cells.length > 0);
  return isList ? sentences.map((sentence) => `- ${sentence}`).join('\n') : sentences.join(' ');
}

/** A clause of a legal list starts in lower case and ends in "; or". */
function formatClause(text: string): string {
  return text
    .replace(/[,;](?: and| or)?$/, '')
    .replace(/^[a-z](?=[a-z]* [a-z]+ )/, (letter) => letter.toUpperCase());
}

/** Keeps the first cell and those that the question names, or the first few if it names no column. */
function formatRow(cells: Cell[], question: string): string {
  const terms = tokenizeText(question);
  const isNamed = (text: string): boolean =>
    tokenizeText(text).some((term) => terms.includes(term));
  const [firstCell, ...otherCells] = cells;
  const shownCells = otherCells.some(({ header, value }) => isNamed(header) && !isNamed(value))
    ? otherCells.filter(({ header, value }) => isNamed(header) || isNamed(value))
    : otherCells;
  const details = shownCells.slice(0, MAX_CELL_COUNT).map(formatCell).join(', ');
  return [formatCell(firstCell), details].filter(Boolean).join(firstCell.header ? ', ' : ': ');
}

function formatCell({ header, value }: Cell): string {
  if (YEAR.test(header)) return `${value} in ${header}`;
  return header ? `${header}: ${value}` : value;
}
