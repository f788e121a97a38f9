import { Directory } from 'expo-file-system';
import type { ChosenFile } from './types';

/** iOS and Android name it differently. */
const CANCELLED = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** Android's address for a folder at the top of a volume ends in `primary:DCIM`. */
const nameOf = ({ name }: { name: string }) => name.replace(/^[\w-]+:(?=.)/, '');

async function collect(folder: Directory, path: string, found: ChosenFile[]) {
  // Listing blocks, so the screen gets a turn between two folders.
  await new Promise((resolve) => setTimeout(resolve, 0));
  for (const item of folder.list()) {
    const name = nameOf(item);
    if (item instanceof Directory) await collect(item, `${path}/${name}`, found);
    else found.push({ name, path: `${path}/${name}`, file: item.uri });
  }
  return found;
}

/** Every file in a folder and below it, each with its `path`. Null if the member has chosen none. */
export async function chooseFolder(): Promise<ChosenFile[] | null> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (!CANCELLED.includes(error.code ?? '')) throw error;
  });
  return folder ? collect(folder, nameOf(folder), []) : null;
}
