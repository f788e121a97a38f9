import sharp from 'sharp';
import { expect, test } from 'vitest';
import { plainImage } from '../../../../testing/media.ts';
import { hasSrgbProfile } from './profile.ts';

const metadataWith = async (profile) =>
  sharp(await plainImage().withIccProfile(profile).jpeg().toBuffer()).metadata();

test('only a profile that changes no colour is passed over', async () => {
  const found = await Promise.all(
    ['srgb', 'p3', 'cmyk'].map(async (name) => hasSrgbProfile(await metadataWith(name))),
  );
  expect(found).toEqual([true, false, false]);
});
