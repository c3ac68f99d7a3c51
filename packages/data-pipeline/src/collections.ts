/** Defers `compute` to the first call, so that importing a module reads no table. */
export function computeOnce<Value>(compute: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= compute());
}

/** Groups the values of `pairs` by key, keeping the order of both. */
export function groupValues<Key, Value>(pairs: Iterable<readonly [Key, Value]>): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const [key, value] of pairs) {
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** Groups `items` under every distinct key that `getKeys` returns, keeping their order. */
export function indexItems<Item>(
  items: readonly Item[],
  getKeys: (item: Item) => Iterable<string>,
): Map<string, Item[]> {
  return groupValues(
    items.flatMap((item) => Array.from(new Set(getKeys(item)), (key) => [key, item] as const)),
  );
}

/** A copy of `items` in ascending order of `getScore`, which is called once for each item. */
export function sortByScore<Item>(items: readonly Item[], getScore: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, score: getScore(item) }))
    .sort((a, b) => a.score - b.score)
    .map(({ item }) => item);
}

/** Unlike the default sort, which compares UTF-16 units, this orders characters by code point. */
export function compareCodePoints(first: string, second: string): number {
  return first.codePointAt(0)! - second.codePointAt(0)!;
}
