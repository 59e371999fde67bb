import type { EvidencePassage } from '@/lib/answering/evidence/evidence';
import { locateSentence } from '@/lib/retrieval/locate-sentence';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';
import { listSentences } from '@/lib/threads/answer-blocks';
import type { AnswerBlock } from '@/lib/threads/message';

/** Gives each cited passage the location of its first cited sentence. */
export function applyCitedLocations(
  executor: SqlExecutor,
  passages: EvidencePassage[],
  blocks: AnswerBlock[],
): Promise<EvidencePassage[]> {
  const citations = listSentences(blocks).flatMap((sentence) => sentence.citations);
  return Promise.all(
    passages.map(async (passage) => {
      const span = citations.find(({ label }) => label === passage.label)?.supportSpan;
      return span ? { ...passage, ...(await locateSentence(executor, passage, span)) } : passage;
    }),
  );
}
