import type { Alignment } from '@/lib/verification/alignment/align-claim';
import { isLabelValue } from '@/lib/verification/alignment/match-values';
import { isYear } from '@/lib/verification/parsing/read-terms';
import {
  collectKeys,
  isCell,
  isValueTerm,
  type CellStatement,
  type ParsedSentence,
  type Term,
} from '@/lib/verification/parsing/statement';
import { getWordKey } from '@/lib/verification/parsing/word-relations';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';
import { describeValue } from './value-context';
import { isNegativeCell } from './yes-no-cell-checks';

const RELATED_LABEL_FACTOR = 0.5;
const DIRECTIONS_BY_RANGE_LEAD = new Map(Object.entries({ from: 'lower', to: 'upper' }));
const AMOUNT_CELL_PATTERN = /\d|^(?:unlimited|free|included)$/i;
const PER_UNIT_PATTERN = /^ (?:per|each|apiece|an?)\b/;

function listRowLabels({ cell }: CellStatement): string[] {
  const otherCells = cell.row.filter((_, index) => index !== cell.columnIndex);
  return [...cell.sectionTerms, ...otherCells.flatMap(({ terms }) => terms)].map(({ key }) => key);
}

/** Omits a later "Header:" and, except for a year, a later clause such as "which is too low". */
function listLocatingTerms({ text, terms, clauses }: ParsedSentence, claimTerm: Term): Term[] {
  const clauseTerms = clauses.find((clause) => clause.terms.includes(claimTerm))?.terms ?? [];
  const lastIndex = terms.indexOf(clauseTerms[clauseTerms.length - 1]);
  const laterHeaderIndexes = terms
    .filter((term) => term.segmentIndex > claimTerm.segmentIndex && text[term.endOffset] === ':')
    .map((term) => term.segmentIndex);
  return terms
    .filter(({ value }, index) => index <= lastIndex || (value && isYear(value)))
    .filter(({ segmentIndex }) => !laterHeaderIndexes.includes(segmentIndex));
}

/** Returns how strongly the claim ties each label key to `claimTerm`. */
function describeCell(
  { claim, vocabulary }: Alignment,
  claimTerm: Term,
  cellTerms: Term[],
): Map<string, number> {
  const terms = listLocatingTerms(claim, claimTerm);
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

/** An alternative scores higher with more of the claim's words, or with the same words and nothing besides. */
function isBetterMatch(
  alternativeLabels: string[],
  statedLabels: string[],
  strengths: Map<string, number>,
): boolean {
  const [alternativeKeys, statedKeys] = [alternativeLabels, statedLabels].map((labels) => [
    ...new Set(labels),
  ]);
  const [alternativeScore, statedScore] = [alternativeKeys, statedKeys].map((keys) =>
    keys.reduce((sum, key) => sum + (strengths.get(key) ?? 0), 0),
  );
  if (Math.abs(alternativeScore - statedScore) > 1e-9) return alternativeScore > statedScore;
  const [alternativeWords, statedWords] = [alternativeKeys, statedKeys].map((keys) =>
    keys.filter((key) => !key.startsWith('#')),
  );
  return (
    alternativeWords.length > 0 &&
    alternativeWords.length < statedWords.length &&
    alternativeWords.every((key) => statedWords.includes(key))
  );
}

function isWrongCell(
  stated: CellStatement,
  cells: CellStatement[],
  strengths: Map<string, number>,
): boolean {
  return cells.some((alternative) => {
    if (alternative.text === stated.text || alternative.text === '') return false;
    if (alternative.cell.row === stated.cell.row) {
      const isSameKind =
        AMOUNT_CELL_PATTERN.test(alternative.text) === AMOUNT_CELL_PATTERN.test(stated.text) ||
        isNegativeCell(alternative);
      return (
        alternative.cell.columnIndex > 0 &&
        isSameKind &&
        isBetterMatch(alternative.cell.columnKeys, stated.cell.columnKeys, strengths)
      );
    }
    const isSameColumn =
      alternative.cell.columnIndex === stated.cell.columnIndex &&
      alternative.introduction === stated.introduction;
    return (
      isSameColumn && isBetterMatch(listRowLabels(alternative), listRowLabels(stated), strengths)
    );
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
    const alternativeTerms = statedCells
      .map((stated) => stated.term)
      .filter(
        (other) => other.segmentIndex !== term.segmentIndex || ['from', 'to'].includes(other.lead),
      );
    const strengths = describeCell(alignment, term, alternativeTerms);
    return candidates.every((candidate) => isWrongCell(candidate, cells, strengths));
  });
  return createFinding('tableCellMismatch', claim, mismatch?.term);
}
