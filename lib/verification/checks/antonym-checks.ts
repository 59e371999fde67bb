import type { Alignment } from '@/lib/verification/alignment/align-claim';
import { findConflict } from '@/lib/verification/alignment/align-clauses';
import { collectKeys, type Clause, type Term } from '@/lib/verification/parsing/statement';
import { areOpposites } from '@/lib/verification/parsing/word-relations';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';

/** Returns a term of `claimClause` that replaces its opposite in `sourceClause`. */
export function findOppositeTerm(claimClause: Clause, sourceClause: Clause): Term | undefined {
  const claimKeys = collectKeys(claimClause.terms);
  const sourceKeys = collectKeys(sourceClause.terms);
  const omittedKeys = [...sourceKeys].filter((key) => !claimKeys.has(key));
  return claimClause.terms.find(
    ({ key }) =>
      !sourceKeys.has(key) && omittedKeys.some((omittedKey) => areOpposites(key, omittedKey)),
  );
}

export function checkAntonyms({ claim, clausePairs }: Alignment): Finding | null {
  const pair = findConflict(
    clausePairs,
    (claimClause, { clause }) =>
      claimClause.isNegated === clause.isNegated &&
      findOppositeTerm(claimClause, clause) !== undefined,
  );
  return createFinding(
    'antonymMismatch',
    claim,
    pair && findOppositeTerm(pair.claimClause, pair.sources[0].clause),
  );
}
