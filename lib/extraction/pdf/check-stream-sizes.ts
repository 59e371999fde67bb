import { Unzlib } from 'fflate';

import { createTimeSlicer } from '@/lib/async/time-slicer';
import { ExtractionError } from '@/lib/extraction/extraction-error';
import { INPUT_LIMITS } from '@/lib/extraction/input-limits';

// Deflate expands at most 1,032 times, so a shorter stream cannot exceed the limit.
const MIN_CHECKED_BYTE_COUNT = INPUT_LIMITS.maxInflatedBytes / 1032;
// Inflates to at most 1 MB.
const INFLATE_STEP_BYTE_COUNT = 1024;
const MAX_DICTIONARY_BYTE_COUNT = 1024;
const KEYWORD_BYTES = Array.from('stream', (character) => character.charCodeAt(0));
// pdf.js never decodes these for text.
const UNDECODED_STREAM = /\/Subtype\s*\/Image\b|\/EmbeddedFile\b/;
const CARRIAGE_RETURN = 0x0d;

/** Returns the next part of the file from `startByte`, which is empty at the end of the file. */
type RangeReader = (startByte: number) => Promise<Uint8Array>;

/** Returns the offset of the next "stream", also in "endstream", or -1. */
function findKeyword(bytes: Uint8Array, startOffset: number): number {
  let offset = bytes.indexOf(KEYWORD_BYTES[0], startOffset);
  while (offset >= 0 && KEYWORD_BYTES.some((byte, index) => bytes[offset + index] !== byte)) {
    offset = bytes.indexOf(KEYWORD_BYTES[0], offset + 1);
  }
  return offset;
}

function startsDecodedStream(bytes: Uint8Array, keywordOffset: number): boolean {
  const startOffset = Math.max(keywordOffset - MAX_DICTIONARY_BYTE_COUNT, 0);
  const precedingText = String.fromCharCode(...bytes.subarray(startOffset, keywordOffset));
  const dictionary = precedingText.slice(precedingText.lastIndexOf('obj') + 1);
  return !dictionary.endsWith('end') && !UNDECODED_STREAM.test(dictionary);
}

async function* readStreamData(
  readRange: RangeReader,
  startByte: number,
): AsyncGenerator<Uint8Array> {
  for (let position = startByte, hasEnded = false; !hasEnded;) {
    const bytes = await readRange(position);
    const endOffset = findKeyword(bytes, 0);
    const data = endOffset < 0 ? bytes : bytes.subarray(0, endOffset);
    for (let offset = 0; offset < data.length; offset += INFLATE_STEP_BYTE_COUNT) {
      yield data.subarray(offset, offset + INFLATE_STEP_BYTE_COUNT);
    }
    position += bytes.length;
    hasEnded = endOffset >= 0 || bytes.length === 0;
  }
}

/** Inflates a stream without keeping its output. */
async function exceedsInflationLimit(parts: AsyncIterable<Uint8Array>): Promise<boolean> {
  const slicer = createTimeSlicer();
  let inflatedByteCount = 0;
  const inflater = new Unzlib((output) => (inflatedByteCount += output.length));
  for await (const part of parts) {
    try {
      inflater.push(part);
    } catch {
      // The stream has another filter, or is encrypted or damaged.
      return false;
    }
    if (inflatedByteCount > INPUT_LIMITS.maxInflatedBytes) return true;
    await slicer.yieldIfDue();
  }
  return false;
}

/**
 * pdf.js inflates a stream into one buffer of any size. Throws `archiveTooLarge` if a stream that
 * starts in `bytes`, the part of the file at `startByte`, exceeds `maxInflatedBytes`.
 */
export async function checkStreamSizes(
  bytes: Uint8Array,
  startByte: number,
  readRange: RangeReader,
): Promise<void> {
  const slicer = createTimeSlicer();
  for (let offset = findKeyword(bytes, 0); offset >= 0;) {
    await slicer.yieldIfDue();
    const lineEndOffset = offset + KEYWORD_BYTES.length;
    const nextOffset = findKeyword(bytes, lineEndOffset);
    const canBeLong = nextOffset < 0 || nextOffset - offset >= MIN_CHECKED_BYTE_COUNT;
    if (canBeLong && startsDecodedStream(bytes, offset)) {
      const dataOffset = lineEndOffset + (bytes[lineEndOffset] === CARRIAGE_RETURN ? 2 : 1);
      if (await exceedsInflationLimit(readStreamData(readRange, startByte + dataOffset))) {
        throw new ExtractionError('archiveTooLarge');
      }
    }
    offset = nextOffset;
  }
}
