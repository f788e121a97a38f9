import { join } from 'node:path';
import sharp from 'sharp';
import { UNREADABLE_EXIT_CODE } from '../refusal.ts';
import { convertInBands, needsBands, turnInBands, unpacked } from './bands.ts';
import { DECODING, SIZES, streams, type Sizes } from './picture-sizes.ts';

const [sizes, original, folder] = process.argv.slice(2) as [Sizes, string, string];

/** A copy that is read line by line, so that the decoder's memory is free again for what follows. */
async function decoded(path: string) {
  const metadata = await sharp(path).metadata();
  const copy = join(folder, 'decoded');
  const heif = metadata.format === 'heif' ? await import('./heic.ts') : undefined;
  const wide = metadata.compression === 'av1' && (await heif?.wideColourIn(path, metadata.hasProfile));
  if (metadata.compression === 'hevc') await heif?.heicToJpeg(path, metadata.icc, copy);
  else if (wide) await unpacked(await convertInBands(path, wide, folder)).toFile(copy);
  else if (sizes === 'large' && !streams(metadata))
    await unpacked(sharp(path, DECODING).keepExif()).toFile(copy);
  else return path;
  return copy;
}

/** The preview is turned after it has been shrunk, which takes little. */
async function turned(path: string) {
  const metadata = await sharp(path).metadata();
  if (sizes !== 'large' || !needsBands(metadata)) return path;
  const copy = join(folder, 'turned');
  await unpacked(await turnInBands(path, metadata, folder)).toFile(copy);
  return copy;
}

try {
  await SIZES[sizes].render(await turned(await decoded(original)), folder);
} catch (error) {
  console.error(String(error));
  process.exitCode = UNREADABLE_EXIT_CODE;
}
