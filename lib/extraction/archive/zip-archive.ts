import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { Inflate } from 'fflate';

import { ExtractionError } from '@/lib/extraction/extraction-error';
import { INPUT_LIMITS } from '@/lib/extraction/input-limits';
import { readByteChunks, type ByteChunk, type SourceFile } from '@/lib/extraction/source-file';
import type { TextChunk } from '@/lib/extraction/text/read-text';

import { readView, readZipDirectory, type ZipEntry } from './read-zip-directory';

const LOCAL_HEADER_LENGTH = 30;
// DEFLATE expands by at most 1,032 to 1, so one chunk inflates to at most 2 MB.
const COMPRESSED_CHUNK_BYTE_COUNT = 2_048;
// Dense XML of this size is parsed and converted within a time slice on Hermes.
const TEXT_CHUNK_BYTE_COUNT = 8_192;

export interface ZipArchive {
  hasEntry(entryPath: string): boolean;
  /** Streams an entry. Throws `archiveTooLarge` once the entries read exceed `maxInflatedBytes`. */
  readEntryText(entryPath: string): AsyncGenerator<TextChunk>;
}

/** Office treats part names as case-insensitive, and some writers use backslashes. */
function normalizeEntryPath(entryPath: string): string {
  return entryPath.toLowerCase().replaceAll('\\', '/').replace(/^\//, '');
}

async function* inflateEntry(file: SourceFile, entry: ZipEntry): AsyncGenerator<ByteChunk> {
  const header = await readView(file, entry.headerOffset, LOCAL_HEADER_LENGTH);
  const nameAndExtraLength = header.getUint16(26, true) + header.getUint16(28, true);
  const startByte = entry.headerOffset + LOCAL_HEADER_LENGTH + nameAndExtraLength;
  const endByte = Math.min(startByte + entry.compressedByteCount, file.byteCount);

  const outputs: Uint8Array[] = [];
  const inflater = new Inflate((bytes) => outputs.push(bytes));
  let byteCount = 0;
  for await (const chunk of readByteChunks(file, COMPRESSED_CHUNK_BYTE_COUNT, {
    startByte,
    endByte,
  })) {
    if (entry.isCompressed) inflater.push(chunk.bytes, chunk.progress === 1);
    else outputs.push(chunk.bytes);
    for (const bytes of outputs.splice(0)) {
      byteCount += bytes.length;
      yield { bytes, progress: chunk.progress };
    }
    if (byteCount > entry.inflatedByteCount) break;
  }
  if (byteCount !== entry.inflatedByteCount) {
    throw new Error(
      `byteCount ${byteCount} differs from inflatedByteCount ${entry.inflatedByteCount}`,
    );
  }
}

async function* decodeEntry(file: SourceFile, entry: ZipEntry): AsyncGenerator<TextChunk> {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  for await (const { bytes, progress } of inflateEntry(file, entry)) {
    for (let offset = 0; offset < bytes.length; offset += TEXT_CHUNK_BYTE_COUNT) {
      await file.yieldIfDue();
      decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');
      const textBytes = bytes.subarray(offset, offset + TEXT_CHUNK_BYTE_COUNT);
      yield { text: decoder.decode(textBytes, { stream: true }), progress };
    }
  }
}

export async function openZipArchive(file: SourceFile): Promise<ZipArchive> {
  const entries = await readZipDirectory(file);
  const entriesByPath = new Map(entries.map((entry) => [normalizeEntryPath(entry.name), entry]));
  let inflatedByteCount = 0;
  return {
    hasEntry: (entryPath) => entriesByPath.has(normalizeEntryPath(entryPath)),
    readEntryText(entryPath) {
      const entry = entriesByPath.get(normalizeEntryPath(entryPath));
      if (!entry) throw new Error(`ZIP archive has no entry at entryPath ${entryPath}`);
      if (entry.isEncrypted) throw new ExtractionError('passwordProtected');
      inflatedByteCount += entry.inflatedByteCount;
      if (inflatedByteCount > INPUT_LIMITS.maxInflatedBytes) {
        throw new ExtractionError('archiveTooLarge');
      }
      return decodeEntry(file, entry);
    },
  };
}
