import AsyncStorage from '@react-native-async-storage/async-storage';
import type { RecordStore } from './types';

const ROOT = 'records/';
const keysBelow = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** One key per record, so that saving one can never lose another. */
export function shelf<Entry extends { id: string }>(name: string): RecordStore<Entry> {
  const prefix = `${ROOT}${name}/`;
  return {
    async all() {
      const pairs = await AsyncStorage.multiGet(await keysBelow(prefix));
      return pairs.flatMap(([, text]) => (text ? [JSON.parse(text) as Entry] : []));
    },
    put: (entry) => AsyncStorage.setItem(prefix + entry.id, JSON.stringify(entry)),
    remove: (id) => AsyncStorage.removeItem(prefix + id),
  };
}

export const clearRecords = async () => AsyncStorage.multiRemove(await keysBelow(ROOT));
