import type { Fragment } from './build-fragments';
import { createRow, isCellGap, type Row } from './row';
import { splitRun } from './split-run';
import { splitWhere } from './split-where';
import { findLargest, getShare } from './statistics';
import { hasYear, isListMarker, isNumericValue } from './text-patterns';

const MAX_HEADER_LINE_COUNT = 4;
const MIN_WORD_GAP_COVER_SHARE = 0.33;
// The position of a word inside a run is an estimate.
const MAX_NAME_OFFSET_EM = 1;
const CURRENCY_SIGNS = new Set('$€£¥');

/** The printed lines of a table cell, from top to bottom. */
export type Cell = Fragment[];

interface Entry {
  line: Row;
  rowIndex: number;
}

interface Column {
  left: number;
  right: number;
  entries: Entry[];
  rowIndexes: Set<number>;
}

function getOverlap(column: Column, line: Row): number {
  return Math.min(column.right, line.right) - Math.max(column.left, line.left);
}

function addEntry(column: Column, entry: Entry): void {
  column.entries.push(entry);
  column.rowIndexes.add(entry.rowIndex);
}

/** Groups `words` into names that each end at the right edge of one of `columns`. */
function groupIntoNames(words: Fragment[], columns: Column[]): Cell[] | null {
  const endIndexes = columns.map(({ right }) => {
    const lastWord = findLargest(words, (word) => -Math.abs(word.right - right));
    const isAligned = Math.abs(lastWord.right - right) < MAX_NAME_OFFSET_EM * lastWord.fontSize;
    return isAligned ? words.indexOf(lastWord) + 1 : 0;
  });
  const names = endIndexes.map((endIndex, index) =>
    words.slice(endIndexes[index - 1] ?? 0, endIndex),
  );
  return endIndexes.at(-1) === words.length && names.every((name) => name.length > 0)
    ? names
    : null;
}

/** Wide numbers in narrow columns arrive as one run, and so do the names above numbers. */
function splitSpanningEntry(columns: Column[], { line, rowIndex }: Entry): Cell[] | null {
  const words = line.fragments
    .flatMap((fragment) => splitRun(fragment, fragment.text.split(/( )/)))
    .filter(({ text }) => text !== ' ');
  if (words.length === columns.length && words.every(({ text }) => isNumericValue(text))) {
    return words.map((word) => [word]);
  }
  const isAboveValues = columns.every(({ entries }) =>
    entries.some(
      (entry) =>
        entry.rowIndex === rowIndex + 1 &&
        isNumericValue(entry.line.text) &&
        !hasYear(entry.line.text),
    ),
  );
  return isAboveValues ? groupIntoNames(words, columns) : null;
}

/** An entry that cannot be split goes to its first column. */
function addSpanningEntry(columns: Column[], entry: Entry): void {
  const cells = splitSpanningEntry(columns, entry) ?? [entry.line.fragments];
  cells.forEach((cell, index) => addEntry(columns[index], { ...entry, line: createRow(cell) }));
}

/** Narrow cells go first, so that a cell that spans columns cannot fuse them. */
function projectColumns(entries: Entry[]): Column[] {
  const getWidth = ({ line }: Entry): number => line.right - line.left;
  const columns: Column[] = [];
  for (const entry of entries.sort(
    (a, b) => getWidth(a) - getWidth(b) || a.rowIndex - b.rowIndex,
  )) {
    const { left, right } = entry.line;
    const overlapped = columns.filter((column) => column.left <= right && column.right >= left);
    if (overlapped.length === 0) {
      columns.push({ left, right, entries: [entry], rowIndexes: new Set([entry.rowIndex]) });
    } else if (overlapped.length === 1) {
      overlapped[0].left = Math.min(overlapped[0].left, left);
      overlapped[0].right = Math.max(overlapped[0].right, right);
      addEntry(overlapped[0], entry);
    } else {
      addSpanningEntry(
        overlapped.sort((a, b) => a.left - b.left),
        entry,
      );
    }
  }
  return columns.sort((a, b) => a.left - b.left);
}

function isHeaderOf(header: Column, body: Column): boolean {
  const lastHeaderIndex = Math.max(...header.rowIndexes);
  const hasOnlyNames = header.entries.every(
    ({ line, rowIndex }) => rowIndex === 0 || !isNumericValue(line.text),
  );
  return (
    hasOnlyNames &&
    lastHeaderIndex < MAX_HEADER_LINE_COUNT &&
    lastHeaderIndex < Math.max(...body.rowIndexes)
  );
}

/**
 * True for two projections of one column: a list marker and its text, indented and flush labels,
 * or a left-aligned header over right-aligned values.
 */
function isSameColumn(first: Column, second: Column): boolean {
  if (first.entries.every(({ line }) => isListMarker(line.text))) return true;
  if (second.entries.some(({ rowIndex }) => first.rowIndexes.has(rowIndex))) return false;

  return (
    isHeaderOf(first, second) ||
    isHeaderOf(second, first) ||
    first.entries.some(({ line }) => getOverlap(second, line) > 0)
  );
}

/** True for a stretched word space: a narrow gap at a position where most rows have text. */
function isWordGap(previous: Fragment, next: Fragment, rows: Row[]): boolean {
  if (isNumericValue(previous.text) && isNumericValue(next.text)) return false;
  const spanningRows = rows.filter(({ left, right }) => left < previous.right && right > next.left);
  const coversGap = ({ left, right }: Fragment): boolean =>
    left < previous.right && right > next.left;
  return getShare(spanningRows, (row) => row.fragments.some(coversGap)) >= MIN_WORD_GAP_COVER_SHARE;
}

function splitIntoCells({ fragments }: Row, rows: Row[]): Cell[] {
  return splitWhere(fragments, (previous, next, index) => {
    // Statements print the currency sign at the left edge of the cell, far from its amount.
    if (CURRENCY_SIGNS.has(previous.text) && isNumericValue(next.text)) return false;
    return isCellGap(previous, next, index) || !isWordGap(previous, next, rows);
  });
}

/** Returns one cell per column for each row. A cell is empty where the row has no text. */
export function assignColumns(rows: Row[]): Cell[][] {
  const entries = rows.flatMap((row, rowIndex) =>
    splitIntoCells(row, rows).map((cell) => ({ line: createRow(cell), rowIndex })),
  );
  const columns: Column[] = [];
  for (const column of projectColumns(entries)) {
    const previous = columns.at(-1);
    if (previous && isSameColumn(previous, column))
      column.entries.forEach((entry) => addEntry(previous, entry));
    else columns.push(column);
  }

  const grid = rows.map(() => columns.map((): Cell => []));
  columns.forEach((column, columnIndex) => {
    column.entries.sort((a, b) => a.line.left - b.line.left);
    for (const { line, rowIndex } of column.entries)
      grid[rowIndex][columnIndex].push(...line.fragments);
  });
  return grid;
}
