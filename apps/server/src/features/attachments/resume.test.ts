import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { afterAll, describe, expect, test } from 'vitest';
import { startBucket } from '../../testing/bucket.ts';
import { download, plainImage, putFile, uploadAttachment } from '../../testing/media.ts';
import { startTestServer } from '../../testing/server.ts';

const bucket = await startBucket(() => inBucket.clock.now());
const [onDisk, inBucket] = await Promise.all([
  startTestServer(),
  startTestServer({ settings: bucket.settings }),
]);
afterAll(() => Promise.all([onDisk.stop(), inBucket.stop(), bucket.stop()]));

const HALF = 512 * 1024;
const photo = Buffer.concat([await plainImage().jpeg().toBuffer(), randomBytes(2 * HALF)]);

const resume = async ({ api }, id) => (await api('POST /attachments/:id/resume', { params: { id } })).rest;
const send = ({ url, method, headers, offset }, content = photo) =>
  fetch(url, { method, headers, body: content.subarray(offset) });

/** Leaves the connection open and silent, as a lost signal does. */
async function sendHalf(member, id) {
  const { url, method, headers } = await resume(member, id);
  const hanging = request(url, { method, headers: { ...headers, 'content-length': photo.length } });
  hanging.on('error', () => {}).write(photo.subarray(0, HALF));
  await expect.poll(async () => (await resume(member, id)).offset).toBe(HALF);
  return hanging;
}

async function startPost({ api }, count = 1) {
  const params = { id: randomUUID() };
  const files = Array.from({ length: count }, () => ({
    id: randomUUID(),
    kind: 'image',
    bytes: photo.length,
  }));
  const started = await api('PUT /posts/:id', { params, body: { files } });
  const status = async () => (await api('GET /posts/:id/upload', { params })).status;
  return { params, started, status, ids: files.map(({ id }) => id) };
}

const leftOnDisk = async (member) =>
  (await readdir(onDisk.context.settings.DATA_DIR, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile() && entry.parentPath.includes(member.id))
    .map(({ name }) => name);

describe.each([
  ['on disk', onDisk, () => onDisk.runJobs()],
  ['in a bucket', inBucket, () => inBucket.runScheduled('posts.finish-arrived')],
])('%s', (_, server, letServerNotice) => {
  test.each(['is cut', 'hangs'])('an upload that %s goes on at the byte where it broke', async (fate) => {
    const lena = await server.member();
    const [id] = (await startPost(lena)).ids;
    const broken = await sendHalf(lena, id);
    if (fate === 'is cut') broken.destroy();

    expect((await send(await resume(lena, id))).ok).toBe(true);
    broken.destroy();
    expect(await resume(lena, id)).toBeNull();
    await letServerNotice();
    const { url } = await lena.api('GET /attachments/:id/original', { params: { id } });
    expect((await download(url)).equals(photo)).toBe(true);
  });

  test('the last byte publishes the post, with no further word from the phone', async () => {
    const lena = await server.member();
    const post = await startPost(lena, 2);
    const rests = await Promise.all(post.ids.map((id) => resume(lena, id)));
    for (const [index, status] of ['uploading', 'published'].entries()) {
      await send(rests[index]);
      await letServerNotice();
      expect(await post.status()).toBe(status);
    }
  });

  test('a post that came by signed PUT waits to be finished, and so does that of a suspended member', async () => {
    const [lena, max] = await server.members(2);
    const [plain, suspended] = [await startPost(lena), await startPost(max)];
    await putFile(plain.started.files[0].upload, photo);
    const rest = await resume(max, suspended.ids[0]);
    await server.db
      .updateTable('profiles')
      .set({ suspendedAt: '2027-01-01' })
      .where('id', '=', max.id)
      .execute();
    await send(rest);
    await server.runScheduled('posts.finish-arrived');
    const ids = [plain.params.id, suspended.params.id];
    const posts = await server.db.selectFrom('posts').select('status').where('id', 'in', ids).execute();
    expect(posts).toEqual([{ status: 'uploading' }, { status: 'uploading' }]);
  });

  test('of a deleted post nothing is left, and no more is taken', async () => {
    const lena = await server.member();
    const { params, ids } = await startPost(lena);
    (await sendHalf(lena, ids[0])).destroy();
    const rest = await resume(lena, ids[0]);
    await lena.api('DELETE /posts/:id', { params });
    await server.runJobs();
    expect(
      await send(rest).then(
        ({ ok }) => ok,
        () => false,
      ),
    ).toBe(false);
    expect([
      await leftOnDisk(lena),
      [...bucket.objects.keys()].filter((key) => key.includes(lena.id)),
    ]).toEqual([[], []]);
  });

  test('more bytes than were announced are not kept', async () => {
    const lena = await server.member();
    const [id] = (await startPost(lena)).ids;
    const rest = await resume(lena, id);
    const headers = {
      ...rest.headers,
      'content-range': `bytes 0-${2 * photo.length - 1}/${2 * photo.length}`,
    };
    await send({ ...rest, headers }, Buffer.concat([photo, photo])).catch(() => {});
    expect(await resume(lena, id)).toMatchObject({ offset: 0 });
  });

  test('requests that come at once get the same upload, and a stranger gets none', async () => {
    const [lena, stranger] = await server.members(2);
    const [id] = (await startPost(lena)).ids;
    const [one, other] = await Promise.all([resume(lena, id), resume(lena, id)]);
    expect(one).toEqual(other);
    await expect(resume(stranger, id)).rejects.toMatchObject({ code: 'not_found' });
  });
});

test('a link answers a tus client, for its own file and for one hour', async () => {
  const lena = await onDisk.member();
  const { ids } = await startPost(lena, 2);
  (await sendHalf(lena, ids[0])).destroy();
  const { url } = await resume(lena, ids[0]);
  const head = (address) => fetch(address, { method: 'HEAD', headers: { 'tus-resumable': '1.0.0' } });
  expect(Object.fromEntries((await head(url)).headers)).toMatchObject({
    'upload-offset': String(HALF),
    'upload-length': String(photo.length),
  });
  expect((await head(url.replace(ids[0], ids[1]))).status).toBe(403);
  onDisk.clock.advance({ minutes: 61 });
  expect((await head(url)).status).toBe(403);
});

test('only its owner takes a file back, and only while nothing uses it', async () => {
  const [lena, stranger] = await onDisk.members(2);
  const [unused, avatarId] = [await uploadAttachment(lena, 'chat'), await uploadAttachment(lena, 'avatar')];
  await lena.api('PATCH /me', { body: { avatarId } });
  const kept = () => lena.direct((db) => db.selectFrom('attachments').select('id').execute());

  await stranger.api('DELETE /attachments/:id', { params: { id: unused } });
  expect(await kept()).toHaveLength(2);
  for (const id of [unused, avatarId]) await lena.api('DELETE /attachments/:id', { params: { id } });
  expect(await kept()).toEqual([{ id: avatarId }]);
});
