import { existsSync, readdirSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Context } from '../core/context.ts';
import type { Db } from '../core/database/connect.ts';
import { UserError } from '../core/user-error.ts';
import { storage } from '../services/storage/index.ts';
import { keepingFiles } from '../services/storage/removal.ts';
import { STORAGE_AREAS } from '../services/storage/storage.ts';
import { copyDataFolderFiles, DUMP, forEachKey, MANIFEST, MEDIA, type Manifest } from './contents.ts';
import { sharingWithEarlier } from './earlier.ts';
import { runPostgresClient } from './postgres-client.ts';

async function copyMedia(context: Context, draft: string) {
  const media = context.use(storage);
  const share = await sharingWithEarlier(context.db, draft);
  const versions: Record<string, string> = {};
  const files: Manifest['files'] = {};
  let copied = 0;

  async function keep(key: string, version: string) {
    const file = join(draft, MEDIA, key);
    await mkdir(dirname(file), { recursive: true });
    if (!(await share(key, version))) {
      await writeFile(file, await media.read(key), { flush: true });
      copied++;
    }
    files[key] = (await stat(file)).size;
    versions[key] = version;
  }

  for (const area of STORAGE_AREAS) {
    const stored = await media.versions(`${area}/`);
    await forEachKey([...stored.keys()], (key) =>
      keep(key, stored.get(key) as string).catch(async (error: unknown) => {
        // Its row went before the backup began, and its removal was under way.
        if ((await media.size(key)) !== null) throw error;
      }),
    );
  }
  return { files, versions, copied };
}

async function write(context: Context, draft: string) {
  const { settings, clock } = context;
  const madeAt = clock.now().toISOString();
  // The database first: every file that it names is stored by then.
  await runPostgresClient(
    'pg_dump',
    // Frames that wait to be read are never kept.
    ['--format=custom', '--no-owner', '--exclude-table-data=public.readings', `--file=${join(draft, DUMP)}`],
    settings.DATABASE_URL,
  );
  const { copied, ...media } = await copyMedia(context, draft);
  const manifest: Manifest = { kind: settings.DEMO ? 'demo' : 'community', madeAt, ...media };
  await copyDataFolderFiles(settings.DATA_DIR, draft);
  await writeFile(join(draft, MANIFEST), JSON.stringify(manifest), { flush: true });
  return { ...manifest, copied };
}

const recordBackup = (db: Db, folder: string, madeAt: string) =>
  db
    .insertInto('private.backups')
    .values({ folder, madeAt })
    .onConflict((known) => known.column('folder').doUpdateSet({ madeAt }))
    .execute();

/**
 * Works while the server runs. The folder appears only once it is complete, and is whole by itself, though it shares
 * unchanged files with the backup before.
 */
export async function backUp(context: Context, folder: string) {
  if (existsSync(folder) && readdirSync(folder).length > 0) throw new UserError(`${folder} is not empty.`);
  await mkdir(dirname(folder), { recursive: true });
  const draft = await mkdtemp(`${folder}.unfinished-`);
  try {
    const backup = await keepingFiles(context.db, () => write(context, draft));
    await rename(draft, folder);
    await recordBackup(context.db, folder, backup.madeAt);
    return backup;
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
