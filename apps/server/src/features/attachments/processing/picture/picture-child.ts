import { join } from 'node:path';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { UNREADABLE_EXIT_CODE } from '../refusal.ts';
import { needsBands, turnInBands, unpacked } from './bands.ts';
import { DECODING, SIZES, streams, type Sizes } from './picture-sizes.ts';
import { decodeInPlanes } from './planes.ts';

const [sizes, original, folder] = process.argv.slice(2) as [Sizes, string, string];

async function saved(name: string, image: Sharp) {
  await image.toFile(join(folder, name));
  return join(folder, name);
}

/** Gives nothing where libvips should read the file itself. It shrinks a JPEG or a WebP as it decodes a preview. */
async function decoderFor(path: string, metadata: Metadata) {
  const { format, compression, pages = 1 } = metadata;
  if (compression === 'hevc') return (await import('./heic.ts')).heicAsJpeg(path, metadata.icc, folder);
  const avif =
    compression === 'av1' && (await (await import('./avif.ts')).decodeAvif(path, metadata, folder));
  if (avif) return unpacked(avif);
  if (sizes !== 'large' || streams(metadata)) return undefined;
  if (format === 'webp' && pages === 1)
    return unpacked(await decodeInPlanes({ ...metadata, path, format: 'webp_pipe' }, folder));
  return unpacked(sharp(path, DECODING).keepExif());
}

/** A copy that is read line by line, so that the decoder's memory is free again for what follows. */
async function decoded(path: string) {
  const decoder = await decoderFor(path, await sharp(path).metadata());
  return decoder ? saved('decoded', decoder) : path;
}

/** The preview is turned after it has been shrunk, which takes little. */
async function turned(path: string) {
  const metadata = await sharp(path).metadata();
  if (sizes !== 'large' || !needsBands(metadata)) return path;
  return saved('turned', unpacked(await turnInBands(path, metadata, folder)));
}

try {
  await SIZES[sizes].render(await turned(await decoded(original)), folder);
} catch (error) {
  console.error(String(error));
  process.exitCode = UNREADABLE_EXIT_CODE;
}
