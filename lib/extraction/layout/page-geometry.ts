import type { TimeSlicer } from '@/lib/async/time-slicer';

import { buildFragments } from './build-fragments';
import { prepareRuns } from './prepare-runs';
import { groupIntoRows, type Row } from './row';
import { sumValues } from './statistics';
import type { PageContent, TextRun } from './text-run';
import { hasRightToLeftLetter } from './writing-systems';

export interface PageGeometry {
  aspectRatio: number;
  /** The rows of each writing angle, starting with the angle that has the most text. */
  layers: Row[][];
}

function countCharacters(runs: TextRun[]): number {
  return sumValues(runs, (run) => run.text.length);
}

/** A right-to-left layer is mirrored, so that every later step reads from left to right. */
async function buildLayer(runs: TextRun[], slicer: TimeSlicer): Promise<Row[]> {
  const isRightToLeft =
    countCharacters(runs.filter((run) => hasRightToLeftLetter(run.text))) >
    countCharacters(runs) / 2;
  const orientedRuns = isRightToLeft
    ? runs.map((run) => ({ ...run, left: -run.right, right: -run.left }))
    : runs;
  return groupIntoRows(await buildFragments(orientedRuns, isRightToLeft, slicer));
}

export async function buildPageGeometry(
  { runs, width, height }: PageContent,
  slicer: TimeSlicer,
): Promise<PageGeometry> {
  const preparedRuns = prepareRuns(runs);
  const runGroups = [...new Set(preparedRuns.map((run) => run.angle))]
    .map((angle) => preparedRuns.filter((run) => run.angle === angle))
    .sort((a, b) => countCharacters(b) - countCharacters(a));
  const layers: Row[][] = [];
  for (const layerRuns of runGroups) {
    await slicer.yieldIfDue();
    layers.push(await buildLayer(layerRuns, slicer));
  }
  return { aspectRatio: width / height, layers };
}
