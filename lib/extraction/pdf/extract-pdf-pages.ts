import type { TimeSlicer } from '@/lib/async/time-slicer';
import { ExtractionError } from '@/lib/extraction/extraction-error';
import type { ExtractionRequest, ExtractionStep } from '@/lib/extraction/extractor';
import {
  convertRecognizedLines,
  convertRecognizedPage,
  recognizePage,
} from '@/lib/extraction/image/recognize-page';
import { getArea, getOverlapArea } from '@/lib/extraction/layout/boxes';
import { layOutPages } from '@/lib/extraction/layout/lay-out-pages';
import { sumValues } from '@/lib/extraction/layout/statistics';
import type { PageContent, TextRun } from '@/lib/extraction/layout/text-run';
import type { RecognizedPage } from '@/lib/services/text-recognizer';

import { openPdf } from './open-pdf';
import { readTextLayer } from './read-text-layer';

const MIN_DUPLICATE_OVERLAP = 0.6;

/** OCR also reads the page's digital text, whose exact version is kept instead. */
function isDuplicate({ box }: TextRun, digitalRuns: TextRun[]): boolean {
  const overlapArea = sumValues(digitalRuns, (run) =>
    run.angle % 90 === 0 ? getOverlapArea(box, run.box) : 0,
  );
  return overlapArea >= MIN_DUPLICATE_OVERLAP * getArea(box);
}

export async function* extractPdfPages(request: ExtractionRequest): AsyncGenerator<ExtractionStep> {
  const { fileStore, textRecognizer } = request.services;
  const pdf = await openPdf(fileStore, request.filePath);

  async function recognizePdfPage(pageIndex: number): Promise<RecognizedPage> {
    const fileUri = await fileStore.getFileUri(request.filePath);
    return recognizePage(textRecognizer, { fileUri, fileType: 'pdf', pageIndex });
  }

  async function readParsedPage(pageIndex: number, slicer: TimeSlicer): Promise<PageContent> {
    const layer = await pdf.readPage(pageIndex, (page) => readTextLayer(page, slicer));
    if (!layer.needsOcr) return layer;

    const { lines } = await recognizePdfPage(pageIndex);
    const recognizedRuns = convertRecognizedLines(lines, layer).filter(
      (run) => !isDuplicate(run, layer.runs),
    );
    return { ...layer, runs: layer.runs.concat(recognizedRuns) };
  }

  /** The system's renderer can often draw a page that pdf.js rejects. */
  async function readContent(pageIndex: number, slicer: TimeSlicer): Promise<PageContent> {
    try {
      return await readParsedPage(pageIndex, slicer);
    } catch (error) {
      if (!(error instanceof ExtractionError) || error.reason !== 'corrupted') throw error;
      const recognizedPage = await recognizePdfPage(pageIndex).catch(() => null);
      // A blank rendering does not show that the page was blank.
      if (!recognizedPage?.lines.length) throw error;
      return convertRecognizedPage(recognizedPage);
    }
  }

  try {
    yield* layOutPages({ pageCount: pdf.pageCount, hasPageNumbers: true, readContent }, request);
  } finally {
    await pdf.closeFile();
  }
}
