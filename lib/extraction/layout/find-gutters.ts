import type { Fragment } from './build-fragments';
import { isMarker, isProseWidth, type Row } from './row';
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
// These bound the search on pages of scattered labels, such as maps.
const MAX_COLUMN_START_COUNT = 32;
const MAX_GUTTER_COUNT = 16;

/** A vertical strip of empty space that ends at `x`, and the rows that it runs through. */
export interface Gutter {
  x: number;
  rows: Row[];
  /** The number of prose-width lines that border it. */
  score: number;
}

/** Returns one fragment for each of the positions at which the most lines start. */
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

  const clusters: Fragment[][] = [];
  for (const start of starts) {
    const cluster = clusters.at(-1);
    const isAligned = cluster && start.left - cluster[0].left <= EDGE_TOLERANCE_EM * start.fontSize;
    if (isAligned) cluster.push(start);
    else clusters.push([start]);
  }
  return clusters
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_COLUMN_START_COUNT)
    .map(([start]) => start);
}

function countBorderingProse({ fragments }: Row, x: number): number {
  const neighbors = [
    fragments.findLast(({ left }) => left < x),
    fragments.find(({ left }) => left >= x),
  ];
  return neighbors.filter((fragment) => fragment && isProseWidth(fragment)).length;
}

function isPartOfTable(band: Row[], outerRow: Row | undefined): boolean {
  const hasSeveralCells = (row: Row): boolean => row.fragments.length > 2;
  if (outerRow && hasSeveralCells(outerRow)) return band.some(hasSeveralCells);
  return band.length >= MIN_COLUMN_ROW_COUNT && band.every(hasSeveralCells);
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

  const isNearerToOuterRow =
    outerRow &&
    getDistanceEm(outerRow, band[0]) < getDistanceEm(band[band.length - 1], nextBand[0]);
  if (!isPartOfTable(band, outerRow) && !isNearerToOuterRow) return 0;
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

/** Returns the vertical gaps that could separate text columns, the likeliest first. */
export function findGutters(rows: Row[]): Gutter[] {
  return listColumnStarts(rows)
    .flatMap((start) => listGutters(rows, start))
    .sort((a, b) => b.score - a.score || a.x - b.x)
    .slice(0, MAX_GUTTER_COUNT);
}
