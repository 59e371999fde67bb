import type { Alignment } from '@/lib/verification/alignment/align-claim';
import { getShare } from '@/lib/verification/alignment/align-clauses';
import {
  listSpecificTerms,
  type Clause,
  type Statement,
  type Term,
} from '@/lib/verification/parsing/statement';
import { getWordKey, ONLY_KEY, PARTY_PRONOUNS } from '@/lib/verification/parsing/word-relations';
import type { Finding } from '@/lib/verification/sentence-check';

export const MIN_CONDITION_SHARE = 0.5;
const APPROVAL_KEY = getWordKey('approval');
const PAST_TENSE_PATTERN = /\b(?:was|were|had|did|when (?:he|she))\b|, when\b/i;
const RESTRICTED_SUBJECT_PATTERN =
  /^(?:(?:[\w-]+ ){1,2}(?:who|that (?:is|are|has|have))|\w+s with)(?= )/;
const PRESENT_COPULAS = ['is', 'are'];

/** Returns the restrictions within a clause: "only in winter", "with approval", "for orders over $50". */
function listRestrictions({ terms }: Clause): Term[][] {
  return terms.flatMap((term, index) => {
    const phrase = terms.filter(({ phraseIndex }) => phraseIndex === term.phraseIndex);
    if (term.key === ONLY_KEY) {
      // A final "only" restricts the word before it: "outdoors only".
      if (index === terms.length - 1) return [terms.slice(-2)];
      const restrictedTerm = terms[index + 1];
      // "only ten months" stresses a value and restricts nothing.
      if (restrictedTerm.value && restrictedTerm.lead === ONLY_KEY) return [];
      if (index === 0) return [[restrictedTerm]];
      return [terms.filter(({ phraseIndex }) => phraseIndex === restrictedTerm.phraseIndex)];
    }
    if (term.key === APPROVAL_KEY && ['with', 'upon', 'after'].includes(phrase[0].lead))
      return [[term]];
    const isThreshold =
      term.bound?.kind === 'exclusive' && ['for', 'on'].includes(terms[index - 1]?.lead);
    return isThreshold ||
      (term.lead === 'after' && term.value?.kind === 'number' && term.value.unit)
      ? [[term]]
      : [];
  });
}

/** Returns "joined" for "Members who joined early get a locker", if `clause` has that subject. */
function listSubjectRestrictions({ text }: Statement, clause: Clause): Term[][] {
  const subject = RESTRICTED_SUBJECT_PATTERN.exec(text)?.[0];
  if (!subject || clause.terms[0]?.startOffset >= subject.length) return [];
  const terms = listSpecificTerms(clause.terms).filter((term) => term.startOffset > subject.length);
  return [terms.slice(0, 1)];
}

/** Returns the conditions next to `clause` in its sentence, and those that open the sentence. */
function listConditions(statement: Statement, clause: Clause): Term[][] {
  const clauseIndex = statement.clauses.indexOf(clause);
  const isNarrative = PAST_TENSE_PATTERN.test(statement.text);
  const conditions = statement.clauses
    .filter(
      ({ conditionWord }, index) =>
        conditionWord &&
        index !== clauseIndex &&
        (index === 0 || Math.abs(index - clauseIndex) <= 2),
    )
    .filter(({ conditionWord }) => {
      if (conditionWord === 'without') return clause.isNegated;
      return conditionWord === 'when'
        ? !isNarrative
        : !['rather than', 'instead of'].includes(conditionWord ?? '');
    })
    .map(({ terms }) => terms.filter(({ key }) => !clause.terms.some((term) => term.key === key)));
  const restrictions = isNarrative
    ? []
    : [...listRestrictions(clause), ...listSubjectRestrictions(statement, clause)];
  return [...conditions, ...restrictions]
    .map((terms) =>
      terms.every((term) => term.isGeneric)
        ? terms.filter(({ key }) => key !== ONLY_KEY && !PARTY_PRONOUNS.has(key))
        : listSpecificTerms(terms),
    )
    .filter((terms) => terms.length > 0);
}

/** Returns the $75 of "The late fee is $75". */
export function findDefinedValue({ terms }: Clause): Term | undefined {
  return terms.slice(1).find((term) => term.value && PRESENT_COPULAS.includes(term.lead));
}

/** "The late fee is $75" names an amount without saying that it is owed, so it needs no condition. */
export function needsConditions(claimClause: Clause, sourceClause: Clause): boolean {
  const namesValue = findDefinedValue(claimClause) && !findDefinedValue(sourceClause);
  return !sourceClause.conditionWord && !namesValue;
}

/** Finds a claim that states without a condition what the source states with one. */
export function checkConditions({ claim, clausePairs, vocabulary }: Alignment): Finding | null {
  const claimKeys = new Set(
    claim.terms.flatMap((term) => [term.key, ...vocabulary.listRelatedKeys(term)]),
  );
  const hasCondition = claim.clauses.some((clause) => clause.conditionWord);

  function isDropped(condition: Term[]): boolean {
    const share = getShare(condition, ({ key }) =>
      (hasCondition ? claimKeys : claim.keys).has(key),
    );
    return hasCondition ? share === 0 : share < MIN_CONDITION_SHARE;
  }

  const dropsCondition = clausePairs.some(({ claimClause, sources }) =>
    sources.every(
      ({ statement, clause }) =>
        needsConditions(claimClause, clause) && listConditions(statement, clause).some(isDropped),
    ),
  );
  return dropsCondition ? { reason: 'conditionDropped', excerpt: null } : null;
}
