import { clear, createStore, del, promisifyRequest, set } from 'idb-keyval';
import type { RecordStore, Shelf } from './record-store';

const store = createStore('records', 'records');

export function recordStore<Entry extends { id: string }>(
  shelf: Shelf,
  memberId: string,
): RecordStore<Entry> {
  const prefix = `${shelf}/${memberId}/`;
  const range = IDBKeyRange.bound(prefix, `${prefix}\uFFFF`);
  return {
    all: () => store('readonly', (records) => promisifyRequest<Entry[]>(records.getAll(range))),
    put: (entry) => set(prefix + entry.id, entry, store),
    remove: (id) => del(prefix + id, store),
  };
}

export const clearRecords = () => clear(store);
