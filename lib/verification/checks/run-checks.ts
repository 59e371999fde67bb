import type { Alignment } from '@/lib/verification/alignment/align-claim';
import type { Finding } from '@/lib/verification/sentence-check';

import {
  checkAddedCause,
  checkAddedClaim,
  checkAddedListItem,
  checkAddedQualifier,
  checkAddedRestriction,
  checkSplicedPhrase,
} from './addition-checks';
import {
  checkAntonyms,
  checkConjunctions,
  checkOppositeParticles,
  checkOppositePrepositions,
} from './antonym-checks';
import {
  checkAssertedCondition,
  checkAssertedTitle,
  checkDroppedHedge,
  checkTruncatedSource,
} from './assertion-checks';
import { checkBounds, checkDirection } from './bound-checks';
import { checkConditions } from './condition-checks';
import { deduplicateFindings } from './create-finding';
import { checkCrossedClauses } from './crossed-clause-checks';
import { checkModality } from './modality-checks';
import {
  checkEditedModals,
  checkEditedNegation,
  checkEditedTerms,
  checkInsertedItems,
  checkInsertedModifier,
} from './near-copy-checks';
import { checkAddedNegation, checkDeniedEvidence, checkNegation } from './negation-checks';
import { checkDifferences, checkPartialValues } from './partial-value-checks';
import {
  checkAddressesExist,
  checkCoverage,
  checkNamesExist,
  checkQuantitiesExist,
} from './presence-checks';
import { checkQuantityContext } from './quantity-checks';
import { checkRoles } from './role-checks';
import { checkSmallNumbers } from './small-number-checks';
import { checkSharedSubject, checkSplicedSubject } from './subject-checks';
import { checkSubstitutions } from './substitution-checks';
import { checkSupersededValues } from './superseded-value-checks';
import { checkTableCells } from './table-checks';
import { checkQuotedDash, checkYesNoCells } from './yes-no-cell-checks';

/** The most specific first, because Chat shows the first finding. */
const CHECKS = [
  checkQuantitiesExist,
  checkSmallNumbers,
  checkAddressesExist,
  checkNamesExist,
  checkTableCells,
  checkYesNoCells,
  checkQuotedDash,
  checkQuantityContext,
  checkNegation,
  checkAddedNegation,
  checkDeniedEvidence,
  checkEditedNegation,
  checkOppositePrepositions,
  checkBounds,
  checkPartialValues,
  checkDifferences,
  checkSupersededValues,
  checkModality,
  checkEditedModals,
  checkDroppedHedge,
  checkRoles,
  checkEditedTerms,
  checkCrossedClauses,
  checkSharedSubject,
  checkSplicedSubject,
  checkDirection,
  checkAntonyms,
  checkOppositeParticles,
  checkConjunctions,
  checkSubstitutions,
  checkConditions,
  checkAssertedCondition,
  checkAssertedTitle,
  checkTruncatedSource,
  checkAddedClaim,
  checkAddedListItem,
  checkInsertedItems,
  checkInsertedModifier,
  checkAddedCause,
  checkAddedQualifier,
  checkAddedRestriction,
  checkSplicedPhrase,
  checkCoverage,
];

/** Returns at most one finding per reason. No finding means that the claim is supported. */
export function runChecks(alignment: Alignment): Finding[] {
  if (alignment.evidence.length === 0) return [{ reason: 'noEvidence', excerpt: null }];
  return deduplicateFindings(CHECKS.flatMap((runCheck) => runCheck(alignment) ?? []));
}
