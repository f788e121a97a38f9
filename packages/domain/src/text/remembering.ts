/** Reads each text once. A file repeats a few airports, types and airlines thousands of times. */
export function remembering<Value>(read: (text: string) => Value) {
  const known = new Map<string, Value>();
  return (text: string) => {
    if (!known.has(text)) known.set(text, read(text));
    return known.get(text) as Value;
  };
}
