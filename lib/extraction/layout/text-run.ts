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
  /** Identifies a font within a page. Empty for OCR. */
  fontName: string;
  box: Box;
  /** OCR only. */
  confidence?: number;
}

/** The input of layout analysis. */
export interface PageContent {
  runs: TextRun[];
  /** The displayed size, in the unit of the runs. */
  width: number;
  height: number;
}
