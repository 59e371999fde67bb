import type { Alignment } from '@/lib/verification/alignment/align-claim';
import { getShare } from '@/lib/verification/alignment/align-clauses';
import {
  collectKeys,
  listSpecificTerms,
  type Clause,
  type Term,
} from '@/lib/verification/parsing/statement';
import { PARTY_PRONOUNS } from '@/lib/verification/parsing/word-relations';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';

const MIN_RESTATED_SHARE = 0.5;
// With more terms before or after the shared word, two clauses are rarely parallel.
const MAX_SUBJECT_TERM_COUNT = 3;
const MAX_OBJECT_TERM_COUNT = 5;

/** Returns the specific terms that only `clause` has, before and after the term with `pivotKey`. */
function splitAtPivot(clause: Clause, pivotKey: string, otherKeys: Set<string>): Term[][] {
  const pivotIndex = clause.terms.findIndex(({ key }) => key === pivotKey);
  return [clause.terms.slice(0, pivotIndex), clause.terms.slice(pivotIndex + 1)].map((terms) =>
    terms.filter(
      ({ key, isGeneric }) => !otherKeys.has(key) && (!isGeneric || PARTY_PRONOUNS.has(key)),
    ),
  );
}

/** Only the first item of a list counts. */
function isShortPhrase(terms: Term[]): boolean {
  return (
    terms.filter(({ segmentIndex }) => segmentIndex === terms[0].segmentIndex).length <=
    MAX_OBJECT_TERM_COUNT
  );
}

function findCrossedTerm(
  claimClause: Clause,
  clause: Clause,
  parallelClause: Clause,
): Term | undefined {
  const [claimKeys, keys, parallelKeys] = [claimClause, clause, parallelClause].map(({ terms }) =>
    collectKeys(terms),
  );
  function findClaimTerm(terms: Term[]): Term | undefined {
    return claimClause.terms.find(({ key }) => terms.some((term) => term.key === key));
  }

  // One item of a list is enough.
  function isRestated(terms: Term[]): boolean {
    return terms.some(({ segmentIndex }) => {
      const itemTerms = terms.filter((term) => term.segmentIndex === segmentIndex);
      return getShare(itemTerms, ({ key }) => claimKeys.has(key)) >= MIN_RESTATED_SHARE;
    });
  }

  const foreignTerms = listSpecificTerms(claimClause.terms).filter(
    ({ key }) => !keys.has(key) && !parallelKeys.has(key),
  );
  if (foreignTerms.length > 1) return undefined;

  const pivotTerms = clause.terms.filter(
    ({ key, isName, isNoun }) =>
      parallelKeys.has(key) && !isName && (claimKeys.has(key) || !isNoun),
  );
  for (const { key: pivotKey } of pivotTerms) {
    const sides = splitAtPivot(clause, pivotKey, parallelKeys);
    const parallelSides = splitAtPivot(parallelClause, pivotKey, keys);
    if ([...sides, ...parallelSides].some((terms) => terms.length === 0)) continue;
    if (
      [sides, parallelSides].some(
        ([subject, object]) => subject.length > MAX_SUBJECT_TERM_COUNT || !isShortPhrase(object),
      )
    )
      continue;
    for (const [kept, replaced] of [
      [0, 1],
      [1, 0],
    ]) {
      const crossedTerm = findClaimTerm(parallelSides[replaced]);
      const isCrossed =
        isRestated(sides[kept]) &&
        isRestated(parallelSides[replaced]) &&
        !findClaimTerm(sides[replaced]) &&
        !findClaimTerm(parallelSides[kept]);
      if (crossedTerm && isCrossed) return crossedTerm;
    }
  }
  return undefined;
}

/** Finds "A pays Y" where the source says "A pays X" and "B pays Y", in any word order. */
export function checkCrossedClauses({ claim, statements, clausePairs }: Alignment): Finding | null {
  const clauses = statements.flatMap((statement) => statement.clauses);
  const [crossedTerm] = clausePairs.flatMap(({ claimClause, sources }) =>
    clauses.flatMap((clause) => findCrossedTerm(claimClause, sources[0].clause, clause) ?? []),
  );
  return createFinding(crossedTerm?.isName ? 'nameMismatch' : 'termSwapped', claim, crossedTerm);
}
