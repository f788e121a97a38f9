import { randomUUID } from 'node:crypto';
import { pictureUrl, streamUrl } from '@spotter/domain/attachments/files';
import { afterAll, afterEach, expect, test } from 'vitest';
import { startBucket } from '../../testing/bucket.ts';
import { download, plainImage, putFile, recording, statusOf, uploadAttachment } from '../../testing/media.ts';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';
import { storage } from './index.ts';

const bucket = await startBucket(() => server.clock.now());
const server = await startTestServer({ settings: { ...bucket.settings, LOG_LEVEL: 'silent' } });
afterAll(() => Promise.all([server.stop(), bucket.stop()]));
afterEach(() => delete bucket.state.fault);

const lena = await server.member();
const photo = await plainImage().jpeg().toBuffer();
const announce = (id) =>
  lena.api('PUT /attachments/:id', {
    params: { id },
    body: { purpose: 'chat', kind: 'image', bytes: photo.length },
  });

test('a post is uploaded to the bucket, served from it and removed from it', async () => {
  const params = { id: await uploadPost(lena) };
  await server.runJobs();
  const url = pictureUrl((await lena.api('GET /posts/:id', { params })).media[0], 'full');
  const response = await fetch(url);
  expect([response.url.startsWith(bucket.settings.GCS_URL), response.headers.get('content-type')]).toEqual([
    true,
    'image/jpeg',
  ]);
  expect(await server.context.use(storage).list(`posts/${lena.id}/${params.id}/`)).toHaveLength(5);

  await lena.api('DELETE /posts/:id', { params });
  expect(await statusOf(url)).toBe(404);
  await server.runJobs();
  expect([...bucket.objects.keys()]).toEqual([]);
});

test('a player reaches every segment by the names in the playlists', { timeout: 60_000 }, async () => {
  const content = await recording('mp4', '-f lavfi -i testsrc=s=160x90:r=10:d=1');
  const params = { id: await uploadAttachment(lena, 'chat', { kind: 'video', content }) };
  await server.runJobs();
  async function follow(url) {
    const playlist = await fetch(url);
    return new URL((await playlist.text()).match(/^[^#].*$/m)[0], playlist.url).href;
  }
  const segment = await download(
    await follow(await follow(streamUrl(await lena.api('GET /attachments/:id', { params })))),
  );
  expect(String.fromCharCode(segment[0], segment[188])).toBe('GG');
});

test('an upload URL holds for its headers, its size, one file and one hour', async () => {
  const id = randomUUID();
  const { upload: expired } = await announce(id);
  server.clock.advance({ minutes: 61 });
  expect(await (await putFile(expired, photo)).text()).toContain('ExpiredToken');

  const { upload } = await announce(id);
  expect((await putFile({ ...upload, headers: {} }, photo)).status).toBe(403);
  expect(await (await putFile(upload, Buffer.concat([photo, photo]))).text()).toContain('EntityTooLarge');
  expect((await putFile(upload, photo)).status).toBe(200);
  expect((await putFile(upload, photo)).status).toBe(412);
  expect((await announce(id)).upload).toBeNull();
});

test('while the bucket fails, uploads are told to try again and the feed works', async () => {
  bucket.state.fault = () => new Response('<Error><Code>InternalError</Code></Error>', { status: 503 });
  await expect(announce(randomUUID())).rejects.toMatchObject({ code: 'unavailable' });
  expect((await lena.api('GET /feed')).items).toEqual([]);
});

test('an answer that is no listing does not pass as an empty folder, nor a page as a removal', async () => {
  bucket.state.fault = () => new Response('<html>Sign in to the Wi-Fi</html>');
  await expect(server.context.use(storage).remove('posts/')).rejects.toThrow('no listing');
  await expect(server.context.use(storage).remove('posts/file')).rejects.toThrow('no file');
});

test("a file's version changes when it is written again, and no other's does", async () => {
  const media = server.context.use(storage);
  const keys = Array.from({ length: 12 }, (_, index) => `spot/versions/${index}`);
  for (const key of keys) await media.write(key, Buffer.from('old'));
  const before = await media.versions('spot/');
  await media.write(keys[7], Buffer.from('new'));
  const after = await media.versions('spot/');
  expect([after.size, keys.filter((key) => after.get(key) !== before.get(key))]).toEqual([12, [keys[7]]]);
  await media.remove('spot/');
});
