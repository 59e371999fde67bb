import { startsInLowerCase } from '@/lib/extraction/layout/text-patterns';
import type { TextRun } from '@/lib/extraction/layout/text-run';

const MIN_HYPHEN_WIDTH_EM = 0.29;
const MAX_HYPHEN_WIDTH_EM = 0.42;
const MARGIN_TOLERANCE_EM = 0.01;
// Ragged lines do not end at the same point this often.
const MIN_JUSTIFIED_LINE_COUNT = 4;
const NEARBY_RUN_COUNT = 8;
const LETTER_END = /[a-z\u00df-\u024f\u0430-\u045f]$/;

function endsOneHyphenShort(run: TextRun, nearbyRuns: TextRun[]): boolean {
  const shortfallsEm = nearbyRuns
    .map((other) => (other.right - run.right) / run.fontSize)
    .filter(
      (shortfallEm) => shortfallEm > MIN_HYPHEN_WIDTH_EM && shortfallEm < MAX_HYPHEN_WIDTH_EM,
    );
  return (
    shortfallsEm.length >= MIN_JUSTIFIED_LINE_COUNT &&
    Math.max(...shortfallsEm) - Math.min(...shortfallsEm) < MARGIN_TOLERANCE_EM
  );
}

/**
 * pdf.js omits a hyphen that is encoded as U+00AD, which would split its word in two. In justified
 * text the omission shows: the line ends one hyphen short of the margin. `runs` are in drawing order.
 */
export function restoreSoftHyphens(runs: TextRun[]): TextRun[] {
  return runs.map((run, index) => {
    const next = runs[index + 1];
    const isLineBreak =
      next && next.left < run.right && next.centerY - run.centerY > run.fontSize / 2;
    if (!isLineBreak || !startsInLowerCase(next.text) || !LETTER_END.test(run.text.slice(-1)))
      return run;
    const nearbyRuns = runs.slice(Math.max(index - NEARBY_RUN_COUNT, 0), index + NEARBY_RUN_COUNT);
    return endsOneHyphenShort(run, nearbyRuns) ? { ...run, text: `${run.text}-` } : run;
  });
}
