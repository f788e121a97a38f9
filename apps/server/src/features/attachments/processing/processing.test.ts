import { crc32 } from 'node:zlib';
import { audioUrl, PICTURE_SIZES, pictureUrl, streamUrl } from '@spotter/domain/attachments/files';
import sharp from 'sharp';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { heicPhoto } from '../../../testing/heic.ts';
import { download, plainImage, recording, uploadAttachment } from '../../../testing/media.ts';
import { startTestServer } from '../../../testing/server.ts';

vi.setConfig({ testTimeout: 120_000 });
const server = await startTestServer();
afterAll(server.stop);
const lena = await server.member();

async function processed(kind, content, options = {}) {
  const id = await uploadAttachment(lena, 'chat', { kind, content, ...options });
  await server.runJobs();
  return lena.api('GET /attachments/:id', { params: { id } });
}

const sizeOf = async (url) => {
  const { width, height } = await sharp(await download(url)).metadata();
  return [width, height];
};

async function expectColour(url, rgb) {
  const { channels } = await sharp(await download(url)).stats();
  rgb.forEach((value, index) => expect(Math.abs(channels[index].mean - value)).toBeLessThan(12));
}

describe('pictures', () => {
  test('are turned upright, in four sizes that hold no metadata', async () => {
    const exif = {
      IFD2: { BodySerialNumber: 'SN4711' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 2/1 0/1' },
    };
    const original = await plainImage(3000, 2000)
      .withMetadata({ orientation: 6 })
      .withExifMerge(exif)
      .jpeg()
      .toBuffer();
    expect(original.includes('SN4711')).toBe(true);
    const picture = await processed('image', original);
    expect(picture).toMatchObject({ width: 2000, height: 3000, thumbhash: expect.any(String) });
    const urls = PICTURE_SIZES.map((size) => pictureUrl(picture, size));
    expect(await Promise.all(urls.map(sizeOf))).toEqual([
      [320, 480],
      [1080, 1620],
      [1707, 2560],
      [2000, 3000],
    ]);
    for (const file of await Promise.all(urls.map(download))) {
      expect(await sharp(file).metadata()).not.toHaveProperty('exif');
      expect(file.includes('SN4711')).toBe(false);
    }
  });

  test.each([
    ['PNG', (image) => image.png()],
    ['16-bit PNG', (image) => image.toColourspace('rgb16').png()],
    ['interlaced PNG', (image) => image.png({ progressive: true })],
    ['progressive JPEG in Display P3', (image) => image.withIccProfile('p3').jpeg({ progressive: true })],
    ['WebP', (image) => image.webp()],
    ['AVIF', (image) => image.avif({ effort: 0 })],
    ['Display P3', (image) => image.withIccProfile('p3').jpeg()],
  ])('keep their colours from %s', async (_, encode) => {
    const picture = await processed('image', await encode(plainImage(60, 40, '#c83c32')).toBuffer());
    await expectColour(pictureUrl(picture, 'feed'), [200, 60, 50]);
    await expectColour(pictureUrl(picture, 'full'), [200, 60, 50]);
  });

  const redAboveBlue = () => plainImage(300, 200, 'red').extend({ bottom: 200, background: 'blue' });
  const onItsSide = () => redAboveBlue().withMetadata({ orientation: 6 });

  test.each([
    ['progressive JPEG', () => onItsSide().jpeg({ progressive: true }).toBuffer()],
    ['WebP', () => onItsSide().webp().toBuffer()],
    ['AVIF', () => onItsSide().avif({ effort: 0 }).toBuffer()],
    ['HEIC', () => heicPhoto(300, 400, 'color=red:s=512x200,pad=512:512:color=blue')],
  ])('are turned upright from %s', async (_, make) => {
    const picture = await processed('image', await make());
    expect(picture).toMatchObject({ width: 400, height: 300 });
    for (const url of PICTURE_SIZES.map((size) => pictureUrl(picture, size))) {
      const { data, info } = await sharp(await download(url))
        .raw()
        .toBuffer({ resolveWithObject: true });
      const isRed = (x) => data[3 * (290 * info.width + x)] > 200;
      expect([info.width, info.height, isRed(10), isRed(390)]).toEqual([400, 300, false, true]);
    }
  });

  test("a HEIC's grid of tiles is turned without its padding", async () => {
    const picture = await processed(
      'image',
      await heicPhoto(700, 600, 'color=red:s=512x44,pad=512:512:color=blue'),
    );
    const { data, info } = await sharp(await download(pictureUrl(picture, 'full')))
      .raw()
      .toBuffer({ resolveWithObject: true });
    const isRed = (x) => data[3 * (690 * info.width + x)] > 200;
    expect([info.width, info.height, ...[20, 66, 110, 535, 580].map(isRed)]).toEqual([
      600,
      700,
      false,
      true,
      false,
      false,
      true,
    ]);
  });

  test('may be grey, CMYK, a single pixel or a thin strip', async () => {
    for (const image of [
      plainImage().toColourspace('b-w').png(),
      plainImage().toColourspace('cmyk').jpeg(),
      plainImage(1, 1).png(),
      plainImage(9000, 2).png(),
      plainImage(2, 9000).png(),
    ]) {
      expect((await processed('image', await image.toBuffer())).status).toBe('ready');
    }
  });

  test('a GIF keeps moving', async () => {
    const gif = await processed('gif', await recording('gif', '-f lavfi -i testsrc=s=64x48:r=5:d=1'));
    expect(gif).toMatchObject({ width: 64, height: 48 });
    expect(await sharp(await download(pictureUrl(gif, 'feed'))).metadata()).toMatchObject({
      format: 'webp',
      pages: 5,
    });
  });
});

describe('video', () => {
  const RED_THEN_BLUE =
    '-f lavfi -i color=red:s=1280x720:r=10:d=1[a];color=blue:s=1280x720:r=10:d=1[b];[a][b]concat';

  test('becomes HLS with every rung up to its size, its chosen cover and no place', async () => {
    const original = await recording(
      'mp4',
      `${RED_THEN_BLUE} -f lavfi -i sine=d=2 -metadata location=+50.0379+008.5622/ -metadata title=SECRET`,
    );
    const video = await processed('video', original, { coverTimeMs: 1500 });
    expect(video).toMatchObject({ width: 1280, height: 720, durationMs: 2000 });
    await expectColour(pictureUrl(video, 'feed'), [0, 0, 255]);
    const master = String(await download(streamUrl(video)));
    expect(master.match(/RESOLUTION=.*\n.*/g)).toEqual([
      'RESOLUTION=640x360\n360.m3u8',
      'RESOLUTION=1280x720\n720.m3u8',
    ]);
    expect(String(await download(`${video.baseUrl}/720.m3u8`))).toMatch(
      /#EXT-X-BYTERANGE:\d+@0\n720\.ts\n#EXT-X-ENDLIST/,
    );
    expect((await download(`${video.baseUrl}/720.ts`)).toString('latin1')).not.toMatch(/SECRET|50\.0379/);
    const part = await fetch(`${video.baseUrl}/720.ts`, { headers: { range: 'bytes=0-187' } });
    expect([part.status, (await part.arrayBuffer()).byteLength]).toEqual([206, 188]);
  });

  test('a cover time past the end gives the last frame', async () => {
    const video = await processed('video', await recording('mp4', RED_THEN_BLUE), { coverTimeMs: 9000 });
    await expectColour(pictureUrl(video, 'thumb'), [0, 0, 255]);
  });

  test.each([
    [
      'silent HEVC in HDR',
      'mov',
      '-c:v libx265 -x265-params log-level=none -pix_fmt yuv420p10le -color_trc arib-std-b67 -color_primaries bt2020 -colorspace bt2020nc',
    ],
    ["a browser's WebM that states no length", 'webm', '-c:v libvpx -live 1'],
  ])('takes %s', async (_, extension, codec) => {
    const video = await processed(
      'video',
      await recording(extension, `-f lavfi -i testsrc=s=320x180:r=10:d=1 ${codec}`),
    );
    expect(video).toMatchObject({ status: 'ready', width: 320, height: 180, durationMs: 1000 });
  });
});

test('a voice message becomes AAC, with its length and waveform', async () => {
  const voice = await processed(
    'audio',
    await recording('webm', '-f lavfi -i sine=d=1,apad=whole_dur=2 -c:a libopus -live 1'),
  );
  expect(voice.durationMs).toBeCloseTo(2000, -2);
  expect([voice.waveform.length, voice.waveform[10] > 90, voice.waveform[40]]).toEqual([48, true, 0]);
  const response = await fetch(audioUrl(voice));
  expect(response.headers.get('content-type')).toBe('audio/mp4');
  expect(Buffer.from(await response.arrayBuffer()).includes('mp4a')).toBe(true);
});

async function pixelBomb() {
  const png = await plainImage().png().toBuffer();
  png.writeUInt32BE(50_000, 16);
  png.writeUInt32BE(50_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

const firstHalf = (file) => file.subarray(0, file.length / 2);
const text = (content) => Buffer.from(content);
const TEN_SECONDS = '-f lavfi -i testsrc=s=160x90:r=10:d=10';
const FOUR_MINUTES = '-f lavfi -i color=s=16x16:r=1:d=240';

test.each([
  ['text as a picture', 'image', 'unsupported_format', () => text('Not a picture at all.')],
  [
    'SVG',
    'image',
    'unsupported_format',
    () => text('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  [
    'half a JPEG',
    'image',
    'broken_file',
    async () => firstHalf(await plainImage(2000, 2000).jpeg().toBuffer()),
  ],
  [
    'half a progressive JPEG',
    'image',
    'broken_file',
    async () => firstHalf(await plainImage(2000, 2000).jpeg({ progressive: true }).toBuffer()),
  ],
  ['a pixel bomb', 'image', 'too_many_pixels', pixelBomb],
  ['a picture as video', 'video', 'unsupported_format', () => plainImage().png().toBuffer()],
  ['sound as video', 'video', 'unsupported_format', () => recording('m4a', '-f lavfi -i sine=d=1')],
  [
    'a playlist as video',
    'video',
    'unsupported_format',
    () => text('#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nother.ts\n'),
  ],
  [
    'a list of files as video',
    'video',
    'unsupported_format',
    () => text('ffconcat version 1.0\nfile other.ts\n'),
  ],
  [
    'half a video',
    'video',
    'broken_file',
    async () => firstHalf(await recording('mp4', `${TEN_SECONDS} -movflags +faststart`)),
  ],
  [
    'half a long video',
    'video',
    'broken_file',
    async () =>
      firstHalf(await recording('mp4', '-f lavfi -i testsrc=s=160x90:r=5:d=60 -movflags +faststart')),
  ],
  ['four minutes of video', 'video', 'too_long', () => recording('mp4', FOUR_MINUTES)],
  [
    'four minutes that state no length',
    'video',
    'too_long',
    () => recording('webm', `${FOUR_MINUTES} -c:v libvpx -live 1`),
  ],
])('%s fails with its reason', async (_, kind, failure, make) => {
  const file = await processed(kind, await make());
  expect(file).toMatchObject({ status: 'failed', failure });
  expect((await fetch(pictureUrl(file, 'feed'))).status).toBe(404);
});
