import { groupBy } from '../collections';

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
