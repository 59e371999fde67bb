import { tokenizeText } from './tokenize';

const LETTER_BEFORE_DIGIT = /[A-Za-z]\d/;
const IDENTIFIERS = /\b[a-z]+\d[a-z\d]*/g;
const MONEY_AMOUNT = /[$€£¥] ?\d|\d ?[€£]/;
const MONEY_TOKENS = tokenizeText('fee cost price');

/** Returns part numbers and codes whole. By their parts alone, TPS7A02 would tie with TPS7S02. */
export function listIdentifiers(text: string): string[] {
  return LETTER_BEFORE_DIGIT.test(text) ? (text.toLowerCase().match(IDENTIFIERS) ?? []) : [];
}

/** Returns the tokens that are indexed for `text` besides the stems of its words. */
export function listDerivedTokens(text: string): string[] {
  // "What is the fee?" must find "$300.00 due by Friday".
  return listIdentifiers(text).concat(MONEY_AMOUNT.test(text) ? MONEY_TOKENS : []);
}

/** Returns every token that `text` is found by: its stems in order, then its derived tokens. */
export function listIndexTokens(text: string): string[] {
  return tokenizeText(text).concat(listDerivedTokens(text));
}
