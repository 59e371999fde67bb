import type { ExtractionRequest, ExtractionStep } from '@/lib/extraction/extractor';
import { layOutPages } from '@/lib/extraction/layout/lay-out-pages';
import type { PageContent } from '@/lib/extraction/layout/text-run';
import type { RecognizedPage } from '@/lib/services/text-recognizer';

import { convertRecognizedPage, recognizePage } from './recognize-page';

/** Yields one page per frame. Only an image with several frames has page numbers. */
export async function* extractImagePages(
  request: ExtractionRequest,
): AsyncGenerator<ExtractionStep> {
  const { fileStore, textRecognizer } = request.services;
  const fileUri = await fileStore.getFileUri(request.filePath);

  function recognizeFrame(pageIndex: number): Promise<RecognizedPage> {
    return recognizePage(textRecognizer, { fileUri, fileType: 'image', pageIndex });
  }

  // Only the recognizer knows the frame count.
  const firstFrame = await recognizeFrame(0);

  async function readContent(pageIndex: number): Promise<PageContent> {
    return convertRecognizedPage(pageIndex === 0 ? firstFrame : await recognizeFrame(pageIndex));
  }

  const { pageCount } = firstFrame;
  yield* layOutPages({ pageCount, hasPageNumbers: pageCount > 1, readContent }, request);
}
