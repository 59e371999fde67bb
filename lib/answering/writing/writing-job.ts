import { renumberCitations } from '@/lib/answer-text/renumber-citations';
import type { TextBlock } from '@/lib/answer-text/text-block';
import {
  listPassages,
  type Evidence,
  type EvidencePassage,
} from '@/lib/answering/evidence/evidence';
import { MODE_LIMITS } from '@/lib/answering/mode-limits';
import type { PromptTemplate } from '@/lib/answering/prompts/build-prompt';
import type { AnswerRun } from '@/lib/answering/run/answer-run';
import type { GenerationFailureReason } from '@/lib/services/local-model';

import { listWrittenSections } from './group-by-section';
import type { ReplyFailureReason } from './interpret-reply';

/** What a model is asked to write, on the device or in the cloud. */
export interface WritingJob {
  evidence: Evidence;
  template: PromptTemplate;
  /** Most important first. */
  passages: EvidencePassage[];
}

export type WritingFailureReason = GenerationFailureReason | ReplyFailureReason;

export interface WritingResult {
  route: 'onDevice' | 'cloud';
  /** Not verified yet. With a failure, the text that was written before it. */
  blocks: TextBlock[];
  /** The passages of the prompts that the model replied to. */
  readPassages: EvidencePassage[];
  failureReason: WritingFailureReason | null;
}

const MAX_SENTENCES_PER_PASSAGE = 3;

export function createWritingJob(run: AnswerRun, evidence: Evidence): WritingJob {
  const { task: kind, history, subQuestions } = evidence;
  const passages = listPassages(evidence);
  const template: PromptTemplate = { kind, question: run.question, history, subQuestions };
  if (kind === 'summary') {
    const { sentenceCount } = MODE_LIMITS[run.mode].summary;
    template.sentenceLimit = Math.max(
      evidence.sections.length,
      Math.min(sentenceCount, passages.length * MAX_SENTENCES_PER_PASSAGE),
    );
  }
  return { evidence, template, passages };
}

/** Shows the text so far with the labels that it will keep, and its sources in the same order. */
export function reportWrittenText(run: AnswerRun, job: WritingJob, textBlocks: TextBlock[]): void {
  const { blocks, labelMap } = renumberCitations(listWrittenSections(job.evidence, textBlocks));
  const sources = [
    ...[...labelMap.keys()].flatMap((cited) => job.passages.filter(({ label }) => label === cited)),
    ...job.passages.filter(({ label }) => !labelMap.has(label)),
  ];
  run.reportProgress({ blocks, sources });
}
