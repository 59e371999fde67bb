import type { Alignment } from '@/lib/verification/alignment/align-claim';
import type { ClausePair, SourceClause } from '@/lib/verification/alignment/align-clauses';
import type { Vocabulary } from '@/lib/verification/alignment/vocabulary';
import {
  collectKeys,
  type Clause,
  type Statement,
  type Term,
} from '@/lib/verification/parsing/statement';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';

// In a claim of several clauses, a less similar pair of clauses is usually a loose summary.
const MIN_PART_SIMILARITY = 0.65;
// A longer gap is a rewritten phrase, which coverage judges.
const MAX_GAP_TERM_COUNT = 3;

/** Consecutive terms that the other clause lacks, with the keys of the shared terms around them. */
interface Gap {
  terms: Term[];
  previousKey: string | null;
  nextTerm: Term | null;
}

function findGaps(clause: Clause, otherKeys: Set<string>): Gap[] {
  const gaps: Gap[] = [{ terms: [], previousKey: null, nextTerm: null }];
  for (const term of clause.terms) {
    const gap = gaps[gaps.length - 1];
    if (otherKeys.has(term.key)) {
      gap.nextTerm = term;
      gaps.push({ terms: [], previousKey: term.key, nextTerm: null });
    } else if (!term.value && !term.isGeneric) {
      gap.terms.push(term);
    }
  }
  return gaps.filter((gap) => gap.terms.length > 0);
}

/** True for "security" in "the security deposit". */
function isModifier({ terms, nextTerm }: Gap): boolean {
  return terms.length === 1 && terms[0].isNoun && nextTerm?.startOffset === terms[0].endOffset + 1;
}

function haveSamePosition(first: Gap, second: Gap): boolean {
  const leads = [first.terms[0].lead, second.terms[0].lead];
  // The "by" phrase of a passive clause is the subject of the active one.
  if (leads.includes('by') && leads.includes(''))
    return [first, second][leads.indexOf('')].previousKey === null;
  if ([first, second].every(isModifier) && first.nextTerm?.key === second.nextTerm?.key)
    return true;
  if (leads.every((lead) => lead === '') && second.terms[0].isName)
    return first.nextTerm?.key === second.nextTerm?.key;
  // The function word before a noun shows whether the two clauses continue in the same way.
  const [firstNext, secondNext] = [first, second].map(({ nextTerm, terms }) =>
    nextTerm?.isNoun && nextTerm.lead !== terms[terms.length - 1].key
      ? `${nextTerm.lead} ${nextTerm.key}`
      : nextTerm?.key,
  );
  return (
    leads[0] === leads[1] && first.previousKey === second.previousKey && firstNext === secondNext
  );
}

/** Related nouns are often alternatives, such as cat and dog. Related verbs are mostly synonyms. */
function isParaphrase(terms: Term[], replacedTerms: Term[], vocabulary: Vocabulary): boolean {
  const replacedKeys = collectKeys(replacedTerms);
  return terms
    .filter(({ isNoun, isName, lead }) => !isNoun && !isName && lead !== '')
    .some((term) => vocabulary.listRelatedKeys(term).some((key) => replacedKeys.has(key)));
}

/** True when the claim takes `terms` from a label or from another clause that it also restates. */
function isMerged(
  terms: Term[],
  claimClause: Clause,
  { clause, statement }: SourceClause,
  evidence: Statement[],
): boolean {
  if (terms.some(({ key }) => statement.labelKeys.has(key) && !statement.keys.has(key)))
    return true;
  const knownKeys = collectKeys([...terms, ...clause.terms]);
  const otherKeys = collectKeys(claimClause.terms.filter(({ key }) => !knownKeys.has(key)));
  return evidence
    .flatMap(({ clauses }) => clauses)
    .some(
      (other) =>
        other.terms.some(({ key }) => key === terms[0].key) &&
        other.terms.some(({ key }) => otherKeys.has(key)),
    );
}

function getRole({ lead }: Term): string {
  return lead === 'by' || lead === '' ? 'agent' : lead;
}

/** A word of the same sentence is an alternative only if it has the replaced word's role there. */
function isRearranged([term]: Term[], [replacedTerm]: Term[], statement: Statement): boolean {
  const sourceTerms = statement.terms.filter(({ key }) => key === term.key);
  return (
    sourceTerms.length > 0 && sourceTerms.every((other) => getRole(other) !== getRole(replacedTerm))
  );
}

/** Returns the terms of a clause's only gap, if the source has different terms in that position. */
function findSubstitutes(
  { claimClause, sources }: ClausePair,
  { claim, evidence, vocabulary }: Alignment,
): Term[] {
  const gapsBySource = sources.map(({ clause }) =>
    findGaps(claimClause, collectKeys(clause.terms)),
  );
  if (gapsBySource.some((gaps) => gaps.length === 0)) return [];

  return sources.flatMap((source, index) => {
    const [gap, ...otherGaps] = gapsBySource[index];
    const sourceGap = findGaps(source.clause, collectKeys(claimClause.terms)).find((other) =>
      haveSamePosition(gap, other),
    );
    const isSubstitution =
      sourceGap !== undefined &&
      otherGaps.length === 0 &&
      claimClause.isNegated === source.clause.isNegated &&
      (claim.clauses.length === 1 || source.similarity >= MIN_PART_SIMILARITY) &&
      Math.max(gap.terms.length, sourceGap.terms.length) <= MAX_GAP_TERM_COUNT &&
      !isParaphrase(gap.terms, sourceGap.terms, vocabulary) &&
      !isRearranged(gap.terms, sourceGap.terms, source.statement) &&
      !isMerged(gap.terms, claimClause, source, evidence);
    return isSubstitution ? gap.terms : [];
  });
}

/** Finds a word that takes another word's position in an otherwise restated clause. */
export function checkSubstitutions(alignment: Alignment): Finding | null {
  const { claim, statements, clausePairs } = alignment;
  const [term] = clausePairs.flatMap((pair) => findSubstitutes(pair, alignment));
  if (!term) return null;
  if (!statements.some(({ keys }) => keys.has(term.key)))
    return createFinding('wordReplaced', claim, term);
  return createFinding(term.isName ? 'nameMismatch' : 'termSwapped', claim, term);
}
