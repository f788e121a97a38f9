import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { PICTURE_SIZES, pictureUrl } from '@spotter/domain/attachments/files';
import ExifReader from 'exifreader';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import { download } from '../../testing/media.ts';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

vi.setConfig({ testTimeout: 120_000 });
const server = await startTestServer();
afterAll(server.stop);
const [author, reader] = [await server.member(), await server.member()];

const read = (name) => readFileSync(`../shared/data/photos/${name}`);
const files = Object.entries(JSON.parse(read('expected.json')));
const isVideo = ([, { mime }]) => mime.startsWith('video/');

async function asOthersSeeIt(name, kind = 'image') {
  const params = { id: await uploadPost(author, {}, [{ kind, content: read(name) }]) };
  await server.runJobs();
  return reader.api('GET /posts/:id', { params });
}

// The server reads metadata with libvips and exif-reader, so this library is an independent witness.
const privateTags = (file) =>
  Object.keys(ExifReader.load(file)).filter((tag) => /gps|serial|makernote|owner/i.test(tag));

const probe = (input) =>
  String(
    execFileSync('ffprobe', ['-v', 'error', '-show_format', '-show_streams', '-i', 'pipe:0'], { input }),
  );

test.each(files.filter((file) => !isVideo(file)))(
  '%s is served upright, with no place or serial',
  async (name, expected) => {
    if (expected.lat) expect(privateTags(read(name))).toContain('GPSLatitude');
    const { media, cameras } = await asOthersSeeIt(name);
    const served = await Promise.all(PICTURE_SIZES.map((size) => download(pictureUrl(media[0], size))));
    expect(served.flatMap(privateTags)).toEqual([]);

    const { width, height } = await sharp(served.at(-1)).metadata();
    const turned = expected.orientation > 4;
    expect([width, height]).toEqual(
      turned ? [expected.height, expected.width] : [expected.width, expected.height],
    );
    expect(cameras[0]?.model ?? null).toBe(expected.model);
  },
);

test.each(files.filter(isVideo))('%s streams upright, with no place', async (name, expected) => {
  expect(read(name).toString('latin1')).toMatch(/ISO6709|\xA9xyz|loci/);
  const [video] = (await asOthersSeeIt(name, 'video')).media;
  const report = probe(await download(`${video.baseUrl}/360-0.ts`));
  expect(report).not.toMatch(/TAG:.*(location|make|model)|codec_type=data|rotation/i);
  const [width, height] = ['width', 'height'].map((side) => Number(report.match(`\n${side}=(\\d+)`)[1]));
  const shape =
    expected.containerRotation % 180 ? expected.height / expected.width : expected.width / expected.height;
  expect(width / height).toBeCloseTo(shape, 1);
  const cover = await download(pictureUrl(video, 'feed'));
  expect(privateTags(cover)).toEqual([]);
  const coverSize = await sharp(cover).metadata();
  expect(coverSize.width / coverSize.height).toBeCloseTo(shape, 1);
});

test.each(files.filter(([name]) => name.endsWith('.heic')))(
  'the tiles of %s fall where a whole decode has them',
  async (name) => {
    const grey = (image) =>
      image.removeAlpha().greyscale().resize(400, 400, { fit: 'fill' }).raw().toBuffer();
    const { data, width, height } = await decodeHeic({ buffer: read(name) });
    const whole = await grey(sharp(data, { raw: { width, height, channels: 4 } }));
    const served = await grey(
      sharp(await download(pictureUrl((await asOthersSeeIt(name)).media[0], 'full'))),
    );
    expect(
      served.reduce((sum, value, index) => sum + Math.abs(value - whole[index]), 0) / served.length,
    ).toBeLessThan(2);
  },
);

test('an ordinary AVIF has the colours that libvips gives it', async () => {
  const name = 'nogps-srgb.avif';
  const small = (file) => sharp(file).removeAlpha().resize(200, 200, { fit: 'fill' }).raw().toBuffer();
  const whole = await small(read(name));
  const served = await small(await download(pictureUrl((await asOthersSeeIt(name)).media[0], 'full')));
  expect(
    served.reduce((sum, value, at) => sum + Math.abs(value - whole[at]), 0) / served.length,
  ).toBeLessThan(1);
});

test('a HEIC in Display P3 is converted to sRGB, which stretches its colours', async () => {
  const name = 'gps-nw-p3-iphone7.heic';
  async function colourfulness(image) {
    const pixels = await image.removeAlpha().resize(64, 64).raw().toBuffer();
    return pixels.reduce(
      (sum, value, index) => (index % 3 ? sum : sum + Math.abs(value - pixels[index + 2])),
      0,
    );
  }
  const { data, width, height } = await decodeHeic({ buffer: read(name) });
  const unconverted = await colourfulness(sharp(data, { raw: { width, height, channels: 4 } }));
  const served = await download(pictureUrl((await asOthersSeeIt(name)).media[0], 'feed'));
  expect((await colourfulness(sharp(served))) / unconverted).toBeGreaterThan(1.1);
});
