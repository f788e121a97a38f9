import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { parseOffset, parseWallClock, sourceOf } from './capture.ts';
import { mediaTypeOf } from './media-type.ts';
import { readPhoto } from './photo.ts';
import { readVideo } from './video.ts';

interface Expected {
  mime: string;
  lat: number | null;
  lng: number;
  DateTimeOriginal: string | null;
  offset: string | null;
  model: string | null;
  profile: string | null;
  durationS: number;
}

const GAMUTS: Record<string, string> = { 'Display P3': 'p3', 'Adobe RGB (1998)': 'adobe' };
const read = (name: string) => readFileSync(`../shared/data/photos/${name}`);
const files = Object.entries<Expected>(JSON.parse(read('expected.json').toString()));

test.each(files)('%s reads as ExifTool reads it', async (name, expected) => {
  const bytes = new Uint8Array(read(name));
  const type = mediaTypeOf(bytes)!;
  const point = expected.lat
    ? { lat: expect.closeTo(expected.lat, 4), lng: expect.closeTo(expected.lng, 4) }
    : null;
  expect(type).toBe(expected.mime);

  if (type.startsWith('video/')) {
    const durationMs = Math.round(expected.durationS * 1000);
    expect(await readVideo(sourceOf(bytes))).toMatchObject({ durationMs, capture: { point } });
    return;
  }
  const { capture, camera, gamut } = await readPhoto(sourceOf(bytes), type);
  expect(capture).toEqual({
    point,
    takenAt: parseWallClock(expected.DateTimeOriginal ?? undefined),
    offsetMinutes: parseOffset(expected.offset ?? undefined),
  });
  expect(camera?.model ?? null).toBe(expected.model);
  expect(gamut).toBe(GAMUTS[expected.profile ?? ''] ?? 'srgb');
});
