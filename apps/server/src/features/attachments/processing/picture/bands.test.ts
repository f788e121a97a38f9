import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { turnInBands } from './bands.ts';

const folder = await mkdtemp(join(tmpdir(), 'spotter-bands-'));
afterAll(() => rm(folder, { recursive: true }));

// Six colours, and too large for one band.
const colours = Buffer.from(Array.from({ length: 18 }, (_, index) => index * 14));
const picture = () =>
  sharp(colours, { raw: { width: 3, height: 2, channels: 3 } }).resize(4501, 3001, { kernel: 'nearest' });

test.each([3, 4, 5, 6, 7, 8])(
  'orientation %i gives the same pixels in bands as whole',
  async (orientation) => {
    const path = join(folder, 'picture.jpg');
    await picture().withMetadata({ orientation }).toFile(path);
    const banded = await (await turnInBands(path, await sharp(path).metadata(), folder)).raw().toBuffer();
    expect(banded.equals(await sharp(path, { autoOrient: true }).raw().toBuffer())).toBe(true);
  },
);
