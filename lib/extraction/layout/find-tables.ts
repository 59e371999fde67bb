import type { Fragment } from './build-fragments';
import { hasSameFontSize } from './group-into-paragraphs';
import { hasSameCells, hasValues, isTabular } from './is-tabular';
import { isMarker, isProseWidth, type Row } from './row';
import { startsInLowerCase } from './text-patterns';
import { getPitchEm } from './text-run';

const MAX_ROW_PITCH_EM = 4.5;
// A gap this much larger than any other in a table separates it from the next one.
const MAX_ROW_PITCH_RATIO = 2.1;
const MIN_NEXT_TABLE_PITCH_RATIO = 1.4;
const MAX_WRAP_PITCH_EM = 1.7;
// The caption of the next table has more space above it.
const MAX_GROUP_LABEL_PITCH_EM = 2.2;

interface Section {
  isTable: boolean;
  rows: Row[];
}

function overlapsSeveralCells(fragment: Fragment, { fragments }: Row): boolean {
  return (
    fragments.filter(({ left, right }) => left < fragment.right && right > fragment.left).length > 1
  );
}

/** True when `row` is running text that passes over the columns of `tableRow`. */
function crossesColumns(row: Row, tableRow: Row): boolean {
  const textFragments = row.fragments.filter((fragment) => !isMarker(fragment));
  const crossingFragments = textFragments.filter((fragment) =>
    overlapsSeveralCells(fragment, tableRow),
  );
  return (
    crossingFragments.length > 0 &&
    (textFragments.length === 1 || crossingFragments.some(isProseWidth))
  );
}

/** True when `row`, which is just outside a table, is one more line of a cell of `edgeRow`. */
function isCellOverflow(row: Row, edgeRow: Row, widestRow: Row): boolean {
  const pitchEm = Math.abs(getPitchEm(edgeRow, row));
  if (pitchEm > MAX_ROW_PITCH_EM || crossesColumns(row, widestRow)) return false;
  if (hasSameCells(row, widestRow)) return true;
  const isInFirstColumn = row.left < widestRow.fragments[0].right;
  const lowerRow = row.centerY > edgeRow.centerY ? row : edgeRow;
  const isAttached = pitchEm < 1 || !isInFirstColumn || startsInLowerCase(lowerRow.text);
  return pitchEm <= MAX_WRAP_PITCH_EM && hasSameFontSize(row, edgeRow) && isAttached;
}

/** True when `row` is further from `tableRows` than they are from each other. */
function isDetached(row: Row, tableRows: Row[]): boolean {
  const pitchEm = getPitchEm(tableRows[tableRows.length - 1], row);
  if (pitchEm > MAX_ROW_PITCH_EM) return true;
  if (tableRows.length < 3 || pitchEm <= MAX_ROW_PITCH_RATIO * MAX_WRAP_PITCH_EM) return false;
  return tableRows
    .slice(1)
    .every((lower, index) => pitchEm > MAX_ROW_PITCH_RATIO * getPitchEm(tableRows[index], lower));
}

/** Names that follow values after some space are the header of the next table. */
function startsNextTable(row: Row, tabularRows: Row[]): boolean {
  const [beforeLast, last] = tabularRows.slice(-2);
  return (
    last !== undefined &&
    getPitchEm(last, row) > MIN_NEXT_TABLE_PITCH_RATIO * getPitchEm(beforeLast, last) &&
    hasValues(last) &&
    (hasValues(beforeLast) || (row.fragments.length > 2 && row.fontName !== last.fontName)) &&
    !hasValues(row) &&
    !row.fragments.some(({ text }) => startsInLowerCase(text)) &&
    !row.fragments.slice(1).some(isProseWidth)
  );
}

function isLargerText(row: Row, tableRow: Row): boolean {
  return row.fontSize > tableRow.fontSize && !hasSameFontSize(row, tableRow);
}

/** A short line that leads into a row of values, such as an order number, stays in the table. */
function isGroupLabel(rows: Row[], index: number, tableRow: Row): boolean {
  const [previous, row, next] = [rows[index - 1], rows[index], rows[index + 1]];
  return (
    next !== undefined &&
    row.right < (tableRow.left + tableRow.right) / 2 &&
    getPitchEm(previous, row) <= MAX_GROUP_LABEL_PITCH_EM &&
    isTabular(rows, index + 1) &&
    hasValues(next)
  );
}

/** Returns the bounds of the table whose first tabular row is `rows[seedIndex]`. */
function growTable(
  rows: Row[],
  seedIndex: number,
  minIndex: number,
): { startIndex: number; endIndex: number } {
  const tabularRows = [rows[seedIndex]];
  let widestRow = rows[seedIndex];
  let endIndex = seedIndex + 1;
  for (let index = endIndex; index < rows.length; index++) {
    const row = rows[index];
    if (isDetached(row, rows.slice(seedIndex, index))) break;
    if (isTabular(rows, index)) {
      if (startsNextTable(row, tabularRows)) break;
      tabularRows.push(row);
      endIndex = index + 1;
      if (row.fragments.length >= widestRow.fragments.length) widestRow = row;
    } else if (isLargerText(row, widestRow)) {
      break;
    } else if (crossesColumns(row, widestRow) && !isGroupLabel(rows, index, widestRow)) {
      break;
    }
  }

  let startIndex = seedIndex;
  while (
    startIndex > minIndex &&
    isCellOverflow(rows[startIndex - 1], rows[startIndex], widestRow)
  ) {
    startIndex--;
  }
  while (endIndex < rows.length && isCellOverflow(rows[endIndex], rows[endIndex - 1], widestRow)) {
    endIndex++;
  }
  return { startIndex, endIndex };
}

/** Divides the rows of one column into tables and the text between them. */
export function findTables(rows: Row[]): Section[] {
  const sections: Section[] = [];
  let textStartIndex = 0;
  for (let index = 0; index < rows.length; index++) {
    if (index < textStartIndex || !isTabular(rows, index)) continue;
    const { startIndex, endIndex } = growTable(rows, index, textStartIndex);
    sections.push(
      { isTable: false, rows: rows.slice(textStartIndex, startIndex) },
      { isTable: true, rows: rows.slice(startIndex, endIndex) },
    );
    textStartIndex = endIndex;
  }
  return [...sections, { isTable: false, rows: rows.slice(textStartIndex) }];
}
