import type { DocumentSpan, SourceLocation } from '@/lib/documents/document';
import type { VerificationStatus } from '@/lib/verification/sentence-check';

import type {
  AnswerBlock,
  AnswerMessage,
  AnswerMode,
  AnswerWarning,
  MessageStatus,
  RetrievedSource,
  Route,
  RunDetail,
} from './message';

// These types name documents by identifier and quote them by offset, so that deleting a document
// leaves neither its text nor its file name in a thread.

export type StoredBlock =
  | Exclude<AnswerBlock, { kind: 'documentHeading' }>
  | { kind: 'documentHeading'; documentId: string | null };

export type StoredWarning =
  | Exclude<AnswerWarning, { fileNames: string[] }>
  | { kind: 'documentsImporting' | 'documentsFailed'; documentIds: string[] };

export interface MessageContent extends Pick<AnswerMessage, 'abstention' | 'coverage'> {
  /** The sentences of a `quote` block have empty text. */
  blocks: StoredBlock[];
  /** The span of "Ask about this passage", kept for Retry. */
  chosenPassage: DocumentSpan | null;
}

export interface StoredMessage {
  id: string;
  threadId: string;
  role: 'user' | 'assistant';
  /** The question, or the part of an answer that a model wrote. */
  text: string;
  mode: AnswerMode;
  status: MessageStatus;
  route: Route;
  verification: VerificationStatus;
  content: MessageContent;
  createdAt: string;
}

export interface StoredSource extends DocumentSpan, SourceLocation {}

export interface StoredCitation {
  id: string;
  messageId: string;
  label: string;
  /** The chunk at the time of the answer. It is never read back: a rebuild replaces chunks. */
  chunkId: string;
  score: number;
  source: StoredSource;
}

export interface StoredRunDetail extends Omit<RunDetail, 'passages'> {
  warnings: StoredWarning[];
  passages: (Omit<RetrievedSource, 'source'> & { source: StoredSource | null })[];
}
