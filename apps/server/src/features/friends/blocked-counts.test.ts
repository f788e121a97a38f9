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

test('a post counts the likes of those whom its reader can see', async () => {
  const params = { id: await uploadPost(author) };
  await server.runJobs();
  await blocked.api('PUT /posts/:id/like', { params });
  expect(await reader.api('PUT /posts/:id/like', { params })).toMatchObject({ likeCount: 1 });
  const countsOf = (member) => member.api('GET /posts/:id', { params });
  expect(await Promise.all([author, reader, blocked].map(countsOf))).toMatchObject([
    { likeCount: 2 },
    { likeCount: 1 },
    { likeCount: 1 },
  ]);
  expect((await reader.api('GET /feed')).items.find(({ id }) => id === params.id).post.likeCount).toBe(1);
});

test('a topic counts the upvotes of those whom its reader can see, and the top list pages without a gap', async () => {
  const { id: categoryId } = await server.db
    .insertInto('forumCategories')
    .values({ nameDe: 'Zaun', nameEn: 'Fence', position: 99 })
    .returning('id')
    .executeTakeFirst();
  for (const [title, voters] of Object.entries({ A: [author, blocked], B: [author], C: [blocked], D: [] })) {
    const params = { id: randomUUID() };
    await author.api('PUT /threads/:id', { params, body: { categoryId, title, body: '25L' } });
    for (const { api } of voters) await api('PUT /threads/:id/upvote', { params });
  }
  const listed = {};
  for (let cursor; cursor !== null;) {
    const page = await reader.api('GET /threads', { query: { categoryId, sort: 'top', limit: 1, cursor } });
    for (const { title, upvoteCount } of page.items) listed[title] = upvoteCount;
    cursor = page.nextCursor;
  }
  expect(listed).toEqual({ A: 1, B: 1, C: 0, D: 0 });
});

test("a block shows nobody's secret vote in a poll", async () => {
  const params = { id: randomUUID() };
  const body = { question: 'Wohin?', options: ['FRA', 'MUC'], closesAt: '2027-02-07T11:00:00Z' };
  await author.api('PUT /polls/:id', { params, body });
  await blocked.api('PUT /polls/:id/vote', { params, body: { option: 1 } });
  expect(await reader.api('GET /polls/:id', { params })).toMatchObject({ counts: [0, 1] });
});
