import type { TimeSlicer } from '@/lib/async/time-slicer';

import { areTextColumns } from './are-text-columns';
import { findGutters, type Gutter } from './find-gutters';
import { createRow, groupIntoRows, isCellGap, type Row } from './row';
import { splitWhere } from './split-where';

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
async function findColumnSplit(rows: Row[], slicer: TimeSlicer): Promise<Row[][] | null> {
  for (const gutter of findGutters(rows)) {
    await slicer.yieldIfDue();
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

/** Returns the single-column regions of a page in reading order. */
export async function splitIntoRegions(rows: Row[], slicer: TimeSlicer): Promise<Row[][]> {
  const regions: Row[][] = [];
  const pendingRegions = [rows];
  for (let region = pendingRegions.pop(); region; region = pendingRegions.pop()) {
    const parts = await findColumnSplit(region, slicer);
    if (parts) pendingRegions.push(...parts.reverse());
    else regions.push(region);
  }
  return regions;
}
