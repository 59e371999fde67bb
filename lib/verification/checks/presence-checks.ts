import { sumWeights, type Alignment } from '@/lib/verification/alignment/align-claim';
import { isLabelValue } from '@/lib/verification/alignment/match-values';
import { isValueTerm, listSpecificTerms, mentionsKey } from '@/lib/verification/parsing/statement';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';
import { isSpelledOut } from './small-number-checks';

// Tuned on the human-labelled set, of whose wrong sentences at most 20% may pass.
const MIN_COVERAGE = 0.78;
const SUPPLIED_WORD_CREDIT = 0.4;
const ADDRESS_PATTERN = /\b[\w.+-]+@[\w.-]*\w|\b(?:https?:\/\/|www\.)\S*\w|\b\d{3}-\d{3}-\d{4}\b/g;

export function checkCoverage({
  claim,
  coverage,
  missingTerms,
  vocabulary,
}: Alignment): Finding | null {
  // A paraphrase typically supplies one subject or verb, which would dominate a short sentence.
  const suppliedTerms =
    missingTerms.length === 1
      ? missingTerms.filter(({ isNoun, lead }) => !isNoun || lead === '')
      : [];
  const suppliedShare =
    sumWeights(suppliedTerms, vocabulary) /
    (sumWeights(listSpecificTerms(claim.terms), vocabulary) || 1);
  if (coverage + suppliedShare * SUPPLIED_WORD_CREDIT >= MIN_COVERAGE) return null;
  return (
    createFinding('lowCoverage', claim, missingTerms[0]) ?? { reason: 'lowCoverage', excerpt: null }
  );
}

export function checkQuantitiesExist(alignment: Alignment): Finding | null {
  const { claim, statements, occurrencesByTerm } = alignment;
  const missingValue = claim.terms
    .filter(isValueTerm)
    .find(
      (term) =>
        !occurrencesByTerm.get(term)?.length &&
        !statements.some((statement) => isLabelValue(term, statement)) &&
        !isSpelledOut(term, alignment),
    );
  return createFinding('quantityNotFound', claim, missingValue);
}

export function checkNamesExist({ claim, statements }: Alignment): Finding | null {
  const missingName = listSpecificTerms(claim.terms).find(
    (term) => term.isName && !statements.some((statement) => mentionsKey(statement, term.key)),
  );
  return createFinding('nameNotFound', claim, missingName);
}

/** An email address, a link or a phone number must be copied character by character. */
export function checkAddressesExist({ claim, statements }: Alignment): Finding | null {
  const missingAddress = claim.text
    .match(ADDRESS_PATTERN)
    ?.find(
      (address) =>
        !statements.some(({ text }) => text.toLowerCase().includes(address.toLowerCase())),
    );
  return missingAddress ? { reason: 'nameNotFound', excerpt: missingAddress } : null;
}
