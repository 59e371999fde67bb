import { MODE_LIMITS } from '@/lib/answering/mode-limits';
import { listQuestionParts } from '@/lib/answering/requests/list-question-parts';
import type { AnswerRun } from '@/lib/answering/run/answer-run';

import { createAbstention, createEvidence, type Abstention, type Evidence } from './evidence';
import { mergeRankings } from './order-items';
import { retrieveInThread } from './retrieve-in-thread';
import { searchDocuments } from './search-documents';
import { splitQuestion } from './split-question';

/** Grades the question itself before any model call, then adds the passages of sub-questions. */
export async function gatherSearchEvidence(
  run: AnswerRun,
  ownQuery: string,
): Promise<Evidence | Abstention> {
  const { query, history, ...wholeRetrieval } = await retrieveInThread(run, ownQuery);
  // No passage matches all of a message that asks several things, so each is also graded alone.
  const partRetrievals = await Promise.all(
    listQuestionParts(ownQuery).map((part) =>
      searchDocuments(run, part, { previousQuestions: [query] }),
    ),
  );
  const matches = [...partRetrievals, wholeRetrieval].filter(({ quality }) => quality !== 'none');
  if (matches.length === 0) return createAbstention('noMatch', wholeRetrieval.passages);

  const rankings = matches.map(({ passages }) => passages);
  const subQuestions = await splitQuestion(run, history);
  for (const subQuestion of subQuestions) {
    const retrieval = await searchDocuments(run, subQuestion, { previousQuestions: [query] });
    if (retrieval.quality !== 'none') rankings.push(retrieval.passages);
  }
  const bestPassages = mergeRankings(rankings).slice(0, MODE_LIMITS[run.mode].passageCount);
  return createEvidence({
    task: 'answer',
    sections: [{ heading: null, passages: bestPassages }],
    isRankedByScore: true,
    query,
    quality: matches.some(({ quality }) => quality === 'strong') ? 'strong' : 'weak',
    history,
    subQuestions,
  });
}
