import type { Alignment } from '@/lib/verification/alignment/align-claim';
import { getShare } from '@/lib/verification/alignment/align-clauses';
import {
  collectKeys,
  isCell,
  type CellStatement,
  type Statement,
  type Term,
} from '@/lib/verification/parsing/statement';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';

const NEGATIVE_CELL_PATTERN = /^(?:no|none|not \w+|n\/a|false|[-–—✗✘×])$/i;
const POSITIVE_CELL_PATTERN = /^(?:yes|included|true|[✓✔])$/i;

export function isNegativeCell({ text }: Statement): boolean {
  return NEGATIVE_CELL_PATTERN.test(text);
}

/** Also true for the amount in "Acupuncture | $45 | Not covered". */
function isPositiveCell({ text, cell }: CellStatement): boolean {
  const hasDeniedSibling = cell.row.some((sibling) => /^not /i.test(sibling.text));
  return POSITIVE_CELL_PATTERN.test(text) || (hasDeniedSibling && /[1-9]/.test(text));
}

/** Finds a claim that contradicts the Yes or No in the cell whose row and column it names. */
export function checkYesNoCells({ claim, statements }: Alignment): Finding | null {
  const cells = statements.filter(isCell).filter(({ cell }) => cell.columnIndex > 0);
  const conflictingClause = claim.clauses.find((clause) => {
    const clauseKeys = collectKeys(clause.terms);
    function scoreLabels(labels: Term[]): number {
      return (
        getShare(labels, ({ key }) => clauseKeys.has(key)) +
        getShare(labels, ({ key }) => claim.keys.has(key))
      );
    }
    const scores = cells.map(
      ({ cell }) => scoreLabels(cell.row[0].terms) * (1 + scoreLabels(cell.columnTerms)),
    );
    const bestScore = Math.max(...scores);
    const isConflicting =
      clause.isNegated || clause.modality === 'optional' ? isPositiveCell : isNegativeCell;
    const namedCells = cells.filter((_, index) => bestScore >= 1 && scores[index] === bestScore);
    const conflictCount = namedCells.filter(isConflicting).length;
    const namesColumn = namedCells.some(({ cell }) => scoreLabels(cell.columnTerms) > 0);
    return conflictCount > 0 && (namesColumn || conflictCount === namedCells.length);
  });
  return createFinding('tableCellMismatch', claim, conflictingClause?.terms);
}
