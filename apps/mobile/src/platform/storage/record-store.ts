import { shelf } from './shelf';
import type { RecordStore } from './types';

interface Stored {
  id: string;
  /** The first release stored none, which counts as 1. */
  format?: number;
}

/** Takes a record of one format and gives it in the next. */
type Upgrade = (old: never) => object;

/** A kind of record on the device. To change its shape, append an upgrade; a released one is never changed. */
export function defineFormat<Entry extends { id: string }>(name: string, upgrades: Upgrade[]) {
  const current = upgrades.length + 1;
  return {
    name,
    stamp: (entry: Entry) => ({ ...entry, format: current }),
    /** False for what a newer build has stored, in another tab or before an update was rolled back. */
    knows: ({ format = 1 }: Stored) => format <= current,
    upgrade: ({ format = 1, ...record }: Stored) =>
      upgrades.slice(format - 1).reduce<object>((old, step) => step(old as never), record) as Entry,
  };
}

/** One member's records, in today's format. One that is too new stays untouched, for the build that knows it. */
export function recordStore<Entry extends { id: string }>(
  { name, stamp, knows, upgrade }: ReturnType<typeof defineFormat<Entry>>,
  memberId: string,
): RecordStore<Entry> {
  const stored = shelf<Stored>(`${name}/${memberId}`);
  return {
    all: async () => (await stored.all()).filter(knows).map(upgrade),
    put: (entry) => stored.put(stamp(entry)),
    remove: stored.remove,
  };
}
