import { readFileSync } from 'node:fs';
import { PICTURE_SIZES, pictureUrl, streamUrl } from '@spotter/domain/attachments/files';
import type { Post } from '@spotter/domain/posts/post';
import sharp from 'sharp';
import { download } from '../apps/server/src/testing/media.ts';
import { compose, onlyPost, originalOf, pressPublish } from './support/composer.ts';
import { finishEdit, openStudio, openTab, tap } from './support/studio.ts';
import { expect, test, type Member } from './support/test.ts';

interface Expected {
  mime: string;
  lat: number | null;
  lng: number | null;
  DateTimeOriginal: string | null;
  offset: string | null;
  orientation: number | null;
  containerRotation: number | null;
  width: number;
  height: number;
}

const FOLDER = '../shared/data/photos';
const expectations: Record<string, Expected> = JSON.parse(readFileSync(`${FOLDER}/expected.json`, 'utf8'));

function uprightSize({ width, height, orientation, containerRotation }: Expected) {
  const isTurned = (orientation ?? 1) > 4 || (containerRotation ?? 0) % 180 !== 0;
  return isTurned ? { width: height, height: width } : { width, height };
}

/** The mean difference of two pictures, from 0 to 255. */
async function difference(...pictures: [Buffer, Buffer]) {
  const [one, other] = await Promise.all(
    pictures.map((picture) => sharp(picture).resize(48, 48, { fit: 'fill' }).removeAlpha().raw().toBuffer()),
  );
  return one!.reduce((sum, value, index) => sum + Math.abs(value - other![index]!), 0) / one!.length;
}

async function streamFiles(url: string): Promise<Buffer[]> {
  const file = await download(url);
  if (!url.endsWith('.m3u8')) return [file];
  const names = file.toString().match(/[\w.-]+\.(m3u8|ts|m4s|mp4)/g) ?? [];
  return (await Promise.all(names.map((name) => streamFiles(new URL(name, url).href)))).flat();
}

async function expectNoPlaceIn({ media: [file], place }: Post) {
  expect(place).toBeNull();
  for (const size of PICTURE_SIZES) {
    const { exif, xmp, iptc } = await sharp(await download(pictureUrl(file!, size))).metadata();
    expect([exif, xmp, iptc]).toEqual([undefined, undefined, undefined]);
  }
  if (file!.kind !== 'video') return;
  const segments = await streamFiles(streamUrl(file!));
  expect(segments.length).toBeGreaterThan(0);
  for (const segment of segments)
    expect(segment.toString('latin1')).not.toMatch(/ISO6709|\xA9xyz|loci\0|[+-]\d\d\.\d{3,}[+-]\d+\.\d{3,}/);
}

for (const [name, expected] of Object.entries(expectations)) {
  test(`${name} goes through the composer`, async ({ member, server }) => {
    const [anna, ben] = [await member(), await member()];
    await compose(anna.page, `${FOLDER}/${name}`);
    await expect(anna.page.getByTestId('location-chip')).toHaveCount(expected.lat ? 1 : 0);
    await expect(anna.page.getByRole('img', { name: /^(Bild 1 von 1|Video)$/ })).toBeVisible();
    await pressPublish(anna.page);
    const post = await onlyPost(anna);
    await server.jobsDone();

    const file = post.media[0]!;
    expect((await originalOf(server, file.id)).equals(readFileSync(`${FOLDER}/${name}`))).toBe(true);
    expect({ width: file.width, height: file.height }).toEqual(uprightSize(expected));
    const point = { lat: expect.closeTo(expected.lat ?? 0, 4), lng: expect.closeTo(expected.lng ?? 0, 4) };
    expect(post.location).toEqual(expected.lat ? { ...point, source: 'exif', shared: false } : null);
    if (expected.DateTimeOriginal) {
      expect(post.takenAt.replace(/\D/g, '')).toBe(expected.DateTimeOriginal.replace(/\D/g, ''));
      expect(post.takenOffsetMinutes).toBe(expected.offset && parseInt(expected.offset) * 60);
    }
    if (/^orientation-\d\./.test(name)) {
      expect(
        await difference(
          await download(pictureUrl(file, 'feed')),
          readFileSync(`${FOLDER}/orientation-1.jpg`),
        ),
      ).toBeLessThan(5);
    }

    const seen = await ben.api('GET /posts/:id', { params: { id: post.id } });
    expect(seen.location).toBeNull();
    await expectNoPlaceIn(seen);
  });
}

async function publishTwice(name: string, plain: Member, edited: Member) {
  await compose(plain.page, `${FOLDER}/${name}`);
  await pressPublish(plain.page);
  await compose(edited.page, `${FOLDER}/${name}`);
  await openStudio(edited.page);
  await openTab(edited.page, 'Text');
  await tap(edited.page, 'Signatur');
  await finishEdit(edited.page);
  await pressPublish(edited.page);
  return Promise.all([plain, edited].map(async (author) => (await onlyPost(author)).media[0]!));
}

for (const name of [
  'orientation-5.jpg',
  'nogps-adobergb-canon-7d.jpg',
  'nogps-rotated-offset-plus1-iphone13.heic',
  'gps-ne-htc.webp',
  'nogps-srgb.avif',
  'nogps-plot.png',
]) {
  test(`${name} leaves the studio as the server renders it`, async ({ member }) => {
    const [plain, edited] = await publishTwice(name, await member(), await member());
    expect(edited).toMatchObject(uprightSize(expectations[name]!));
    const feedPicture = (file: Post['media'][number]) => download(pictureUrl(file, 'feed'));
    expect(await difference(await feedPicture(plain!), await feedPicture(edited!))).toBeLessThan(1.5);
  });
}
