import { listIdentifiers } from '@/lib/indexing/derived-tokens';
import { embedStems } from '@/lib/indexing/embed-stems';
import { tokenizeText } from '@/lib/indexing/tokenize';
import { UNKNOWN_STEM_ENTRY, type Lexicon, type RelatedStem } from '@/lib/lexicon/lexicon';
import { listSynonyms } from '@/lib/lexicon/synonyms';
import type { QuantizedVector } from '@/lib/lexicon/vector';

const GENERIC_STEMS = new Set(
  tokenizeText(`get got go need want happen tell told say said know think mean mention discuss talk
    explain describe summarize find please kind long often ok okay thing anything something anyone
    someone still really document file make take give put let come keep back off down over own mine
    bring like able supposed stuff way else ever even m ll ve re d don doesn didn isn aren won`),
);
const GENERIC_WEIGHT = 0.25;
const HISTORY_WEIGHTS = [0.15, 0.075];
const SYNONYM_WEIGHT = 0.9;
const RELATED_STEM_WEIGHT = 0.7;

export interface QueryTerm {
  stem: string;
  stemRank: number;
  weight: number;
  /** The tokens that match this term, itself included, each with a weight of at most 1. */
  alternatives: Map<string, number>;
}

export interface Query {
  terms: QueryTerm[];
  /** The question's stems in order. */
  stems: string[];
  embedding: QuantizedVector;
}

export async function buildQuery(
  lexicon: Lexicon,
  question: string,
  previousQuestions: string[] = [],
): Promise<Query> {
  const stems = tokenizeText(question);
  const weights = new Map<string, number>();
  for (const stem of [...stems, ...listIdentifiers(question)]) {
    weights.set(stem, GENERIC_STEMS.has(stem) ? GENERIC_WEIGHT : 1);
  }
  HISTORY_WEIGHTS.forEach((weight, index) => {
    for (const stem of tokenizeText(previousQuestions.at(-1 - index) ?? '')) {
      if (!weights.has(stem) && !GENERIC_STEMS.has(stem)) weights.set(stem, weight);
    }
  });
  const entries = await lexicon.getEntries(weights.keys());
  const relatedStems = await lexicon.getRelatedStems(weights.keys());
  const terms = [...weights].map(([stem, weight]) => ({
    stem,
    weight,
    stemRank: (entries.get(stem) ?? UNKNOWN_STEM_ENTRY).stemRank,
    alternatives: listAlternatives(stem, relatedStems.get(stem) ?? []),
  }));
  return { terms, stems, embedding: embedStems(weights, entries) };
}

function listAlternatives(stem: string, relatedStems: RelatedStem[]): Map<string, number> {
  const alternatives = new Map<string, number>();
  for (const related of relatedStems) {
    alternatives.set(related.stem, RELATED_STEM_WEIGHT * related.similarity);
  }
  for (const synonym of listSynonyms(stem)) alternatives.set(synonym, SYNONYM_WEIGHT);
  return alternatives.set(stem, 1);
}
