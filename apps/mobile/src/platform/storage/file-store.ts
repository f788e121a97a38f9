import { Directory, File, Paths } from 'expo-file-system';
import type { DeviceFile } from './types';

// The system may clear the picker's cache, but not the documents. iOS moves them with each update, so ids are
// stored and never addresses.
const folder = () => new Directory(Paths.document, 'kept-files');

export const fileStore = {
  async keep(id: string, content: DeviceFile | Uint8Array<ArrayBuffer>) {
    folder().create({ idempotent: true });
    const target = new File(folder(), id);
    if (content instanceof Uint8Array) await target.write(content);
    else await new File(content as string).copy(target, { overwrite: true });
  },
  async open(id: string): Promise<DeviceFile | null> {
    const file = new File(folder(), id);
    return file.exists ? file.uri : null;
  },
  async drop(id: string) {
    const file = new File(folder(), id);
    if (file.exists) file.delete();
  },
  async clear() {
    if (folder().exists) folder().delete();
  },
};
