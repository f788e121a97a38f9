import { Directory, File, Paths } from 'expo-file-system';
import type { DeviceFile } from './types';

// The system may clear the picker's cache, but not the documents. iOS moves them with each update, so ids are
// stored and never addresses.
const folderOf = (...id: string[]) => new Directory(Paths.document, 'kept-files', ...id);

function remove(folder: Directory) {
  if (folder.exists) folder.delete();
}

/** A folder for each id lets the file keep its name: iOS plays no clip that lacks its extension. */
export const fileStore = {
  /** Bytes are a JPEG. */
  async keep(id: string, content: DeviceFile | Uint8Array<ArrayBuffer>) {
    const folder = folderOf(id);
    folder.create({ intermediates: true, idempotent: true });
    if (content instanceof Uint8Array) await new File(folder, 'picture.jpg').write(content);
    else await new File(content as string).copy(folder, { overwrite: true });
  },
  async open(id: string): Promise<DeviceFile | null> {
    const folder = folderOf(id);
    return folder.exists ? (folder.list()[0]?.uri ?? null) : null;
  },
  drop: async (id: string) => remove(folderOf(id)),
  clear: async () => remove(folderOf()),
};
