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
const groups = (member, by) => member.api('GET /collection/groups', { query: { by } });
const aircraft = async (member, query = {}) =>
  (await member.api('GET /collection/aircraft', { query })).items;

async function onToday(registration, more) {
  const id = randomUUID();
  const flight = { airport: 'FRA', direction: 'arr', scheduledAt: server.clock.now(), source: 'file' };
  await server.db
    .insertInto('sightings')
    .values({ id, ...flight, registration, registrationKey: registration.replace('-', ''), ...more })
    .execute();
  return id;
}

async function post(member, details) {
  const id = await uploadPost(member, details);
  await server.runJobs();
  return { id };
}

test('an aircraft that only Today knows is collected under its type and airline', async () => {
  const lena = await server.member();
  await onToday('D-AZZA', { typeIcao: 'A359', airlineIcao: 'DLH' });
  await onToday('D-AZZB', { typeFamily: 'Boeing 777', typeName: 'Boeing 777', airlineName: 'Air Nowhere' });
  const first = line('D-AZZA');
  await write(lena, first, line('D-AZZB'));
  expect(await groups(lena, 'type')).toMatchObject([{ words: 'Boeing 777' }, { code: 'A359' }]);
  expect(await groups(lena, 'airline')).toMatchObject([{ words: 'Air Nowhere' }, { code: 'DLH' }]);

  await lena.api('PATCH /logbook/entries/:id', { params: first, body: { registration: 'D-AZZZ' } });
  expect(await list(lena, { registration: 'D-AZZZ' })).toMatchObject([{ type: null, airline: null }]);
});

test("a file's own words name a group, however they are spelled", async () => {
  const lena = await server.member();
  await importFile(
    lena,
    `Reg;Datum;Typ;Airline
    HB-IGA;1.5.1980;Boeing 747;Swissair\nHB-IGB;1.5.1980;B747;SWISSAIR\nOE-LLR;1.5.1990;Dash 8;\nN1;1.5.1990;;`,
  );
  expect((await groups(lena, 'type')).map(({ words, aircraft }) => [words, aircraft])).toEqual([
    ['Boeing 747', 2],
    ['', 1],
    ['De Havilland Dash 8', 1],
  ]);
  expect(await groups(lena, 'airline')).toMatchObject([
    { words: '', aircraft: 2 },
    { words: expect.stringMatching(/swissair/i), aircraft: 2 },
  ]);
  expect(await aircraft(lena, { type: '', words: 'Boeing 747' })).toMatchObject([
    { registration: 'HB-IGA', operator: 'Swissair' },
    { registration: 'HB-IGB' },
  ]);
  expect(await aircraft(lena, { type: '', words: '' })).toMatchObject([{ registration: 'N1' }]);
});

test("an earlier bearer of a registration is not taken for today's", async () => {
  const lena = await server.member();
  const params = { id: await onToday('D-ABYN', { typeIcao: 'B748' }) };
  await importFile(lena, 'Reg;Datum;c/n\nD-ABYN;1.5.1985;21588\nD-ABYN;1.5.1986;');
  expect(await list(lena)).toMatchObject(Array(2).fill({ type: null, airline: null }));
  expect(await lena.api('GET /sightings/:id', { params })).toMatchObject({ newForMe: true });

  await write(lena, line('D-ABYN'));
  expect(await aircraft(lena)).toMatchObject([
    { type: 'B748', entries: 1 },
    { type: null, msn: '21588', entries: 2 },
  ]);
  expect(await lena.api('GET /sightings/:id', { params })).toMatchObject({ newForMe: false });
});

test('two c/n are two aircraft, and an entry with none joins the likelier', async () => {
  const lena = await server.member();
  await importFile(lena, 'Reg;Datum;MSN\nOE-LGG;1.5.1995;0123\nOE-LGG;1.5.1996;123/7\nOE-LGG;1.5.2010;4074');
  await importFile(lena, 'Reg;Datum\nOE-LGG;1.5.2012');
  expect((await aircraft(lena)).map(({ entries, firstDay }) => [entries, firstDay])).toEqual([
    [2, '1995-05-01'],
    [2, '2010-05-01'],
  ]);
  expect(await lena.api('GET /logbook/totals')).toMatchObject({ aircraft: 2 });

  const [later] = await list(lena, { q: '4074' });
  await lena.api('PATCH /logbook/entries/:id', { params: later, body: { msn: '' } });
  expect(await aircraft(lena)).toMatchObject([{ entries: 4 }]);
});

test("a file's other columns survive import, edit and export", async () => {
  const [lena, jonas] = await Promise.all([server.member(), server.member()]);
  await importFile(
    lena,
    'Reg;Datum;Unit;c/n;Livery\n54+01;1.5.2019;LTG 62;018;\n46+23;2.5.2019;TLG 51;;=Tiger',
  );
  const [tiger] = await list(lena, { q: 'tiger' });
  await lena.api('PATCH /logbook/entries/:id', { params: tiger, body: { note: 'Sonne' } });
  const file = await (await lena.api('GET /logbook/export')).text();
  expect(file).toContain(`longitude,c/n,Unit,Livery\r\n`);
  await importFile(jonas, file);
  expect(await list(jonas)).toMatchObject([
    {
      note: 'Sonne',
      extras: [
        { title: 'Unit', value: 'TLG 51' },
        { title: 'Livery', value: '=Tiger' },
      ],
    },
    { msn: '018', extras: [{ title: 'Unit', value: 'LTG 62' }] },
  ]);
});

test('the list sorts by any column, page by page, with blanks last', async () => {
  const lena = await server.member();
  await write(
    lena,
    line('N1', { msn: '90', airline: 'SWR' }),
    line('N2', { airline: 'DLH' }),
    line('N3', { msn: '100', airline: null, operator: 'Pan Am' }),
  );
  async function sorted(query, cursor) {
    const page = await lena.api('GET /logbook/entries', { query: { ...query, cursor, limit: 1 } });
    return page.items[0].registration + (page.nextCursor ? await sorted(query, page.nextCursor) : '');
  }
  expect(await sorted({ sort: 'msn', order: 'asc' })).toBe('N1N3N2');
  expect(await sorted({ sort: 'msn', order: 'desc' })).toBe('N3N1N2');
  expect(await sorted({ sort: 'airline', order: 'asc' })).toBe('N2N3N1');
});

test('nothing was seen in 2072', async () => {
  const lena = await server.member();
  const [known, day, takenAt] = [line('N1'), '2072-05-03', '2072-05-03T10:00:00'];
  await write(lena, known);
  const params = await post(lena, {});
  const entries = [line('N1', { day })];
  for (const attempt of [
    () => write(lena, ...entries),
    () => lena.api('POST /logbook/entries', { body: { entries } }),
    () => lena.api('POST /logbook/imports/:id/entries', { params, body: { fileName: 'a', entries } }),
    () => lena.api('PATCH /logbook/entries/:id', { params: known, body: { day } }),
    () => lena.api('PATCH /posts/:id', { params, body: { takenAt } }),
    () => uploadPost(lena, { takenAt }),
  ])
    await expect(attempt()).rejects.toMatchObject({ code: 'future_day' });
});

test("a post's type and airline go with its registration", async () => {
  const lena = await server.member();
  const params = await post(lena, { registration: 'D-ABYN' });
  const edit = (body) => lena.api('PATCH /posts/:id', { params, body });
  expect(await edit({ registration: 'D-EZZZ' })).toMatchObject({ aircraftType: null, airline: null });
  await edit({ aircraftType: 'C172' });
  expect(await edit({ registration: 'dezzz' })).toMatchObject({ aircraftType: 'C172' });
  expect(await edit({ registration: 'D-ABYN', airline: 'CFG' })).toMatchObject({
    aircraftType: 'B748',
    airline: 'CFG',
  });
});

test('a search finds what only posts, Today or the own logbook name, and a plus that became a space', async () => {
  const [lena, jonas] = await Promise.all([server.member(), server.member()]);
  await post(lena, { registration: 'D-AZMB' });
  await post(lena, { registration: '54+99' });
  await onToday('HB-ZZQ', {});
  await write(lena, line('OE-ZZY'));
  const found = async (member, q) =>
    (await member.api('GET /aircraft', { query: { q } })).map(({ registration }) => registration);
  for (const q of ['dazmb', 'azmb', 'd-azm']) expect(await found(jonas, q)).toEqual(['D-AZMB']);
  expect(await found(jonas, 'zzq')).toEqual(['HB-ZZQ']);
  expect([await found(lena, 'zzy'), await found(jonas, 'zzy')]).toEqual([['OE-ZZY'], []]);
  expect((await jonas.api('GET /posts', { query: { registration: '54 99' } })).items).toHaveLength(1);
  expect(await list(lena, { q: '54 99' })).toHaveLength(1);
});

test('a field with only an ICAO code works in posts, the logbook and the map', async () => {
  const lena = await server.member();
  const { id } = await post(lena, { airport: 'ETNN', registration: '31+01' });
  await write(lena, line('30+68', { airport: 'ETNN' }));
  await importFile(lena, 'Reg;Datum;Ort\n30+69;1.5.2019;etnn');
  expect((await lena.api('GET /posts', { query: { airport: 'ETNN' } })).items).toMatchObject([{ id }]);
  for (const query of [{ airport: 'ETNN' }, { q: 'etnn' }]) expect(await list(lena, query)).toHaveLength(3);
  expect(await (await lena.api('GET /logbook/export')).text()).toContain('30+69,2019-05-01,,ETNN');
  const pins = (zoom) =>
    lena.api('GET /archive/map', { query: { south: 50.7, west: 6.5, north: 51, east: 6.8, zoom } });
  expect(await pins(5)).toMatchObject([{ kind: 'airport', airport: 'ETNN', count: 3 }]);
  expect(await pins(14)).toMatchObject(Array(3).fill({ kind: 'entry', lat: expect.closeTo(50.83, 1) }));
});
