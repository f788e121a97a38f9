import { clear, createStore, del, get, set } from 'idb-keyval';
import type { fileStore as phoneStore } from './file-store';

const store = createStore('kept-files', 'files');

export const fileStore: typeof phoneStore = {
  async keep(id, content) {
    await set(id, content instanceof Uint8Array ? new Blob([content]) : content, store);
    // Otherwise the browser may evict unsent photos when the disk runs low.
    void navigator.storage?.persist?.();
  },
  open: async (id) => (await get<Blob>(id, store)) ?? null,
  drop: (id) => del(id, store),
  clear: () => clear(store),
};
