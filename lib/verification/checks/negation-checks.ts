import type { Alignment } from '@/lib/verification/alignment/align-claim';
import {
  findConflict,
  getShare,
  type SourceClause,
} from '@/lib/verification/alignment/align-clauses';
import {
  collectKeys,
  hasNegatedMainClause,
  listSpecificTerms,
  type Clause,
  type ParsedSentence,
} from '@/lib/verification/parsing/statement';
import type { Finding } from '@/lib/verification/sentence-check';

import { findOppositeTerm } from './antonym-checks';
import { createFinding } from './create-finding';

const MIN_LONG_SCOPE_TERM_COUNT = 3;
const MIN_CLOSE_SIMILARITY = 0.75;

function hasReversedBound(claimClause: Clause, sourceClause: Clause): boolean {
  return claimClause.terms.some(({ key, bound }) =>
    sourceClause.terms.some(
      (term) => bound && term.bound && term.key === key && term.bound.direction !== bound.direction,
    ),
  );
}

/** True when `sentence` has a negated condition whose terms `other` states without negation. */
function hasInvertedCondition(sentence: ParsedSentence, other: ParsedSentence): boolean {
  const affirmedKeys = collectKeys(
    other.clauses.flatMap((clause) =>
      clause.isNegated || clause.modality === 'optional' ? [] : clause.terms,
    ),
  );
  return sentence.clauses.some(
    ({ conditionWord, isNegated, terms }) =>
      conditionWord &&
      isNegated &&
      getShare(listSpecificTerms(terms), ({ key }) => affirmedKeys.has(key)) >= 0.5,
  );
}

/** "may not sublet without consent" and "may sublet with consent" negate both parts, and agree. */
function isContrapositive(claim: ParsedSentence, { statement }: SourceClause): boolean {
  return (
    hasNegatedMainClause(claim) !== hasNegatedMainClause(statement) &&
    (hasInvertedCondition(claim, statement) || hasInvertedCondition(statement, claim))
  );
}

/** True when a long negated clause shares little more than its subject with `affirmed`. */
function isOutsideNegation(affirmed: Clause, negated: Clause, similarity: number): boolean {
  const scopeIndex = negated.terms.findIndex(({ key }) => key === negated.negatedKey);
  const scopeTerms = scopeIndex < 0 ? [] : listSpecificTerms(negated.terms.slice(scopeIndex));
  return (
    scopeTerms.length >= MIN_LONG_SCOPE_TERM_COUNT &&
    similarity < MIN_CLOSE_SIMILARITY &&
    !affirmed.terms.some(({ key }) => key === scopeTerms[0].key)
  );
}

/** "no penalty for prepaying" and "prepay without penalty" negate one word in different clauses. */
function isNegatedElsewhere(
  sentence: ParsedSentence,
  affirmed: Clause,
  { negatedKey }: Clause,
): boolean {
  return (
    negatedKey !== null &&
    sentence.clauses.some((clause) => clause.negatedKey === negatedKey) &&
    !affirmed.terms.some(({ key }) => key === negatedKey)
  );
}

function hasNegationConflict(
  claim: ParsedSentence,
  claimClause: Clause,
  source: SourceClause,
): boolean {
  const { clause, statement, similarity } = source;
  if (claimClause.isNegated === clause.isNegated) return false;
  const [negated, affirmed] = clause.isNegated ? [clause, claimClause] : [claimClause, clause];
  // "No deposit is required" and "There is no deposit" agree.
  if (affirmed.modality === 'optional' && negated.modality === null && !negated.conditionWord)
    return false;
  return !(
    isOutsideNegation(affirmed, negated, similarity) ||
    isNegatedElsewhere(clause.isNegated ? claim : statement, affirmed, negated) ||
    findOppositeTerm(claimClause, clause) ||
    hasReversedBound(claimClause, clause) ||
    isContrapositive(claim, source)
  );
}

export function checkNegation({ claim, clausePairs }: Alignment): Finding | null {
  const pair = findConflict(clausePairs, (claimClause, source) =>
    hasNegationConflict(claim, claimClause, source),
  );
  return createFinding('negationMismatch', claim, pair?.claimClause.terms);
}

/** Finds a negated clause that restates nothing, when the evidence negates nothing either. */
export function checkAddedNegation({ claim, evidence, clausePairs }: Alignment): Finding | null {
  const hasNegation = evidence.some(
    ({ cell, clauses }) => cell || clauses.some((clause) => clause.isNegated),
  );
  const addedClause = claim.clauses.find(
    (clause) =>
      clause.isNegated &&
      !clause.conditionWord &&
      !clausePairs.some(({ claimClause }) => claimClause === clause),
  );
  if (hasNegation || !addedClause) return null;
  // "Not allowed:" has no terms to quote.
  const terms = addedClause.terms.length > 0 ? addedClause.terms : claim.terms;
  return createFinding('negationMismatch', claim, terms);
}

/** Finds a plain claim that restates no clause and whose best evidence only denies. */
export function checkDeniedEvidence({
  claim,
  evidence: [source],
  clausePairs,
}: Alignment): Finding | null {
  const isPlain = claim.clauses.every(
    ({ isNegated, modality }) => !isNegated && modality !== 'optional' && modality !== 'required',
  );
  const isDenied =
    source.clauses.length > 0 &&
    source.clauses.every(({ isNegated, conditionWord }) => isNegated && !conditionWord);
  const isConflict =
    isPlain && isDenied && clausePairs.length === 0 && !claim.terms.some(({ bound }) => bound);
  return isConflict ? createFinding('negationMismatch', claim, claim.terms) : null;
}
