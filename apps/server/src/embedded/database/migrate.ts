import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { UserError } from '../../core/user-error.ts';
import { projectRoot } from '../project.ts';
import { supabaseSchemaSql } from './supabase-schema.ts';

const MIGRATIONS = join(projectRoot, 'supabase/migrations');

// The Supabase CLI's own table, so that either can go on where the other stopped.
const HISTORY = `
  create schema if not exists supabase_migrations;
  create table if not exists supabase_migrations.schema_migrations (
    version text primary key, statements text[], name text
  )`;

async function readMigrations() {
  const files = (await readdir(MIGRATIONS)).filter((file) => file.endsWith('.sql')).sort();
  return Promise.all(
    files.map(async (file) => {
      const [, version = '', name = ''] = /^(\d+)_(.*)\.sql$/.exec(file) ?? [];
      return { file, version, name, source: await readFile(join(MIGRATIONS, file), 'utf8') };
    }),
  );
}

async function pendingMigrations(client: pg.Client) {
  const migrations = await readMigrations();
  const { rows: applied } = await client.query<{ version: string; name: string; statements: string[] }>(
    'select * from supabase_migrations.schema_migrations order by version',
  );
  const changed = applied.find(({ version, statements }, index) => {
    const migration = migrations[index];
    // The CLI stores a file split into statements, which cannot be compared with its text.
    return migration?.version !== version || (statements.length === 1 && statements[0] !== migration.source);
  });
  if (changed) {
    throw new UserError(
      `This database was made by other migrations: they differ from "${changed.name}" on. Nothing was changed.`,
    );
  }
  return migrations.slice(applied.length);
}

/** Applies what is pending, all or nothing, and returns the names. */
export async function migrate(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`begin; select pg_advisory_xact_lock(hashtext('migrations')); ${HISTORY}`);
    const pending = await pendingMigrations(client);
    const { rows } = await client.query("select 1 from pg_namespace where nspname = 'realtime'");
    if (rows.length === 0) await client.query(await supabaseSchemaSql());
    for (const { file, version, name, source } of pending) {
      await client.query(source).catch((error: pg.DatabaseError) => {
        const line = error.position ? `:${source.slice(0, Number(error.position)).split('\n').length}` : '';
        throw new UserError(`${file}${line}: ${error.message}`);
      });
      await client.query(
        'insert into supabase_migrations.schema_migrations (version, name, statements) values ($1, $2, $3)',
        [version, name, [source]],
      );
    }
    await client.query('commit');
    return pending.map(({ name }) => name);
  } finally {
    await client.end();
  }
}
