import { readFile } from 'node:fs/promises';
import { sourceOf } from '@spotter/domain/capture/capture';
import { mediaTypeOf } from '@spotter/domain/capture/media-type';
import { readPhoto } from '@spotter/domain/capture/photo';
import { readVideo } from '@spotter/domain/capture/video';
import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import { storage } from '../../services/storage/index.ts';
import { download, plainImage, recording } from '../../testing/media.ts';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);
const lena = await server.member();

const tagged = () =>
  plainImage().withExif({
    IFD2: { DateTimeOriginal: '2026:07:14 18:30:05' },
    IFD3: {
      GPSLatitudeRef: 'N',
      GPSLatitude: '50/1 2/1 0/1',
      GPSLongitudeRef: 'E',
      GPSLongitude: '8/1 33/1 0/1',
    },
  });

async function originalOf(id) {
  await server.runJobs();
  const { media } = await lena.api('GET /posts/:id', { params: { id } });
  return download((await lena.api('GET /attachments/:id/original', { params: media[0] })).url);
}

const captureOf = async (file) => (await readPhoto(sourceOf(file), mediaTypeOf(file))).capture;
const pixelsOf = (file) => sharp(file).raw().toBuffer();

test.each([
  ['JPEG', () => tagged().jpeg().toBuffer()],
  ['PNG', () => tagged().png().toBuffer()],
  ['WebP', () => tagged().webp().toBuffer()],
  ['AVIF', () => tagged().avif().toBuffer()],
  ['XMP', () => readFile(new URL('../../testing/samples/xmp-only.jpg', import.meta.url))],
])('%s that is posted with no location loses its place, and nothing else', async (_, make) => {
  const content = await make();
  const before = await captureOf(content);
  expect(before.point).not.toBeNull();
  const original = await originalOf(await uploadPost(lena, {}, [{ content }]));
  expect(await captureOf(original)).toEqual({ ...before, point: null });
  expect(await pixelsOf(original)).toEqual(await pixelsOf(content));
});

test.each(['', '-movflags use_metadata_tags '])('a clip loses its place too %s', async (flags) => {
  const key = flags ? 'com.apple.quicktime.location.ISO6709' : 'location';
  const content = await recording(
    'mov',
    `-f lavfi -i testsrc=s=160x90:d=1 ${flags}-metadata ${key}=+50.0400+008.5600/`,
  );
  expect((await readVideo(sourceOf(content))).capture.point).not.toBeNull();
  const original = await originalOf(await uploadPost(lena, {}, [{ content, kind: 'video' }]));
  expect(await readVideo(sourceOf(original))).toMatchObject({ durationMs: 1000, capture: { point: null } });
});

test('an original keeps its place, byte for byte, until the location is cleared', async () => {
  const content = await tagged().jpeg().toBuffer();
  const id = await uploadPost(lena, { location: { lat: 50.03, lng: 8.55, source: 'exif', shared: false } }, [
    { content },
  ]);
  expect(await originalOf(id)).toEqual(content);
  await lena.api('PATCH /posts/:id', { params: { id }, body: { location: null } });
  expect((await captureOf(await originalOf(id))).point).toBeNull();
});

test('an original with no place is not fetched to be cleared', async () => {
  const fetched = vi.spyOn(server.context.use(storage), 'localPath');
  await originalOf(await uploadPost(lena, {}, [{ content: await plainImage().jpeg().toBuffer() }]));
  // For the first sizes, and for the large ones.
  expect(fetched).toHaveBeenCalledTimes(2);
});
