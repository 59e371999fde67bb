import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

import type { SourceFile } from '@/lib/extraction/source-file';

// chardet takes about 14 ms per kilobyte on Hermes, so it reads a sample.
const SAMPLE_RADIUS_BYTES = 1_536;
// chardet's score for an encoding that the bytes permit but give no evidence for.
const NO_EVIDENCE_CONFIDENCE = 10;
// chardet reports these for short Windows-1252 text, on the evidence of its ASCII letters alone.
const IGNORED_ENCODINGS = ['ISO-8859-2', 'windows-1257', 'windows-1258'];
const DEFAULT_ENCODING = 'windows-1252';

/** Returns chardet's result for the bytes around `byteOffset`. Valid UTF-8 outranks any score. */
export async function detectEncoding(file: SourceFile, byteOffset: number): Promise<string> {
  // An even startByte keeps the code units of UTF-16 aligned.
  const startByte = Math.max(0, byteOffset - (byteOffset % 2) - SAMPLE_RADIUS_BYTES);
  const sample = await file.readBytes({ startByte, endByte: startByte + 2 * SAMPLE_RADIUS_BYTES });
  const encodings = analyse(sample)
    .filter(({ confidence }) => confidence > NO_EVIDENCE_CONFIDENCE)
    .map(({ name }) => name)
    .filter((name) => normalizeEncoding(name) !== null && !IGNORED_ENCODINGS.includes(name));
  return encodings.includes('UTF-8') ? 'UTF-8' : (encodings[0] ?? DEFAULT_ENCODING);
}
