/**
 * Caches the latest result of `compute` for each `key` object, until that object is garbage
 * collected. The other arguments are compared by identity.
 */
export function memoizeByObject<Key extends object, Arguments extends unknown[], Value>(
  compute: (key: Key, ...otherArguments: Arguments) => Value,
): (key: Key, ...otherArguments: Arguments) => Value {
  const entries = new WeakMap<Key, { otherArguments: Arguments; value: Value }>();
  return (key, ...otherArguments) => {
    const entry = entries.get(key);
    if (entry?.otherArguments.every((argument, index) => argument === otherArguments[index])) {
      return entry.value;
    }
    const value = compute(key, ...otherArguments);
    entries.set(key, { otherArguments, value });
    return value;
  };
}
