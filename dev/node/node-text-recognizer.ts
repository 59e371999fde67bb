import { readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  createTesseractRecognizer,
  OCR_PIXEL_WIDTH,
  type DecodedPage,
} from '@/dev/stand-ins/tesseract-recognizer';
import { selectTiffFrame } from '@/dev/stand-ins/tesseract-tiff';
import type { TextRecognizer } from '@/lib/services/text-recognizer';

const LANGUAGE_DATA_MODULE = '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';

async function decodePdfPage(bytes: Buffer, pageIndex: number): Promise<DecodedPage> {
  await import('@/lib/extraction/pdf/pdfjs-polyfills');
  const { getDocumentProxy, renderPageAsImage } = await import('unpdf');
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  try {
    const png = await renderPageAsImage(pdf, pageIndex + 1, {
      canvasImport: () => import('@napi-rs/canvas'),
      width: OCR_PIXEL_WIDTH,
    });
    return { image: Buffer.from(png), pageCount: pdf.numPages };
  } finally {
    await pdf.loadingTask.destroy();
  }
}

async function decodeImageFrame(bytes: Buffer, frameIndex: number): Promise<DecodedPage> {
  const tiffFrame = selectTiffFrame(bytes, frameIndex);
  if (tiffFrame) return { image: Buffer.from(tiffFrame.bytes), pageCount: tiffFrame.frameCount };

  // Drawing applies the EXIF orientation.
  const { createCanvas, loadImage } = await import('@napi-rs/canvas');
  const image = await loadImage(bytes);
  const canvas = createCanvas(image.width, image.height);
  canvas.getContext('2d').drawImage(image, 0, 0);
  return { image: await canvas.encode('png'), pageCount: 1 };
}

export function createNodeTextRecognizer(): TextRecognizer {
  return createTesseractRecognizer({
    workerOptions: { langPath: path.dirname(require.resolve(LANGUAGE_DATA_MODULE)) },
    async decodePage({ fileUri, fileType, pageIndex }) {
      const decodeBytes = fileType === 'pdf' ? decodePdfPage : decodeImageFrame;
      return decodeBytes(await readFile(fileUri), pageIndex);
    },
  });
}
