import { formatScript } from './format-script';
import { orientParentheses, sortIntoLogicalOrder } from './logical-order';
import { getGapEm, type TextRun } from './text-run';
import { hasLeftToRightCharacter, hasRightToLeftLetter, isCjk } from './writing-systems';

// Kerning stays below this, and the tightest justified word space is above it.
const MIN_WORD_GAP_EM = 0.12;
// Justified Chinese and Japanese text spreads its characters.
const MIN_CJK_GAP_EM = 0.4;

const ARABIC_VOWEL_MARK = /[\u064b-\u0652]/;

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

function hasSpaceBetween(previous: TextRun, run: TextRun, gapEm: number): boolean {
  const boundary = previous.text.slice(-1) + run.text[0];
  if (isCjk(boundary[0]) && isCjk(boundary[1])) return gapEm >= MIN_CJK_GAP_EM;
  if (ARABIC_VOWEL_MARK.test(boundary[1])) return false;
  // OCR lines and form values never end inside a word.
  if (previous.fontName === '' || run.fontName === '') return true;
  return (
    gapEm >= MIN_WORD_GAP_EM ||
    (hasRightToLeftLetter(boundary[1]) && hasLeftToRightCharacter(boundary[0]))
  );
}

function appendRun(text: string, previous: TextRun, run: TextRun): string {
  const gapEm = Math.max(getGapEm(previous, run), getGapEm(run, previous));
  const combiningMark = COMBINING_MARKS.get(text.slice(-1));
  if (combiningMark && gapEm < -MIN_WORD_GAP_EM) {
    return text.slice(0, -1) + (run.text[0] + combiningMark).normalize() + run.text.slice(1);
  }
  return hasSpaceBetween(previous, run, gapEm) ? `${text} ${run.text}` : text + run.text;
}

/** Returns the text of adjacent `runs`, which are sorted in the direction of the page. */
export function joinRuns(runs: TextRun[], isRightToLeft: boolean): string {
  const logicalRuns = sortIntoLogicalOrder(runs, isRightToLeft);
  let baseRun = logicalRuns[0];
  let { text } = baseRun;
  logicalRuns.slice(1).forEach((run, index) => {
    const previous = logicalRuns[index];
    const script = formatScript(text, run, { base: baseRun, previous });
    text = script ? text + script : appendRun(text, previous, run);
    if (!script) baseRun = run;
  });
  return orientParentheses(text);
}
