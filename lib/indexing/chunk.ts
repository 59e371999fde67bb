import type { SourceLocation } from '@/lib/documents/document';
import type { QuantizedVector } from '@/lib/lexicon/vector';
import type { TextSpan } from '@/lib/text/text-span';

export const TARGET_CHUNK_LENGTH = 800;
export const TARGET_OVERLAP_LENGTH = 100;

/** Only a longer table row, or a sentence that a page break cuts, makes a chunk exceed this. */
export const MAX_CHUNK_LENGTH = 1000;

export interface Chunk extends TextSpan, SourceLocation {
  /** Exactly the document text from `startOffset` to `endOffset`. */
  text: string;
  /** `text` without running headers. */
  bodyText: string;
  tableHeader: string | null;
  hasLowConfidence: boolean;
}

export interface EmbeddedChunk {
  chunk: Chunk;
  tokens: string[];
  embedding: QuantizedVector;
}
