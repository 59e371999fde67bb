import type { Alignment } from '@/lib/verification/alignment/align-claim';
import { getShare } from '@/lib/verification/alignment/align-clauses';
import { isLabelValue } from '@/lib/verification/alignment/match-values';
import { isYear } from '@/lib/verification/parsing/read-terms';
import {
  collectKeys,
  isValueTerm,
  type Statement,
  type TableCell,
  type Term,
} from '@/lib/verification/parsing/statement';
import { getWordKey } from '@/lib/verification/parsing/word-relations';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';
import { describeValue } from './value-context';

type CellStatement = Statement & { cell: TableCell };

const RELATED_LABEL_FACTOR = 0.5;
const NEGATIVE_CELL_PATTERN = /^(?:no|none|not \w+|n\/a|false|[-–—✗✘×])$/i;
const POSITIVE_CELL_PATTERN = /^(?:yes|included|true|[✓✔])$/i;
const DIRECTIONS_BY_RANGE_LEAD = new Map(Object.entries({ from: 'lower', to: 'upper' }));
const PER_UNIT_PATTERN = /^ (?:per|each|apiece|an?)\b/;

function isCell(statement: Statement): statement is CellStatement {
  return statement.cell !== null;
}

function isNegativeCell({ text }: Statement): boolean {
  return NEGATIVE_CELL_PATTERN.test(text);
}

/** Also true for the amount in "Acupuncture | $45 | Not covered". */
function isPositiveCell({ text, cell }: CellStatement): boolean {
  const hasDeniedSibling = cell.row.some((sibling) => /^not /i.test(sibling.text));
  return POSITIVE_CELL_PATTERN.test(text) || (hasDeniedSibling && /[1-9]/.test(text));
}

function listRowLabels({ cell }: CellStatement): string[] {
  const otherCells = cell.row.filter((_, index) => index !== cell.columnIndex);
  return [...cell.sectionTerms, ...otherCells.flatMap(({ terms }) => terms)].map(({ key }) => key);
}

/** Returns how strongly the claim ties each label key to `claimTerm`. */
function describeCell(
  { claim, vocabulary }: Alignment,
  claimTerm: Term,
  cellTerms: Term[],
): Map<string, number> {
  // A later clause, such as "which is below the range", locates the cell only by a year.
  const clauseTerms = claim.clauses.find(({ terms }) => terms.includes(claimTerm))?.terms ?? [];
  const lastIndex = claim.terms.indexOf(clauseTerms[clauseTerms.length - 1]);
  const terms = claim.terms.filter(
    ({ value }, index) => index <= lastIndex || (value && isYear(value)),
  );
  const { strengths } = describeValue(
    { text: claim.text, terms },
    claimTerm,
    cellTerms.filter((term) => terms.includes(term)),
  );
  for (const term of claim.terms) {
    const strength = RELATED_LABEL_FACTOR * (strengths.get(term.key) ?? 0);
    const relatedKeys = term.isName ? [] : vocabulary.listRelatedKeys(term);
    relatedKeys
      .filter((key) => !claim.keys.has(key))
      .forEach((key) => strengths.set(key, strength));
  }
  // Wording that stands for a header: "up to 5 V" for Max, "$95 each" for Unit price.
  if (!strengths.has(claimTerm.lead)) strengths.set(claimTerm.lead, 1);
  const direction = claimTerm.bound?.direction ?? DIRECTIONS_BY_RANGE_LEAD.get(claimTerm.lead);
  if (direction) strengths.set(getWordKey(direction === 'lower' ? 'minimum' : 'maximum'), 1);
  if (
    PER_UNIT_PATTERN.test(claim.text.slice(claimTerm.endOffset)) ||
    /^(?:each|one)\b/i.test(claim.text)
  ) {
    strengths.set('unit', 1);
  }
  return strengths;
}

/** A rival wins with more of the claim's words, or with the same words and nothing besides. */
function fitsBetter(
  rivalLabels: string[],
  statedLabels: string[],
  strengths: Map<string, number>,
): boolean {
  const [rivalKeys, statedKeys] = [rivalLabels, statedLabels].map((labels) => [...new Set(labels)]);
  const [rivalScore, statedScore] = [rivalKeys, statedKeys].map((keys) =>
    keys.reduce((sum, key) => sum + (strengths.get(key) ?? 0), 0),
  );
  if (Math.abs(rivalScore - statedScore) > 1e-9) return rivalScore > statedScore;
  const [rivalWords, statedWords] = [rivalKeys, statedKeys].map((keys) =>
    keys.filter((key) => !key.startsWith('#')),
  );
  return (
    rivalWords.length > 0 &&
    rivalWords.length < statedWords.length &&
    rivalWords.every((key) => statedWords.includes(key))
  );
}

function isWrongCell(
  stated: CellStatement,
  cells: CellStatement[],
  strengths: Map<string, number>,
): boolean {
  return cells.some((rival) => {
    if (rival.text === stated.text || rival.text === '') return false;
    if (rival.cell.row === stated.cell.row) {
      const isSameKind = /\d/.test(rival.text) === /\d/.test(stated.text) || isNegativeCell(rival);
      return (
        rival.cell.columnIndex > 0 &&
        isSameKind &&
        fitsBetter(rival.cell.columnKeys, stated.cell.columnKeys, strengths)
      );
    }
    const isSameColumn =
      rival.cell.columnIndex === stated.cell.columnIndex &&
      rival.introduction === stated.introduction;
    return isSameColumn && fitsBetter(listRowLabels(rival), listRowLabels(stated), strengths);
  });
}

/** Returns the body cells whose content `term` states. A value that labels a row or column has none. */
function findStatedCells(
  term: Term,
  { claim, evidence, occurrencesByTerm }: Alignment,
  cells: CellStatement[],
): CellStatement[] {
  if (isValueTerm(term)) {
    const statements = (occurrencesByTerm.get(term) ?? []).map(({ statement }) => statement);
    const isInProse = statements.some(
      (statement) => !statement.cell && evidence.includes(statement),
    );
    return isInProse || cells.some((cell) => isLabelValue(term, cell))
      ? []
      : statements.filter(isCell);
  }
  const isLabel = cells.some(
    ({ cell }) => cell.row[0].keys.has(term.key) || collectKeys(cell.columnTerms).has(term.key),
  );
  if (isLabel || !evidence[0].cell) return [];
  return cells.filter(
    ({ terms }) => terms[0]?.key === term.key && terms.every(({ key }) => claim.keys.has(key)),
  );
}

/** Finds a cell's content that the claim assigns to another row or column. */
export function checkTableCells(alignment: Alignment): Finding | null {
  const { claim, statements } = alignment;
  const cells = statements.filter(isCell);
  const statedCells = claim.terms
    .map((term) => ({ term, candidates: findStatedCells(term, alignment, cells) }))
    .filter(({ candidates }) => candidates.length > 0);

  const mismatch = statedCells.find(({ term, candidates }) => {
    // Cells stated in one segment describe each other: "The $50 payment was on March 3".
    const rivalTerms = statedCells
      .map((stated) => stated.term)
      .filter(
        (other) => other.segmentIndex !== term.segmentIndex || ['from', 'to'].includes(other.lead),
      );
    const strengths = describeCell(alignment, term, rivalTerms);
    return candidates.every((candidate) => isWrongCell(candidate, cells, strengths));
  });
  return createFinding('tableCellMismatch', claim, mismatch?.term);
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
