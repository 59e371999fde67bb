import { splitWhere } from './split-where';
import type { TextRun } from './text-run';
import { hasLeftToRightCharacter, hasRightToLeftLetter } from './writing-systems';

const PUNCTUATION = /^[ -/:-@،؛؟٪]+$/;

/** True when the first and the last word of a line are Hebrew or Arabic. */
function isRightToLeftLine(runs: TextRun[]): boolean {
  const words = runs.filter(
    ({ text }) => hasRightToLeftLetter(text) || text.toLowerCase() !== text.toUpperCase(),
  );
  return [words[0], words[words.length - 1]].every(({ text }) => hasRightToLeftLetter(text));
}

/** Tells for each run whether it is written against the direction of its line. */
function markOppositeRuns(runs: TextRun[], isRightToLeft: boolean): boolean[] {
  const directions = runs.map(({ text }) => {
    if (hasRightToLeftLetter(text)) return isRightToLeft ? 'line' : 'opposite';
    if (hasLeftToRightCharacter(text)) return isRightToLeft ? 'opposite' : 'line';
    return null;
  });
  // Punctuation takes the opposite direction only between two runs that have it.
  return directions.map(
    (_, index) =>
      directions.slice(0, index + 1).findLast(Boolean) === 'opposite' &&
      directions.slice(index).find(Boolean) === 'opposite',
  );
}

/** pdf.js leaves a run without letters in visual order. */
function reversePunctuation(run: TextRun): TextRun {
  return PUNCTUATION.test(run.text) ? { ...run, text: [...run.text].reverse().join('') } : run;
}

/** `runs` are sorted in the direction that `isRightToLeft` gives. */
export function sortIntoLogicalOrder(runs: TextRun[], isRightToLeft: boolean): TextRun[] {
  if (runs.length === 1) return runs;
  if (!isRightToLeft) {
    if (!runs.some(({ text }) => hasRightToLeftLetter(text))) return runs;
    if (isRightToLeftLine(runs)) return sortIntoLogicalOrder([...runs].reverse(), true);
  }
  const isOpposite = markOppositeRuns(runs, isRightToLeft);
  return splitWhere(
    runs.map((run, index) => (isRightToLeft && !isOpposite[index] ? reversePunctuation(run) : run)),
    (_previous, _run, index) => !(isOpposite[index - 1] && isOpposite[index]),
  ).flatMap((sequence) => sequence.reverse());
}

/** Some generators store the mirrored shape of a parenthesis in right-to-left text. */
export function orientParentheses(text: string): string {
  const isMirrored =
    text.indexOf(')') < text.indexOf('(') &&
    text.includes(')') &&
    text.lastIndexOf(')') < text.lastIndexOf('(');
  if (!isMirrored || !hasRightToLeftLetter(text)) return text;
  return text.replace(/[()]/g, (parenthesis) => (parenthesis === '(' ? ')' : '('));
}
