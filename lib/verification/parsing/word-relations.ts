import { stemWord } from '@/lib/indexing/tokenize';
import { createWordSet } from '@/lib/text/create-word-set';

import { EQUIVALENT_WORDS, GENERIC_WORDS, OPPOSITE_WORDS } from './word-groups';

// The stemmer would merge the parties of a contract with its verbs: "employer" and "employed".
const PARTY_PATTERN =
  /^(employer|employee|licensee|assignee|franchisee|receiver|provider|insurer)s?$/;
// The stemmer cuts "unsuitable" shorter than "suitable", so the prefix is set aside first.
const NEGATED_WORD_PATTERN = /^(non|un(?!der|it))(\w{2,}(?:ble|ed|id))$/;
const NEGATING_PREFIXES = ['un', 'non', 'in', 'im', 'il', 'ir', 'dis', 'de'];
// Keeps "input" from being the opposite of "put".
const MIN_NEGATED_STEM_LENGTH = 4;

function getStem(word: string): string {
  return PARTY_PATTERN.exec(word)?.[1] ?? stemWord(word);
}

const KEYS_BY_STEM = new Map(
  EQUIVALENT_WORDS.split(';').flatMap((group) => {
    const stems = [...createWordSet(group)].map(getStem);
    return stems.map((stem) => [stem, stems[0]] as const);
  }),
);

/** Returns the stem that stands for `lowerCaseWord` and its equivalents. */
export function getWordKey(lowerCaseWord: string): string {
  const negatedWord = NEGATED_WORD_PATTERN.exec(lowerCaseWord);
  if (negatedWord) return negatedWord[1] + getWordKey(negatedWord[2]);
  const stem = getStem(lowerCaseWord);
  return KEYS_BY_STEM.get(stem) ?? stem;
}

export function createKeySet(wordList: string): ReadonlySet<string> {
  return new Set([...createWordSet(wordList)].map(getWordKey));
}

export const ONLY_KEY = getWordKey('only');

/** The two sides of a policy or a letter. Unlike other pronouns, they are terms. */
export const PARTY_PRONOUNS = createWordSet('we you');

export const GENERIC_KEYS = new Set([...createKeySet(GENERIC_WORDS), ...PARTY_PRONOUNS]);

const OPPOSITE_KEY_PAIRS = new Set(
  OPPOSITE_WORDS.split(';').flatMap((group) => {
    const sides = group.split('/').map((side) => [...createKeySet(side)]);
    return sides.flatMap((side) => {
      const oppositeKeys = sides.filter((otherSide) => otherSide !== side).flat();
      return side.flatMap((key) => oppositeKeys.map((oppositeKey) => `${key} ${oppositeKey}`));
    });
  }),
);

function isNegatedForm(key: string, baseKey: string): boolean {
  return (
    baseKey.length >= MIN_NEGATED_STEM_LENGTH &&
    key.endsWith(baseKey) &&
    NEGATING_PREFIXES.includes(key.slice(0, -baseKey.length))
  );
}

export function areOpposites(firstKey: string, secondKey: string): boolean {
  return (
    OPPOSITE_KEY_PAIRS.has(`${firstKey} ${secondKey}`) ||
    isNegatedForm(firstKey, secondKey) ||
    isNegatedForm(secondKey, firstKey)
  );
}
