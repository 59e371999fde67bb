import type { Cell } from './assign-columns';
import type { Fragment } from './build-fragments';
import { getQuantile } from './statistics';
import { isNumericValue, startsInLowerCase } from './text-patterns';
import { getPitchEm } from './text-run';

const MAX_WRAP_PITCH_EM = 1.75;
// Even minimal cell padding makes the step between rows this much larger than a line's height.
const MIN_PADDING_RATIO = 1.14;
// Fewer padded steps than this are gaps between groups of rows, not between the rows themselves.
const MIN_PADDED_ROW_SHARE = 0.45;
const OPEN_ENDING = /(?:[,&/]|[a-z]-)$/;

interface Spacing {
  /** The largest step between two lines of one cell. */
  maxWrapPitchEm: number;
  /** True when rows are further apart than that, so that spacing alone delimits them. */
  hasPadding: boolean;
}

interface StackedLines {
  upper: Fragment;
  lower: Fragment;
}

function listStackedLines(upperCells: Cell[], lowerCells: Cell[]): StackedLines[] {
  return lowerCells.flatMap(([lower], columnIndex) => {
    const upper = upperCells[columnIndex].at(-1);
    return upper && lower ? { upper, lower } : [];
  });
}

/** For each printed row after the first, the shortest step from a line above it in its column. */
function listRowPitchesEm(grid: Cell[][]): number[] {
  let lastCells = grid[0];
  return grid.slice(1).map((cells) => {
    const pitchesEm = listStackedLines(lastCells, cells).map(({ upper, lower }) =>
      getPitchEm(upper, lower),
    );
    lastCells = cells.map((cell, columnIndex) => (cell.length > 0 ? cell : lastCells[columnIndex]));
    return Math.min(...pitchesEm);
  });
}

function measureSpacing(grid: Cell[][]): Spacing {
  const pitchesEm = listRowPitchesEm(grid);
  const linePitchEm = Math.max(getQuantile(pitchesEm, 0), 1);
  const maxWrapPitchEm = Math.min(linePitchEm * MIN_PADDING_RATIO, MAX_WRAP_PITCH_EM);
  const keyRowPitchesEm = pitchesEm.filter((_, index) => {
    const [[key], ...otherCells] = grid[index + 1];
    return key && !startsInLowerCase(key.text) && otherCells.some((cell) => cell.length > 0);
  });
  const paddedCount = keyRowPitchesEm.filter((pitchEm) => pitchEm > maxWrapPitchEm).length;
  // The rule under a header adds space once, whether or not the rows are padded.
  const minPaddedCount = Math.max(
    MIN_PADDED_ROW_SHARE * keyRowPitchesEm.length,
    Math.min(keyRowPitchesEm.length, 2),
    1,
  );
  return { maxWrapPitchEm, hasPadding: paddedCount >= minPaddedCount };
}

/** "Net income of" above "the group" wraps. "yes" above "no" does not. */
function readsAsWrap({ upper, lower }: StackedLines): boolean {
  const isPhrase = upper.text.includes(' ') || !startsInLowerCase(upper.text);
  return (
    OPEN_ENDING.test(upper.text) ||
    (startsInLowerCase(lower.text) && isPhrase) ||
    lower.text.startsWith('(')
  );
}

function continuesRow(rowCells: Cell[], cells: Cell[], spacing: Spacing): boolean {
  const stacks = listStackedLines(rowCells, cells);
  if (stacks.length === 0) {
    // A vertically centered cell sits between the lines of its taller neighbor.
    const [line] = cells.flat();
    return rowCells.flat().some((upper) => getPitchEm(upper, line) < 1);
  }
  if (stacks.some(({ upper, lower }) => isNumericValue(upper.text) && isNumericValue(lower.text)))
    return false;
  if (stacks.some(({ upper, lower }) => getPitchEm(upper, lower) > spacing.maxWrapPitchEm))
    return false;
  if (spacing.hasPadding) return true;

  const hasOwnKey = cells[0].length > 0 && rowCells[0].length > 0;
  if (!hasOwnKey) return stacks.length === 1 || stacks.some(readsAsWrap);
  return readsAsWrap(stacks[0]) && !startsInLowerCase(rowCells[0][0].text);
}

/** Merges the printed rows of `grid` into logical rows, whose cells can have several lines. */
export function mergeWrappedRows(grid: Cell[][]): Cell[][] {
  const spacing = measureSpacing(grid);
  const logicalRows: Cell[][] = [];
  for (const cells of grid) {
    const rowCells = logicalRows.at(-1);
    if (rowCells && continuesRow(rowCells, cells, spacing)) {
      cells.forEach((cell, columnIndex) => rowCells[columnIndex].push(...cell));
    } else {
      logicalRows.push(cells.map((cell) => [...cell]));
    }
  }
  return logicalRows;
}
