import { isStopWord, splitWords, stemWord } from '@/lib/indexing/tokenize';
import type { AppContext } from '@/lib/runtime/app-context';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { buildSearchResult, type WordMatcher } from './build-search-result';
import { listTokensByPrefix } from './list-tokens-by-prefix';
import { locateSentence } from './locate-sentence';
import type { SearchResult } from './passage';
import { buildQuery, getStemEntry, SYNONYM_WEIGHT, type Query, type QueryTerm } from './query';
import { rankChunks } from './rank-chunks';
import { getSearchScope, type SearchScope } from './search-scope';

const MAX_RESULT_COUNT = 30;
const MAX_COMPLETION_COUNT = 24;
const COMPLETION_WEIGHT = 0.9;
const MIN_STEM_LENGTH = 3;

/** Searches as the user types: the last word also matches as a prefix, unless a space ends it. */
export async function searchLibrary(
  { database, lexicon }: AppContext,
  { libraryId, query: text }: { libraryId: string; query: string },
): Promise<SearchResult[]> {
  const query = await buildQuery(lexicon, text);
  query.terms.forEach(removeRelatedStems);
  const prefix = /\s$/.test(text) ? undefined : splitWords(text).at(-1);

  const passages = await database.runTransaction(async (transaction) => {
    const scope = await getSearchScope(transaction, { libraryId, documentIds: null });
    if (prefix && scope.chunkCount > 0) await addCompletions(transaction, scope, query, prefix);
    return rankChunks(transaction, { scope, query, limit: MAX_RESULT_COUNT });
  });
  const matchWord = createWordMatcher(query, prefix);
  const results = passages
    .filter((passage) => passage.keywordScore > 0)
    .map((passage) => buildSearchResult(passage, matchWord))
    .filter((result) => hasVisibleMatch(result, matchWord));
  // Consecutive chunks overlap, so both can match in the same sentence.
  return Promise.all(
    results
      .filter((result) => results.find((other) => isSameSentence(result, other)) === result)
      .map((result) => applySentenceLocation(database, result)),
  );
}

async function applySentenceLocation(
  executor: SqlExecutor,
  result: SearchResult,
): Promise<SearchResult> {
  const { passage, sentenceSpan } = result;
  // Reading the page is needed only where a result is labelled by its heading or time.
  if (passage.page !== null || (passage.heading ?? passage.startSec) === null) return result;
  const location = await locateSentence(executor, passage, sentenceSpan);
  return { ...result, passage: { ...passage, ...location } };
}

function isSameSentence(first: SearchResult, second: SearchResult): boolean {
  return (
    first.passage.documentId === second.passage.documentId &&
    first.sentenceSpan.startOffset === second.sentenceSpan.startOffset
  );
}

/** A merely related word ("beef" for "chicken") helps to rank, but is no match to highlight. */
function removeRelatedStems({ alternatives }: QueryTerm): void {
  for (const [token, weight] of alternatives) {
    if (weight < SYNONYM_WEIGHT) alternatives.delete(token);
  }
}

async function addCompletions(
  executor: SqlExecutor,
  scope: SearchScope,
  query: Query,
  prefix: string,
): Promise<void> {
  const stem = stemWord(prefix);
  let term = query.terms.find((candidate) => candidate.stem === stem);
  if (!term) {
    // The prefix is a stop word so far, as "can" is on the way to "cancel".
    term = { stem, weight: 1, alternatives: new Map() };
    query.terms.push(term);
  }
  const tokens = (await listTokensByPrefix(executor, scope, prefix)).slice(0, MAX_COMPLETION_COUNT);
  if (getStemEntry(query, stem).vector === null) tokens.push(...listPossibleStems(prefix));
  for (const token of tokens) {
    if (!term.alternatives.has(token)) term.alternatives.set(token, COMPLETION_WEIGHT);
  }
}

/** An unfinished word can be longer than its indexed stem, as "terminat" is than "termin". */
function listPossibleStems(prefix: string): string[] {
  return Array.from(prefix.slice(MIN_STEM_LENGTH), (_, index) =>
    prefix.slice(0, MIN_STEM_LENGTH + index),
  );
}

function createWordMatcher(query: Query, prefix: string | undefined): WordMatcher {
  const weights = new Map<string, number>();
  for (const term of query.terms) {
    for (const [token, weight] of term.alternatives) {
      // A possible stem also finds other words, as "term" does for "terminat".
      if (token !== term.stem && prefix?.startsWith(token)) continue;
      weights.set(token, Math.max(weights.get(token) ?? 0, term.weight * weight));
    }
  }
  const isCompletion = (word: string): boolean =>
    prefix !== undefined && word.startsWith(prefix) && !isStopWord(word);
  return (word, stem) => weights.get(stem) ?? (isCompletion(word) ? COMPLETION_WEIGHT : 0);
}

function hasVisibleMatch({ passage, matchSpans }: SearchResult, matchWord: WordMatcher): boolean {
  if (matchSpans.length > 0) return true;
  const labelWords = splitWords(`${passage.fileName} ${passage.heading ?? ''}`);
  return labelWords.some((word) => matchWord(word, stemWord(word)) > 0);
}
