import { scaleAmount } from '@/lib/text/values/value';
import { alignClaim, type Alignment } from '@/lib/verification/alignment/align-claim';
import { getShare } from '@/lib/verification/alignment/align-clauses';
import { getDimension } from '@/lib/verification/alignment/match-values';
import type { Vocabulary } from '@/lib/verification/alignment/vocabulary';
import { parseSentence } from '@/lib/verification/parsing/parse-sentence';
import {
  collectKeys,
  isValueTerm,
  listSpecificTerms,
  type Clause,
  type ParsedSentence,
  type Statement,
} from '@/lib/verification/parsing/statement';
import { areOpposites, PARTY_PRONOUNS } from '@/lib/verification/parsing/word-relations';
import type { Finding } from '@/lib/verification/sentence-check';
import type { OpeningAnswer } from '@/lib/verification/split-opening-answer';

import { checkOppositePrepositions } from './antonym-checks';
import { checkCrossedClauses } from './crossed-clause-checks';
import { checkNegation } from './negation-checks';
import { checkSplicedSubject } from './subject-checks';
import { checkYesNoCells } from './yes-no-cell-checks';

const RESTRICTION_PATTERN = /\b(?:only|but|instead|until|before|after|within)\b/i;
const OPENING_AUXILIARY_PATTERN = /^(?:is|are|was|were|do|does|did|can|may|will|has|have) /i;

/** Returns the main clause that shares the most terms with `keys`, the first on a tie. */
function findMainClause({ clauses }: ParsedSentence, keys: Set<string>): Clause | undefined {
  const mainClauses = clauses.filter((clause) => !clause.conditionWord);
  const counts = mainClauses.map(({ terms }) => terms.filter(({ key }) => keys.has(key)).length);
  return mainClauses[counts.indexOf(Math.max(...counts))];
}

/** True for "The rent is $1,800" after "Is the rent $2,000?". */
function statesOtherValue(asked: Clause, answered: Clause): boolean {
  return asked.terms.filter(isValueTerm).some(({ key, value, bound }) => {
    const alternatives = answered.terms
      .filter(isValueTerm)
      .filter((term) => getDimension(term.value) === getDimension(value));
    return (
      !bound &&
      !asked.modality &&
      alternatives.length > 0 &&
      alternatives.every((term) => !term.bound && term.key !== key)
    );
  });
}

/** Compares an asked amount with a limit in the same unit. Null when there is no such pair. */
function isWithinLimit(asked: Clause, answered: Clause): boolean | null {
  const [askedTerms, limitTerms] = [asked, answered].map(({ terms }) => terms.filter(isValueTerm));
  if (askedTerms.length !== 1 || limitTerms.length !== 1 || askedTerms[0].bound) return null;
  const [{ value }] = askedTerms;
  const [{ value: limit, bound }] = limitTerms;
  if (!bound || value.kind !== 'number' || limit.kind !== 'number' || value.unit !== limit.unit)
    return null;
  const difference =
    scaleAmount(value.amount, value.scale) - scaleAmount(limit.amount, limit.scale);
  const meetsBound =
    difference === 0
      ? bound.kind !== 'exclusive'
      : difference > 0 === (bound.direction === 'lower');
  return meetsBound !== answered.isNegated;
}

function isDenial(question: ParsedSentence, asked: Clause, answered: Clause): boolean {
  const answeredKeys = collectKeys(answered.terms);
  const hasOpposite = asked.terms.some(
    ({ key }) =>
      !answeredKeys.has(key) &&
      answered.terms.some((term) => !question.keys.has(term.key) && areOpposites(key, term.key)),
  );
  const isExempted = asked.modality === 'required' && answered.modality === 'optional';
  return (asked.isNegated !== answered.isNegated) !== (hasOpposite || isExempted);
}

function isPermission({ modality }: Clause): boolean {
  return modality === 'permitted' || modality === 'possible';
}

/** True when `answered` grants or restates what was asked, without any restriction. */
function isPlainAffirmation(claim: ParsedSentence, asked: Clause, answered: Clause): boolean {
  const isRestricted =
    claim.clauses.some((clause) => clause.conditionWord) ||
    answered.terms.some((term) => term.bound) ||
    RESTRICTION_PATTERN.test(claim.text);
  if (isRestricted || (asked.modality === 'required') !== (answered.modality === 'required'))
    return false;
  const answeredKeys = collectKeys(answered.terms);
  return (
    (isPermission(asked) && isPermission(answered) && claim.terms.length === 1) ||
    getShare(listSpecificTerms(asked.terms), ({ key }) => answeredKeys.has(key)) === 1
  );
}

function contradictsSentence(
  question: ParsedSentence,
  claim: ParsedSentence,
  isAffirmative: boolean,
  vocabulary: Vocabulary,
): boolean {
  const questionKeys = new Set(
    question.terms.flatMap((term) => [term.key, ...vocabulary.listRelatedKeys(term)]),
  );
  const answered = findMainClause(claim, questionKeys);
  if (!answered) return false;
  const asked = findMainClause(question, claim.keys) ?? {
    ...answered,
    terms: [],
    isNegated: false,
  };

  const isAllowedAmount = isPermission(asked) ? isWithinLimit(asked, answered) : null;
  if (isAllowedAmount !== null) return isAllowedAmount !== isAffirmative;
  const isDenied = isDenial(question, asked, answered);
  return isAffirmative
    ? (isDenied && !answered.terms.some((term) => term.bound)) || statesOtherValue(asked, answered)
    : !isDenied && isPlainAffirmation(claim, asked, answered);
}

/** True when the evidence denies the asked thing itself, and not only a special case of it. */
function isFullyDenied(alignment: Alignment): boolean {
  const { claim, evidence } = alignment;
  return (
    listSpecificTerms(evidence[0].terms).every(({ key }) => claim.keys.has(key)) &&
    checkNegation(alignment) !== null
  );
}

/** A prohibition with an exception or a limit leaves room for a qualified Yes. */
function isQualified({ clauses, terms }: Statement): boolean {
  return clauses.some((clause) => clause.conditionWord) || terms.some((term) => term.bound);
}

/** "Yes" asserts its question, so the question is checked as a claim, for contradictions alone. */
function isQuestionContradicted(
  question: ParsedSentence,
  claim: ParsedSentence,
  statements: Statement[],
  vocabulary: Vocabulary,
): boolean {
  if (!OPENING_AUXILIARY_PATTERN.test(question.text)) return false;
  const assertion = parseSentence(question.text.replace(OPENING_AUXILIARY_PATTERN, ''));
  const alignment = alignClaim(assertion, statements, vocabulary);
  if (alignment.evidence.length === 0 || alignment.evidence.some(isQualified)) return false;
  if (
    isFullyDenied(alignment) ||
    checkOppositePrepositions(alignment) ||
    checkYesNoCells(alignment)
  )
    return true;

  const namesSubject = claim.keys.has(assertion.terms[0].key);
  return (
    !namesSubject && (checkCrossedClauses(alignment) ?? checkSplicedSubject(alignment)) !== null
  );
}

/** Finds a Yes or No that its own sentence or the cited `statements` contradict. */
export function checkOpeningAnswer(
  question: ParsedSentence,
  claim: ParsedSentence,
  { word, isAffirmative }: OpeningAnswer,
  statements: Statement[],
  vocabulary: Vocabulary,
): Finding | null {
  const isUnfounded =
    // "Yes, you can" is as bare as "Yes".
    claim.terms.every(({ key }) => PARTY_PRONOUNS.has(key)) ||
    contradictsSentence(question, claim, isAffirmative, vocabulary) ||
    (isAffirmative && isQuestionContradicted(question, claim, statements, vocabulary));
  return isUnfounded ? { reason: 'answerMismatch', excerpt: word } : null;
}
