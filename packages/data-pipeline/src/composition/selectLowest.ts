export interface Ranked<Item> {
  item: Item;
  cost: number;
}

/** The `count` items of lowest cost, in ascending order; of equal items the earliest comes first. */
export function selectLowest<Item>(
  items: Iterable<Item>,
  count: number,
  getCost: (item: Item) => number,
): Ranked<Item>[] {
  const lowest: Ranked<Item>[] = [];
  for (const item of items) {
    const cost = getCost(item);
    if (lowest.length === count && cost >= lowest[count - 1].cost) continue;
    lowest.splice(lowest.findLastIndex((ranked) => ranked.cost <= cost) + 1, 0, { item, cost });
    lowest.length = Math.min(lowest.length, count);
  }
  return lowest;
}
