import type { TimeSlicer } from '@/lib/async/time-slicer';
import type { TextRun } from '@/lib/extraction/layout/text-run';
import { normalizeWhitespace } from '@/lib/extraction/page-builder';

import { createTextRun, type PositionedText } from './create-text-run';
import type { PageViewport, PDFPageProxy, TextItem } from './pdfjs';

// Ligatures, Arabic letter forms, vertical punctuation and radicals that stand for ideographs.
// Normalizing everything would also turn "m²" into "m2" and "1½" into "11⁄2".
const PRESENTATION_FORMS = /[\u2e80-\u2fdf\ufb00-\ufdff\ufe10-\ufe19\ufe30-\ufe48\ufe70-\ufefc]+/g;
// Symbol and Wingdings bullets map to the private use area.
const SYMBOL_BULLET = /^[\ue000-\uf8ff](?=\s|$)/;

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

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

function convertItems({ items, styles }: TextContent, viewport: PageViewport): TextRun[] {
  return items
    .filter((item): item is TextItem => 'str' in item && item.str.trim() !== '')
    .map((item) => createTextRun(positionItem(item, styles[item.fontName]?.vertical), viewport))
    .filter((run) => run.text !== '' && run.fontSize > 0 && Number.isFinite(run.right));
}

/** Reads the text as a stream, whose backpressure also pauses the parser between time slices. */
export async function readTextRuns(
  page: PDFPageProxy,
  viewport: PageViewport,
  slicer: TimeSlicer,
): Promise<TextRun[]> {
  // The normalization in pdf.js also rewrites characters such as the micro sign.
  const stream: ReadableStream<TextContent> = page.streamTextContent({
    disableNormalization: true,
  });
  const reader = stream.getReader();
  // A font's style arrives once, with its first item.
  const styles: TextContent['styles'] = {};
  const runGroups: TextRun[][] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    await slicer.yieldIfDue();
    Object.assign(styles, chunk.value.styles);
    runGroups.push(convertItems({ ...chunk.value, styles }, viewport));
  }
  return runGroups.flat();
}
