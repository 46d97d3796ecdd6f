/** Compares by UTF-16 code unit. Hermes's `localeCompare` is too slow for long lists. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Compares ascending, with null after every string. */
export function compareNullableStrings(left: string | null, right: string | null): number {
  if (left === null || right === null) return Number(left === null) - Number(right === null);
  return compareStrings(left, right);
}

/** Equivalent of `Map.groupBy`, which Hermes and Node 20 lack. */
export function groupItems<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Equivalent of `arrays.flat()`, which is several times slower without a JIT compiler. */
export function concatenateArrays<Item>(arrays: readonly (readonly Item[])[]): Item[] {
  const items: Item[] = [];
  for (const array of arrays) items.push(...array);
  return items;
}

/** A stable sort by a string key. The engine sorts the distinct keys, with no comparator calls. */
export function sortByKey<Item>(items: Iterable<Item>, getKey: (item: Item) => string): Item[] {
  const groups = groupItems(items, getKey);
  return concatenateArrays([...groups.keys()].sort().map((key) => groups.get(key) ?? []));
}
