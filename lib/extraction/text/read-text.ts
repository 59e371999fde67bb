import { isomorphicDecode, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

import { findSplitOffset, MAX_SEGMENT_LENGTH } from '@/lib/extraction/build-segments';
import { readByteChunks, type SourceFile } from '@/lib/extraction/source-file';

// The slowest parser handles this many bytes in less than a time slice on Hermes.
const CHUNK_BYTE_COUNT = 8_192;
// chardet takes about 14 ms per kilobyte on Hermes, so it reads a sample.
const SAMPLE_RADIUS_BYTES = 1_536;
// chardet's score for valid UTF-8 with one multi-byte character. Latin-1 prose can score higher.
const VALID_UTF_8_CONFIDENCE = 80;
const NON_ASCII_BYTE = /[\0\x80-\xff]/;
const LINE_TERMINATOR = /\r\n|[\n\r\f\u2028\u2029]/;

export interface TextChunk {
  text: string;
  progress: number;
}

interface TextLineChunk {
  textLines: string[];
  progress: number;
}

async function detectEncoding(file: SourceFile, byteOffset: number): Promise<string> {
  // An even startByte keeps the code units of UTF-16 aligned.
  const startByte = Math.max(0, byteOffset - (byteOffset % 2) - SAMPLE_RADIUS_BYTES);
  const sample = await file.readBytes({ startByte, endByte: startByte + 2 * SAMPLE_RADIUS_BYTES });
  const matches = analyse(sample).filter(({ name }) => normalizeEncoding(name) !== null);
  const isUtf8 = matches.some(
    ({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF_8_CONFIDENCE,
  );
  return isUtf8 || matches.length === 0 ? 'utf-8' : matches[0].name;
}

/** Streams the file as text. The first byte outside ASCII determines the encoding. */
export async function* readText(file: SourceFile): AsyncGenerator<TextChunk> {
  let decoder: InstanceType<typeof TextDecoder> | null = null;
  let chunkStartByte = 0;
  for await (const { bytes, progress } of readByteChunks(file, CHUNK_BYTE_COUNT)) {
    const nonAsciiIndex: number = decoder ? -1 : isomorphicDecode(bytes).search(NON_ASCII_BYTE);
    if (nonAsciiIndex >= 0) {
      decoder = new TextDecoder(await detectEncoding(file, chunkStartByte + nonAsciiIndex));
    }
    chunkStartByte += bytes.length;
    const text = decoder?.decode(bytes, { stream: progress < 1 }) ?? isomorphicDecode(bytes);
    yield { text, progress };
  }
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
