import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { bytesOf } from './device-file';
import type { DeviceFile } from './types';

// The system may clear the picker's cache, but not the documents. iOS moves them with each update, so ids are
// stored and never addresses.
const folderOf = (...id: string[]) => new Directory(Paths.document, 'kept-files', ...id);
const restsOf = (...id: string[]) => new Directory(Paths.cache, 'upload-rests', ...id);

const COPY_BYTES = 4 * 1024 * 1024;

function remove(...folders: Directory[]) {
  for (const folder of folders) if (folder.exists) folder.delete();
}

/** The system uploads whole files only. The name holds the offset, as an older transfer may still be reading. */
async function copyRest(id: string, uri: string, offset: number) {
  remove(restsOf(id));
  const rest = new File(restsOf(id), String(offset));
  rest.create({ intermediates: true });
  const source = bytesOf(uri);
  const handle = rest.open(FileMode.WriteOnly);
  try {
    for (let at = offset; at < source.size; at += COPY_BYTES)
      await handle.writeBytes(await source.read(at, COPY_BYTES));
  } finally {
    handle.close();
  }
  return rest.uri;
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
  async open(id: string, offset = 0): Promise<DeviceFile | null> {
    const folder = folderOf(id);
    const uri = folder.exists ? folder.list()[0]?.uri : undefined;
    return uri && offset ? copyRest(id, uri, offset) : (uri ?? null);
  },
  drop: async (id: string) => remove(folderOf(id), restsOf(id)),
  clear: async () => remove(folderOf(), restsOf()),
};
