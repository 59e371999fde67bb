import type { DocumentSpan } from '@/lib/documents/document';
import type { AnswerBlock, AnswerMessage, AnswerMode, Source } from '@/lib/threads/message';

export const MAX_QUESTION_LENGTH = 4_000;

export interface QuestionRequest {
  libraryId: string;
  /** The thread is created with this identifier if it does not exist yet. */
  threadId: string;
  /** The sources of a thread that this request creates. Ignored for an existing thread. */
  documentIds?: string[] | null;
  question: string;
  mode: AnswerMode;
  /** "Ask about this passage": answer from this span alone, flagged as weak support. */
  chosenPassage?: DocumentSpan;
}

export type ConsentChoice = 'justOnce' | 'alwaysForThread' | 'notNow';

export interface CloudConsentRequest {
  passageCount: number;
  /** Equal to `sentText.length`. */
  characterCount: number;
  /** Every character that would be sent: instructions, history, question and passages. */
  sentText: string;
}

export interface AnswerProgress {
  stage: 'searching' | 'splitting' | 'reading' | 'awaitingConsent' | 'writing' | 'verifying';
  route: 'onDevice' | 'cloud';
  subQuestions: string[];
  /** The source at index n is the one that `blocks` cites as S(n + 1). */
  sources: Source[];
  /** Set while passages are read in batches. `batchNumber` is 1-based. */
  reading: { batchNumber: number; batchCount: number } | null;
  /** The cleaned text written so far. */
  blocks: AnswerBlock[];
}

export interface AnswerOptions {
  signal?: AbortSignal;
  onProgress?: (progress: AnswerProgress) => void;
  /** When omitted the cloud is never used, whatever the thread has approved. */
  requestCloudConsent?: (request: CloudConsentRequest) => Promise<ConsentChoice>;
}

export type AskRejectionReason =
  | 'emptyQuestion'
  | 'questionTooLong'
  | 'threadBusy'
  | 'maximumLimitReached'
  | 'threadDeleted'
  /** A retry could not write a new answer, so the earlier one was kept. */
  | 'retryFailed';

export type AskResult =
  /**
   * Covers every saved outcome, including abstained, cancelled and failed. `error` is the
   * exception behind a failed message.
   */
  | { kind: 'answered'; message: AnswerMessage; error?: unknown }
  | { kind: 'rejected'; reason: AskRejectionReason };
