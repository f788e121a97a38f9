import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';
import { storage } from '../../services/storage/index.ts';
import { fillEveryFeature } from '../../testing/every-feature.ts';
import { download, statusOf } from '../../testing/media.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer({ settings: { DEMO: '1' } });
afterAll(server.stop);

async function exportOf(member) {
  await member.api('PUT /me/exports/:id', { params: { id: randomUUID() } });
  expect(await member.api('GET /me/export')).toEqual({ status: 'preparing' });
  await server.runJobs();
  const { url } = await member.api('GET /me/export');
  const files = unzipSync(await download(url));
  return { url, files, rows: (table) => JSON.parse(strFromU8(files[`data/${table}.json`])) };
}

/** Every table and stored file in which one of the texts occurs. */
async function tracesOf(texts) {
  const { rows: tables } = await sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema', 'supabase_migrations')`.execute(server.db);
  const traces = [];
  for (const { name } of tables) {
    const { rows } = await sql`
      select 1 from ${sql.raw(name)} as entry, unnest(${texts}::text[]) as wanted
      where strpos(entry::text, wanted) > 0 limit 1`.execute(server.db);
    if (rows.length > 0) traces.push(name);
  }
  const folder = server.context.settings.DATA_DIR;
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    const content = path + (entry.isFile() ? await readFile(path, 'latin1') : '');
    if (texts.some((text) => content.includes(text))) traces.push(path);
  }
  return traces;
}

async function purgeAfter(days) {
  server.clock.advance({ hours: days * 24 });
  await server.runScheduled('data-rights.purge');
}

test('a member who used every feature gets all of it in the export, and the purge leaves no trace', async () => {
  const member = await server.member({ displayName: 'Quirina Ozelot', role: 'admin' });
  const { words, photo, othersStillWork } = await fillEveryFeature(server, member);

  const { files, rows } = await exportOf(member);
  const tables = Object.keys(files).flatMap((name) => name.match(/^data\/(\w+)\.json$/)?.slice(1) ?? []);
  expect(tables.filter((table) => rows(table).length === 0)).toEqual([]);
  expect(rows('account')).toMatchObject([{ email: member.email }]);
  const exported = JSON.stringify(tables.map(rows));
  expect(words.filter((each) => !exported.includes(each))).toEqual([]);
  const originals = Object.entries(files).filter(([name]) => /^media\/.*\.jpg$/.test(name));
  expect(originals.some(([, content]) => photo.equals(content))).toBe(true);

  await server.member({ role: 'admin' });
  await member.api('PUT /me/deletion');
  await purgeAfter(14);
  await purgeAfter(1);
  expect(await tracesOf([member.id, member.displayName, member.email, ...words])).toEqual([]);
  await expect(member.api('GET /me')).rejects.toMatchObject({ code: 'unauthorized' });
  await othersStillWork();
});

test('an export holds nothing of other members, and its link and file expire', async () => {
  const [member, other] = await Promise.all([
    server.member(),
    server.member({ bio: 'Somebody else entirely' }),
  ]);
  await other.api('PUT /blocks/:id', { params: { id: member.id } });
  const { url, files } = await exportOf(member);
  expect(
    Object.values(files)
      .map((file) => strFromU8(file))
      .join(),
  ).not.toMatch(new RegExp(`${other.id}|Somebody else`));
  expect(await other.api('GET /me/export')).toEqual({ status: 'none' });

  server.clock.advance({ hours: 1 });
  expect(await statusOf(url)).toBe(403);
  server.clock.advance({ hours: 7 * 24 });
  await server.runScheduled('data-rights.expire-exports');
  expect(await member.api('GET /me/export')).toEqual({ status: 'none' });
  expect(await server.context.use(storage).list(`exports/${member.id}/`)).toEqual([]);
});

test('a deletion hides the member at once and can be withdrawn for 14 days, no longer', async () => {
  const [member, other] = await Promise.all([server.member(), server.member()]);
  const lookUp = () => other.api('GET /members/:id', { params: { id: member.id } });
  await member.api('PUT /me/deletion');
  await expect(lookUp()).rejects.toMatchObject({ code: 'not_found' });

  await purgeAfter(13.9);
  await member.api('DELETE /me/deletion');
  await purgeAfter(30);
  expect(await lookUp()).toMatchObject({ id: member.id });

  await member.api('PUT /me/deletion');
  server.clock.advance({ hours: 14 * 24 });
  await expect(member.api('DELETE /me/deletion')).rejects.toMatchObject({ code: 'too_late' });
});

test('an erasure that fails is tried again until it is done', async () => {
  const member = await server.member();
  await exportOf(member);
  await member.api('PUT /me/deletion');

  const remove = vi
    .spyOn(server.context.use(storage), 'remove')
    .mockRejectedValue(new Error('The store is down'));
  await expect(purgeAfter(14)).rejects.toThrow('The store is down');
  await expect(member.api('GET /me')).rejects.toMatchObject({ code: 'unauthorized' });
  remove.mockRestore();
  await purgeAfter(1);
  expect(await tracesOf([member.id])).toEqual([]);
});
