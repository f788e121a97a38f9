import { File, Paths } from 'expo-file-system';

// A file, because AsyncStorage on Android cannot read a value over 2 MB.
const file = () => new File(Paths.cache, 'queries.json');

export const cacheStorage = {
  read: async () => (file().exists ? file().text() : undefined),
  write: async (text: string) => file().write(text),
  async remove() {
    if (file().exists) file().delete();
  },
};
