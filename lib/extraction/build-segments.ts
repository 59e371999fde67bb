import type { ExtractionStep } from './extractor';
import { buildPage, type LineDraft } from './page-builder';

/** Keeps the cost of storing, chunking and rendering one segment within a time slice. */
export const MAX_SEGMENT_LENGTH = 16_000;
// A table row stays whole even if it exceeds a segment. Past this length it is not tabular data.
const MAX_TABLE_LINE_LENGTH = 200_000;
const MAX_REPEATED_HEADER_LENGTH = MAX_SEGMENT_LENGTH / 4;

/** The lines that a parser produced from one bounded portion of its input. */
export interface LineBatch {
  lines: LineDraft[];
  /** The share of the file that has been read, from 0 to 1. */
  progress: number;
}

/** Returns the end of the last sentence or word in the second half of `text`, if there is one. */
export function findSplitOffset(text: string): number {
  for (const boundary of ['. ', '。', ' ']) {
    const offset = text.lastIndexOf(boundary);
    if (offset > text.length / 2) return offset + boundary.length;
  }
  const endsInsideSurrogatePair = /[\ud800-\udbff]/.test(text.slice(-1));
  return endsInsideSurrogatePair ? text.length - 1 : text.length;
}

function splitOversizedLine(line: LineDraft): LineDraft[] {
  const isTableLine = line.kind === 'tableRow' || line.kind === 'tableHeader';
  const maxLength = isTableLine ? MAX_TABLE_LINE_LENGTH : MAX_SEGMENT_LENGTH;
  if (line.text.length <= maxLength) return [line];

  const parts: LineDraft[] = [];
  for (let offset = 0; offset < line.text.length;) {
    const window = line.text.slice(offset, offset + maxLength);
    const partLength = window.length < maxLength ? window.length : findSplitOffset(window);
    parts.push({ kind: line.kind, text: window.slice(0, partLength).trimEnd() });
    offset += partLength;
  }
  return parts;
}

/**
 * Packs the lines of a format that has no pages into segments. A table that continues in the next
 * segment repeats its header there, so that each segment can be read alone.
 */
export async function* buildSegments(
  batches: AsyncIterable<LineBatch>,
): AsyncGenerator<ExtractionStep> {
  let segmentLines: LineDraft[] = [];
  let segmentLength = 0;
  let tableHeader: LineDraft | null = null;

  for await (const { lines, progress } of batches) {
    for (const line of lines.flatMap(splitOversizedLine)) {
      if (line.kind !== 'tableRow') {
        const isRepeatable = line.text.length <= MAX_REPEATED_HEADER_LENGTH;
        tableHeader = line.kind === 'tableHeader' && isRepeatable ? line : null;
      }
      if (segmentLength > 0 && segmentLength + line.text.length > MAX_SEGMENT_LENGTH) {
        yield { page: buildPage(segmentLines), progress };
        segmentLines = line.kind === 'tableRow' && tableHeader ? [tableHeader] : [];
        segmentLength = segmentLines.reduce((sum, { text }) => sum + text.length + 1, 0);
      }
      segmentLines.push(line);
      segmentLength += line.text.length + 1;
    }
  }
  yield { page: buildPage(segmentLines), progress: 1 };
}
