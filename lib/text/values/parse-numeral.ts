const SMALL_NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const SMALL_ORDINALS = `zeroth first second third fourth fifth sixth seventh eighth ninth tenth
  eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth
  twentieth`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const AMOUNTS_BY_WORD = new Map([
  ...SMALL_NUMBERS.map((word, index) => [word, index] as const),
  ...SMALL_ORDINALS.map((word, index) => [word, index] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
  ['twice', 2],
]);

const SCALES_BY_WORD = new Map(
  Object.entries({
    thousand: 1e3,
    k: 1e3,
    million: 1e6,
    m: 1e6,
    billion: 1e9,
    b: 1e9,
    bn: 1e9,
    trillion: 1e12,
  }),
);

const DIGIT_WORDS = [...SMALL_ORDINALS.slice(1, 10), ...SMALL_NUMBERS.slice(1, 10)].join('|');
const BELOW_HUNDRED = `(?:(?:${TENS.join('|')})[- ](?:${DIGIT_WORDS})|${[...AMOUNTS_BY_WORD.keys()].join('|')})\\b`;

/** Matches number words up to 999 at the start of a text. */
export const NUMBER_WORDS_PATTERN = new RegExp(
  `^${BELOW_HUNDRED}(?:[- ]hundred(?:[- ](?:and )?${BELOW_HUNDRED})?)?`,
  'i',
);

const DECIMAL_COMMA_PATTERN = /^[\d.]+,\d{1,2}$/;

export function isNumberWord(lowerCaseWord: string): boolean {
  return AMOUNTS_BY_WORD.has(lowerCaseWord);
}

/** Returns 1,000,000 for "million", "millions" or "M", and 1 for a word that is no scale. */
export function parseScale(word: string): number {
  return SCALES_BY_WORD.get(word.trim().toLowerCase().replace(/s$/, '')) ?? 1;
}

/** Returns -9 for "⁻⁹". */
export function parseExponent(superscript: string): number {
  return Number(superscript.normalize('NFKD').replace('−', '-'));
}

/** Parses "1,850.00", "1.850,00", "3/4" or "one hundred twenty". */
export function parseNumeral(numeral: string): number {
  if (/^[a-z]/i.test(numeral)) {
    return numeral
      .toLowerCase()
      .split(/[- ]/)
      .reduce(
        (sum, word) => (word === 'hundred' ? sum * 100 : sum + (AMOUNTS_BY_WORD.get(word) ?? 0)),
        0,
      );
  }
  if (numeral.includes('/')) {
    const [numerator, denominator] = numeral.split('/');
    return Number(numerator) / Number(denominator);
  }
  if (DECIMAL_COMMA_PATTERN.test(numeral)) {
    return Number(numeral.replaceAll('.', '').replace(',', '.'));
  }
  return Number(numeral.replaceAll(',', ''));
}
