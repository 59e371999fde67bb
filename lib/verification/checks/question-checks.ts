import { getShare } from '@/lib/verification/alignment/align-clauses';
import { getDimension } from '@/lib/verification/alignment/match-values';
import type { Vocabulary } from '@/lib/verification/alignment/vocabulary';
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
import { areOpposites, createKeySet } from '@/lib/verification/parsing/word-relations';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';

/** Modifiers that leave the thing the same: the monthly rent is the rent. */
const NEUTRAL_MODIFIER_KEYS = createKeySet(
  'daily weekly monthly yearly exact usual normal standard full actual new base basic prior',
);
const RESTRICTION_PATTERN = /\b(?:only|but|instead|until|before|after|within)\b/i;

function findModifier({ terms }: ParsedSentence, head: Term): Term | undefined {
  const modifier: Term | undefined = terms[terms.indexOf(head) - 1];
  const isAttached =
    modifier?.endOffset === head.startOffset - 1 && (modifier.isNoun || modifier.lead === '');
  return isAttached &&
    !modifier.value &&
    !modifier.isGeneric &&
    !NEUTRAL_MODIFIER_KEYS.has(modifier.key)
    ? modifier
    : undefined;
}

/**
 * Finds a sentence about the "security deposit" when the question is about the "pet deposit" and
 * `answerEvidence`, the evidence of the whole answer, mentions no pet.
 */
export function checkQuestionSubject(
  question: ParsedSentence,
  claim: ParsedSentence,
  [source]: Statement[],
  answerEvidence: Statement[],
  vocabulary: Vocabulary,
): Finding | null {
  const head = listSpecificTerms(question.terms).find((term) => {
    const modifier = findModifier(question, term);
    if (!source || !modifier?.isNoun) return false;
    // A modifier that is related to its head, as in "penalty fee", is found with the head.
    const keys = [modifier.key, ...vocabulary.listRelatedKeys(modifier)];
    if (answerEvidence.some((statement) => keys.some((key) => mentionsKey(statement, key))))
      return false;
    const sentence = source.cell?.row[0] ?? source;
    const sourceHeads = sentence.terms.filter(({ key }) => key === term.key);
    return (
      sourceHeads.length > 0 &&
      sourceHeads.every((sourceHead) => {
        const sourceModifier = findModifier(sentence, sourceHead);
        return (
          sourceModifier &&
          !question.keys.has(sourceModifier.key) &&
          !/(?:ed|en)$/.test(sourceModifier.word)
        );
      })
    );
  });
  if (!head) return null;
  const claimHead = claim.terms.find(({ key }) => key === head.key);
  const terms = claimHead && [findModifier(claim, claimHead) ?? claimHead, claimHead];
  return (
    createFinding('questionMismatch', claim, terms) ?? { reason: 'questionMismatch', excerpt: null }
  );
}

/** Returns the main clause that shares the most terms with `keys`, the first on a tie. */
function findMainClause({ clauses }: ParsedSentence, keys: Set<string>): Clause | undefined {
  const mainClauses = clauses.filter((clause) => !clause.conditionWord);
  const counts = mainClauses.map(({ terms }) => terms.filter(({ key }) => keys.has(key)).length);
  return mainClauses[counts.indexOf(Math.max(...counts))];
}

/** True for "The rent is $1,800" after "Is the rent $2,000?". */
function statesOtherValue(asked: Clause, answered: Clause): boolean {
  return asked.terms.filter(isValueTerm).some(({ key, value, bound }) => {
    const rivals = answered.terms
      .filter(isValueTerm)
      .filter((term) => getDimension(term.value) === getDimension(value));
    return (
      !bound &&
      !asked.modality &&
      rivals.length > 0 &&
      rivals.every((term) => !term.bound && term.key !== key)
    );
  });
}

/** Finds "Yes" before a sentence that denies the question, and "No" before one that only affirms it. */
export function checkOpeningAnswer(
  question: ParsedSentence,
  claim: ParsedSentence,
  openingAnswer: string,
  vocabulary: Vocabulary,
): Finding | null {
  const questionKeys = new Set(
    question.terms.flatMap((term) => [term.key, ...vocabulary.listRelatedKeys(term)]),
  );
  const answered = findMainClause(claim, questionKeys);
  if (!answered) return null;
  const asked = findMainClause(question, claim.keys) ?? {
    ...answered,
    terms: [],
    isNegated: false,
  };

  const answeredKeys = collectKeys(answered.terms);
  const hasOpposite = asked.terms.some(
    ({ key }) =>
      !answeredKeys.has(key) &&
      answered.terms.some((term) => !question.keys.has(term.key) && areOpposites(key, term.key)),
  );
  const isExempted = asked.modality === 'required' && answered.modality === 'optional';
  const isDenied = (asked.isNegated !== answered.isNegated) !== (hasOpposite || isExempted);
  const isQualified =
    claim.clauses.some((clause) => clause.conditionWord) ||
    answered.terms.some((term) => term.bound);

  const isContradicted =
    openingAnswer.toLowerCase() === 'yes'
      ? (isDenied && !answered.terms.some((term) => term.bound)) ||
        statesOtherValue(asked, answered)
      : !isDenied &&
        !isQualified &&
        !RESTRICTION_PATTERN.test(claim.text) &&
        (asked.modality === 'required') === (answered.modality === 'required') &&
        getShare(listSpecificTerms(asked.terms), ({ key }) => answeredKeys.has(key)) === 1;
  return isContradicted ? { reason: 'answerMismatch', excerpt: openingAnswer } : null;
}
