import {
  collectKeys,
  listSpecificTerms,
  type Clause,
  type ParsedSentence,
  type Statement,
  type Term,
} from '@/lib/verification/parsing/statement';

import type { Vocabulary } from './vocabulary';

const MIN_SIMILARITY = 0.45;
const SIMILARITY_TOLERANCE = 0.05;

export interface SourceClause {
  clause: Clause;
  statement: Statement;
  similarity: number;
}

export interface ClausePair {
  claimClause: Clause;
  /** The most similar clauses, best first. A conflict counts only when it holds for all of them. */
  sources: SourceClause[];
}

/** Generic terms count only in a clause that has little else. */
export function listComparedTerms({ terms }: Clause): Term[] {
  const specificTerms = listSpecificTerms(terms);
  return specificTerms.length > 1 ? specificTerms : terms;
}

/** Returns the share of `terms` for which `isCovered` holds, or 0 for no terms. */
export function getShare(terms: Term[], isCovered: (term: Term) => boolean): number {
  return terms.filter(isCovered).length / (terms.length || 1);
}

/** The share of the claim in the source counts twice, because an answer omits more than it adds. */
function measureSimilarity(
  claimClause: Clause,
  clause: Clause,
  statement: Statement,
  vocabulary: Vocabulary,
): number {
  const claimKeys = collectKeys(claimClause.terms);
  const sourceKeys = collectKeys([...clause.subjectTerms, ...clause.terms]);
  const sourceShare = getShare(listComparedTerms(clause), (term) => claimKeys.has(term.key));
  if (sourceShare === 0) return 0;
  const claimShare = getShare(
    listComparedTerms(claimClause),
    (term) =>
      sourceKeys.has(term.key) ||
      (statement.labelKeys.has(term.key) && !statement.keys.has(term.key)) ||
      vocabulary.listRelatedKeys(term).some((key) => sourceKeys.has(key) && !claimKeys.has(key)),
  );
  return (2 * claimShare + sourceShare) / 3;
}

/** One word out of a longer source clause does not show that a part of the claim restates it. */
function isChanceOverlap(claimClause: Clause, clause: Clause): boolean {
  const claimKeys = collectKeys(claimClause.terms);
  const sharedKeys = collectKeys(clause.terms.filter(({ key }) => claimKeys.has(key)));
  return sharedKeys.size === 1 && listSpecificTerms(clause.terms).length > 2;
}

/** A row's first cell names a subject and states nothing about it. */
function isRowLabel({ cell, clauses }: Statement): boolean {
  return (
    cell?.columnIndex === 0 && clauses.every((clause) => !clause.isNegated && !clause.modality)
  );
}

/** Pairs each clause of `claim` with the evidence clauses that it restates, if there are any. */
export function alignClauses(
  claim: ParsedSentence,
  evidence: Statement[],
  vocabulary: Vocabulary,
): ClausePair[] {
  return claim.clauses.flatMap((claimClause) => {
    const candidates = evidence
      .filter((statement) => !isRowLabel(statement))
      .flatMap((statement) =>
        statement.clauses.map((clause) => ({
          clause,
          statement,
          similarity: measureSimilarity(claimClause, clause, statement, vocabulary),
        })),
      )
      .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
      .filter(({ clause }) => claim.clauses.length === 1 || !isChanceOverlap(claimClause, clause))
      .sort((first, second) => second.similarity - first.similarity);
    const closest = candidates.filter(
      ({ similarity }) => similarity >= candidates[0].similarity - SIMILARITY_TOLERANCE,
    );
    const sameKind = closest.filter(
      ({ clause }) => !clause.conditionWord === !claimClause.conditionWord,
    );
    const sources = sameKind.length > 0 ? sameKind : closest;
    return sources.length > 0 ? { claimClause, sources } : [];
  });
}

export function findConflict(
  pairs: ClausePair[],
  hasConflict: (claimClause: Clause, source: SourceClause) => boolean,
): ClausePair | undefined {
  return pairs.find(({ claimClause, sources }) =>
    sources.every((source) => hasConflict(claimClause, source)),
  );
}
