import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_PIXELS } from '@spotter/domain/attachments/limits';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { hasSrgbProfile } from './profile.ts';

// Each file is read once, so the cache would only hold memory.
sharp.cache(false);
// libvips would otherwise also parse SVG, TIFF and others before we could refuse them.
sharp.block({ operation: ['VipsForeignLoadTiff', 'VipsForeignLoadVips', 'VipsForeignLoadSvgFile'] });

const THUMBHASH_FILE = 'thumbhash';

const BOXES = {
  thumbhash: { width: 48, height: 48 },
  thumb: { width: 480, height: 480 },
  animation: { width: 640, height: 640 },
  feed: { width: 1080, height: 1620 },
  screen: { width: 2560, height: 2560 },
  full: { width: 16_384, height: 16_384 },
};

export const PICTURE_CAPS = { seconds: 120, megabytes: 2000 };

// Cameras write harmless oddities that libjpeg warns about; a cut-off file is an error.
export const DECODING = { limitInputPixels: MAX_PIXELS, failOn: 'error' } as const;

/** A baseline JPEG or a plain PNG is read line by line. Any other is decoded whole. */
export const streams = ({ format, isProgressive }: Metadata) =>
  !isProgressive && ['jpeg', 'png'].includes(format);

const within = (image: Sharp, box: { width: number; height: number }) =>
  image.resize({ ...box, fit: 'inside', withoutEnlargement: true });

/** A file, and what its header says. */
export interface Picture {
  path: string;
  metadata: Metadata;
}

export const pictureAt = async (path: string): Promise<Picture> => ({
  path,
  metadata: await sharp(path).metadata(),
});

async function upright({ path, metadata }: Picture) {
  const ignoreIcc = await hasSrgbProfile(metadata);
  return sharp(path, { ...DECODING, autoOrient: true, ignoreIcc }).flatten({ background: 'white' });
}

async function thumbhashOf(image: Sharp) {
  const tiny = within(image, BOXES.thumbhash).ensureAlpha();
  const { data, info } = await tiny.raw().toBuffer({ resolveWithObject: true });
  return rgbaToThumbHash(info.width, info.height, data);
}

/** What the feed needs, from one decode. A JPEG is decoded at up to an eighth of its size, which is the saving. */
async function preview(picture: Picture, folder: string) {
  const { data, info } = await within(await upright(picture), BOXES.feed)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = () => sharp(data, { raw: info });
  await Promise.all([
    pixels().jpeg({ quality: 84 }).toFile(join(folder, 'feed.jpg')),
    within(pixels(), BOXES.thumb).jpeg({ quality: 80 }).toFile(join(folder, 'thumb.jpg')),
    thumbhashOf(pixels()).then((hash) => writeFile(join(folder, THUMBHASH_FILE), hash)),
  ]);
}

async function large(picture: Picture, folder: string) {
  // Optimised coding would hold every coefficient in memory: 270 MB for 45 megapixels.
  const render = async (size: 'screen' | 'full', quality: number) =>
    within(await upright(picture), BOXES[size])
      .jpeg({ quality, chromaSubsampling: '4:4:4', optimiseCoding: size === 'screen' })
      .toFile(join(folder, `${size}.jpg`));
  await render('screen', 86);
  await render('full', 90);
}

async function animation(picture: Picture, folder: string) {
  await preview(picture, folder);
  await within(sharp(picture.path, { ...DECODING, animated: true }), BOXES.animation)
    .webp({ quality: 75, effort: 2 })
    .toFile(join(folder, 'animation.webp'));
}

/** Each writes its files into a folder. None carries metadata: sharp writes none unless asked to. */
export const SIZES = {
  preview: { render: preview, files: ['feed.jpg', 'thumb.jpg'] },
  animation: { render: animation, files: ['feed.jpg', 'thumb.jpg', 'animation.webp'] },
  large: { render: large, files: ['screen.jpg', 'full.jpg'] },
};

export type Sizes = keyof typeof SIZES;

/** Of the preview in the folder. */
export const thumbhashIn = (folder: string) => readFile(join(folder, THUMBHASH_FILE), 'base64');
