import type { Box } from '@/lib/documents/page';
import { getQuantile, getShare } from '@/lib/extraction/layout/statistics';
import type { PageSize } from '@/lib/extraction/layout/text-run';
import type { RecognizedLine } from '@/lib/services/text-recognizer';

import { countAlignedPairs } from './estimate-skew';

// An upright line of this many characters is always wider than it is tall.
const MIN_TEXT_LENGTH = 4;
// Indented lines still count as aligned, so that justified text differs only by its short last lines.
const MAX_INDENT_EM = 4;

/** Clockwise degrees. */
export type TextAngle = 0 | 90 | 270;

/** Detects a page that was scanned sideways. Its lines start at the edge where more of them align. */
export function detectTextAngle(lines: RecognizedLine[], page: PageSize): TextAngle {
  const boxes = lines
    .filter(({ text }) => text.length >= MIN_TEXT_LENGTH)
    .map(({ box }) => toUprightBox(box, page, 0));
  if (getShare(boxes, (box) => box.height > box.width) <= 0.5) return 0;

  const binWidth =
    MAX_INDENT_EM *
    getQuantile(
      boxes.map((box) => box.width),
      0.5,
    );
  const alignedTopCount = countAlignedPairs(
    boxes.map((box) => box.y),
    binWidth,
  );
  const alignedBottomCount = countAlignedPairs(
    boxes.map((box) => box.y + box.height),
    binWidth,
  );
  return alignedTopCount >= alignedBottomCount ? 90 : 270;
}

/** Converts page fractions to page units, along and across text that is rotated by `angle`. */
export function toUprightBox(box: Box, page: PageSize, angle: TextAngle): Box {
  const [x, width] = [box.x * page.width, box.width * page.width];
  const [y, height] = [box.y * page.height, box.height * page.height];
  if (angle === 90) return { x: y, y: -x - width, width: height, height: width };
  if (angle === 270) return { x: -y - height, y: x, width: height, height: width };
  return { x, y, width, height };
}
