import { randomUUID } from 'node:crypto';
import { endpoints } from '@spotter/domain/api/catalog';
import { afterAll, describe, expect, test } from 'vitest';
import { makeFriends } from '../../testing/friends.ts';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);
const [owner, stranger] = [await server.member({ role: 'admin' }), await server.member()];
const fresh = () => ({ id: randomUUID() });

const postId = await uploadPost(owner);
await server.runJobs();
const [{ id: categoryId }] = await owner.api('GET /forum/categories');
const thread = fresh();
await owner.api('PUT /threads/:id', { params: thread, body: { categoryId, title: 'Frage', body: '' } });

const TOMORROW = '2027-02-07T10:00:00.000Z';
const LATER = '2027-02-07T14:00:00.000Z';
const point = { lat: 50.04, lng: 8.59 };

/** The table, a whole record in which no field has its default, and an edit. */
// prettier-ignore
const RECORDS = {
  '/admin/ads/:id': ['houseAds', { advertiser: 'A', title: 'T', body: 'B', link: '/map', imageId: null, active: false }, { title: 'Neu' }],
  '/admin/forum/categories/:id': ['forumCategories', { nameDe: 'Technik', nameEn: 'Gear' }, { nameEn: 'Kit' }],
  '/admin/streams/:id': ['streams', { title: 'T', startsAt: TOMORROW, videoId: 'abcdefghijk', state: 'ended' }, { title: 'Neu' }],
  '/albums/:id': ['albums', { title: 'T', description: 'D' }, { title: 'Neu' }],
  '/alerts/rules/:id': ['alertRules', { kind: 'airline', value: 'DLH', airports: ['FRA'], leadHours: 9, direction: 'arr', exclude: [{ kind: 'type', value: 'A320' }], newOnly: true }, { wakeMe: true }],
  '/comments/:id': ['comments', { postId, body: 'Schön' }, { body: 'Neu' }],
  '/events/:id': ['events', { title: 'T', description: 'D', location: 'L', point, startsAt: TOMORROW, endsAt: LATER }, { title: 'Neu' }],
  '/liveries/:id': ['liveries', { registration: 'D-AZZZ', name: 'N', kind: 'retro', airline: 'DLH', type: 'A320', startsOn: '2020-01-01' }, { name: 'Neu' }],
  '/logbook/entries/:id': ['logEntries', { registration: 'D-ABYT', day: '2026-10-09', time: '12:30', airport: 'FRA', type: 'A388', airline: null, place: 'P', note: 'N', location: point }, { flightNo: 'LH400' }],
  '/place-prices/:id': ['placePrices', { placeId: await addPlace(), label: 'Kaffee', cents: 250, currency: 'CHF' }, { cents: 300 }],
  '/polls/:id': ['polls', { question: 'Q', options: ['A', 'B'], closesAt: TOMORROW }, { question: 'Neu' }],
  '/receivers/:id': ['receivers', { name: 'Dach', airport: 'MUC' }, { name: 'Neu' }],
  '/replies/:id': ['replies', { threadId: thread.id, body: 'B' }, { body: 'Neu' }],
  '/spots/:id': ['spots', { name: 'N', description: 'D', runways: ['25L'], focalMin: 70, focalMax: 200, ladder: true, accessNotes: 'A', position: point }, { name: 'Neu' }],
  '/threads/:id': ['threads', { categoryId, title: 'T', body: 'B' }, { title: 'Neu' }],
  '/tips/:id': ['tips', { airport: 'FRA', direction: 'dep', expectedAt: TOMORROW, registration: '10+01', type: 'A359', airline: 'GAF', body: 'B', bodyPublic: true }, { body: 'Neu' }],
  '/trips/:id': ['trips', { flightNo: 'LH400', day: '2027-02-08', fromAirport: 'FRA', toAirport: 'JFK', nameShownTo: 'nobody' }, { toAirport: 'BOS' }],
};

async function addPlace() {
  const place = {
    ...fresh(),
    ...point,
    airport: 'FRA',
    source: 'osm',
    sourceId: '1',
    category: 'parking',
    name: 'Kiosk',
    updatedAt: LATER,
  };
  await server.db.insertInto('places').values(place).execute();
  return place.id;
}

async function create(path, body, member = owner) {
  const params = fresh();
  if (path.startsWith('/logbook'))
    await member.api('PUT /logbook/entries', { body: { entries: [{ ...params, ...body }] } });
  else await member.api(`PUT ${path}`, { params, body });
  return params;
}

test('each PATCH is tried here, apart from those that merge in their own way', () => {
  const untried = Object.keys(endpoints).filter(
    (key) => key.startsWith('PATCH') && !(key.slice(6) in RECORDS),
  );
  expect(untried.sort()).toEqual(
    ['/groups/:id', '/me', '/messages/:id', '/notifications/settings', '/posts/:id'].map(
      (path) => `PATCH ${path}`,
    ),
  );
});

describe.each(Object.entries(RECORDS))('PATCH %s', (path, [table, whole, edit]) => {
  async function rowOf({ id }) {
    const row = await server.db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
    const FOLLOWS_FROM_AN_EDIT = ['editedAt', 'revision', 'search', 'foldedText'];
    return (
      row && Object.fromEntries(Object.entries(row).filter(([name]) => !FOLLOWS_FROM_AN_EDIT.includes(name)))
    );
  }

  test('changes what it names for its owner alone, and brings nothing back', async () => {
    const params = await create(path, whole);
    const before = await rowOf(params);
    const patch = (member) => member.api(`PATCH ${path}`, { params, body: edit });
    await expect(patch(server.signedOut)).rejects.toMatchObject({ code: 'unauthorized' });
    await expect(patch(stranger)).rejects.toMatchObject({
      code: expect.stringMatching(/not_found|forbidden/),
    });
    await patch(owner);
    expect(await rowOf(params)).toEqual({ ...before, ...edit });

    await server.db.deleteFrom(table).where('id', '=', params.id).execute();
    await expect(patch(owner)).rejects.toMatchObject({ code: 'not_found' });
    expect(await rowOf(params)).toBeUndefined();
  });
});

test('the record is checked as a whole, and edits at the same moment both hold', async () => {
  const params = await create('/events/:id', RECORDS['/events/:id'][1]);
  const patch = (body) => owner.api('PATCH /events/:id', { params, body });
  await expect(patch({ startsAt: '2027-02-08T10:00:00Z' })).rejects.toMatchObject({
    code: 'invalid_input',
    fields: { endsAt: 'bad event end' },
  });
  await Promise.all([patch({ title: 'A' }), patch({ location: 'B' }), patch({ point: null }), patch({})]);
  expect(await owner.api('GET /events/:id', { params })).toMatchObject({
    title: 'A',
    location: 'B',
    point: null,
  });
});

test('adding a friend to a group leaves its name', async () => {
  await makeFriends(owner, stranger);
  const params = await create('/groups/:id', { title: 'Zaungäste', add: [] });
  await owner.api('PATCH /groups/:id', { params, body: { add: [stranger.id] } });
  expect(await stranger.api('GET /conversations/:id', { params })).toMatchObject({ title: 'Zaungäste' });
});

test('a log line that another device adds again keeps its note', async () => {
  const line = { registration: 'D-ABYT', day: '2026-10-09' };
  const params = await create('/logbook', { ...line, note: 'Gegenlicht' });
  await owner.api('POST /logbook/entries', { body: { entries: [{ ...params, ...line }] } });
  expect(await owner.api('GET /logbook/entries/:id', { params })).toMatchObject({ note: 'Gegenlicht' });
});

test("a corrected registration brings its aircraft's type, unless the member had named one", async () => {
  const line = { registration: 'D-ABYT', day: '2026-10-09' };
  await server.db.insertInto('aircraft').values({ registration: 'D-AZZY', type: 'A321' }).execute();
  const types = [];
  for (const given of [{}, { type: 'A388' }]) {
    const params = await create('/logbook', { ...line, ...given });
    await owner.api('PATCH /logbook/entries/:id', { params, body: { registration: 'D-AZZY' } });
    types.push((await owner.api('GET /logbook/entries/:id', { params })).type);
  }
  expect(types).toEqual(['A321', 'A388']);
});

test('a change id is made once for each member, and not used up by a refusal', async () => {
  const write = (member, body, changeId = 'first') =>
    member.api('PATCH /notifications/settings', { body }, { changeId });
  await expect(write(owner, { nightEnd: '22:00' })).rejects.toMatchObject({ code: 'invalid_input' });
  const twice = await Promise.allSettled([1, 2].map(() => write(owner, { nightEnd: '05:00' })));
  expect(twice.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await write(owner, { nightEnd: '06:00' }, 'second');
  await expect(write(owner, { nightEnd: '05:00' })).rejects.toMatchObject({ code: 'already_made' });
  expect(await owner.api('GET /notifications/settings')).toMatchObject({ nightEnd: '06:00' });
  await write(stranger, { nightEnd: '05:00' });
  await expect(write(owner, {}, 'x'.repeat(101))).rejects.toMatchObject({ code: 'invalid_input' });
});

test('a message to a member makes the conversation once, and not past a block', async () => {
  const [anna, ben] = await server.members(2);
  const send = () =>
    anna.api('PUT /direct-messages/:id', { params: fresh(), body: { recipientId: ben.id, body: 'Hallo' } });
  const { conversationId } = await send();
  expect((await ben.api('GET /conversations')).items).toMatchObject([
    { id: conversationId, isRequest: true },
  ]);
  await ben.api('PUT /blocks/:id', { params: { id: anna.id } });
  await expect(send()).rejects.toMatchObject({ code: 'not_found' });
});
