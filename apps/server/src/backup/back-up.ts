import { existsSync, readdirSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Context } from '../core/context.ts';
import { UserError } from '../core/user-error.ts';
import { storage } from '../services/storage/index.ts';
import {
  copyDataFolderFiles,
  DUMP,
  forEachKey,
  MANIFEST,
  MEDIA,
  storedKeys,
  type Manifest,
} from './contents.ts';
import { runPostgresClient } from './postgres-client.ts';

async function copyMedia(context: Context, folder: string) {
  const media = context.use(storage);
  const files: Manifest['files'] = {};
  await forEachKey(await storedKeys(media), async (key) => {
    const file = join(folder, MEDIA, key);
    await mkdir(dirname(file), { recursive: true });
    try {
      await writeFile(file, await media.read(key), { flush: true });
      files[key] = (await stat(file)).size;
    } catch (error) {
      // A member may have deleted it since it was listed.
      if ((await media.size(key)) !== null) throw error;
    }
  });
  return files;
}

/** Works while the server runs. The folder appears only once it is complete. */
export async function backUp(context: Context, folder: string) {
  const { settings, clock } = context;
  if (existsSync(folder) && readdirSync(folder).length > 0) throw new UserError(`${folder} is not empty.`);
  await mkdir(dirname(folder), { recursive: true });
  const draft = await mkdtemp(`${folder}.unfinished-`);
  try {
    // The database first: every file that it names is stored by then.
    await runPostgresClient(
      'pg_dump',
      ['--format=custom', '--no-owner', `--file=${join(draft, DUMP)}`],
      settings.DATABASE_URL,
    );
    const manifest: Manifest = {
      kind: settings.DEMO ? 'demo' : 'community',
      madeAt: clock.now().toISOString(),
      files: await copyMedia(context, draft),
    };
    await copyDataFolderFiles(settings.DATA_DIR, draft);
    await writeFile(join(draft, MANIFEST), JSON.stringify(manifest), { flush: true });
    await rename(draft, folder);
    return manifest;
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
