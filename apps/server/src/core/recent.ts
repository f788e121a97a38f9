/** A cache that starts afresh when it holds `size` entries. */
export function recent<Value>(size: number) {
  const entries = new Map<string, Value>();
  return {
    get: (key: string) => entries.get(key),
    keep(key: string, value: Value) {
      if (entries.size >= size) entries.clear();
      entries.set(key, value);
      return value;
    },
  };
}
