import { randomUUID } from 'node:crypto';
import { pictureUrl } from '@spotter/domain/attachments/files';
import { afterAll, expect, test } from 'vitest';
import { storage } from '../../services/storage/index.ts';
import { download, plainImage, putFile, statusOf, uploadAttachment } from '../../testing/media.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const photo = await plainImage().jpeg().toBuffer();
const storedFor = (member, area) => server.context.use(storage).list(`${area}/${member.id}/`);
const announce = (member, id, body = {}) =>
  member.api('PUT /attachments/:id', {
    params: { id },
    body: { purpose: 'chat', kind: 'image', bytes: photo.length, ...body },
  });

async function withAvatar() {
  const member = await server.member();
  const avatarId = await uploadAttachment(member, 'avatar');
  await server.runJobs();
  const { avatarUrl } = await member.api('PATCH /me', { body: { avatarId } });
  return { member, avatarId, avatarUrl };
}

test('every step of an upload can be repeated, and stored bytes cannot be swapped', async () => {
  const lena = await server.member();
  const params = { id: randomUUID() };
  await announce(lena, params.id);
  await expect(lena.api('POST /attachments/:id/finish', { params })).rejects.toMatchObject({
    code: 'upload_incomplete',
  });

  const { upload } = await announce(lena, params.id);
  expect((await putFile(upload, Buffer.concat([photo, photo]))).status).toBe(413);
  expect((await putFile(upload, photo)).status).toBe(200);
  expect((await putFile(upload, Buffer.from('other'))).status).toBe(412);
  expect((await announce(lena, params.id)).upload).toBeNull();

  await server.takeBroadcasts();
  await lena.api('POST /attachments/:id/finish', { params });
  await lena.api('POST /attachments/:id/finish', { params });
  await server.runJobs();
  expect(await lena.api('POST /attachments/:id/finish', { params })).toMatchObject({
    status: 'ready',
    width: 60,
  });
  expect(await server.takeBroadcasts()).toEqual([
    { topic: `user:${lena.id}`, event: 'attachment.processed', payload: { ...params, status: 'ready' } },
  ]);
  const { url } = await lena.api('GET /attachments/:id/original', { params });
  expect(await download(url)).toEqual(photo);
  expect((await fetch(url)).headers.get('content-disposition')).toBe(
    `attachment; filename="${params.id}.jpg"`,
  );
});

test('an expired upload URL is refused, and a renewed one works', async () => {
  const [lena, id] = [await server.member(), randomUUID()];
  const { upload } = await announce(lena, id);
  server.clock.advance({ hours: 2 });
  expect((await putFile(upload, photo)).status).toBe(403);
  expect((await putFile((await announce(lena, id)).upload, photo)).status).toBe(200);
});

test("nobody else can read, finish or attach a member's file", async () => {
  const [lena, stranger] = [await server.member(), await server.member()];
  const id = await uploadAttachment(lena, 'avatar');
  for (const key of [
    'GET /attachments/:id',
    'GET /attachments/:id/original',
    'POST /attachments/:id/finish',
  ]) {
    await expect(stranger.api(key, { params: { id } })).rejects.toMatchObject({ code: 'not_found' });
    await expect(server.signedOut.api(key, { params: { id } })).rejects.toMatchObject({
      code: 'unauthorized',
    });
  }
  await expect(announce(stranger, id)).rejects.toMatchObject({ code: 'not_found' });
  await expect(stranger.api('PATCH /me', { body: { avatarId: id } })).rejects.toMatchObject({
    code: 'attachment_unusable',
  });
  expect(await stranger.direct((db) => db.selectFrom('attachments').selectAll().execute())).toEqual([]);
  await expect(
    lena.direct((db) => db.updateTable('attachments').set({ status: 'ready' }).execute()),
  ).rejects.toThrow('permission denied');
});

test('a file serves only its purpose, and only admins upload for the lounge and ads', async () => {
  const [lena, admin] = [await server.member(), await server.member({ role: 'admin' })];
  const avatarId = await uploadAttachment(lena, 'chat');
  await expect(lena.api('PATCH /me', { body: { avatarId } })).rejects.toMatchObject({
    code: 'attachment_unusable',
  });
  await expect(announce(lena, randomUUID(), { purpose: 'avatar', kind: 'video' })).rejects.toMatchObject({
    code: 'invalid_input',
  });
  await expect(announce(lena, randomUUID(), { purpose: 'ad' })).rejects.toMatchObject({ code: 'forbidden' });
  expect((await announce(admin, randomUUID(), { purpose: 'ad' })).status).toBe('uploading');
});

test('a member can announce 20 GB a day', async () => {
  const lena = await server.member();
  const announceVideo = () => announce(lena, randomUUID(), { kind: 'video', bytes: 2000 * 2 ** 20 });
  for (let count = 0; count < 10; count++) await announceVideo();
  await expect(announceVideo()).rejects.toMatchObject({ code: 'upload_quota' });
});

test('a link gives renditions only, cannot be altered, and expires', async () => {
  const { member, avatarId } = await withAvatar();
  const avatar = await member.api('GET /attachments/:id', { params: { id: avatarId } });
  expect(await statusOf(pictureUrl(avatar, 'full'))).toBe(200);
  expect(await statusOf(`${avatar.baseUrl}/original`)).toBe(404);
  expect(await statusOf(`${avatar.baseUrl}/constructor`)).toBe(404);
  expect(await statusOf(pictureUrl(avatar, 'full').replace(avatarId, randomUUID()))).toBe(403);
  server.clock.advance({ hours: 48 });
  expect(await statusOf(pictureUrl(avatar, 'full'))).toBe(403);
});

test('a replaced avatar is no longer served or stored', async () => {
  const { member, avatarUrl } = await withAvatar();
  expect(await statusOf(avatarUrl)).toBe(200);
  await member.api('PATCH /me', { body: { avatarId: null } });
  expect(await statusOf(avatarUrl)).toBe(404);
  await server.runJobs();
  expect(await storedFor(member, 'avatar')).toEqual([]);
});

test.each([{ moderation: 'removed' }, { deletionRequestedAt: '2027-02-06T11:00:00Z' }])(
  'links stop working after %o',
  async (change) => {
    const { member, avatarUrl } = await withAvatar();
    await server.db.updateTable('profiles').set(change).where('id', '=', member.id).execute();
    expect(await statusOf(avatarUrl)).toBe(404);
  },
);

test('after a week, files that nothing refers to are swept up', async () => {
  const { member } = await withAvatar();
  await uploadAttachment(member, 'chat');
  await server.runScheduled('attachments.sweep');
  expect(await storedFor(member, 'chat')).not.toEqual([]);
  server.clock.advance({ hours: 8 * 24 });
  await server.runScheduled('attachments.sweep');
  expect(await storedFor(member, 'chat')).toEqual([]);
  expect(await statusOf((await member.api('GET /me')).avatarUrl)).toBe(200);
});

test('a file that keeps failing the worker is given up, and can be tried again', async () => {
  const lena = await server.member();
  const params = { id: await uploadAttachment(lena, 'chat') };
  await server.db.updateTable('attachments').set({ attempts: 5 }).where('id', '=', params.id).execute();
  await server.runJobs();
  expect(await lena.api('GET /attachments/:id', { params })).toMatchObject({ failure: 'processing_failed' });
  await lena.api('POST /attachments/:id/finish', { params });
  await server.runJobs();
  expect(await lena.api('GET /attachments/:id', { params })).toMatchObject({
    status: 'ready',
    failure: null,
  });
});
