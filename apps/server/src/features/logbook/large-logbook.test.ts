import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';
import { longestStretchShare } from '../../testing/stalls.ts';

const server = await startTestServer({ settings: { DATABASE_POOL_SIZE: '2' } });
afterAll(server.stop);

/** Many share their time, so that an export's parts end in the midst of them. */
async function memberWithImport(lines, { note = '', located = false } = {}) {
  const [member, importId] = [await server.member(), randomUUID()];
  await sql`
    insert into log_entries (member_id, id, import_id, registration, day, note, lat, lng)
    select ${member.id}, gen_random_uuid(), ${importId}, 'N' || number, date '2020-01-01' + number % 7, ${note},
      case when ${located} then 47 + random() * 7 end, case when ${located} then 6 + random() * 9 end
    from generate_series(1, ${lines}::integer) as number
  `.execute(server.db);
  return { ...member, importId };
}

test('a long export holds every line once, and leaves turns to other requests', async () => {
  const lena = await memberWithImport(30_000);
  let text;
  const share = await longestStretchShare(async () => {
    text = await (await lena.api('GET /logbook/export')).text();
  });
  const [titles, ...lines] = text.trimEnd().split('\r\n');
  expect(titles).toMatch(/^registration,date,/);
  expect([lines.length, new Set(lines).size]).toEqual([30_000, 30_000]);
  const days = lines.map((line) => line.split(',')[1]);
  expect(days).toEqual(days.toSorted());
  expect(share).toBeLessThan(0.2);
});

test('an export is read as it is fetched, holds no connection meanwhile, and breaks off visibly', async () => {
  const lena = await memberWithImport(15_000, { note: 'x'.repeat(2000) });
  const unread = await Promise.all([1, 2, 3].map(() => lena.api('GET /logbook/export')));
  expect(await lena.api('GET /logbook/totals')).toMatchObject({ entries: 15_000 });

  const suspendedAt = server.clock.now().toISOString();
  await server.db.updateTable('profiles').set({ suspendedAt }).where('id', '=', lena.id).execute();
  for (const answer of unread) await expect(answer.text().then(() => 'whole')).rejects.toThrow();
});

test('undoing a large import finishes, also after small deletions, and leaves no trace on the map', async () => {
  const small = await memberWithImport(1, { located: true });
  for (let time = 0; time < 12; time++)
    await small.api('DELETE /logbook/imports/:id', { params: { id: small.importId } });
  const lena = await memberWithImport(20_000, { located: true });
  await lena.api('DELETE /logbook/imports/:id', { params: { id: lena.importId } });

  expect(await lena.api('GET /logbook/totals')).toMatchObject({ entries: 0, aircraft: 0 });
  expect(await server.db.selectFrom('logCells').select('x').limit(1).execute()).toEqual([]);
}, 60_000);
