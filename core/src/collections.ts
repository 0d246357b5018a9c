import { dequal } from 'dequal/lite';

export function sumBy<Item>(items: Iterable<Item>, getValue: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += getValue(item);
  return total;
}

/** Groups items in encounter order. `Map.groupBy` is missing from Node 20. */
export function groupBy<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}

export function addToTotal<Key>(totals: Map<Key, number>, key: Key, amount: number): void {
  totals.set(key, (totals.get(key) ?? 0) + amount);
}

/** Merges two arrays that are sorted by `compare`, in linear time. */
export function mergeSorted<Item>(
  left: readonly Item[],
  right: readonly Item[],
  compare: (left: Item, right: Item) => number,
): Item[] {
  const merged: Item[] = [];
  let leftIndex = 0;
  for (const rightItem of right) {
    for (
      let leftItem = left[leftIndex];
      leftItem !== undefined && compare(leftItem, rightItem) <= 0;
      leftItem = left[leftIndex]
    ) {
      merged.push(leftItem);
      leftIndex += 1;
    }
    merged.push(rightItem);
  }
  return merged.concat(left.slice(leftIndex));
}

/** Returns `items` without `item` if it is there, and with it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Returns `previous` when `next` is deeply equal to it, so that memoized views do not re-render. */
export function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return dequal(previous, next) ? previous : next;
}
