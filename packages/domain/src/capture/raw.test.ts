import sharp from 'sharp';
import { expect, test } from 'vitest';
import { mediaTypeOf } from './media-type.ts';
import { embeddedJpeg, readRaw, withOrientation } from './raw.ts';

const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } }).jpeg();
const tagged = (image) =>
  image
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Model: 'Z 8' }, IFD2: { DateTimeOriginal: '2026:07:14 18:30:05' } });

const tiff = (await sharp(await tagged(picture(8, 8)).toBuffer()).metadata()).exif.subarray(6);
const [thumbnail, preview, full] = await Promise.all(
  [160, 900, 1500].map((width) => picture(width, width / 2).toBuffer()),
);
const sensorData = Buffer.from('ffd8ffc3000b0e4000400001011100ffda00020102ffd9ffd8ff', 'hex');
const text = (letters) => Buffer.from(letters, 'latin1');

test.each([
  ['Nikon, Sony and DNG', [tiff, thumbnail, full, sensorData, preview]],
  ['Olympus', [text('IIRO'), tiff.subarray(4), full, sensorData]],
  ["Canon's CR3", [text('\0\0\0\x18ftypcrx \0\0\0\0CMT1'), tiff, preview, full, sensorData]],
  ['Fujifilm', [text('FUJIFILMCCD-RAW '), await tagged(picture(1500, 750)).toBuffer(), sensorData]],
])('a file laid out as by %s gives its largest picture, upright, and its data', async (_, parts) => {
  const raw = new Uint8Array(Buffer.concat(parts));
  expect(mediaTypeOf(raw)).toMatch(/^image\/(tiff|x-raw)$/);
  const jpeg = embeddedJpeg(raw);
  const { facts, orientation } = readRaw(raw, jpeg);
  expect(facts).toMatchObject({ capture: { takenAt: '2026-07-14T18:30:05' }, camera: { model: 'Z 8' } });
  const { info } = await sharp(withOrientation(jpeg, orientation))
    .autoOrient()
    .toBuffer({ resolveWithObject: true });
  expect([info.width, info.height]).toEqual([750, 1500]);
});

test('a thumbnail is not taken for the picture', () =>
  expect(embeddedJpeg(Buffer.concat([tiff, thumbnail, sensorData]))).toBeNull());
