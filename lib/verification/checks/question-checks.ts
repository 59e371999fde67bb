import { sliceSpan } from '@/lib/text/text-span';
import { alignClaim } from '@/lib/verification/alignment/align-claim';
import type { Vocabulary } from '@/lib/verification/alignment/vocabulary';
import { parseSentence } from '@/lib/verification/parsing/parse-sentence';
import {
  isValueTerm,
  listSpecificTerms,
  mentionsKey,
  type ParsedSentence,
  type Statement,
  type Term,
} from '@/lib/verification/parsing/statement';
import { createKeySet } from '@/lib/verification/parsing/word-relations';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';
import { checkCrossedClauses } from './crossed-clause-checks';
import { checkQuantityContext } from './quantity-checks';
import { checkSplicedSubject } from './subject-checks';
import { checkTableCells } from './table-checks';

/** Modifiers that leave the thing the same: the monthly rent is the rent. */
const NEUTRAL_MODIFIER_KEYS = createKeySet(
  'daily weekly monthly yearly exact usual normal standard full actual new base basic prior',
);
const SUBJECT_QUESTION_PATTERN = /^who (?!(?:do|does|did|can|should|must|is|are|was|were)\b)/i;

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
    if (!source || !modifier?.isNoun || /['’]s$/.test(sliceSpan(question.text, modifier)))
      return false;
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

/** Returns "rent It is $900" or "The tenant pays for water?", or null when `claim` is no short answer. */
function completeShortAnswer(
  question: ParsedSentence,
  omittedTerms: Term[],
  claim: ParsedSentence,
): string | null {
  const newTerms = listSpecificTerms(claim.terms).filter(({ key }) => !question.keys.has(key));
  if (newTerms.length === 1 && isValueTerm(newTerms[0]))
    return [...omittedTerms.map((term) => sliceSpan(question.text, term)), claim.text].join(' ');

  const isNounPhrase = claim.terms.slice(1).every((term) => term.isName);
  if (!isNounPhrase || !SUBJECT_QUESTION_PATTERN.test(question.text)) return null;
  return `${claim.text.replace(/\.$/, '')} ${question.text.replace(SUBJECT_QUESTION_PATTERN, '')}`;
}

/**
 * Finds a short answer, such as "It is $1,800" or "The tenant", that is wrong once it is completed
 * with `omittedTerms`, the terms of the question that no sentence of the answer repeats.
 */
export function checkShortAnswer(
  question: ParsedSentence,
  omittedTerms: Term[],
  claim: ParsedSentence,
  statements: Statement[],
  vocabulary: Vocabulary,
): Finding | null {
  const completedText = completeShortAnswer(question, omittedTerms, claim);
  if (omittedTerms.length === 0 || completedText === null) return null;

  const alignment = alignClaim(parseSentence(completedText), statements, vocabulary);
  const checks = claim.terms.some(isValueTerm)
    ? [checkTableCells, checkQuantityContext]
    : [checkCrossedClauses, checkSplicedSubject];
  const isWrong = alignment.evidence.length > 0 && checks.some((runCheck) => runCheck(alignment));
  return isWrong ? { reason: 'questionMismatch', excerpt: null } : null;
}
