import { classifyFollowUp } from '@/lib/answering/requests/classify-follow-up';
import { extractTopic } from '@/lib/answering/requests/classify-request';
import { listSubjectTerms } from '@/lib/answering/requests/request-words';
import type { AnswerRun } from '@/lib/answering/run/answer-run';
import type { Turn } from '@/lib/answering/run/load-history';
import { gradeRetrieval } from '@/lib/retrieval/grade-retrieval';
import type { Passage, Retrieval, RetrievalQuality, ScoredPassage } from '@/lib/retrieval/passage';

import { mergeRankings } from './order-items';
import { findPassagesAtSpans, searchDocuments } from './search-documents';

interface ThreadRetrieval {
  /** Most important first. */
  passages: (Passage | ScoredPassage)[];
  quality: RetrievalQuality;
  /** The query, with the subject that a follow-up leaves out. */
  query: string;
  /** Empty for a standalone question, so that no earlier answer reaches its prompt. */
  history: Turn[];
}

// With more terms of its own, a question must match by itself: "Is it going to rain in Paris?".
const MAX_DEPENDENT_TERM_COUNT = 2;

/** Retrieves for `query`, and keeps the subject and sources of the thread if it is a follow-up. */
export async function retrieveInThread(run: AnswerRun, query: string): Promise<ThreadRetrieval> {
  const lastTurn = run.history.at(-1);
  const kind = classifyFollowUp(query);
  if (lastTurn && kind === 'continuation') return retrieveContinuation(run, lastTurn);

  const retrieval = await searchDocuments(run, query, {
    previousQuestions: run.history.map(({ question }) => question),
    candidateSpans: lastTurn?.sources,
  });
  const isUnrelated =
    retrieval.quality === 'none' && listSubjectTerms(query).length > MAX_DEPENDENT_TERM_COUNT;
  if (lastTurn && kind === 'reference' && !isUnrelated) {
    return retrieveReference(run, { lastTurn, query, ownRetrieval: retrieval });
  }
  return { ...retrieval, query, history: kind === 'ellipsis' ? run.history : [] };
}

/** Returns the topic of the latest question that named one of its own. A summary has none. */
export function getThreadTopic({ history, selectedDocuments }: AnswerRun): string | null {
  const turn =
    history.findLast(({ question }) => classifyFollowUp(question) === 'ellipsis') ?? history[0];
  return turn ? extractTopic(turn.question, selectedDocuments) : null;
}

async function retrieveContinuation(run: AnswerRun, lastTurn: Turn): Promise<ThreadRetrieval> {
  const topics = [getThreadTopic(run), extractTopic(lastTurn.question, run.selectedDocuments)];
  const query = [...new Set(topics)].join(' ');
  const retrieval = await searchDocuments(run, query, { candidateSpans: lastTurn.sources });
  const citedPassages = await loadCitedPassages(run, lastTurn, retrieval);
  const otherPassages = retrieval.quality === 'none' ? [] : retrieval.passages;
  const earlierQuality = lastTurn.hasWeakSupport ? 'weak' : 'strong';
  return {
    passages: mergeRankings([[...citedPassages, ...otherPassages]]),
    quality: citedPassages.length > 0 ? earlierQuality : retrieval.quality,
    query,
    history: run.history,
  };
}

async function retrieveReference(
  run: AnswerRun,
  followUp: { lastTurn: Turn; query: string; ownRetrieval: Retrieval },
): Promise<ThreadRetrieval> {
  const { lastTurn, ownRetrieval } = followUp;
  const query = [getThreadTopic(run), followUp.query].join(' ');
  const retrieval = await searchDocuments(run, query, { candidateSpans: lastTurn.sources });
  const citedPassages = await loadCitedPassages(run, lastTurn, retrieval);
  return {
    passages: mergeRankings([citedPassages, retrieval.passages, ownRetrieval.passages]),
    quality: gradeRetrieval(Math.max(retrieval.bestScore, ownRetrieval.bestScore)),
    query,
    history: run.history,
  };
}

/** Returns the passages that `turn` cited, with their scores where `retrieval` has them. */
async function loadCitedPassages(
  run: AnswerRun,
  turn: Turn,
  retrieval: Retrieval,
): Promise<Passage[]> {
  const passages = await findPassagesAtSpans(run, turn.sources);
  return passages.map(
    (passage) => retrieval.passages.find(({ chunkId }) => chunkId === passage.chunkId) ?? passage,
  );
}
