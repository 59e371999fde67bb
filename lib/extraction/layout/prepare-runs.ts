import { mergeBoxes } from './boxes';
import { splitRun } from './split-run';
import { splitWhere } from './split-where';
import { getGapEm, getPitchEm, type TextRun } from './text-run';
import { hasRightToLeftLetter, isCjk } from './writing-systems';

// Dot leaders, the blanks of a form and typed rules. Four dots can be an ellipsis and a period.
const LEADER = /( ?(?:[.·…] ?){5,}| ?(?:_{3,}|[-=]{5,}) ?)/;
const MIN_DROP_CAP_SIZE_RATIO = 2;
// Characters in a vertical line touch. The rows of a table are further apart.
const MAX_STACK_OFFSET_EM = 0.14;
const MIN_VERTICAL_LINE_LENGTH = 3;

/** Replaces leaders by the empty space that they stand for. */
function splitAtLeaders(run: TextRun): TextRun[] {
  if (!LEADER.test(run.text)) return [run];
  const parts = run.text.split(LEADER);
  if (hasRightToLeftLetter(run.text)) parts.reverse();
  return splitRun(run, parts).filter(({ text }) => text !== '' && !LEADER.test(text));
}

/** Moves a drop cap to the line that holds the rest of its word. */
function alignDropCap(run: TextRun, next: TextRun | undefined): TextRun {
  const isDropCap =
    next !== undefined &&
    run.text.length === 1 &&
    run.text !== run.text.toLowerCase() &&
    run.fontSize >= MIN_DROP_CAP_SIZE_RATIO * next.fontSize &&
    Math.abs(getGapEm(run, next)) < 0.5 &&
    Math.abs(run.centerY - next.centerY) < run.fontSize / 2;
  return isDropCap
    ? { ...run, right: next.left, centerY: next.centerY, fontSize: next.fontSize }
    : run;
}

function areStackedCharacters(upper: TextRun, lower: TextRun): boolean {
  return (
    upper.text.length + lower.text.length === 2 &&
    isCjk(upper.text) &&
    Math.abs(lower.left - upper.left) < MAX_STACK_OFFSET_EM * upper.fontSize &&
    Math.abs(getPitchEm(upper, lower) - 1) < MAX_STACK_OFFSET_EM
  );
}

/** Turns vertical Chinese or Japanese text that is drawn by character into one rotated run. */
function mergeStack(runs: TextRun[]): TextRun[] {
  if (runs.length < MIN_VERTICAL_LINE_LENGTH) return runs;
  const [first, last] = [runs[0], runs[runs.length - 1]];
  return [
    {
      ...first,
      text: runs.map((run) => run.text).join(''),
      angle: (first.angle + 90) % 360,
      left: first.centerY - first.fontSize / 2,
      right: last.centerY + last.fontSize / 2,
      centerY: -(first.left + first.right) / 2,
      box: mergeBoxes(runs.map((run) => run.box)),
    },
  ];
}

/** Undoes the typography that hides a page's structure. `runs` must be in drawing order. */
export function prepareRuns(runs: TextRun[]): TextRun[] {
  const alignedRuns = runs.map((run, index) => alignDropCap(run, runs[index + 1]));
  return splitWhere(alignedRuns, (previous, run) => !areStackedCharacters(previous, run))
    .flatMap(mergeStack)
    .flatMap(splitAtLeaders);
}
