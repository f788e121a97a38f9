import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { makeFriends } from '../../testing/friends.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const open = (member, { id }) => member.api('PUT /members/:id/conversation', { params: { id } });
const send = (member, { id: conversationId }, body) =>
  member.api('PUT /messages/:id', { params: { id: randomUUID() }, body: { conversationId, body } });
const read = (member, params) => member.api('GET /conversations/:id', { params });
const lines = async (member, params) =>
  (await member.api('GET /conversations/:id/messages', { params })).items
    .map(({ body, note, author }) => (note ? [note, author.id] : body))
    .reverse();
const remove = (member, { id }, { id: memberId }) =>
  member.api('DELETE /groups/:id/members/:memberId', { params: { id, memberId } });

async function request() {
  const [stranger, lena] = await server.members(2);
  const params = await open(stranger, lena);
  await send(stranger, params, 'Hallo');
  return { stranger, lena, params };
}

async function group(founder, ...friends) {
  for (const friend of friends) await makeFriends(founder, friend);
  const params = { id: randomUUID() };
  const body = { title: 'Zaunteam', add: friends.map(({ id }) => id) };
  await founder.api('PUT /groups/:id', { params, body });
  return params;
}

test.each(['waiting', 'declined'])(
  'opening the chat accepts no %s request, but writing does',
  async (state) => {
    const { stranger, lena, params } = await request();
    if (state === 'declined') await lena.api('DELETE /conversations/:id/membership', { params });
    await open(lena, stranger);
    expect(await read(lena, params)).toMatchObject({ isRequest: state === 'waiting' });
    await expect(send(stranger, params, 'Hallo?')).rejects.toMatchObject({ code: 'request_pending' });
    await send(lena, params, 'Na gut');
    await send(stranger, params, 'Danke');
    expect((await lines(lena, params)).slice(-2)).toEqual(['Na gut', 'Danke']);
  },
);

test('whoever has only opened a chat is still asked first', async () => {
  const [stranger, lena] = await server.members(2);
  const params = await open(lena, stranger);
  await send(stranger, params, 'Hallo');
  expect(await read(lena, params)).toMatchObject({ isRequest: true });
});

test("a new friend's chat is no request", async () => {
  const { stranger, lena, params } = await request();
  await makeFriends(stranger, lena);
  expect(await read(lena, params)).toMatchObject({ isRequest: false });
});

test('a newcomer is announced once, and reads nothing from before', async () => {
  const [lena, jonas, mara] = await server.members(3);
  const params = await group(lena, jonas);
  const { id } = await send(jonas, params, 'Unter uns');
  await makeFriends(lena, mara);
  const add = () => lena.api('PATCH /groups/:id', { params, body: { add: [mara.id] } });
  await add().then(add);
  await send(jonas, params, 'Willkommen');
  expect(await lines(jonas, params)).toEqual(['Unter uns', ['joined', mara.id], 'Willkommen']);
  await expect(mara.api('GET /messages/:id', { params: { id } })).rejects.toMatchObject({
    code: 'not_found',
  });

  const [, note] = (await mara.api('GET /conversations/:id/messages', { params })).items;
  await mara.api('DELETE /messages/:id', { params: { id: note.id } });
  expect(await lines(mara, params)).toEqual([['joined', mara.id], 'Willkommen']);
});

test("only a group's host removes a member, and a block is no way around it", async () => {
  const [lena, jonas, mara] = await server.members(3);
  const params = await group(lena, jonas, mara);
  await mara.api('PUT /blocks/:id', { params: { id: lena.id } });
  expect((await read(lena, params)).removable).toContainEqual({ id: mara.id, displayName: mara.displayName });
  expect((await read(jonas, params)).removable).toEqual([]);
  await expect(remove(jonas, params, mara)).rejects.toMatchObject({ code: 'forbidden' });

  await remove(lena, params, mara);
  await remove(lena, params, mara);
  await expect(send(mara, params, 'Noch da')).rejects.toMatchObject({ code: 'forbidden' });
  expect(await lines(jonas, params)).toEqual([['removed', mara.id]]);
});

test('when the host leaves, whoever wrote first takes over', async () => {
  const [lena, jonas, mara] = await server.members(3);
  const params = await group(lena, jonas, mara);
  await send(mara, params, 'Erste');
  await lena.api('DELETE /conversations/:id/membership', { params });
  expect((await read(mara, params)).removable).toMatchObject([{ id: jonas.id }]);
});
