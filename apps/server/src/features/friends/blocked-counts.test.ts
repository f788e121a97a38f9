import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const [author, reader, blocked] = await server.members(3);
await reader.api('PUT /blocks/:id', { params: { id: blocked.id } });

async function bothWrite(key, body) {
  for (const { api } of [author, blocked]) await api(key, { params: { id: randomUUID() }, body });
}

test('a post counts the comments that its reader can see', async () => {
  const params = { id: await uploadPost(author) };
  await server.runJobs();
  await bothWrite('PUT /comments/:id', { postId: params.id, body: 'Schön' });
  expect(await author.api('GET /posts/:id', { params })).toMatchObject({ commentCount: 2 });
  expect(await reader.api('GET /posts/:id', { params })).toMatchObject({ commentCount: 1 });
  expect((await reader.api('GET /feed')).items).toMatchObject([{ post: { commentCount: 1 } }]);
});

test('a topic counts the replies that its reader can see', async () => {
  const { id: categoryId } = await server.db.selectFrom('forumCategories').select('id').executeTakeFirst();
  const params = { id: randomUUID() };
  await author.api('PUT /threads/:id', { params, body: { categoryId, title: 'Welches Tele?', body: '25L' } });
  await bothWrite('PUT /replies/:id', { threadId: params.id, body: '400 mm' });
  expect(await author.api('GET /threads/:id', { params })).toMatchObject({ replyCount: 2 });
  expect(await reader.api('GET /threads/:id', { params })).toMatchObject({ replyCount: 1 });
});
