import type { TimeSlicer } from '@/lib/async/time-slicer';

import { assignColumns, type Cell } from './assign-columns';
import { createTextBlock, type Block } from './block';
import { groupIntoParagraphs } from './group-into-paragraphs';
import { mergeWrappedRows } from './merge-wrapped-rows';
import { groupIntoRows, type Row } from './row';
import { getShare, sumValues } from './statistics';
import { hasYear, isNumericValue } from './text-patterns';

// Chunking never splits a table row, so text beside a margin heading must not become one.
const MAX_CELL_LENGTH = 600;

const MAX_HEADER_ROW_COUNT = 3;
const DIGIT = /\d/;

function isFilled(cell: Cell): boolean {
  return cell.length > 0;
}

function getCellLength(cell: Cell): number {
  return sumValues(cell, (fragment) => fragment.text.length);
}

function isFieldLabel(cell: Cell): boolean {
  return cell.at(-1)?.text.endsWith(':') ?? false;
}

function isValue(cell: Cell): boolean {
  return isNumericValue(cell.map((fragment) => fragment.text).join(' '));
}

/** Column names are words, or a series of years. */
function hasOnlyNames(cells: Cell[]): boolean {
  const values = cells.filter(isValue);
  return (
    values.length !== 1 && values.every(([{ text }]) => hasYear(text)) && !cells.some(isFieldLabel)
  );
}

/** True when a column after the first has values, or another font, under its name. */
function contrastsWithBody(cells: Cell[], bodyRows: Cell[][]): boolean {
  return cells.some(([name], columnIndex) => {
    if (!name || columnIndex === 0) return false;
    const bodyCells = bodyRows.map((row) => row[columnIndex]).filter(isFilled);
    return (
      getShare(
        bodyCells,
        (cell) =>
          cell[0].fontName !== name.fontName ||
          isValue(cell) ||
          (DIGIT.test(cell[0].text) && !DIGIT.test(name.text)),
      ) > 0.5
    );
  });
}

/** The header ends at the row that names the most columns. Rows above it span several columns. */
function countHeaderRows(rows: Cell[][]): number {
  let headerRowCount = 0;
  let maxNameCount = 1;
  for (const [index, cells] of rows.slice(0, MAX_HEADER_ROW_COUNT).entries()) {
    if (!hasOnlyNames(cells)) break;
    // The column of row labels often has no name.
    const nameCount = 1 + cells.slice(1).filter(isFilled).length;
    if (nameCount > maxNameCount && contrastsWithBody(cells, rows.slice(index + 1))) {
      headerRowCount = index + 1;
    }
    maxNameCount = Math.max(maxNameCount, nameCount);
  }
  return headerRowCount;
}

function layOutBodyRow(cells: Cell[], hasHeader: boolean): Block[] {
  const filledCells = cells.filter(isFilled);
  const isIndentedText = filledCells.length === 1 && !hasHeader;
  if (isIndentedText || filledCells.some((cell) => getCellLength(cell) > MAX_CELL_LENGTH)) {
    return filledCells.map(groupIntoRows).flatMap(groupIntoParagraphs).map(createTextBlock);
  }
  if (cells.length === 2 && isFieldLabel(cells[0]))
    return [createTextBlock(cells.flatMap(groupIntoRows))];
  return [{ kind: 'tableRow', cells: cells.map(groupIntoRows) }];
}

export async function layOutTable(printedRows: Row[], slicer: TimeSlicer): Promise<Block[]> {
  const grid = assignColumns(printedRows);
  // One gap in one line is a tab stop, not a table.
  const minColumnCount = grid.length === 1 ? 3 : 2;
  if (grid[0].length < minColumnCount) {
    return groupIntoParagraphs(printedRows).map(createTextBlock);
  }

  await slicer.yieldIfDue();
  const rows = mergeWrappedRows(grid);
  await slicer.yieldIfDue();
  const headerRowCount = countHeaderRows(rows);
  return [
    ...rows
      .slice(0, headerRowCount)
      .map((cells): Block => ({ kind: 'tableHeader', cells: cells.map(groupIntoRows) })),
    ...rows.slice(headerRowCount).flatMap((cells) => layOutBodyRow(cells, headerRowCount > 0)),
  ];
}
