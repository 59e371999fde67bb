const ROMAN_NUMERALS = Object.entries({
  M: 1000,
  CM: 900,
  D: 500,
  CD: 400,
  C: 100,
  XC: 90,
  L: 50,
  XL: 40,
  X: 10,
  IX: 9,
  V: 5,
  IV: 4,
  I: 1,
});
// Letters and Roman numerals grow linearly with the value, so larger values use digits.
const MAX_ALPHABETIC_VALUE = 3_999;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** HTML and OpenDocument name a number format by its first value. */
export const NUMBER_FORMATS_BY_FIRST_VALUE: Partial<Record<string, string>> = {
  '1': 'decimal',
  a: 'lowerLetter',
  A: 'upperLetter',
  i: 'lowerRoman',
  I: 'upperRoman',
};

function formatRoman(value: number): string {
  let remainder = value;
  let text = '';
  for (const [numeral, numeralValue] of ROMAN_NUMERALS) {
    text += numeral.repeat(Math.floor(remainder / numeralValue));
    remainder %= numeralValue;
  }
  return text;
}

/** Counts A to Z, then AA, BB and so on, as Word does. */
function formatLetters(value: number): string {
  return ALPHABET[(value - 1) % ALPHABET.length].repeat(Math.ceil(value / ALPHABET.length));
}

/** `numberFormat` is a WordprocessingML format name. Unknown formats use digits. */
export function formatListNumber(value: number, numberFormat: string): string {
  if (numberFormat === 'none' || numberFormat === 'bullet') return '';
  if (value < 1 || value > MAX_ALPHABETIC_VALUE) return String(value);
  switch (numberFormat) {
    case 'upperLetter':
      return formatLetters(value);
    case 'lowerLetter':
      return formatLetters(value).toLowerCase();
    case 'upperRoman':
      return formatRoman(value);
    case 'lowerRoman':
      return formatRoman(value).toLowerCase();
    case 'decimalZero':
      return String(value).padStart(2, '0');
    default:
      return String(value);
  }
}
