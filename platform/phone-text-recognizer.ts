import type { RecognizedLine, TextRecognizer } from '@/lib/services/text-recognizer';
import { getTextRecognizerModule, type NativeLine } from '@/modules/text-recognizer';

import { getErrorCode } from './get-error-code';

// An A4 page at 300 dpi. Its bitmap takes 35 MB.
const PIXEL_COUNT = 8_700_000;

export const phoneTextRecognizer: TextRecognizer = {
  async recognizePage({ fileUri, fileType, pageIndex }) {
    const recognizer = getTextRecognizerModule();
    try {
      const page =
        fileType === 'pdf'
          ? await recognizer.recognizePdfPage(fileUri, pageIndex, PIXEL_COUNT)
          : await recognizer.recognizeImage(fileUri, pageIndex, PIXEL_COUNT);
      return { kind: 'success', value: { ...page, lines: page.lines.map(convertLine) } };
    } catch (error) {
      const isUnsupported = fileType === 'image' && getErrorCode(error) === 'ERR_UNSUPPORTED_IMAGE';
      return { kind: 'failure', reason: isUnsupported ? 'unsupportedImage' : 'recognitionFailed' };
    }
  },
};

function convertLine({ text, confidence, left, top, right, bottom }: NativeLine): RecognizedLine {
  const x = Math.max(left, 0);
  const y = Math.max(top, 0);
  const box = { x, y, width: Math.min(right, 1) - x, height: Math.min(bottom, 1) - y };
  return { text, confidence, box };
}
