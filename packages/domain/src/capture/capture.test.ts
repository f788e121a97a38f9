import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { NO_CAPTURE, parseOffset, parseWallClock, pointOf, sourceOf } from './capture.ts';
import { mediaTypeOf } from './media-type.ts';
import { readPhoto } from './photo.ts';
import { readVideo } from './video.ts';

const bytes = (text: string) => new Uint8Array(Buffer.from(text, 'latin1'));
const uint32 = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex').toString('latin1');
const box = (type: string, content: string) => `${uint32(content.length + 8)}${type}${content}`;

test.each([
  ['2027:05:03 23:30:00', '2027-05-03T23:30:00'],
  ['2027-05-03T23:30:12+0200', '2027-05-03T23:30:12'],
  ['2027/05/03 23:30', '2027-05-03T23:30:00'],
  ['0000:00:00 00:00:00', null],
  ['    :  :     :  :  ', null],
  ['2027:02:30 10:00:00', null],
])('the camera time "%s" is %s', (text, expected) => expect(parseWallClock(text)).toBe(expected));

test('offsets keep their sign and their minutes', () => {
  expect(['+05:45', '-03:30', '-00:00', '   :  '].map(parseOffset)).toEqual([345, -210, 0, null]);
});

test('0,0, empty and impossible coordinates are no place', () => {
  expect([pointOf(0, 0), pointOf(NaN, 8), pointOf(null, null), pointOf(91, 8)]).toEqual([
    null,
    null,
    null,
    null,
  ]);
  expect(pointOf(51.5, 0)).toEqual({ lat: 51.5, lng: 0 });
});

test.each([
  [box('ftyp', 'heic\0\0\0\0mif1'), 'image/heic'],
  [box('ftyp', 'mif1\0\0\0\0avif'), 'image/avif'],
  [box('ftyp', 'qt  '), 'video/quicktime'],
  [box('ftyp', 'crx '), 'image/x-raw'],
  ['#EXTM3U\n', null],
])('the type is told by content: %#', (head, type) => expect(mediaTypeOf(bytes(head))).toBe(type));

test('a clip gives its length, time and place from behind its media data', async () => {
  const header = box('mvhd', [0, 0, 0, 600, 108_600].map(uint32).join('').padEnd(100, '\0'));
  const metadata = box('meta', '+47.4647+008.5492+432.000/2027-05-03T23:30:00+0200');
  const clip = box('ftyp', 'qt  qt  ') + box('mdat', 'x'.repeat(5000)) + box('moov', header + metadata);
  expect(await readVideo(sourceOf(bytes(clip)))).toEqual({
    durationMs: 181_000,
    capture: { takenAt: '2027-05-03T23:30:00', offsetMinutes: 120, point: { lat: 47.4647, lng: 8.5492 } },
  });
});

test('damaged files read as having no facts', async () => {
  const damaged = fc.asyncProperty(fc.string({ unit: 'binary-ascii', maxLength: 200 }), async (noise) => {
    const photo = await readPhoto(sourceOf(bytes(`\xFF\xD8\xFF\xE1${noise}`)), 'image/jpeg');
    const video = await readVideo(sourceOf(bytes(box('moov', box('mvhd', noise)))));
    expect([photo.capture, video.capture.point]).toEqual([NO_CAPTURE, null]);
  });
  await fc.assert(damaged, { seed: 1 });
});
