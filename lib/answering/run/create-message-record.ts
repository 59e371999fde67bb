import { formatPlainText } from '@/lib/answer-text/format-plain-text';
import { renumberCitations } from '@/lib/answer-text/renumber-citations';
import type { TextBlock } from '@/lib/answer-text/text-block';
import { formatLabel, listCitedLabels } from '@/lib/threads/answer-blocks';
import type { AnswerBlock } from '@/lib/threads/message';
import type { MessageRecord } from '@/lib/threads/store-message';
import type {
  StoredBlock,
  StoredMessage,
  StoredRunDetail,
  StoredSource,
  StoredWarning,
} from '@/lib/threads/stored-answer';

import type { AnswerDraft } from './answer-draft';
import type { AnswerRun } from './answer-run';

type RelabeledPassage = Omit<AnswerDraft['passages'][number], 'label'> & { label: string | null };

/** Renumbers the labels by first use, and replaces source text and file names by references. */
export function createMessageRecord(
  run: AnswerRun,
  draft: AnswerDraft,
  answerMessage: StoredMessage,
): MessageRecord {
  const messageId = answerMessage.id;
  const citedLabels = listCitedLabels(draft.blocks);
  const passages = draft.passages.map((passage) => {
    const index = citedLabels.indexOf(passage.label);
    return { ...passage, label: index < 0 ? null : formatLabel(index) };
  });
  return {
    message: completeMessage(run, draft, answerMessage),
    citations: passages.flatMap(({ label, chunkId, score, ...passage }) => {
      if (label === null) return [];
      const id = run.context.services.createUuid();
      return { id, messageId, label, chunkId, score, source: toStoredSource(passage) };
    }),
    runDetail: { messageId, ...createRunDetail(run, draft, passages) },
  };
}

function completeMessage(
  run: AnswerRun,
  { status, route, verification, coverage, abstentionReason: reason, ...draft }: AnswerDraft,
  answerMessage: StoredMessage,
): StoredMessage {
  const { blocks } = renumberCitations(draft.blocks);
  return {
    ...answerMessage,
    text: formatPlainText(blocks.filter(isModelWritten)),
    status,
    route,
    verification,
    content: {
      blocks: blocks.map(toStoredBlock),
      abstention: reason && { reason, searchedDocumentCount: run.searchableDocuments.length },
      coverage,
      chosenPassage: run.chosenPassage,
    },
  };
}

function createRunDetail(
  run: AnswerRun,
  draft: AnswerDraft,
  passages: RelabeledPassage[],
): Omit<StoredRunDetail, 'messageId'> {
  return {
    retrievalQuality: draft.quality,
    isRankedByScore: draft.isRankedByScore,
    warnings: [...listEvidenceWarnings(draft, passages), ...run.warnings],
    timingsMs: run.getTimingsMs(),
    sentChars: run.sentChars,
    modelCallCount: run.modelCallCount,
    passages: passages.map(({ label, score, keywordScore, semanticScore, ...passage }) => ({
      label,
      score,
      keywordScore,
      semanticScore,
      source: toStoredSource(passage),
    })),
  };
}

function listEvidenceWarnings(draft: AnswerDraft, passages: RelabeledPassage[]): StoredWarning[] {
  const warnings = passages.flatMap<StoredWarning>(({ label, hasLowConfidence }) =>
    label !== null && hasLowConfidence ? { kind: 'lowOcrConfidence', label } : [],
  );
  const hasWeakSupport = draft.quality === 'weak' && draft.blocks.length > 0;
  return hasWeakSupport ? [{ kind: 'weakSupport' }, ...warnings] : warnings;
}

function isModelWritten(block: AnswerBlock): block is TextBlock {
  return block.kind === 'paragraph' || block.kind === 'listItem' || block.kind === 'heading';
}

function toStoredBlock(block: AnswerBlock): StoredBlock {
  if (block.kind === 'documentHeading') {
    return { kind: block.kind, documentId: block.document?.documentId ?? null };
  }
  if (block.kind !== 'quote') return block;
  return { ...block, sentences: block.sentences.map((sentence) => ({ ...sentence, text: '' })) };
}

/** Copies only the fields of a StoredSource: a passage also has text and a file name. */
function toStoredSource(passage: StoredSource): StoredSource {
  const { documentId, sha256, startOffset, endOffset, page, startSec, endSec, heading } = passage;
  return { documentId, sha256, startOffset, endOffset, page, startSec, endSec, heading };
}
