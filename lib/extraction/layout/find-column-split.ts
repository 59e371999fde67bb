import { areTextColumns } from './are-text-columns';
import type { Fragment } from './build-fragments';
import { createRow, groupIntoRows, isCellGap, isMarker, isProseWidth, type Row } from './row';
import { splitWhere } from './split-where';
import { getMinimum, getShare, sumValues } from './statistics';
import { getPitchEm } from './text-run';

const MIN_GUTTER_WIDTH_EM = 0.6;
const EDGE_TOLERANCE_EM = 0.25;
// Anything narrower to the left of a gap is an indent or a list marker.
const MIN_COLUMN_WIDTH_EM = 2;
// Empty space of this height across all columns separates two sections of the page.
const MIN_SECTION_PITCH_EM = 3.5;
const MIN_BAND_PITCH_EM = 1.8;
const MIN_COLUMN_ROW_COUNT = 3;
const MIN_PROSE_FRAGMENT_SHARE = 0.3;

/** A vertical strip of empty space that ends at `x`, and the rows that it runs through. */
interface Gutter {
  x: number;
  rows: Row[];
  /** The number of prose-width lines that border it. */
  score: number;
}

/** Returns one fragment for each position at which a column could start. */
function listColumnStarts(rows: Row[]): Fragment[] {
  const regionLeft = getMinimum(rows, (row) => row.left);
  const starts = rows
    .flatMap(({ fragments }) =>
      fragments.filter(
        (fragment, index) =>
          isProseWidth(fragment) ||
          (index > 0 && isProseWidth(fragments[index - 1])) ||
          (index + 1 < fragments.length &&
            isProseWidth(fragments[index + 1]) &&
            isMarker(fragment)),
      ),
    )
    .filter(({ left, fontSize }) => left - regionLeft > MIN_COLUMN_WIDTH_EM * fontSize)
    .sort((a, b) => a.left - b.left);

  const distinctStarts: Fragment[] = [];
  for (const start of starts) {
    const distance = start.left - (distinctStarts.at(-1)?.left ?? -Infinity);
    if (distance > EDGE_TOLERANCE_EM * start.fontSize) distinctStarts.push(start);
  }
  return distinctStarts;
}

function countBorderingProse({ fragments }: Row, x: number): number {
  const neighbors = [
    fragments.findLast(({ left }) => left < x),
    fragments.find(({ left }) => left >= x),
  ];
  return neighbors.filter((fragment) => fragment && isProseWidth(fragment)).length;
}

function hasRunningText(rows: Row[]): boolean {
  return (
    getShare(
      rows.flatMap((row) => row.fragments),
      isProseWidth,
    ) >= MIN_PROSE_FRAGMENT_SHARE
  );
}

/**
 * A gutter can continue by chance through a gap of a full-width table, or beside the heading of
 * full-width text. Counts such `rows`, which are ordered from `outerRow` into the columns.
 */
function countForeignRows(rows: Row[], outerRow: Row | undefined): number {
  const getDistanceEm = (first: Row, second: Row): number => Math.abs(getPitchEm(first, second));
  const [band, nextBand] = splitWhere(
    rows,
    (previous, row) => getDistanceEm(previous, row) > MIN_BAND_PITCH_EM,
  );
  if (!nextBand || hasRunningText(band) || !hasRunningText(rows.slice(band.length))) return 0;

  const isFullWidthTable =
    band.length >= MIN_COLUMN_ROW_COUNT && band.every((row) => row.fragments.length > 2);
  const isNearerToOuterRow =
    outerRow &&
    getDistanceEm(outerRow, band[0]) < getDistanceEm(band[band.length - 1], nextBand[0]);
  if (!isFullWidthTable && !isNearerToOuterRow) return 0;
  return band.length + countForeignRows(rows.slice(band.length), band.at(-1));
}

function listGutters(rows: Row[], start: Fragment): Gutter[] {
  const x = start.left - EDGE_TOLERANCE_EM * start.fontSize;
  const gutterLeft = start.left - MIN_GUTTER_WIDTH_EM * start.fontSize;
  const isBlocked = rows.map((row) =>
    row.fragments.some(({ left, right }) => left < x && right > gutterLeft),
  );
  const stretches = splitWhere(
    rows,
    (previous, row, index) =>
      isBlocked[index - 1] || isBlocked[index] || getPitchEm(previous, row) > MIN_SECTION_PITCH_EM,
  );
  return stretches.flatMap((stretch, index) => {
    if (stretch.length < MIN_COLUMN_ROW_COUNT) return [];
    const leadingCount = countForeignRows(stretch, stretches[index - 1]?.at(-1));
    const trailingCount = countForeignRows([...stretch].reverse(), stretches[index + 1]?.[0]);
    const gutterRows = stretch.slice(leadingCount, stretch.length - trailingCount);
    const hasBothSides =
      gutterRows.some((row) => row.left < x) && gutterRows.some((row) => row.right > x);
    return hasBothSides
      ? { x, rows: gutterRows, score: sumValues(gutterRows, (row) => countBorderingProse(row, x)) }
      : [];
  });
}

function splitAtGutter({ x, rows }: Gutter): [Row[], Row[]] {
  const fragments = rows.flatMap((row) => row.fragments);
  return [
    groupIntoRows(fragments.filter((fragment) => fragment.left < x)),
    groupIntoRows(fragments.filter((fragment) => fragment.left >= x)),
  ];
}

/** Returns the first or last cell of each row: the lines that border a gutter. */
function listEdgeLines(rows: Row[], edge: 'first' | 'last'): Row[] {
  return rows.map((row) => {
    const cells = splitWhere(row.fragments, isCellGap);
    return cells.length === 1 ? row : createRow(cells[edge === 'first' ? 0 : cells.length - 1]);
  });
}

/**
 * Finds the longest gutter between text columns. Returns the regions above, left of, right of and
 * below it, or null when `rows` are a single column.
 */
export function findColumnSplit(rows: Row[]): Row[][] | null {
  const gutters = listColumnStarts(rows)
    .flatMap((start) => listGutters(rows, start))
    .sort((a, b) => b.score - a.score || a.x - b.x);

  for (const gutter of gutters) {
    const [leftRows, rightRows] = splitAtGutter(gutter);
    if (!areTextColumns(listEdgeLines(leftRows, 'last'), listEdgeLines(rightRows, 'first')))
      continue;
    const startIndex = rows.indexOf(gutter.rows[0]);
    return [
      rows.slice(0, startIndex),
      leftRows,
      rightRows,
      rows.slice(startIndex + gutter.rows.length),
    ];
  }
  return null;
}
