import { listSubjectTerms } from '@/lib/answering/requests/request-words';
import { lacksRequiredValue } from '@/lib/answering/requests/requested-value';
import { isOtherLanguage } from '@/lib/indexing/stop-words';
import { isCjk, isNumber, isStopWord, splitWords } from '@/lib/indexing/tokenize';

import { coversTerm, hasTermInPassage, type Match } from './match-candidates';

export const MIN_COVERAGE = 0.3;
// A short question is often in the user's own words. A longer one repeats those of the document.
export const LONG_QUESTION_TERM_COUNT = 4;
const MIN_PASSAGE_COVERAGE = 0.55;
const MAX_REQUIRED_PHRASE_LENGTH = 3;

/** Captures what follows the determiner in "What is the pet deposit?" or "the quiet hours". */
const NOUN_PHRASE_QUESTION =
  /^\W*(?:(?:what|how much|is there)\S*(?: is| are| was| were)? )?(?:the|an?|my|our) (?:\w+['’]s )?(.+)/i;
const COUNTED_NOUN = /^how many (\w+) (?:is|are|does|has)\b/i;
const YES_NO_QUESTION = /^(?:is|are|can|may|do|does)\b/i;
const SHORT_OF_PHRASE = /^\w+ of (?:the |an? )?\w+\W*$/i;
/** Capitalized words, except alternatives and lists: "Lumo or Vesta". */
const NAMES = /(?<=[a-z,] )(?<!\b(?:or|and) )[A-Z][A-Za-z]+\b(?! (?:or|and) [A-Z])/g;

/** False when the match is a true sentence about something else than `question` asks. */
export function isResponsive(question: string, match: Match): boolean {
  if (match.coverage < MIN_COVERAGE) return false;
  const words = splitWords(question);
  // The remaining rules rely on English word order, capitalization and synonyms.
  if (isOtherLanguage(words) || words.some(isCjk)) return true;

  const terms = listSubjectTerms(question);
  // "Is it open on Christmas?" is answered by a rule on holidays.
  const names = YES_NO_QUESTION.test(question)
    ? []
    : listSubjectTerms(question.match(NAMES)?.join(' ') ?? '');
  const countedTerms = listSubjectTerms(COUNTED_NOUN.exec(question)?.[1] ?? '');
  return (
    (terms.length < LONG_QUESTION_TERM_COUNT || match.passageCoverage >= MIN_PASSAGE_COVERAGE) &&
    [...names, ...countedTerms, ...terms.filter(isNumber)].every((term) =>
      hasTermInPassage(match, term),
    ) &&
    coversNounPhrase(question, match) &&
    !lacksRequiredValue(question, match.candidate.text)
  );
}

/** Every word of the phrase is required: the security deposit is not the pet deposit. */
function coversNounPhrase(question: string, match: Match): boolean {
  const subject = NOUN_PHRASE_QUESTION.exec(question)?.[1] ?? '';
  const words = splitWords(subject);
  const endIndex = SHORT_OF_PHRASE.test(subject) ? -1 : words.findIndex(isStopWord);
  const terms = listSubjectTerms((endIndex < 0 ? words : words.slice(0, endIndex)).join(' '));
  if (terms.length < 2 || terms.length > MAX_REQUIRED_PHRASE_LENGTH) return true;
  // A longer name is often split between a row and its caption, or between two sentences.
  const hasTerm = terms.length === 2 ? coversTerm : hasTermInPassage;
  return terms.every((term) => hasTerm(match, term));
}
