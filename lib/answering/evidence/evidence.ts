import type { Turn } from '@/lib/answering/run/load-history';
import type { LibraryDocument } from '@/lib/documents/document';
import type { Passage, RetrievalQuality, ScoredPassage } from '@/lib/retrieval/passage';
import { formatLabel } from '@/lib/threads/answer-blocks';
import type { AbstentionReason, AnswerBlock, SummaryCoverage } from '@/lib/threads/message';

import { interleaveLists } from './order-items';

type WritingTask = 'answer' | 'summary' | 'comparison';

export type EvidencePassage = ScoredPassage & { label: string };

export type SectionHeading = Extract<AnswerBlock, { kind: 'rangeHeading' | 'documentHeading' }>;

/** One part of the answer. An answer to a question has a single section with no heading. */
export interface Section<Item extends Passage = EvidencePassage> {
  heading: SectionHeading | null;
  /** Most important first. */
  passages: Item[];
  /** True when the passages may be off the topic, so that the model may leave the section out. */
  isDoubtful?: boolean;
}

/** The passages that an answer is written from. */
export interface Evidence<Item extends Passage = EvidencePassage> {
  kind: 'evidence';
  task: WritingTask;
  sections: Section<Item>[];
  /** The text that sentences are ranked against for quoting. Null when there is no topic. */
  query: string | null;
  quality: RetrievalQuality;
  isRankedByScore: boolean;
  /** The earlier turns that the question depends on. */
  history: Turn[];
  subQuestions: string[];
  /** True when no model may write from these passages. */
  isQuoteOnly: boolean;
  measureCoverage: (readPassages: Passage[]) => SummaryCoverage | null;
}

export interface Abstention {
  kind: 'abstention';
  reason: AbstentionReason;
  closestPassages: EvidencePassage[];
}

type UnlabeledEvidence = Evidence<Passage | ScoredPassage>;

const CLOSEST_PASSAGE_COUNT = 3;

// For passages that were chosen by position.
const NO_SCORES = { score: 0, keywordScore: 0, semanticScore: 0 };

/** Labels the passages: in document order for a summary, otherwise most important first. */
export function createEvidence(
  fields: Pick<UnlabeledEvidence, 'task' | 'sections'> & Partial<UnlabeledEvidence>,
): Evidence {
  const labelOrder = fields.sections.flatMap(({ passages }) =>
    fields.isRankedByScore
      ? passages
      : [...passages].sort((first, second) => first.ordinal - second.ordinal),
  );
  return {
    kind: 'evidence',
    query: null,
    quality: 'strong',
    isRankedByScore: false,
    history: [],
    subQuestions: [],
    isQuoteOnly: false,
    measureCoverage: () => null,
    ...fields,
    sections: fields.sections.map((section) => ({
      ...section,
      passages: section.passages.map((item) => labelPassage(item, labelOrder.indexOf(item))),
    })),
  };
}

export function createAbstention(reason: AbstentionReason, passages: Passage[] = []): Abstention {
  const closestPassages = passages.slice(0, CLOSEST_PASSAGE_COUNT).map(labelPassage);
  return { kind: 'abstention', reason, closestPassages };
}

/** Most important first: the sections take turns, so that any prefix draws on as many as it can. */
export function listPassages(evidence: Evidence): EvidencePassage[] {
  return interleaveLists(evidence.sections.map(({ passages }) => passages));
}

export function createDocumentHeading({ id, fileName, format }: LibraryDocument): SectionHeading {
  return { kind: 'documentHeading', document: { documentId: id, fileName, format } };
}

export function labelPassage(passage: Passage | ScoredPassage, index: number): EvidencePassage {
  return { ...NO_SCORES, ...passage, label: formatLabel(index) };
}
