import { listPassagesInSpan } from '@/lib/database/chunk-repository';
import { listDocuments } from '@/lib/database/document-repository';
import { deleteLibrary } from '@/lib/importing/deletion';
import type { Passage } from '@/lib/retrieval/passage';
import { retrievePassages } from '@/lib/retrieval/retrieve-passages';
import type { Runtime } from '@/lib/runtime/runtime';
import { importLibrary } from '@/scripts/support/import-library';
import { runWithTemporaryRuntime } from '@/scripts/support/run-with-temporary-runtime';

import type { QuestionOutcome, RetrievedText } from './compute-metrics';
import type { EvaluationQuestion, EvaluationSet } from './read-evaluation-set';
import { buildStemmedMiniSearch } from './stemmed-mini-search';

const RESULT_LIMIT = 24;

/** Each engine's outcomes. Ibid's are in the order of the set's questions. */
export interface SetOutcomes {
  ibid: QuestionOutcome[];
  miniSearch: QuestionOutcome[];
}

/** Imports each library with the app's pipeline, and searches the same chunks with both engines. */
export function runEvaluationSet(set: EvaluationSet): Promise<SetOutcomes> {
  return runWithTemporaryRuntime(async (runtime) => {
    const outcomes: SetOutcomes = { ibid: [], miniSearch: [] };
    for (const { documentPaths, questions } of set.libraries) {
      const libraryId = await importLibrary(runtime, documentPaths);
      for (const question of questions) {
        outcomes.ibid.push(await searchWithIbid(runtime, libraryId, question));
      }
      const passages = await listLibraryPassages(runtime, libraryId);
      outcomes.miniSearch.push(...searchWithMiniSearch(passages, questions));
      await deleteLibrary(runtime, libraryId);
    }
    const getIndex = (outcome: QuestionOutcome): number => set.questions.indexOf(outcome.question);
    outcomes.ibid.sort((first, second) => getIndex(first) - getIndex(second));
    return outcomes;
  });
}

async function searchWithIbid(
  runtime: Runtime,
  libraryId: string,
  question: EvaluationQuestion,
): Promise<QuestionOutcome> {
  const { passages, bestScore } = await retrievePassages(runtime, {
    libraryId,
    question: question.question,
    previousQuestions: question.previousQuestions,
    limit: RESULT_LIMIT,
  });
  return { question, bestScore, results: passages.map(toRetrievedText) };
}

async function listLibraryPassages(runtime: Runtime, libraryId: string): Promise<Passage[]> {
  const documents = await listDocuments(runtime.database, libraryId);
  const wholeText = { startOffset: 0, endOffset: Number.MAX_SAFE_INTEGER };
  const passageLists = await Promise.all(
    documents.map(({ id, sha256 }) =>
      listPassagesInSpan(runtime.database, { documentId: id, sha256, ...wholeText }),
    ),
  );
  return passageLists.flat();
}

function searchWithMiniSearch(
  passages: Passage[],
  questions: EvaluationQuestion[],
): QuestionOutcome[] {
  const miniSearch = buildStemmedMiniSearch(passages.map((passage) => passage.text));
  return questions.map((question) => {
    const matches = miniSearch.search(question.question).slice(0, RESULT_LIMIT);
    const results = matches.map((match) => toRetrievedText(passages[match.id]));
    return { question, bestScore: matches[0]?.score ?? 0, results };
  });
}

function toRetrievedText({ fileName, text }: Passage): RetrievedText {
  return { documentName: fileName, text };
}
