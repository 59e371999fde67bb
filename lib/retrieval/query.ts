import { listIdentifiers } from '@/lib/indexing/derived-tokens';
import { embedStems } from '@/lib/indexing/embed-stems';
import { isOtherLanguage } from '@/lib/indexing/stop-words';
import { splitWords } from '@/lib/indexing/tokenize';
import {
  UNKNOWN_STEM_ENTRY,
  type Lexicon,
  type RelatedStem,
  type StemEntry,
} from '@/lib/lexicon/lexicon';
import { listSynonyms } from '@/lib/lexicon/synonyms';
import type { QuantizedVector } from '@/lib/lexicon/vector';

import { isGenericStem, tokenizeQuestion } from './question-words';

const GENERIC_TERM_WEIGHT = 0.25;
// For the terms of the previous question, and of the one before it.
const HISTORY_WEIGHTS = [0.25, 0.125];

export const SYNONYM_WEIGHT = 0.9;
// Multiplies the similarity. Higher values let more off-topic questions pass.
const RELATED_STEM_WEIGHT = 0.7;

export interface QueryTerm {
  stem: string;
  weight: number;
  /** The tokens that match this term, itself included, each with a weight of at most 1. */
  alternatives: Map<string, number>;
}

export interface Query {
  terms: QueryTerm[];
  /** Terms of earlier questions. They reorder passages, but cannot make a question answerable. */
  contextTerms: QueryTerm[];
  /** The question's stems in order, for matching phrases. */
  stems: string[];
  /** Covers every term and its alternatives from the lexicon. */
  entries: Map<string, StemEntry>;
  embedding: QuantizedVector;
  /** True for a question that is recognizably not English. */
  isOtherLanguage: boolean;
}

export async function buildQuery(
  lexicon: Lexicon,
  question: string,
  previousQuestions: readonly string[] = [],
): Promise<Query> {
  const stems = tokenizeQuestion(question);
  const termWeights = weighTerms([...stems, ...listIdentifiers(question)]);
  const terms = await buildTerms(lexicon, termWeights);
  const contextTerms = await buildTerms(lexicon, weighHistory(previousQuestions, termWeights));
  const entries = await lexicon.getEntries(listQueryTokens({ terms, contextTerms }));
  return {
    terms,
    contextTerms,
    stems,
    entries,
    embedding: embedStems(termWeights, entries),
    isOtherLanguage: isOtherLanguage(splitWords(question)),
  };
}

/** Returns each distinct token that can match a term of `query`. */
export function listQueryTokens(query: Pick<Query, 'terms' | 'contextTerms'>): string[] {
  const terms = [...query.terms, ...query.contextTerms];
  return [...new Set(terms.flatMap((term) => [...term.alternatives.keys()]))];
}

export function getStemEntry(query: Query, stem: string): StemEntry {
  return query.entries.get(stem) ?? UNKNOWN_STEM_ENTRY;
}

function weighTerms(stems: string[]): Map<string, number> {
  return new Map(stems.map((stem) => [stem, isGenericStem(stem) ? GENERIC_TERM_WEIGHT : 1]));
}

/** Weighs the stems that the latest of `previousQuestions` add to `termWeights`. */
function weighHistory(
  previousQuestions: readonly string[],
  termWeights: Map<string, number>,
): Map<string, number> {
  const weights = new Map<string, number>();
  HISTORY_WEIGHTS.forEach((weight, age) => {
    for (const stem of tokenizeQuestion(previousQuestions.at(-1 - age) ?? '')) {
      const isNew = !termWeights.has(stem) && !weights.has(stem);
      if (isNew && !isGenericStem(stem)) weights.set(stem, weight);
    }
  });
  return weights;
}

async function buildTerms(lexicon: Lexicon, weights: Map<string, number>): Promise<QueryTerm[]> {
  const relatedStems = await lexicon.getRelatedStems(
    [...weights.keys()].filter((stem) => !isGenericStem(stem)),
  );
  return [...weights].map(([stem, weight]) => ({
    stem,
    weight,
    alternatives: listAlternatives(stem, relatedStems.get(stem) ?? []),
  }));
}

function listAlternatives(stem: string, relatedStems: RelatedStem[]): Map<string, number> {
  const alternatives = new Map<string, number>();
  for (const related of relatedStems) {
    alternatives.set(related.stem, RELATED_STEM_WEIGHT * related.similarity);
  }
  for (const synonym of listSynonyms(stem)) alternatives.set(synonym, SYNONYM_WEIGHT);
  return alternatives.set(stem, 1);
}
