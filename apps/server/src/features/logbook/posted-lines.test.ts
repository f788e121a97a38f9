import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const FENCE = { lat: 50.04, lng: 8.56 };
const list = async (member) => (await member.api('GET /logbook/entries')).items;

async function logged(id = randomUUID()) {
  const member = await server.member();
  const line = {
    id,
    registration: 'D-ABYT',
    day: '2026-05-03',
    flightNo: 'LH400',
    note: 'Mit Jan',
    location: FENCE,
  };
  await member.api('PUT /logbook/entries', { body: { entries: [line] } });
  return { member, line };
}

async function publish(member, entryId, details = {}) {
  const id = await uploadPost(member, {
    entryId,
    caption: 'Retro!',
    takenAt: '2026-05-03T10:45:00',
    ...details,
  });
  await server.runJobs();
  return id;
}

test("a post joins its log line, keeps the line's note, and leaves the line when it is deleted", async () => {
  const { member, line } = await logged();
  const id = await publish(member, line.id);
  await member.api('PATCH /posts/:id', { params: { id }, body: { caption: 'Retro, again' } });
  expect(await list(member)).toMatchObject([
    { id: line.id, postId: id, registration: 'D-ABYT', note: 'Mit Jan', photoUrl: expect.any(String) },
  ]);
  expect(JSON.stringify(await member.api('GET /posts/:id', { params: { id } }))).not.toContain('Mit Jan');

  await member.api('DELETE /posts/:id', { params: { id } });
  expect(await list(member)).toMatchObject([{ ...line, postId: null, photoUrl: null }]);
  expect(await member.api('GET /logbook/totals')).toMatchObject({ entries: 1, posts: 0, aircraft: 1 });
});

test('a correction made on the post stays with the line, and can be located in the archive', async () => {
  const { member, line } = await logged();
  const id = await publish(member, line.id, { registration: 'D-ABYA' });
  await member.api('PUT /archive/location', { body: { ids: [line.id], location: { lat: 50, lng: 8.5 } } });
  await member.api('DELETE /posts/:id', { params: { id } });
  expect(await list(member)).toMatchObject([{ registration: 'D-ABYA', location: { lat: 50, lng: 8.5 } }]);
});

test("a line takes one post, and never another member's", async () => {
  const flight = randomUUID();
  const [anna, ben] = [await logged(flight), await logged(flight)];
  const first = await publish(anna.member, flight);
  const second = await publish(anna.member, flight);
  const postOf = async (member) =>
    Object.fromEntries((await list(member)).map(({ id, postId }) => [id, postId]));
  expect(await postOf(anna.member)).toEqual({ [flight]: first, [second]: second });
  expect(await postOf(ben.member)).toEqual({ [flight]: null });
});

test('a draft from the first release, which has the id of its line, joins it too', async () => {
  const { member, line } = await logged();
  const post = { id: line.id, authorId: member.id, takenAt: '2026-05-03T10:45:00', caption: 'Retro!' };
  await server.db
    .insertInto('posts')
    .values({ ...post, status: 'published', publishedAt: post.takenAt })
    .execute();
  expect(await list(member)).toMatchObject([{ postId: line.id, note: 'Mit Jan' }]);
  await member.api('DELETE /posts/:id', { params: line });
  expect(await list(member)).toMatchObject([{ ...line, postId: null }]);
});
