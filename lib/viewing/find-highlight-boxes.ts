import type { Box, StoredPage, TextBox } from '@/lib/documents/page';
import { intersectSpans, shiftSpan, sliceSpan, type TextSpan } from '@/lib/text/text-span';

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF]/;

// Advance widths in em, typical of proportional Latin fonts.
const CHARACTER_WIDTHS = [
  { pattern: /[ijlftrI.,:;'’!|() -]/, width: 0.29 },
  { pattern: /[mwA-Z%&@]/, width: 0.72 },
  { pattern: /[\u2E80-\uFFEF]/, width: 1 },
];
const DEFAULT_CHARACTER_WIDTH = 0.5;

/** Returns the areas of `page` on which `span` (in document offsets) is printed. */
export function findHighlightBoxes(page: StoredPage, span: TextSpan | null): Box[] {
  if (!span) return [];
  const pageSpan = shiftSpan(span, -page.startOffset);
  return page.boxes.flatMap((box) => {
    const overlap = intersectSpans(box, pageSpan);
    return overlap ? [trimBox(page, box, overlap)] : [];
  });
}

/** Narrows a run to `overlap`. Sideways and right-to-left runs are kept whole. */
function trimBox(page: StoredPage, box: TextBox, overlap: TextSpan): Box {
  const { x, y, width, height } = box;
  const runText = sliceSpan(page.text, box);
  const isSideways = width * (page.aspectRatio ?? 1) < height;
  if (isSideways || RIGHT_TO_LEFT_LETTER.test(runText)) return { x, y, width, height };

  const scale = width / estimateTextWidth(runText);
  const leadingWidth = estimateTextWidth(page.text.slice(box.startOffset, overlap.startOffset));
  const overlapWidth = estimateTextWidth(sliceSpan(page.text, overlap));
  return { x: x + leadingWidth * scale, y, width: overlapWidth * scale, height };
}

function estimateTextWidth(text: string): number {
  let totalWidth = 0;
  for (const character of text) {
    totalWidth +=
      CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.width ??
      DEFAULT_CHARACTER_WIDTH;
  }
  return totalWidth;
}
