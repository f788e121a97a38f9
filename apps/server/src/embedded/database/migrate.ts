import pg from 'pg';
import { UserError } from '../../core/user-error.ts';
import { loadShippedData } from './shipped-data.ts';
import { readSqlFiles, runSqlFile, type SqlFile } from './sql-files.ts';
import { prepareStandIn } from './supabase-schema.ts';

// The Supabase CLI's own table, so that either can go on where the other stopped.
const HISTORY = `
  create schema if not exists supabase_migrations;
  create table if not exists supabase_migrations.schema_migrations (
    version text primary key, statements text[], name text
  )`;

/** The CLI stores a statement without its semicolon. */
const bare = (statement = '') => statement.trim().replace(/;$/, '');

async function pendingMigrations(client: pg.Client, migrations: SqlFile[]) {
  const { rows: applied } = await client.query<{ version: string; name: string; statements: string[] }>(
    'select * from supabase_migrations.schema_migrations order by version',
  );
  const changed = applied.find(({ version, statements }, index) => {
    const migration = migrations[index];
    // The CLI stores a file split into statements, which cannot be compared with its text.
    return (
      migration?.version !== version ||
      (statements.length === 1 && bare(statements[0]) !== bare(migration.source))
    );
  });
  if (changed) {
    throw new UserError(
      `This database was made by other migrations: they differ from "${changed.name}" on. Nothing was changed.`,
    );
  }
  return migrations.slice(applied.length);
}

/** Applies what is pending and then `finish`, all or nothing, and returns the migrations' names. */
export async function applyMigrations(
  databaseUrl: string,
  migrations: SqlFile[],
  finish?: (client: pg.Client) => Promise<void>,
) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`begin; select pg_advisory_xact_lock(hashtext('migrations')); ${HISTORY}`);
    const pending = await pendingMigrations(client, migrations);
    await prepareStandIn(client);
    for (const migration of pending) {
      const { version, name, source } = migration;
      await runSqlFile(client, migration);
      await client.query(
        'insert into supabase_migrations.schema_migrations (version, name, statements) values ($1, $2, $3)',
        [version, name, [source]],
      );
    }
    await finish?.(client);
    await client.query('commit');
    return pending.map(({ name }) => name);
  } finally {
    await client.end();
  }
}

/** Brings a database up to this release: its schema, and the reference data that it ships. */
export const migrate = async (databaseUrl: string) =>
  applyMigrations(databaseUrl, await readSqlFiles('migrations'), loadShippedData);
