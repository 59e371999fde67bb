import type { ExtractionRequest, ExtractionStep } from '@/lib/extraction/extractor';
import { convertRecognizedLines, recognizePage } from '@/lib/extraction/image/recognize-page';
import { getArea, getOverlapArea } from '@/lib/extraction/layout/boxes';
import { layOutPages } from '@/lib/extraction/layout/lay-out-pages';
import { sumValues } from '@/lib/extraction/layout/statistics';
import type { PageContent, TextRun } from '@/lib/extraction/layout/text-run';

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

  async function readContent(pageIndex: number): Promise<PageContent> {
    const layer = await pdf.readPage(pageIndex, readTextLayer);
    if (!layer.needsOcr) return layer;

    const fileUri = await fileStore.getFileUri(request.filePath);
    const { lines } = await recognizePage(textRecognizer, { fileUri, fileType: 'pdf', pageIndex });
    const recognizedRuns = convertRecognizedLines(lines, layer).filter(
      (run) => !isDuplicate(run, layer.runs),
    );
    return { ...layer, runs: layer.runs.concat(recognizedRuns) };
  }

  try {
    yield* layOutPages({ pageCount: pdf.pageCount, hasPageNumbers: true, readContent }, request);
  } finally {
    await pdf.closeFile();
  }
}
