/** Returns the element at `index`, counting from the end when `index` is negative. */
export function getElement<T>(items: readonly T[], index: number): T {
  const item = items.at(index);
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${items.length}`);
  }
  return item;
}

export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns a sorted copy. Each key breaks the ties of the keys before it; lower sorts first. */
export function sortBy<T>(items: readonly T[], ...keys: ((item: T) => number)[]): T[] {
  return [...items].sort((left, right) => {
    for (const getKey of keys) {
      const difference = getKey(left) - getKey(right);
      if (difference !== 0) return difference;
    }
    return 0;
  });
}

export function groupBy<T, Key>(items: readonly T[], getKey: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function listAdjacentPairs<T>(items: readonly T[]): [T, T][] {
  return items.slice(1).map((item, index) => [getElement(items, index), item]);
}

export function splitIntoChunks<T>(items: readonly T[], chunkSize: number): T[][] {
  return createRange(Math.ceil(items.length / chunkSize)).map((index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns the integers from 0 to `length` - 1. */
export function createRange(length: number): number[] {
  return [...Array(length).keys()];
}
