import type { AnswerSentence, TextBlock } from '@/lib/answer-text/text-block';
import type { DocumentSpan, SourceLocation } from '@/lib/documents/document';
import type { FileFormat } from '@/lib/extraction/file-format';
import type { PassageScores, RetrievalQuality } from '@/lib/retrieval/passage';
import type { CloudFailureReason } from '@/lib/services/cloud-writer';
import type { GenerationFailureReason } from '@/lib/services/local-model';
import type { VerificationStatus } from '@/lib/verification/sentence-check';

export const ANSWER_MODES = ['standard', 'deepThink', 'maximum'] as const;

export type AnswerMode = (typeof ANSWER_MODES)[number];

export type Route = 'onDevice' | 'cloud' | 'none';

export type MessageStatus = 'pending' | 'complete' | 'cancelled' | 'failed';

/** A passage of a document that still exists. */
export interface Source extends DocumentSpan, SourceLocation {
  fileName: string;
  format: FileFormat;
}

export interface Citation {
  label: string;
  /** Null after the document was deleted. */
  source: Source | null;
}

export type AnswerBlock =
  | TextBlock
  /** Source text shown without a model. Its sentence text is empty after the source is deleted. */
  | { kind: 'quote'; sentences: AnswerSentence[] }
  /** Starts a section of a summary. */
  | { kind: 'rangeHeading'; unit: 'page' | 'slide' | 'second' | 'part'; start: number; end: number }
  /** Starts one document's part of a comparison or summary. `document` is null once deleted. */
  | { kind: 'documentHeading'; document: Pick<Source, 'documentId' | 'fileName' | 'format'> | null }
  /** The preceding document has no passage on the topic. */
  | { kind: 'noEvidence' }
  /** The rows of one table, without its header, counted by the app. `label` cites its start. */
  | { kind: 'rowCount'; rowCount: number; label: string };

export type AnswerWarning =
  | { kind: 'weakSupport' }
  | { kind: 'lowOcrConfidence'; label: string }
  | { kind: 'documentsImporting'; fileNames: string[] }
  | { kind: 'documentsFailed'; fileNames: string[] }
  | { kind: 'modelFailed'; reason: GenerationFailureReason | 'emptyOutput' }
  | { kind: 'cloudNotUsed'; reason: CloudFailureReason | 'declined' | 'timeout' | 'offline' }
  | { kind: 'fewerPassages'; usedCount: number; retrievedCount: number };

export type AbstentionReason =
  | 'noMatch'
  | 'modelDeclined'
  | 'noDocuments'
  | 'locationNotFound'
  /** The message is a greeting or thanks. */
  | 'noQuestion';

/** How much of its source a summary read. */
export interface SummaryCoverage {
  unit: 'page' | 'slide' | 'minute' | 'passage' | 'document';
  /** Units from which at least one passage was read. */
  readCount: number;
  totalCount: number;
  /** True only when every passage was read. */
  isComplete: boolean;
}

interface MessageBase {
  id: string;
  threadId: string;
  /** For an answer, the plain text with `[S1]` labels. */
  text: string;
  mode: AnswerMode;
  /** ISO 8601. */
  createdAt: string;
}

interface QuestionMessage extends MessageBase {
  role: 'user';
}

export interface AnswerMessage extends MessageBase {
  role: 'assistant';
  status: MessageStatus;
  route: Route;
  verification: VerificationStatus;
  /** Null unless the app abstained. */
  abstention: { reason: AbstentionReason; searchedDocumentCount: number } | null;
  blocks: AnswerBlock[];
  citations: Citation[];
  warnings: AnswerWarning[];
  coverage: SummaryCoverage | null;
}

export type Message = QuestionMessage | AnswerMessage;

export interface StageTimings {
  retrieve: number;
  generate: number;
  verify: number;
}

export interface RetrievedSource extends PassageScores {
  /** Null when the answer does not cite this passage. */
  label: string | null;
  /** Null after the document was deleted. */
  source: (Source & { text: string }) | null;
}

export interface RunDetail {
  messageId: string;
  retrievalQuality: RetrievalQuality;
  /** False for summaries and page lookups, whose passages are chosen by position. */
  isRankedByScore: boolean;
  timingsMs: StageTimings;
  /** Characters sent to the private cloud, or null when nothing was sent. */
  sentChars: number | null;
  modelCallCount: number;
  passages: RetrievedSource[];
}
