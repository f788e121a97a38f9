import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { plainImage } from '../../../testing/media.ts';
import { runCapped } from './capped.ts';
import { renderPicture } from './picture/picture.ts';

const folder = await mkdtemp(join(tmpdir(), 'spotter-caps-'));
afterAll(() => rm(folder, { recursive: true }));

/** Each test sets one of them lower. */
const ROOMY = { seconds: 3600, megabytes: 100_000 };
const refusal = { failure: 'processing_failed' };
const onLinux = test.runIf(process.platform === 'linux');

/** A small file within the pixel limit, whose decoder goes over the whole picture again for each of its scans. */
async function withRepeatedScan(repeats) {
  const jpeg = await plainImage(4000, 4000).jpeg({ progressive: true }).toBuffer();
  const lastTable = jpeg.lastIndexOf(Buffer.from([0xff, 0xc4]));
  const [start, scan, end] = [
    jpeg.subarray(0, -2),
    Buffer.from(jpeg.subarray(lastTable, -2)),
    jpeg.subarray(-2),
  ];
  // Repeated refinements draw warnings, and the decoder soon gives up. As a first pass, the scan may come again.
  scan[scan.indexOf(Buffer.from([0xff, 0xda])) + 9] = 0;
  const path = join(folder, 'bomb');
  await writeFile(path, Buffer.concat([start, ...Array(repeats).fill(scan), end]));
  return path;
}

test.each([91, 200_000])('a JPEG with its 10 scans and %i more is refused undecoded', async (repeats) => {
  const rendering = renderPicture('preview', await withRepeatedScan(repeats), folder, {
    ...ROOMY,
    seconds: 5,
  });
  await expect(rendering).rejects.toMatchObject({ failure: 'too_many_scans' });
});

test('a picture that keeps its decoder busy is refused at the deadline', async () => {
  const rendering = renderPicture('preview', await withRepeatedScan(90), folder, { ...ROOMY, seconds: 0.02 });
  await expect(rendering).rejects.toMatchObject(refusal);
  expect(await readdir(folder)).toEqual(['bomb']);
});

onLinux('a picture is refused once its decoder passes the cap on memory', async () => {
  const rendering = renderPicture('preview', await withRepeatedScan(90), folder, { ...ROOMY, megabytes: 20 });
  await expect(rendering).rejects.toMatchObject(refusal);
});

const ENDLESS_VIDEO = '-v error -re -f lavfi -i color=s=4000x4000:r=1 -f null -'.split(' ');

test('ffmpeg is stopped at its deadline', () =>
  expect(runCapped('ffmpeg', ENDLESS_VIDEO, { ...ROOMY, seconds: 0.2 })).rejects.toMatchObject(refusal));

onLinux('ffmpeg is stopped at its cap on memory', () =>
  expect(runCapped('ffmpeg', ENDLESS_VIDEO, { ...ROOMY, megabytes: 20 })).rejects.toMatchObject(refusal),
);

test('a program that is stopped by someone else says nothing about the file', () =>
  expect(runCapped('sh', ['-c', 'kill -9 $$'], ROOMY)).rejects.toMatchObject({ signal: 'SIGKILL' }));
