import type { TimeSlicer } from '@/lib/async/time-slicer';

import { createTextBlock, type Block, type TextBlock } from './block';
import { findColumnSplit } from './find-column-split';
import { findTables } from './find-tables';
import { groupIntoParagraphs, hasSameFontSize } from './group-into-paragraphs';
import { layOutTable } from './lay-out-table';
import { isProseWidth, type Row } from './row';
import {
  endsSentence,
  startsInLowerCase,
  startsWithBullet,
  startsWithEnumerator,
} from './text-patterns';

// A ragged line that wraps still fills this much of its column.
const MIN_FULL_LINE_SHARE = 0.85;

/** Returns the page's single-column regions in reading order. */
async function splitIntoRegions(rows: Row[], slicer: TimeSlicer): Promise<Row[][]> {
  const regions: Row[][] = [];
  const pendingRegions = [rows];
  for (let region = pendingRegions.pop(); region; region = pendingRegions.pop()) {
    await slicer.yieldIfDue();
    const parts = findColumnSplit(region);
    if (parts) pendingRegions.push(...parts.reverse());
    else regions.push(region);
  }
  return regions;
}

function continuesParagraph({ rows }: TextBlock, nextRow: Row): boolean {
  const lastRow = rows[rows.length - 1];
  if (endsSentence(lastRow.text) || !isProseWidth(lastRow)) return false;
  if (startsWithBullet(nextRow.text) || startsWithEnumerator(nextRow.text)) return false;
  if (startsInLowerCase(nextRow.text)) return true;
  const isFullLine =
    rows.length > 1 &&
    lastRow.right - lastRow.left >= MIN_FULL_LINE_SHARE * (rows[0].right - rows[0].left);
  return isFullLine && nextRow.left > lastRow.right && nextRow.fontName === lastRow.fontName;
}

/** Appends a region's blocks, and joins a paragraph that runs on from the previous column. */
function appendRegion(blocks: Block[], regionBlocks: Block[]): void {
  const [first] = regionBlocks;
  if (first?.kind === 'text') {
    // Footnotes in a smaller font can lie between the two halves.
    const open = blocks.findLast(
      (block) => block.kind !== 'text' || hasSameFontSize(block.rows[0], first.rows[0]),
    );
    if (open?.kind === 'text' && continuesParagraph(open, first.rows[0])) {
      open.rows.push(...first.rows);
      regionBlocks.shift();
    }
  }
  blocks.push(...regionBlocks);
}

/** Returns the paragraphs and table rows of one layer in reading order. */
export async function layOutBlocks(rows: Row[], slicer: TimeSlicer): Promise<Block[]> {
  const blocks: Block[] = [];
  for (const region of await splitIntoRegions(rows, slicer)) {
    await slicer.yieldIfDue();
    const regionBlocks = findTables(region).flatMap((section) =>
      section.isTable
        ? layOutTable(section.rows)
        : groupIntoParagraphs(section.rows).map(createTextBlock),
    );
    appendRegion(blocks, regionBlocks);
  }
  return blocks;
}
