import type { Alignment } from '@/lib/verification/alignment/align-claim';
import { getDimension, type Occurrence } from '@/lib/verification/alignment/match-values';
import { parsePassage } from '@/lib/verification/parsing/parse-passage';
import type { ParsedSentence, ValueTerm } from '@/lib/verification/parsing/statement';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';
import { findConflictingValue } from './partial-value-checks';
import { listAlternatives } from './value-context';

const FORMER_MARKER_PATTERN = /(?:previously|formerly|originally|\(was) $/i;
const CURRENT_MARKER_PATTERN = /\b(?:now|currently|current|new)\b/i;
const COMPLETED_CHANGE_PATTERN =
  /\b(?:rose|fell|(?:increas|decreas|rais|reduc|lower|chang|mov|extend|postpon|reschedul)ed)\b/i;
const REPLACEMENT_LEADS = ['now', 'to'];
const FUTURE_PATTERN = /\b(?:will|shall|may|can|be)\b/;
const PAST_CLAIM_PATTERN =
  /\b(?:was|were|had|paid|used to|from|before|old|(?:previous|former|original|initial)(?:ly)?)\b/i;

/** True for the $900 of "was $900, now $950" and of "rose from $900 to $950". */
function isSuperseded({ term, statement }: Occurrence): boolean {
  const { text, passage } = statement;
  if (term.lead === 'from') {
    return (
      COMPLETED_CHANGE_PATTERN.test(text) &&
      !FUTURE_PATTERN.test(text) &&
      listAlternatives(statement, term).some(({ lead }) => lead === 'to')
    );
  }
  if (FORMER_MARKER_PATTERN.test(text.slice(0, term.startOffset))) return true;
  if (term.lead !== 'was' && term.lead !== 'were') return false;
  // A past tense alone supersedes nothing: this sentence or the next must give the current value.
  const statements = parsePassage(passage);
  const index = statements.indexOf(statement);
  return statements
    .slice(index, index + 2)
    .some(
      (other) =>
        CURRENT_MARKER_PATTERN.test(other.text) &&
        listAlternatives(other, term).some(({ key }) => key !== term.key),
    );
}

/** True when neither a tense nor another date of `claim` puts `claimTerm` in the past. */
function isStatedAsCurrent(claim: ParsedSentence, claimTerm: ValueTerm): boolean {
  return (
    !PAST_CLAIM_PATTERN.test(claim.text) &&
    !claim.terms.some(
      (term) => term !== claimTerm && term.value && getDimension(term.value) === 'date',
    )
  );
}

/** True when `claim` gives the current value, `stated`, and `alternative` is a superseded one. */
export function isReplacedAlternative(
  claim: ParsedSentence,
  claimTerm: ValueTerm,
  alternative: Occurrence,
  stated: Occurrence,
): boolean {
  return (
    REPLACEMENT_LEADS.includes(stated.term.lead) &&
    isSuperseded(alternative) &&
    isStatedAsCurrent(claim, claimTerm)
  );
}

/** Finds "The rent is $900" for "The rent was $900 and is now $950". */
export function checkSupersededValues(alignment: Alignment): Finding | null {
  const { claim } = alignment;
  const supersededValue = findConflictingValue(
    alignment,
    (claimTerm, occurrence) => isSuperseded(occurrence) && isStatedAsCurrent(claim, claimTerm),
  );
  return createFinding('quantityMismatch', claim, supersededValue);
}
