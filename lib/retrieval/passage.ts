import type { DocumentSpan, SourceLocation } from '@/lib/documents/document';
import type { FileFormat } from '@/lib/extraction/file-format';
import type { TextSpan } from '@/lib/text/text-span';

/** A chunk with the document facts needed to label, verify and open it. */
export interface Passage extends DocumentSpan, SourceLocation {
  chunkId: string;
  ordinal: number;
  fileName: string;
  format: FileFormat;
  /** Exactly the document text from `startOffset` to `endOffset`. */
  text: string;
  /** The header lines of a table that starts before this passage and continues into it. */
  tableHeader: string | null;
  /** True when OCR reported low confidence for part of `text`. */
  hasLowConfidence: boolean;
}

export interface PassageScores {
  /** 0.5 × keywordScore + 0.5 × semanticScore. */
  score: number;
  keywordScore: number;
  semanticScore: number;
}

export interface ScoredPassage extends Passage, PassageScores {}

export type RetrievalQuality = 'strong' | 'weak' | 'none';

export interface Retrieval {
  /** Best first. The closest passages are returned even when `quality` is `none`. */
  passages: ScoredPassage[];
  bestScore: number;
  quality: RetrievalQuality;
}

export interface SearchResult {
  passage: Passage;
  /** A few lines around the best match, with an ellipsis where it is cut. */
  snippet: string;
  /** The matched words, relative to `snippet`. */
  matchSpans: TextSpan[];
  /** The best-matching sentence, in document offsets. */
  sentenceSpan: TextSpan;
}
