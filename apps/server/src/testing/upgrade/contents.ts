import { hash } from 'node:crypto';
import { glob, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import pg from 'pg';
import { sharePostgres } from '../../embedded/database/shared-postgres.ts';

export type Row = Record<string, unknown>;
/** Rows by table, with the stored files as the table `files`. */
export type Contents = Record<string, Row[]>;
/** Says where a release's rows belong now. It changes the contents in place. */
export type Move = (contents: Contents) => void;

const TABLES = `
  select format('%I.%I', schemaname, tablename) as name from pg_tables
  where schemaname in ('public', 'private') or (schemaname, tablename) = ('auth', 'users')`;

async function filesIn(folder: string) {
  const files = [];
  for await (const entry of glob(join(folder, '**'), { withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (entry.isFile())
      files.push({ key: relative(folder, path), sha256: hash('sha256', await readFile(path)) });
  }
  return files;
}

/** All that a community stores, read without migrating it. */
export async function contentsOf(dataDir: string) {
  const contents: Contents = { files: await filesIn(join(dataDir, 'community/media')) };
  const postgres = await sharePostgres(join(dataDir, 'community/postgres'));
  const client = new pg.Client(postgres.url);
  await client.connect();
  for (const { name } of (await client.query<{ name: string }>(TABLES)).rows) {
    const { rows } = await client.query<{ row: Row }>(`select to_jsonb(stored.*) as row from ${name} stored`);
    contents[name] = rows.map(({ row }) => row);
  }
  await client.end().finally(postgres.release);
  return contents;
}

/** For each table, the first earlier row that no later row holds whole. New columns and rows are no loss. */
export function losses(earlier: Contents, later: Contents) {
  return Object.entries(earlier).flatMap(([table, rows]) => {
    const columns = Object.keys(rows[0] ?? {});
    const valuesOf = (row: Row) =>
      JSON.stringify(columns.map((column) => (column in row ? [row[column]] : [])));
    const kept = new Set(later[table]?.map(valuesOf));
    const lost = rows.find((row) => !kept.has(valuesOf(row)));
    return lost
      ? [{ table, lost, columnsGone: columns.filter((column) => !(column in (later[table]?.[0] ?? {}))) }]
      : [];
  });
}
