import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { plainImage } from '../../../testing/media.ts';
import { runCapped } from './capped.ts';
import { renderPicture } from './picture.ts';

const folder = await mkdtemp(join(tmpdir(), 'spotter-caps-'));
afterAll(() => rm(folder, { recursive: true }));

/** Each test sets one of them lower. Without that cap, its work would outlast the test. */
const ROOMY = { seconds: 3600, megabytes: 100_000 };
const refusal = { failure: 'processing_failed' };
const onLinux = test.runIf(process.platform === 'linux');

/** A small file within the pixel limit, whose decoder goes over the whole picture again for each of its scans. */
async function scanBomb() {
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
  await writeFile(path, Buffer.concat([start, ...Array(200_000).fill(scan), end]));
  return path;
}

test('a picture that keeps its decoder busy is refused at the deadline', async () => {
  const rendering = renderPicture('preview', await scanBomb(), folder, { ...ROOMY, seconds: 1 });
  await expect(rendering).rejects.toMatchObject(refusal);
  expect(await readdir(folder)).toEqual(['bomb']);
});

onLinux('a picture is refused once its decoder passes the cap on memory', async () => {
  const rendering = renderPicture('preview', await scanBomb(), folder, { ...ROOMY, megabytes: 70 });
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
