import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const WORLD = { south: -85, west: -180, north: 85, east: 180, zoom: 5 };
const OVER_FRA = { south: 49.9, west: 8.4, north: 50.2, east: 8.8, zoom: 12 };
const FENCE = { lat: 50.0401, lng: 8.5901 };

async function log(member, ...lines) {
  const entries = lines.map((line) => ({
    id: randomUUID(),
    registration: 'D-AIXA',
    day: '2027-01-03',
    ...line,
  }));
  await member.api('PUT /logbook/entries', { body: { entries } });
  return entries.map(({ id }) => id);
}

async function post(member, details) {
  server.clock.advance({ minutes: 1 });
  const id = await uploadPost(member, details);
  await server.runJobs();
  return id;
}

const pins = (member, query) => member.api('GET /archive/map', { query });

test('a photo taken at 23:30 on the 3rd is on the 3rd, in any zone, and liveries mark their day', async () => {
  const member = await server.member({ timeZone: 'Pacific/Auckland' });
  await post(member, { takenAt: '2027-01-03T23:30:00' });
  await log(
    member,
    { day: '2027-01-03' },
    { day: '2027-01-31', registration: 'OE-LBO' },
    { day: '2027-02-01' },
  );
  expect(await member.api('GET /archive/months/:month', { params: { month: '2027-01' } })).toEqual([
    { day: '2027-01-03', count: 2, photoUrl: expect.stringContaining('/thumb'), livery: false },
    { day: '2027-01-31', count: 1, photoUrl: null, livery: true },
  ]);
});

test('an airport is one counted circle from afar, and its entries are pins from near', async () => {
  const [member, stranger] = await Promise.all([server.member(), server.member()]);
  await log(
    member,
    { airport: 'FRA', location: FENCE },
    { airport: 'FRA' },
    { location: { lat: -33.9, lng: -70.8 } },
  );
  expect(await pins(member, WORLD)).toMatchObject([
    { kind: 'airport', airport: 'FRA', count: 2 },
    { kind: 'area', count: 1, lat: -33.9 },
  ]);
  expect(await pins(member, OVER_FRA)).toMatchObject([{ kind: 'entry', ...FENCE }, { kind: 'entry' }]);
  expect(await pins(member, { south: -34, west: -71, north: -33, east: -70, zoom: 18 })).toHaveLength(1);
  expect([await pins(stranger, WORLD), await pins(stranger, OVER_FRA)]).toEqual([[], []]);
});

test("an entry that has only a point at the fence counts in its airport's circle", async () => {
  const member = await server.member();
  await log(member, { airport: 'FRA' }, { location: FENCE });
  expect(await pins(member, WORLD)).toMatchObject([{ kind: 'airport', airport: 'FRA', count: 2 }]);
});

test('each of two hundred entries at one point is reachable', async () => {
  const member = await server.member();
  const ids = await log(member, ...Array(200).fill({ location: FENCE }));
  await log(member, { location: { lat: 50.1, lng: 8.7 } });
  const stack = (await pins(member, { ...OVER_FRA, zoom: 20 })).find(({ kind }) => kind === 'stack');
  expect(stack.count).toBe(200);

  const first = await member.api('GET /archive/entries', { query: { ...stack.entries, limit: 100 } });
  const second = await member.api('GET /archive/entries', {
    query: { ...stack.entries, limit: 100, cursor: first.nextCursor },
  });
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(ids.sort());
});

test('a location added by hand moves lines and posts alike, stays private, and leaves no trace when they go', async () => {
  const [member, other] = await Promise.all([server.member(), server.member()]);
  const [lineId] = await log(member, {});
  const postId = await post(member, {});
  const ids = [lineId, postId];
  await other.api('PUT /archive/location', { body: { ids, location: FENCE } });
  expect((await member.api('GET /archive/entries', { query: { unlocated: true } })).items).toHaveLength(2);

  await member.api('PUT /archive/location', { body: { ids, location: { lat: 10, lng: 10 } } });
  await member.api('PUT /archive/location', { body: { ids, location: FENCE } });
  expect(await pins(member, OVER_FRA)).toMatchObject([FENCE, FENCE]);
  expect(JSON.stringify(await other.api('GET /posts/:id', { params: { id: postId } }))).not.toContain(
    FENCE.lat,
  );

  await member.api('DELETE /logbook/entries/:id', { params: { id: lineId } });
  await member.api('DELETE /posts/:id', { params: { id: postId } });
  expect(await member.direct((db) => db.selectFrom('logCells').selectAll().execute())).toEqual([]);
});

test('the collection counts seen and photographed aircraft, and stays right when a post is deleted', async () => {
  await server.db
    .updateTable('liveries')
    .set({ startsOn: '2018-10-01' })
    .where('registration', '=', 'OE-LBO')
    .execute();
  const member = await server.member();
  const a320 = { type: 'A320', airport: 'VIE' };
  await log(
    member,
    { ...a320, registration: 'OE-LBO', day: '2019-05-01' },
    { ...a320, registration: 'OE-LBA' },
  );
  const id = await post(member, {
    registration: 'oelbo',
    aircraftType: 'A320',
    takenAt: '2018-04-02T10:00:00',
  });
  const groups = () => member.api('GET /collection/groups', { query: { by: 'type' } });
  expect(await groups()).toMatchObject([
    { code: 'A320', aircraft: 2, photographed: 1, firstDay: '2018-04-02' },
  ]);
  expect(
    (await member.api('GET /collection/aircraft', { query: { photographed: true } })).items,
  ).toMatchObject([{ registration: 'OE-LBO', entries: 2 }]);

  await member.api('DELETE /posts/:id', { params: { id } });
  expect(await groups()).toMatchObject([
    { aircraft: 2, photographed: 0, firstDay: '2019-05-01', photoUrl: null },
  ]);
  expect(await member.api('GET /collection/summary')).toEqual({
    liveries: 585,
    liveriesSeen: 1,
    byYear: [
      { label: '2027', count: 1 },
      { label: '2019', count: 1 },
    ],
    byAirport: [{ label: 'VIE', count: 2 }],
  });
});

test("the community's list has each aircraft once, and nothing of a blocked member", async () => {
  const [lena, blocked] = await Promise.all([server.member(), server.member()]);
  await post(lena, { registration: 'HB-JMA' });
  await post(lena, { registration: 'HB-JMB' });
  await post(blocked, { registration: 'HB-JMA' });
  await post(blocked, { registration: 'HB-JMC' });
  const listed = async () =>
    (await lena.api('GET /collection/community')).items.map(({ registration }) => registration);
  expect(await listed()).toEqual(['HB-JMC', 'HB-JMA', 'HB-JMB']);
  await lena.api('PUT /blocks/:id', { params: { id: blocked.id } });
  expect(await listed()).toEqual(['HB-JMB', 'HB-JMA']);
});
