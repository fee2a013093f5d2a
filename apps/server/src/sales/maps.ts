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
  return [...new Set(items.map(valueOf))];
}
