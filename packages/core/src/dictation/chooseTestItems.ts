import type { ListItem } from '../data';
import { removeRepeatedItems } from './questions';

/** Up to `count` distinct characters of `items`, in random order. `getRandom` returns a number in [0, 1). */
export function chooseTestItems(
  items: readonly ListItem[],
  count: number,
  getRandom: () => number = Math.random,
): ListItem[] {
  const candidates = removeRepeatedItems(items);
  const chosenItems: ListItem[] = [];
  while (chosenItems.length < count && candidates.length > 0)
    chosenItems.push(...candidates.splice(Math.floor(getRandom() * candidates.length), 1));
  return chosenItems;
}
