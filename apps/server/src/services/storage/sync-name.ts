import { open } from 'node:fs/promises';
import { dirname } from 'node:path';

/** Makes a file's name outlast a power cut, as its bytes do. */
export async function syncName(file: string) {
  const folder = await open(dirname(file));
  await folder.sync().finally(() => folder.close());
}
