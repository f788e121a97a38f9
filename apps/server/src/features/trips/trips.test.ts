import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { fakeTimetable, flight } from '../../testing/flights.ts';
import { makeFriends } from '../../testing/friends.ts';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer, type TestMember } from '../../testing/server.ts';
import { scanFlights } from '../sightings/jobs.ts';

const board = fakeTimetable();
const server = await startTestServer({ now: '2027-02-06T08:00:00Z', services: board.services });
afterAll(server.stop);
const [friend, stranger, blocked] = await Promise.all([1, 2, 3].map(() => server.member()));

let traveller: TestMember;
beforeEach(async () => {
  await server.db.deleteFrom('trips').execute();
  await server.db.deleteFrom('sightings').execute();
  traveller = await server.member();
  await makeFriends(traveller, friend);
  await traveller.api('PUT /blocks/:id', { params: { id: blocked.id } });
});

const TO_NEW_YORK = { flightNo: 'lh 0400', day: '2027-02-06', fromAirport: 'FRA', toAirport: 'JFK' };
const TAKE_OFF = flight('LH400', '2027-02-06T10:00:00Z', { direction: 'dep', registration: 'D-AIXA' });

const enter = (details = {}, id: string = randomUUID(), { api } = traveller) =>
  api('PUT /trips/:id', { params: { id }, body: { ...TO_NEW_YORK, ...details } });
const scan = (...flights) => (board.show(flights), scanFlights(server.context));
const seenBy = async ({ api }: TestMember) => (await api('GET /trips')).items;
const today = async () => (await stranger.api('GET /today')).highlights;
const notices = async () =>
  (await traveller.api('GET /notifications')).items
    .filter(({ category }) => category === 'trips')
    .map(({ link }) => link);

test('a flight can be entered twice without doubling, changed and deleted', async () => {
  const { id } = await enter();
  expect(await enter({}, id)).toMatchObject({
    flightNo: 'LH400',
    airlineName: 'Lufthansa',
    mine: true,
    nameShownTo: 'friends',
  });
  await expect(enter()).rejects.toMatchObject({ code: 'conflict' });
  await enter({ day: '2027-02-20' }, id);
  expect(await stranger.api('GET /trip-days', { query: { month: '2027-02' } })).toEqual([
    { day: '2027-02-20', count: 1 },
  ]);
  expect(await stranger.api('GET /trip-days', { query: { month: '2027-02', mine: true } })).toEqual([]);
  await traveller.api('DELETE /trips/:id', { params: { id } });
  expect(await seenBy(stranger)).toEqual([]);
});

test.each([
  [{ flightNo: 'Lufthansa' }, 'invalid_input'],
  [{ toAirport: 'FRA' }, 'invalid_input'],
  [{ toAirport: 'QQQ' }, 'invalid_input'],
  [{ day: '2027-02-04' }, 'trip_day'],
  [{ day: '2028-06-01' }, 'trip_day'],
])('%o is refused', async (details, code) => {
  await expect(enter(details)).rejects.toMatchObject({ code });
});

test.each([
  ['nobody', ['anonymous', 'anonymous', 'anonymous']],
  ['friends', ['named', 'anonymous', 'anonymous']],
  ['members', ['named', 'named', 'hidden']],
])(
  'with the name shown to %s, a friend, a stranger and a blocked member get %o',
  async (nameShownTo, expected) => {
    await enter({ nameShownTo });
    const views = await Promise.all([friend, stranger, blocked].map(seenBy));
    expect(views.map(([trip]) => (trip ? (trip.traveller ? 'named' : 'anonymous') : 'hidden'))).toEqual(
      expected,
    );
    expect(views.flat().map((trip) => trip.nameShownTo)).not.toContain(nameShownTo);
  },
);

test('the table gives nobody the traveller, and only they can change the flight', async () => {
  const { id } = await enter();
  const whose = (db) => db.selectFrom('trips').select('id').where('travellerId', '=', traveller.id).execute();
  await expect(stranger.direct(whose)).rejects.toThrow('denied');
  await expect(server.signedOut.api('GET /trips')).rejects.toMatchObject({ code: 'unauthorized' });
  await expect(enter({ toAirport: 'BOS' }, id, friend)).rejects.toMatchObject({ code: 'forbidden' });
  await stranger.api('DELETE /trips/:id', { params: { id } });
  expect(await seenBy(traveller)).toMatchObject([{ toAirport: 'JFK' }]);
});

test('the scan marks the flight in Today with its aircraft, and tells the traveller once', async () => {
  const { id } = await enter();
  await scan(TAKE_OFF, { ...TAKE_OFF, airport: 'MUC' }, { ...TAKE_OFF, scheduledAt: '2027-02-06T23:30:00Z' });
  await scan(TAKE_OFF);
  const [marked, ...others] = await today();
  expect(others).toEqual([]);
  expect(marked).toMatchObject({ airport: 'FRA', registration: 'D-AIXA', reasons: ['trip'] });
  expect((await friend.api('GET /trips', { query: { sighting: marked.id } })).items).toMatchObject([{ id }]);
  expect(await notices()).toEqual([`/trip/${id}`]);

  await enter({ flightNo: 'LH402' }, id);
  expect(await today()).toEqual([]);
});

test('a flight that is already on the board is found at once, also by a codeshare number', async () => {
  await scan(TAKE_OFF, { ...TAKE_OFF, flightNo: 'UA8841' });
  expect(await enter({ flightNo: 'UA8841' })).toMatchObject({
    movements: [{ direction: 'dep', registration: 'D-AIXA' }],
  });
});

test('an overnight flight belongs to the day on which it left', async () => {
  await scan(flight('LH401', '2027-02-06T04:30:00Z'));
  const home = { flightNo: 'LH401', fromAirport: 'JFK', toAirport: 'FRA' };
  expect((await enter({ ...home, day: '2027-02-05' })).movements).toHaveLength(1);
  expect((await enter({ ...home, day: '2027-02-06' })).movements).toHaveLength(0);
});

test('the traveller is told of a photo of their flight, and of no other', async () => {
  const { id } = await enter();
  await scan(TAKE_OFF);
  const photo = { registration: 'D-AIXA', airport: 'FRA', takenAt: '2027-02-06T11:12:00' };
  await uploadPost(stranger, { ...photo, takenAt: '2027-02-06T06:00:00' });
  await uploadPost(stranger, { ...photo, airport: 'MUC' });
  await uploadPost(stranger, { ...photo, registration: 'D-AIXB' });
  await uploadPost(blocked, photo);
  // Photos come late, even after the provider's row has expired.
  await server.db.deleteFrom('sightings').execute();
  const postId = await uploadPost(stranger, photo);
  await server.runJobs();
  expect((await notices()).filter((link) => link.startsWith('/post'))).toEqual([`/post/${postId}`]);
  expect((await traveller.api('GET /trips/:id', { params: { id } })).photos).toMatchObject([{ postId }]);
});

test('three reports take a flight off the calendar and out of Today', async () => {
  const { id } = await enter();
  await scan(TAKE_OFF);
  for (const { api } of [friend, stranger, await server.member()]) {
    await api('POST /reports', { body: { targetType: 'trip', targetId: id, reason: 'spam' } });
  }
  expect(await seenBy(stranger)).toEqual([]);
  expect(await today()).toEqual([]);
  expect(await seenBy(traveller)).toHaveLength(1);
});

test('an overnight flight is also listed and counted on the day it lands', async () => {
  const { id } = await enter({ flightNo: 'LH401', day: '2027-02-20', fromAirport: 'JFK', toAirport: 'FRA' });
  const landing = { tripId: id, direction: 'arr', airport: 'FRA', expectedAt: '2027-02-21T04:30:00Z' };
  await server.db.insertInto('tripMovements').values(landing).execute();
  const listedFrom = async (from) => (await stranger.api('GET /trips', { query: { from } })).items;
  expect([await listedFrom('2027-02-21'), await listedFrom('2027-02-22')]).toMatchObject([[{ id }], []]);
  expect(await stranger.api('GET /trip-days', { query: { month: '2027-02' } })).toEqual([
    { day: '2027-02-20', count: 1 },
    { day: '2027-02-21', count: 1 },
  ]);
});
