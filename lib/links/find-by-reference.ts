/**
 * Returns the items whose identifier or name is `reference`. Without an exact match, names are
 * compared as they are spoken: case, accents and word separators are ignored.
 */
export function findByReference<Item extends { id: string }>(
  items: Item[],
  reference: string,
  getName: (item: Item) => string,
): Item[] {
  const exactMatches = items.filter((item) => item.id === reference || getName(item) === reference);
  if (exactMatches.length > 0) return exactMatches;

  const normalizedReference = normalizeName(reference);
  return items.filter((item) => normalizeName(getName(item)) === normalizedReference);
}

function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[\s_-]+/g, ' ')
    .trim()
    .toLowerCase();
}
