import {
  alignClauses,
  findConflict,
  getShare,
  type SourceClause,
} from '@/lib/verification/alignment/align-clauses';
import type { Vocabulary } from '@/lib/verification/alignment/vocabulary';
import {
  listSpecificTerms,
  type Clause,
  type ParsedSentence,
  type Term,
} from '@/lib/verification/parsing/statement';
import { createKeySet } from '@/lib/verification/parsing/word-relations';
import type { Finding } from '@/lib/verification/sentence-check';

import { findDefinedValue, MIN_CONDITION_SHARE, needsConditions } from './condition-checks';
import type { SupportedSentence } from './subject-checks';

const BENEFIT_KEYS = createKeySet('free available waived');
const VALUE_SCOPE_LEADS = ['for', 'until', 'during'];
const RULE_SCOPE_LEADS = [...VALUE_SCOPE_LEADS, 'in', 'on', 'before', 'after', 'within'];
// "in the apartment" names the document's topic, whereas "in designated areas" selects a part of it.
const UNRESTRICTIVE_OPENING_PATTERN = /\b(?:for|in|on) (?:an?|the|this|your|our|their|any|all)\b/i;

function statesRule({ isNegated, modality, terms }: Clause): boolean {
  return isNegated || modality === 'permitted' || terms.some(({ key }) => BENEFIT_KEYS.has(key));
}

/** True when `term` opens a phrase that says for whom, where or when a rule or a value holds. */
function opensScope(term: Term, clause: Clause, text: string): boolean {
  const previousTerm: Term | undefined = clause.terms[clause.terms.indexOf(term) - 1];
  if (UNRESTRICTIVE_OPENING_PATTERN.test(text.slice(previousTerm?.endOffset, term.endOffset)))
    return false;
  if (statesRule(clause)) return RULE_SCOPE_LEADS.includes(term.lead);
  const value = findDefinedValue(clause);
  if (!value || !VALUE_SCOPE_LEADS.includes(term.lead)) return false;
  // In "Rent for unit 27 is $135", the phrase is part of the subject.
  return !previousTerm || term.startOffset > value.startOffset;
}

/** True when `claim` says "for students" and `source` says "for children and students". */
function statesOtherItem(claim: ParsedSentence, source: ParsedSentence, opener: Term): boolean {
  return claim.terms.some(
    ({ key, lead }) =>
      RULE_SCOPE_LEADS.includes(lead) &&
      source.terms.some((term) => term.key === key && term.segmentIndex !== opener.segmentIndex),
  );
}

/** Returns the specific terms of each restricting phrase that `claim` has to keep. */
function listScopes(claim: ParsedSentence, { clause, statement }: SourceClause): Term[][] {
  return clause.terms
    .filter((term) => opensScope(term, clause, statement.text))
    .filter((opener) => !statesOtherItem(claim, statement, opener))
    .map(({ phraseIndex }) =>
      listSpecificTerms(clause.terms.filter((term) => term.phraseIndex === phraseIndex)),
    )
    .filter((scope) => scope.length > 0);
}

/**
 * Finds "Shipping is free" for "Shipping is free for members". `contextKeys` holds the words of the
 * question and of the whole answer, because either can supply the restriction.
 */
export function checkDroppedScope(
  { sentence, evidence }: SupportedSentence,
  contextKeys: Set<string>,
  vocabulary: Vocabulary,
): Finding | null {
  const pair = findConflict(
    alignClauses(sentence, evidence, vocabulary),
    (claimClause, source) =>
      !claimClause.conditionWord &&
      needsConditions(claimClause, source.clause) &&
      listScopes(sentence, source).some(
        (scope) => getShare(scope, ({ key }) => contextKeys.has(key)) < MIN_CONDITION_SHARE,
      ),
  );
  return pair ? { reason: 'conditionDropped', excerpt: null } : null;
}
