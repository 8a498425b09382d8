/** Groups keep the order of `items`. */
export function groupBy<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group === undefined) groups.set(key, [item]);
    else group.push(item);
  }
  return groups;
}

export function replaceItem<Item>(items: readonly Item[], index: number, replacement: Item): Item[] {
  return items.map((item, itemIndex) => (itemIndex === index ? replacement : item));
}

export type NonEmptyList<Item> = [Item, ...Item[]];

/** Groups are in the order of their first items. */
export function listGroups<Item>(items: Iterable<Item>, getKey: (item: Item) => unknown): NonEmptyList<Item>[] {
  return [...groupBy(items, getKey).values()] as NonEmptyList<Item>[];
}

export function listUnique<Item>(items: Iterable<Item>): Item[] {
  return [...new Set(items)];
}

/** Returns the distinct values that occur at least `minCount` times, most frequent first. */
export function rankByFrequency<Item>(items: Iterable<Item>, minCount = 1): Item[] {
  return listGroups(items, (item) => item)
    .filter((group) => group.length >= minCount)
    .sort((first, second) => second.length - first.length)
    .map((group) => group[0]);
}
