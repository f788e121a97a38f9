/** Works on a few items at a time, in order. The first failure, or the signal, starts no further one. */
export async function inLanes<Item>(
  items: Item[],
  lanes: number,
  signal: AbortSignal,
  work: (item: Item) => Promise<unknown>,
) {
  let next = 0;
  async function lane() {
    try {
      while (next < items.length && !signal.aborted) await work(items[next++] as Item);
    } finally {
      next = items.length;
    }
  }
  for (const outcome of await Promise.allSettled(Array.from({ length: lanes }, lane)))
    if (outcome.status === 'rejected') throw outcome.reason;
}
