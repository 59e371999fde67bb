import type { Alignment } from '@/lib/verification/alignment/align-claim';
import { getDimension, type Occurrence } from '@/lib/verification/alignment/match-values';
import { COPULAS } from '@/lib/verification/parsing/function-words';
import { isYear } from '@/lib/verification/parsing/read-terms';
import {
  isValueTerm,
  type ParsedSentence,
  type Term,
  type ValueTerm,
} from '@/lib/verification/parsing/statement';
import { createKeySet } from '@/lib/verification/parsing/word-relations';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';

const RANGE_SEPARATOR_PATTERN = /^(?: to |[-–]| – )$/;
const DIGIT_GROUP_OR_FRACTION_PATTERN = /^\d\s(?:\d{3}\b|\d\/\d)/;
const CHANGE_KEYS = createKeySet(
  'increase decrease change difference discount higher lower more less',
);
const FORMULA_PATTERN = /\bwhichever\b|\bthe (?:greater|lesser|higher|lower) of\b/i;

function isAmount(term: Term): term is ValueTerm {
  return term.value?.kind === 'number' && !isYear(term.value);
}

/** True for "5 to 10 days", "2 hours 30 minutes", "1 1/2" and "$50 or 5%, whichever is greater". */
function formOneQuantity(first: ValueTerm, second: ValueTerm, text: string): boolean {
  const separator = text.slice(first.endOffset, second.startOffset);
  if (/\bor\b/.test(separator)) return FORMULA_PATTERN.test(text);
  if (DIGIT_GROUP_OR_FRACTION_PATTERN.test(text.slice(first.endOffset - 1, second.endOffset)))
    return true;
  if (getDimension(first.value) !== getDimension(second.value)) return false;
  // "from 4% to 5%" is usually a change, and each of its values holds at some time.
  if (RANGE_SEPARATOR_PATTERN.test(separator)) return first.lead !== 'from' && first.lead !== 'by';
  return (
    /^ (?:and )?$/.test(separator) &&
    (first.lead === 'between' || getUnit(first) !== getUnit(second))
  );
}

function getUnit({ value }: ValueTerm): string | null {
  return value.kind === 'number' ? value.unit : null;
}

function listOtherParts({ term, statement }: Occurrence): ValueTerm[] {
  const amounts = statement.terms.filter(isAmount);
  const index = amounts.indexOf(term);
  if (index < 0) return [];
  const [previous, next] = [amounts[index - 1], amounts[index + 1]];
  return [
    ...(previous && formOneQuantity(previous, term, statement.text) ? [previous] : []),
    ...(next && formOneQuantity(term, next, statement.text) ? [next] : []),
  ];
}

/** Returns a value of the claim that conflicts with every position at which the passages state it. */
export function findConflictingValue(
  { claim, occurrencesByTerm }: Alignment,
  hasConflict: (claimTerm: ValueTerm, occurrence: Occurrence) => boolean,
): Term | undefined {
  return claim.terms.filter(isValueTerm).find((term) => {
    const occurrences = occurrencesByTerm.get(term) ?? [];
    return (
      occurrences.length > 0 && occurrences.every((occurrence) => hasConflict(term, occurrence))
    );
  });
}

/** Finds one part of a range, a compound amount or a formula that is stated as the whole. */
export function checkPartialValues(alignment: Alignment): Finding | null {
  const { claim } = alignment;
  const partialValue = findConflictingValue(alignment, ({ bound }, occurrence) =>
    listOtherParts(occurrence).some(({ key, startOffset }) => {
      // "up to 10 days" restates "5 to 10 days".
      const direction = startOffset < occurrence.term.startOffset ? 'upper' : 'lower';
      return !claim.keys.has(key) && bound?.direction !== direction;
    }),
  );
  return createFinding('comparatorMismatch', claim, partialValue);
}

function statesChange({ terms }: ParsedSentence): boolean {
  return terms.some(({ key }) => CHANGE_KEYS.has(key));
}

/** Finds "rose to $50" or "is $50" for "rose by $50", and "rose by $950" for "rose to $950". */
export function checkDifferences(alignment: Alignment): Finding | null {
  const { claim } = alignment;
  const amount = findConflictingValue(alignment, ({ lead }, { term, statement }) => {
    if (!isAmount(term)) return false;
    if (term.lead !== 'by') return term.lead === 'to' && lead === 'by';
    const omitsChange = statesChange(statement) && !statesChange(claim);
    return lead === 'to' || (COPULAS.includes(lead) && omitsChange);
  });
  return createFinding('quantityMismatch', claim, amount);
}
