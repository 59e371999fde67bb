import { createWordSet } from '@/lib/text/create-word-set';
import {
  hasRelatedWord,
  sumWeights,
  type Alignment,
} from '@/lib/verification/alignment/align-claim';
import { isLabelValue } from '@/lib/verification/alignment/match-values';
import { ROLES_BY_PHRASE } from '@/lib/verification/parsing/function-words';
import {
  collectKeys,
  isValueTerm,
  listSpecificTerms,
  mentionsKey,
  type Statement,
  type Term,
} from '@/lib/verification/parsing/statement';
import { COMPARING_WORDS } from '@/lib/verification/parsing/word-groups';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';
import { isSpelledOut } from './small-number-checks';

// Tuned on the human-labelled set, of whose wrong sentences at most 20% may pass.
const MIN_COVERAGE = 0.78;
const SUPPLIED_WORD_CREDIT = 0.4;
const MAX_ITEM_TERM_COUNT = 2;
const ADDRESS_PATTERN = /\b[\w.+-]+@[\w.-]*\w|\b(?:https?:\/\/|www\.)\S*\w|\b\d{3}-\d{3}-\d{4}\b/g;
const CAUSAL_LEADS = ['because of', 'due to'];
const CAUSAL_CONNECTIVE_PATTERN = /\b(?:because|due to|as a result of|caused by)\b/i;
const CAUSAL_WORD_PATTERN =
  /\b(?:because|due to|owing to|thanks to|since|as|so|therefore|thus|hence|why|caus\w+|reasons?|result\w*|leads? to|led to|driven)\b/i;
const QUALIFIERS = createWordSet(
  `${COMPARING_WORDS} always hourly daily weekly monthly quarterly yearly annually`,
);

export function checkCoverage({
  claim,
  coverage,
  missingTerms,
  vocabulary,
}: Alignment): Finding | null {
  // A paraphrase typically supplies one subject or verb, which would dominate a short sentence.
  const suppliedTerms =
    missingTerms.length === 1
      ? missingTerms.filter(({ isNoun, lead }) => !isNoun || lead === '')
      : [];
  const suppliedShare =
    sumWeights(suppliedTerms, vocabulary) /
    (sumWeights(listSpecificTerms(claim.terms), vocabulary) || 1);
  if (coverage + suppliedShare * SUPPLIED_WORD_CREDIT >= MIN_COVERAGE) return null;
  return (
    createFinding('lowCoverage', claim, missingTerms[0]) ?? { reason: 'lowCoverage', excerpt: null }
  );
}

export function checkQuantitiesExist(alignment: Alignment): Finding | null {
  const { claim, statements, occurrencesByTerm } = alignment;
  const missingValue = claim.terms
    .filter(isValueTerm)
    .find(
      (term) =>
        !occurrencesByTerm.get(term)?.length &&
        !statements.some((statement) => isLabelValue(term, statement)) &&
        !isSpelledOut(term, alignment),
    );
  return createFinding('quantityNotFound', claim, missingValue);
}

export function checkNamesExist({ claim, statements }: Alignment): Finding | null {
  const missingName = listSpecificTerms(claim.terms).find(
    (term) => term.isName && !statements.some((statement) => mentionsKey(statement, term.key)),
  );
  return createFinding('nameNotFound', claim, missingName);
}

/** An email address, a link or a phone number must be copied character by character. */
export function checkAddressesExist({ claim, statements }: Alignment): Finding | null {
  const missingAddress = claim.text
    .match(ADDRESS_PATTERN)
    ?.find(
      (address) =>
        !statements.some(({ text }) => text.toLowerCase().includes(address.toLowerCase())),
    );
  return missingAddress ? { reason: 'nameNotFound', excerpt: missingAddress } : null;
}

function groupTerms(terms: Term[], getIndex: (term: Term) => number): Term[][] {
  return [...new Set(terms.map(getIndex))].map((index) =>
    terms.filter((term) => getIndex(term) === index),
  );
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
    return (
      pair !== undefined &&
      listSpecificTerms(pair.sources[0].clause.terms).every(
        ({ key, value }) => value || claim.keys.has(key),
      )
    );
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
