import { AnnotationMode, OPS, type PDFPageProxy } from './pdfjs';

// Above a logo, and below a receipt scanned onto a full page.
const MIN_IMAGE_PAGE_SHARE = 0.08;
// Drawing code works in points, millimeters or inches. Only images scale one unit to a larger area.
const MIN_IMAGE_AREA = 80 * 80;
// A glyph outline takes about 60 numbers and a table rule 13, so this is roughly ten glyphs.
const MIN_OUTLINE_NUMBER_COUNT = 600;
const MAX_RULE_NUMBER_COUNT = 20;

const FILL_OPERATORS = new Set<number>([OPS.fill, OPS.eoFill, OPS.fillStroke, OPS.eoFillStroke]);

function getAreaScale([a, b, c, d]: number[]): number {
  return Math.abs(a * d - b * c);
}

/**
 * True when the page draws something that could be text and that has no text content: a large
 * image, glyph outlines, or text in a font that pdf.js cannot decode.
 */
export async function hasUnreadContent(page: PDFPageProxy): Promise<boolean> {
  const { fnArray, argsArray } = await page.getOperatorList({
    annotationMode: AnnotationMode.DISABLE,
  });
  const savedAreaScales: number[] = [];
  let areaScale = 1;
  let imageArea = 0;
  let outlineNumberCount = 0;

  for (const [index, operator] of fnArray.entries()) {
    const operands = argsArray[index];
    switch (operator) {
      case OPS.save:
        savedAreaScales.push(areaScale);
        break;
      case OPS.paintFormXObjectBegin:
        savedAreaScales.push(areaScale);
        if (operands[0]) areaScale *= getAreaScale(operands[0]);
        break;
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        areaScale = savedAreaScales.pop() ?? 1;
        break;
      case OPS.transform:
        // `maxImageSize` removes images from the list, but not the transform that positions one.
        areaScale *= getAreaScale(operands);
        if (areaScale >= MIN_IMAGE_AREA && getAreaScale(operands) > 1) imageArea += areaScale;
        break;
      case OPS.constructPath: {
        const [paintOperator, [path]] = operands;
        if (FILL_OPERATORS.has(paintOperator) && path?.length > MAX_RULE_NUMBER_COUNT)
          outlineNumberCount += path.length;
        break;
      }
      case OPS.showText:
        if (operands[0].length === 0) return true;
    }
  }

  const [left, bottom, right, top] = page.view;
  const pageArea = (right - left) * (top - bottom);
  return (
    imageArea >= MIN_IMAGE_PAGE_SHARE * pageArea || outlineNumberCount >= MIN_OUTLINE_NUMBER_COUNT
  );
}
