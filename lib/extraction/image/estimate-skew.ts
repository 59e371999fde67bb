import { findLargest, sumValues } from '@/lib/extraction/layout/statistics';
import type { Extent } from '@/lib/extraction/layout/text-run';

// Up to about 5 degrees, in steps that misplace a line by under a tenth of an em across a page.
const MAX_SLOPE = 0.09;
const SLOPE_STEP = 0.002;
const ALIGNMENT_TOLERANCE_EM = 0.3;
// With fewer lines or a smaller gain, some slope fits by chance.
const MIN_LINE_COUNT = 8;
const MIN_ALIGNMENT_GAIN = 1.15;

/** Rotates `extent` so that lines of the given `slope` become level. Assumes a small angle. */
export function removeSkew<Item extends Extent>(extent: Item, slope: number): Item {
  const { left, right, centerY } = extent;
  return {
    ...extent,
    left: left + slope * centerY,
    right: right + slope * centerY,
    centerY: centerY - (slope * (left + right)) / 2,
  };
}

/** Counts the pairs of values that fall into one bin, on two staggered grids. */
export function countAlignedPairs(values: number[], binWidth: number): number {
  return sumValues([0, 0.5], (gridOffset) => {
    const binSizes = new Map<number, number>();
    return sumValues(values, (value) => {
      const bin = Math.floor(value / binWidth + gridOffset);
      const binSize = binSizes.get(bin) ?? 0;
      binSizes.set(bin, binSize + 1);
      return binSize;
    });
  });
}

/**
 * Returns the slope of the text lines in a tilted scan: the one at which the most lines share a
 * row or a left edge. Uncorrected, one degree moves a table's last cell into the next row.
 */
export function estimateSkew(lines: Extent[]): number {
  if (lines.length < MIN_LINE_COUNT) return 0;
  const binWidth =
    (ALIGNMENT_TOLERANCE_EM * sumValues(lines, (line) => line.fontSize)) / lines.length;

  function scoreAlignment(slope: number): number {
    const lefts = lines.map((line) => line.left + slope * line.centerY);
    const centers = lines.map((line) => line.centerY - (slope * (line.left + line.right)) / 2);
    return countAlignedPairs(lefts, binWidth) + countAlignedPairs(centers, binWidth);
  }

  const stepCount = Math.round(MAX_SLOPE / SLOPE_STEP);
  const slopes = Array.from(
    { length: 2 * stepCount + 1 },
    (_, index) => (index - stepCount) * SLOPE_STEP,
  );
  const bestSlope = findLargest(slopes, scoreAlignment);
  const minScore = Math.max(scoreAlignment(0) * MIN_ALIGNMENT_GAIN, 2 * lines.length);
  return scoreAlignment(bestSlope) > minScore ? bestSlope : 0;
}
