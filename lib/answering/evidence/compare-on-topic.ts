import { MODE_LIMITS } from '@/lib/answering/mode-limits';
import { hasTopic } from '@/lib/answering/requests/request-words';
import type { AnswerRun } from '@/lib/answering/run/answer-run';
import type { Turn } from '@/lib/answering/run/load-history';
import type { LibraryDocument } from '@/lib/documents/document';
import { gradeRetrieval } from '@/lib/retrieval/grade-retrieval';
import type { Retrieval, ScoredPassage } from '@/lib/retrieval/passage';

import {
  createAbstention,
  createDocumentHeading,
  createEvidence,
  type Abstention,
  type Evidence,
  type Section,
} from './evidence';
import { interleaveLists, mergeRankings } from './order-items';
import { searchDocuments } from './search-documents';

interface DocumentResults {
  document: LibraryDocument;
  /** One per query. */
  retrievals: Retrieval[];
}

// Deep enough that a document with far more matching text does not hide the others.
const DOCUMENT_SEARCH_DEPTH = 200;
export const MAX_ASPECT_COUNT = 3;

/** Retrieves from each document separately, and grades the topic before any model call. */
export async function compareOnTopic(
  run: AnswerRun,
  { topic, history }: { topic: string; history: Turn[] },
  listSubQuestions: () => Promise<string[]>,
): Promise<Evidence | Abstention> {
  const documents = await selectDocuments(run, topic);
  const results: DocumentResults[] = documents.map((document) => ({ document, retrievals: [] }));
  await addRetrievals(run, results, listQueries(topic));
  const passages = results
    .flatMap(({ retrievals }) => retrievals.flatMap((retrieval) => retrieval.passages))
    .sort((first, second) => second.score - first.score);
  const quality = gradeRetrieval(passages[0]?.score ?? 0);
  if (quality === 'none') return createAbstention('noMatch', mergeRankings([passages]));

  const subQuestions = await listSubQuestions();
  await addRetrievals(run, results, subQuestions);
  const totalCount = run.searchableDocuments.length;
  return createEvidence({
    task: 'comparison',
    sections: limitPassages(results.map(createSection), MODE_LIMITS[run.mode].passageCount),
    isRankedByScore: true,
    query: topic,
    quality,
    history,
    subQuestions,
    measureCoverage: () =>
      documents.length < totalCount
        ? { unit: 'document', readCount: documents.length, totalCount, isComplete: false }
        : null,
  });
}

/** Keeps the best-matching documents when there are more than the mode has passages. */
async function selectDocuments(run: AnswerRun, topic: string): Promise<LibraryDocument[]> {
  const { passageCount } = MODE_LIMITS[run.mode];
  if (run.searchableDocuments.length <= passageCount) return run.searchableDocuments;
  const { passages } = await searchDocuments(run, topic, { limit: DOCUMENT_SEARCH_DEPTH });
  const bestIds = [...new Set(passages.map(({ documentId }) => documentId))].slice(0, passageCount);
  return run.searchableDocuments.filter(({ id }) => bestIds.includes(id));
}

/** A document that covers one aspect of "warranty and service" can fail the whole topic. */
function listQueries(topic: string): string[] {
  const aspects = topic.split(/,|\band\b/i).filter(hasTopic);
  return aspects.length > 1 ? [...aspects.slice(0, MAX_ASPECT_COUNT), topic] : [topic];
}

async function addRetrievals(
  run: AnswerRun,
  results: DocumentResults[],
  queries: string[],
): Promise<void> {
  for (const { document, retrievals } of results) {
    for (const query of queries) {
      retrievals.push(await searchDocuments(run, query, { documentIds: [document.id] }));
    }
  }
}

function createSection({ document, retrievals }: DocumentResults): Section<ScoredPassage> {
  const matches = retrievals.filter(({ quality }) => quality !== 'none');
  return {
    heading: createDocumentHeading(document),
    passages: mergeRankings(matches.map(({ passages }) => passages)),
    isDoubtful: matches.every(({ quality }) => quality === 'weak'),
  };
}

/** Shares `passageCount` passages equally among the sections. */
function limitPassages(
  sections: Section<ScoredPassage>[],
  passageCount: number,
): Section<ScoredPassage>[] {
  const kept = interleaveLists(sections.map(({ passages }) => passages)).slice(0, passageCount);
  return sections.map((section) => ({
    ...section,
    passages: section.passages.filter((passage) => kept.includes(passage)),
  }));
}
