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

export async function renderPdfPage(
  fileUri: string,
  pageNumber: number,
  pixelWidth: number,
): Promise<HTMLCanvasElement> {
  // Only unpdf's own renderer registers the fax, JBIG2 and JPEG 2000 decoders that scans need.
  const { renderPageAsImage } = await import('unpdf');
  const png = await readPdf(fileUri, (pdf) =>
    renderPageAsImage(pdf, pageNumber, { width: pixelWidth }),
  );
  const bitmap = await createImageBitmap(new Blob([new Uint8Array(png)]));
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width;
  canvas.height = bitmap.height;
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas;
}
