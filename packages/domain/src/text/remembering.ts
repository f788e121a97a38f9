/** Reads each text once. A file repeats a few airports, types and airlines thousands of times. */
export function remembering<Value, Key = string>(read: (text: Key) => Value) {
  const known = new Map<Key, Value>();
  return (text: Key) => {
    if (!known.has(text)) known.set(text, read(text));
    return known.get(text) as Value;
  };
}
