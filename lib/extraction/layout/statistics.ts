export function sumValues<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns -Infinity when `items` is empty. */
export function getMaximum<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((maximum, item) => Math.max(maximum, getValue(item)), -Infinity);
}

/** Returns Infinity when `items` is empty. */
export function getMinimum<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((minimum, item) => Math.min(minimum, getValue(item)), Infinity);
}

/** Returns the first item with the highest value. `items` must not be empty. */
export function findLargest<Item>(items: Item[], getValue: (item: Item) => number): Item {
  const values = items.map(getValue);
  return items[values.reduce((best, value, index) => (value > values[best] ? index : best), 0)];
}

/** Returns 0 when `items` is empty. */
export function getShare<Item>(
  items: Item[],
  predicate: (item: Item, index: number) => boolean,
): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** `fraction` is at least 0 and below 1. Returns 0 when `values` is empty. */
export function getQuantile(values: number[], fraction: number): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length * fraction)] ?? 0;
}
