import { isomorphicDecode, TextDecoder } from '@exodus/bytes/encoding.js';

import { readByteChunks, type SourceFile } from '@/lib/extraction/source-file';

import { detectEncoding } from './detect-encoding';

// The slowest parser handles this many bytes in less than a time slice on Hermes.
const CHUNK_BYTE_COUNT = 8_192;
// A byte outside ASCII, or the alternating NULs of UTF-16.
const NON_ASCII_TEXT = /[\x80-\xff]|\0[^\0]\0/;

export interface TextChunk {
  text: string;
  progress: number;
}

/** Streams the file as text. The first byte outside ASCII determines the encoding. */
export async function* readText(file: SourceFile): AsyncGenerator<TextChunk> {
  let decoder: InstanceType<typeof TextDecoder> | null = null;
  let chunkStartByte = 0;
  for await (const { bytes, progress } of readByteChunks(file, CHUNK_BYTE_COUNT)) {
    const nonAsciiIndex: number = decoder ? -1 : isomorphicDecode(bytes).search(NON_ASCII_TEXT);
    if (nonAsciiIndex >= 0) {
      decoder = new TextDecoder(await detectEncoding(file, chunkStartByte + nonAsciiIndex));
    }
    chunkStartByte += bytes.length;
    const text = decoder?.decode(bytes, { stream: progress < 1 }) ?? isomorphicDecode(bytes);
    yield { text, progress };
  }
}
