import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { renderPicture } from './picture.ts';

const folder = await mkdtemp(join(tmpdir(), 'spotter-planes-'));
afterAll(() => rm(folder, { recursive: true }));

// No two of its turns and mirror images are alike. Its sides are odd, and it ends in the middle of a second band.
const chart = await sharp(join(import.meta.dirname, '../../../../testing/samples/chart.png'))
  .resize(301, 401, { fit: 'fill' })
  .removeAlpha()
  .toBuffer();
const turned = (orientation) => sharp(chart).withMetadata({ orientation });
const translucent = () => sharp(chart).ensureAlpha(0.5);

test.each([
  ...[1, 2, 3, 4, 5, 6, 7, 8].map((side) => [
    `an AVIF of orientation ${side}`,
    turned(side).avif({ effort: 0 }),
  ]),
  ['an AVIF in 4:2:0', sharp(chart).avif({ effort: 0, chromaSubsampling: '4:2:0' })],
  ['an AVIF of 10 bits', sharp(chart).avif({ effort: 0, bitdepth: 10 })],
  ['an AVIF in Display P3', sharp(chart).withIccProfile('p3').avif({ effort: 0 })],
  ['a lossless AVIF', sharp(chart).avif({ effort: 0, lossless: true })],
  ['a translucent AVIF', translucent().avif({ effort: 0 })],
  ['a turned WebP in Display P3', turned(7).withIccProfile('p3').webp()],
  ['a lossless WebP', sharp(chart).webp({ lossless: true })],
  ['a translucent WebP', translucent().webp()],
])('%s comes out as libvips decodes it', async (_, image) => {
  const path = join(folder, 'original');
  await writeFile(path, await image.toBuffer());
  await renderPicture('large', path, folder);

  const raw = (file) => sharp(file).raw().toBuffer({ resolveWithObject: true });
  const upright = sharp(path, { autoOrient: true }).flatten({ background: 'white' });
  const expected = await raw(await upright.jpeg({ quality: 90, chromaSubsampling: '4:4:4' }).toBuffer());
  const found = await raw(await readFile(join(folder, 'full.jpg')));
  expect(found.info).toEqual(expected.info);
  const difference = found.data.reduce((sum, value, at) => sum + Math.abs(value - expected.data[at]), 0);
  expect(difference / found.data.length).toBeLessThan(1.5);
});

test.each(['avif', 'webp'])('half of a picture in %s is refused', async (format) => {
  const [path, file] = [join(folder, 'half'), await sharp(chart).toFormat(format, { effort: 0 }).toBuffer()];
  await writeFile(path, file.subarray(0, file.length / 2));
  await expect(renderPicture('large', path, folder)).rejects.toMatchObject({ failure: 'broken_file' });
});
