import { startsWithLowerCase } from '@/lib/text/split-lines';

import { MAX_CHUNK_LENGTH, TARGET_CHUNK_LENGTH, TARGET_OVERLAP_LENGTH, type Chunk } from './chunk';
import { createSegmentReader, type PageText, type Segment } from './segment-reader';

const LOW_OCR_CONFIDENCE = 0.6;
// A shorter line without final punctuation is a label or a list item, not an unfinished sentence.
const MIN_PROSE_LINE_LENGTH = 80;
const SENTENCE_END = /[.!?:。！？]["'”’»)\]]*$/;

/** Splits one document into chunks. It holds only the text of the chunk that is still open. */
export interface Chunker {
  /** Returns the chunks that `page` completes. Pages must be added in order. */
  addPage(page: PageText): Chunk[];
  /** Returns the last chunk, if there is one. */
  finishDocument(): Chunk[];
}

export function createChunker(): Chunker {
  const readSegments = createSegmentReader();
  const completedChunks: Chunk[] = [];
  let openSegments: Segment[] = [];

  function completeChunk(segments: Segment[], carriedSegments: Segment[] = []): void {
    if (segments.length > 0) completedChunks.push(joinSegments(segments));
    openSegments = carriedSegments;
  }

  function breakIfNeeded(previous: Segment, next: Segment): void {
    if (next.pageNumber !== previous.pageNumber) {
      completeChunk(continuesSentence(previous, next) ? [...openSegments, next] : openSegments);
    } else if (previous.line.kind === 'tableRow' && next.line.kind === 'heading') {
      // A chunk has one `heading`, which names the sheet that all of its rows are on.
      completeChunk(openSegments);
    } else if (!hasRoomFor(openSegments, next)) {
      if (previous.line.kind === 'heading' && hasRoomFor([previous], next)) {
        completeChunk(openSegments.slice(0, -1), [previous]);
      } else {
        completeChunk(openSegments, selectOverlap(openSegments, next));
      }
    }
  }

  return {
    addPage(page) {
      for (const segment of readSegments(page)) {
        if (openSegments.length > 0) breakIfNeeded(openSegments[openSegments.length - 1], segment);
        openSegments.push(segment);
      }
      return completedChunks.splice(0);
    },
    finishDocument() {
      completeChunk(openSegments);
      return completedChunks.splice(0);
    },
  };
}

function continuesSentence(previous: Segment, next: Segment): boolean {
  if (previous.line.kind !== 'paragraph' || next.line.kind !== 'paragraph') return false;
  if (SENTENCE_END.test(previous.text)) return false;
  const lineLength = previous.line.endOffset - previous.line.startOffset;
  return lineLength >= MIN_PROSE_LINE_LENGTH || startsWithLowerCase(next.text);
}

/** True when adding `next` brings the chunk closer to the target length. */
function hasRoomFor([first]: Segment[], next: Segment): boolean {
  const length = next.endOffset - first.startOffset;
  return length <= MAX_CHUNK_LENGTH && length - next.text.length / 2 <= TARGET_CHUNK_LENGTH;
}

/** Returns the final segments whose length is closest to the target overlap, which can be none. */
function selectOverlap(segments: Segment[], next: Segment): Segment[] {
  if (next.line.kind === 'heading') return [];
  const { endOffset } = segments[segments.length - 1];
  return segments
    .slice(1)
    .filter(
      (segment) =>
        endOffset - segment.startOffset - segment.text.length / 2 <= TARGET_OVERLAP_LENGTH &&
        hasRoomFor([segment], next),
    );
}

function joinSegments(segments: Segment[]): Chunk {
  const first = segments[0];
  const last = segments[segments.length - 1];
  const followingTexts = segments.slice(1).map((segment) => segment.precedingText + segment.text);
  return {
    startOffset: first.startOffset,
    endOffset: last.endOffset,
    page: first.pageNumber,
    startSec: first.line.startSec ?? null,
    endSec: last.line.endSec ?? null,
    heading: first.heading,
    text: first.text + followingTexts.join(''),
    bodyText: segments.map((segment) => segment.text).join(' '),
    tableHeader: first.tableHeader,
    hasLowConfidence: segments.some(({ line }) => (line.confidence ?? 1) < LOW_OCR_CONFIDENCE),
  };
}
