import { findLargest } from '@/lib/extraction/layout/statistics';
import type { TextRun } from '@/lib/extraction/layout/text-run';
import { normalizeWhitespace } from '@/lib/extraction/page-builder';

import type { PageViewport, PDFPageProxy } from './pdfjs';

// Fields often declare an automatic font size, so their text is positioned with typical metrics.
const FIELD_FONT_SIZE = 10;
const CHARACTER_WIDTH_EM = 0.55;
const MAX_SINGLE_LINE_HEIGHT_EM = 3;

/** The properties of pdf.js's untyped annotation data that hold entered text. */
interface Annotation {
  subtype: string;
  rect: number[];
  hidden?: boolean;
  password?: boolean;
  checkBox?: boolean;
  radioButton?: boolean;
  fieldType?: string;
  fieldValue?: string | string[] | null;
  exportValue?: string;
  buttonValue?: string;
  options?: { exportValue: string; displayValue: string }[];
  contentsObj?: { str: string };
}

function getEnteredText(annotation: Annotation): string {
  const { fieldType, fieldValue, options } = annotation;
  if (annotation.hidden || annotation.password) return '';
  if (annotation.subtype === 'FreeText') return annotation.contentsObj?.str ?? '';
  if (annotation.checkBox || annotation.radioButton) {
    const checkedValue = annotation.checkBox ? annotation.exportValue : annotation.buttonValue;
    return fieldValue && fieldValue !== 'Off' && fieldValue === (checkedValue ?? fieldValue)
      ? '[x]'
      : '[ ]';
  }
  if (fieldType !== 'Tx' && fieldType !== 'Ch') return '';
  return [fieldValue ?? []]
    .flat()
    .map((value) => options?.find((option) => option.exportValue === value)?.displayValue ?? value)
    .join(', ');
}

function createAnnotationRun(text: string, rect: number[], viewport: PageViewport): TextRun {
  const [x1, y1] = viewport.convertToViewportPoint(rect[0], rect[1]);
  const [x2, y2] = viewport.convertToViewportPoint(rect[2], rect[3]);
  const [left, top, width, height] = [
    Math.min(x1, x2),
    Math.min(y1, y2),
    Math.abs(x2 - x1),
    Math.abs(y2 - y1),
  ];
  const isSingleLine = height <= MAX_SINGLE_LINE_HEIGHT_EM * FIELD_FONT_SIZE;
  return {
    text,
    left,
    right: left + Math.min(width, text.length * CHARACTER_WIDTH_EM * FIELD_FONT_SIZE),
    centerY: top + (isSingleLine ? height : FIELD_FONT_SIZE) / 2,
    fontSize: FIELD_FONT_SIZE,
    angle: 0,
    fontName: '',
    box: {
      x: left / viewport.width,
      y: top / viewport.height,
      width: width / viewport.width,
      height: height / viewport.height,
    },
  };
}

/** A field is rarely centered on its label's baseline, so it adopts the nearest text's line. */
function alignWithLabel(run: TextRun, pageRuns: TextRun[]): TextRun {
  const labels = pageRuns.filter(
    (label) => label.angle === 0 && Math.abs(label.centerY - run.centerY) < FIELD_FONT_SIZE,
  );
  if (labels.length === 0) return run;
  const { centerY, fontSize } = findLargest(
    labels,
    (label) => -Math.abs(label.centerY - run.centerY),
  );
  return { ...run, centerY, fontSize };
}

/** Reads filled form fields and typed-on text, which are not part of a page's text content. */
export async function readAnnotationRuns(
  page: PDFPageProxy,
  viewport: PageViewport,
  pageRuns: TextRun[],
): Promise<TextRun[]> {
  const annotations: Annotation[] = await page.getAnnotations();
  return annotations.flatMap((annotation) => {
    const text = normalizeWhitespace(getEnteredText(annotation));
    return text === ''
      ? []
      : alignWithLabel(createAnnotationRun(text, annotation.rect, viewport), pageRuns);
  });
}
