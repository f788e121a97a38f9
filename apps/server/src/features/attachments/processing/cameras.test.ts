// Files that imitate what real cameras and phones write.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pictureUrl } from '@spotter/domain/attachments/files';
import { sourceOf } from '@spotter/domain/capture/capture';
import { mediaTypeOf } from '@spotter/domain/capture/media-type';
import { readPhoto } from '@spotter/domain/capture/photo';
import { readVideo } from '@spotter/domain/capture/video';
import { readWords } from '@spotter/domain/reading/words/read-words';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { download, recording, uploadAttachment } from '../../../testing/media.ts';
import { startTestServer } from '../../../testing/server.ts';
import { probe } from './ffmpeg.ts';

const server = await startTestServer();
afterAll(server.stop);
const lena = await server.member();

const sample = (name) => readFile(join(import.meta.dirname, '../../../testing/samples', name));

async function processed(kind, content) {
  const id = await uploadAttachment(lena, 'chat', { kind, content });
  await server.runJobs();
  const file = await lena.api('GET /attachments/:id', { params: { id } });
  expect(file.status).toBe('ready');
  return file;
}

async function saved(file, name) {
  const path = join(server.context.settings.DATA_DIR, name);
  await writeFile(path, await download(`${file.baseUrl}/${name}`));
  return path;
}

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
const pixelsOf = (picture) => sharp(picture).resize(60, 40).removeAlpha().raw().toBuffer();

// The chart with its white at 203 nits, which is where HDR puts paper white.
test.each([
  ["a camera's HEIF in PQ", 'hdr-pq.HIF'],
  ['an AVIF in PQ', 'hdr-pq.avif'],
  ['an AVIF in HLG', 'hdr-hlg.avif'],
])('%s looks like the ordinary picture', async (_, name) => {
  const [photo, chart] = [
    await processed('image', await sample(name)),
    await pixelsOf(await sample('chart.png')),
  ];
  for (const size of ['feed', 'full']) {
    const pixels = await pixelsOf(await download(pictureUrl(photo, size)));
    expect(mean([...pixels].map((value, at) => Math.abs(value - chart[at])))).toBeLessThan(8);
  }
});

test('a clip whose first sound is spatial plays with its ordinary sound', async () => {
  const { streams } = await probe(
    await saved(await processed('video', await sample('apac-first.mov')), '360-0.ts'),
  );
  expect(streams.map(({ codec_name }) => codec_name)).toEqual(['h264', 'aac']);
});

/** How much a line differs from the next one, against the one after that. Combing makes it large. */
async function combingOf(picture) {
  const { data, info } = await sharp(picture).greyscale().raw().toBuffer({ resolveWithObject: true });
  const step = (lines) =>
    mean(
      data.subarray(0, -2 * info.width).map((value, at) => Math.abs(value - data[at + lines * info.width])),
    );
  return step(1) / step(2);
}

test.each(['interlaced-1080i.mp4', 'camcorder.MTS'])('%s is taken, and has no combs', async (name) => {
  expect(mediaTypeOf(await sample(name))).toMatch(/^video\//);
  const video = await processed('video', await sample(name));
  const frame = await recording(
    'png',
    `-i ${await saved(video, '1080.ts')} -vf select=gte(n\\,3) -frames:v 1`,
  );
  expect(await combingOf(frame)).toBeLessThan(1);
});

test("a camera's clip has the camera's own clock and zone", async () => {
  const { capture } = await readVideo(sourceOf(await sample('camera-local-time.mov')));
  expect(capture).toMatchObject({ takenAt: '2026-07-14T22:30:05', offsetMinutes: 120 });
});

test('a photo with only XMP has its date and place', async () => {
  const { capture } = await readPhoto(sourceOf(await sample('xmp-only.jpg')), 'image/jpeg');
  const point = { lat: expect.closeTo(50.04), lng: expect.closeTo(8.56) };
  expect(capture).toEqual({ takenAt: '2026-07-14T18:30:05', offsetMinutes: 120, point });
});

test("a messenger's copy has the day of its name", async () => {
  const path = 'IMG-20260714-WA0007.jpg';
  const { capture, words } = await readPhoto(sourceOf(await sample(path)), 'image/jpeg');
  expect(readWords({ path, words, takenAt: capture.takenAt }, '2027-01-05').day).toBe('2026-07-14');
});
