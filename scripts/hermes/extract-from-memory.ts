import { detectFormat } from '@/lib/extraction/detect-format';
import { extractPages } from '@/lib/extraction/extract-pages';
import type { ExtractionRequest, ExtractionStep } from '@/lib/extraction/extractor';
import type { FileStore } from '@/lib/services/file-store';

type ExtractionServices = ExtractionRequest['services'];

export interface MemoryExtractionOptions extends Partial<
  Pick<ExtractionRequest, 'startPageIndex' | 'signal'>
> {
  services?: Partial<ExtractionServices>;
}

/** Implements the methods that extractors call. The VM has no file system. */
export function createMemoryFileReader(
  bytes: Uint8Array,
): Pick<FileStore, 'getByteCount' | 'getFileUri' | 'readBytes'> {
  return {
    getByteCount: async () => bytes.length,
    getFileUri: async (filePath) => filePath,
    readBytes: async (_, range) => new Uint8Array(bytes.subarray(range?.startByte, range?.endByte)),
  };
}

/** Detects the format of `bytes` and runs its extractor to the end. */
export async function extractFromMemory(
  fileName: string,
  bytes: Uint8Array,
  options: MemoryExtractionOptions = {},
): Promise<ExtractionStep[]> {
  const detection = detectFormat(fileName, bytes);
  if (detection.kind === 'refused')
    throw new Error(`fileName ${fileName} was refused: ${detection.reason}`);
  const request: ExtractionRequest = {
    filePath: fileName,
    startPageIndex: 0,
    signal: new AbortController().signal,
    ...options,
    services: {
      fileStore: createMemoryFileReader(bytes),
      ...options.services,
    } as ExtractionServices,
  };
  const steps: ExtractionStep[] = [];
  for await (const step of extractPages(detection.format, request)) steps.push(step);
  return steps;
}
