import type { Box } from '@/lib/documents/page';

import type { Result } from './result';

export interface RecognizedLine {
  text: string;
  box: Box;
  /** From 0 to 1. */
  confidence: number;
}

export interface RecognizedPage {
  /** Width divided by height, after EXIF orientation or page rotation. */
  aspectRatio: number;
  /** Frames in the image (above 1 only for TIFF), or pages in the PDF. */
  pageCount: number;
  /** In no particular order. */
  lines: RecognizedLine[];
}

export interface RecognitionRequest {
  fileUri: string;
  fileType: 'image' | 'pdf';
  pageIndex: number;
}

export type RecognitionFailureReason = 'unsupportedImage' | 'recognitionFailed';

/** On-device optical character recognition. */
export interface TextRecognizer {
  recognizePage(
    request: RecognitionRequest,
  ): Promise<Result<RecognizedPage, RecognitionFailureReason>>;
}
