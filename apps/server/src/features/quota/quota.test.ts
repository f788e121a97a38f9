import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { storage } from '../../services/storage/index.ts';
import { archivePhotos } from '../../testing/archive.ts';
import { putFile } from '../../testing/media.ts';
import { startTestServer } from '../../testing/server.ts';

const [MB, GB] = [2 ** 20, 2 ** 30];

const disk = vi.hoisted(() => ({ free: () => 500 * 2 ** 30 }));
vi.mock('node:fs/promises', async (original) => ({
  ...(await original()),
  statfs: async () => ({ bsize: 1, blocks: 1000 * 2 ** 30, bavail: disk.free() }),
}));

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
const admin = await server.member({ role: 'admin' });
afterAll(server.stop);
afterEach(() => void (disk.free = () => 500 * GB));

const announce = (member, bytes, id = randomUUID()) =>
  member.api('PUT /attachments/:id', { params: { id }, body: { purpose: 'chat', kind: 'video', bytes } });
const setQuota = (member, quotaBytes) =>
  admin.api('PUT /admin/storage/members/:id', { params: { id: member.id }, body: { quotaBytes } });

test('unfinished uploads count, so that one member cannot fill the disk day after day', async () => {
  const lena = await server.member();
  for (let count = 0; count < 10; count++) await announce(lena, 2000 * MB);
  server.clock.advance({ hours: 25 });
  await expect(announce(lena, 2000 * MB)).rejects.toMatchObject({ code: 'storage_quota' });
  expect(await lena.api('GET /me/storage')).toEqual({
    usedBytes: 20_000 * MB,
    quotaBytes: 20 * GB,
    files: 10,
    byPurpose: [{ purpose: 'chat', bytes: 20_000 * MB, files: 10 }],
  });
});

test('a finished file counts with all that is stored of it', async () => {
  const lena = await server.member();
  await archivePhotos(lena, [{}]);
  const announced = (await lena.api('GET /me/storage')).usedBytes;
  await server.runJobs();
  await server.runScheduled('quota.measure-files');

  const media = server.context.use(storage);
  const sizes = await Promise.all((await media.list(`archive/${lena.id}/`)).map(media.size));
  const usedBytes = sizes.reduce((sum, size) => sum + size);
  expect(usedBytes).toBeGreaterThan(announced);
  expect(await lena.api('GET /me/storage')).toMatchObject({ usedBytes, files: 1 });
  await setQuota(lena, usedBytes);
  await expect(announce(lena, 1)).rejects.toMatchObject({ code: 'storage_quota' });
});

test('requests at the same time cannot pass the quota together, and a repeat is no new file', async () => {
  const lena = await server.member();
  await setQuota(lena, 250);
  const outcomes = await Promise.allSettled([1, 2, 3, 4].map(() => announce(lena, 100)));
  const taken = outcomes.flatMap(({ value }) => value ?? []);
  expect(taken).toHaveLength(2);
  await setQuota(lena, 0);
  await announce(lena, 100, taken[0].id);
});

test('a post that does not fit is refused whole, and deleting one makes room', async () => {
  const lena = await server.member();
  await setQuota(lena, 250);
  const post = (id, count) =>
    lena.api('PUT /posts/:id', {
      params: { id },
      body: { files: Array.from({ length: count }, () => ({ id: randomUUID(), kind: 'image', bytes: 100 })) },
    });
  const [first, second] = [randomUUID(), randomUUID()];
  await post(first, 1);
  await expect(post(second, 2)).rejects.toMatchObject({ code: 'storage_quota' });
  expect(await lena.api('GET /me/storage')).toMatchObject({ usedBytes: 100 });
  await lena.api('DELETE /posts/:id', { params: { id: first } });
  await post(second, 2);
});

test("admins set everyone's quota and a member's own, and nobody else does", async () => {
  const [lena, moderator] = [
    await server.member({ displayName: 'Jürgen' }),
    await server.member({ role: 'mod' }),
  ];
  await announce(lena, 5);
  await admin.api('PUT /admin/storage', { body: { quotaBytes: 30 * GB } });
  await setQuota(lena, GB);
  expect(await admin.api('GET /admin/storage')).toMatchObject({
    quotaBytes: 30 * GB,
    disk: { reserveBytes: 2 * GB },
  });
  expect((await admin.api('GET /admin/storage/members', { query: { q: 'jurg' } })).items).toMatchObject([
    { id: lena.id, usedBytes: 5, ownQuotaBytes: GB },
  ]);
  await setQuota(lena, null);
  expect(await lena.api('GET /me/storage')).toMatchObject({ quotaBytes: 30 * GB });

  await expect(moderator.api('GET /admin/storage/members')).rejects.toMatchObject({ code: 'forbidden' });
  await expect(server.signedOut.api('GET /me/storage')).rejects.toMatchObject({ code: 'unauthorized' });
  const raise = (db) =>
    db
      .insertInto('storageQuotas')
      .values({ memberId: lena.id, bytes: 99 * GB })
      .execute();
  await expect(lena.direct(raise)).rejects.toThrow(/row-level security/);
  await lena.direct((db) =>
    db
      .updateTable('defaultStorageQuota')
      .set({ bytes: 99 * GB })
      .execute(),
  );
  expect(await lena.api('GET /me/storage')).toMatchObject({ quotaBytes: 30 * GB });
});

test('the list of members goes from those who use most to those with no file, page by page', async () => {
  for (const bytes of [0, 7, 0, 9, 7]) {
    const member = await server.member({ displayName: 'Seitenweise' });
    if (bytes) await announce(member, bytes);
  }
  const listed = [];
  for (let cursor; cursor !== null;) {
    const page = await admin.api('GET /admin/storage/members', { query: { q: 'seitenw', limit: 2, cursor } });
    listed.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(listed.map(({ usedBytes }) => usedBytes)).toEqual([9, 7, 7, 0, 0]);
  expect(new Set(listed.map(({ id }) => id)).size).toBe(5);
});

test("no file is written into the database's reserve, also where the disk fills on the way", async () => {
  const lena = await server.member();
  const { upload } = await announce(lena, 100);
  const media = server.context.use(storage);
  const { rest } = await media.resumeUpload('chat/someone/original', 100, null);
  disk.free = () => 2 * GB - 1;
  expect.soft((await putFile(upload, new Uint8Array(100))).status).toBe(507);
  expect.soft((await fetch(rest.url, { ...rest, body: new Uint8Array(100) })).status).toBe(507);

  let written = 0;
  disk.free = () => 2 * GB + 20 * MB - written;
  async function* large() {
    for (; written < 100 * MB; written += MB) yield new Uint8Array(MB);
  }
  await expect(media.write('exports/someone/large.zip', large())).rejects.toMatchObject({ code: 'ENOSPC' });
  expect(written).toBeLessThan(40 * MB);
});

test('admins hear once a day that the disk runs out, and again when it has', async () => {
  const titlesAt = async (free) => {
    disk.free = () => free;
    await server.runScheduled('quota.watch-disk');
    return (await admin.api('GET /notifications', { query: { language: 'en' } })).items
      .map(({ title }) => title)
      .sort();
  };
  expect(await titlesAt(500 * GB)).toEqual([]);
  expect(await titlesAt(30 * GB)).toEqual(['The disk is running out']);
  expect(await titlesAt(29 * GB)).toHaveLength(1);
  expect(await titlesAt(GB)).toEqual(['The disk is full', 'The disk is running out']);
});
