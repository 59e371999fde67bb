import type { TextSpan } from '@/lib/text/text-span';

/** Separates the cells of a `tableHeader` or `tableRow` line. */
export const CELL_SEPARATOR = ' | ';

/** Fractions of the displayed page, from its top-left corner. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** `runningHeader` covers repeated headers, footers and page numbers, which are not indexed. */
export type LineKind =
  'heading' | 'paragraph' | 'tableHeader' | 'tableRow' | 'code' | 'runningHeader';

/** A logical line: a whole paragraph, heading or table row. It contains no newline. */
export interface Line extends TextSpan {
  kind: LineKind;
  /** Transcripts only. */
  startSec?: number;
  endSec?: number;
  /** OCR only. From 0 to 1. */
  confidence?: number;
}

/** The position of a run of text that is printed on one baseline. */
export interface TextBox extends TextSpan, Box {}

/**
 * An extractor's unit of output: a PDF page, a slide, an image, a transcription window, or a
 * bounded segment of a format that has no pages. Offsets are relative to `text`.
 */
export interface ExtractedPage {
  /** The 1-based page or slide number. Null in formats that have none. */
  pageNumber: number | null;
  /** The lines joined by newlines. */
  text: string;
  lines: Line[];
  /** Empty unless the page is from a PDF or an image. */
  boxes: TextBox[];
  /** Width divided by height as displayed. Null unless the page is from a PDF or an image. */
  aspectRatio: number | null;
}

export interface StoredPage extends ExtractedPage {
  /** The 0-based position in extraction order. */
  pageIndex: number;
  /** The offset of `text` in the document text, which is all pages joined by newlines. */
  startOffset: number;
}
