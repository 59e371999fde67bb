import { assertNotAborted } from '@/lib/async/abort';
import { createTimeSlicer } from '@/lib/async/time-slicer';
import type { ByteRange } from '@/lib/services/file-store';

import type { ExtractionRequest } from './extractor';

// Each read is a native call, so reads are larger than the chunks that parsers receive.
const READ_BYTE_COUNT = 262_144;

/** A FileStore failure, which says nothing about the validity of the file's content. */
export class FileReadError extends Error {}

/** The file under extraction. */
export interface SourceFile {
  byteCount: number;
  readBytes(range?: ByteRange): Promise<Uint8Array>;
  /** Lets other work run if the time slice is used up. Throws once the request is aborted. */
  yieldIfDue(): Promise<void>;
}

export interface ByteChunk {
  bytes: Uint8Array;
  /** The share of the input that ends with this chunk. Exactly 1 for the last chunk. */
  progress: number;
}

export async function openSourceFile(request: ExtractionRequest): Promise<SourceFile> {
  const { services, filePath, signal } = request;
  const timeSlicer = createTimeSlicer();
  return {
    byteCount: await services.fileStore.getByteCount(filePath),
    readBytes: (range) =>
      services.fileStore.readBytes(filePath, range).catch((cause: unknown) => {
        throw new FileReadError(`readBytes failed for filePath ${filePath}`, { cause });
      }),
    async yieldIfDue() {
      await timeSlicer.yieldIfDue();
      assertNotAborted(signal);
    },
  };
}

export async function* readByteChunks(
  file: SourceFile,
  chunkByteCount: number,
  range: ByteRange = { startByte: 0, endByte: file.byteCount },
): AsyncGenerator<ByteChunk> {
  let consumedByteCount = 0;
  for (let startByte = range.startByte; startByte < range.endByte; startByte += READ_BYTE_COUNT) {
    const endByte = Math.min(startByte + READ_BYTE_COUNT, range.endByte);
    const buffer = await file.readBytes({ startByte, endByte });
    for (let offset = 0; offset < buffer.length; offset += chunkByteCount) {
      await file.yieldIfDue();
      const bytes = buffer.subarray(offset, offset + chunkByteCount);
      consumedByteCount += bytes.length;
      yield { bytes, progress: consumedByteCount / (range.endByte - range.startByte) };
    }
  }
}
