import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createNodeFileStore } from '@/dev/node/node-file-store';
import { createNodeTextRecognizer } from '@/dev/node/node-text-recognizer';
import { createStandInTranscriber } from '@/dev/stand-ins/stand-in-transcriber';
import type { ExtractionRequest, Extractor } from '@/lib/extraction/extractor';
import type { RecognizedLine } from '@/lib/services/text-recognizer';
import { collectPages } from '@/test/lib/extraction/layout/lay-out-test-pages';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';

type Overrides = Partial<
  ExtractionRequest['services'] & Pick<ExtractionRequest, 'startPageIndex' | 'signal'>
>;

/** Stores `bytes` in a real file store, with Tesseract and the stand-in transcriber by default. */
export function createExtractionRequest(
  bytes: Uint8Array,
  overrides: Overrides = {},
): ExtractionRequest {
  const { startPageIndex = 0, signal = new AbortController().signal, ...services } = overrides;
  const directory = createTemporaryDirectory();
  const filePath = 'file';
  writeFileSync(path.join(directory, filePath), bytes);
  const fileStore = createNodeFileStore(directory);
  const transcriber = createStandInTranscriber(() => fileStore.hashFile(filePath));
  return {
    services: { fileStore, textRecognizer: createNodeTextRecognizer(), transcriber, ...services },
    filePath,
    startPageIndex,
    signal,
  };
}

export function runExtractor(extractor: Extractor, bytes: Uint8Array, overrides?: Overrides) {
  return collectPages(extractor(createExtractionRequest(bytes, overrides)));
}

/** Reports `lines` on every page. */
export function createFakeRecognizer(lines: RecognizedLine[] = []) {
  const result = { kind: 'success', value: { aspectRatio: 0.75, pageCount: 1, lines } } as const;
  return { recognizePage: jest.fn(async () => result) };
}
