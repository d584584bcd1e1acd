type Comparator<Item> = (left: Item, right: Item) => number;

/** Returns the index of the first item of `sortedItems` that does not sort before `item`. */
function findSortedIndex<Item>(sortedItems: readonly Item[], item: Item, compareItems: Comparator<Item>): number {
  let startIndex = 0;
  let endIndex = sortedItems.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (compareItems(sortedItems[middleIndex] as Item, item) < 0) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return startIndex;
}

/**
 * Returns `sortedItems` without `removedItems` and with `addedItems`. A removed item is found by `compareItems`,
 * which must therefore return 0 only for two versions of the same item.
 */
export function updateSortedList<Item>(
  sortedItems: readonly Item[],
  removedItems: readonly Item[],
  addedItems: readonly Item[],
  compareItems: Comparator<Item>,
): readonly Item[] {
  if (removedItems.length === 0 && addedItems.length === 0) return sortedItems;
  if (sortedItems.length === 0) return [...addedItems].sort(compareItems);

  const items = [...sortedItems];
  for (const item of removedItems) items.splice(findSortedIndex(items, item, compareItems), 1);
  for (const item of addedItems) items.splice(findSortedIndex(items, item, compareItems), 0, item);
  return items;
}
