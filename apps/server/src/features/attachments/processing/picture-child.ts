import { join } from 'node:path';
import sharp from 'sharp';
import { DECODING, SIZES, streams, type Sizes } from './picture-sizes.ts';
import { UNREADABLE_EXIT_CODE } from './refusal.ts';

const [sizes, original, folder] = process.argv.slice(2) as [Sizes, string, string];

async function readable() {
  const metadata = await sharp(original).metadata();
  const copy = join(folder, 'decoded');
  if (metadata.compression === 'hevc')
    await (await import('./heic.ts')).heicToJpeg(original, metadata.icc, copy);
  // So that the decoder's memory is free again before the picture is held whole to turn it.
  else if (sizes === 'large' && !streams(metadata))
    await sharp(original, DECODING).keepExif().png({ compressionLevel: 0 }).toFile(copy);
  else return original;
  return copy;
}

try {
  await SIZES[sizes].render(await readable(), folder);
} catch (error) {
  console.error(String(error));
  process.exitCode = UNREADABLE_EXIT_CODE;
}
