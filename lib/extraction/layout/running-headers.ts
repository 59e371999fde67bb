import type { Fragment } from './build-fragments';
import type { Row } from './row';
import { sumValues } from './statistics';
import { getPitchEm } from './text-run';

// One inch on a Letter page. Book layouts put their headers further in, but set them small.
const OUTER_MARGIN_SHARE = 0.092;
const INNER_MARGIN_SHARE = 0.18;
const MAX_INNER_SIZE_RATIO = 1.05;
const MAX_TABLE_HEADER_SIZE_RATIO = 1.3;
const MIN_OUTER_BODY_PITCH_EM = 1.6;
const MIN_INNER_BODY_PITCH_EM = 2.4;
const MAX_HEADER_ROW_COUNT = 4;
// Scanned pages shift by about a line.
const POSITION_TOLERANCE = 0.015;

const NUMBERS = /(\d+)/;
const NUMBER_ONE = /\b1\b/;
const PAGE_NUMBER = /^[-–— ]*(?:page )?(?:\d{1,4}|[ivx]{1,6})(?: ?(?:of|\/) ?\d{1,4})?[-–— ]*$/i;

export interface NeighborPage {
  /** The neighbor's page index minus that of the current page. */
  distance: number;
  rows: Row[];
}

export interface PageContext {
  pageIndex: number;
  neighbors: NeighborPage[];
}

/** The distance from the nearer of the two page edges that are parallel to the text. */
function getEdgeDistance({ box, angle }: Fragment): number {
  const center = angle % 180 === 0 ? box.y + box.height / 2 : box.x + box.width / 2;
  return Math.min(center, 1 - center);
}

/** Numbers must be equal or count pages. "Total 120" and "Total 85" are content. */
function isSameHeaderText(text: string, neighborText: string, distance: number): boolean {
  const parts = text.split(NUMBERS);
  const neighborParts = neighborText.split(NUMBERS);
  return (
    parts.length === neighborParts.length &&
    parts.every(
      (part, index) =>
        part === neighborParts[index] || Number(neighborParts[index]) - Number(part) === distance,
    )
  );
}

function listMarginFragments({ rows }: NeighborPage): Fragment[] {
  const marginRows = [...rows.slice(0, MAX_HEADER_ROW_COUNT), ...rows.slice(-MAX_HEADER_ROW_COUNT)];
  return marginRows.flatMap((row) => row.fragments);
}

/** Returns the fragments of `neighbors` that repeat `fragment` at the same height. */
function listRepetitions(fragment: Fragment, neighbors: NeighborPage[]): Fragment[] {
  return neighbors.flatMap((neighbor) =>
    listMarginFragments(neighbor).filter(
      (other) =>
        Math.abs(getEdgeDistance(other) - getEdgeDistance(fragment)) < POSITION_TOLERANCE &&
        isSameHeaderText(fragment.text, other.text, neighbor.distance),
    ),
  );
}

/** A number that stays the same, such as a year, is not a page number. */
function isPageNumber(fragment: Fragment, neighbors: NeighborPage[]): boolean {
  return (
    PAGE_NUMBER.test(fragment.text) &&
    listRepetitions(fragment, neighbors).some((other) => other.text !== fragment.text)
  );
}

function isRunningRow({ text, fragments }: Row, { pageIndex, neighbors }: PageContext): boolean {
  // A section title changes from page to page, but the page number beside it keeps counting.
  const hasPageNumber =
    fragments.length <= 2 && fragments.some((fragment) => isPageNumber(fragment, neighbors));
  // The first page keeps its header in the index: it may be the only mention of an account number.
  if (pageIndex === 0) return PAGE_NUMBER.test(text) && (hasPageNumber || NUMBER_ONE.test(text));

  const repeatedFragments = fragments.filter(
    (fragment) => listRepetitions(fragment, neighbors).length > 0,
  );
  return (
    hasPageNumber ||
    sumValues(repeatedFragments, (fragment) => fragment.text.length) > text.length / 2
  );
}

/** Near the body, "Invoice 1002" after "Invoice 1001" is a title, as is the first of a series. */
function isFirstOccurrence({ fragments }: Row, neighbors: NeighborPage[]): boolean {
  const earlierFragments = neighbors
    .filter(({ distance }) => distance < 0)
    .flatMap(listMarginFragments);
  return fragments.every(
    ({ text }) => !PAGE_NUMBER.test(text) && !earlierFragments.some((other) => other.text === text),
  );
}

/** Counts the running rows at the start of `rows`, which are ordered from the page edge inward. */
function countRunningRows(rows: Row[], bodyFontSize: number, context: PageContext): number {
  let runningCount = 0;
  for (let index = 0; index < Math.min(MAX_HEADER_ROW_COUNT, rows.length - 1); index++) {
    const [row, innerRow] = [rows[index], rows[index + 1]];
    const edgeDistance = getEdgeDistance(row.fragments[0]);
    const isOuter = edgeDistance < OUTER_MARGIN_SHARE;
    const isInner =
      edgeDistance < INNER_MARGIN_SHARE && row.fontSize < MAX_INNER_SIZE_RATIO * bodyFontSize;
    if (!isOuter && (!isInner || isFirstOccurrence(row, context.neighbors))) break;
    if (!isRunningRow(row, context)) break;

    // The header row of a long table repeats too, but it stays close to its rows.
    const isTableHeader =
      row.fragments.length > 1 &&
      innerRow.fragments.length > 1 &&
      row.fontSize < MAX_TABLE_HEADER_SIZE_RATIO * innerRow.fontSize;
    const minPitchEm =
      isOuter && !isTableHeader ? MIN_OUTER_BODY_PITCH_EM : MIN_INNER_BODY_PITCH_EM;
    if (Math.abs(getPitchEm(row, innerRow)) >= minPitchEm) runningCount = index + 1;
  }
  return runningCount;
}

/** Separates the rows that repeat in the margins of nearby pages. The body keeps at least one row. */
export function splitRunningRows(
  rows: Row[],
  bodyFontSize: number,
  context: PageContext,
): { headerRows: Row[]; bodyRows: Row[]; footerRows: Row[] } {
  const startIndex = countRunningRows(rows, bodyFontSize, context);
  const endIndex =
    rows.length - countRunningRows(rows.slice(startIndex).reverse(), bodyFontSize, context);
  return {
    headerRows: rows.slice(0, startIndex),
    bodyRows: rows.slice(startIndex, endIndex),
    footerRows: rows.slice(endIndex),
  };
}
