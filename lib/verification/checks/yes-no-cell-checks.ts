import type { Alignment } from '@/lib/verification/alignment/align-claim';
import { getShare } from '@/lib/verification/alignment/align-clauses';
import {
  isCell,
  type CellStatement,
  type Clause,
  type ParsedSentence,
  type Statement,
  type Term,
} from '@/lib/verification/parsing/statement';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';

const NEGATIVE_CELL_PATTERN = /^(?:no|none|not \w+|n\/a|false|[-–—✗✘×])$/i;
const POSITIVE_CELL_PATTERN = /^(?:yes|included|true|[✓✔])$/i;
// A dash in the position of a value, as opposed to one between two words.
const QUOTED_DASH_PATTERN = /[ $][-–—](?=[,;]|\.?$| (?:in|for|at|and) )/;

export function isNegativeCell({ text }: Statement): boolean {
  return NEGATIVE_CELL_PATTERN.test(text);
}

/** Also true for the amount in "Acupuncture | $45 | Not covered". */
function isPositiveCell({ text, cell }: CellStatement): boolean {
  const hasDeniedSibling = cell.row.some((sibling) => /^not /i.test(sibling.text));
  return POSITIVE_CELL_PATTERN.test(text) || (hasDeniedSibling && /[1-9]/.test(text));
}

function scoreLabels(labels: Term[], claim: ParsedSentence, clause: Clause): number {
  return (
    getShare(labels, ({ key }) => clause.terms.some((term) => term.key === key)) +
    getShare(labels, ({ key }) => claim.keys.has(key))
  );
}

/** Returns the cells whose row and column labels `clause` names best. */
function listNamedCells({ claim, statements }: Alignment, clause: Clause): CellStatement[] {
  const cells = statements.filter(isCell).filter(({ cell }) => cell.columnIndex > 0);
  const scores = cells.map(
    ({ cell }) =>
      scoreLabels(cell.row[0].terms, claim, clause) *
      (1 + scoreLabels(cell.columnTerms, claim, clause)),
  );
  const bestScore = Math.max(...scores);
  return cells.filter((_, index) => bestScore >= 1 && scores[index] === bestScore);
}

/** In a row of amounts, a dash stands for a missing amount and not for No. */
function isMissingAmount({ text, cell }: CellStatement): boolean {
  return /^\$? ?[-–—]$/.test(text) && cell.row.slice(1).some((sibling) => /\d/.test(sibling.text));
}

/** Finds a claim that contradicts the Yes or No in the cell whose row and column it names. */
export function checkYesNoCells(alignment: Alignment): Finding | null {
  const { claim } = alignment;
  const quotesDash = QUOTED_DASH_PATTERN.test(claim.text);
  const conflictingClause = claim.clauses.find((clause) => {
    const isConflicting =
      clause.isNegated || clause.modality === 'optional' ? isPositiveCell : isNegativeCell;
    const namedCells = listNamedCells(alignment, clause);
    const conflictCount = namedCells.filter(
      (cell) => isConflicting(cell) && !(quotesDash && isMissingAmount(cell)),
    ).length;
    const namesColumn = namedCells.some(
      ({ cell }) => scoreLabels(cell.columnTerms, claim, clause) > 0,
    );
    return conflictCount > 0 && (namesColumn || conflictCount === namedCells.length);
  });
  return createFinding('tableCellMismatch', claim, conflictingClause?.terms);
}

/** Finds a dash that the claim gives as a value, when every cell that it names has content. */
export function checkQuotedDash(alignment: Alignment): Finding | null {
  const { claim } = alignment;
  if (!QUOTED_DASH_PATTERN.test(claim.text)) return null;
  const namedCells = claim.clauses.flatMap((clause) => listNamedCells(alignment, clause));
  const isInvented = namedCells.length > 0 && namedCells.every(({ terms }) => terms.length > 0);
  return isInvented ? createFinding('tableCellMismatch', claim, claim.terms) : null;
}
