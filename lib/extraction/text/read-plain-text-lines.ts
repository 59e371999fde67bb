import type { LineBatch } from '@/lib/extraction/build-segments';
import { createLine, type LineDraft } from '@/lib/extraction/page-builder';
import type { SourceFile } from '@/lib/extraction/source-file';
import { createTableLines } from '@/lib/extraction/tables/table-builder';

import { isListItem, joinWrappedLines } from './join-wrapped-lines';
import { readTextLines } from './read-text-lines';

// Bounds the work per block in a file that has no blank lines.
const MAX_BLOCK_LENGTH = 16_000;
const MAX_HEADING_LENGTH = 80;
const MIN_TABLE_ROW_COUNT = 3;

const HORIZONTAL_RULE = /^[-=_*~+|][-=_*~+|: ]{2,}$/;
const HEADING_UNDERLINE = /^(={3,}|-{3,})$/;
const UPPER_CASE_HEADING = /^(\d+(\.\d+)*\.? )?[A-ZÀ-Þ][A-ZÀ-Þ ,&'’/-]{3,}$/;
const COLUMN_SEPARATORS = [/\t/, /\|/, / {2,}/];
const OUTER_PIPES = /^\||\|$/g;

/** Returns the cells of a block whose lines all have the same number of columns, or null. */
function splitColumns(lines: string[]): string[][] | null {
  if (lines.length < MIN_TABLE_ROW_COUNT || lines.some(isListItem)) return null;
  for (const separator of COLUMN_SEPARATORS) {
    if (!separator.test(lines[0])) continue;
    const rows = lines.map((line) => line.replace(OUTER_PIPES, '').split(separator));
    if (rows.every((row) => row.length > 1 && row.length === rows[0].length)) return rows;
  }
  return null;
}

function convertBody(lines: string[]): LineDraft[] {
  const textLines = lines.filter((line) => !HORIZONTAL_RULE.test(line));
  const rows = splitColumns(textLines);
  if (rows) return createTableLines(rows);
  return joinWrappedLines(textLines).map((text) => createLine('paragraph', text));
}

function startsWithHeading([firstLine, secondLine]: string[]): boolean {
  if (secondLine === undefined || firstLine.length > MAX_HEADING_LENGTH) return false;
  if (COLUMN_SEPARATORS.some((separator) => separator.test(firstLine))) return false;
  if (HEADING_UNDERLINE.test(secondLine)) return !HORIZONTAL_RULE.test(firstLine);
  return UPPER_CASE_HEADING.test(firstLine) && secondLine !== secondLine.toUpperCase();
}

/** `lines` are the trimmed lines between two blank lines. */
function convertBlock(lines: string[]): LineDraft[] {
  if (!startsWithHeading(lines)) return convertBody(lines);
  return [createLine('heading', lines[0]), ...convertBody(lines.slice(1))];
}

export async function* readPlainTextLines(file: SourceFile): AsyncGenerator<LineBatch> {
  let block: string[] = [];
  let blockLength = 0;
  for await (const { textLines, progress } of readTextLines(file)) {
    const completeBlocks: string[][] = [];
    for (const textLine of textLines) {
      const line = textLine.trim();
      if (line !== '') block.push(line);
      blockLength += line.length;
      if (line === '' || blockLength > MAX_BLOCK_LENGTH) {
        if (block.length > 0) completeBlocks.push(block);
        block = [];
        blockLength = 0;
      }
    }
    yield { lines: completeBlocks.flatMap(convertBlock), progress };
  }
  yield { lines: convertBlock(block), progress: 1 };
}
