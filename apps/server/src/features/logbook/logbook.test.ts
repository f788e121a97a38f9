import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { importFile } from '../../testing/logbook.ts';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const line = (registration, more = {}) => ({ id: randomUUID(), registration, day: '2026-05-03', ...more });
const write = (member, ...entries) => member.api('PUT /logbook/entries', { body: { entries } });
const list = async (member, query = {}) => (await member.api('GET /logbook/entries', { query })).items;
const collection = (member) =>
  member.direct((db) => db.selectFrom('loggedAircraft').selectAll().orderBy('registrationKey').execute());

test('lines are written once, filled in from the aircraft, edited, found and deleted', async () => {
  const lena = await server.member();
  const jumbo = line('dabyn', { airport: 'ZRH', note: 'Gegenlicht' });
  await write(lena, jumbo, line('54+01', { day: '2019-10-13' }));
  await write(lena, jumbo, { ...jumbo, time: '23:30' });
  expect(await list(lena)).toMatchObject([
    { registration: 'D-ABYN', type: 'B748', airline: 'DLH', time: '23:30:00', livery: expect.any(String) },
    { registration: '54+01' },
  ]);
  for (const q of ['abyn', 'Zürich', '747', 'lufthansa', 'gegenl'])
    expect(await list(lena, { q })).toHaveLength(1);
  expect(await list(lena, { from: '2026-05-03', to: '2026-05-03' })).toHaveLength(1);

  await write(lena, { ...jumbo, registration: 'HB-JMJ' });
  expect(await collection(lena)).toMatchObject([{ registration: '54+01' }, { registration: 'HB-JMJ' }]);
  await lena.api('DELETE /logbook/entries/:id', { params: jumbo });
  expect(await lena.api('GET /logbook/totals')).toEqual({
    entries: 1,
    posts: 0,
    aircraft: 1,
    airports: 0,
    lastDay: (await list(lena))[0].day,
  });
});

test("nobody reads or changes another's logbook, not even an admin or with the same id", async () => {
  const [lena, admin] = await Promise.all([server.member(), server.member({ role: 'admin' })]);
  const own = line('D-ABYT');
  await write(lena, own);
  const { params } = await importFile(lena, 'reg,date\nOE-LBO,2020-01-01');
  for (const table of ['logEntries', 'loggedAircraft', 'logTotals', 'logImports']) {
    expect(await admin.direct((db) => db.selectFrom(table).selectAll().execute())).toEqual([]);
  }
  await write(admin, { ...own, registration: 'HB-JMJ' });
  await admin.api('DELETE /logbook/entries/:id', { params: own });
  await admin.api('DELETE /logbook/imports/:id', { params });
  expect(await list(lena)).toMatchObject([{ registration: 'D-ABYT' }, { registration: 'OE-LBO' }]);
  await expect(server.signedOut.api('GET /logbook/entries')).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a post is an entry for as long as it exists', async () => {
  const lena = await server.member();
  await write(lena, line('D-ABYT', { day: '2026-06-01' }));
  const id = await uploadPost(lena, { registration: 'D-ABYT', takenAt: '2026-05-03T23:30:00' });
  await server.runJobs();
  const params = { id };
  await lena.api('PATCH /posts/:id', {
    params,
    body: { location: { lat: 50, lng: 8.5, source: 'manual', shared: false } },
  });
  await lena.api('DELETE /logbook/entries/:id', { params });
  expect(await list(lena, { kind: 'post' })).toMatchObject([
    { postId: id, day: '2026-05-03', photoUrl: expect.any(String), location: { lat: 50, lng: 8.5 } },
  ]);
  expect(await collection(lena)).toMatchObject([{ entries: 2, posts: 1, firstDay: '2026-05-03' }]);

  await lena.api('DELETE /posts/:id', { params });
  expect(await collection(lena)).toMatchObject([
    { entries: 1, posts: 0, firstDay: '2026-06-01', photoId: null },
  ]);
});

test('the sums hold when one request both edits and adds', async () => {
  const lena = await server.member();
  const [first, second] = [line('D-ABYT', { airline: 'DLH' }), line('OE-LBO')];
  await write(lena, first, second);
  await write(
    lena,
    { ...second, registration: 'D-ABYT' },
    line('D-ABYT', { day: '2001-01-01', airline: 'CFG' }),
  );
  expect(await collection(lena)).toMatchObject([{ entries: 3, airline: 'DLH', firstDay: '2001-01-01' }]);
  await importFile(lena, 'reg,date,airline\nD-ABYT,2026-06-01,GEC');
  expect(await collection(lena)).toMatchObject([{ entries: 4, airline: 'GEC', lastDay: '2026-06-01' }]);
  expect(await lena.api('GET /logbook/totals')).toMatchObject({ entries: 4, aircraft: 1 });
});

test('parallel writes are all counted', async () => {
  const lena = await server.member();
  await Promise.all(Array.from({ length: 8 }, () => write(lena, line('D-ABYT'))));
  expect(await collection(lena)).toMatchObject([{ entries: 8 }]);
});

test('importing twice adds nothing, also after an edit, and undo takes back only the import', async () => {
  const lena = await server.member();
  await write(lena, line('HB-JMJ', { airport: 'ZRH' }));
  const file =
    'Datum;Kennung;Ort\n3.5.26;hbjmj;Zürich\n4.5.26;dabyt;FRA\n4.5.26;dabyt;FRA\n5.5.26;dabyt;Garten';
  const { params, added } = await importFile(lena, file);
  expect(added).toBe(3);
  const [latest] = await list(lena);
  await write(lena, { ...latest, note: 'Überflug' });
  expect((await importFile(lena, file)).added).toBe(0);
  expect((await lena.api('GET /logbook/imports')).items).toMatchObject([{ ...params, entries: 3 }]);

  await lena.api('DELETE /logbook/imports/:id', { params });
  expect(await collection(lena)).toMatchObject([{ registration: 'HB-JMJ' }]);
  expect((await lena.api('GET /logbook/imports')).items).toEqual([]);
});

test.each([
  ['overlaps', 'D-AIMA HB-JMJ'],
  ['lies within', 'D-AIMA'],
  ['contains', 'D-ABYT D-AIMA HB-JMJ'],
])('a newer import that %s an older one keeps its rows when that is undone', async (_, newer) => {
  const lena = await server.member();
  const fileOf = (marks) => ['reg,date', ...marks.split(' ').map((mark) => `${mark},2020-01-01`)].join('\n');
  const logged = async () => (await collection(lena)).map(({ registration }) => registration).join(' ');
  const [first, second] = [
    await importFile(lena, fileOf('D-ABYT D-AIMA')),
    await importFile(lena, fileOf(newer)),
  ];
  await lena.api('DELETE /logbook/imports/:id', first);
  expect(await logged()).toBe(newer);
  expect((await lena.api('GET /logbook/imports')).items).toMatchObject([
    { ...second.params, entries: newer.split(' ').length },
  ]);
  await lena.api('DELETE /logbook/imports/:id', second);
  expect(await logged()).toBe('');
});

test.each([',', ';'])('an export with "%s" reads back the same', async (separator) => {
  const [lena, jonas] = await Promise.all([server.member(), server.member()]);
  await write(
    lena,
    line('D-ABYN', {
      time: '14:05',
      airport: 'SXF',
      flightNo: 'LH401',
      note: '=SUM(A1); "Süd",\nbahn',
      location: { lat: -33.9, lng: 8.5 },
    }),
    line('54+01', {
      day: '1999-01-02',
      place: 'Garten',
      type: null,
      model: 'Zeppelin',
      airline: null,
      operator: 'Verein',
    }),
  );
  const file = await (await lena.api('GET /logbook/export', { query: { separator } })).text();
  expect(file).toContain(`"'=SUM`);
  expect((await importFile(lena, file)).added).toBe(0);
  await importFile(jonas, file);
  const content = async (member) => (await list(member)).map((entry) => ({ ...entry, id: null }));
  expect(await content(jonas)).toEqual(await content(lena));
});

test('deleting the account leaves nothing', async () => {
  const lena = await server.member();
  await write(lena, line('D-ABYT'));
  await uploadPost(lena, {
    registration: 'D-ABYT',
    location: { lat: 50, lng: 8.5, source: 'manual', shared: true },
  });
  await server.runJobs();
  const { db } = server.context;
  await db.deleteFrom('auth.users').where('id', '=', lena.id).execute();
  expect(await db.selectFrom('loggedAircraft').where('memberId', '=', lena.id).selectAll().execute()).toEqual(
    [],
  );
});
