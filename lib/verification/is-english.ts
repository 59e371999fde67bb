import { isStopWord, splitWords } from '@/lib/indexing/tokenize';
import { createWordSet } from '@/lib/text/create-word-set';

import type { Vocabulary } from './alignment/vocabulary';
import type { ParsedSentence, Statement } from './parsing/statement';

/** Frequent words, negations included, of other languages in Latin script. None is common in English. */
const FOREIGN_WORDS = createWordSet(`
  der das dem den ein eine einen einem und ist sind nicht kein keine wird werden muss darf durfen von zu
  bei fur auf im oder nur le les des du une est sont ne pas et dans pour avec doit peut qui que aux el
  los las del una es por para con se debe puede esta la de il di che sono della gli deve nao um uma em
  sao het een niet geen zijn voor moet och inte ikke att ar og det nie jest sie oraz ve bir icin degil
  yang tidak dengan ei ja nem az nu este khong`);

const NON_LATIN_LETTERS = /[\u0400-\u1dff\u3040-\ud7ff]|[\u0370-\u03ff]{2}/g;
const ACCENTED_WORD_PATTERN = / [a-z]*[ß-öø-ž]/;
// A quoted name or symbol in another script leaves a text English.
const MAX_NON_LATIN_SHARE = 0.1;

/** False when `text` shows signs of another language. Tables and code count as English. */
export function isEnglishText(text: string): boolean {
  if ((text.match(NON_LATIN_LETTERS)?.length ?? 0) > text.length * MAX_NON_LATIN_SHARE)
    return false;
  const words = splitWords(text.replace(/ [A-Z]\w*/g, ' '));
  const stopWordCount = words.filter(isStopWord).length;
  if (stopWordCount === 0 && ACCENTED_WORD_PATTERN.test(text)) return false;
  return words.filter((word) => FOREIGN_WORDS.has(word)).length <= stopWordCount / 2;
}

/** A cell or a sentence without English function words is judged by its whole passage. */
export function isEnglishStatement({ text, cell, passage }: Statement): boolean {
  if (cell) return isEnglishText(passage.text);
  return isEnglishText(text) && (splitWords(text).some(isStopWord) || isEnglishText(passage.text));
}

/** Also recognizes a language without listed words, by the words that the English lexicon lacks. */
export function isEnglishSentence(sentence: ParsedSentence, vocabulary: Vocabulary): boolean {
  const terms = sentence.terms.filter((term) => !term.value && !term.isName);
  const unknownCount = terms.filter((term) => !vocabulary.isKnownWord(term)).length;
  const knownCount =
    terms.length - unknownCount + splitWords(sentence.text).filter(isStopWord).length;
  return unknownCount <= knownCount && isEnglishText(sentence.text);
}
