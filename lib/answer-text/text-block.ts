import type { TextSpan } from '@/lib/text/text-span';
import type { SentenceCheck } from '@/lib/verification/sentence-check';

export interface SentenceCitation {
  /** `S1`, `S2`, … */
  label: string;
  /** The source text that supports the sentence, in document offsets. Null when there is none. */
  supportSpan: TextSpan | null;
}

export interface AnswerSentence {
  /** Plain text, without Markdown or citation labels. */
  text: string;
  /** Ranges of `text` to render in bold. */
  emphasisSpans: TextSpan[];
  citations: SentenceCitation[];
  /** Null until verification has finished. */
  check: SentenceCheck | null;
}

/** A unit of model-written text after cleanup. */
export type TextBlock =
  | { kind: 'paragraph'; sentences: AnswerSentence[] }
  | { kind: 'listItem'; marker: string; sentences: AnswerSentence[] }
  | { kind: 'heading'; text: string };
