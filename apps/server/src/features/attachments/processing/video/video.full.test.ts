import { streamUrl } from '@spotter/domain/attachments/files';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { storage } from '../../../../services/storage/index.ts';
import { download, recording, statusOf, uploadAttachment } from '../../../../testing/media.ts';
import { startTestServer } from '../../../../testing/server.ts';
import { MAX_ATTEMPTS, renderFirst } from '../first-rendition.ts';
import { outrunsPlayer } from './lowest-rung.ts';

vi.setConfig({ testTimeout: 120_000 });
const server = await startTestServer();
afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());
const lena = await server.member();
const files = server.context.use(storage);
const { write } = files;

const content = await recording(
  'mp4',
  '-f lavfi -i testsrc=s=160x90:r=30000/1001:d=40 -f lavfi -i sine=d=40 -preset ultrafast',
);
const read = (params) => lena.api('GET /attachments/:id', { params });
const playlistOf = async ({ baseUrl }) => String(await download(`${baseUrl}/360.m3u8`));
const segmentsOf = (playlist) => playlist.match(/^.*\.ts$/gm);

/** Runs the clip's job until the storage fails at that segment. The clock stands still, so the encoder is fast. */
async function runUntil(segment, params) {
  vi.spyOn(performance, 'now').mockReturnValue(0);
  vi.spyOn(files, 'write').mockImplementation((key, bytes) =>
    key.endsWith(`360-${segment}.ts`) ? Promise.reject(new Error('The storage is away.')) : write(key, bytes),
  );
  await expect(renderFirst(server.context, params)).rejects.toThrow('away');
  vi.restoreAllMocks();
}

async function stoppedAt(segment) {
  const params = { id: await uploadAttachment(lena, 'chat', { kind: 'video', content }) };
  await runUntil(segment, params);
  return params;
}

test('a long clip plays while it is made, and a player that has started gets the rest', async () => {
  const params = await stoppedAt(5);
  const video = await read(params);
  expect(video).toMatchObject({ status: 'ready', durationMs: expect.closeTo(40_000, -3) });
  expect(String(await download(streamUrl(video)))).toContain('360.m3u8');
  const early = await playlistOf(video);
  expect([segmentsOf(early).length, early.includes('ENDLIST')]).toEqual([5, false]);

  // No further try shortens the playlist or gives the clip up.
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) await runUntil(4, params);
  expect(await playlistOf(video)).toBe(early);

  await server.runJobs();
  const whole = await playlistOf(video);
  expect([whole.startsWith(early), whole.endsWith('ENDLIST\n')]).toEqual([true, true]);
  const statuses = segmentsOf(whole).map((name) => statusOf(`${video.baseUrl}/${name}`));
  expect(await Promise.all(statuses)).toEqual(Array(20).fill(200));
});

test('two segments are too few to start on', async () => {
  expect(await read(await stoppedAt(2))).toMatchObject({ status: 'processing' });
  await server.runJobs();
});

test('a clip that proves broken while others play it ends there', async () => {
  const params = await stoppedAt(3);
  const original = (await files.list(`chat/${lena.id}/${params.id}/`)).find((key) =>
    key.endsWith('original'),
  );
  await files.write(original, content.subarray(0, 1000));
  await server.runJobs();
  const video = await read(params);
  expect(video).toMatchObject({ status: 'ready', durationMs: expect.closeTo(6000, -2) });
  expect(await playlistOf(video)).toMatch(/360-2\.ts\n#EXT-X-ENDLIST/);
});

test('a clip that is made more slowly than it plays is not shown early', () => {
  expect([1000, 4000, 5000, 20_000].map((ms) => outrunsPlayer([2, 2, 2], ms))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('a clip with one rung is complete after its first job', async () => {
  const params = { id: await uploadAttachment(lena, 'chat', { kind: 'video', content }) };
  await renderFirst(server.context, params);
  const fetched = vi.spyOn(files, 'localPath');
  await server.runJobs();
  expect(fetched).not.toHaveBeenCalled();
});
