// A header may leave some columns unnamed, such as the one that holds the row labels.
const MIN_HEADER_FILL_SHARE = 0.6;

const NUMERIC_VALUE = /^[-+−($€£¥ ]*\d[\d\s.,:/'-]*[%)$€£¥]?$/;
const MISSING_VALUE = /^([-–—]|#?n\/a|tbd|null)$/i;
const PERIOD_LABEL = /^((19|20)\d\d([-/]\d{1,4})?|\d{1,4}[-/.]\d\d?[-/.]\d{1,4})$/;

export interface TableRow {
  cells: string[];
  /** True when the file itself marks the row as a header. */
  isMarkedHeader: boolean;
}

export function listFilledCells(cells: string[]): string[] {
  return cells.map((cell) => cell.trim()).filter((cell) => cell !== '');
}

export function hasNumericCell(cells: string[]): boolean {
  return cells.some((cell) => NUMERIC_VALUE.test(cell.trim()));
}

/** Column names are text, or a series of years or dates. "Name:" labels a value beside it. */
export function hasOnlyColumnNames(cells: string[]): boolean {
  const filledCells = listFilledCells(cells);
  const isLabeledValue = filledCells.at(-2)?.endsWith(':') && !filledCells.at(-1)?.endsWith(':');
  if (isLabeledValue || filledCells.slice(1).some((cell) => MISSING_VALUE.test(cell))) return false;

  const numericCells = filledCells.filter((cell) => NUMERIC_VALUE.test(cell));
  const isPeriodSeries =
    numericCells.length >= Math.max(2, filledCells.length / 2) &&
    numericCells.every((cell) => PERIOD_LABEL.test(cell));
  return numericCells.length === 0 || isPeriodSeries;
}

/** A label that spans columns leaves empty cells to its right, which the row below names. */
function isGroupLabelRow([labelRow, nameRow, dataRow]: TableRow[]): boolean {
  if (!dataRow || !hasNumericCell(dataRow.cells) || !hasOnlyColumnNames(nameRow.cells)) {
    return false;
  }
  return nameRow.cells.some(
    (name, index) =>
      name.trim() && !labelRow.cells[index]?.trim() && labelRow.cells[index - 1]?.trim(),
  );
}

/** In a form, the first row is a label and its value like the others: "Tenant | Ana Ruiz". */
export function isFormTable([firstRow, ...otherRows]: TableRow[]): boolean {
  return (
    !firstRow.isMarkedHeader &&
    [firstRow, ...otherRows].every(({ cells }) => listFilledCells(cells).length <= 2) &&
    !otherRows.every(({ cells }) => hasNumericCell(cells))
  );
}

/** Returns the index of the header among the first rows of a table, or -1 if it has none. */
export function findHeaderRow(rows: TableRow[]): number {
  const filledCounts = rows.map(({ cells }) => listFilledCells(cells).length);
  const columnCount = Math.max(...filledCounts);
  const firstWideIndex = filledCounts.findIndex(
    (filledCount, index) =>
      filledCount >= columnCount * MIN_HEADER_FILL_SHARE ||
      (filledCount > 1 && rows[index].isMarkedHeader),
  );
  if (firstWideIndex === rows.length - 1) return -1;

  if (isGroupLabelRow(rows.slice(firstWideIndex))) return firstWideIndex + 1;
  const { cells, isMarkedHeader } = rows[firstWideIndex];
  return isMarkedHeader || hasOnlyColumnNames(cells) ? firstWideIndex : -1;
}
