import type { Box } from '@/lib/documents/page';

import { getMaximum, getMinimum } from './statistics';

// A ten-thousandth of the page is below one pixel, and short numbers keep stored pages small.
const STEPS_PER_PAGE = 10_000;

function toPageSteps(fraction: number): number {
  return Math.round(Math.min(Math.max(fraction, 0), 1) * STEPS_PER_PAGE);
}

/** Returns the bounding box of `boxes`, rounded and clipped to the page. */
export function mergeBoxes(boxes: Box[]): Box {
  const left = toPageSteps(getMinimum(boxes, (box) => box.x));
  const top = toPageSteps(getMinimum(boxes, (box) => box.y));
  const right = toPageSteps(getMaximum(boxes, (box) => box.x + box.width));
  const bottom = toPageSteps(getMaximum(boxes, (box) => box.y + box.height));
  return {
    x: left / STEPS_PER_PAGE,
    y: top / STEPS_PER_PAGE,
    width: (right - left) / STEPS_PER_PAGE,
    height: (bottom - top) / STEPS_PER_PAGE,
  };
}

export function getArea(box: Box): number {
  return box.width * box.height;
}

export function getOverlapArea(first: Box, second: Box): number {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(width, 0) * Math.max(height, 0);
}
