import { splitWords } from '@/lib/indexing/tokenize';

import { isDocumentNoun, listSubjectTerms } from './request-words';

/**
 * - `continuation` has no subject: "Why?", "Explain that more simply".
 * - `reference` points at the earlier subject with a pronoun: "When does it start?".
 * - `ellipsis` puts a new subject into the earlier question: "What about cats?".
 * - `standalone` needs no earlier question.
 */
export type FollowUpKind = 'continuation' | 'reference' | 'ellipsis' | 'standalone';

const PRONOUNS =
  /\b(?:it|its|they|them|their|he|him|his|she|her|that|this|these|those)\b(?: (\w+))?/gi;
const DEMONSTRATIVE = /^th(?:at|is|ese|ose) /i;
const CLAUSE_BREAK = /[,;.?]|\b(?:and|or|but|if|when|because|unless|before|after)\s*$/i;
const ELLIPSIS_START =
  /^(?:(?:ok(?:ay)?|so|then),? )?(?:and|but|also|(?:what|how) about|(?:(?:is|are) there )?any \w+\W*$)/i;
const OTHER_LANGUAGE_CONTINUATION =
  /^¿?(?:warum|wieso|por qu[eéê]|pourquoi|perch[eé]|waarom|为什么|なぜ)\s?[?？]?$/i;

export function classifyFollowUp(question: string): FollowUpKind {
  if (splitWords(question).length === 0) return 'standalone';
  if (OTHER_LANGUAGE_CONTINUATION.test(question)) return 'continuation';
  if (listSubjectTerms(question).length === 0) return 'continuation';
  if ([...question.matchAll(PRONOUNS)].some((match) => lacksAntecedent(question, match))) {
    return 'reference';
  }
  const start = ELLIPSIS_START.exec(question)?.[0];
  return start && !/\w/.test(question.charAt(start.length)) ? 'ellipsis' : 'standalone';
}

/** False when the question itself holds what the pronoun stands for. */
function lacksAntecedent(question: string, pronoun: RegExpExecArray): boolean {
  const [phrase, nextWord = ''] = pronoun;
  const textBefore = question.slice(0, pronoun.index);
  const termCountBefore = listSubjectTerms(textBefore).length;
  if (DEMONSTRATIVE.test(phrase) && isDocumentNoun(nextWord)) return false;
  if (termCountBefore === 0) return true;
  // One term is the verb of "Can I send it", unless it is the noun of "a rule that bans pets".
  const hasNounBefore = /\b(?:an?|the|my|our|any) \w+/i.test(textBefore);
  return termCountBefore === 1 && !(hasNounBefore && isNewClause(textBefore, phrase));
}

function isNewClause(textBefore: string, phrase: string): boolean {
  return /^that \w/i.test(phrase) || / and /i.test(textBefore) || CLAUSE_BREAK.test(textBefore);
}
