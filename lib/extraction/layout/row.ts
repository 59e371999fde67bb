import { isOnSameLine, type Fragment } from './build-fragments';
import { findLargest, getMaximum } from './statistics';
import { isListMarker, isSectionNumber } from './text-patterns';
import { getGapEm, getWidthEm, type Extent } from './text-run';

// Justified word spaces rarely stretch this far.
const MIN_CELL_GAP_EM = 1.4;
// A default tab stop is 3.3 em in 11 pt text.
const MAX_MARKER_GAP_EM = 4;
// About four words. Newspaper columns are wider, and most table cells are narrower.
const MIN_PROSE_WIDTH_EM = 10;

/** The fragments of a region that share a baseline, from left to right. */
export interface Row extends Extent, Pick<Fragment, 'text' | 'fontName' | 'hasUniformFont'> {
  fragments: Fragment[];
}

export function createRow(fragments: Fragment[]): Row {
  const { centerY, fontSize, fontName, hasUniformFont } = findLargest(
    fragments,
    ({ text }) => text.length,
  );
  return {
    fragments,
    text: fragments.map((fragment) => fragment.text).join(' '),
    left: fragments[0].left,
    right: getMaximum(fragments, (fragment) => fragment.right),
    centerY,
    fontSize,
    fontName,
    hasUniformFont,
  };
}

/** Returns rows from top to bottom. */
export function groupIntoRows(fragments: Fragment[]): Row[] {
  if (fragments.length === 1) return [createRow(fragments)];
  const groups: Fragment[][] = [];
  for (const fragment of [...fragments].sort((a, b) => a.centerY - b.centerY || a.left - b.left)) {
    const group = groups.at(-1);
    if (group && isOnSameLine(group[0], fragment)) group.push(fragment);
    else groups.push([fragment]);
  }
  return groups.map((group) => createRow(group.sort((a, b) => a.left - b.left)));
}

export function isProseWidth(extent: Extent): boolean {
  return getWidthEm(extent) >= MIN_PROSE_WIDTH_EM;
}

export function isMarker(fragment: Fragment): boolean {
  return isListMarker(fragment.text) || isSectionNumber(fragment.text);
}

/** Tells a gap between cells from a word space or the tab after a marker. `index` is that of `next`. */
export function isCellGap(previous: Fragment, next: Fragment, index: number): boolean {
  return (
    getGapEm(previous, next) >=
    (index === 1 && isMarker(previous) ? MAX_MARKER_GAP_EM : MIN_CELL_GAP_EM)
  );
}
