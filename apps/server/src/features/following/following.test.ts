import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { makeFriends } from '../../testing/friends.ts';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const follow = (follower, { id }) => follower.api('PUT /members/:id/follow', { params: { id } });
const stateOf = (reader, { id }) => reader.api('GET /members/:id/follow', { params: { id } });
const listOf = async (reader, side) =>
  (await reader.api('GET /follows', { query: { side } })).items.map(({ id }) => id);

async function publish(author) {
  server.clock.advance({ minutes: 1 });
  const id = await uploadPost(author);
  await server.runJobs();
  return id;
}

async function feedOf(reader, limit = 2, cursor = undefined) {
  const page = await reader.api('GET /feed', { query: { audience: 'following', limit, cursor } });
  const ids = page.items.map(({ id }) => id);
  return page.nextCursor ? [...ids, ...(await feedOf(reader, limit, page.nextCursor))] : ids;
}

test('the feed has all that the followed wrote and nothing else, in order across pages', async () => {
  const [reader, friend, ...followed] = await server.members(6);
  await makeFriends(reader, friend);
  for (const member of followed) await follow(reader, member);
  const expected = [];
  for (const author of [0, 1, 0, 0, 2, 3, 3, 1]) expected.unshift(await publish(followed[author]));
  await publish(friend);
  await publish(reader);
  const poll = { id: randomUUID() };
  server.clock.advance({ minutes: 1 });
  const body = { question: 'Wohin?', options: ['FRA', 'MUC'], closesAt: '2027-02-08T10:00:00Z' };
  await followed[0].api('PUT /polls/:id', { params: poll, body });

  for (const limit of [1, 2, 20]) expect(await feedOf(reader, limit)).toEqual([poll.id, ...expected]);
  for (const { id } of followed) await reader.api('DELETE /members/:id/follow', { params: { id } });
  expect(await feedOf(reader)).toEqual([]);
});

test('following is one-way and safe to repeat, and others learn only the count', async () => {
  const [fan, star, stranger] = await server.members(3);
  await follow(fan, star);
  await follow(fan, star);
  expect(await stateOf(fan, star)).toEqual({ followed: true, followerCount: 1 });
  expect(await stateOf(star, fan)).toEqual({ followed: false, followerCount: 0 });
  expect(await stateOf(stranger, star)).toEqual({ followed: false, followerCount: 1 });
  expect([await listOf(fan, 'following'), await listOf(star, 'followers')]).toEqual([[star.id], [fan.id]]);
  expect(await stranger.direct((db) => db.selectFrom('follows').selectAll().execute())).toEqual([]);
  await expect(follow(fan, fan)).rejects.toMatchObject({ code: 'invalid_input' });
  await expect(follow(server.signedOut, star)).rejects.toMatchObject({ code: 'unauthorized' });
});

test('even a mutual follow shows no position', async () => {
  const [fan, star, friend] = await server.members(3);
  await Promise.all([follow(fan, star), follow(star, fan), makeFriends(star, friend)]);
  await star.api('PUT /me/sharing', { body: { lat: 50.123457, lng: 8.6, minutes: 60 } });
  expect(JSON.stringify(await friend.api('GET /locations'))).toContain('50.123457');
  expect(JSON.stringify(await fan.api('GET /locations'))).not.toContain(star.id);
});

test('a block ends following both ways and refuses it from then on', async () => {
  const [fan, star] = await server.members(2);
  await Promise.all([follow(fan, star), follow(star, fan)]);
  await star.api('PUT /blocks/:id', { params: { id: fan.id } });
  await expect(follow(fan, star)).rejects.toMatchObject({ code: 'not_found' });
  await expect(
    fan.direct((db) => db.insertInto('follows').values({ followedId: star.id }).execute()),
  ).rejects.toThrow();
  await star.api('DELETE /blocks/:id', { params: { id: fan.id } });
  expect([await listOf(star, 'following'), await listOf(star, 'followers')]).toEqual([[], []]);
});
