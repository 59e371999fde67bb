import type { LibraryDocument } from '@/lib/documents/document';
import { listLibraryDocuments } from '@/lib/documents/list-library-documents';
import { retrievePassages } from '@/lib/retrieval/retrieve-passages';
import type { AppContext } from '@/lib/runtime/app-context';

import { listTopics } from './evidence/list-topics';
import { interleaveLists } from './evidence/order-items';
import { classifyRequest } from './requests/classify-request';
import { getBaseName } from './requests/find-named-documents';

const SUGGESTION_COUNT = 3;
// Each candidate costs one search.
const MAX_CANDIDATES_PER_DOCUMENT = 5;

/**
 * Suggests questions about the documents' own headings. Each is searched first and kept only with
 * strong support. Summaries, which never abstain, fill the rest. An empty library gets none.
 */
export async function suggestQuestions(
  context: AppContext,
  { libraryId, documentIds }: { libraryId: string; documentIds: string[] | null },
): Promise<string[]> {
  const documents = (await listLibraryDocuments(context.database, libraryId))
    .filter(({ id, isSearchable }) => isSearchable && (documentIds?.includes(id) ?? true))
    .slice(0, SUGGESTION_COUNT);

  const questionLists: string[][] = [];
  for (const document of documents) questionLists.push(await listQuestions(context, document));
  const summaryRequests = documents.map(({ fileName }) => `Summarize ${fileName}`);
  const suggestions = new Set([...interleaveLists(questionLists), ...summaryRequests]);
  return [...suggestions].slice(0, SUGGESTION_COUNT);
}

async function listQuestions(context: AppContext, document: LibraryDocument): Promise<string[]> {
  const questions: string[] = [];
  const topics = await listTopics(context.database, document);
  // A topic of several words, such as "security deposit", makes a more specific question.
  topics.sort((first, second) => Number(second.includes(' ')) - Number(first.includes(' ')));
  for (const topic of topics.slice(0, MAX_CANDIDATES_PER_DOCUMENT)) {
    const question = `What does “${getBaseName(document.fileName)}” say about ${topic}?`;
    if (await hasStrongSupport(context, document, question)) questions.push(question);
    if (questions.length === SUGGESTION_COUNT) break;
  }
  return questions;
}

async function hasStrongSupport(
  context: AppContext,
  document: LibraryDocument,
  question: string,
): Promise<boolean> {
  const request = classifyRequest(question, [document]);
  if (request.kind !== 'search') return false;
  const { quality } = await retrievePassages(context, {
    libraryId: document.libraryId,
    documentIds: [document.id],
    question: request.query,
    limit: 1,
  });
  return quality === 'strong';
}
