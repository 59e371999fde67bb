import type { Box } from '@/lib/documents/page';
import { getArea } from '@/lib/extraction/layout/boxes';
import { getMaximum, sumValues } from '@/lib/extraction/layout/statistics';
import type { TextRun } from '@/lib/extraction/layout/text-run';

import { AnnotationMode, OPS, type PDFOperatorList, type PDFPageProxy } from './pdfjs';

// A stamp with a five-line disclaimer covers under 4% of a page, and a full page of text over 20%.
const MIN_BODY_TEXT_SHARE = 0.05;
// Behind body text, a larger image is a background or the scan that the text was read from.
const MAX_PASTED_SCAN_PAGE_SHARE = 0.7;
// Beside digital text, a smaller image is a logo or a figure. Alone, it can be a scanned receipt.
const MIN_SCAN_PAGE_SHARE = 0.35;
const MIN_LONE_SCAN_PAGE_SHARE = 0.02;
// Drawing code works in points, millimeters or inches. Only images scale one unit to a larger area.
const MIN_IMAGE_AREA = 80 * 80;
// A glyph outline takes about 60 numbers and a table rule 13, so this is roughly ten glyphs.
const MIN_OUTLINE_NUMBER_COUNT = 600;
const MAX_RULE_NUMBER_COUNT = 20;

const FILL_OPERATORS = new Set<number>([OPS.fill, OPS.eoFill, OPS.fillStroke, OPS.eoFillStroke]);

function getAreaScale(matrix: number[] | null): number {
  const [a, b, c, d] = matrix ?? [1, 0, 0, 1];
  return Math.abs(a * d - b * c);
}

/** `maxImageSize` removes images from the list, but not the transform that positions each one. */
function measureImageArea({ fnArray, argsArray }: PDFOperatorList): number {
  const savedAreaScales: number[] = [];
  let areaScale = 1;
  let imageArea = 0;
  fnArray.forEach((operator, index) => {
    if (operator === OPS.save) {
      savedAreaScales.push(areaScale);
    } else if (operator === OPS.paintFormXObjectBegin) {
      savedAreaScales.push(areaScale);
      areaScale *= getAreaScale(argsArray[index][0]);
    } else if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) {
      areaScale = savedAreaScales.pop() ?? 1;
    } else if (operator === OPS.transform) {
      const factor = getAreaScale(argsArray[index]);
      areaScale *= factor;
      if (factor > 1 && areaScale >= MIN_IMAGE_AREA) imageArea += areaScale;
    }
  });
  return imageArea;
}

/** Counts the coordinates of filled shapes that are more complex than a rectangle. */
function countOutlineNumbers({ fnArray, argsArray }: PDFOperatorList): number {
  return fnArray.reduce((numberCount, operator, index) => {
    if (operator !== OPS.constructPath) return numberCount;
    const [paintOperator, [path]] = argsArray[index];
    const isOutline = FILL_OPERATORS.has(paintOperator) && path?.length > MAX_RULE_NUMBER_COUNT;
    return isOutline ? numberCount + path.length : numberCount;
  }, 0);
}

/** A font that fails to load, for example without its character map, yields no glyphs. */
function hasUndecodableText({ fnArray, argsArray }: PDFOperatorList): boolean {
  return fnArray.some(
    (operator, index) => operator === OPS.showText && argsArray[index][0].length === 0,
  );
}

/** Returns the height of the tallest band without text, as a share of the page height. */
function measureEmptyHeight(boxes: Box[]): number {
  const tops = [0, ...boxes.map((box) => box.y), 1].sort((a, b) => a - b);
  return getMaximum([...tops.keys()].slice(1), (index) => tops[index] - tops[index - 1]);
}

/** True when the page draws something that could be text and that is not among `runs`. */
export async function hasUnreadContent(page: PDFPageProxy, runs: TextRun[]): Promise<boolean> {
  // A diagonal watermark has a large bounding box, but it is not body text.
  const boxes = runs.filter((run) => run.angle % 90 === 0).map((run) => run.box);
  const hasBodyText = sumValues(boxes, getArea) >= MIN_BODY_TEXT_SHARE;
  // The operator list costs more than the text, so a page without room for a scan skips it.
  if (hasBodyText && measureEmptyHeight(boxes) < MIN_SCAN_PAGE_SHARE) return false;

  const operators = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
  const [left, bottom, right, top] = page.view;
  const imageShare = measureImageArea(operators) / ((right - left) * (top - bottom));
  if (hasBodyText) {
    return imageShare >= MIN_SCAN_PAGE_SHARE && imageShare <= MAX_PASTED_SCAN_PAGE_SHARE;
  }
  return (
    imageShare >= (runs.length > 0 ? MIN_SCAN_PAGE_SHARE : MIN_LONE_SCAN_PAGE_SHARE) ||
    countOutlineNumbers(operators) >= MIN_OUTLINE_NUMBER_COUNT ||
    hasUndecodableText(operators)
  );
}
