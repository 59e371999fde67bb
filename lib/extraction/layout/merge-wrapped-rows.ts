import type { Cell } from './assign-columns';
import type { Fragment } from './build-fragments';
import { isProseWidth } from './row';
import { getQuantile } from './statistics';
import { hasOpenEnding, isNumericValue, startsInLowerCase } from './text-patterns';
import { getPitchEm } from './text-run';

const MAX_WRAP_PITCH_EM = 1.75;
const MAX_INTERLEAVED_PITCH_EM = 0.9;
// Even minimal cell padding makes the step between rows this much larger than a line's height.
const MIN_PADDING_RATIO = 1.14;
// Fewer padded steps than this are gaps between groups of rows, not between the rows themselves.
const MIN_PADDED_ROW_SHARE = 0.45;

interface Spacing {
  /** The largest step between two lines of one cell. */
  maxWrapPitchEm: number;
  /** True when rows are further apart than that, so that spacing alone delimits them. */
  hasPadding: boolean;
  /** True when a key in lower case is unusual, so that it signals a wrapped line. */
  hasCapitalizedKeys: boolean;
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
  return {
    maxWrapPitchEm,
    hasPadding: paddedCount >= minPaddedCount,
    hasCapitalizedKeys: keyRowPitchesEm.length > 0,
  };
}

/** "Net income of" above "the group" wraps. "yes" above "no" does not. */
function readsAsWrap({ upper, lower }: StackedLines): boolean {
  if (upper.fontName !== lower.fontName) return false;
  const isPhrase = upper.text.includes(' ') || !startsInLowerCase(upper.text);
  return (
    hasOpenEnding(upper.text) ||
    (startsInLowerCase(lower.text) && isPhrase) ||
    lower.text.startsWith('(')
  );
}

/** Two values in one column are two rows, except a number and a date in the margin of a sentence. */
function hasStackedValues(stacks: StackedLines[]): boolean {
  const isBesideSentence =
    stacks.length === 2 &&
    isProseWidth(stacks[1].upper) &&
    !startsInLowerCase(stacks[1].upper.text) &&
    startsInLowerCase(stacks[1].lower.text);
  return (
    !isBesideSentence &&
    stacks.some(({ upper, lower }) => isNumericValue(upper.text) && isNumericValue(lower.text))
  );
}

/** Values in another font than the names above them start the body of the table. */
function isBelowHeader(stacks: StackedLines[]): boolean {
  return (
    stacks.length > 1 &&
    stacks.every(({ upper, lower }) => upper.fontName !== lower.fontName) &&
    stacks.some(({ lower }) => isNumericValue(lower.text))
  );
}

/** A vertically centered cell sits between the lines of its taller neighbor. */
function isInterleaved(rowCells: Cell[], cells: Cell[]): boolean {
  const [line] = cells.flat();
  return rowCells.flat().some((upper) => getPitchEm(upper, line) < MAX_INTERLEAVED_PITCH_EM);
}

function continuesRow(
  rowCells: Cell[],
  cells: Cell[],
  spacing: Spacing,
  isFirstRow: boolean,
): boolean {
  const stacks = listStackedLines(rowCells, cells);
  if (hasStackedValues(stacks) || isBelowHeader(stacks)) return false;
  if (stacks.some(({ upper, lower }) => getPitchEm(upper, lower) > spacing.maxWrapPitchEm))
    return false;
  if (isInterleaved(rowCells, cells)) return true;
  if (stacks.length === 0) return false;
  if (spacing.hasPadding) return true;

  // With even spacing, the first column decides: it holds the key of each row.
  if (cells[0].length === 0) return stacks.length === 1 || stacks.some(readsAsWrap);
  if (rowCells[0].length === 0) {
    // The names in a header are often aligned at the bottom.
    return (
      isFirstRow &&
      !cells.flat().some(({ text }) => isNumericValue(text)) &&
      stacks.every(({ upper, lower }) => upper.fontName === lower.fontName)
    );
  }
  const canWrap = spacing.hasCapitalizedKeys || cells.some((cell) => cell.length === 0);
  return canWrap && readsAsWrap(stacks[0]) && !startsInLowerCase(rowCells[0][0].text);
}

/** Merges the printed rows of `grid` into logical rows, whose cells can have several lines. */
export function mergeWrappedRows(grid: Cell[][]): Cell[][] {
  const spacing = measureSpacing(grid);
  const logicalRows: Cell[][] = [];
  for (const cells of grid) {
    const rowCells = logicalRows.at(-1);
    if (rowCells && continuesRow(rowCells, cells, spacing, logicalRows.length === 1)) {
      cells.forEach((cell, columnIndex) => rowCells[columnIndex].push(...cell));
    } else {
      logicalRows.push(cells.map((cell) => [...cell]));
    }
  }
  return logicalRows;
}
