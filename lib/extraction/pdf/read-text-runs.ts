import type { TextRun } from '@/lib/extraction/layout/text-run';
import { normalizeWhitespace } from '@/lib/extraction/page-builder';

import { createTextRun, type PositionedText } from './create-text-run';
import type { PageViewport, PDFPageProxy, TextItem } from './pdfjs';

// Ligatures, Arabic letter forms and the CJK radicals that fonts substitute for ideographs.
// Normalizing everything would also turn "m²" into "m2" and "1½" into "11⁄2".
const PRESENTATION_FORMS = /[\u2e80-\u2fdf\ufb00-\ufdff\ufe70-\ufefc]+/g;
// Symbol and Wingdings bullets map to the private use area.
const SYMBOL_BULLET = /^[\ue000-\uf8ff](?=\s|$)/;

function normalizeText(text: string): string {
  return normalizeWhitespace(
    text
      .replace(PRESENTATION_FORMS, (forms) => forms.normalize('NFKC'))
      .replace(SYMBOL_BULLET, '•'),
  );
}

function positionItem(item: TextItem, isVertical: boolean): PositionedText {
  const text = normalizeText(item.str);
  const { transform, fontName } = item;
  if (!isVertical) return { text, fontName, transform, width: item.width };

  // Vertical CJK text lays out like horizontal text that is rotated clockwise by 90 degrees.
  const [a, b, c, d, x, y] = transform;
  return { text, fontName, transform: [-c, -d, a, b, x - a / 3, y - b / 3], width: item.height };
}

export async function readTextRuns(page: PDFPageProxy, viewport: PageViewport): Promise<TextRun[]> {
  // The normalization in pdf.js also rewrites characters such as the micro sign.
  const { items, styles } = await page.getTextContent({ disableNormalization: true });
  return items
    .filter((item): item is TextItem => 'str' in item && item.str.trim() !== '')
    .map((item) => createTextRun(positionItem(item, styles[item.fontName]?.vertical), viewport))
    .filter((run) => run.text !== '' && run.fontSize > 0 && Number.isFinite(run.right));
}
