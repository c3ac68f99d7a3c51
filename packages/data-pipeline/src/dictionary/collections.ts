/** Defers `compute` to the first call, so that importing a module reads no table. */
export function computeOnce<Value>(compute: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= compute());
}

/** Files each item under every key that `getKeys` gives for it, keeping the order of `items`. */
export function indexItems<Item>(
  items: Iterable<Item>,
  getKeys: (item: Item) => Iterable<string>,
): Map<string, Item[]> {
  const index = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of new Set(getKeys(item))) {
      const group = index.get(key) ?? [];
      group.push(item);
      index.set(key, group);
    }
  }
  return index;
}
