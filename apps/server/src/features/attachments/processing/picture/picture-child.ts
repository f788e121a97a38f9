import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { UNREADABLE_EXIT_CODE } from '../refusal.ts';
import { needsBands, turnInBands, unpacked } from './bands.ts';
import { DECODING, pictureAt, SIZES, streams, type Picture, type Sizes } from './picture-sizes.ts';
import { decodeInPlanes } from './planes.ts';

const [sizes, original, folder] = process.argv.slice(2) as [Sizes, string, string];

async function saved(name: string, image: Sharp) {
  await image.toFile(join(folder, name));
  return pictureAt(join(folder, name));
}

/** Gives nothing where libvips should read the file itself. It shrinks a JPEG or a WebP as it decodes a preview. */
async function decoderFor({ path, metadata }: Picture) {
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
async function decoded(picture: Picture) {
  const decoder = await decoderFor(picture);
  return decoder ? saved('decoded', decoder) : picture;
}

/** The preview is turned after it has been shrunk, which takes little. */
async function turned(picture: Picture) {
  const { path, metadata } = picture;
  if (sizes !== 'large' || !needsBands(metadata)) return picture;
  return saved('turned', unpacked(await turnInBands(path, metadata, folder)));
}

try {
  await SIZES[sizes].render(await turned(await decoded(await pictureAt(original))), folder);
} catch (error) {
  console.error(String(error));
  process.exitCode = UNREADABLE_EXIT_CODE;
}
