import { listChunkOutlines, listSearchableDocumentIds } from '@/lib/database/chunk-repository';
import { listDocuments } from '@/lib/database/document-repository';
import type { LibraryDocument } from '@/lib/documents/document';
import { retrievePassages } from '@/lib/retrieval/retrieve-passages';
import type { AppContext } from '@/lib/runtime/app-context';

import { interleaveLists } from './evidence/order-items';
import { isApparatusHeading } from './evidence/sample-passages';
import { classifyRequest } from './requests/classify-request';
import { getBaseName } from './requests/find-named-documents';

const SUGGESTION_COUNT = 3;
// Each candidate costs one search.
const MAX_CANDIDATES_PER_DOCUMENT = 5;

const HEADING_NUMBER =
  /^(?:(?:chapter|section|article|part|appendix) [\w.]+\W*|[\d.)]+\s+|[A-Z]{1,4}[.)]\s+)/i;
/** One to four words without digits or punctuation. */
const TOPIC = /^[^\s\d.,:;!?()|_]{3,}(?: [^\s\d.,:;!?()|_]+){0,3}$/;
const GENERIC_HEADING =
  /^(?:abstract|introduction|background|overview|summary|conclusions?|general|miscellaneous|other|notes?|preface|recitals|definitions|sheet|title)$|^(?:how|what|why|when|where|who) /i;

/**
 * Suggests questions about the documents' own headings. Each is searched first and kept only with
 * strong support. Summaries, which never abstain, fill the rest. An empty library gets none.
 */
export async function suggestQuestions(
  context: AppContext,
  { libraryId, documentIds }: { libraryId: string; documentIds: string[] | null },
): Promise<string[]> {
  const searchableIds = new Set(await listSearchableDocumentIds(context.database, libraryId));
  const documents = (await listDocuments(context.database, libraryId))
    .filter(({ id }) => searchableIds.has(id) && (documentIds?.includes(id) ?? true))
    .slice(0, SUGGESTION_COUNT);

  const questionLists: string[][] = [];
  for (const document of documents) questionLists.push(await listQuestions(context, document));
  const summaryRequests = documents.map(({ fileName }) => `Summarize ${fileName}`);
  const suggestions = new Set([...interleaveLists(questionLists), ...summaryRequests]);
  return [...suggestions].slice(0, SUGGESTION_COUNT);
}

async function listQuestions(context: AppContext, document: LibraryDocument): Promise<string[]> {
  const questions: string[] = [];
  for (const topic of await listTopics(context, document)) {
    const question = `What does “${getBaseName(document.fileName)}” say about ${topic}?`;
    if (await hasStrongSupport(context, document, question)) questions.push(question);
    if (questions.length === SUGGESTION_COUNT) break;
  }
  return questions;
}

async function listTopics(context: AppContext, document: LibraryDocument): Promise<string[]> {
  const outlines = await listChunkOutlines(context.database, document.id);
  // The first heading is the document's title.
  const headings = [...new Set(outlines.flatMap(({ heading }) => heading ?? []))].slice(1);
  return headings
    .map((heading) => heading.replace(HEADING_NUMBER, '').replace(/[.:]$/, ''))
    .filter((topic) => TOPIC.test(topic) && !GENERIC_HEADING.test(topic))
    .filter((topic) => !isApparatusHeading(topic))
    .slice(0, MAX_CANDIDATES_PER_DOCUMENT)
    .map(toRunningCase);
}

/** Lowers title case and all capitals, and keeps an acronym among other words. */
function toRunningCase(heading: string): string {
  if (heading === heading.toUpperCase()) return heading.toLowerCase();
  return heading.replace(/\b[A-Z][a-z]+\b/g, (word) => word.toLowerCase());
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
