import { isProseWidth, type Row } from './row';
import { splitWhere } from './split-where';
import { getMaximum, getMinimum, getQuantile } from './statistics';
import {
  endsLikeCode,
  endsSentence,
  hasOpenEnding,
  startsInLowerCase,
  startsWithBullet,
  startsWithEnumerator,
  startsWithLabel,
} from './text-patterns';
import { getPitchEm } from './text-run';
import { isCaselessLetter, isCjk } from './writing-systems';

// Double spacing is about 2.4 em.
const MAX_LINE_PITCH_EM = 2.8;
// Assumed when no line of the region visibly wraps.
const DEFAULT_LINE_PITCH_EM = 1.4;
const MIN_PARAGRAPH_PITCH_RATIO = 1.22;
const MAX_FONT_SIZE_RATIO = 1.12;
const MAX_OCR_FONT_SIZE_RATIO = 1.6;
const MIN_INDENT_EM = 0.7;
// Allows for the space before the next word and for the error in its estimated width.
const WRAP_TOLERANCE_EM = 1.5;
// A narrower block, such as an address, has no margin of its own unless a sentence wraps in it.
const MIN_BLOCK_WIDTH_SHARE = 0.7;

const LIST_ITEM_END = /[,;](?: and| or)?$/;
const PRICE_END = /\d[.,]\d\d$/;

function getRightMargin(rows: Row[]): number {
  return getMaximum(rows, (row) => row.right);
}

function getBlockWidth(rows: Row[]): number {
  return getRightMargin(rows) - getMinimum(rows, (row) => row.left);
}

/** True when the first word of `next` would not have fitted on `row`. */
function isFull(row: Row, next: Row, rightMargin: number): boolean {
  const wordLength = isCjk(next.text[0]) ? 1 : next.text.split(' ', 1)[0].length;
  const wordWidth = ((next.right - next.left) * wordLength) / next.text.length;
  return row.right + wordWidth + WRAP_TOLERANCE_EM * row.fontSize > rightMargin;
}

/** In a script without letter case, a full line that ends no sentence is the only sign of a wrap. */
function startsInsideSentence(previous: Row, { text }: Row): boolean {
  if (startsInLowerCase(text)) return !startsWithEnumerator(text) && !endsLikeCode(previous.text);
  return isCaselessLetter(text[0]) && isProseWidth(previous) && !endsSentence(previous.text);
}

/** True when a sentence visibly continues from `rows[index - 1]` into `rows[index]`. */
export function continuesSentence(rows: Row[], index: number): boolean {
  const [previous, row] = [rows[index - 1], rows[index]];
  if (!previous || !startsInsideSentence(previous, row)) return false;
  // Text beside a figure has its own margin, so only the nearest rows count.
  const localMargin = getRightMargin(rows.slice(Math.max(index - 2, 0), index + 1));
  return (
    getPitchEm(previous, row) <= MAX_LINE_PITCH_EM &&
    row.left < previous.right &&
    (isFull(previous, row, localMargin) || previous.text.endsWith('-'))
  );
}

function estimateLinePitchEm(rows: Row[]): number {
  const rightMargin = getRightMargin(rows);
  const pitches = rows.slice(1).flatMap((row, index) => {
    const previous = rows[index];
    const wraps =
      continuesSentence(rows, index + 1) ||
      (isFull(previous, row, rightMargin) && !endsSentence(previous.text));
    return wraps && isProseWidth(previous) ? [getPitchEm(previous, row)] : [];
  });
  const linePitches = pitches.filter((pitchEm) => pitchEm <= MAX_LINE_PITCH_EM);
  return linePitches.length > 0 ? getQuantile(linePitches, 0.4) : DEFAULT_LINE_PITCH_EM;
}

export function hasSameFontSize(first: Row, second: Row): boolean {
  const isRecognized = first.fragments[0].confidence !== undefined;
  const ratio = Math.max(first.fontSize / second.fontSize, second.fontSize / first.fontSize);
  return ratio <= (isRecognized ? MAX_OCR_FONT_SIZE_RATIO : MAX_FONT_SIZE_RATIO);
}

/** Splits at vertical space and at changes of font size. */
function splitIntoBlocks(rows: Row[]): Row[][] {
  const maxPitchEm = estimateLinePitchEm(rows) * MIN_PARAGRAPH_PITCH_RATIO;
  return splitWhere(rows, (previous, row, index) => {
    if (!hasSameFontSize(previous, row)) return true;
    if (getPitchEm(previous, row) <= maxPitchEm) return false;
    const isMidSentence =
      isProseWidth(previous) && !endsSentence(previous.text) && startsInLowerCase(row.text);
    return !(isMidSentence && continuesSentence(rows, index));
  });
}

function hasParagraphCue(previous: Row, row: Row): boolean {
  const changesFont =
    previous.hasUniformFont && row.hasUniformFont && previous.fontName !== row.fontName;
  if (changesFont || startsWithBullet(row.text)) return true;
  if (startsWithLabel(previous.text) && startsWithLabel(row.text)) return true;
  if (PRICE_END.test(previous.text) && PRICE_END.test(row.text)) return true;
  if (startsWithEnumerator(row.text)) {
    return (
      endsSentence(previous.text) ||
      LIST_ITEM_END.test(previous.text) ||
      startsWithEnumerator(previous.text)
    );
  }
  const changesIndent = Math.abs(row.left - previous.left) > MIN_INDENT_EM * row.fontSize;
  return endsSentence(previous.text) && changesIndent;
}

/** Groups the rows of one column, which are sorted from top to bottom. */
export function groupIntoParagraphs(rows: Row[]): Row[][] {
  const minBlockWidth = MIN_BLOCK_WIDTH_SHARE * getBlockWidth(rows);
  return splitIntoBlocks(rows).flatMap((block) => {
    const isContinuation = block.map((_, index) => continuesSentence(block, index));
    const hasMargin = isContinuation.includes(true) || getBlockWidth(block) >= minBlockWidth;
    const rightMargin = getRightMargin(block);
    return splitWhere(block, (previous, row, index) => {
      if (isContinuation[index]) return false;
      const canWrap = (hasMargin && isProseWidth(previous)) || hasOpenEnding(previous.text);
      const wraps = canWrap && row.right > previous.left && isFull(previous, row, rightMargin);
      return !wraps || hasParagraphCue(previous, row);
    });
  });
}
