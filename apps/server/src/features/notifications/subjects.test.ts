import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { makeFriends } from '../../testing/friends.ts';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const to = ({ id }) => ({ params: { id } });
const inbox = async (member) => (await member.api('GET /notifications')).items;
const links = async (member) => (await inbox(member)).map(({ link }) => link);

async function likedPost() {
  const [author, fan] = await server.members(2);
  const post = { id: await uploadPost(author) };
  await server.runJobs();
  await fan.api('PUT /posts/:id/like', to(post));
  expect(await links(author)).toEqual([`/post/${post.id}`]);
  return { author, fan, post };
}

test("a like's notice goes with the post", async () => {
  const { author, post } = await likedPost();
  await author.api('DELETE /posts/:id', to(post));
  expect(await links(author)).toEqual([]);
});

test("a like's notice goes with the like", async () => {
  const { author, fan, post } = await likedPost();
  await fan.api('DELETE /posts/:id/like', to(post));
  expect(await links(author)).toEqual([]);
});

test("a withdrawn friend request takes its notice along, and nobody else's", async () => {
  const [lena, jonas, mara] = await server.members(3);
  for (const other of [jonas, mara]) await lena.api('PUT /friends/:id', to(other));
  await lena.api('DELETE /friends/:id', to(jonas));
  expect([await links(jonas), await links(mara)]).toEqual([[], ['/friends']]);
});

test('a second friendship is told like the first', async () => {
  const [lena, jonas] = await server.members(2);
  await makeFriends(lena, jonas);
  for (const member of [lena, jonas]) await member.api('POST /notifications/read', { body: {} });
  await jonas.api('DELETE /friends/:id', to(lena));
  await lena.api('PUT /friends/:id', to(jonas));
  expect(await inbox(jonas)).toMatchObject([{ link: '/friends', read: false }]);
  await jonas.api('PUT /friends/:id', to(lena));
  expect(await inbox(lena)).toMatchObject([{ link: `/member/${jonas.id}`, read: false }]);
});

test('asking and withdrawing rings at most once an hour', async () => {
  const [lena, jonas] = await server.members(2);
  const own = server.db.selectFrom('notifications').select('pushAt').where('userId', '=', jonas.id);
  async function rings() {
    await lena.api('PUT /friends/:id', to(jonas));
    const { pushAt } = await own.executeTakeFirstOrThrow();
    await server.db.updateTable('notifications').set({ pushAt: null }).execute();
    await lena.api('DELETE /friends/:id', to(jonas));
    return pushAt !== null;
  }
  expect([await rings(), await rings()]).toEqual([true, false]);
  server.clock.advance({ minutes: 61 });
  expect(await rings()).toBe(true);
});

test.each([
  ['/livery-proposals/:id', { registration: 'D-AXAA', name: 'Sonnenflug' }],
  ['/receivers/:id', { name: 'Dach', airport: 'FRA' }],
])("the staff's notice goes with %s", async (path, body) => {
  const [moderator, lena] = await Promise.all([server.member({ role: 'mod' }), server.member()]);
  const params = { id: randomUUID() };
  await lena.api(`PUT ${path}`, { params, body });
  expect(await inbox(moderator)).toHaveLength(1);
  await lena.api(`DELETE ${path}`, { params });
  expect(await inbox(moderator)).toEqual([]);
});

test("a chat's notice goes when its reader leaves", async () => {
  const [lena, stranger] = await server.members(2);
  const { conversationId } = await stranger.api('PUT /direct-messages/:id', {
    params: { id: randomUUID() },
    body: { recipientId: lena.id, body: 'Hallo' },
  });
  await lena.api('DELETE /conversations/:id/membership', to({ id: conversationId }));
  expect(await inbox(lena)).toEqual([]);
});

test('a rejected appeal is told as one', async () => {
  const [author, reporter] = await server.members(2);
  const judge = await server.member({ role: 'mod' });
  await reporter.api('POST /reports', {
    body: { targetType: 'profile', targetId: author.id, reason: 'spam' },
  });
  const [known] = (await judge.api('GET /admin/cases')).items;
  async function remove(reason) {
    server.clock.advance({ minutes: 1 });
    await judge.api('PUT /admin/cases/:id/decision', { ...to(known), body: { decision: 'removed', reason } });
    await server.runJobs();
  }
  await remove('Werbung');
  await author.api('PUT /me/cases/:id/appeal', { ...to(known), body: { appeal: 'Mein Verein' } });
  await remove('Trotzdem Werbung');
  expect(await inbox(author)).toMatchObject([
    { title: 'Dein Widerspruch wurde abgelehnt', body: 'Trotzdem Werbung' },
    { title: 'Ein Inhalt von dir wurde entfernt' },
  ]);
});
