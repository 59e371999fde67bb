import type { TimeSlicer } from '@/lib/async/time-slicer';

import { mergeBoxes } from './boxes';
import { forEachInSlices } from './for-each-in-slices';
import { joinRuns } from './join-runs';
import { findLargest, getMaximum, getMinimum, sumValues } from './statistics';
import { startsWithBullet } from './text-patterns';
import { getGapEm, type Extent, type TextRun } from './text-run';

// Above a monospaced space (0.6 em) and below the narrowest usual gutter (10 pt in 12 pt text).
const MAX_WORD_GAP_EM = 0.75;
const MAX_BULLET_GAP_EM = 3;
// Admits superscripts, but not a cell that is centered between two lines.
const MAX_LINE_OFFSET_EM = 0.42;
// Some generators imitate bold or a shadow by drawing the text again, slightly shifted.
const MAX_OVERPRINT_OFFSET_EM = 0.12;
const MIN_UNIFORM_FONT_SHARE = 0.85;
const DASHES = '-–—';

/** Runs with only word spaces between them: one printed line of a column or of a table cell. */
export interface Fragment extends TextRun {
  /** False when a noticeable part of the text is not in `fontName`. */
  hasUniformFont: boolean;
}

interface RunGroup extends Extent {
  runs: TextRun[];
  maxGapEm: number;
}

export function isOnSameLine(first: Extent, second: Extent): boolean {
  const largerSize = Math.max(first.fontSize, second.fontSize);
  const fontSize = Math.min(largerSize, 2 * Math.min(first.fontSize, second.fontSize));
  return Math.abs(first.centerY - second.centerY) <= MAX_LINE_OFFSET_EM * fontSize;
}

function isOverprint(original: TextRun, run: TextRun): boolean {
  return (
    run.text === original.text && run.left - original.left < MAX_OVERPRINT_OFFSET_EM * run.fontSize
  );
}

function startGroup(run: TextRun): RunGroup {
  const { left, right, centerY, fontSize, text } = run;
  // A lone dash can also stand for an empty table cell.
  const isBullet = text.length === 1 && !DASHES.includes(text) && startsWithBullet(`${text} `);
  return {
    left,
    right,
    centerY,
    fontSize,
    runs: [run],
    maxGapEm: isBullet ? MAX_BULLET_GAP_EM : MAX_WORD_GAP_EM,
  };
}

function extendGroup(group: RunGroup, run: TextRun): void {
  if (isOverprint(group.runs[group.runs.length - 1], run)) return;
  if (run.fontSize >= group.fontSize) {
    group.centerY = run.centerY;
    group.fontSize = run.fontSize;
  }
  group.right = Math.max(group.right, run.right);
  group.maxGapEm = MAX_WORD_GAP_EM;
  group.runs.push(run);
}

function canExtendGroup(group: RunGroup, run: TextRun): boolean {
  // A bullet introduces text. Check marks in neighboring cells stay apart.
  const maxGapEm = run.text.length > 1 ? group.maxGapEm : MAX_WORD_GAP_EM;
  return isOnSameLine(group, run) && getGapEm(group, run) <= maxGapEm;
}

function createFragment(runs: TextRun[], isRightToLeft: boolean): Fragment {
  const text = joinRuns(runs, isRightToLeft);
  const box = mergeBoxes(runs.map((run) => run.box));
  if (runs.length === 1) return { ...runs[0], text, box, hasUniformFont: true };

  const mainRun = findLargest(runs, (run) => run.text.length * run.fontSize);
  const mainFontLength = sumValues(runs, (run) =>
    run.fontName === mainRun.fontName ? run.text.length : 0,
  );
  // Small capitals can outnumber the regular letters of a line.
  const largestRun = findLargest(runs, (run) =>
    run === mainRun || run.text.length > 2 ? run.fontSize : 0,
  );
  return {
    ...mainRun,
    fontSize: largestRun.fontSize,
    centerY: largestRun.centerY,
    text,
    left: runs[0].left,
    right: getMaximum(runs, (run) => run.right),
    box,
    confidence: mainRun.confidence && getMinimum(runs, (run) => run.confidence ?? 1),
    hasUniformFont:
      mainFontLength >= MIN_UNIFORM_FONT_SHARE * sumValues(runs, (run) => run.text.length),
  };
}

/** Merges runs of one angle from left to right. */
export async function buildFragments(
  runs: TextRun[],
  isRightToLeft: boolean,
  slicer: TimeSlicer,
): Promise<Fragment[]> {
  const groups: RunGroup[] = [];
  // Runs on one line are at most one band apart, which keeps the search local.
  const bandHeight = MAX_LINE_OFFSET_EM * getMaximum(runs, (run) => run.fontSize);
  const groupsByBand = new Map<number, RunGroup[]>();

  const sortedRuns = [...runs].sort((a, b) => a.left - b.left || a.centerY - b.centerY);
  await forEachInSlices(sortedRuns, slicer, (run) => {
    const band = Math.floor(run.centerY / bandHeight);
    const group = groupsByBand.get(band)?.findLast((candidate) => canExtendGroup(candidate, run));
    if (group) {
      extendGroup(group, run);
      return;
    }
    const newGroup = startGroup(run);
    groups.push(newGroup);
    for (const nearBand of [band - 1, band, band + 1]) {
      if (!groupsByBand.has(nearBand)) groupsByBand.set(nearBand, []);
      groupsByBand.get(nearBand)?.push(newGroup);
    }
  });

  const fragments: Fragment[] = [];
  await forEachInSlices(groups, slicer, (group) =>
    fragments.push(createFragment(group.runs, isRightToLeft)),
  );
  return fragments;
}
