import type { TimeSlicer } from '@/lib/async/time-slicer';

// On Hermes, an `await` costs more than the work on one run or fragment.
const BATCH_SIZE = 64;

export async function forEachInSlices<Item>(
  items: Item[],
  slicer: TimeSlicer,
  visitItem: (item: Item) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await slicer.yieldIfDue();
    items.slice(startIndex, startIndex + BATCH_SIZE).forEach((item) => visitItem(item));
  }
}
