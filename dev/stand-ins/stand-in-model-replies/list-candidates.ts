import { CELL_SEPARATOR } from '@/lib/documents/page';
import { isTableRow } from '@/lib/text/split-lines';
import { splitSentences } from '@/lib/text/split-sentences';
import { sliceSpan, type TextSpan } from '@/lib/text/text-span';

import type { PromptPassage } from './parse-prompt';

export interface Cell {
  header: string;
  value: string;
}

/** A sentence or table row that a reply can copy. */
export interface Candidate {
  passage: PromptPassage;
  endOffset: number;
  text: string;
  heading: string;
  /** Empty unless this is a table row. */
  cells: Cell[];
}

export const YEAR = /^(?:19|20)\d\d$/;

const LIST_MARKER =
  /^(?:[-*•◦▪–]|\([A-Z]\)|\d+(?:\.\d+)+\.?(?= (?:[A-Z]|A )[a-z])|\(?(?:\d{1,2}|[a-z]|[ivx]{2,4})[.)])\s+(?:\([\d/-]+\) (?=[A-Z][a-z]))?/;
const HEADING = /^(?:\d+(?:\.\d+)*\.? )?[^a-z•\d][^:$%]{0,60}[^.!?:;,。！？"”\d]$/;
/** "Conclusion." at the start of its paragraph. */
const RUN_IN_HEADING = /^[A-Z][A-Za-z]{3,}\.$/;
const VALUE_CELL = /^[-+(]?[$€£]? ?(?!(?:19|20)\d\d\b|\d+ [A-Z][a-z]{2})\d/;

/** Lists each sentence and row once, in prompt order. Headings and table headers are left out. */
export function listCandidates(passages: PromptPassage[]): Candidate[] {
  const candidatesByKey = new Map<string, Candidate>();
  for (const candidate of passages.flatMap(readPassage)) {
    const key = `${candidate.passage.fileName}\n${candidate.text}`;
    if (!candidatesByKey.has(key)) candidatesByKey.set(key, candidate);
  }
  return [...candidatesByKey.values()];
}

function readPassage(passage: PromptPassage): Candidate[] {
  const candidates: Candidate[] = [];
  const labels: Candidate[] = [];
  let heading = passage.section;
  let headers: string[] | null = null;
  for (const span of splitSentences(passage.text)) {
    const sentence = sliceSpan(passage.text, span);
    const line = getLine(passage.text, span);
    const text = sentence.replace(/\s+/g, ' ').replace(LIST_MARKER, '');
    const candidate = { passage, endOffset: span.endOffset, text, heading, cells: [] };
    const values = isTableRow(line) ? line.split(CELL_SEPARATOR) : null;
    // A header can have several rows, whose first cell is then empty.
    const isHeader: boolean =
      values !== null && (headers === null || values[0].trim() === '') && isHeaderRow(values);
    const isHeading = values === null && sentence === line.trim() && HEADING.test(sentence);
    headers = values && (isHeader ? mergeHeaders(headers ?? [], values) : (headers ?? []));
    const isRunInHeading = values === null && RUN_IN_HEADING.test(text);
    if (isHeading || isRunInHeading) heading = sentence;
    if (isHeader || isHeading || isRunInHeading) labels.push(candidate);
    else candidates.push({ ...candidate, cells: pairCells(headers ?? [], values ?? []) });
  }
  // A title slide or a sign has nothing but labels.
  return candidates.length > 0 ? candidates : labels;
}

function getLine(text: string, span: TextSpan): string {
  const startOffset = text.lastIndexOf('\n', span.startOffset) + 1;
  return text.slice(startOffset).split('\n', 1)[0];
}

function isHeaderRow(values: string[]): boolean {
  return !values.some((value) => VALUE_CELL.test(value));
}

/** The lower row is the more specific, unless it only gives a unit such as "in millions". */
function mergeHeaders(upperRow: string[], lowerRow: string[]): string[] {
  const length = Math.max(upperRow.length, lowerRow.length);
  const isUnitRow = new Set(lowerRow.filter((cell) => cell.trim())).size === 1 && length > 2;
  if (isUnitRow && upperRow.length > 0) return upperRow;
  return Array.from({ length }, (_, index) => lowerRow[index]?.trim() || (upperRow[index] ?? ''));
}

function pairCells(columnHeaders: string[], values: string[]): Cell[] {
  const isKeyValueTable = columnHeaders.length === 2 && /^value$/i.test(columnHeaders[1].trim());
  const headers = isKeyValueTable ? [] : columnHeaders;
  return values
    .map((value, index) => ({ header: headers[index]?.trim() ?? '', value: value.trim() }))
    .filter(({ value }) => value !== '');
}
