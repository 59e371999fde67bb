import { getGapEm, type TextRun } from './text-run';
import { hasRightToLeftLetter } from './writing-systems';

// Dot leaders, the blanks of a form and typed rules. Four dots can still be an ellipsis and a period.
const LEADER = /( ?(?:[.·…] ?){5,}| ?(?:_{3,}|[-=]{5,}) ?)/;
// A dot or a space is about half as wide as a letter.
const NARROW_CHARACTERS = /[.· ]/g;
const MIN_DROP_CAP_SIZE_RATIO = 2;

function estimateWidth(text: string): number {
  return text.length - (text.match(NARROW_CHARACTERS)?.length ?? 0) / 2;
}

/** Replaces leaders by the empty space that they stand for. Positions inside a run are estimated. */
function splitAtLeaders(run: TextRun): TextRun[] {
  const parts = run.text.split(LEADER);
  if (parts.length === 1) return [run];
  if (hasRightToLeftLetter(run.text)) parts.reverse();

  let endFraction = 0;
  return parts.flatMap((text, index) => {
    const startFraction = endFraction;
    const widthFraction = estimateWidth(text) / estimateWidth(run.text);
    endFraction += widthFraction;
    const isLeader = index % 2 === 1;
    if (isLeader || text === '') return [];

    const { left, right, box } = run;
    const partBox = {
      ...box,
      x: box.x + box.width * startFraction,
      width: box.width * widthFraction,
    };
    return {
      ...run,
      text,
      left: left + (right - left) * startFraction,
      right: left + (right - left) * endFraction,
      box: run.angle === 0 ? partBox : box,
    };
  });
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

/** Undoes the typography that hides a page's structure. `runs` must be in drawing order. */
export function prepareRuns(runs: TextRun[]): TextRun[] {
  return runs.map((run, index) => alignDropCap(run, runs[index + 1])).flatMap(splitAtLeaders);
}
