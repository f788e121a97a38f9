import { createReadStream, statSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Context } from '../core/context.ts';
import { UserError } from '../core/user-error.ts';
import { storage } from '../services/storage/index.ts';
import { copyDataFolderFiles, DUMP, forEachKey, MEDIA, storedKeys, type Manifest } from './contents.ts';
import { runPostgresClient } from './postgres-client.ts';

const EMPTY_THE_DATABASE = `
  set client_min_messages = error;
  drop schema if exists public, private, auth, realtime, extensions, pgboss, supabase_migrations cascade;
  create schema public;
  grant usage on schema public to public`;

async function checkTarget({ db, settings }: Context, replace: boolean) {
  if (settings.SUPABASE_URL) throw new UserError("A hosted project is restored in Supabase's dashboard.");
  const { rows } = await sql<{ members: number; inUse: boolean }>`
    select count(*) as members,
      exists (select from pg_stat_activity where datname = current_database() and query like 'listen %') as in_use
    from public.profiles
  `.execute(db);
  const [{ members, inUse } = { members: 0, inUse: false }] = rows;
  if (inUse) throw new UserError('A server or worker is using this database. Stop it first.');
  if (members > 0 && !replace) {
    throw new UserError(
      `This community has members (${members}). Add --replace to overwrite it with the backup.`,
    );
  }
}

function checkMedia(folder: string, { files }: Manifest) {
  for (const [key, bytes] of Object.entries(files)) {
    if (statSync(join(folder, MEDIA, key), { throwIfNoEntry: false })?.size !== bytes) {
      throw new UserError(
        `The backup is damaged: ${key} is missing or has the wrong size. Nothing was changed.`,
      );
    }
  }
}

/** The database changes in one transaction, and no file is removed before that has succeeded. */
export async function restore(context: Context, folder: string, manifest: Manifest, replace: boolean) {
  const { DATA_DIR, DATABASE_URL } = context.settings;
  const media = context.use(storage);
  await checkTarget(context, replace);
  checkMedia(folder, manifest);

  const script = join(DATA_DIR, 'restore.sql');
  try {
    await runPostgresClient('pg_restore', ['--no-owner', `--file=${script}`, join(folder, DUMP)]);
    await forEachKey(Object.keys(manifest.files), (key) =>
      media.write(key, createReadStream(join(folder, MEDIA, key))),
    );
    const allOrNothing = ['--no-psqlrc', '--quiet', '--single-transaction', '--set=ON_ERROR_STOP=1'];
    await runPostgresClient(
      'psql',
      [...allOrNothing, '-c', EMPTY_THE_DATABASE, '-f', script, '-c', 'analyze'],
      DATABASE_URL,
    );
  } finally {
    await rm(script, { force: true });
  }
  await copyDataFolderFiles(folder, DATA_DIR);
  const leftovers = (await storedKeys(media)).filter((key) => !Object.hasOwn(manifest.files, key));
  await forEachKey(leftovers, (key) => media.remove(key));
}
