import type { ExtractedPage } from '@/lib/documents/page';
import type { Services } from '@/lib/services/services';

export interface ExtractionRequest {
  services: Pick<Services, 'fileStore' | 'textRecognizer' | 'transcriber'>;
  filePath: string;
  /** The number of pages that an interrupted import already stored. They are not yielded again. */
  startPageIndex: number;
  signal: AbortSignal;
}

export interface ExtractionStep {
  page: ExtractedPage;
  /** The share of the file that has been read, from 0 to 1. */
  progress: number;
  /** Recordings only. */
  durationSec?: number;
}

/** Yields every page in order, empty ones included, so that page indexes are reproducible. */
export type Extractor = (request: ExtractionRequest) => AsyncGenerator<ExtractionStep>;
