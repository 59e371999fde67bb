import { isCellGap, isProseWidth, type Row } from './row';
import { isNumericValue, startsInLowerCase } from './text-patterns';
import { getGapEm } from './text-run';

const MAX_JUSTIFIED_GAP_EM = 4;
const MARGIN_TOLERANCE_EM = 0.2;

/** True when a cell after the row's label is a number. */
export function hasValues({ fragments }: Row): boolean {
  return fragments.some(({ text }, index) => index > 0 && isNumericValue(text));
}

function listGapsEm({ fragments }: Row): number[] {
  return fragments.slice(1).map((fragment, index) => getGapEm(fragments[index], fragment));
}

/** A loosely justified line ends at the margin of the prose around it. */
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

/** True when both rows have their gaps at the same positions. */
export function hasSameCells(row: Row, other: Row | undefined): boolean {
  return (
    other?.fragments.length === row.fragments.length &&
    row.fragments.every(
      ({ left, right }, index) =>
        left < other.fragments[index].right && right > other.fragments[index].left,
    )
  );
}

/** True when the gaps in `rows[index]` separate cells. */
export function isTabular(rows: Row[], index: number): boolean {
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
  return hasValues(row) && hasSameCells(row, rows[index + 1]);
}
