import { listSubjectTerms } from '@/lib/answering/requests/request-words';
import { listDerivedTokens } from '@/lib/indexing/derived-tokens';
import { tokenizeText } from '@/lib/indexing/tokenize';
import { listSynonyms } from '@/lib/lexicon/synonyms';

import type { Candidate } from './list-candidates';

export interface Match {
  candidate: Candidate;
  /** The weighted share of the question's terms that the candidate or its context holds. */
  coverage: number;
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
const PHRASE_BONUS = 0.15;
const HEADING_BONUS = 0.15;
const VALUE_BONUS = 0.35;
const RANK_PENALTY = 0.03;
// Equal prefixes stand in for a stemmer in other languages.
const PREFIX_LENGTH = 7;

const GENERIC_TERMS = new Set(
  tokenizeText(`able according allowed amount call compare date differ difference each get got happen
    keep kind know let long mention name number often overview period policy put rule someone stuff
    summarize summary supposed take term time type use used`),
);

const NUMBER = String.raw`(?:\d|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve|\w+teen|\w{3,5}ty)\b)`;
const DURATION = String.raw`${NUMBER}\S{0,3}[ -](?:\w+ )?(?:second|minute|hour|day|night|week|month|year)`;
const VALUE_PATTERNS: [question: RegExp, value: RegExp][] = [
  [
    /\bhow (?:long|soon|much (?:notice|time))|\b(?:period|duration)s?\b/i,
    new RegExp(DURATION, 'i'),
  ],
  [/\bhow much|\b(?:fees?|cost|price|rent|salary|deposit|charge)\W*$/i, /[$€£¥] ?\d|\d ?[€%]/],
  [/\bhow (?:many|old|far|big)|\b(?:number|percent\w*)\b/i, new RegExp(NUMBER, 'i')],
  [/\bhow often/i, /\b(?:every|each|per|once|twice)\b|(?:dai|week|month|year|annual)ly/i],
  [
    /^when|\bwhat (?:time|year|day|date)|\b(?:deadline|hours)\b/i,
    new RegExp(
      String.raw`\b\d{4}\b|\d:\d\d|\d(?:st|nd|rd|th)\b|[A-Z][a-z]+(?:day| \d{1,2}\b)|(?:st|th) day|${DURATION}`,
    ),
  ],
  [/^who/i, /[A-Z][a-z]+ [A-Z]/],
  [/^why/i, /\b(?:because|so that|in order to|due to|since|reason|to (?:prevent|avoid|keep))\b/i],
];

/** Returns the candidates that share a term with `question`, best first. */
export function matchCandidates(question: string, candidates: Candidate[]): Match[] {
  const terms = listSubjectTerms(question);
  const passages = [...new Set(candidates.map(({ passage }) => passage))];
  const passageTerms = passages.map(({ text }) => createTermSet(text));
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
      const rankWeight = 1 / (1 + RANK_PENALTY * passages.indexOf(candidate.passage));
      const score = coverage * rankWeight * (1 + sumBonuses(question, terms, candidate));
      return { candidate, coverage, score, termStrengths };
    })
    .filter(({ coverage }) => coverage > 0)
    .sort((first, second) => second.score - first.score);
}

/** True when `question` asks for a kind of value, such as a date, and `text` has one. */
export function hasRequestedValue(question: string, text: string): boolean {
  return VALUE_PATTERNS.find(([pattern]) => pattern.test(question))?.[1].test(text) ?? false;
}

/** True when the candidate or its heading holds `term`, or when `term` says little. */
export function coversTerm({ termStrengths }: Match, term: string): boolean {
  return GENERIC_TERMS.has(term) || (termStrengths.get(term) ?? 0) > PASSAGE_STRENGTH;
}

function measureTerms(
  terms: string[],
  { text, heading, cells, passage }: Candidate,
  passageTerms: Set<string>,
): Map<string, number> {
  const scopes: [Set<string>, number][] = [
    [createTermSet([text, ...cells.map(({ header }) => header)].join(' ')), 1],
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
    return [term, GENERIC_TERMS.has(term) ? GENERIC_TERM_WEIGHT : rarity] as const;
  });
  const totalWeight = sumValues(weights.map(([, weight]) => weight));
  return new Map(weights.map(([term, weight]) => [term, weight / totalWeight]));
}

function sumBonuses(question: string, terms: string[], { text, heading }: Candidate): number {
  const sequence = ` ${tokenizeText(text).join(' ')} `;
  const hasPhrase = terms.some((term, index) => sequence.includes(` ${term} ${terms[index + 1]} `));
  const isUnderHeading = tokenizeText(heading).some((term) => terms.includes(term));
  return (
    (hasPhrase ? PHRASE_BONUS : 0) +
    (isUnderHeading ? HEADING_BONUS : 0) +
    (hasRequestedValue(question, text) ? VALUE_BONUS : 0)
  );
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
