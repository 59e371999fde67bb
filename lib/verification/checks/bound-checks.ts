import { scaleAmount } from '@/lib/text/values/value';
import { getUnitDimension } from '@/lib/text/values/units';
import type { Alignment } from '@/lib/verification/alignment/align-claim';
import type { Occurrence } from '@/lib/verification/alignment/match-values';
import { isYear } from '@/lib/verification/parsing/read-terms';
import type { Bound, ParsedSentence, Term } from '@/lib/verification/parsing/statement';
import { getWordKey } from '@/lib/verification/parsing/word-relations';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';

const RANGE_LEADS = ['from', 'to', 'between'];
const APPROXIMATE_LEADS = ['about', 'around', 'approximately', 'roughly'];
const INCREASE_KEY = getWordKey('increase');
const DECREASE_KEY = getWordKey('decrease');

function isInNegatedClause(sentence: ParsedSentence, term: Term): boolean {
  return sentence.clauses.some((clause) => clause.isNegated && clause.terms.includes(term));
}

/** A deadline and a minimum duration are commonly stated bare: "The notice period is 60 days". */
function canOmitBound({ kind, direction }: Bound, { value, lead }: Term): boolean {
  if (kind === 'temporal' || direction === 'exact' || RANGE_LEADS.includes(lead)) return true;
  const isDuration = value?.kind === 'number' && getUnitDimension(value.unit ?? '') === 'duration';
  return kind === 'inclusive' && direction === 'lower' && isDuration;
}

/** A capacity implies "up to", a date "by", a requirement "at least" and a start "after". */
function canAddBound({ kind, direction }: Bound, { term, statement }: Occurrence): boolean {
  if (kind === 'exclusive') return false;
  if (direction === 'exact') return !APPROXIMATE_LEADS.includes(term.lead);
  if (direction === 'upper' || statement.cell) return true;
  if (kind === 'temporal') return term.value.kind === 'number' || term.lead === 'from';
  return (
    RANGE_LEADS.includes(term.lead) ||
    statement.clauses.some(({ modality }) => modality === 'required')
  );
}

function hasBoundConflict(
  claim: ParsedSentence,
  claimTerm: Term,
  { term, statement }: Occurrence,
): boolean {
  if (!term.bound)
    return claimTerm.bound !== null && !canAddBound(claimTerm.bound, { term, statement });
  if (!claimTerm.bound) return !canOmitBound(term.bound, claimTerm);
  // "Do not take more than 4" and "take at most 4" agree.
  return (
    claimTerm.bound.direction !== term.bound.direction &&
    isInNegatedClause(claim, claimTerm) === isInNegatedClause(statement, term)
  );
}

/** Finds a limit such as "at least" that is reversed, dropped or invented. */
export function checkBounds({ claim, evidence, occurrencesByTerm }: Alignment): Finding | null {
  const conflictingTerm = claim.terms.find((term) => {
    const occurrences = occurrencesByTerm.get(term) ?? [];
    const source = evidence.find((statement) =>
      occurrences.some((occurrence) => occurrence.statement === statement),
    );
    return (
      source !== undefined &&
      occurrences.every(
        (occurrence) =>
          occurrence.statement !== source || hasBoundConflict(claim, term, occurrence),
      )
    );
  });
  return createFinding('comparatorMismatch', claim, conflictingTerm);
}

function findAmountAfter(terms: Term[], preposition: string): number {
  const value = terms.find(
    (term) => term.lead === preposition && term.value && !isYear(term.value),
  )?.value;
  return value?.kind === 'number' ? scaleAmount(value.amount, value.scale) : NaN;
}

/** Finds a direction that the claim's own values contradict: "fell from 4.2 to 5.1". */
export function checkDirection({ claim, evidence }: Alignment): Finding | null {
  const directionTerms = claim.terms.filter(
    ({ key }) => key === INCREASE_KEY || key === DECREASE_KEY,
  );
  if (directionTerms.length !== 1 || evidence[0].text.includes(claim.text)) return null;
  const change = findAmountAfter(claim.terms, 'to') - findAmountAfter(claim.terms, 'from');
  const isContradicted = directionTerms[0].key === INCREASE_KEY ? change < 0 : change > 0;
  return isContradicted ? createFinding('antonymMismatch', claim, directionTerms) : null;
}
