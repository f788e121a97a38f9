import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { differenceToDeclared } from '../../../../scripts/schema/difference.ts';
import { releasedMigrations } from '../../../../scripts/schema/releases.ts';
import { readSqlFiles } from '../embedded/database/sql-files.ts';

const migrations = await readSqlFiles('migrations');

test('the released migrations come first, unchanged', () => {
  const first = migrations.slice(0, releasedMigrations.size);
  expect(first.map(({ file, source }) => [file, hash('sha256', source)])).toEqual([...releasedMigrations]);
});

test('the migrations make the declared schema', async () => {
  expect(await differenceToDeclared(migrations), 'Run `npm run db:migration`.').toBe('');
});

test('a migration that strays from the declared schema is noticed', async () => {
  const source = `
    grant update (role) on public.profiles to authenticated;
    alter table public.polls disable row level security;
    update private.data_catalogue set member_rows = 'false' where table_name = 'public.posts'`;
  const difference = await differenceToDeclared([
    ...migrations,
    { file: 'stray', version: '3', name: 'stray', source },
  ]);
  expect(difference).toMatch(/REVOKE .*"role".*"profiles"/);
  expect(difference).toMatch(/"polls"\s+ENABLE ROW LEVEL SECURITY/);
  expect(difference).toContain('insert into private.data_catalogue');
});
