import { assertNotAborted } from '@/lib/async/abort';
import { ExtractionError } from '@/lib/extraction/extraction-error';
import type { ExtractionRequest, ExtractionStep } from '@/lib/extraction/extractor';
import { INPUT_LIMITS } from '@/lib/extraction/input-limits';
import { layOutRuns } from '@/lib/extraction/layout/lay-out-runs';
import { buildPage } from '@/lib/extraction/page-builder';

import { openPdf } from './open-pdf';
import { readTextRuns } from './read-text-runs';

export async function* extractPdfPages(request: ExtractionRequest): AsyncGenerator<ExtractionStep> {
  const pdf = await openPdf(request.services.fileStore, request.filePath);
  try {
    if (pdf.pageCount > INPUT_LIMITS.maxPageCount) throw new ExtractionError('tooManyPages');
    for (let pageIndex = request.startPageIndex; pageIndex < pdf.pageCount; pageIndex++) {
      assertNotAborted(request.signal);
      const page = await pdf.readPage(pageIndex, async (source) => {
        const viewport = source.getViewport({ scale: 1 });
        return buildPage(layOutRuns(await readTextRuns(source, viewport)), {
          pageNumber: pageIndex + 1,
          aspectRatio: viewport.width / viewport.height,
        });
      });
      yield { page, progress: (pageIndex + 1) / pdf.pageCount };
    }
  } finally {
    await pdf.closeFile();
  }
}
