const MAX_LISTED_NAME_COUNT = 3;

/** Returns "a", "a and b", "a, b and c" or "a, b, c and 2 more". */
export function formatNameList(names: string[]): string {
  const items = names.slice(0, MAX_LISTED_NAME_COUNT);
  if (names.length > items.length) items.push(`${names.length - items.length} more`);
  const lastItem = items.pop() ?? '';
  return items.length === 0 ? lastItem : `${items.join(', ')} and ${lastItem}`;
}
