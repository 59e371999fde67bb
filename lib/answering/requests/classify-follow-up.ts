import { splitWords } from '@/lib/indexing/tokenize';

import { isDocumentNoun, listSubjectTerms } from './request-words';

/**
 * - `continuation` has no subject: "Why?", "Explain that more simply".
 * - `reference` points at the earlier subject with a pronoun: "When does it start?".
 * - `ellipsis` puts a new subject into the earlier question: "What about cats?".
 * - `standalone` needs no earlier question.
 */
type FollowUpKind = 'continuation' | 'reference' | 'ellipsis' | 'standalone';

// Later pronouns of a long message refer to the message itself.
const MAX_PRONOUN_COUNT = 3;

const PRONOUNS = /\b(?:its?|they|them|their|he|him|his|she|her|that|this|these|those)\b/gi;
const DEMONSTRATIVE_NOUN = /^th(?:at|is|ese|ose) (\w+)/i;
/** "Is it allowed to smoke?": the pronoun stands for the infinitive that follows it. */
const ANTICIPATORY_IT =
  /^it (?:is |be )?(?:\w+(?:ed|ble|ary)|ok(?:ay)?|safe|legal|costs?|takes?) to \w/i;
/** After a noun, these refer to that noun: "a rule that bans pets", "the landlord raise his fee". */
const BOUND_PRONOUN = /^(?:that|its|their|his|her) \w/i;
const NOUN_PHRASE = /\b(?:an?|the|my|our|any) \w|. [A-Z][a-z]/;
const CLAUSE_BREAK = /[,;.?]|(?<!happens )\b(?:and|or|but|if|when|because|unless|before|after)\b/i;
/** "Which one is cheaper?" and "Which lasts longer?" choose among things already named. */
const CHOICE_REFERENCE =
  /\bwhich (?:ones?\b|\w+ (?:\w+er|more|less|best)\W*$)|\bthe (?:other ones?|former|latter)\W*$/i;
const ELLIPSIS_START =
  /^(?:(?:ok(?:ay)?|so|then),? )?(?:and|but|also|(?:what|how) about|(?:(?:is|are) there )?any \w+\W*$)/i;
const OTHER_LANGUAGE_CONTINUATION =
  /^¿?(?:warum|wieso|por qu[eéê]|pourquoi|perch[eé]|waarom|为什么|なぜ)\s?[?？]?$/i;

export function classifyFollowUp(question: string): FollowUpKind {
  if (splitWords(question).length === 0) return 'standalone';
  if (OTHER_LANGUAGE_CONTINUATION.test(question)) return 'continuation';
  if (listSubjectTerms(question).length === 0) return 'continuation';
  if (CHOICE_REFERENCE.test(question)) return 'reference';
  const pronouns = [...question.matchAll(PRONOUNS)].slice(0, MAX_PRONOUN_COUNT);
  if (pronouns.some(({ index }) => lacksAntecedent(question, index))) {
    return 'reference';
  }
  const start = ELLIPSIS_START.exec(question)?.[0];
  return start && !/\w/.test(question.charAt(start.length)) ? 'ellipsis' : 'standalone';
}

/** False when the question itself holds what the pronoun at `offset` stands for. */
function lacksAntecedent(question: string, offset: number): boolean {
  const textBefore = question.slice(0, offset);
  const phrase = question.slice(offset);
  if (isDocumentNoun(DEMONSTRATIVE_NOUN.exec(phrase)?.[1] ?? '')) return false;
  if (ANTICIPATORY_IT.test(phrase)) return false;
  if (BOUND_PRONOUN.test(phrase) && NOUN_PHRASE.test(textBefore)) return false;
  const earlierClauses = textBefore.split(CLAUSE_BREAK).slice(0, -1);
  return listSubjectTerms(earlierClauses.join(' ')).length === 0;
}
