import type { Box } from '@/lib/documents/page';

/** A position along and across the writing direction, in a unit that one page shares. */
export interface Extent {
  left: number;
  right: number;
  centerY: number;
  /** The length of one em. Layout thresholds are multiples of it. */
  fontSize: number;
}

/** Text on one baseline: a pdf.js text item, a form value or an OCR line. */
export interface TextRun extends Extent {
  /** Trimmed and in logical order. */
  text: string;
  /** Clockwise degrees by which the run's coordinates are rotated on the displayed page. */
  angle: number;
  /** Identifies a font within a page. Empty for OCR lines and form values. */
  fontName: string;
  box: Box;
  /** OCR only. */
  confidence?: number;
}

/** The displayed size, in the unit of the page's runs. */
export interface PageSize {
  width: number;
  height: number;
}

/** The input of layout analysis. */
export interface PageContent extends PageSize {
  runs: TextRun[];
}

export function getWidthEm(extent: Extent): number {
  return (extent.right - extent.left) / extent.fontSize;
}

/** Negative when the two overlap. */
export function getGapEm(previous: Extent, next: Extent): number {
  return (next.left - previous.right) / Math.max(previous.fontSize, next.fontSize);
}

/** The distance between the centers of two lines. */
export function getPitchEm(upper: Extent, lower: Extent): number {
  return (2 * (lower.centerY - upper.centerY)) / (upper.fontSize + lower.fontSize);
}
