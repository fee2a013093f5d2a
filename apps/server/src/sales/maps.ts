/** The entry of `key`, which is made on first use. */
export function entryOf<Key, Value>(map: Map<Key, Value>, key: Key, make: () => Value): Value {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = make()));
  return value;
}

/** For a key that the code has put there. */
export function knownEntry<Key, Value>(map: Map<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error('A key is missing from its map');
  return value;
}

export function distinct<Item, Value>(items: Item[], valueOf: (item: Item) => Value): Value[] {
  const values = new Set<Value>();
  let last: Value | undefined;
  for (const item of items) {
    const value = valueOf(item);
    // A file's sales come in runs of one company and day, and comparing is quicker than hashing.
    if (value !== last || values.size === 0) values.add((last = value));
  }
  return [...values];
}
