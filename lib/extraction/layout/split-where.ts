/** Splits `items` into consecutive groups. `index` is the position of `item`. */
export function splitWhere<Item>(
  items: Item[],
  startsGroup: (previous: Item, item: Item, index: number) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || startsGroup(items[index - 1], item, index)) groups.push([]);
    groups[groups.length - 1].push(item);
  });
  return groups;
}
