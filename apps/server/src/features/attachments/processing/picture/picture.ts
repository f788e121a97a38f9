import { fileURLToPath } from 'node:url';
import { MAX_PIXELS } from '@spotter/domain/attachments/limits';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { isDiskFull } from '../../../../core/disk-full.ts';
import { runCapped } from '../capped.ts';
import { FileRefusal, UNREADABLE_EXIT_CODE } from '../refusal.ts';
import { cameraOf } from './camera.ts';
import { PICTURE_CAPS, SIZES, streams, type Sizes } from './picture-sizes.ts';
import { hasTooManyScans } from './scans.ts';

const CHILD = fileURLToPath(new URL('./picture-child.ts', import.meta.url));
/** glibc would otherwise keep the blocks of pixels that are freed. */
const CHILD_ENV = { MALLOC_MMAP_THRESHOLD_: String(2 ** 16) };
const FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif'];
const SMALL = { pixels: 8_000_000, side: 16_384 };

function broken(cause: unknown): never {
  throw isDiskFull(cause) ? cause : new FileRefusal('broken_file', cause);
}

async function inspect(path: string, sizes: Sizes) {
  const metadata = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch((error: Error) => {
      if (error.message.includes('unsupported image format'))
        throw new FileRefusal('unsupported_format', error);
      return broken(error);
    });
  const { format, width, height, pages = 1 } = metadata;
  if (!FORMATS.includes(format)) throw new FileRefusal('unsupported_format');
  if (width * height * (sizes === 'animation' ? pages : 1) > MAX_PIXELS)
    throw new FileRefusal('too_many_pixels');
  if (format === 'jpeg' && metadata.isProgressive && (await hasTooManyScans(path)))
    throw new FileRefusal('too_many_scans');
  return metadata;
}

const isSmall = ({ width, height }: Metadata) =>
  width * height <= SMALL.pixels && Math.max(width, height) <= SMALL.side;

/** Where the header alone shows that the work is little, it is spared the start of a process. */
const isLight = (metadata: Metadata, sizes: Sizes) =>
  streams(metadata) && (isSmall(metadata) || (metadata.format === 'jpeg' && sizes === 'preview'));

/** Large pictures take turns, so that memory holds one at most. */
const oneAtATime = pLimit(1);

/** Writes the sizes into the folder. A decoder that crashes or passes its caps takes only its own process along. */
export async function renderPicture(sizes: Sizes, path: string, folder: string, caps = PICTURE_CAPS) {
  const metadata = await inspect(path, sizes);
  const inChild = () =>
    runCapped(process.execPath, [CHILD, sizes, path, folder], caps, { env: CHILD_ENV }).catch(
      (error: { code?: unknown }) => {
        if (error.code === UNREADABLE_EXIT_CODE) broken(error);
        throw error;
      },
    );
  if (isLight(metadata, sizes)) await SIZES[sizes].render({ path, metadata }, folder).catch(broken);
  else await (isSmall(metadata) ? inChild() : oneAtATime(inChild));
  return { ...metadata.autoOrient, camera: cameraOf(metadata.exif), files: SIZES[sizes].files };
}
