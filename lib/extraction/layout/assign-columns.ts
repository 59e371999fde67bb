import type { Fragment } from './build-fragments';
import type { Row } from './row';
import { splitWhere } from './split-where';
import { findLargest } from './statistics';
import { isListMarker, isNumericValue } from './text-patterns';

const CURRENCY_SIGNS = new Set('$€£¥');

/** The printed lines of a table cell, from top to bottom. */
export type Cell = Fragment[];

interface Entry {
  cell: Cell;
  /** The part of `cell` that determines its column. */
  fragment: Fragment;
  rowIndex: number;
}

interface Column {
  left: number;
  right: number;
  entries: Entry[];
  rowIndexes: Set<number>;
}

function getOverlap(column: Column, fragment: Fragment): number {
  return Math.min(column.right, fragment.right) - Math.max(column.left, fragment.left);
}

function addEntry(column: Column, entry: Entry): void {
  column.entries.push(entry);
  column.rowIndexes.add(entry.rowIndex);
}

/** Narrow cells go first, so that a cell that spans columns cannot fuse them. */
function projectColumns(entries: Entry[]): Column[] {
  const getWidth = ({ fragment }: Entry): number => fragment.right - fragment.left;
  const columns: Column[] = [];
  for (const entry of entries.sort(
    (a, b) => getWidth(a) - getWidth(b) || a.rowIndex - b.rowIndex,
  )) {
    const { left, right } = entry.fragment;
    const overlapped = columns.filter((column) => column.left <= right && column.right >= left);
    if (overlapped.length === 0) {
      columns.push({ left, right, entries: [entry], rowIndexes: new Set([entry.rowIndex]) });
    } else if (overlapped.length === 1) {
      overlapped[0].left = Math.min(overlapped[0].left, left);
      overlapped[0].right = Math.max(overlapped[0].right, right);
      addEntry(overlapped[0], entry);
    } else {
      addEntry(
        findLargest(overlapped, (column) => -column.left),
        entry,
      );
    }
  }
  return columns.sort((a, b) => a.left - b.left);
}

/**
 * True for two projections of one column: a list marker and its text, indented and flush labels,
 * or a left-aligned header over right-aligned values.
 */
function isSameColumn(first: Column, second: Column): boolean {
  if (first.entries.every(({ fragment }) => isListMarker(fragment.text))) return true;
  if (second.entries.some(({ rowIndex }) => first.rowIndexes.has(rowIndex))) return false;
  const isHeaderOnly = (column: Column): boolean =>
    column.rowIndexes.size === 1 && column.rowIndexes.has(0);
  return (
    isHeaderOnly(first) ||
    isHeaderOnly(second) ||
    first.entries.some(({ fragment }) => getOverlap(second, fragment) > 0)
  );
}

/** Statements print the currency sign at the left edge of the cell, far from its amount. */
function attachCurrencySigns(fragments: Fragment[]): Cell[] {
  return splitWhere(
    fragments,
    (previous, next) => !(CURRENCY_SIGNS.has(previous.text) && isNumericValue(next.text)),
  );
}

/** Returns one cell per column for each row. A cell is empty where the row has no text. */
export function assignColumns(rows: Row[]): Cell[][] {
  const entries = rows.flatMap((row, rowIndex) =>
    attachCurrencySigns(row.fragments).map((cell) => ({
      cell,
      fragment: cell[cell.length - 1],
      rowIndex,
    })),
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
    column.entries.sort((a, b) => a.fragment.left - b.fragment.left);
    for (const { cell, rowIndex } of column.entries) grid[rowIndex][columnIndex].push(...cell);
  });
  return grid;
}
