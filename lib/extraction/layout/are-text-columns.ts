import { continuesSentence, groupIntoParagraphs } from './group-into-paragraphs';
import { isProseWidth, type Row } from './row';
import { getShare } from './statistics';
import { startsWithBullet, startsWithEnumerator } from './text-patterns';
import { hasRightToLeftLetter, isCjk } from './writing-systems';

const ALIGNMENT_TOLERANCE_EM = 0.3;
// Independent columns on one baseline grid align some paragraphs by chance, but not this many.
const MIN_TABLE_ALIGNED_SHARE = 0.7;
// In running text, most lines continue a sentence. In capitalized references, a third still do.
const MIN_FLOWING_SHARE = 0.3;
const MAX_TABLE_CONFLICTS_PER_ROW = 3;

function isListItem(row: Row): boolean {
  return startsWithBullet(row.text) || startsWithEnumerator(row.text);
}

/** Without letter case, a full line is the only sign that a sentence wraps. */
function isWrappedLine(paragraph: Row[], index: number): boolean {
  if (index === 0 || !isProseWidth(paragraph[index - 1])) return false;
  const initial = paragraph[index].text[0];
  return continuesSentence(paragraph, index) || isCjk(initial) || hasRightToLeftLetter(initial);
}

function isFlowingText(paragraphs: Row[][]): boolean {
  const lineFlags = paragraphs.flatMap((paragraph) =>
    paragraph.map((row, index) => isListItem(row) || isWrappedLine(paragraph, index)),
  );
  return getShare(lineFlags, Boolean) >= MIN_FLOWING_SHARE;
}

/** The cells of a table row share their top, middle or bottom. */
function areAlignedCells(first: Row[], second: Row[]): boolean {
  if (isListItem(first[0]) && isListItem(second[0])) return false;
  const topOffset = first[0].centerY - second[0].centerY;
  const bottomOffset = first[first.length - 1].centerY - second[second.length - 1].centerY;
  const offsets = [topOffset, (topOffset + bottomOffset) / 2];
  if (!isProseWidth(first[0]) || !isProseWidth(second[0])) offsets.push(bottomOffset);
  return offsets.some((offset) => Math.abs(offset) <= ALIGNMENT_TOLERANCE_EM * first[0].fontSize);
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
  const [fewer, more] = [leftLines, rightLines]
    .map(groupIntoParagraphs)
    .sort((a, b) => a.length - b.length);
  const alignedCount = fewer.filter((paragraph) =>
    more.some((other) => areAlignedCells(paragraph, other)),
  ).length;
  const flowingSideCount = [fewer, more].filter(isFlowingText).length;

  if (flowingSideCount === 0) return false;
  if (flowingSideCount === 2 && fewer.length === 1) return true;
  if (alignedCount < MIN_TABLE_ALIGNED_SHARE * fewer.length) return true;
  const conflictCount = countConflicts(fewer, more) + countConflicts(more, fewer);
  return conflictCount > MAX_TABLE_CONFLICTS_PER_ROW * alignedCount;
}
