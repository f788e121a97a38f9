import AsyncStorage from '@react-native-async-storage/async-storage';

export type Shelf = 'outbox' | 'drafts' | 'plans';

export interface RecordStore<Entry> {
  all(): Promise<Entry[]>;
  put(entry: Entry): Promise<void>;
  remove(id: string): Promise<void>;
}

const ROOT = 'records/';
const keysBelow = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** One key per record, so that saving one can never lose another. */
export function recordStore<Entry extends { id: string }>(
  shelf: Shelf,
  memberId: string,
): RecordStore<Entry> {
  const prefix = `${ROOT}${shelf}/${memberId}/`;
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
