import { randomUUID } from 'node:crypto';
import { pictureUrl } from '@spotter/domain/attachments/files';
import { afterAll, expect, test } from 'vitest';
import { storage } from '../../services/storage/index.ts';
import { plainImage, putFile, statusOf } from '../../testing/media.ts';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer({ now: '2027-02-06T11:00:00Z' });
afterAll(server.stop);

const photo = await plainImage().jpeg().toBuffer();
const file = (kind = 'image', content = photo) => ({ id: randomUUID(), kind, bytes: content.length });
const filesOf = (count) => Array.from({ length: count }, () => file());
const stored = (member) => server.context.use(storage).list(`posts/${member.id}/`);
const postsBy = async (member) => (await member.api('GET /posts', { query: { author: member.id } })).items;

test('an upload that broke off after 2 of 5 files ends in one post with 5 files', async () => {
  const lena = await server.member();
  const params = { id: randomUUID() };
  const request = { params, body: { caption: 'Fünf', registration: 'dabyt', files: filesOf(5) } };
  const first = await lena.api('PUT /posts/:id', request);
  expect(first.files[0].upload.url).toContain(`/posts/${lena.id}/${params.id}/`);
  await Promise.all(first.files.slice(0, 2).map(({ upload }) => putFile(upload, photo)));
  await expect(lena.api('POST /posts/:id/finish', { params })).rejects.toMatchObject({
    code: 'upload_incomplete',
  });

  const second = await lena.api('PUT /posts/:id', request);
  expect(second.files.map(({ upload }) => upload !== null)).toEqual([false, false, true, true, true]);
  await Promise.all(second.files.slice(2).map(({ upload }) => putFile(upload, photo)));
  await Promise.all([1, 2, 3].map(() => lena.api('POST /posts/:id/finish', { params })));
  expect(await postsBy(lena)).toEqual([]);

  await server.takeBroadcasts();
  await Promise.all([server.runJobs(), server.runJobs()]);
  expect(
    await lena.api('PUT /posts/:id', { params, body: { caption: 'Late', files: filesOf(1) } }),
  ).toMatchObject({ status: 'published' });
  const [post, ...others] = await postsBy(lena);
  expect(others).toEqual([]);
  expect(post).toMatchObject({ caption: 'Fünf', registration: 'D-ABYT', takenAt: '2027-02-06T12:00:00' });
  expect(post.media.map(({ id }) => id)).toEqual(request.body.files.map(({ id }) => id));
  expect(await server.takeBroadcasts()).toEqual([
    { topic: `user:${lena.id}`, event: 'post.processed', payload: { ...params, status: 'published' } },
  ]);
});

test.each([
  ['six images', filesOf(6)],
  ['two videos', [file('video'), file('video')]],
  ['a video and an image', [file('video'), file()]],
  ['sound', [file('audio')]],
  ['nothing', []],
])('a post cannot hold %s', async (_, files) => {
  const lena = await server.member();
  await expect(
    lena.api('PUT /posts/:id', { params: { id: randomUUID() }, body: { files } }),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

test('a changed client can neither add a sixth file, publish by itself nor swap a published file', async () => {
  const lena = await server.member();
  const postId = randomUUID();
  await lena.api('PUT /posts/:id', { params: { id: postId }, body: { files: filesOf(5) } });
  const add = (postId, position) =>
    lena.direct((db) =>
      db
        .insertInto('attachments')
        .values({ ...file(), purpose: 'post', postId, position })
        .execute(),
    );
  await expect(add(postId, 5)).rejects.toThrow('check constraint');
  await expect(add(postId, 4)).rejects.toThrow('unique constraint');
  await expect(
    lena.direct((db) => db.updateTable('posts').set({ status: 'published' }).execute()),
  ).rejects.toThrow('permission denied');

  const published = await uploadPost(lena);
  await server.runJobs();
  await expect(add(published, 1)).rejects.toThrow('row-level security');
  const removal = await lena.direct((db) =>
    db.deleteFrom('attachments').where('postId', '=', published).executeTakeFirst(),
  );
  expect(removal.numDeletedRows).toBe(0n);
});

test('a broken file fails the post with its reason, and the post goes out once that file is dropped', async () => {
  const lena = await server.member();
  const [good, broken] = [file(), file('image', Buffer.from('no picture'))];
  const id = await uploadPost(lena, {}, [
    { ...broken, content: Buffer.from('no picture') },
    { ...good, content: photo },
  ]);
  await server.runJobs();
  const params = { id };
  expect(await lena.api('GET /posts/:id/upload', { params })).toMatchObject({
    status: 'failed',
    failure: 'unsupported_format',
  });

  expect(await lena.api('PUT /posts/:id', { params, body: { files: [good] } })).toMatchObject({
    status: 'uploading',
    failure: null,
  });
  expect(await lena.api('POST /posts/:id/finish', { params })).toMatchObject({ status: 'published' });
  expect((await postsBy(lena))[0].media).toMatchObject([{ id: good.id }]);
});

test("nobody can touch another member's upload", async () => {
  const [lena, stranger] = [await server.member(), await server.member()];
  const [params, files] = [{ id: randomUUID() }, filesOf(1)];
  await lena.api('PUT /posts/:id', { params, body: { files } });
  for (const key of ['PUT /posts/:id', 'POST /posts/:id/finish']) {
    await expect(stranger.api(key, { params, body: { files } })).rejects.toMatchObject({ code: 'not_found' });
  }
  await expect(stranger.api('GET /posts/:id/upload', { params })).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(
    stranger.api('PUT /posts/:id', { params: { id: randomUUID() }, body: { files } }),
  ).rejects.toMatchObject({ code: 'conflict' });
});

test("a deleted post's files are no longer served or stored", async () => {
  const lena = await server.member();
  const params = { id: await uploadPost(lena) };
  await server.runJobs();
  const url = pictureUrl((await postsBy(lena))[0].media[0], 'feed');
  expect(await statusOf(url)).toBe(200);
  await lena.api('DELETE /posts/:id', { params });
  await lena.api('DELETE /posts/:id', { params });
  expect(await statusOf(url)).toBe(404);
  await server.runJobs();
  expect(await stored(lena)).toEqual([]);
});

test('an abandoned upload is swept up after a week, and can still be sent afterwards', async () => {
  const lena = await server.member();
  const request = { params: { id: randomUUID() }, body: { files: filesOf(1) } };
  await putFile((await lena.api('PUT /posts/:id', request)).files[0].upload, photo);
  server.clock.advance({ hours: 8 * 24 });
  await server.runScheduled('posts.sweep');
  expect(await stored(lena)).toEqual([]);

  await putFile((await lena.api('PUT /posts/:id', request)).files[0].upload, photo);
  await lena.api('POST /posts/:id/finish', { params: request.params });
  server.clock.advance({ hours: 8 * 24 });
  await server.runJobs();
  await server.runScheduled('posts.sweep');
  expect(await statusOf(pictureUrl((await postsBy(lena))[0].media[0], 'full'))).toBe(200);
});
