import { splitWhere } from './split-where';
import { getGapEm, type TextRun } from './text-run';
import { hasRightToLeftLetter, isCjk } from './writing-systems';

// Kerning stays below this, and the tightest justified word space is above it.
const MIN_WORD_GAP_EM = 0.12;
// Justified Chinese and Japanese text spreads its characters.
const MIN_CJK_GAP_EM = 0.4;
const MIN_SUPERSCRIPT_RISE_EM = 0.12;
const MAX_SUPERSCRIPT_SIZE_RATIO = 0.85;

const ARABIC_VOWEL_MARK = /[\u064b-\u0652]/;
const NUMBER_END = /\d[.,]?$/;
const EXPONENT = /^[-−]?\d+(?:,\d+)*$/;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const LEFT_TO_RIGHT_CHARACTER = /[0-9A-Za-z\u00c0-\u052f\u0660-\u0669\u06f0-\u06f9]/;

/** TeX draws an accent as a separate glyph before its letter. */
const COMBINING_MARKS = new Map([
  ['`', '\u0300'],
  ['´', '\u0301'],
  ['ˆ', '\u0302'],
  ['˜', '\u0303'],
  ['¨', '\u0308'],
  ['˚', '\u030a'],
  ['ˇ', '\u030c'],
  ['¸', '\u0327'],
]);

function isSuperscript(base: TextRun, run: TextRun): boolean {
  return (
    run.fontSize < MAX_SUPERSCRIPT_SIZE_RATIO * base.fontSize &&
    base.centerY - run.centerY > MIN_SUPERSCRIPT_RISE_EM * base.fontSize
  );
}

function toSuperscript(text: string): string {
  return text.replace(/[-−]/, '⁻').replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]);
}

function hasSpaceBetween(previous: TextRun, run: TextRun, gapEm: number): boolean {
  const boundary = previous.text.slice(-1) + run.text[0];
  if (isCjk(boundary[0]) && isCjk(boundary[1])) return gapEm >= MIN_CJK_GAP_EM;
  if (ARABIC_VOWEL_MARK.test(boundary[1])) return false;
  // OCR lines and form values never end inside a word.
  if (previous.fontName === '' || run.fontName === '') return true;
  return (
    gapEm >= MIN_WORD_GAP_EM ||
    (hasRightToLeftLetter(boundary[1]) && LEFT_TO_RIGHT_CHARACTER.test(boundary[0]))
  );
}

function appendRun(text: string, previous: TextRun, run: TextRun): string {
  const gapEm = Math.max(getGapEm(previous, run), getGapEm(run, previous));
  // An exponent or a footnote mark must not become a digit of the number before it.
  if (isSuperscript(previous, run) && NUMBER_END.test(text) && EXPONENT.test(run.text)) {
    return text + toSuperscript(run.text);
  }
  const combiningMark = COMBINING_MARKS.get(text.slice(-1));
  if (combiningMark && gapEm < -MIN_WORD_GAP_EM) {
    return text.slice(0, -1) + (run.text[0] + combiningMark).normalize() + run.text.slice(1);
  }
  return hasSpaceBetween(previous, run, gapEm) ? `${text} ${run.text}` : text + run.text;
}

/** Reverses each sequence of runs that is written against the direction of the page. */
function toLogicalOrder(runs: TextRun[], isRightToLeft: boolean): TextRun[] {
  const directions = runs.map(({ text }) => {
    if (hasRightToLeftLetter(text)) return isRightToLeft ? 'page' : 'opposite';
    if (LEFT_TO_RIGHT_CHARACTER.test(text)) return isRightToLeft ? 'opposite' : 'page';
    return null;
  });
  if (!directions.includes('opposite')) return runs;

  // Punctuation takes the opposite direction only between two runs that have it.
  const isOpposite = directions.map(
    (_, index) =>
      directions.slice(0, index + 1).findLast(Boolean) === 'opposite' &&
      directions.slice(index).find(Boolean) === 'opposite',
  );
  return splitWhere(
    runs,
    (_previous, _run, index) => !(isOpposite[index - 1] && isOpposite[index]),
  ).flatMap((sequence) => sequence.reverse());
}

/** Some generators store the mirrored shape of a parenthesis in right-to-left text. */
function orientParentheses(text: string): string {
  const isMirrored =
    text.indexOf(')') < text.indexOf('(') &&
    text.includes(')') &&
    text.lastIndexOf(')') < text.lastIndexOf('(');
  if (!isMirrored || !hasRightToLeftLetter(text)) return text;
  return text.replace(/[()]/g, (parenthesis) => (parenthesis === '(' ? ')' : '('));
}

/** Returns the text of adjacent `runs`, which are sorted in the direction of the page. */
export function joinRuns(runs: TextRun[], isRightToLeft: boolean): string {
  const logicalRuns = runs.length === 1 ? runs : toLogicalOrder(runs, isRightToLeft);
  return orientParentheses(
    logicalRuns
      .slice(1)
      .reduce((text, run, index) => appendRun(text, logicalRuns[index], run), logicalRuns[0].text),
  );
}
