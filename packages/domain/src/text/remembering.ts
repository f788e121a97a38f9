/** Reads each text once. A file repeats a few airports, types and airlines thousands of times. */
export function remembering<Value, Key = string>(read: (text: Key) => Value) {
  const known = new Map<Key, Value>();
  return (text: Key) => {
    let value = known.get(text);
    if (value === undefined && !known.has(text)) known.set(text, (value = read(text)));
    return value as Value;
  };
}
