import type { Line } from '@/lib/documents/page';
import { splitSentences } from '@/lib/text/split-sentences';
import { shiftSpan, sliceSpan, trimSpan, type TextSpan } from '@/lib/text/text-span';

import { TARGET_CHUNK_LENGTH, TARGET_OVERLAP_LENGTH } from './chunk';

const LOW_SURROGATE = /[\udc00-\udfff]/;

/**
 * Returns the parts of `line` that a chunk boundary must not cut, relative to `pageText`: a table
 * row, a heading, a line of code or each sentence of a paragraph.
 */
export function splitIntoUnits(pageText: string, line: Line): TextSpan[] {
  const lineText = sliceSpan(pageText, line);
  if (line.kind === 'runningHeader' || lineText.trim() === '') return [];
  if (line.kind === 'tableHeader' || line.kind === 'tableRow') return [line];
  if (line.kind !== 'paragraph') return splitOversizedSpan(pageText, line);
  return splitSentences(lineText).flatMap((sentence) =>
    splitOversizedSpan(pageText, shiftSpan(sentence, line.startOffset)),
  );
}

/** Cuts a span that is longer than a chunk into pieces that are short enough to be an overlap. */
function splitOversizedSpan(text: string, span: TextSpan): TextSpan[] {
  if (span.endOffset - span.startOffset <= TARGET_CHUNK_LENGTH) return [span];

  const pieces: TextSpan[] = [];
  for (let { startOffset } = span; startOffset < span.endOffset;) {
    const endOffset = findPieceEnd(text, { startOffset, endOffset: span.endOffset });
    const piece = trimSpan(text, { startOffset, endOffset });
    if (piece.startOffset < piece.endOffset) pieces.push(piece);
    startOffset = endOffset;
  }
  return pieces;
}

/** Prefers to end after a space, and never ends inside a surrogate pair. */
function findPieceEnd(text: string, remainder: TextSpan): number {
  const maxEndOffset = remainder.startOffset + TARGET_OVERLAP_LENGTH;
  if (maxEndOffset >= remainder.endOffset) return remainder.endOffset;
  const spaceIndex = text.slice(remainder.startOffset, maxEndOffset).lastIndexOf(' ');
  if (spaceIndex >= 0) return remainder.startOffset + spaceIndex + 1;
  return LOW_SURROGATE.test(text[maxEndOffset]) ? maxEndOffset - 1 : maxEndOffset;
}
