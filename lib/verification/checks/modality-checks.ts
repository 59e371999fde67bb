import type { Alignment } from '@/lib/verification/alignment/align-claim';
import { findConflict } from '@/lib/verification/alignment/align-clauses';
import {
  listSpecificTerms,
  type Clause,
  type Modality,
  type ParsedSentence,
} from '@/lib/verification/parsing/statement';
import { createKeySet } from '@/lib/verification/parsing/word-relations';
import type { Finding } from '@/lib/verification/sentence-check';

import { findDefinedValue } from './condition-checks';
import { createFinding } from './create-finding';

const PREREQUISITE_LEADS = ['with', 'on', 'upon', 'by', 'at least'];
const PREREQUISITE_KEYS = createKeySet('notice approval');

/** The modalities that a claim may have, by the modality of its source. */
const COMPATIBLE_MODALITIES: Record<Modality | 'none', (Modality | null)[]> = {
  none: [null, 'required', 'advised', 'permitted', 'possible'],
  required: [null, 'required'],
  advised: [null, 'advised'],
  permitted: ['permitted', 'possible', 'optional'],
  possible: [null, 'permitted', 'possible', 'optional'],
  optional: ['permitted', 'possible', 'optional'],
};

/** True for "must give notice" or "the notice is 60 days" where the source says "may end with notice". */
function statesPrerequisite(
  claim: ParsedSentence,
  claimClause: Clause,
  sourceClause: Clause,
): boolean {
  const modal = claim.tokens.find(({ role }) => role === 'required' || role === 'requirement');
  const [requiredTerm = findDefinedValue(claimClause)] = listSpecificTerms(claim.terms).filter(
    (term) => modal && term.startOffset > modal.startOffset,
  );
  const phraseIndex = sourceClause.terms.find(({ key }) => key === requiredTerm?.key)?.phraseIndex;
  const phrase = sourceClause.terms.filter((term) => term.phraseIndex === phraseIndex);
  return (
    PREREQUISITE_LEADS.includes(phrase[0]?.lead) &&
    phrase.some(({ key }) => PREREQUISITE_KEYS.has(key))
  );
}

/** Finds "must" for "may", or the reverse, in a restated clause. */
export function checkModality({ claim, clausePairs }: Alignment): Finding | null {
  // Of equally similar clauses, the one with a modal verb is the source of the claim's modal verb.
  const modalPairs = clausePairs.map(({ claimClause, sources }) => {
    const modalSources = sources.filter(({ clause }) => claimClause.modality && clause.modality);
    return { claimClause, sources: modalSources.length > 0 ? modalSources : sources };
  });
  const pair = findConflict(modalPairs, (claimClause, { clause }) => {
    if (claimClause.conditionWord || clause.conditionWord) return false;
    if (claimClause.isNegated || clause.isNegated)
      return clause.modality === 'advised' && claimClause.modality === 'required';
    if (clause.modality !== 'advised' && statesPrerequisite(claim, claimClause, clause))
      return false;
    return !COMPATIBLE_MODALITIES[clause.modality ?? 'none'].includes(claimClause.modality);
  });
  return createFinding('modalityMismatch', claim, pair?.claimClause.terms);
}
