import { mergeBoxes } from './boxes';
import type { TextRun } from './text-run';

// A dot, a comma or a space is about half as wide as a letter.
const NARROW_CHARACTERS = /[.,· ]/g;

function estimateWidth(text: string): number {
  return text.length - (text.match(NARROW_CHARACTERS)?.length ?? 0) / 2;
}

/** Divides `run` into `parts`, which are its text from left to right. Their positions are estimated. */
export function splitRun<Run extends TextRun>(run: Run, parts: string[]): Run[] {
  const { left, right, box } = run;
  const totalWidth = estimateWidth(run.text);
  let endFraction = 0;
  return parts.map((text) => {
    const startFraction = endFraction;
    endFraction += estimateWidth(text) / totalWidth;
    const partBox = {
      ...box,
      x: box.x + box.width * startFraction,
      width: box.width * (endFraction - startFraction),
    };
    return {
      ...run,
      text,
      left: left + (right - left) * startFraction,
      right: left + (right - left) * endFraction,
      box: run.angle === 0 ? mergeBoxes([partBox]) : box,
    };
  });
}
