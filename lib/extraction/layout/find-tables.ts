import type { Fragment } from './build-fragments';
import { hasSameFontSize } from './group-into-paragraphs';
import { isCellGap, isMarker, isProseWidth, type Row } from './row';
import { getMaximum } from './statistics';
import { isNumericValue, startsInLowerCase } from './text-patterns';
import { getGapEm, getPitchEm } from './text-run';

const MAX_ROW_PITCH_EM = 4.5;
// A gap this much larger than any other in a table separates it from the next one.
const MAX_ROW_PITCH_RATIO = 2.1;
const MAX_WRAP_PITCH_EM = 1.7;
const MAX_JUSTIFIED_GAP_EM = 4;
const MARGIN_TOLERANCE_EM = 0.2;

export interface Section {
  isTable: boolean;
  rows: Row[];
}

function listGapsEm({ fragments }: Row): number[] {
  return fragments.slice(1).map((fragment, index) => getGapEm(fragments[index], fragment));
}

/** A loosely justified line has equal gaps and ends at the margin of the prose around it. */
function isJustifiedLine(row: Row, nearbyRows: Row[]): boolean {
  const gapsEm = listGapsEm(row);
  return (
    gapsEm.every((gapEm) => gapEm < MAX_JUSTIFIED_GAP_EM) &&
    row.fragments
      .slice(1)
      .some((fragment) => startsInLowerCase(fragment.text) || fragment.text.includes(' ')) &&
    nearbyRows.some(
      (other) =>
        other.fragments.length === 1 &&
        isProseWidth(other) &&
        other.left < row.fragments[0].right &&
        Math.abs(other.right - row.right) < MARGIN_TOLERANCE_EM * row.fontSize,
    )
  );
}

function overlapsSeveralCells(fragment: Fragment, { fragments }: Row): boolean {
  return (
    fragments.filter(({ left, right }) => left < fragment.right && right > fragment.left).length > 1
  );
}

/** True when both rows have their gaps at the same positions. */
function hasSameCells(row: Row, other: Row | undefined): boolean {
  return (
    other?.fragments.length === row.fragments.length &&
    row.fragments.every(
      ({ left, right }, index) =>
        left < other.fragments[index].right && right > other.fragments[index].left,
    )
  );
}

function isTabular(rows: Row[], index: number): boolean {
  const row = rows[index];
  const { fragments } = row;
  if (fragments.length === 1) return false;
  if (
    fragments.some(
      (next, position) => position > 0 && isCellGap(fragments[position - 1], next, position),
    )
  ) {
    return !isJustifiedLine(row, rows.slice(Math.max(index - 2, 0), index + 3));
  }
  // Narrow gaps count only between values that line up with the next row.
  return (
    fragments.slice(1).some(({ text }) => isNumericValue(text)) &&
    hasSameCells(row, rows[index + 1])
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

/** Returns the bounds of the table whose first tabular row is `rows[seedIndex]`. */
function growTable(
  rows: Row[],
  seedIndex: number,
  minIndex: number,
): { startIndex: number; endIndex: number } {
  let widestRow = rows[seedIndex];
  let endIndex = seedIndex + 1;
  const pitchesEm: number[] = [];
  for (let index = endIndex; index < rows.length; index++) {
    const row = rows[index];
    const pitchEm = getPitchEm(rows[index - 1], row);
    const isDetached =
      pitchesEm.length > 1 &&
      pitchEm > MAX_ROW_PITCH_RATIO * Math.max(getMaximum(pitchesEm, Number), MAX_WRAP_PITCH_EM);
    if (pitchEm > MAX_ROW_PITCH_EM || isDetached) break;
    pitchesEm.push(pitchEm);

    if (isTabular(rows, index)) {
      endIndex = index + 1;
      if (row.fragments.length >= widestRow.fragments.length) widestRow = row;
    } else if (
      crossesColumns(row, widestRow) ||
      (row.fontSize > widestRow.fontSize && !hasSameFontSize(row, widestRow))
    ) {
      break;
    }
  }

  let startIndex = seedIndex;
  while (startIndex > minIndex && isCellOverflow(rows[startIndex - 1], rows[startIndex], widestRow))
    startIndex--;
  while (endIndex < rows.length && isCellOverflow(rows[endIndex], rows[endIndex - 1], widestRow))
    endIndex++;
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
