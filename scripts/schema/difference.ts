import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { applyMigrations } from '../../apps/server/src/embedded/database/migrate.ts';
import { startThrowawayPostgres } from '../../apps/server/src/embedded/database/postgres.ts';
import { readSqlFiles, type SqlFile } from '../../apps/server/src/embedded/database/sql-files.ts';
import { projectRoot } from '../../apps/server/src/embedded/project.ts';
import { copyDatabase } from '../../apps/server/src/testing/database-copy.ts';

/** The `declare_…` procedures write these tables' rows, so they are part of the schema. */
const DECLARATIONS = ['private.data_catalogue', 'private.reportables'];

async function structureDifference(from: string, to: string) {
  const { stdout } = await promisify(execFile)(
    join(projectRoot, 'node_modules/.bin/supabase'),
    ['db', 'diff', `--from=${from}?sslmode=disable`, `--to=${to}?sslmode=disable`, '--strict-coverage'],
    { cwd: projectRoot, env: { ...process.env, DO_NOT_TRACK: '1' }, maxBuffer: 2 ** 26 },
  );
  return stdout.trim();
}

async function rowsOf(url: string, table: string) {
  const client = new pg.Client(url);
  await client.connect();
  const { rows } = await client
    .query<Record<string, string | null>>(`table ${table} order by 1`)
    .finally(() => client.end());
  return rows;
}

async function declarationsDifference(from: string, to: string, table: string) {
  const [present, wanted] = await Promise.all([rowsOf(from, table), rowsOf(to, table)]);
  if (JSON.stringify(present) === JSON.stringify(wanted)) return '';
  const values = wanted.map((row) =>
    Object.values(row).map((value) => (value === null ? 'null' : pg.escapeLiteral(value))),
  );
  const columns = Object.keys(wanted[0] ?? {});
  const [key] = columns;
  return `delete from ${table} where ${key} not in (${values.map(([first]) => first).join(', ')});

insert into ${table} (${columns.join(', ')}) values
${values.map((row) => `  (${row.join(', ')})`).join(',\n')}
on conflict (${key}) do update set ${columns.map((column) => `${column} = excluded.${column}`).join(', ')};`;
}

/** The SQL that turns a database made by `migrations` into the one that `supabase/schemas` declares. */
export async function differenceToDeclared(migrations: SqlFile[]) {
  const postgres = await startThrowawayPostgres();
  try {
    const migrated = (await copyDatabase(postgres.url)).url;
    const declared = (await copyDatabase(postgres.url)).url;
    await applyMigrations(migrated, migrations);
    await applyMigrations(declared, await readSqlFiles('schemas'));
    const parts = await Promise.all([
      structureDifference(migrated, declared),
      ...DECLARATIONS.map((table) => declarationsDifference(migrated, declared, table)),
    ]);
    return parts.filter(Boolean).join('\n\n');
  } finally {
    await postgres.stop();
  }
}
