/** The map's value for a key, which is made if there is none yet. */
export function entryOf<Key, Value>(map: Map<Key, Value>, key: Key, create: () => Value) {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = create()));
  return value;
}
