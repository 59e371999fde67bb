import { ExtractionError } from '@/lib/extraction/extraction-error';
import type { FileStore } from '@/lib/services/file-store';

import { CharacterMapFactory } from './character-map-factory';
import { checkStreamSizes } from './check-stream-sizes';
import {
  getDocument,
  PasswordException,
  PDFDataRangeTransport,
  VerbosityLevel,
  type PDFPageProxy,
} from './pdfjs';

// Each range is one native call, and pdf.js restarts the current parse after each missing range.
const RANGE_BYTE_COUNT = 512 * 1024;

const TEXT_ONLY_OPTIONS = {
  disableAutoFetch: true,
  disableStream: true,
  rangeChunkSize: RANGE_BYTE_COUNT,
  BinaryDataFactory: CharacterMapFactory,
  disableFontFace: true,
  useSystemFonts: false,
  useWasm: false,
  useWorkerFetch: false,
  isImageDecoderSupported: false,
  isOffscreenCanvasSupported: false,
  // Skips every image: decoding one scan in JavaScript would block the thread for seconds.
  maxImageSize: 0,
  // Warnings can quote the document.
  verbosity: VerbosityLevel.ERRORS,
};

interface OpenPdf {
  pageCount: number;
  /** Runs `readContent` on a page and then releases the page's resources. */
  readPage<Value>(
    pageIndex: number,
    readContent: (page: PDFPageProxy) => Promise<Value>,
  ): Promise<Value>;
  closeFile(): Promise<void>;
}

function throwExtractionError(cause: unknown): never {
  const reason = cause instanceof PasswordException ? 'passwordProtected' : 'corrupted';
  throw new ExtractionError(reason, { cause });
}

/** Opens a PDF that is read by range. Parser errors become an `ExtractionError`. */
export async function openPdf(fileStore: FileStore, filePath: string): Promise<OpenPdf> {
  const byteCount = await fileStore.getByteCount(filePath);
  if (byteCount === 0) throw new ExtractionError('corrupted');

  const range = new PDFDataRangeTransport(byteCount, null);
  const readErrors: unknown[] = [];

  function readRange(
    startByte: number,
    endByte = startByte + RANGE_BYTE_COUNT,
  ): Promise<Uint8Array> {
    return fileStore.readBytes(filePath, {
      startByte: Math.min(startByte, byteCount),
      endByte: Math.min(endByte, byteCount),
    });
  }

  async function readCheckedRange(startByte: number, endByte: number): Promise<Uint8Array> {
    const bytes = await readRange(startByte, endByte);
    await checkStreamSizes(bytes, startByte, readRange);
    return bytes;
  }

  /** The transport has no error channel, so a failed read delivers zeros and is rethrown later. */
  async function deliverRange(startByte: number, endByte: number): Promise<void> {
    const bytes = await readCheckedRange(startByte, endByte).catch((error: unknown) => {
      readErrors.push(error);
      return new Uint8Array(endByte - startByte);
    });
    if (!loadingTask.destroyed) range.onDataRange(startByte, bytes);
  }

  function awaitParser<Value>(operation: Promise<Value>): Promise<Value> {
    return operation.catch(throwExtractionError).finally(() => {
      if (readErrors.length > 0) throw readErrors[0];
    });
  }

  range.requestDataRange = deliverRange;
  const loadingTask = getDocument({ ...TEXT_ONLY_OPTIONS, range });
  try {
    const pdf = await awaitParser(loadingTask.promise);
    return {
      pageCount: pdf.numPages,
      async readPage(pageIndex, readContent) {
        const page = await awaitParser(pdf.getPage(pageIndex + 1));
        return awaitParser(readContent(page)).finally(() => page.cleanup());
      },
      closeFile: () => loadingTask.destroy(),
    };
  } catch (error) {
    await loadingTask.destroy();
    throw error;
  }
}
