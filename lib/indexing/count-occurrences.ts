export function countOccurrences<Item>(items: Item[]): Map<Item, number> {
  const counts = new Map<Item, number>();
  items.forEach((item) => counts.set(item, (counts.get(item) ?? 0) + 1));
  return counts;
}
