import { randomUUID } from 'node:crypto';
import { LOUNGE_ID } from '@spotter/domain/chat/limits';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { makeFriends } from '../../testing/friends.ts';
import { uploadAttachment } from '../../testing/media.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const direct = (member, { id }) => member.api('PUT /members/:id/conversation', { params: { id } });
const send = (member, { id: conversationId }, body, { id = randomUUID(), ...more } = {}) =>
  member.api('PUT /messages/:id', { params: { id }, body: { conversationId, body, ...more } });
const history = async (member, params) =>
  (await member.api('GET /conversations/:id/messages', { params, query: { limit: 100 } })).items
    .map(({ body }) => body)
    .reverse();
const listOf = async (member) => (await member.api('GET /conversations')).items;
const reached = async (name) =>
  (await server.takeBroadcasts()).filter(({ event }) => event === name).map(({ topic }) => topic);

async function group(founder, ...friends) {
  for (const friend of friends) await makeFriends(founder, friend);
  const params = { id: randomUUID() };
  await founder.api('PUT /groups/:id', {
    params,
    body: { title: 'Zaunteam', add: friends.map(({ id }) => id) },
  });
  return params;
}

test("a stranger's first message is a request, and the next waits for the answer", async () => {
  const [stranger, lena] = await server.members(2);
  const params = await direct(stranger, lena);
  expect(await listOf(lena)).toEqual([]);
  const id = randomUUID();
  await send(stranger, params, 'Hallo', { id });
  await send(stranger, params, 'Hallo', { id });
  await expect(send(stranger, params, 'Hallo?')).rejects.toMatchObject({ code: 'request_pending' });
  expect(await listOf(lena)).toMatchObject([{ isRequest: true, unread: 1, peer: { id: stranger.id } }]);

  await lena.api('PUT /conversations/:id/membership', { params });
  await send(stranger, params, 'Danke');
  expect(await history(lena, params)).toEqual(['Hallo', 'Danke']);
  expect(await direct(lena, stranger)).toEqual(params);
});

test('a declined request stays shut, and leaving puts the history away', async () => {
  const [stranger, lena, friend] = await server.members(3);
  const asked = await direct(stranger, lena);
  await send(stranger, asked, 'Hallo');
  await lena.api('DELETE /conversations/:id/membership', { params: asked });
  await expect(send(stranger, asked, 'Hallo?')).rejects.toMatchObject({ code: 'request_pending' });

  await makeFriends(lena, friend);
  const params = await direct(friend, lena);
  await send(friend, params, 'Alt');
  await lena.api('DELETE /conversations/:id/membership', { params });
  expect(await listOf(lena)).toEqual([]);
  await send(friend, params, 'Neu');
  expect(await history(lena, params)).toEqual(['Neu']);
});

test('parallel messages and their repeats are numbered without holes and delivered in that order', async () => {
  const [lena, jonas] = await server.members(2);
  const params = await group(lena, jonas);
  await server.takeBroadcasts();
  const sends = Array.from({ length: 20 }, (_, index) => [
    index % 2 ? lena : jonas,
    params,
    `${index}`,
    { id: randomUUID() },
  ]);
  await Promise.all([...sends, ...sends].map((message) => send(...message)));

  const delivered = (await server.takeBroadcasts()).filter(
    ({ event, topic }) => event === 'message-added' && topic === `user:${lena.id}`,
  );
  expect(delivered.map(({ payload }) => payload.seq)).toEqual(sends.map((_, index) => index + 1));
  expect(await history(lena, params)).toEqual(delivered.map(({ payload }) => payload.body));
});

test('unread counts follow reading, and a muted conversation sends no notice', async () => {
  const [lena, jonas, mara] = await server.members(3);
  const params = await group(lena, jonas, mara);
  await mara.api('PUT /conversations/:id/mute', { params });
  const first = await send(lena, params, 'Eins');
  await send(lena, params, 'Zwei');
  const chatNotices = async (member) =>
    (await member.api('GET /notifications')).items.filter(({ category }) => category === 'chat');
  expect([(await chatNotices(jonas)).length, (await chatNotices(mara)).length]).toEqual([1, 0]);
  expect([await jonas.api('GET /conversations/unread'), await mara.api('GET /conversations/unread')]).toEqual(
    [{ count: 1 }, { count: 0 }],
  );

  await jonas.api('PUT /conversations/:id/read', { params, body: { seq: first.seq } });
  expect(await listOf(jonas)).toMatchObject([
    { unread: 1, latest: { body: 'Zwei', authorName: lena.displayName } },
  ]);
});

test('outsiders, leavers and blocked members get neither messages nor media', async () => {
  const [lena, leaver, blocked, outsider] = await server.members(4);
  const params = await group(lena, leaver, blocked);
  await leaver.api('DELETE /conversations/:id/membership', { params });
  await blocked.api('PUT /blocks/:id', { params: { id: lena.id } });
  await server.takeBroadcasts();

  const attachmentId = await uploadAttachment(lena, 'chat');
  const { id } = await send(lena, params, 'Nur für uns', { attachmentId });
  await lena.api('POST /conversations/:id/typing', { params });
  const heard = (await server.takeBroadcasts()).filter(({ event }) => /^(message|typing)/.test(event));
  expect(heard.map(({ topic }) => topic)).toEqual([`user:${lena.id}`]);
  for (const member of [leaver, blocked, outsider]) {
    expect(await history(member, params)).toEqual([]);
    await expect(member.api('GET /messages/:id', { params: { id } })).rejects.toMatchObject({
      code: 'not_found',
    });
    await expect(member.api('GET /attachments/:id', { params: { id: attachmentId } })).rejects.toMatchObject({
      code: 'not_found',
    });
  }
  await expect(send(outsider, params, 'Hallo')).rejects.toMatchObject({ code: 'forbidden' });
  await expect(direct(lena, blocked)).rejects.toMatchObject({ code: 'not_found' });
  const join = outsider.api('PUT /groups/:id', { params, body: { title: 'Meins', add: [] } });
  await expect(join).rejects.toMatchObject({ code: 'not_found' });
  const pullIn = lena.api('PUT /groups/:id', { params, body: { title: 'Zaunteam', add: [outsider.id] } });
  await expect(pullIn).rejects.toMatchObject({ code: 'friends_only' });
});

test('only its author edits or deletes a message, and the others hear of it', async () => {
  const [lena, jonas] = await server.members(2);
  const conversation = await group(lena, jonas);
  const params = { id: (await send(lena, conversation, 'Tipfehler')).id };
  await jonas.api('PATCH /messages/:id', { params, body: { body: 'Gekapert' } });
  await jonas.api('DELETE /messages/:id', { params });
  expect(await history(jonas, conversation)).toEqual(['Tipfehler']);
  expect(await lena.api('PATCH /messages/:id', { params, body: { body: 'Tippfehler' } })).toMatchObject({
    editedAt: expect.any(String),
  });
  await lena.api('DELETE /messages/:id', { params });
  expect(await reached('message-removed')).toContain(`user:${jonas.id}`);
});

test("an event's chat holds those who are going or may be", async () => {
  const [lena, jonas] = await server.members(2);
  const params = { id: randomUUID() };
  const times = { startsAt: '2028-01-01T10:00:00Z', endsAt: '2028-01-01T12:00:00Z' };
  await lena.api('PUT /events/:id', { params, body: { title: 'Neujahr', location: 'Tor 3', ...times } });
  await send(lena, params, 'Wer fährt?');
  for (const [answer, seen] of [
    ['maybe', ['Wer fährt?']],
    ['no', []],
  ]) {
    await jonas.api('PUT /events/:id/rsvp', { params, body: { answer } });
    expect(await history(jonas, params)).toEqual(seen);
  }

  await jonas.api('PUT /events/:id/rsvp', { params, body: { answer: 'going' } });
  await jonas.api('DELETE /conversations/:id/membership', { params });
  expect(await jonas.api('GET /events/:id', { params })).toMatchObject({ ownAnswer: 'no', goingCount: 1 });
});

test.each([
  ['2027-02-06T17:59:59Z', '2027-02-06T18:00:00.000Z', '2027-02-07T01:00:00.000Z'],
  ['2027-02-07T00:59:59Z', '2027-02-06T18:00:00.000Z', '2027-02-07T01:00:00.000Z'],
  ['2027-02-07T01:00:00Z', '2027-02-07T18:00:00.000Z', '2027-02-08T01:00:00.000Z'],
  ['2027-03-27T22:00:00Z', '2027-03-27T18:00:00.000Z', '2027-03-28T01:00:00.000Z'],
  ['2027-03-28T01:00:00Z', '2027-03-28T17:00:00.000Z', '2027-03-29T00:00:00.000Z'],
])('at %s the lounge is open from %s to %s', async (now, opensAt, closesAt) => {
  server.clock.set(now);
  expect((await sql`select * from private.lounge_hours()`.execute(server.db)).rows).toEqual([
    { opensAt, closesAt },
  ]);
});

test('the lounge takes messages only in its hours, in one broadcast that blocked members are told to skip', async () => {
  const [lena, blocked] = await server.members(2);
  const lounge = { id: LOUNGE_ID };
  await blocked.api('PUT /blocks/:id', { params: { id: lena.id } });
  server.clock.set('2027-04-01T12:00:00Z');
  await expect(send(lena, lounge, 'Zu früh')).rejects.toMatchObject({ code: 'forbidden' });
  await send(await server.member({ role: 'admin' }), lounge, 'Probe');

  server.clock.set('2027-04-01T19:00:00Z');
  await server.takeBroadcasts();
  await send(lena, lounge, 'Guten Abend');
  expect(await server.takeBroadcasts()).toMatchObject([
    { topic: `user:${blocked.id}`, event: 'message-removed' },
    { topic: 'lounge', event: 'message-added' },
  ]);
  expect(await history(blocked, lounge)).toEqual(['Probe']);
});
