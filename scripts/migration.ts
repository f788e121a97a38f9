// Writes the next release's generated migration: all that `supabase/schemas` declares and no earlier migration makes.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readSqlFiles } from '../apps/server/src/embedded/database/sql-files.ts';
import { projectRoot } from '../apps/server/src/embedded/project.ts';
import { differenceToDeclared } from './schema/difference.ts';
import { releases } from './schema/releases.ts';

const NOTICE = '-- Written by `npm run db:migration` from supabase/schemas.';
const LOSES_DATA = /^.*\bDROP (TABLE|COLUMN)\b.*$/gm;

const migrations = await readSqlFiles('migrations');
const name = `release_${releases.length + 1}`;
const endOfToday = `${new Date().toISOString().slice(0, 10).replaceAll('-', '')}235900`;
const file = migrations.find((migration) => migration.name === name)?.file ?? `${endOfToday}_${name}.sql`;

const difference = await differenceToDeclared(migrations.filter((migration) => migration.file < file));
const losses = difference.match(LOSES_DATA);
if (losses) {
  console.error(`This would lose data. Move it in a migration of your own that sorts before ${file}:`);
  console.error(losses.join('\n'));
  process.exit(1);
}
await writeFile(join(projectRoot, 'supabase/migrations', file), `${NOTICE}\n\n${difference}\n`);
await import('./database-types.ts');
