import type { TimeSlicer } from '@/lib/async/time-slicer';

import { createTextBlock, type Block, type TextBlock } from './block';
import { findTables } from './find-tables';
import { groupIntoParagraphs, hasSameFontSize } from './group-into-paragraphs';
import { layOutTable } from './lay-out-table';
import { isProseWidth, type Row } from './row';
import { splitIntoRegions } from './split-into-regions';
import { sumValues } from './statistics';
import {
  endsSentence,
  startsInLowerCase,
  startsWithBullet,
  startsWithEnumerator,
} from './text-patterns';

// A ragged line that wraps still fills this much of its column.
const MIN_FULL_LINE_SHARE = 0.85;
// The analysis is superlinear. A full-page table has about 1,500 fragments; a map can have 50,000.
const MAX_ANALYZED_FRAGMENT_COUNT = 6000;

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

async function layOutRegion(regionRows: Row[], slicer: TimeSlicer): Promise<Block[]> {
  const blocks: Block[] = [];
  for (const { isTable, rows } of findTables(regionRows)) {
    await slicer.yieldIfDue();
    if (isTable) blocks.push(...(await layOutTable(rows, slicer)));
    else blocks.push(...groupIntoParagraphs(rows).map(createTextBlock));
  }
  return blocks;
}

/** Returns the paragraphs and table rows of one layer in reading order. */
export async function layOutBlocks(rows: Row[], slicer: TimeSlicer): Promise<Block[]> {
  if (sumValues(rows, (row) => row.fragments.length) > MAX_ANALYZED_FRAGMENT_COUNT) {
    return rows.map((row) => createTextBlock([row]));
  }
  const blocks: Block[] = [];
  for (const region of await splitIntoRegions(rows, slicer)) {
    appendRegion(blocks, await layOutRegion(region, slicer));
  }
  return blocks;
}
