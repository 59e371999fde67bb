import type { PDFDocumentProxy } from 'unpdf/pdfjs';

async function readPdf<Value>(
  fileUri: string,
  readContent: (pdf: PDFDocumentProxy) => Promise<Value>,
): Promise<Value> {
  const { getDocument, VerbosityLevel } = await import('@/lib/extraction/pdf/pdfjs');
  const data = await (await fetch(fileUri)).arrayBuffer();
  const loadingTask = getDocument({ data, verbosity: VerbosityLevel.ERRORS });
  try {
    return await readContent(await loadingTask.promise);
  } finally {
    await loadingTask.destroy();
  }
}

export function countPdfPages(fileUri: string): Promise<number> {
  return readPdf(fileUri, async (pdf) => pdf.numPages);
}

export function renderPdfPage(
  fileUri: string,
  pageNumber: number,
  pixelWidth: number,
): Promise<HTMLCanvasElement> {
  return readPdf(fileUri, async (pdf) => {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: pixelWidth / page.getViewport({ scale: 1 }).width });
    const canvas = document.createElement('canvas');
    canvas.width = Math.round(viewport.width);
    canvas.height = Math.round(viewport.height);
    await page.render({ canvas, viewport }).promise;
    return canvas;
  });
}
