import type { Bbox, ImageLike, Line, Page, Word, WorkerOptions } from 'tesseract.js';

import { splitWhere } from '@/lib/extraction/layout/split-where';
import { getQuantile } from '@/lib/extraction/layout/statistics';
import type {
  RecognitionRequest,
  RecognizedLine,
  TextRecognizer,
} from '@/lib/services/text-recognizer';

/** 300 dots per inch on a Letter page, the resolution that Tesseract is trained for. */
export const OCR_PIXEL_WIDTH = 2550;

// Vision and ML Kit report each table cell as its own line, where Tesseract reports the whole row.
const CELL_GAP_IN_WORD_HEIGHTS = 1.8;

export interface DecodedPage {
  image: ImageLike;
  pageCount: number;
}

interface TesseractSetup {
  workerOptions: Partial<WorkerOptions>;
  decodePage(request: RecognitionRequest): Promise<DecodedPage>;
}

interface ImageSize {
  width: number;
  height: number;
}

function splitAtCellGaps({ words }: Line): Word[][] {
  const wordHeights = words.map(({ bbox }) => bbox.y1 - bbox.y0);
  const minGap = getQuantile(wordHeights, 0.5) * CELL_GAP_IN_WORD_HEIGHTS;
  return splitWhere(words, (previous, word) => word.bbox.x0 - previous.bbox.x1 > minGap);
}

function toRecognizedLine(words: Word[], { width, height }: ImageSize): RecognizedLine {
  const listEdges = (edge: keyof Bbox): number[] => words.map((word) => word.bbox[edge]);
  const x = Math.min(...listEdges('x0')) / width;
  const y = Math.min(...listEdges('y0')) / height;
  return {
    text: words.map((word) => word.text).join(' '),
    box: {
      x,
      y,
      width: Math.max(...listEdges('x1')) / width - x,
      height: Math.max(...listEdges('y1')) / height - y,
    },
    confidence: words.reduce((sum, word) => sum + word.confidence, 0) / words.length / 100,
  };
}

/** Tesseract reports the image size only in its hOCR output. */
function readImageSize(page: Page): ImageSize {
  const [, width, height] = page.hocr?.match(/bbox 0 0 (\d+) (\d+)/) ?? [];
  return { width: Number(width), height: Number(height) };
}

/** Uses one worker per page, so that no thread outlives a script or a test. */
async function runTesseract(image: ImageLike, options: Partial<WorkerOptions>): Promise<Page> {
  const { createWorker, OEM, PSM } = (await import('tesseract.js')).default;
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    ...options,
    cacheMethod: 'none',
    // Without a handler, a rejected job is also thrown as an uncaught exception.
    errorHandler: () => {},
  });
  try {
    await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, debug_file: '/dev/null' });
    return (await worker.recognize(image, {}, { blocks: true, hocr: true })).data;
  } finally {
    await worker.terminate();
  }
}

/** English OCR with tesseract.js, which loads on the first request. */
export function createTesseractRecognizer(setup: TesseractSetup): TextRecognizer {
  return {
    async recognizePage(request) {
      try {
        const { image, pageCount } = await setup.decodePage(request);
        const page = await runTesseract(image, setup.workerOptions);
        const size = readImageSize(page);
        const lines = (page.blocks ?? [])
          .flatMap((block) => block.paragraphs)
          .flatMap((paragraph) => paragraph.lines)
          .flatMap(splitAtCellGaps)
          .map((words) => toRecognizedLine(words, size));
        return {
          kind: 'success',
          value: { aspectRatio: size.width / size.height, pageCount, lines },
        };
      } catch {
        const reason = request.fileType === 'image' ? 'unsupportedImage' : 'recognitionFailed';
        return { kind: 'failure', reason };
      }
    },
  };
}
