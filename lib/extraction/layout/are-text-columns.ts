import { continuesSentence, groupIntoParagraphs } from './group-into-paragraphs';
import { isProseWidth, type Row } from './row';
import { splitWhere } from './split-where';
import { getShare } from './statistics';
import {
  isNumericValue,
  startsInLowerCase,
  startsWithBullet,
  startsWithEnumerator,
} from './text-patterns';
import { getPitchEm } from './text-run';

const ALIGNMENT_TOLERANCE_EM = 0.3;
// Independent columns on one baseline grid align some paragraphs by chance, but not this many.
const MIN_TABLE_ALIGNED_SHARE = 0.7;
// In running text, most lines continue a sentence. In capitalized references, a third still do.
const MIN_FLOWING_SHARE = 0.3;
const MAX_TABLE_CONFLICTS_PER_ROW = 3;
const MIN_LABEL_PITCH_EM = 1.7;

/** "1.50 kg" and "- $20.00" only look like list items. */
function isListItem({ text }: Row): boolean {
  return (startsWithBullet(text) || startsWithEnumerator(text)) && !isNumericValue(text);
}

function isWrappedLine(paragraph: Row[], index: number): boolean {
  return index > 0 && isProseWidth(paragraph[index - 1]) && continuesSentence(paragraph, index);
}

function isFlowingText(paragraphs: Row[][]): boolean {
  const lineFlags = paragraphs.flatMap((paragraph) =>
    paragraph.map((row, index) => isListItem(row) || isWrappedLine(paragraph, index)),
  );
  return getShare(lineFlags, Boolean) >= MIN_FLOWING_SHARE;
}

function getBottom(paragraph: Row[] | undefined): number {
  return paragraph?.at(-1)?.centerY ?? -Infinity;
}

function isNearZero(offset: number, { fontSize }: Row): boolean {
  return Math.abs(offset) <= ALIGNMENT_TOLERANCE_EM * fontSize;
}

/** The cells of a table row share their top, middle or bottom. Two list items are not cells. */
function areAlignedCells(first: Row[], second: Row[]): boolean {
  const topOffset = first[0].centerY - second[0].centerY;
  const bottomOffset = getBottom(first) - getBottom(second);
  return (
    [topOffset, (topOffset + bottomOffset) / 2, bottomOffset].some((offset) =>
      isNearZero(offset, first[0]),
    ) && !(isListItem(first[0]) && isListItem(second[0]))
  );
}

/** Counts the `paragraphs` that align with one of `others`, below all earlier text of both sides. */
function countTableRows(paragraphs: Row[][], others: Row[][]): number {
  return paragraphs.filter((paragraph, index) =>
    others.some((other, otherIndex) => {
      const top = Math.min(paragraph[0].centerY, other[0].centerY);
      const earlierBottom = Math.max(
        getBottom(paragraphs[index - 1]),
        getBottom(others[otherIndex - 1]),
      );
      return top - earlierBottom > paragraph[0].fontSize / 2 && areAlignedCells(paragraph, other);
    }),
  ).length;
}

/** True when only the first of `paragraphs` starts in lower case. */
function startsInsideSentence(paragraphs: Row[][]): boolean {
  return paragraphs.every(([row], index) => startsInLowerCase(row.text) === (index === 0));
}

/** True when `lines` are numbers that each share a baseline with one of `labelLines`. */
function areRowValues(lines: Row[], labelLines: Row[]): boolean {
  const isRowValue = (line: Row): boolean =>
    isNumericValue(line.fragments[0].text) &&
    labelLines.some((label) => isNearZero(label.centerY - line.centerY, line));
  return getShare(lines, isRowValue) >= MIN_TABLE_ALIGNED_SHARE;
}

/** True when each group of `lines`, such as a margin heading or a date, labels one of `paragraphs`. */
function areMarginLabels(lines: Row[], paragraphs: Row[][]): boolean {
  const labels = splitWhere(
    lines,
    (previous, line) => getPitchEm(previous, line) > MIN_LABEL_PITCH_EM,
  );
  const startsParagraph = ([label]: Row[]): boolean =>
    paragraphs.some(([row]) => isNearZero(row.centerY - label.centerY, label));
  return labels.length > 1 && getShare(labels, startsParagraph) >= MIN_TABLE_ALIGNED_SHARE;
}

/** Counts the `paragraphs` that start while a sentence of `otherParagraphs` is still running. */
function countConflicts(paragraphs: Row[][], otherParagraphs: Row[][]): number {
  return paragraphs.filter(([{ centerY, fontSize }]) =>
    otherParagraphs.some((other) => {
      const index = other.findIndex(
        (row) => row.centerY >= centerY - ALIGNMENT_TOLERANCE_EM * fontSize,
      );
      return index > 0 && isWrappedLine(other, index);
    }),
  ).length;
}

/**
 * Decides whether the lines beside a vertical gap are read down each side, or across as a table.
 * In a table both sides start their paragraphs together. In columns they are independent.
 */
export function areTextColumns(leftLines: Row[], rightLines: Row[]): boolean {
  if (areRowValues(rightLines, leftLines)) return false;
  const [left, right] = [leftLines, rightLines].map(groupIntoParagraphs);
  const [isLeftFlowing, isRightFlowing] = [left, right].map(isFlowingText);
  if (!isLeftFlowing && (!isRightFlowing || areMarginLabels(leftLines, right))) return false;

  const [fewer, more] = left.length <= right.length ? [left, right] : [right, left];
  if (isLeftFlowing && isRightFlowing && (fewer.length === 1 || startsInsideSentence(right))) {
    return true;
  }
  const tableRowCount = countTableRows(fewer, more);
  if (tableRowCount < MIN_TABLE_ALIGNED_SHARE * fewer.length) return true;
  const conflictCount = countConflicts(left, right) + countConflicts(right, left);
  return conflictCount > MAX_TABLE_CONFLICTS_PER_ROW * tableRowCount;
}
