import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { makeFriends } from '../../../testing/friends.ts';
import { startTestServer } from '../../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const HILL = { lat: 50.03, lng: 8.58 };
const FENCE = { lat: 50.04, lng: 8.6 };

const sent = async () =>
  (await server.takeBroadcasts())
    .filter(({ event }) => event.startsWith('location.'))
    .map(({ topic, event }) => `${event} to ${topic}`);
const seenBy = async (member) => (await member.api('GET /locations')).friends;
const readDirectly = (member) => member.direct((db) => db.selectFrom('liveLocations').selectAll().execute());

async function sharingPair(minutes = 480) {
  const [lena, jonas] = await Promise.all([server.member(), server.member()]);
  await makeFriends(lena, jonas);
  await lena.api('PUT /me/sharing', { body: { ...HILL, minutes } });
  await sent();
  return { lena, jonas };
}

test('a position reaches accepted friends alone, and replaces the last one', async () => {
  const { lena, jonas } = await sharingPair();
  const [asker, stranger] = await Promise.all([server.member(), server.member()]);
  await asker.api('PUT /friends/:id', { params: { id: lena.id } });

  await lena.api('PUT /me/location', { body: FENCE });
  expect(await sent()).toEqual([`location.moved to user:${jonas.id}`]);
  expect(await seenBy(jonas)).toMatchObject([{ ...FENCE, member: { id: lena.id } }]);
  expect(await readDirectly(lena)).toHaveLength(1);
  expect([await readDirectly(asker), await readDirectly(stranger)]).toEqual([[], []]);
  await expect(server.signedOut.api('GET /locations')).rejects.toMatchObject({ code: 'unauthorized' });
  await expect(readDirectly(server.signedOut)).rejects.toThrow('permission denied');
});

test.each([
  ['stopping', ({ lena }) => lena.api('DELETE /me/sharing')],
  ['unfriending', ({ lena, jonas }) => jonas.api('DELETE /friends/:id', { params: { id: lena.id } })],
  ['blocking', ({ lena, jonas }) => lena.api('PUT /blocks/:id', { params: { id: jonas.id } })],
  [
    'a deletion request',
    ({ lena }) =>
      server.db
        .updateTable('profiles')
        .set({ deletionRequestedAt: server.clock.now() })
        .where('id', '=', lena.id)
        .execute(),
  ],
])('%s removes the pin at once, and nothing follows', async (_, end) => {
  const { lena, jonas } = await sharingPair();
  await end({ lena, jonas });
  expect(await sent()).toEqual([`location.gone to user:${jonas.id}`]);

  await Promise.allSettled([lena.api('PUT /me/location', { body: FENCE })]);
  expect(await sent()).toEqual([]);
  expect(await readDirectly(jonas)).toEqual([]);
});

test('no position follows the withdrawal when both happen at once', async () => {
  for (let round = 0; round < 5; round++) {
    const { lena, jonas } = await sharingPair();
    const move = () => lena.api('PUT /me/location', { body: FENCE });
    await Promise.all([
      move(),
      jonas.api('DELETE /friends/:id', { params: { id: lena.id } }),
      move(),
      move(),
    ]);
    expect((await sent()).at(-1)).toBe(`location.gone to user:${jonas.id}`);
  }
});

test('an expired share is hidden before any job runs, then erased', async () => {
  const { lena, jonas } = await sharingPair(30);
  server.clock.advance({ minutes: 30 });
  expect(await seenBy(jonas)).toEqual([]);
  await expect(lena.api('PUT /me/location', { body: FENCE })).rejects.toMatchObject({ code: 'not_sharing' });

  await server.runJobs();
  expect(await sent()).toEqual([`location.gone to user:${jonas.id}`]);
  expect(await readDirectly(lena)).toEqual([]);
});

test('eight hours is the most, also for a client that goes around the API', async () => {
  const { lena } = await sharingPair();
  await expect(lena.api('PUT /me/sharing', { body: { ...HILL, minutes: 481 } })).rejects.toMatchObject({
    code: 'invalid_input',
  });
  const set = (values) => lena.direct((db) => db.updateTable('liveLocations').set(values).execute());
  await expect(set({ sharingUntil: '2030-01-01' })).rejects.toThrow('at_most_eight_hours');
  await expect(set({ sharingUntil: '2030-01-01', updatedAt: '2030-01-01' })).rejects.toThrow(
    'row-level security',
  );
});

test('a check-in shows to friends alone, for as long as it counts', async () => {
  const [lena, jonas, stranger] = await server.members(3);
  await makeFriends(lena, jonas);
  const params = { id: randomUUID() };
  await lena.api('PUT /spots/:id', {
    params,
    body: { name: 'Südhügel', position: { ...HILL, accuracy: 5 } },
  });
  await lena.api('PUT /spots/:id/check-in', { params });
  const checkInsFor = async (member) => (await member.api('GET /locations')).checkIns;
  expect(await checkInsFor(jonas)).toMatchObject([
    { member: { id: lena.id }, spotName: 'Südhügel', ...HILL },
  ]);
  expect([await checkInsFor(stranger), await checkInsFor(lena)]).toEqual([[], []]);

  for (const column of ['suspendedAt', 'deletionRequestedAt']) {
    const setTo = (value) =>
      server.db.updateTable('profiles').set(column, value).where('id', '=', lena.id).execute();
    await setTo('2026-01-01');
    expect(await checkInsFor(jonas)).toEqual([]);
    await setTo(null);
    await lena.api('PUT /spots/:id/check-in', { params });
  }
  await makeFriends(lena, stranger);
  await lena.api('PUT /blocks/:id', { params: { id: stranger.id } });
  expect(await checkInsFor(stranger)).toEqual([]);

  expect(await checkInsFor(jonas)).toHaveLength(1);
  server.clock.advance({ minutes: 61 });
  expect(await checkInsFor(jonas)).toEqual([]);
});

test('a pin goes ten minutes after the app last sent it, and comes back with the app', async () => {
  const { lena, jonas } = await sharingPair();
  server.clock.advance({ minutes: 9 });
  expect(await seenBy(jonas)).toHaveLength(1);
  server.clock.advance({ minutes: 1 });
  expect([await seenBy(jonas), await readDirectly(jonas)]).toEqual([[], []]);
  await lena.api('PUT /me/location', { body: FENCE });
  expect(await seenBy(jonas)).toMatchObject([FENCE]);
});
