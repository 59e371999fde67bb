import { createWordSet } from '@/lib/text/create-word-set';
import { parseUnit } from '@/lib/text/values/units';
import { scaleAmount, type Value } from '@/lib/text/values/value';

import { BOUNDS_BY_PHRASE } from './function-words';
import type { Token } from './read-tokens';
import type { Bound, Term } from './statement';
import { createKeySet, GENERIC_KEYS, getWordKey, PARTY_PRONOUNS } from './word-relations';

// "The maximum weight of a checked bag is 23 kg".
const MAX_LIMIT_DISTANCE = 10;
const LIMIT_NOUNS = createWordSet('minimum min maximum max limit limits cap capped');
const BOUND_GAP_WORDS = createWordSet('the a an of age about approximately every first next last');
const PREPOSITIONAL_BOUNDS = createWordSet('by until within');
const RATE_WORDS = createWordSet('per a an each every');
export const PERIOD_KEYS = createKeySet('second minute hour day night week month quarter year');
const RANGE_WORDS = createWordSet('to and or through');

function getValueTermKey(value: Value): string {
  if (value.kind === 'number') return `#${scaleAmount(value.amount, value.scale)}`;
  if (value.kind === 'weekday') return value.name;
  return value.kind === 'time' ? `#time ${value.dialSeconds}` : `#date ${value.month} ${value.day}`;
}

/** Returns the index of the value that the bound phrase at `index` limits, or -1. */
function findBoundedIndex(tokens: Token[], index: number): number {
  const { word } = tokens[index];
  const precedingIndex =
    [index - 1, index - 2].find((valueIndex) => tokens[valueIndex]?.value) ?? -1;
  if (word.startsWith('or ') || word.startsWith('and ')) return precedingIndex;
  if (!LIMIT_NOUNS.has(word)) {
    let valueIndex = index + 1;
    while (BOUND_GAP_WORDS.has(tokens[valueIndex]?.word)) valueIndex++;
    if (tokens[valueIndex]?.value) return valueIndex;
    return word.startsWith('at ') ? precedingIndex : -1;
  }
  for (let valueIndex = index + 1; valueIndex <= index + MAX_LIMIT_DISTANCE; valueIndex++) {
    const token = tokens[valueIndex];
    if (!token || token.role === 'clauseSeparator' || token.word === ',') break;
    const isModelNumber =
      tokens[valueIndex - 1].isName && token.value?.kind === 'number' && !token.value.unit;
    if (token.value && !isModelNumber) return valueIndex;
  }
  return tokens[index - 1]?.value ? index - 1 : -1;
}

function readRate(tokens: Token[], index: number): string | null {
  // The counted noun of "3 tablets a day" stands between the value and its rate.
  for (const rateIndex of [index + 1, index + 2]) {
    const token = tokens[rateIndex];
    if (!token) break;
    const isIntroduced = RATE_WORDS.has(token.word);
    const key = getWordKey(isIntroduced ? (tokens[rateIndex + 1]?.word ?? '') : token.word);
    if (PERIOD_KEYS.has(key) && (isIntroduced || token.word.endsWith('ly'))) return key;
    if (token.word === 'per') return parseUnit(tokens[rateIndex + 1]?.word ?? '');
    if (token.role) break;
  }
  return null;
}

/** Gives the first number of "10 to 20 mg" the unit and scale of the second. */
function readValue(tokens: Token[], index: number): Value | null {
  const { value } = tokens[index];
  if (value?.kind !== 'number') return value;
  const isDashed =
    tokens[index + 1]?.startOffset <= value.endOffset + ' - '.length && !tokens[index - 1]?.isName;
  const rangeEnd = RANGE_WORDS.has(tokens[index + 1]?.word)
    ? tokens[index + 2]
    : isDashed
      ? tokens[index + 1]
      : null;
  const endValue = rangeEnd?.value;
  if (endValue?.kind !== 'number' || isYear(value)) return value;
  const sharesScale = value.scale === 1 && value.amount < endValue.amount;
  return {
    ...value,
    unit: value.unit ?? endValue.unit,
    scale: sharesScale ? endValue.scale : value.scale,
  };
}

export function isYear(value: Value): boolean {
  if (value.kind !== 'number' || value.endOffset - value.startOffset !== 4) return false;
  return value.unit === null && value.amount >= 1300 && value.amount <= 2100;
}

/** Returns the term of each token, or null for a function word. */
export function readTerms(tokens: Token[]): (Term | null)[] {
  const boundsByIndex = new Map<number, Bound>();
  const boundTokens = new Set<Token>();
  tokens.forEach((token, index) => {
    const bound = BOUNDS_BY_PHRASE.get(token.word);
    const valueIndex = bound ? findBoundedIndex(tokens, index) : -1;
    if (!bound || valueIndex < 0) return;
    // In "the minimum current limit is 2 A", "limit" is part of the parameter's name.
    if (LIMIT_NOUNS.has(token.word) && boundsByIndex.has(valueIndex)) return;
    boundTokens.add(token);
    // "by 5 p.m." is a deadline, and "by 5%" is a difference.
    const { value } = tokens[valueIndex];
    if (token.word !== 'by' || value?.kind !== 'number') boundsByIndex.set(valueIndex, bound);
    if (!LIMIT_NOUNS.has(token.word)) return;
    // "The maximum is 8 kg for cotton and 3 kg for wool" limits both values.
    tokens.forEach((other, otherIndex) => {
      const isListed = otherIndex > valueIndex && tokens[otherIndex - 1].role === 'listSeparator';
      if (isListed && other.value?.kind === 'number') boundsByIndex.set(otherIndex, bound);
    });
  });

  let lead = '';
  let segmentIndex = 0;
  let phraseIndex = 0;
  return tokens.map((token, index) => {
    const { word, role, isName, startOffset, endOffset } = token;
    const isBoundWord = BOUNDS_BY_PHRASE.has(word);
    if (startsSegment(token)) segmentIndex++;
    if (startsSegment(token) || role === 'preposition' || isBoundWord) phraseIndex++;
    if (
      (role && !PARTY_PRONOUNS.has(word)) ||
      boundTokens.has(token) ||
      PREPOSITIONAL_BOUNDS.has(word)
    ) {
      if (role !== 'determiner') lead = startsSegment(token) || word === 'that' ? '' : word;
      return null;
    }

    const value = readValue(tokens, index);
    const key = value
      ? getValueTermKey(value)
      : getWordKey(word.replace(/^(?:at|or|and) | (?:than|to)$/g, ''));
    const previousToken: Token | undefined = tokens[index - 1];
    const term: Term = {
      key,
      word,
      value,
      bound: boundsByIndex.get(index) ?? null,
      rate: value && readRate(tokens, index),
      isName,
      isGeneric: isBoundWord || (GENERIC_KEYS.has(key) && !(isName && tokens[index + 1]?.isName)),
      isNoun: previousToken !== undefined && precedesNoun(previousToken),
      lead,
      segmentIndex,
      phraseIndex,
      startOffset,
      endOffset,
    };
    lead = word.endsWith(' than') ? 'than' : key;
    return term;
  });
}

function precedesNoun({ role, word, value }: Token): boolean {
  return role === 'determiner' || (role === 'preposition' && word !== 'to') || value !== null;
}

export function startsSegment({ role }: Token): boolean {
  return (
    role === 'listSeparator' ||
    role === 'clauseSeparator' ||
    role === 'condition' ||
    role === 'exception'
  );
}
