import { startsWithLowerCase } from '@/lib/text/split-lines';
import type { Alignment } from '@/lib/verification/alignment/align-claim';
import { findConflict, type SourceClause } from '@/lib/verification/alignment/align-clauses';
import {
  collectKeys,
  hasNegatedMainClause,
  listSpecificTerms,
  type Clause,
} from '@/lib/verification/parsing/statement';
import type { Finding } from '@/lib/verification/sentence-check';

// These checks find words that a passage contains without asserting them.

/** Marks the words after it as hypothetical, disputed, intended, improbable or outdated. */
const HEDGE_PATTERN = new RegExp(
  `\\b(?:${[
    'suppos(?:e|ing)|imagine|assum(?:e|ing) that|hypothetical\\w*|^(?:example|sample|myth|false)(?= ?\\d*:)',
    'allegedly|(?:alleg|claimed|argu|believ|suspect)\\w* that|den(?:y|ies|ied) that|rumou?r\\w*',
    '(?:ask|wonder|unclear|unknown)\\w* whether',
    'propos(?:e|es|ed|ing)|(?:plans|plann|we plan|intend|hope|refuse|decline|attempt|tried)\\w* to',
    'unlikely|rarely|seldom|used to be|formerly',
  ].join('|')})\\b`,
  'i',
);
const NO_EVIDENCE: Finding = { reason: 'noEvidence', excerpt: null };
const REPORTING_PATTERN = /\b(?:says?|said|according to|plan\w*|propos\w+|aims?|goal|would)\b/i;
const SCOPE_END_PATTERN = /[;()]|,? \b(?:but|and|which|while|who)\b|, /;

/** True when a hedge precedes the last term that `claimClause` restates, in the same clause. */
function isHedged(claimClause: Clause, { clause, statement }: SourceClause): boolean {
  const claimKeys = collectKeys(claimClause.terms);
  const lastTerm = clause.terms.filter(({ key }) => claimKeys.has(key)).pop();
  const scopes = statement.text.slice(0, lastTerm?.startOffset ?? 0).split(SCOPE_END_PATTERN);
  return HEDGE_PATTERN.test(scopes[scopes.length - 1]);
}

/** Finds "Acme paid" for "Acme refused to pay" or "The plaintiff alleges that Acme paid". */
export function checkDroppedHedge({ claim, clausePairs }: Alignment): Finding | null {
  if (HEDGE_PATTERN.test(claim.text) || REPORTING_PATTERN.test(claim.text)) return null;
  const pair = findConflict(clausePairs, (claimClause, source) => {
    const { isNegated, conditionWord, modality } = claimClause;
    const isAsserted = !isNegated && !conditionWord && (modality ?? 'required') === 'required';
    return isAsserted && isHedged(claimClause, source);
  });
  return pair ? NO_EVIDENCE : null;
}

/** Finds "The building is sold" for "If the building is sold, Tenant must leave". */
export function checkAssertedCondition({ claim, evidence }: Alignment): Finding | null {
  if (
    evidence.length > 1 ||
    claim.clauses.some(({ conditionWord, modality }) => conditionWord || modality)
  )
    return null;
  const [source] = evidence;
  const sharedTerms = claim.terms.filter(({ key }) => source.keys.has(key));
  const restatedClauses = source.clauses.filter(({ terms }) =>
    sharedTerms.every(({ key }) => terms.some((term) => term.key === key)),
  );
  const areConditions = restatedClauses.every(
    ({ conditionWord, isNegated }) => conditionWord && conditionWord !== 'when' && !isNegated,
  );
  return restatedClauses.length > 0 && areConditions ? NO_EVIDENCE : null;
}

/** Finds a claim that affirms a word which only a question or a title such as "Not covered" has. */
export function checkAssertedTitle({ claim, evidence }: Alignment): Finding | null {
  const [{ unassertedTitle: title }] = evidence;
  if (!title || hasNegatedMainClause(claim)) return null;
  const terms = listSpecificTerms(claim.terms);
  const titleTerms = terms.filter(({ key }) => title.keys.has(key));
  const dependsOnTitle = titleTerms.some(({ key }) => !evidence.some(({ keys }) => keys.has(key)));
  // An answer may take its subject from the question, but must add something to it.
  const affirmsTitle = !title.text.includes('?') || titleTerms.length === terms.length;
  return dependsOnTitle && affirmsTitle ? NO_EVIDENCE : null;
}

/** Finds a claim whose meaning depends on text before the passage, such as a cut "shall not". */
export function checkTruncatedSource({ clausePairs }: Alignment): Finding | null {
  const pair = findConflict(clausePairs, (claimClause, { clause, statement }) => {
    if (!statement.isTruncated || clause !== statement.clauses[0]) return false;
    return (
      startsWithLowerCase(statement.text) ||
      (claimClause.modality !== null && !clause.modality && !clause.isNegated)
    );
  });
  return pair ? { reason: 'conditionDropped', excerpt: null } : null;
}
