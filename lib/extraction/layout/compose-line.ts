import { CELL_SEPARATOR, type LineKind, type TextBox } from '@/lib/documents/page';
import { createTableLine, type LineDraft } from '@/lib/extraction/page-builder';
import { shiftSpan } from '@/lib/text/text-span';

import type { SoftHyphenTest } from './hyphenation';
import type { Row } from './row';
import { sumValues } from './statistics';
import { getWordSeparator } from './writing-systems';

// A line can break after a hyphen, dash or slash that has no space around it.
const UNSPACED_BREAK = /\S[-\u2010–—/]$/;
// "pre- and post-war" keeps its space.
const SUSPENDED_HYPHEN_TAIL = /^(?:and|or|und|oder) /;

function getLineSeparator(text: string, nextLine: string): string {
  const isUnspaced = UNSPACED_BREAK.test(text.slice(-2)) && !SUSPENDED_HYPHEN_TAIL.test(nextLine);
  return isUnspaced ? '' : getWordSeparator(text, nextLine);
}

function reflowRows(rows: Row[], isSoftHyphen: SoftHyphenTest): { text: string; boxes: TextBox[] } {
  let text = '';
  const boxes: TextBox[] = [];
  rows.forEach((row, index) => {
    const nextLine = rows[index + 1]?.text;
    const separator = nextLine ? getLineSeparator(row.text, nextLine) : '';
    const dropsHyphen = nextLine && separator === '' && isSoftHyphen(row.text, nextLine);
    let startOffset = text.length;
    text += dropsHyphen ? row.text.slice(0, -1) : row.text;
    for (const fragment of row.fragments) {
      const endOffset = Math.min(startOffset + fragment.text.length, text.length);
      boxes.push({ ...fragment.box, startOffset, endOffset });
      startOffset = endOffset + 1;
    }
    text += separator;
  });
  return { text, boxes };
}

/** The mean over the recognized characters, or nothing for digital text. */
function getConfidence(rows: Row[]): Pick<LineDraft, 'confidence'> {
  const fragments = rows
    .flatMap((row) => row.fragments)
    .filter(({ confidence }) => confidence !== undefined);
  if (fragments.length === 0) return {};
  const weightedSum = sumValues(fragments, ({ text, confidence = 0 }) => text.length * confidence);
  return {
    confidence: Number((weightedSum / sumValues(fragments, ({ text }) => text.length)).toFixed(2)),
  };
}

/** Joins printed lines into one logical line. A line that is not part of a table has one cell. */
export function composeLine(
  kind: LineKind,
  cells: Row[][],
  isSoftHyphen: SoftHyphenTest,
): LineDraft {
  const reflowedCells = cells.map((rows) => reflowRows(rows, isSoftHyphen));
  const cellTexts = reflowedCells.map((cell) => cell.text);
  const boxes: TextBox[] = [];
  let cellOffset = 0;
  for (const cell of reflowedCells) {
    for (const box of cell.boxes) boxes.push({ ...box, ...shiftSpan(box, cellOffset) });
    cellOffset += cell.text.length + CELL_SEPARATOR.length;
  }
  const isTableLine = kind === 'tableHeader' || kind === 'tableRow';
  const line = isTableLine ? createTableLine(kind, cellTexts) : { kind, text: cellTexts[0] };
  return { ...line, boxes, ...getConfidence(cells.flat()) };
}
