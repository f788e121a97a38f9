import { afterAll, expect, test } from 'vitest';
import { makeFriends } from '../../testing/friends.ts';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const [lena, friend, stranger, blocked] = await Promise.all([1, 2, 3, 4].map(() => server.member()));
await makeFriends(lena, friend);
await lena.api('PUT /blocks/:id', { params: { id: blocked.id } });

/** Newest first. The posts of one round share their instant, so their ids decide. */
const posts = [];
for (let round = 0; round < 3; round++) {
  server.clock.advance({ minutes: 1 });
  const made = await Promise.all(
    [lena, friend, stranger, blocked].map(async (author) => ({ author, id: await uploadPost(author) })),
  );
  await server.runJobs();
  posts.unshift(...made.sort((one, other) => (one.id < other.id ? 1 : -1)));
}

async function walk(audience, limit, cursor) {
  const { items, nextCursor } = await lena.api('GET /feed', { query: { audience, limit, cursor } });
  return [...items.map(({ id }) => id), ...(nextCursor ? await walk(audience, limit, nextCursor) : [])];
}

const by = (...authors) => posts.filter(({ author }) => authors.includes(author)).map(({ id }) => id);

test.each([1, 2, 3, 20])('pages of %i hold each post once, newest first', async (limit) => {
  expect(await walk('everyone', limit)).toEqual(by(lena, friend, stranger));
  expect(await walk('friends', limit)).toEqual(by(lena, friend));
});

test('a made-up cursor and a signed-out caller are refused', async () => {
  for (const cursor of ['nonsense', '["soon","x"]']) {
    await expect(lena.api('GET /feed', { query: { cursor } })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  }
  await expect(server.signedOut.api('GET /feed')).rejects.toMatchObject({ code: 'unauthorized' });
});

test('the token of a deleted account opens no feed', async () => {
  const gone = await server.member();
  await server.db.deleteFrom('profiles').where('id', '=', gone.id).execute();
  await expect(gone.api('GET /feed')).rejects.toMatchObject({ code: 'unauthorized' });
});
