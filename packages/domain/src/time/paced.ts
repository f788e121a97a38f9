const STRETCH_MS = 3;

/** For a long loop: gives the items one by one, and lets other work have a turn every few milliseconds. */
export async function* paced<Item>(items: Iterable<Item>) {
  let stretchEnd = performance.now() + STRETCH_MS;
  for (const item of items) {
    if (performance.now() > stretchEnd) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      stretchEnd = performance.now() + STRETCH_MS;
    }
    yield item;
  }
}

export async function mapPaced<Item, Result>(items: Item[], convert: (item: Item, index: number) => Result) {
  const results: Result[] = [];
  for await (const item of paced(items)) results.push(convert(item, results.length));
  return results;
}

export function* slicesOf<Item>(items: Item[], size: number) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
