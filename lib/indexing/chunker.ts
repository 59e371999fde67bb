import { startsWithLowerCase } from '@/lib/text/split-lines';

import { MAX_CHUNK_LENGTH, TARGET_CHUNK_LENGTH, TARGET_OVERLAP_LENGTH, type Chunk } from './chunk';
import { createTextUnitReader, type PageText, type TextUnit } from './text-unit-reader';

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
  const readUnits = createTextUnitReader();
  const completedChunks: Chunk[] = [];
  let openUnits: TextUnit[] = [];

  function completeChunk(units: TextUnit[], carriedUnits: TextUnit[] = []): void {
    if (units.length > 0) completedChunks.push(joinUnits(units));
    openUnits = carriedUnits;
  }

  function completeChunkAtBoundary(previous: TextUnit, next: TextUnit): void {
    if (next.pageNumber !== previous.pageNumber) {
      completeChunk(continuesSentence(previous, next) ? [...openUnits, next] : openUnits);
    } else if (previous.line.kind === 'tableRow' && next.line.kind === 'heading') {
      // A chunk has one `heading`, which names the sheet that all of its rows are on.
      completeChunk(openUnits);
    } else if (!canAppendUnit(openUnits, next)) {
      if (previous.line.kind === 'heading' && canAppendUnit([previous], next)) {
        completeChunk(openUnits.slice(0, -1), [previous]);
      } else {
        completeChunk(openUnits, selectOverlap(openUnits, next));
      }
    }
  }

  return {
    addPage(page) {
      for (const unit of readUnits(page)) {
        if (openUnits.length > 0) completeChunkAtBoundary(openUnits[openUnits.length - 1], unit);
        openUnits.push(unit);
      }
      return completedChunks.splice(0);
    },
    finishDocument() {
      completeChunk(openUnits);
      return completedChunks.splice(0);
    },
  };
}

function continuesSentence(previous: TextUnit, next: TextUnit): boolean {
  if (previous.line.kind !== 'paragraph' || next.line.kind !== 'paragraph') return false;
  if (SENTENCE_END.test(previous.text)) return false;
  const lineLength = previous.line.endOffset - previous.line.startOffset;
  return lineLength >= MIN_PROSE_LINE_LENGTH || startsWithLowerCase(next.text);
}

/** True when adding `next` brings the chunk closer to the target length. */
function canAppendUnit([first]: TextUnit[], next: TextUnit): boolean {
  const length = next.endOffset - first.startOffset;
  return length <= MAX_CHUNK_LENGTH && length - next.text.length / 2 <= TARGET_CHUNK_LENGTH;
}

/** Returns the final units whose length is closest to the target overlap, which can be none. */
function selectOverlap(units: TextUnit[], next: TextUnit): TextUnit[] {
  if (next.line.kind === 'heading') return [];
  const { endOffset } = units[units.length - 1];
  return units
    .slice(1)
    .filter(
      (unit) =>
        endOffset - unit.startOffset - unit.text.length / 2 <= TARGET_OVERLAP_LENGTH &&
        canAppendUnit([unit], next),
    );
}

function joinUnits(units: TextUnit[]): Chunk {
  const first = units[0];
  const last = units[units.length - 1];
  const followingTexts = units.slice(1).map((unit) => unit.precedingText + unit.text);
  return {
    startOffset: first.startOffset,
    endOffset: last.endOffset,
    page: first.pageNumber,
    startSec: first.line.startSec ?? null,
    endSec: last.line.endSec ?? null,
    heading: first.heading,
    text: first.text + followingTexts.join(''),
    bodyText: units.map((unit) => unit.text).join(' '),
    tableHeader: first.tableHeader,
    hasLowConfidence: units.some(({ line }) => (line.confidence ?? 1) < LOW_OCR_CONFIDENCE),
  };
}
