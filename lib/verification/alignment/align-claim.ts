import {
  isValueTerm,
  listSpecificTerms,
  mentionsKey,
  type ParsedSentence,
  type Statement,
  type Term,
} from '@/lib/verification/parsing/statement';
import { getWordKey } from '@/lib/verification/parsing/word-relations';

import { alignClauses, type ClausePair } from './align-clauses';
import { diffTokens, type Edit } from './diff-tokens';
import { getDimension, listOccurrences, matchesValue, type Occurrence } from './match-values';
import type { Vocabulary } from './vocabulary';

const RELATED_WORD_CREDIT = 0.7;
// Below 1, so that a sentence that states a term outranks one that is only headed by it.
const LABEL_CREDIT = 0.65;
const GENERIC_WORD_FACTOR = 0.2;
const MAX_EVIDENCE_COUNT = 4;
// A claim that needs more sentences than this was often assembled from unrelated words.
const MAIN_EVIDENCE_COUNT = 2;
const SCATTERED_WORD_CREDIT = 0.6;

/** "weighs 23 kg" says no more than "23 kg". */
const DIMENSIONS_BY_KEY = new Map(
  Object.entries({
    weigh: 'mass',
    cost: 'money',
    pay: 'money',
    charge: 'money',
    deadline: 'date',
    temperature: 'temperature',
  }).map(([word, dimension]) => [getWordKey(word), dimension]),
);

/** How an answer sentence, the claim, corresponds to the statements of its cited passages. */
export interface Alignment {
  claim: ParsedSentence;
  statements: Statement[];
  vocabulary: Vocabulary;
  /** The positions at which the passages state each value of the claim. */
  occurrencesByTerm: Map<Term, Occurrence[]>;
  /** The statement that covers most of the claim, then those that cover the rest. */
  evidence: Statement[];
  /** The weighted share of the claim's terms that the passages hold, from 0 to 1. */
  coverage: number;
  /** The claim's specific words that the passages lack and for which the evidence has no related word. */
  missingTerms: Term[];
  clausePairs: ClausePair[];
  /** Empty unless the claim is a near copy of the first evidence statement. */
  edits: Edit[];
}

type Sources = Pick<Alignment, 'claim' | 'statements' | 'vocabulary' | 'occurrencesByTerm'>;

export function sumWeights(
  terms: Term[],
  vocabulary: Vocabulary,
  getFactor: (term: Term) => number = () => 1,
): number {
  return terms.reduce((sum, term) => sum + vocabulary.getWeight(term) * getFactor(term), 0);
}

function getCredit(term: Term, statement: Statement, { occurrencesByTerm }: Sources): number {
  const isStated = occurrencesByTerm
    .get(term)
    ?.some((occurrence) => occurrence.statement === statement);
  if (isStated ?? statement.keys.has(term.key)) return 1;
  return statement.labelKeys.has(term.key) ? LABEL_CREDIT : 0;
}

/** A name has no paraphrase, and a word that the claim also uses cannot stand for a second one. */
export function hasRelatedWord(
  term: Term,
  statement: Statement,
  { claim, vocabulary }: Sources,
): boolean {
  const relatedKeys = vocabulary.listRelatedKeys(term);
  return [...statement.terms, ...statement.labelTerms].some(({ key, value, isName }) =>
    value
      ? getDimension(value) === DIMENSIONS_BY_KEY.get(term.key)
      : relatedKeys.includes(key) && !claim.keys.has(key) && !(isName && term.startOffset === 0),
  );
}

function selectEvidence(sources: Sources): Statement[] {
  const { claim, statements, vocabulary } = sources;
  function scoreStatement(statement: Statement, terms: Term[]): number {
    return sumWeights(
      terms,
      vocabulary,
      (term) => getCredit(term, statement, sources) * (term.isGeneric ? GENERIC_WORD_FACTOR : 1),
    );
  }
  let candidates = statements
    .filter(
      (statement) =>
        statement.cell || claim.terms.some((term) => getCredit(term, statement, sources) === 1),
    )
    .map((statement) => ({ statement, score: scoreStatement(statement, claim.terms) }))
    .filter(({ score }) => score > 0)
    .sort(
      (first, second) =>
        second.score - first.score || first.statement.terms.length - second.statement.terms.length,
    )
    .map(({ statement }) => statement);

  const evidence: Statement[] = [];
  let remainingTerms = claim.terms;
  while (evidence.length < MAX_EVIDENCE_COUNT) {
    const scores = candidates.map((statement) => scoreStatement(statement, remainingTerms));
    const bestScore = Math.max(0, ...scores);
    if (bestScore === 0) break;
    const best = candidates[scores.indexOf(bestScore)];
    evidence.push(best);
    candidates = candidates.filter((statement) => statement !== best);
    remainingTerms = listSpecificTerms(remainingTerms).filter(
      (term) => getCredit(term, best, sources) === 0,
    );
  }
  return evidence;
}

export function alignClaim(
  claim: ParsedSentence,
  statements: Statement[],
  vocabulary: Vocabulary,
): Alignment {
  const occurrences = statements.flatMap((statement) => listOccurrences(statement));
  const occurrencesByTerm = new Map<Term, Occurrence[]>(
    claim.terms
      .filter(isValueTerm)
      .map((term) => [term, occurrences.filter((occurrence) => matchesValue(term, occurrence))]),
  );
  const sources = { claim, statements, vocabulary, occurrencesByTerm };
  const evidence = selectEvidence(sources);

  const mainEvidence = evidence.slice(0, MAIN_EVIDENCE_COUNT);

  function getCoverageCredit(term: Term): number {
    if (
      occurrencesByTerm.get(term)?.length ||
      mainEvidence.some((statement) => mentionsKey(statement, term.key))
    )
      return 1;
    if (statements.some((statement) => mentionsKey(statement, term.key)))
      return SCATTERED_WORD_CREDIT;
    return evidence.some((statement) => hasRelatedWord(term, statement, sources))
      ? RELATED_WORD_CREDIT
      : 0;
  }
  const specificTerms = listSpecificTerms(claim.terms);
  const terms = specificTerms.length > 0 ? specificTerms : claim.terms;
  return {
    ...sources,
    evidence,
    coverage:
      sumWeights(terms, vocabulary, getCoverageCredit) / (sumWeights(terms, vocabulary) || 1),
    missingTerms: specificTerms.filter((term) => !term.value && getCoverageCredit(term) === 0),
    clausePairs: alignClauses(claim, evidence, vocabulary),
    edits: evidence.length > 0 ? diffTokens(claim, evidence[0]) : [],
  };
}
