import { listSubjectTerms } from '@/lib/answering/requests/request-words';
import { hasRequestedValue, hasValueOfTerm } from '@/lib/answering/requests/requested-value';
import { listDerivedTokens, listIdentifiers } from '@/lib/indexing/derived-tokens';
import { isNumber, tokenizeText } from '@/lib/indexing/tokenize';
import { listSynonyms } from '@/lib/lexicon/synonyms';
import { isGenericStem } from '@/lib/retrieval/question-words';

import { YEAR, type Candidate, type Cell } from './list-candidates';

export interface Match {
  candidate: Candidate;
  /** The weighted share of the question's terms that the candidate or its context holds. */
  coverage: number;
  /** The same share, of the terms that occur anywhere in the candidate's passage. */
  passageCoverage: number;
  /** `coverage`, adjusted for word order, the kind of value asked for, and passage rank. */
  score: number;
  /** By question term, from 0 to 1. */
  termStrengths: Map<string, number>;
}

const SYNONYM_STRENGTH = 0.8;
const HEADING_STRENGTH = 0.7;
const FILE_NAME_STRENGTH = 0.5;
const PASSAGE_STRENGTH = 0.25;
const GENERIC_TERM_WEIGHT = 0.2;
// A year selects a column, and says little about the subject.
const YEAR_TERM_WEIGHT = 0.5;
// For a row whose whole first cell is in the question.
const ROW_NAME_BONUS = 0.35;
const PHRASE_BONUS = 0.15;
// For a term among the first two of its sentence, divided by the question's term count.
const SUBJECT_BONUS = 0.25;
const HEADING_BONUS = 0.15;
const VALUE_BONUS = 0.35;
// Also divided by the term count, because one term of many may not be the subject.
const NAMED_VALUE_BONUS = 0.6;
const RANK_PENALTY = 0.03;
// Equal prefixes stand in for a stemmer in other languages.
const PREFIX_LENGTH = 7;

const GENERIC_TERMS = new Set(
  tokenizeText(`allowed amount call clause compare component date differ difference name number overview
    period policy reason respective rule schedule see show summary table term time total use used year`),
);

/** Returns the candidates that share a term with `question`, best first. */
export function matchCandidates(question: string, candidates: Candidate[]): Match[] {
  const terms = listSubjectTerms(question);
  const passages = [...new Set(candidates.map(({ passage }) => passage))];
  const passageTerms = passages.map(({ section, text }) => createTermSet(`${section}\n${text}`));
  const strengths = candidates.map((candidate) =>
    measureTerms(terms, candidate, passageTerms[passages.indexOf(candidate.passage)]),
  );
  const weights = weighTerms(terms, strengths);
  return candidates
    .map((candidate, index) => {
      const termStrengths = strengths[index];
      const coverage = sumValues(
        [...weights].map(([term, weight]) => weight * (termStrengths.get(term) ?? 0)),
      );
      const passageCoverage = sumValues(
        [...weights].map(([term, weight]) => (termStrengths.get(term) ? weight : 0)),
      );
      const rankWeight = 1 / (1 + RANK_PENALTY * passages.indexOf(candidate.passage));
      const score = coverage * rankWeight * (1 + sumBonuses(question, terms, candidate));
      return { candidate, coverage, passageCoverage, score, termStrengths };
    })
    .filter(({ coverage }) => coverage > 0)
    .sort((first, second) => second.score - first.score);
}

/** True when the candidate or its heading holds `term`, or when `term` says little. */
export function coversTerm({ termStrengths }: Match, term: string): boolean {
  return isGenericTerm(term) || (termStrengths.get(term) ?? 0) > PASSAGE_STRENGTH;
}

export function hasTermInPassage({ termStrengths }: Match, term: string): boolean {
  return isGenericTerm(term) || (termStrengths.get(term) ?? 0) > 0;
}

function isGenericTerm(term: string): boolean {
  return GENERIC_TERMS.has(term) || isGenericStem(term);
}

function measureTerms(
  terms: string[],
  { text, heading, cells, passage }: Candidate,
  passageTerms: Set<string>,
): Map<string, number> {
  const scopes: [Set<string>, number][] = [
    [cells.length > 0 ? createRowTermSet(cells) : createTermSet(text), 1],
    [createTermSet(heading), HEADING_STRENGTH],
    [createTermSet(passage.fileName), FILE_NAME_STRENGTH],
    [passageTerms, PASSAGE_STRENGTH],
  ];
  return new Map(
    terms.map((term) => [
      term,
      Math.max(...scopes.map(([termSet, strength]) => strength * findTerm(term, termSet))),
    ]),
  );
}

function createTermSet(text: string): Set<string> {
  return new Set([...tokenizeText(text), ...listDerivedTokens(text)].map(getPrefix));
}

/** A row names its values, so an amount in it does not stand for "fee" or "price". */
function createRowTermSet(cells: Cell[]): Set<string> {
  const text = cells.map(({ header, value }) => `${header} ${value}`).join(' ');
  return new Set([...tokenizeText(text), ...listIdentifiers(text)].map(getPrefix));
}

function getPrefix(term: string): string {
  return /\d/.test(term) ? term : term.slice(0, PREFIX_LENGTH);
}

function findTerm(term: string, termSet: Set<string>): number {
  if (termSet.has(getPrefix(term))) return 1;
  const hasSynonym = [...listSynonyms(term)].some((synonym) => termSet.has(getPrefix(synonym)));
  return hasSynonym ? SYNONYM_STRENGTH : 0;
}

/** Terms that few candidates hold weigh more. The weights add up to 1. */
function weighTerms(terms: string[], strengths: Map<string, number>[]): Map<string, number> {
  const weights = [...new Set(terms)].map((term) => {
    const matchCount = strengths.filter((entry) => entry.get(term) === 1).length;
    const rarity = 1 + 2 / (2 + matchCount);
    if (YEAR.test(term)) return [term, YEAR_TERM_WEIGHT] as const;
    return [term, isGenericTerm(term) ? GENERIC_TERM_WEIGHT : rarity] as const;
  });
  const totalWeight = sumValues(weights.map(([, weight]) => weight));
  return new Map(weights.map(([term, weight]) => [term, weight / totalWeight]));
}

function sumBonuses(
  question: string,
  terms: string[],
  { text, heading, cells }: Candidate,
): number {
  const sequence = ` ${tokenizeText(text).join(' ')} `;
  const hasPhrase = terms.some((term, index) => sequence.includes(` ${term} ${terms[index + 1]} `));
  const isUnderHeading = tokenizeText(heading).some((term) => terms.includes(term));
  const isSubject = terms.some((term) => sequence.split(' ', 3).includes(term));
  const rowTerms = tokenizeText(cells[0]?.value ?? '').filter((term) => !isNumber(term));
  const isNamedRow = rowTerms.length > 0 && rowTerms.every((term) => terms.includes(term));
  return (
    (hasValueOfTerm(terms, text) ? NAMED_VALUE_BONUS / terms.length : 0) +
    (isNamedRow ? ROW_NAME_BONUS : 0) +
    (isSubject ? SUBJECT_BONUS / terms.length : 0) +
    (hasPhrase ? PHRASE_BONUS : 0) +
    (isUnderHeading ? HEADING_BONUS : 0) +
    (hasRequestedValue(question, text) ? VALUE_BONUS : 0)
  );
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
