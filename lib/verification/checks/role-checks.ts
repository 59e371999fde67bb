import type { Alignment } from '@/lib/verification/alignment/align-claim';
import {
  listSpecificTerms,
  type ParsedSentence,
  type Term,
} from '@/lib/verification/parsing/statement';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';

/** After these, two terms can be transposed without a change of meaning: "A is B", "A met with B". */
const SYMMETRIC_LEADS = [
  'is',
  'are',
  'was',
  'were',
  'with',
  'as',
  'of',
  'between',
  'including',
  'such as',
];

/** A term that occurs exactly once in both the claim and its source. */
interface SharedTerm {
  claimTerm: Term;
  sourceTerm: Term;
}

function listSharedTerms(claim: ParsedSentence, source: ParsedSentence): SharedTerm[] {
  return claim.terms.flatMap((claimTerm) => {
    const [claimMatches, sourceMatches] = [claim, source].map(({ terms }) =>
      terms.filter(({ key }) => key === claimTerm.key),
    );
    return claimMatches.length === 1 && sourceMatches.length === 1
      ? { claimTerm, sourceTerm: sourceMatches[0] }
      : [];
  });
}

function areExchanged(first: SharedTerm, second: SharedTerm): boolean {
  const leads = [first.sourceTerm.lead, second.sourceTerm.lead];
  return (
    leads[0] !== leads[1] &&
    first.claimTerm.lead === leads[1] &&
    second.claimTerm.lead === leads[0] &&
    !leads.some((lead) => SYMMETRIC_LEADS.includes(lead)) &&
    // The items of a list can be in any order.
    (first.sourceTerm.segmentIndex === second.sourceTerm.segmentIndex || !leads.includes(''))
  );
}

function getDirection({ lead }: Term): 'origin' | 'target' | null {
  if (lead === 'to') return 'target';
  return lead === 'from' || lead === 'by' || lead === '' ? 'origin' : null;
}

/** True for "by B to A" where the source says "from A to B". */
function areDirectionsExchanged(first: SharedTerm, second: SharedTerm): boolean {
  return (
    first.sourceTerm.segmentIndex === second.sourceTerm.segmentIndex &&
    [first.sourceTerm, second.claimTerm].every((term) => getDirection(term) === 'origin') &&
    [first.claimTerm, second.sourceTerm].every(
      (term) => getDirection(term) === 'target' && (term.isNoun || term.isName || term.value),
    )
  );
}

/** True for "A got it from B" where the source says "A sent it to B". */
function isTransferReversed(subject: SharedTerm, { claimTerm, sourceTerm }: SharedTerm): boolean {
  return (
    [subject.claimTerm, subject.sourceTerm].every((term) => term.lead === '') &&
    [claimTerm.lead, sourceTerm.lead].sort().join() === 'from,to' &&
    [claimTerm, sourceTerm].every((term) => (term.isName || term.isNoun) && !term.value)
  );
}

/** True when a different one of the two terms follows "than" in the claim and in the source. */
function isComparisonReversed(first: SharedTerm, second: SharedTerm): boolean {
  return (
    first.claimTerm.lead === 'than' &&
    second.sourceTerm.lead === 'than' &&
    second.claimTerm.startOffset < first.claimTerm.startOffset
  );
}

/** True for "A was acquired by B" where the source says "A acquired B". */
function isVoiceChanged(
  subject: SharedTerm,
  object: SharedTerm,
  verb: SharedTerm | undefined,
): boolean {
  const leads = [object.claimTerm.lead, object.sourceTerm.lead];
  return (
    verb !== undefined &&
    verb !== subject &&
    !object.claimTerm.value &&
    (object.claimTerm.isName || object.claimTerm.isNoun) &&
    leads.includes('by') &&
    subject.claimTerm.lead === '' &&
    subject.sourceTerm.lead === '' &&
    subject.claimTerm.startOffset < verb.claimTerm.startOffset &&
    subject.sourceTerm.startOffset < verb.sourceTerm.startOffset
  );
}

/** True for "B lent it to A" where the source says "A lent B the money". */
function isRecipientPromoted(
  subject: SharedTerm,
  object: SharedTerm,
  verb: SharedTerm | undefined,
): boolean {
  return (
    subject.sourceTerm.lead === '' &&
    subject.claimTerm.lead === 'to' &&
    object.claimTerm.lead === '' &&
    verb?.claimTerm.lead === object.claimTerm.key
  );
}

/** Returns the term that `object` directly follows in the claim or in the source. */
function findVerb(object: SharedTerm, sharedTerms: SharedTerm[]): SharedTerm | undefined {
  return sharedTerms.find(
    ({ claimTerm: { key } }) => key === object.claimTerm.lead || key === object.sourceTerm.lead,
  );
}

/** Finds two parties or values that have each other's role. */
export function checkRoles({ claim, evidence }: Alignment): Finding | null {
  const sharedTerms = listSharedTerms(claim, evidence[0]);
  for (const first of sharedTerms) {
    const second = sharedTerms.find(
      (other) =>
        listSpecificTerms([first.claimTerm, other.claimTerm]).length === 2 &&
        (areExchanged(first, other) ||
          areDirectionsExchanged(first, other) ||
          isTransferReversed(first, other) ||
          isComparisonReversed(first, other) ||
          isVoiceChanged(first, other, findVerb(other, sharedTerms)) ||
          isRecipientPromoted(first, other, findVerb(other, sharedTerms))),
    );
    if (second) return createFinding('roleReversed', claim, [first.claimTerm, second.claimTerm]);
  }
  return null;
}
