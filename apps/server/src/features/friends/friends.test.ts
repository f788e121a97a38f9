import { afterAll, expect, test } from 'vitest';
import { makeFriends } from '../../testing/friends.ts';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const pair = () => Promise.all([server.member(), server.member()]);
const to = ({ id }) => ({ params: { id } });

test('a request becomes a friendship when the other accepts, and both hear of it', async () => {
  const [lena, jonas] = await pair();
  expect(await lena.api('PUT /friends/:id', to(jonas))).toEqual({ friendship: 'sent' });
  expect(await lena.api('PUT /friends/:id', to(jonas))).toEqual({ friendship: 'sent' });
  expect(await jonas.api('GET /friends')).toMatchObject([{ id: lena.id, friendship: 'received' }]);

  await server.takeBroadcasts();
  expect(await jonas.api('PUT /friends/:id', to(lena))).toEqual({ friendship: 'friends' });
  const told = (await server.takeBroadcasts()).filter(({ event }) => event === 'friends-changed');
  expect(told.map(({ topic }) => topic)).toEqual([`user:${lena.id}`, `user:${jonas.id}`]);
  expect((await jonas.api('GET /notifications')).items).toMatchObject([{ link: '/friends', read: true }]);

  await lena.api('DELETE /friends/:id', to(jonas));
  expect(await jonas.api('GET /friends')).toEqual([]);
});

test('two who ask each other at once are friends', async () => {
  const [lena, jonas] = await pair();
  await Promise.all([lena.api('PUT /friends/:id', to(jonas)), jonas.api('PUT /friends/:id', to(lena))]);
  expect(await lena.api('GET /friends')).toMatchObject([{ friendship: 'friends' }]);
});

test('nobody accepts their own request, and a stranger sees no friendship', async () => {
  const [lena, jonas] = await pair();
  await lena.api('PUT /friends/:id', to(jonas));
  await lena.direct((db) => db.updateTable('friendships').set({ accepted: true }).execute());
  expect(await lena.api('GET /friends')).toMatchObject([{ friendship: 'sent' }]);

  const stranger = await server.member();
  expect(await stranger.direct((db) => db.selectFrom('friendships').selectAll().execute())).toEqual([]);
  await expect(server.signedOut.api('GET /friends')).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a block ends the friendship and hides each from the other until it is lifted', async () => {
  const [lena, jonas] = await pair();
  await makeFriends(lena, jonas);
  await lena.api('PUT /blocks/:id', to(jonas));

  for (const [one, other] of [
    [lena, jonas],
    [jonas, lena],
  ]) {
    expect(await one.api('GET /friends')).toEqual([]);
    await expect(one.api('GET /members/:id', to(other))).rejects.toMatchObject({ code: 'not_found' });
    await expect(one.api('PUT /friends/:id', to(other))).rejects.toMatchObject({ code: 'not_found' });
  }
  expect(await lena.api('GET /blocks')).toMatchObject([{ id: jonas.id }]);
  expect(await jonas.api('GET /blocks')).toEqual([]);

  await jonas.api('DELETE /blocks/:id', to(jonas));
  expect(await lena.api('GET /blocks')).toHaveLength(1);
  await lena.api('DELETE /blocks/:id', to(jonas));
  expect(await jonas.api('GET /members/:id', to(lena))).toMatchObject({ id: lena.id });
});

test('search forgives case and accents, and takes % as text', async () => {
  const [lena, juerg] = await Promise.all([server.member(), server.member({ displayName: 'Jürg Zürcher' })]);
  expect(await lena.api('GET /members', { query: { q: 'zurch' } })).toMatchObject([
    { id: juerg.id, friendship: 'none' },
  ]);
  expect(await lena.api('GET /members', { query: { q: '%' } })).toEqual([]);
});

test('those who have posted are suggested, from the own airport first, and no friend or blocked member', async () => {
  const lena = await server.member({ homeAirport: 'FRA' });
  const [far, near, friend, blocked] = await Promise.all([
    server.member({ displayName: 'Anton', homeAirport: 'VIE' }),
    server.member({ displayName: 'Zoe', homeAirport: 'FRA' }),
    server.member(),
    server.member(),
  ]);
  for (const author of [lena, far, far, near, friend, blocked]) await uploadPost(author);
  await server.runJobs();
  await makeFriends(lena, friend);
  await blocked.api('PUT /blocks/:id', to(lena));
  expect(await lena.api('GET /friends/suggestions')).toMatchObject([{ id: near.id }, { id: far.id }]);
});

test.each([
  ['hidden', { moderation: 'hidden' }],
  ['suspended', { moderation: 'removed', suspendedAt: '2026-01-01' }],
  ['leaving', { deletionRequestedAt: '2026-01-01' }],
])('a %s member is not suggested', async (_, standing) => {
  const [lena, author] = await Promise.all([
    server.member({ homeAirport: 'HAM' }),
    server.member({ homeAirport: 'HAM' }),
  ]);
  await uploadPost(author);
  await server.runJobs();
  const suggested = async () => (await lena.api('GET /friends/suggestions')).map(({ id }) => id);
  expect(await suggested()).toContain(author.id);
  await server.db.updateTable('profiles').set(standing).where('id', '=', author.id).execute();
  expect(await suggested()).not.toContain(author.id);
});
