import type { Alignment } from '@/lib/verification/alignment/align-claim';
import { findConflict, listComparedTerms } from '@/lib/verification/alignment/align-clauses';
import {
  listAntecedents,
  OPENING_DEMONSTRATIVE_PATTERN,
  OPENING_PRONOUN_PATTERN,
} from '@/lib/verification/parsing/list-antecedents';
import {
  collectKeys,
  isValueTerm,
  listSpecificTerms,
  mentionsKey,
  type Clause,
  type ParsedSentence,
  type Statement,
  type Term,
} from '@/lib/verification/parsing/statement';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';

const DUMMY_SUBJECT_PATTERN = /^it (?:(?:also )?(?:says|states)|is (?:not )?\w+ (?:to|that))\b/i;

/** A sentence of the answer with the statements that support it. */
export interface SupportedSentence {
  sentence: ParsedSentence;
  evidence: Statement[];
}

/** Finds "The rent is $900 and is refundable" where only the deposit is refundable. */
export function checkSharedSubject({ claim, clausePairs }: Alignment): Finding | null {
  const pair = findConflict(clausePairs, ({ subjectTerms }, { statement }) => {
    const [sourceSubject] = statement.terms;
    const specificTerms = listSpecificTerms(subjectTerms);
    return (
      specificTerms.length > 0 &&
      specificTerms.every(({ key }) => !mentionsKey(statement, key)) &&
      sourceSubject?.lead === '' &&
      !sourceSubject.isGeneric &&
      !claim.keys.has(sourceSubject.key)
    );
  });
  return createFinding('termSwapped', claim, pair?.claimClause.terms);
}

/** Returns the first specific word of the noun phrase that opens `clause`. */
function findSubject({ terms, conditionWord, subjectTerms }: Clause): Term | undefined {
  if (conditionWord || subjectTerms.length > 0 || terms[0]?.lead !== '') return undefined;
  const subject =
    terms[0].isGeneric && terms[0].isNoun && terms[1]?.lead === terms[0].key ? terms[1] : terms[0];
  return subject.isGeneric || subject.value ? undefined : subject;
}

function hasOtherSubject(
  claim: ParsedSentence,
  { key }: Term,
  clause: Clause,
  statement: Statement,
): boolean {
  if (statement.cell || statement.labelKeys.has(key)) return false;
  const clauses = statement.clauses.slice(0, statement.clauses.indexOf(clause) + 1);
  if (clauses.some(({ terms }) => collectKeys(terms).has(key))) return false;
  if (
    [OPENING_PRONOUN_PATTERN, OPENING_DEMONSTRATIVE_PATTERN].some((pattern) =>
      pattern.test(statement.text),
    )
  ) {
    const antecedents = listAntecedents(statement);
    return (
      antecedents.length > 0 && !antecedents.some((antecedent) => mentionsKey(antecedent, key))
    );
  }
  const sourceSubject = clauses.flatMap((other) => findSubject(other) ?? []).pop();
  return sourceSubject !== undefined && !claim.keys.has(sourceSubject.key);
}

/** Finds "Adults take 125 mg" where the passage says "Adults take 250 mg. Children take 125 mg". */
export function checkSplicedSubject({ claim, statements }: Alignment): Finding | null {
  const [claimClause] = claim.clauses;
  const subject = claimClause && findSubject(claimClause);
  if (!subject) return null;
  const sources = statements.flatMap((statement) =>
    statement.clauses.map((clause) => ({ clause, statement })),
  );
  const subjectSources = sources.filter(({ clause }) => collectKeys(clause.terms).has(subject.key));
  if (!subjectSources.some(({ clause }) => findSubject(clause)?.key === subject.key)) return null;

  const subjectKeys = collectKeys(subjectSources.flatMap(({ clause }) => clause.terms));
  const predicateTerms = listComparedTerms(claimClause).filter(({ key }) => !subjectKeys.has(key));
  // "A gets 22 days of leave; B gets 11" leaves the rest of B's predicate to A's clause.
  if (claimClause.terms.some(isValueTerm) && !predicateTerms.some(isValueTerm)) return null;
  const predicateSources = sources.filter(({ clause }) =>
    predicateTerms.every(({ key }) => clause.terms.some((term) => term.key === key)),
  );
  const isSpliced =
    predicateSources.length > 0 &&
    predicateSources.every(({ clause, statement }) =>
      hasOtherSubject(claim, subject, clause, statement),
    );
  return isSpliced
    ? createFinding(subject.isName ? 'nameMismatch' : 'termSwapped', claim, subject)
    : null;
}

/** Finds "It is refundable" after a sentence about the rent, when its source is about the deposit. */
export function checkPronounReferent(
  current: SupportedSentence,
  previous: SupportedSentence,
): Finding | null {
  const { sentence, evidence } = current;
  if (evidence.length === 0 || DUMMY_SUBJECT_PATTERN.test(sentence.text)) return null;
  const antecedents = evidence.flatMap(listAntecedents);
  // "This fee" names its own subject, unless its source refers back in the same way.
  const demonstrative =
    antecedents.length > 0 ? OPENING_DEMONSTRATIVE_PATTERN.exec(sentence.text) : null;
  const pronoun = (OPENING_PRONOUN_PATTERN.exec(sentence.text) ?? demonstrative)?.[0];
  // "It does not cover flood" restates "Flood is not covered", subject included.
  const restatesSubject =
    antecedents.length === 0 && !evidence[0].cell && sentence.keys.has(evidence[0].terms[0]?.key);
  if (!pronoun || restatesSubject) return null;

  const sources = [...evidence, ...antecedents];
  const previousTerms = [previous.sentence, ...previous.evidence.flatMap(listAntecedents)].flatMap(
    ({ terms }) => listSpecificTerms(terms),
  );
  const hasSameReferent =
    sources.some(({ text }) => previous.evidence.some((statement) => statement.text === text)) ||
    previousTerms.some(
      ({ key }) =>
        !sentence.keys.has(key) &&
        sources.some(
          (source) => source.keys.has(key) || (source.cell && source.labelKeys.has(key)),
        ),
    );
  return hasSameReferent ? null : { reason: 'termSwapped', excerpt: pronoun };
}
