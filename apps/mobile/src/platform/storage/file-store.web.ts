import { clear, createStore, del, get, set } from 'idb-keyval';
import type { fileStore as phoneStore } from './file-store';

const store = createStore('kept-files', 'files');

export const fileStore: typeof phoneStore = {
  async keep(id, content) {
    // A picked file is only a reference, which dies when the memory card is pulled.
    const bytes = content instanceof Uint8Array ? content : (content as Blob).stream();
    await set(id, await new Response(bytes).blob(), store);
    // Otherwise the browser may evict unsent photos when the disk runs low.
    void navigator.storage?.persist?.();
  },
  async open(id, offset) {
    const blob = await get<Blob>(id, store);
    return (offset ? blob?.slice(offset) : blob) ?? null;
  },
  drop: (id) => del(id, store),
  clear: () => clear(store),
};
