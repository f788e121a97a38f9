import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { uploadAttachment } from '../../testing/media.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const moderator = await server.member({ role: 'mod' });
const refusal = (code) => expect.objectContaining({ code });

async function newCategory() {
  const id = randomUUID();
  await moderator.api('PUT /admin/forum/categories/:id', {
    params: { id },
    body: { nameDe: 'Test', nameEn: 'Test' },
  });
  return id;
}

async function start(author, thread = {}) {
  const params = { id: randomUUID() };
  const body = {
    title: 'Frage',
    body: '',
    ...thread,
    categoryId: thread.categoryId ?? (await newCategory()),
  };
  server.clock.advance({ seconds: 1 });
  await author.api('PUT /threads/:id', { params, body });
  return { ...params, params, body };
}

const reply = (author, thread, body, id = randomUUID()) =>
  author.api('PUT /replies/:id', { params: { id }, body: { threadId: thread.id, body } });
const titles = async (reader, query) =>
  (await reader.api('GET /threads', { query })).items.map(({ title }) => title);
const replies = async (reader, { params }) =>
  (await reader.api('GET /threads/:id/replies', { params })).items.map(({ body }) => body);

test('a new community has at least seven categories, which only moderators manage', async () => {
  const [member] = await server.members(1);
  const categories = await member.api('GET /forum/categories');
  expect(categories.length).toBeGreaterThanOrEqual(7);
  await member.direct((db) => db.deleteFrom('forumCategories').execute());

  const ids = categories.map(({ id }) => id).reverse();
  await moderator.api('PUT /admin/forum/category-order', { body: { ids } });
  expect((await member.api('GET /forum/categories')).map(({ id }) => id)).toEqual(ids);

  await start(member, { categoryId: ids[0] });
  const removal = moderator.api('DELETE /admin/forum/categories/:id', { params: { id: ids[0] } });
  await expect(removal).rejects.toEqual(refusal('category_in_use'));
});

test('two moderators who each swap a pair of categories do not undo each other', async () => {
  const order = async () => (await moderator.api('GET /forum/categories')).map(({ id }) => id);
  const [a, b, c, d, e, ...rest] = await order();
  await moderator.api('PUT /admin/forum/category-order', { body: { ids: [b, a] } });
  await moderator.api('PUT /admin/forum/category-order', { body: { ids: [e, d] } });
  expect(await order()).toEqual([b, a, c, e, d, ...rest]);
});

test('topics sort by new and by top, pinned first, and a member has one upvote', async () => {
  const [author, voter] = await server.members(2);
  const categoryId = await newCategory();
  const old = await start(author, { categoryId, title: 'old' });
  const liked = await start(author, { categoryId, title: 'liked' });
  await start(author, { categoryId, title: 'new' });
  const upvote = () => voter.api('PUT /threads/:id/upvote', { params: liked.params });
  await Promise.all([upvote(), upvote(), upvote()]);
  expect(await voter.api('GET /threads/:id', { params: liked.params })).toMatchObject({
    upvoteCount: 1,
    upvoted: true,
  });
  expect(await titles(voter, { categoryId })).toEqual(['new', 'liked', 'old']);

  await moderator.api('PUT /admin/threads/:id/pin', { params: old.params });
  const first = await voter.api('GET /threads', { query: { categoryId, sort: 'top', limit: 1 } });
  expect(first.items).toMatchObject([{ title: 'old' }]);
  expect(await titles(voter, { categoryId, sort: 'top', cursor: first.nextCursor })).toEqual([
    'liked',
    'new',
  ]);

  await voter.api('DELETE /threads/:id/upvote', { params: liked.params });
  expect(await author.api('GET /threads/:id', { params: liked.params })).toMatchObject({ upvoteCount: 0 });
});

test('search understands German endings, compounds and umlauts, also in replies', async () => {
  const [member] = await server.members(1);
  const categoryId = await newCategory();
  await start(member, {
    categoryId,
    title: 'Sonderlackierung am Flughafen München',
    body: 'D-ABYT, 100% sicher',
  });
  await reply(
    member,
    await start(member, { categoryId, title: 'Leiter' }),
    'Die Zäune an der Straße sind hoch',
  );

  const found = (q) => titles(member, { categoryId, q });
  for (const q of ['Lackierungen', 'die Flughäfen', 'muenchen', 'MUNCHEN lackierung', 'd-abyt', '%']) {
    expect(await found(q), q).toEqual(['Sonderlackierung am Flughafen München']);
  }
  expect(await found('zaun strasse')).toEqual(['Leiter']);
  expect(await found('München Zürich')).toEqual([]);
  expect(await found('_')).toEqual([]);
});

test('a reply is saved once, tells the others in the topic, and stops when the topic is locked', async () => {
  const [author, first, second] = await server.members(3);
  const thread = await start(author);
  const id = randomUUID();
  await reply(first, thread, 'Erste', id);
  await reply(first, thread, 'Erste', id);
  server.clock.advance({ seconds: 1 });
  await reply(second, thread, 'Zweite');
  expect(await replies(author, thread)).toEqual(['Erste', 'Zweite']);
  const told = async (member) => (await member.api('GET /notifications')).items.length;
  expect(await Promise.all([author, first, second].map(told))).toEqual([2, 1, 0]);

  await moderator.api('PUT /admin/threads/:id/lock', { params: thread.params });
  await expect(reply(first, thread, 'Dritte')).rejects.toEqual(refusal('thread_locked'));
  const direct = first.direct((db) =>
    db.insertInto('replies').values({ id: randomUUID(), threadId: thread.id, body: 'x' }).execute(),
  );
  await expect(direct).rejects.toThrow('row-level security');

  const categoryId = await newCategory();
  await moderator.api('PUT /admin/threads/:id/category', { params: thread.params, body: { categoryId } });
  expect((await first.api('GET /threads', { query: { categoryId } })).items).toMatchObject([
    { locked: true },
  ]);
  await moderator.api('DELETE /admin/threads/:id/lock', { params: thread.params });
  await reply(first, thread, 'Dritte');
});

test('strangers change nothing, and a block hides topics and replies both ways', async () => {
  const [author, stranger, blocked] = await server.members(3);
  const thread = await start(author, { imageId: await uploadAttachment(author, 'forum') });
  const id = randomUUID();
  await reply(author, thread, 'Meine', id);
  await expect(stranger.api('PUT /threads/:id', thread)).rejects.toEqual(refusal('forbidden'));
  await expect(reply(stranger, thread, 'Gekapert', id)).rejects.toEqual(refusal('not_found'));
  await stranger.api('DELETE /threads/:id', { params: thread.params });
  await expect(
    author.direct((db) => db.updateTable('threads').set({ pinned: true }).execute()),
  ).rejects.toThrow('permission denied');

  await author.api('PUT /blocks/:id', { params: { id: blocked.id } });
  expect(await replies(blocked, thread)).toEqual([]);
  await expect(reply(blocked, thread, 'Hallo')).rejects.toEqual(refusal('not_found'));
  expect(await stranger.api('GET /threads/:id', { params: thread.params })).toMatchObject({
    image: { kind: 'image' },
  });
});

test("deleting a topic keeps other members' replies, for as long as there are any", async () => {
  const [author, other] = await server.members(2);
  const [answered, alone] = [await start(author), await start(author)];
  const id = randomUUID();
  await reply(other, answered, 'Bleibt', id);
  for (const { params } of [answered, alone]) await author.api('DELETE /threads/:id', { params });

  expect(await other.api('GET /threads/:id', { params: answered.params })).toMatchObject({
    title: '',
    author: null,
  });
  expect(await replies(author, answered)).toEqual(['Bleibt']);

  await other.api('DELETE /replies/:id', { params: { id } });
  for (const { params } of [answered, alone]) {
    await expect(other.api('GET /threads/:id', { params })).rejects.toEqual(refusal('not_found'));
  }
});
