import { tokenizeText } from './tokenize';

const DIGIT_AFTER_LETTER = /\d(?<=[A-Za-z]\d)/;
const IDENTIFIERS = /\b[a-z]+\d[a-z\d]*/g;
const MONEY_AMOUNT = /[$€£¥](?: ?\d|(?<=\d ?[€£]))/;

/** Stands for any amount of money. No word produces it, because it starts with a period. */
export const MONEY_TOKEN = '.money';

/** Returns part numbers and codes whole. By their parts alone, TPS7A02 would tie with TPS7S02. */
export function listIdentifiers(text: string): string[] {
  return DIGIT_AFTER_LETTER.test(text) ? (text.toLowerCase().match(IDENTIFIERS) ?? []) : [];
}

/** Returns the tokens that are indexed for `text` besides the stems of its words. */
export function listDerivedTokens(text: string): string[] {
  return listIdentifiers(text).concat(MONEY_AMOUNT.test(text) ? MONEY_TOKEN : []);
}

/** Returns every token that `text` is found by: its stems in order, then its derived tokens. */
export function listIndexTokens(text: string): string[] {
  return tokenizeText(text).concat(listDerivedTokens(text));
}
