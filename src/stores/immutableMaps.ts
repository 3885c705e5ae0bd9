/** Returns a copy of `map` with `key` set to `value`, or removed when `value` is null. */
export function setMapEntry<Key, Value>(
  map: ReadonlyMap<Key, Value>,
  key: Key,
  value: Value | null,
): ReadonlyMap<Key, Value> {
  if ((map.get(key) ?? null) === value) return map;
  const copy = new Map(map);
  if (value === null) copy.delete(key);
  else copy.set(key, value);
  return copy;
}
