import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { uploadAttachment } from '../../testing/media.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const moderator = await server.member({ role: 'mod' });
const [category] = await moderator.api('GET /forum/categories');

async function topicBy(author) {
  const params = { id: randomUUID() };
  const body = { categoryId: category.id, title: 'Zaun an der 25L', body: 'Gibt es dort Löcher?' };
  await author.api('PUT /threads/:id', { params, body });
  const rewrite = (change) => author.api('PUT /threads/:id', { params, body: { ...body, ...change } });
  return { ...params, rewrite };
}
const report = (reporter, { id }, targetType = 'thread') =>
  reporter.api('POST /reports', { body: { targetType, targetId: id, reason: 'spam' } });
const caseOf = ({ id }) =>
  server.db.selectFrom('moderationCases').selectAll().where('targetId', '=', id).executeTakeFirstOrThrow();
const keep = async (item) =>
  moderator.api('PUT /admin/cases/:id/decision', {
    params: await caseOf(item),
    body: { decision: 'cleared', reason: 'Fine' },
  });
const QUEUED = { state: 'visible', waitingSince: expect.any(String) };

test('reports from accounts under a day old queue a case, and never count towards hiding', async () => {
  const topic = await topicBy(await server.member());
  const createdAt = server.clock.now().toISOString();
  for (let count = 0; count < 3; count++) await report(await server.member({ createdAt }), topic);
  expect(await caseOf(topic)).toMatchObject(QUEUED);
  server.clock.advance({ hours: 25 });
  await report(await server.member(), topic);
  expect(await caseOf(topic)).toMatchObject(QUEUED);
});

test.each([
  [['x+1@club.example', 'X+2@club.example', 'y@club.example'], 'visible'],
  [['a.b@gmail.com', 'ab+c@googlemail.com', 'z@club.example'], 'visible'],
  [['a.b@club.example', 'ab@club.example', 'ab@verein.example'], 'hidden'],
])('reports from %j leave an item %s', async (emails, state) => {
  const topic = await topicBy(await server.member());
  for (const email of emails) {
    const reporter = await server.member();
    await sql`update auth.users set email = ${email} where id = ${reporter.id}`.execute(server.db);
    await report(reporter, topic);
  }
  expect(await caseOf(topic)).toMatchObject({ state });
});

test("reports hide nothing of the staff's", async () => {
  const topic = await topicBy(moderator);
  for (const reporter of await server.members(3)) {
    await report(reporter, topic);
    await report(reporter, moderator, 'profile');
  }
  expect([await caseOf(topic), await caseOf(moderator)]).toMatchObject([QUEUED, QUEUED]);
});

test.each([
  ['text', async () => ({ body: 'Cheap watches' })],
  ['picture', async (author) => ({ imageId: await uploadAttachment(author, 'forum') })],
])('a kept item with a new %s starts afresh, also for those who reported it before', async (_, change) => {
  const [author, first, second, third] = await server.members(4);
  const topic = await topicBy(author);
  for (const reporter of [first, second]) await report(reporter, topic);
  await keep(topic);
  await topic.rewrite(await change(author));

  expect(await report(first, topic)).toEqual({ queued: true });
  await report(third, topic);
  expect(await caseOf(topic)).toMatchObject(QUEUED);
  await report(second, topic);
  expect(await caseOf(topic)).toMatchObject({ state: 'hidden' });
});

test('a repeat report of what was kept unchanged is told so', async () => {
  const [author, reporter] = await server.members(2);
  const topic = await topicBy(author);
  await report(reporter, topic);
  expect(await report(reporter, topic)).toEqual({ queued: true });
  await keep(topic);
  expect(await report(reporter, topic)).toEqual({ queued: false });
});

test('blocking a moderator hides nothing from them, but keeps their requests and messages away', async () => {
  const author = await server.member();
  const { id } = await topicBy(author);
  await author.api('PUT /blocks/:id', { params: moderator });
  expect(await moderator.api('GET /threads/:id', { params: { id } })).toMatchObject({ id });
  expect(await moderator.api('GET /members/:id', { params: author })).toMatchObject({ id: author.id });
  for (const key of ['PUT /friends/:id', 'PUT /members/:id/conversation'])
    await expect(moderator.api(key, { params: author })).rejects.toThrow();
});

test('the author of a locked topic cannot rewrite it', async () => {
  const author = await server.member();
  const topic = await topicBy(author);
  await moderator.api('PUT /admin/threads/:id/lock', { params: topic });
  await expect(topic.rewrite({ body: 'The last word' })).rejects.toMatchObject({ code: 'forbidden' });
  await author
    .direct((db) => db.updateTable('threads').set({ title: 'Past the API' }).execute())
    .catch(() => {});
  expect(await author.api('GET /threads/:id', { params: topic })).toMatchObject({ editedAt: null });
});
