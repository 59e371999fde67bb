import type { Passage } from '@/lib/retrieval/passage';

/** Takes the first item of each list, then the second of each, and so on. */
export function interleaveLists<Item>(lists: Item[][]): Item[] {
  const maxLength = Math.max(0, ...lists.map((list) => list.length));
  return Array.from({ length: maxLength }, (_, index) =>
    lists.flatMap((list) => list.slice(index, index + 1)),
  ).flat();
}

/** Interleaves rankings, and keeps the first occurrence of each passage. */
export function mergeRankings<Item extends Passage>(rankings: Item[][]): Item[] {
  const passagesById = new Map<string, Item>();
  for (const passage of interleaveLists(rankings)) {
    if (!passagesById.has(passage.chunkId)) passagesById.set(passage.chunkId, passage);
  }
  return [...passagesById.values()];
}

/** Reorders as first, last, middle, quarters and so on, so that any prefix is evenly spread. */
export function spreadItems<Item>(items: Item[]): Item[] {
  const indexes = new Set<number>();
  for (let stepCount = 1; indexes.size < items.length; stepCount *= 2) {
    for (let step = 0; step <= stepCount; step++) {
      indexes.add(Math.round((step * (items.length - 1)) / stepCount));
    }
  }
  return [...indexes].map((index) => items[index]);
}

/** Splits into at most `partCount` consecutive, non-empty parts of nearly equal length. */
export function splitEvenly<Item>(items: Item[], partCount: number): Item[][] {
  const count = Math.min(partCount, items.length);
  const getBoundary = (index: number): number => Math.round((index * items.length) / count);
  return Array.from({ length: count }, (_, index) =>
    items.slice(getBoundary(index), getBoundary(index + 1)),
  );
}
