import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

async function albumWithPost() {
  const [author, other] = await server.members(2);
  const [params, postId] = [{ id: randomUUID() }, await uploadPost(author)];
  await uploadPost(author);
  await server.runJobs();
  await author.api('PUT /albums/:id', { params, body: { title: 'Nachtflüge' } });
  await author.api('PUT /albums/:id/posts/:postId', { params: { ...params, postId } });
  const postsFor = async (reader) =>
    (await reader.api('GET /posts', { query: { album: params.id } })).items.map(({ id }) => id);
  const albumsFor = (reader) => reader.api('GET /members/:id/albums', { params: { id: author.id } });
  return { author, other, params, postId, postsFor, albumsFor };
}

test('an album shows its posts to other members, and deleting it keeps them', async () => {
  const { author, other, params, postId, postsFor, albumsFor } = await albumWithPost();
  await author.api('PUT /albums/:id/posts/:postId', { params: { ...params, postId } });
  expect(await albumsFor(other)).toMatchObject([
    { title: 'Nachtflüge', postCount: 1, coverUrl: expect.any(String) },
  ]);
  expect(await postsFor(other)).toEqual([postId]);
  expect(await author.api('GET /posts/:id/albums', { params: { id: postId } })).toEqual([params.id]);
  await author.api('DELETE /albums/:id', { params });
  expect(await albumsFor(author)).toEqual([]);
  expect(await other.api('GET /posts/:id', { params: { id: postId } })).toMatchObject({ id: postId });
});

test('only its author changes an album, and only with their own posts', async () => {
  const { author, other, params, postId, postsFor } = await albumWithPost();
  const foreign = { ...params, postId: await uploadPost(other) };
  await server.runJobs();
  for (const attempt of [
    () => author.api('PUT /albums/:id/posts/:postId', { params: foreign }),
    () => other.api('PUT /albums/:id/posts/:postId', { params: foreign }),
    () => other.api('PUT /albums/:id', { params, body: { title: 'Meins' } }),
  ])
    await expect(attempt()).rejects.toMatchObject({ code: 'forbidden' });
  await other.api('DELETE /albums/:id/posts/:postId', { params: { ...params, postId } });
  await other.api('DELETE /albums/:id', { params });
  expect(await postsFor(author)).toEqual([postId]);
  await expect(server.signedOut.api('GET /albums/:id', { params })).rejects.toMatchObject({
    code: 'unauthorized',
  });
});

test('a hidden post leaves the count and the cover, and others get no empty album', async () => {
  const { author, other, postId, albumsFor } = await albumWithPost();
  await server.db.updateTable('posts').set({ moderation: 'hidden' }).where('id', '=', postId).execute();
  expect(await albumsFor(author)).toMatchObject([{ postCount: 0, coverUrl: null }]);
  expect(await albumsFor(other)).toEqual([]);
});

test('reports hide an album, and a block keeps it from the blocked', async () => {
  const { author, other, params, postsFor, albumsFor } = await albumWithPost();
  await author.api('PUT /blocks/:id', { params: { id: other.id } });
  expect([await albumsFor(other), await postsFor(other)]).toEqual([[], []]);

  const [reader, ...reporters] = await server.members(4);
  for (const reporter of reporters)
    await reporter.api('POST /reports', {
      body: { targetType: 'album', targetId: params.id, reason: 'spam' },
    });
  expect([await albumsFor(reader), await postsFor(reader)]).toEqual([[], []]);
});
