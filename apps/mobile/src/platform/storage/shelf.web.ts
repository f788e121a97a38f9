import { clear, createStore, del, promisifyRequest, set } from 'idb-keyval';
import type { RecordStore } from './types';

const store = createStore('records', 'records');

export function shelf<Entry extends { id: string }>(name: string): RecordStore<Entry> {
  const prefix = `${name}/`;
  const range = IDBKeyRange.bound(prefix, `${prefix}\uFFFF`);
  return {
    all: () => store('readonly', (records) => promisifyRequest<Entry[]>(records.getAll(range))),
    put: (entry) => set(prefix + entry.id, entry, store),
    remove: (id) => del(prefix + id, store),
  };
}

export const clearRecords = () => clear(store);
