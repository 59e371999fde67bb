import type { Row } from './row';
import { findLargest, sumValues } from './statistics';
import {
  startsInLowerCase,
  startsWithBullet,
  startsWithEnumerator,
  startsWithLabel,
} from './text-patterns';

const MIN_HEADING_SIZE_RATIO = 1.15;
// Bold headings are often set slightly smaller than the body.
const MIN_STYLED_HEADING_SIZE_RATIO = 0.88;
const MAX_HEADING_LENGTH = 140;
const MAX_STYLED_HEADING_LENGTH = 80;
const WORD = /[A-Za-z\u00c0-\u1fff\u3040-\ud7af]{2}/;
const CLAUSE_END = /[.,;。，]["”)]?$/;
const AMOUNT = /[$€£¥] ?\d|\d ?[%€]/;

type BodyStyle = Pick<Row, 'fontName' | 'fontSize'>;

/** Returns the style that has the most characters. `rows` must not be empty. */
export function findBodyStyle(rows: Row[]): BodyStyle {
  const getStyleKey = (row: Row): string => `${row.fontName} ${row.fontSize.toPrecision(2)}`;
  const lengthByStyle = new Map<string, number>();
  for (const row of rows) {
    const styleKey = getStyleKey(row);
    lengthByStyle.set(styleKey, (lengthByStyle.get(styleKey) ?? 0) + row.text.length);
  }
  return findLargest(rows, (row) => lengthByStyle.get(getStyleKey(row)) ?? 0);
}

/** A heading is a short phrase that is larger than the body, in another font, or numbered capitals. */
export function isHeading(rows: Row[], body: BodyStyle): boolean {
  if (sumValues(rows, (row) => row.text.length) > MAX_HEADING_LENGTH) return false;
  const text = rows.map((row) => row.text).join(' ');
  if (!WORD.test(text) || CLAUSE_END.test(text) || AMOUNT.test(text) || startsWithBullet(text))
    return false;

  const sizeRatio = rows[0].fontSize / body.fontSize;
  if (sizeRatio >= MIN_HEADING_SIZE_RATIO) return true;
  if (sizeRatio < MIN_STYLED_HEADING_SIZE_RATIO || text.length > MAX_STYLED_HEADING_LENGTH)
    return false;
  if (startsInLowerCase(text) || startsWithLabel(text)) return false;

  const hasOwnFont = rows.every((row) => row.hasUniformFont && row.fontName !== body.fontName);
  return (
    hasOwnFont ||
    (startsWithEnumerator(text) && text === text.toUpperCase() && text !== text.toLowerCase())
  );
}
