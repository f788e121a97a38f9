import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type pg from 'pg';
import { UserError } from '../../core/user-error.ts';
import { projectRoot } from '../project.ts';

export interface SqlFile {
  file: string;
  version: string;
  name: string;
  source: string;
}

/** The files of a folder in `supabase/`, in the order in which they run. */
export async function readSqlFiles(folder: 'migrations' | 'schemas'): Promise<SqlFile[]> {
  const path = join(projectRoot, 'supabase', folder);
  const files = (await readdir(path)).filter((file) => file.endsWith('.sql')).sort();
  return Promise.all(
    files.map(async (file) => {
      const [, version = '', name = ''] = /^(\d+)_(.*)\.sql$/.exec(file) ?? [];
      return { file, version, name, source: await readFile(join(path, file), 'utf8') };
    }),
  );
}

export async function runSqlFile(client: pg.Client, { file, source }: SqlFile) {
  await client.query(source).catch((error: pg.DatabaseError) => {
    const line = error.position ? `:${source.slice(0, Number(error.position)).split('\n').length}` : '';
    throw new UserError(`${file}${line}: ${error.message}`);
  });
}
