import { listFilledCells } from '@/lib/extraction/tables/find-header-row';

/** Lists the columns that are empty in every row and follow one that is not. */
function listGapColumns(rows: string[][]): number[] {
  const filledColumns = new Set(
    rows.flatMap((cells) => cells.flatMap((cell, index) => (cell.trim() === '' ? [] : index))),
  );
  return Array.from(filledColumns, (index) => index + 1)
    .filter((index) => !filledColumns.has(index))
    .sort((first, second) => first - second);
}

/** The sides of a spacer column fill the same rows. Two tables each have rows of their own. */
function separatesTables(rows: string[][], gapIndex: number): boolean {
  const counts = rows.map((cells) => ({
    left: listFilledCells(cells.slice(0, gapIndex)).length,
    right: listFilledCells(cells.slice(gapIndex)).length,
  }));
  const firstSharedIndex = counts.findIndex(({ left, right }) => left > 1 && right > 0);
  if (firstSharedIndex < 0) return false;
  const laterCounts = counts.slice(firstSharedIndex);
  return (
    laterCounts.some(({ left, right }) => left > 1 && right === 0) &&
    laterCounts.some(({ left, right }) => left === 0 && right > 1)
  );
}

/** Separates tables that stand side by side, so that no label gains a neighbor's value. */
export function splitAdjacentTables(rows: string[][]): string[][][] {
  const gapIndex = listGapColumns(rows).find((index) => separatesTables(rows, index));
  if (gapIndex === undefined) return [rows];
  return [
    rows.map((cells) => cells.slice(0, gapIndex)),
    ...splitAdjacentTables(rows.map((cells) => cells.slice(gapIndex))),
  ];
}
