import { z } from 'zod';

import { ANSWER_MODES } from './message';
import type {
  MessageContent,
  StoredBlock,
  StoredCitation,
  StoredMessage,
  StoredRunDetail,
  StoredWarning,
} from './stored-answer';

export const THREAD_ARCHIVE_VERSION = 1;

/** A reason code. Any identifier passes, so that the lists of codes are declared only as types. */
function createCodeSchema(): z.ZodType<never> {
  return z.custom<never>((value) => typeof value === 'string' && /^[a-z]+$/i.test(value));
}

const count = z.int().nonnegative();
const label = z.string().regex(/^S\d+$/);
const textSpan = z.object({ startOffset: count, endOffset: count });
const documentSpan = textSpan.extend({ documentId: z.string(), sha256: z.string() });

const source = documentSpan.extend({
  page: count.nullable(),
  startSec: z.number().nullable(),
  endSec: z.number().nullable(),
  // A heading is document text, so archives omit it.
  heading: z.null().default(null),
});

const check = z.discriminatedUnion('status', [
  z.object({ status: z.literal('supported') }),
  z.object({
    status: z.literal('unsupported'),
    findings: z.array(z.object({ reason: createCodeSchema(), excerpt: z.string().nullable() })),
  }),
  z.object({ status: z.literal('notChecked'), reason: createCodeSchema() }),
]);

const sentenceCitations = z.array(z.object({ label, supportSpan: textSpan.nullable() }));

const sentence = z.object({
  text: z.string(),
  emphasisSpans: z.array(textSpan),
  citations: sentenceCitations,
  check: check.nullable(),
});

const block: z.ZodType<StoredBlock> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('paragraph'), sentences: z.array(sentence) }),
  z.object({ kind: z.literal('listItem'), marker: z.string(), sentences: z.array(sentence) }),
  z.object({
    kind: z.literal('quote'),
    sentences: z.array(sentence.extend({ citations: sentenceCitations.length(1) })),
  }),
  z.object({ kind: z.literal('heading'), text: z.string() }),
  z.object({
    kind: z.literal('rangeHeading'),
    unit: z.enum(['page', 'slide', 'second', 'part']),
    start: z.number(),
    end: z.number(),
  }),
  z.object({ kind: z.literal('documentHeading'), documentId: z.string().nullable() }),
  z.object({ kind: z.literal('noEvidence') }),
  z.object({ kind: z.literal('rowCount'), rowCount: count, label }),
]);

const content: z.ZodType<MessageContent> = z.object({
  blocks: z.array(block),
  abstention: z.object({ reason: createCodeSchema(), searchedDocumentCount: count }).nullable(),
  coverage: z
    .object({
      unit: createCodeSchema(),
      readCount: count,
      totalCount: count,
      isComplete: z.boolean(),
    })
    .nullable(),
  chosenPassage: documentSpan.nullable(),
});

const message: z.ZodType<Omit<StoredMessage, 'threadId'>> = z.object({
  id: z.string(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  mode: z.enum(ANSWER_MODES),
  status: z.enum(['complete', 'cancelled', 'failed']),
  route: z.enum(['onDevice', 'cloud', 'none']),
  verification: z.enum(['verified', 'unverified', 'notChecked']),
  content,
  createdAt: z.iso.datetime(),
});

const citation: z.ZodType<StoredCitation> = z.object({
  id: z.string(),
  messageId: z.string(),
  label,
  chunkId: z.string(),
  score: z.number(),
  source,
});

const warning: z.ZodType<StoredWarning> = z.union([
  z.object({ kind: z.literal('weakSupport') }),
  z.object({ kind: z.literal('lowOcrConfidence'), label }),
  z.object({
    kind: z.enum(['documentsImporting', 'documentsFailed']),
    documentIds: z.array(z.string()),
  }),
  z.object({ kind: z.enum(['modelFailed', 'cloudNotUsed']), reason: createCodeSchema() }),
  z.object({ kind: z.literal('fewerPassages'), usedCount: count, retrievedCount: count }),
]);

const runDetail: z.ZodType<StoredRunDetail> = z.object({
  messageId: z.string(),
  retrievalQuality: z.enum(['strong', 'weak', 'none']),
  isRankedByScore: z.boolean(),
  warnings: z.array(warning),
  timingsMs: z.object({ retrieve: z.number(), generate: z.number(), verify: z.number() }),
  sentChars: count.nullable(),
  modelCallCount: count,
  passages: z.array(
    z.object({
      label: label.nullable(),
      score: z.number(),
      keywordScore: z.number(),
      semanticScore: z.number(),
      source: source.nullable(),
    }),
  ),
});

export const archiveVersionSchema = z.object({ version: z.int() });

export const threadArchiveSchema = z.object({
  version: z.literal(THREAD_ARCHIVE_VERSION),
  thread: z.object({
    id: z.string().min(1),
    title: z.string(),
    documentIds: z.array(z.string()).nullable(),
    updatedAt: z.iso.datetime(),
  }),
  messages: z.array(message),
  citations: z.array(citation),
  runDetails: z.array(runDetail),
});

export type ThreadArchive = z.infer<typeof threadArchiveSchema>;
