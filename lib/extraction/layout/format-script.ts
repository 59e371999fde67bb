import { getGapEm, type TextRun } from './text-run';

const MIN_SCRIPT_OFFSET_EM = 0.12;
const MAX_SCRIPT_SIZE_RATIO = 0.85;
// After a word and a wider gap, a small number is a value of its own.
const MAX_SCRIPT_GAP_EM = 0.2;

const NUMBER_END = /\d[.,]?$/;
const NUMBER_OR_NUMERATOR_END = /(?:\d|[⁰¹²³⁴-⁹][/⁄])$/;
// Also matches a lone sign, which TeX draws in another font than its digits.
const INTEGER_SCRIPT = /^[-−–+]?(?:\d+(?:,\d+)*)?$/;
const OTHER_EXPONENT = /^[-−–+]?(?:\d+[./]\d+|[nx])$/;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';

function replaceDigits(text: string, digits: string): string {
  return text.replace(/\d/g, (digit) => digits[Number(digit)]);
}

function formatSuperscript(precedingText: string, text: string): string | null {
  if (INTEGER_SCRIPT.test(text)) {
    return replaceDigits(text, SUPERSCRIPT_DIGITS).replace(/[-−–]/, '⁻').replace('+', '⁺');
  }
  return NUMBER_END.test(precedingText) && OTHER_EXPONENT.test(text) ? `^${text}` : null;
}

/**
 * Spells `run` when it is a number above or below the line of `base`, so that an exponent or a
 * footnote mark cannot become a digit of the number before it. Returns null for any other run.
 */
export function formatScript(
  precedingText: string,
  run: TextRun,
  { base, previous }: { base: TextRun; previous: TextRun },
): string | null {
  if (run.fontSize >= MAX_SCRIPT_SIZE_RATIO * base.fontSize) return null;
  if (getGapEm(previous, run) > MAX_SCRIPT_GAP_EM && !NUMBER_END.test(precedingText)) return null;
  const riseEm = (base.centerY - run.centerY) / base.fontSize;
  if (riseEm > MIN_SCRIPT_OFFSET_EM) return formatSuperscript(precedingText, run.text);

  const isNumericSubscript =
    riseEm < -MIN_SCRIPT_OFFSET_EM &&
    NUMBER_OR_NUMERATOR_END.test(precedingText) &&
    /^\d+$/.test(run.text);
  return isNumericSubscript ? replaceDigits(run.text, SUBSCRIPT_DIGITS) : null;
}
