import {
  createTesseractRecognizer,
  OCR_PIXEL_WIDTH,
  type DecodedPage,
} from '@/dev/stand-ins/tesseract-recognizer';
import { selectTiffFrame } from '@/dev/stand-ins/tesseract-tiff';
import type { TextRecognizer } from '@/lib/services/text-recognizer';

import { countPdfPages, renderPdfPage } from './render-pdf-page';

const VENDOR_PATH = '/vendor/tesseract';

async function decodePdfPage(fileUri: string, pageIndex: number): Promise<DecodedPage> {
  return {
    image: await renderPdfPage(fileUri, pageIndex + 1, OCR_PIXEL_WIDTH),
    pageCount: await countPdfPages(fileUri),
  };
}

async function decodeImageFrame(fileUri: string, frameIndex: number): Promise<DecodedPage> {
  const file = await (await fetch(fileUri)).blob();
  const tiffFrame = selectTiffFrame(new Uint8Array(await file.arrayBuffer()), frameIndex);
  if (tiffFrame) return { image: new Blob([tiffFrame.bytes]), pageCount: tiffFrame.frameCount };

  // Decoding applies the EXIF orientation.
  const bitmap = await createImageBitmap(file);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return { image: await canvas.convertToBlob(), pageCount: 1 };
}

export function createBrowserTextRecognizer(): TextRecognizer {
  return createTesseractRecognizer({
    workerOptions: {
      workerPath: `${VENDOR_PATH}/worker.min.js`,
      corePath: `${VENDOR_PATH}/tesseract-core-simd-lstm.wasm.js`,
      langPath: VENDOR_PATH,
    },
    decodePage({ fileUri, fileType, pageIndex }) {
      const decodeFile = fileType === 'pdf' ? decodePdfPage : decodeImageFrame;
      return decodeFile(fileUri, pageIndex);
    },
  });
}
