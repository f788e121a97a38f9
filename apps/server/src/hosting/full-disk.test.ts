import { randomUUID } from 'node:crypto';
import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { isDiskFull } from '../core/disk-full.ts';
import { ffmpeg, renderFirst } from '../features/attachments/jobs.ts';
import { MAX_ATTEMPTS } from '../features/attachments/processing/first-rendition.ts';
import { plainImage, putFile, uploadAttachment } from '../testing/media.ts';
import { startTestServer } from '../testing/server.ts';

const disk = vi.hoisted(() => ({ full: false }));
vi.mock('node:fs/promises', async (original) => {
  const fs = await original();
  async function writeFile(path, content, options) {
    await fs.writeFile(path, disk.full ? 'the part that still fits' : content, options);
    if (disk.full)
      throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
  }
  const statfs = async (path) => ({ ...(await fs.statfs(path)), ...(disk.full && { bavail: 0 }) });
  return { ...fs, writeFile, statfs };
});

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
afterAll(server.stop);
afterEach(() => void (disk.full = false));

const partials = join(server.context.settings.DATA_DIR, 'media/.partial');

test('an upload is refused with the reason, leaves nothing behind and works later', async () => {
  const { api } = await server.member();
  const photo = await plainImage().jpeg().toBuffer();
  const params = { id: randomUUID() };
  const body = { purpose: 'chat', kind: 'image', bytes: photo.length };
  const { upload } = await api('PUT /attachments/:id', { params, body });

  disk.full = true;
  const refusal = await putFile(upload, photo);
  expect([refusal.status, (await refusal.json()).error.code]).toEqual([507, 'storage_full']);
  expect(await readdir(partials)).toEqual([]);
  await expect(api('POST /attachments/:id/finish', { params })).rejects.toMatchObject({
    code: 'upload_incomplete',
  });

  disk.full = false;
  expect((await putFile(upload, photo)).status).toBe(200);
  await api('POST /attachments/:id/finish', { params });
  await server.runJobs();
  expect(await api('GET /attachments/:id', { params })).toMatchObject({ status: 'ready' });
});

test('processing is tried again, then fails with the reason and keeps the original', async () => {
  const member = await server.member();
  const params = { id: await uploadAttachment(member, 'chat') };

  disk.full = true;
  for (let attempt = 1; attempt < MAX_ATTEMPTS; attempt++)
    await expect(renderFirst(server.context, params)).rejects.toThrow('ENOSPC');
  await server.runJobs();
  expect(await member.api('GET /attachments/:id', { params })).toMatchObject({
    status: 'failed',
    failure: 'storage_full',
  });

  disk.full = false;
  await member.api('POST /attachments/:id/finish', { params });
  await server.runJobs();
  expect(await member.api('GET /attachments/:id', { params })).toMatchObject({ status: 'ready' });
});

test('what ffmpeg wrote on a full disk is not used, though it reports success', async () => {
  const convert = () => ffmpeg(...'-f lavfi -i sine=d=0.1 -f null -'.split(' '));
  await convert();
  disk.full = true;
  await expect(convert()).rejects.toSatisfy(isDiskFull);
});

test('an export fails with the reason, holds no connection and can be asked for again', async () => {
  const { api } = await server.member();
  await api('PUT /me/exports/:id', { params: { id: randomUUID() } });

  disk.full = true;
  await expect(server.runJobs()).rejects.toThrow('ENOSPC');
  expect(await api('GET /me/export')).toEqual({ status: 'failed', failure: 'storage_full' });
  const open = sql`select from pg_stat_activity where datname = current_database() and state = 'idle in transaction'`;
  expect((await open.execute(server.db)).rows).toEqual([]);

  disk.full = false;
  await api('PUT /me/exports/:id', { params: { id: randomUUID() } });
  await server.runJobs();
  expect(await api('GET /me/export')).toMatchObject({ status: 'ready' });
});

test('the nightly sweep frees what a killed process was writing', async () => {
  await mkdir(partials, { recursive: true });
  for (const name of ['left', 'growing']) await writeFile(join(partials, name), 'half a video');
  await utimes(join(partials, 'left'), 0, 0);
  await server.runScheduled('attachments.sweep');
  expect(await readdir(partials)).toEqual(['growing']);
});

test('a resumable upload stays out of the reserve, says why, and goes on once there is room', async () => {
  const { api } = await server.member();
  const params = { id: randomUUID() };
  await api('PUT /attachments/:id', { params, body: { purpose: 'chat', kind: 'image', bytes: 4 } });
  const resume = () => api('POST /attachments/:id/resume', { params });
  const { url, method, headers } = (await resume()).rest;
  const send = async () => (await fetch(url, { method, headers, body: 'half' })).status;

  disk.full = true;
  expect(await send()).toBe(507);
  await expect(resume()).rejects.toMatchObject({ code: 'storage_full' });
  disk.full = false;
  expect([await send(), await resume()]).toEqual([204, { rest: null }]);
});
