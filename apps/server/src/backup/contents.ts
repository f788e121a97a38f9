import { existsSync } from 'node:fs';
import { copyFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { UserError } from '../core/user-error.ts';
import { STORAGE_AREAS, type Storage } from '../services/storage/storage.ts';

export const DUMP = 'database.dump';
export const MANIFEST = 'backup.json';
export const MEDIA = 'media';

const manifest = z.object({
  kind: z.enum(['community', 'demo']),
  madeAt: z.string(),
  /** Bytes by storage key. */
  files: z.record(z.string(), z.number()),
  /** What the storage called each file's version. The first release wrote none. */
  versions: z.record(z.string(), z.string()).optional(),
});
export type Manifest = z.infer<typeof manifest>;

export async function readManifest(folder: string) {
  try {
    return manifest.parse(JSON.parse(await readFile(join(folder, MANIFEST), 'utf8')));
  } catch {
    throw new UserError(`${folder} is not a backup: it has no readable ${MANIFEST}.`);
  }
}

/** The secrets keep members signed in and push subscriptions valid. The receipt keeps a demo from being made anew. */
export async function copyDataFolderFiles(from: string, to: string) {
  for (const name of ['secrets.json', 'seeded']) {
    if (existsSync(join(from, name))) await copyFile(join(from, name), join(to, name));
  }
}

export async function storedKeys(storage: Storage) {
  return (await Promise.all(STORAGE_AREAS.map((area) => storage.list(`${area}/`)))).flat();
}

const FILES_AT_ONCE = 8;

export async function forEachKey(keys: string[], work: (key: string) => Promise<unknown>) {
  const remaining = keys.values();
  const lane = async () => {
    for (const key of remaining) await work(key);
  };
  await Promise.all(Array.from({ length: FILES_AT_ONCE }, lane));
}
