import type { TimeSlicer } from '@/lib/async/time-slicer';
import type { LineDraft } from '@/lib/extraction/page-builder';

import type { Block } from './block';
import { composeLine } from './compose-line';
import { findBodyStyle, isHeading } from './headings';
import { createSoftHyphenTest } from './hyphenation';
import { layOutBlocks } from './lay-out-blocks';
import { isProseWidth, type Row } from './row';
import { splitRunningRows, type PageContext } from './running-headers';

/** Returns a page's logical lines in reading order. Text at other angles follows the main text. */
export async function layOutPage(
  layers: Row[][],
  context: PageContext,
  slicer: TimeSlicer,
): Promise<LineDraft[]> {
  if (layers.length === 0) return [];
  const [mainRows, ...rotatedLayers] = layers;
  const bodyStyle = findBodyStyle(mainRows);
  const nearbyRows = mainRows.concat(context.neighbors.flatMap((neighbor) => neighbor.rows));
  const proseFragments = nearbyRows.flatMap((row) => row.fragments.filter(isProseWidth));
  const isSoftHyphen = createSoftHyphenTest(proseFragments.map(({ text }) => text));
  const { headerRows, bodyRows, footerRows } = splitRunningRows(
    mainRows,
    bodyStyle.fontSize,
    context,
  );

  function composeRunningLine(row: Row): LineDraft {
    return composeLine('runningHeader', [[row]], isSoftHyphen);
  }

  function composeBlock(block: Block, canBeHeading: boolean): LineDraft {
    if (block.kind !== 'text') return composeLine(block.kind, block.cells, isSoftHyphen);
    const kind = canBeHeading && isHeading(block.rows, bodyStyle) ? 'heading' : 'paragraph';
    return composeLine(kind, [block.rows], isSoftHyphen);
  }

  const lines = headerRows.map(composeRunningLine);
  for (const rows of [bodyRows, ...rotatedLayers]) {
    for (const block of await layOutBlocks(rows, slicer)) {
      await slicer.yieldIfDue();
      lines.push(composeBlock(block, rows === bodyRows));
    }
  }
  return lines.concat(footerRows.map(composeRunningLine));
}
