import { createWordSet } from '@/lib/text/create-word-set';
import { hasRelatedWord, type Alignment } from '@/lib/verification/alignment/align-claim';
import { BOUNDS_BY_PHRASE, ROLES_BY_PHRASE } from '@/lib/verification/parsing/function-words';
import { listAntecedents } from '@/lib/verification/parsing/list-antecedents';
import {
  collectKeys,
  listSpecificTerms,
  mentionsKey,
  type Clause,
  type ParsedSentence,
  type Statement,
  type Term,
} from '@/lib/verification/parsing/statement';
import { COMPARING_WORDS } from '@/lib/verification/parsing/word-groups';
import { createKeySet, ONLY_KEY } from '@/lib/verification/parsing/word-relations';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';

const MAX_ITEM_TERM_COUNT = 2;
// A less similar clause is usually a summary, which draws on several sentences.
const MIN_RESTATED_SIMILARITY = 0.7;
const CAUSAL_LEADS = ['because of', 'due to'];
const CAUSAL_CONNECTIVE_PATTERN = /\b(?:because|due to|as a result of|caused by)\b/i;
const CAUSAL_WORD_PATTERN =
  /\b(?:because|due to|owing to|thanks to|since|as|so|therefore|thus|hence|why|caus\w+|reasons?|result\w*|leads? to|led to|driven)\b/i;
const QUALIFIERS = createWordSet(
  `${COMPARING_WORDS} always hourly daily weekly monthly quarterly yearly annually`,
);
const EXCLUSIVE_KEYS = createKeySet('only alone limited restricted reserved');

function groupTerms(terms: Term[], getIndex: (term: Term) => number): Term[][] {
  return [...new Set(terms.map(getIndex))].map((index) =>
    terms.filter((term) => getIndex(term) === index),
  );
}

function isFullyRestated({ terms }: Clause, claim: ParsedSentence): boolean {
  return listSpecificTerms(terms).every(({ key, value }) => value || claim.keys.has(key));
}

/** Finds a list item, a clause or a phrase after the subject of which the passages say nothing. */
export function checkAddedClaim({ claim, missingTerms, clausePairs }: Alignment): Finding | null {
  const terms = listSpecificTerms(claim.terms);
  function isMissing(group: Term[]): boolean {
    return group.every((term) => missingTerms.includes(term));
  }
  // A phrase may paraphrase source words that the claim omits. Without any, it is an addition.
  function extendsCompleteClause([firstTerm]: Term[]): boolean {
    if (CAUSAL_LEADS.includes(firstTerm.lead)) return true;
    const pair = clausePairs.find(({ claimClause }) => claimClause.terms.includes(firstTerm));
    return pair !== undefined && isFullyRestated(pair.sources[0].clause, claim);
  }

  // An opening phrase such as "In most cases," frames the claim, unless it has a verb of its own.
  const segments = groupTerms(terms, (term) => term.segmentIndex).filter(
    (segment, index, { length }) =>
      index > 0 ||
      (length > 1 && segment.some(({ lead }) => ROLES_BY_PHRASE.get(lead) === 'auxiliary')),
  );
  const phrases = groupTerms(terms, (term) => term.phraseIndex).slice(1);
  return createFinding(
    'addedClaim',
    claim,
    segments.find(isMissing) ?? phrases.filter(isMissing).find(extendsCompleteClause),
  );
}

/** True when one clause or table row of `statement` has both `term` and one of `otherTerms`. */
function mentionsTogether(statement: Statement, term: Term, otherTerms: Term[]): boolean {
  if (!statement.keys.has(term.key)) return false;
  return statement.clauses.some(({ terms, subjectTerms }) => {
    const keys = collectKeys([
      ...subjectTerms,
      ...terms,
      ...(statement.cell ? statement.labelTerms : []),
    ]);
    return keys.has(term.key) && otherTerms.some(({ key }) => keys.has(key));
  });
}

/** Finds "A, B and C" where the source lists A and C, and mentions B only in an unrelated sentence. */
export function checkAddedListItem(alignment: Alignment): Finding | null {
  const { claim, statements, clausePairs } = alignment;
  const [addedTerm] = clausePairs.flatMap(({ claimClause, sources: [{ statement }] }) =>
    groupTerms(claimClause.terms, (term) => term.segmentIndex)
      .filter(
        (item, _, items) =>
          items.length > 1 && item.length <= MAX_ITEM_TERM_COUNT && item[0].lead === '',
      )
      .filter((item) =>
        item.every(
          (term) =>
            !term.isGeneric &&
            !mentionsKey(statement, term.key) &&
            !hasRelatedWord(term, statement, alignment),
        ),
      )
      .filter((item) => {
        const otherTerms = claim.terms.filter((term) => !item.includes(term));
        return !statements.some((other) => mentionsTogether(other, item[0], otherTerms));
      }),
  );
  return createFinding('addedClaim', claim, addedTerm);
}

/** Finds "A because B" where the evidence states A and B without connecting them. */
export function checkAddedCause({ claim, evidence }: Alignment): Finding | null {
  const connective = CAUSAL_CONNECTIVE_PATTERN.exec(claim.text)?.[0];
  const isAdded =
    evidence.length > 1 && !evidence.some(({ text }) => CAUSAL_WORD_PATTERN.test(text));
  return connective && isAdded ? { reason: 'addedClaim', excerpt: connective } : null;
}

/** Finds a ranking or a frequency, such as "cheapest" or "monthly", that no passage states. */
export function checkAddedQualifier({ claim, statements }: Alignment): Finding | null {
  const qualifier = claim.terms.find(
    (term) =>
      QUALIFIERS.has(term.word) &&
      !statements.some((statement) => mentionsKey(statement, term.key)),
  );
  return createFinding('addedClaim', claim, qualifier);
}

/** A negation, a condition, an obligation or a limit can each be restated with "only". */
function isRestrictive({ terms, labelTerms, clauses }: Statement): boolean {
  return (
    [...terms, ...labelTerms].some(({ key, bound }) => bound || EXCLUSIVE_KEYS.has(key)) ||
    clauses.some(
      ({ isNegated, conditionWord, modality }) =>
        isNegated || conditionWord || modality === 'required',
    )
  );
}

/** Finds "Only members may swim" for "Members may swim". "only $5" merely stresses a value. */
export function checkAddedRestriction({ claim, evidence }: Alignment): Finding | null {
  const restriction = claim.terms.find(({ key, endOffset }) => {
    const nextToken = claim.tokens.find(({ startOffset }) => startOffset >= endOffset);
    return key === ONLY_KEY && !nextToken?.value && nextToken?.word !== 'one';
  });
  return evidence.some(isRestrictive) ? null : createFinding('addedClaim', claim, restriction);
}

/** True when only later sentences, none of them about `subject`, have the words of `phrase`. */
function isAboutOtherSubject(
  phrase: Term[],
  subject: Term,
  source: Statement,
  statements: Statement[],
): boolean {
  const origins = statements.filter(({ keys }) => phrase.every(({ key }) => keys.has(key)));
  return (
    origins.length > 0 &&
    origins.every(
      (origin) =>
        statements.indexOf(origin) > statements.indexOf(source) &&
        !mentionsKey(origin, subject.key) &&
        listAntecedents(origin).length === 0,
    )
  );
}

/** Finds a restated clause that ends in a phrase from a later sentence about another subject. */
export function checkSplicedPhrase({ claim, statements, clausePairs }: Alignment): Finding | null {
  for (const { claimClause, sources } of clausePairs) {
    const [{ statement, similarity }] = sources;
    const terms = listSpecificTerms(claimClause.terms);
    const [, ...phrases] = groupTerms(terms, (term) => term.phraseIndex);
    const phrase = phrases.pop();
    if (!phrase || statement.cell || similarity < MIN_RESTATED_SIMILARITY) continue;
    // `checkQuantityContext` decides what a value, with its bound and unit, belongs to.
    const isAdded = phrase.every(
      ({ key, value, lead }) =>
        !value && !BOUNDS_BY_PHRASE.has(lead) && !mentionsKey(statement, key),
    );
    if (isAdded && isAboutOtherSubject(phrase, terms[0], statement, statements))
      return createFinding('addedClaim', claim, phrase);
  }
  return null;
}
