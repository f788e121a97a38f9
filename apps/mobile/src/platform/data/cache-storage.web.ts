import { del, get, set } from 'idb-keyval';

const KEY = 'queries';

export const cacheStorage = {
  read: () => get<string>(KEY),
  write: (text: string) => set(KEY, text),
  remove: () => del(KEY),
};
