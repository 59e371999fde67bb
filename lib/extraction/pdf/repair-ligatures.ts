import type { TextRun } from '@/lib/extraction/layout/text-run';
import { hasRightToLeftLetter } from '@/lib/extraction/layout/writing-systems';
import { splitWhere } from '@/lib/extraction/layout/split-where';

import { AnnotationMode, OPS, type PDFPageProxy } from './pdfjs';

const ARABIC_WORDS = /[\u0620-\u065f\u066e-\u06d3]+/g;

/** A `showText` operand is a glyph or a kerning distance. */
type TextOperand = { unicode: string } | number;

/** Returns the glyphs of each right-to-left word, in reading order. */
function listGlyphWords(operands: TextOperand[]): string[][] {
  const glyphs = operands.flatMap((operand) =>
    typeof operand === 'number' ? [] : operand.unicode,
  );
  return splitWhere(
    glyphs.reverse(),
    (previous, glyph) => !hasRightToLeftLetter(previous) || !hasRightToLeftLetter(glyph),
  );
}

/**
 * pdf.js reverses right-to-left text by character, which also reverses the letters inside a ligature
 * such as lam-alef. The operator list still has the glyph boundaries that give the right spelling.
 */
export async function repairLigatures(page: PDFPageProxy, runs: TextRun[]): Promise<TextRun[]> {
  if (!runs.some((run) => hasRightToLeftLetter(run.text))) return runs;
  const { fnArray, argsArray } = await page.getOperatorList({
    annotationMode: AnnotationMode.DISABLE,
  });
  const words = fnArray.flatMap((operator, index) =>
    operator === OPS.showText ? listGlyphWords(argsArray[index][0]) : [],
  );
  const spellings = new Map(
    words.map((glyphs) => [
      glyphs.map((glyph) => [...glyph].reverse().join('')).join(''),
      glyphs.join(''),
    ]),
  );
  return runs.map((run) => ({
    ...run,
    text: run.text.replace(ARABIC_WORDS, (word) => spellings.get(word) ?? word),
  }));
}
