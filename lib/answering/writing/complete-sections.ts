import type { TextBlock } from '@/lib/answer-text/text-block';
import type { Evidence, EvidencePassage } from '@/lib/answering/evidence/evidence';
import { MODE_LIMITS } from '@/lib/answering/mode-limits';
import type { AnswerRun } from '@/lib/answering/run/answer-run';
import { createTimeSlicer } from '@/lib/async/time-slicer';
import type { AnswerBlock } from '@/lib/threads/message';
import type { SentenceCheck } from '@/lib/verification/sentence-check';

import { groupBySection } from './group-by-section';
import { quotePassages } from './quote-passages';

const ANSWER_QUOTE_COUNT = 3;
const COMPARISON_QUOTE_COUNT = 2;
const SUMMARY_QUOTES_PER_PASSAGE = 2;

/**
 * Lays out the written text under its headings, and quotes each section that has none. With no
 * written text at all, this is the answer that the app gives without a model.
 */
export async function completeSections(
  run: AnswerRun,
  evidence: Evidence,
  written: { blocks: TextBlock[]; readPassages: EvidencePassage[] },
): Promise<AnswerBlock[]> {
  const hasWrittenText = written.blocks.length > 0;
  // An exact copy is a supported sentence of a summary. As a reply to a question it may be about
  // something else, and nothing has checked that.
  const check: SentenceCheck =
    hasWrittenText && evidence.task === 'summary'
      ? { status: 'supported' }
      : { status: 'notChecked', reason: 'quoted' };
  const maxQuoteCount = hasWrittenText ? 1 : getQuoteCountPerSection(run, evidence);
  const timeSlicer = createTimeSlicer();

  const answerBlocks: AnswerBlock[] = [];
  for (const { section, blocks } of groupBySection(evidence, written.blocks)) {
    const { heading, passages, isDoubtful } = section;
    const isRuledOut = isDoubtful && written.readPassages.includes(passages[0]);
    if (heading) answerBlocks.push(heading);
    if (blocks.length > 0) {
      answerBlocks.push(...blocks);
    } else if (passages.length === 0 || isRuledOut) {
      answerBlocks.push({ kind: 'noEvidence' });
    } else {
      const request = { passages, query: evidence.query, maxQuoteCount, check };
      answerBlocks.push(...(await quotePassages(run.context, request)));
      await timeSlicer.yieldIfDue();
    }
  }
  return answerBlocks;
}

function getQuoteCountPerSection({ mode }: AnswerRun, { task, sections }: Evidence): number {
  if (task === 'answer') return ANSWER_QUOTE_COUNT;
  if (task === 'comparison') return COMPARISON_QUOTE_COUNT;
  const sentenceCount = Math.ceil(MODE_LIMITS[mode].summary.sentenceCount / sections.length);
  return Math.min(sentenceCount, sections[0].passages.length * SUMMARY_QUOTES_PER_PASSAGE);
}
