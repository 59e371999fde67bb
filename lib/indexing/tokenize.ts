import { stem } from 'porter2';

import { setCacheEntry } from '@/lib/lexicon/set-cache-entry';

import { removeStopWords } from './stop-words';

export { isStopWord } from './stop-words';

const NON_ASCII_CHARACTER = /[^\0-\x7f]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const MICRO_PREFIXES = /μ(?=[a-z])/g;
const DIGIT_GROUP_COMMAS = /,(?=\d)(?<=\d,)/g;
const NUMBERS = /\d+(?:\.\d+)*/g;
// Unicode property classes are five times slower on Hermes, so only non-ASCII runs go through them.
// The gap from U+2000 holds the quotes, dashes and symbols that English text contains.
const NON_LETTER_RUNS = /[^a-z \xc0-\u1fff\u2c00-\uffff]+/g;
const NON_ASCII_RUN_CHARACTER = /[\xc0-\u1fff\u2c00-\uffff]/;
const LETTER_RUNS = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const SCRIPT_RUNS = /[\u3040-\u30ff\u3400-\u9fff]+|[^\u3040-\u30ff\u3400-\u9fff]+/g;
const CJK_START = /^[\u3040-\u30ff\u3400-\u9fff]/;
const LATIN_WORD = /^[a-z]+$/;
const ZERO_FRACTION = /\.0+$/;

const stemCache = new Map<string, string>();

/** Folds letter case, accents, compatibility forms and the micro prefix: "25 µA" becomes "25 ua". */
export function normalizeText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .toLowerCase()
    .replace(MICRO_PREFIXES, 'u');
}

/**
 * Returns the normalized words of `text` in order, stop words included. A word is a number without
 * its commas, a run of letters ("3.3V" gives "3.3" and "v"), or a pair of adjacent CJK characters.
 */
export function splitWords(text: string): string[] {
  const normalizedText = normalizeText(text);
  // On Hermes a regular expression match per word takes nine times as long as a split at spaces.
  const runs = normalizedText.replace(NON_LETTER_RUNS, isolateNumbers).split(' ').filter(Boolean);
  return NON_ASCII_RUN_CHARACTER.test(normalizedText) ? runs.flatMap(splitRun) : runs;
}

/** Returns the Porter2 stem of a word from `splitWords`. The stem of "300.00" is "300". */
export function stemWord(word: string): string {
  let wordStem = stemCache.get(word);
  if (wordStem === undefined) {
    wordStem = LATIN_WORD.test(word) ? stem(word) : word.replace(ZERO_FRACTION, '');
    setCacheEntry(stemCache, word, wordStem);
  }
  return wordStem;
}

/** Returns the stems of the words of `text` in order, without stop words. */
export function tokenizeText(text: string): string[] {
  return removeStopWords(splitWords(text)).map(stemWord);
}

export function isNumber(word: string): boolean {
  return word[0] >= '0' && word[0] <= '9';
}

export function isCjk(word: string): boolean {
  return CJK_START.test(word);
}

/** Returns the numbers in `nonLetters` between spaces, without the other characters. */
function isolateNumbers(nonLetters: string): string {
  if (nonLetters.length === 1 && !isNumber(nonLetters)) return ' ';
  const numbers = nonLetters.replace(DIGIT_GROUP_COMMAS, '').match(NUMBERS) ?? [];
  return ` ${numbers.join(' ')} `;
}

function splitRun(run: string): string | string[] {
  if (!NON_ASCII_CHARACTER.test(run)) return run;
  // NFKD took kana and Hangul syllables apart, and has no decomposition for "ß".
  const composedRun = run.normalize('NFC').replaceAll('ß', 'ss');
  return (composedRun.match(LETTER_RUNS) ?? [])
    .flatMap((letters) => letters.match(SCRIPT_RUNS) ?? [])
    .flatMap((letters) => (isCjk(letters) ? listCharacterPairs(letters) : letters));
}

function listCharacterPairs(letters: string): string[] {
  const pairCount = Math.max(1, letters.length - 1);
  return Array.from({ length: pairCount }, (_, index) => letters.slice(index, index + 2));
}
