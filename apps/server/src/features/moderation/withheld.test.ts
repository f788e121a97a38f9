import { afterAll, expect, test } from 'vitest';
import { statusOf, uploadAttachment } from '../../testing/media.ts';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);
const [moderator, reader] = [await server.member({ role: 'mod' }), await server.member()];

async function report(targetType, targetId) {
  await reader.api('POST /reports', { body: { targetType, targetId, reason: 'abuse' } });
  const { items } = await moderator.api('GET /admin/cases');
  const params = { id: items.find((each) => each.link.endsWith(targetId)).id };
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
