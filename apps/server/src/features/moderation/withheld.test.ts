import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { statusOf, uploadAttachment } from '../../testing/media.ts';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);
const [moderator, reader] = [await server.member({ role: 'mod' }), await server.member()];

async function report(targetType, targetId, pageId = targetId) {
  await reader.api('POST /reports', { body: { targetType, targetId, reason: 'abuse' } });
  const { items } = await moderator.api('GET /admin/cases');
  const params = { id: items.find((each) => each.link.endsWith(pageId)).id };
  return (decision) =>
    moderator.api('PUT /admin/cases/:id/decision', { params, body: { decision, reason: 'So' } });
}

test('a removed profile shows no name, words or picture to others, and comes back as last edited', async () => {
  const author = await server.member({ displayName: 'Rude name', bio: 'Rude words' });
  const params = { id: await uploadPost(author) };
  const seen = async () => (await reader.api('GET /posts/:id', { params })).author;
  async function changeAvatar() {
    await author.api('PATCH /me', { body: { avatarId: await uploadAttachment(author, 'avatar') } });
    await server.runJobs();
  }
  await changeAvatar();
  const decide = await report('profile', author.id);
  await decide('removed');

  const standIn = `Spotter ${author.id.slice(-4).toUpperCase()}`;
  const row = () =>
    reader.direct((db) =>
      db.selectFrom('profiles').select(['displayName', 'bio']).where('id', '=', author.id).executeTakeFirst(),
    );
  expect((await seen()).displayName).toBe(standIn);
  expect(await statusOf((await seen()).avatarUrl)).toBe(404);
  expect(await row()).toEqual({ displayName: standIn, bio: '' });
  await expect(
    reader.direct((db) => db.selectFrom('profiles').select('withheldName').execute()),
  ).rejects.toThrow('permission denied');
  expect(await author.api('GET /me')).toMatchObject({ displayName: 'Rude name', bio: 'Rude words' });

  await author.api('PATCH /me', { body: { displayName: 'Kind name', bio: '' } });
  await changeAvatar();
  expect(await row()).toEqual({ displayName: standIn, bio: '' });
  expect(await statusOf((await seen()).avatarUrl)).toBe(404);

  await decide('cleared');
  expect(await row()).toEqual({ displayName: 'Kind name', bio: '' });
  expect(await statusOf((await seen()).avatarUrl)).toBe(200);
});

test('the notice of a comment goes when the comment is removed or deleted', async () => {
  const writer = await server.member();
  const postId = await uploadPost(reader);
  await server.runJobs();
  const [rude, hasty] = [randomUUID(), randomUUID()];
  for (const [id, body] of [
    [rude, 'Rude words'],
    [hasty, 'Hasty words'],
  ]) {
    await writer.api('PUT /comments/:id', { params: { id }, body: { postId, body } });
  }
  const inbox = async () =>
    JSON.stringify(await reader.api('GET /notifications'))
      .match(/\w+ words/g)
      ?.sort();
  expect(await inbox()).toEqual(['Hasty words', 'Rude words']);

  await writer.api('DELETE /comments/:id', { params: { id: hasty } });
  const decide = await report('comment', rude, postId);
  await decide('removed');
  expect(await inbox()).toBeUndefined();
});

test('a removed item stays removed when it is deleted and written again', async () => {
  const author = await server.member();
  const params = { id: randomUUID() };
  const body = { question: 'Rude?', options: ['Yes', 'Very'], closesAt: '2027-02-07T00:00:00Z' };
  await author.api('PUT /polls/:id', { params, body });
  await (
    await report('poll', params.id)
  )('removed');
  await author.api('DELETE /polls/:id', { params });
  await author.api('PUT /polls/:id', { params, body });
  await expect(reader.api('GET /polls/:id', { params })).rejects.toMatchObject({ code: 'not_found' });
});
