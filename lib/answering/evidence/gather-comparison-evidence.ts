import { MODE_LIMITS } from '@/lib/answering/mode-limits';
import { classifyFollowUp } from '@/lib/answering/requests/classify-follow-up';
import type { ComparisonRequest } from '@/lib/answering/requests/classified-request';
import type { AnswerRun } from '@/lib/answering/run/answer-run';

import { compareOnTopic, MAX_ASPECT_COUNT } from './compare-on-topic';
import type { Abstention, Evidence } from './evidence';
import { gatherSearchEvidence } from './gather-search-evidence';
import { gatherSummaryEvidence } from './gather-summary-evidence';
import { listSharedTopics } from './list-topics';
import { getThreadTopic } from './retrieve-in-thread';
import { splitQuestion } from './split-question';

/** Takes the topic from the request, else from the thread, else from the documents' headings. */
export async function gatherComparisonEvidence(
  run: AnswerRun,
  request: ComparisonRequest,
): Promise<Evidence | Abstention> {
  const isFollowUp = request.topic === null && classifyFollowUp(run.question) !== 'standalone';
  const history = isFollowUp ? run.history : [];
  const topic = isFollowUp ? getThreadTopic(run) : request.topic;
  if (topic === null) return compareWholeDocuments(run);
  if (run.searchableDocuments.length === 1) return gatherSearchEvidence(run, topic);
  return compareOnTopic(run, { topic, history }, () => splitQuestion(run, history));
}

/** Documents that share no heading are summarized side by side. */
async function compareWholeDocuments(run: AnswerRun): Promise<Evidence> {
  const { passageCount } = MODE_LIMITS[run.mode];
  const documents = run.searchableDocuments;
  const sharedTopics = await listSharedTopics(
    run.context.database,
    documents.slice(0, passageCount),
  );
  const aspects = sharedTopics.slice(0, MAX_ASPECT_COUNT);
  if (documents.length > 1 && aspects.length > 0) {
    const subQuestions = aspects.map((aspect) => `What does each file say about ${aspect}?`);
    const subject = { topic: aspects.join(', '), history: [] };
    const evidence = await compareOnTopic(run, subject, async () => subQuestions);
    if (evidence.kind === 'evidence') return evidence;
  }
  return gatherSummaryEvidence(run, documents, passageCount);
}
