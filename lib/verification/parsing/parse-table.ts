import type { LabeledPassage } from '@/lib/answer-text/labeled-passage';
import type { TextSpan } from '@/lib/text/text-span';
import { parseScale } from '@/lib/text/values/parse-numeral';
import { getUnitDimension, parseUnit } from '@/lib/text/values/units';

import { maskInactiveText } from './mask-inactive-text';
import { parseSentence } from './parse-sentence';
import { isYear } from './read-terms';
import { collectKeys, type ParsedSentence, type Statement, type Term } from './statement';

const RULE_PATTERN = /^[-|: ]+$/;
const SCALE_PATTERN =
  /\b(thousand|million|billion)s\b|\bin (thousand|million|billion)\b|[$€£'’ ](000)\b|[$€£](m|bn)\b/i;
const UNIT_CANDIDATE_PATTERN = /[%$€£¥]|°?[A-Za-zµμΩ/]+/g;

interface TableRow {
  text: string;
  cells: ParsedSentence[];
  /** Null for a row of `tableHeader`, which is outside the passage. */
  span: TextSpan | null;
}

function parseRow(text: string, span: TextSpan | null): TableRow {
  const cellTexts = (text.startsWith('|') && text.endsWith('|') ? text.slice(1, -1) : text).split(
    '|',
  );
  return { text, span, cells: cellTexts.map((cellText) => parseSentence(cellText.trim())) };
}

function isDataCell({ terms }: ParsedSentence): boolean {
  return (
    terms.length > 0 && terms.every(({ value }) => value && value.kind !== 'date' && !isYear(value))
  );
}

/** True for "Term | 12 months | 24 months" above rows of prices. */
function hasNumericHeader(rows: TableRow[]): boolean {
  const [firstUnits, secondUnits] = rows
    .slice(0, 2)
    .map(({ cells }) => cells.slice(1).map(({ text }) => listUnits(text).join()));
  const isUniform =
    firstUnits.length > 1 && firstUnits[0] !== '' && firstUnits[0] === firstUnits[1];
  return (
    rows[0].cells[0].text === '' ||
    (isUniform &&
      getUnitDimension(firstUnits[0]) === 'duration' &&
      firstUnits[0] !== secondUnits?.[0])
  );
}

/** A header continues while the first cell is empty. A list of names and values has no header. */
function countHeaderRows(rows: TableRow[]): number {
  const dataIndex = rows.findIndex(({ cells }, index) => {
    if (cells.slice(1).some(isDataCell) && (index > 0 || !hasNumericHeader(rows))) return true;
    const isPreviousIncomplete = rows[index - 1]?.cells.slice(1).some((cell) => cell.text === '');
    return index > 0 && cells[0].text !== '' && !(isPreviousIncomplete && cells[1]?.text);
  });
  return Math.max(0, dataIndex);
}

/** In an upper header row such as " | 2025 | | 2024 | ", a cell also heads the empty ones after it. */
function fillMergedCells(row: TableRow, columnCount: number): TableRow {
  // A header that is centered over its columns does not show where they start.
  if (!row.cells[1]?.text) return row;
  const cells = [...row.cells];
  for (let index = 2; index < columnCount; index++) {
    if (!cells[index]?.text) cells[index] = cells[index - 1];
  }
  return { ...row, cells };
}

function listUnits(text: string): string[] {
  return (text.match(UNIT_CANDIDATE_PATTERN) ?? []).flatMap((word) => parseUnit(word) ?? []);
}

function readScale(text: string): number {
  const word = SCALE_PATTERN.exec(text)?.slice(1).find(Boolean) ?? '';
  return parseScale(word === '000' ? 'thousand' : word);
}

/**
 * Returns one statement per body cell. `rowSpans` are consecutive rows of `passage`, and
 * `tableHeader` holds their header lines when the table starts before the passage.
 */
export function parseTable(
  passage: LabeledPassage,
  rowSpans: TextSpan[],
  tableHeader: string | null,
  contextTerms: Term[],
): Statement[] {
  const passageText = maskInactiveText(passage.text);
  const outerRows = tableHeader?.split('\n').map((line) => parseRow(line, null)) ?? [];
  // The row's own line is untrimmed, so an empty first cell keeps its column.
  const innerRows = rowSpans
    .map((span) =>
      parseRow(
        passageText.slice(passageText.lastIndexOf('\n', span.startOffset) + 1, span.endOffset),
        span,
      ),
    )
    .filter(
      (row) => !RULE_PATTERN.test(row.text) && !outerRows.some(({ text }) => text === row.text),
    );
  const headerRows = tableHeader ? outerRows : innerRows.slice(0, countHeaderRows(innerRows));
  const introduction = headerRows.map((row) => row.text).join('\n') || null;
  const scale = readScale(`${tableHeader} ${passage.text}`);

  const columnCount = Math.max(0, ...headerRows.map((row) => row.cells.length));
  // A header row with one filled cell is a caption of every column.
  const captionRows = headerRows.filter(
    (row) => columnCount > 2 && row.cells.filter((cell) => cell.text).length === 1,
  );
  const tableTerms = [
    ...contextTerms,
    ...headerRows
      .flatMap((row) => (captionRows.includes(row) ? row.cells : [row.cells[0]]))
      .flatMap((cell) => cell.terms),
  ];
  const columnRows = headerRows
    .filter((row) => !captionRows.includes(row))
    .map((row, index, { length }) =>
      index < length - 1 ? fillMergedCells(row, columnCount) : row,
    );

  let sectionTerms: Term[] = [];
  return innerRows.flatMap((tableRow) => {
    const { cells, span } = tableRow;
    if (!span || headerRows.includes(tableRow)) return [];
    if (cells.slice(1).every((cell) => cell.text === '')) sectionTerms = cells[0].terms;
    const labelCells = cells.filter((cell, index) => index === 0 || !/\d/.test(cell.text));
    const rowTerms = [...tableTerms, ...sectionTerms, ...labelCells.flatMap((cell) => cell.terms)];
    const rowUnits = labelCells.flatMap((cell) => listUnits(cell.text));

    const row: Statement[] = [];
    cells.forEach((cell, columnIndex) => {
      const headerCells = columnRows.flatMap((headerRow) => headerRow.cells[columnIndex] ?? []);
      const columnTerms = headerCells.flatMap((headerCell) => headerCell.terms);
      const columnKeys = headerCells.flatMap(({ keys, text }) =>
        keys.size > 0 ? [...keys] : text.toLowerCase() || [],
      );
      const units = [
        ...rowUnits,
        ...headerCells.flatMap((headerCell) => listUnits(headerCell.text)),
      ];
      const labelTerms = [...rowTerms, ...columnTerms];
      row.push({
        ...cell,
        passage,
        span,
        labelTerms,
        labelKeys: collectKeys(labelTerms),
        introduction,
        unassertedTitle: null,
        isTruncated: false,
        cell: { row, columnIndex, columnTerms, columnKeys, sectionTerms, units, scale },
      });
    });
    return row;
  });
}
