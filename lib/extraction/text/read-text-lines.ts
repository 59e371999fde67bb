import { findSplitOffset, MAX_SEGMENT_LENGTH } from '@/lib/extraction/build-segments';
import type { SourceFile } from '@/lib/extraction/source-file';

import { readText } from './read-text';

const LINE_TERMINATOR = /\r\n|[\n\r\f\u2028\u2029]/;

interface TextLineChunk {
  textLines: string[];
  progress: number;
}

/** Streams the file as lines without their terminators. Splits a line that exceeds a segment. */
export async function* readTextLines(file: SourceFile): AsyncGenerator<TextLineChunk> {
  let partialLine = '';
  let isAfterCarriageReturn = false;
  for await (const { text, progress } of readText(file)) {
    const continuesTerminator = isAfterCarriageReturn && text.startsWith('\n');
    const textLines = text.slice(continuesTerminator ? 1 : 0).split(LINE_TERMINATOR);
    isAfterCarriageReturn = text.endsWith('\r');
    textLines[0] = partialLine + textLines[0];
    partialLine = textLines.pop() ?? '';
    if (partialLine.length > MAX_SEGMENT_LENGTH) {
      const splitOffset = findSplitOffset(partialLine.slice(0, MAX_SEGMENT_LENGTH));
      textLines.push(partialLine.slice(0, splitOffset));
      partialLine = partialLine.slice(splitOffset);
    }
    yield { textLines, progress };
  }
  if (partialLine !== '') yield { textLines: [partialLine], progress: 1 };
}
