import { link, mkdir, open, rm } from 'node:fs/promises';
import { dirname, posix } from 'node:path';
import { syncName } from './sync-name.ts';

/** Beside the file that it becomes, so that it goes with their folder. The dot keeps it out of lists and backups. */
export const partOf = (file: string, bytes: number) =>
  posix.join(posix.dirname(file), `.${posix.basename(file)}.${bytes}`);

export const bytesOfPart = (part: string) => Number(posix.extname(part).slice(1));

/** How many bytes have arrived. With the last of them, the file gets its name. */
export async function settlePart(file: string, bytes: number) {
  const path = partOf(file, bytes);
  await mkdir(dirname(path), { recursive: true });
  const part = await open(path, 'a');
  try {
    const { size } = await part.stat();
    if (size < bytes) return size;
    await part.sync();
    // A second caller finds the work done. Unlike a rename, a link never replaces a file that was checked.
    await link(path, file).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST' && error.code !== 'ENOENT') throw error;
    });
    await rm(path, { force: true });
    await syncName(file);
    return size;
  } finally {
    await part.close();
  }
}
