import type { Camera } from '@spotter/domain/attachments/attachment';
import { MAX_PIXELS } from '@spotter/domain/attachments/limits';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { cameraOf } from './camera.ts';
import { heicToJpeg } from './heic.ts';
import { FileRefusal } from './refusal.ts';

// Each file is read once, so the cache would only hold memory.
sharp.cache(false);
// libvips would otherwise also parse SVG, TIFF and others before we could refuse them.
sharp.block({ operation: ['VipsForeignLoadTiff', 'VipsForeignLoadVips', 'VipsForeignLoadSvgFile'] });

const BOXES = {
  thumb: { width: 480, height: 480 },
  feed: { width: 1080, height: 1620 },
  screen: { width: 2560, height: 2560 },
  full: { width: 16_384, height: 16_384 },
};
const THUMBHASH_BOX = { width: 48, height: 48 };
const ANIMATION_BOX = { width: 640, height: 640 };
const HEAVY_PIXELS = 8_000_000;
const FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif'];

/** Renditions by file name. None carries metadata: sharp writes none unless asked to. */
type Renditions = Record<string, Buffer>;

interface Picture {
  width: number;
  height: number;
  thumbhash: string;
  camera: Camera | null;
  files: Renditions;
}

const within = (image: Sharp, box: { width: number; height: number }) =>
  image.resize({ ...box, fit: 'inside', withoutEnlargement: true });

// Cameras write harmless oddities that libjpeg warns about; a cut-off file is an error.
const open = (source: string | Buffer) =>
  sharp(source, { autoOrient: true, limitInputPixels: MAX_PIXELS, failOn: 'error' }).timeout({
    seconds: 120,
  });

const opaque = (image: Sharp) => image.flatten({ background: 'white' });

function broken(cause: unknown): never {
  throw new FileRefusal('broken_file', cause);
}

async function inspect(path: string) {
  const metadata = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch((error: Error) => {
      if (error.message.includes('unsupported image format'))
        throw new FileRefusal('unsupported_format', error);
      return broken(error);
    });
  if (!FORMATS.includes(metadata.format)) throw new FileRefusal('unsupported_format');
  if (metadata.width * metadata.height > MAX_PIXELS) throw new FileRefusal('too_many_pixels');
  return metadata;
}

/** A baseline JPEG or a plain PNG streams through. Any other is decoded whole, at up to 10 bytes a pixel. */
const isDecodedWhole = ({ format, isProgressive }: Metadata) =>
  isProgressive || !['jpeg', 'png'].includes(format);

const oneAtATime = pLimit(1);

/** Large files that are decoded whole take turns, so that memory holds one at most. */
function decoding<Result>(
  path: string,
  metadata: Metadata,
  work: (source: string | Buffer) => Promise<Result>,
) {
  const run = async () => work(metadata.compression === 'hevc' ? await heicToJpeg(path, metadata.icc) : path);
  const isHeavy = isDecodedWhole(metadata) && metadata.width * metadata.height > HEAVY_PIXELS;
  return (isHeavy ? oneAtATime(run) : run()).catch(broken);
}

async function thumbhashOf(image: Sharp) {
  const { data, info } = await within(image, THUMBHASH_BOX)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** What the feed needs, from one decode. A JPEG is decoded at up to an eighth of its size, which is the saving. */
export async function renderPreview(path: string): Promise<Picture> {
  const metadata = await inspect(path);
  const { data, info } = await decoding(path, metadata, (source) =>
    within(opaque(open(source)), BOXES.feed)
      .raw()
      .toBuffer({ resolveWithObject: true }),
  );
  const pixels = () => sharp(data, { raw: info });
  const [feed, thumb, thumbhash] = await Promise.all([
    pixels().jpeg({ quality: 84 }).toBuffer(),
    within(pixels(), BOXES.thumb).jpeg({ quality: 80 }).toBuffer(),
    thumbhashOf(pixels()),
  ]);
  return {
    ...metadata.autoOrient,
    thumbhash,
    camera: cameraOf(metadata.exif),
    files: { 'feed.jpg': feed, 'thumb.jpg': thumb },
  };
}

export async function renderLargeSizes(path: string): Promise<Renditions> {
  return decoding(path, await inspect(path), async (source) => {
    // Optimised coding would hold every coefficient in memory: 270 MB for 45 megapixels.
    const render = (size: 'screen' | 'full', quality: number) =>
      within(opaque(open(source)), BOXES[size])
        .jpeg({ quality, chromaSubsampling: '4:4:4', optimiseCoding: size === 'screen' })
        .toBuffer();
    return { 'screen.jpg': await render('screen', 86), 'full.jpg': await render('full', 90) };
  });
}

/** A still thumbnail, and the animation as WebP. */
export async function renderAnimation(path: string): Promise<Picture> {
  const { width, height, pages = 1 } = await inspect(path);
  if (width * height * pages > MAX_PIXELS) throw new FileRefusal('too_many_pixels');
  const still = await renderPreview(path);
  const frames = sharp(path, { animated: true, limitInputPixels: MAX_PIXELS }).timeout({ seconds: 120 });
  const animation = await within(frames, ANIMATION_BOX)
    .webp({ quality: 75, effort: 2 })
    .toBuffer()
    .catch(broken);
  return { ...still, files: { ...still.files, 'animation.webp': animation } };
}
