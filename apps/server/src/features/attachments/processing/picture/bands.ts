import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp, { type Metadata, type Region, type Sharp } from 'sharp';
import { DECODING } from './picture-sizes.ts';
import { withProfile } from './profile.ts';
import { converterFrom, type Nclx } from './wide-colour.ts';

const BAND_PIXELS = 12_000_000;
/** The orientations that bring the last stored rows or columns to the top. */
const END_FIRST = [3, 4, 7, 8];

export const unpacked = (image: Sharp) => image.png({ compressionLevel: 0 });

/** Puts bands below each other by way of files, so that memory holds one at a time. Only the last may be lower. */
export async function stack(
  bands: Iterable<Sharp> | AsyncIterable<Sharp>,
  region: Region,
  folder: string,
  icc?: Buffer,
) {
  const files: string[] = [];
  for await (const band of bands) {
    const file = join(folder, `band-${files.length}`);
    // The stack takes its profile from the first band.
    if (icc && files.length === 0) await writeFile(file, withProfile(await unpacked(band).toBuffer(), icc));
    else await unpacked(band).toFile(file);
    files.push(file);
  }
  return (files.length > 1 ? sharp(files, { join: { across: 1 } }) : sharp(files[0])).extract(region);
}

/** libvips would hold the whole picture to turn it. */
export const needsBands = ({ orientation = 1, width, height }: Metadata) =>
  orientation >= 3 && width * height > BAND_PIXELS;

export function turnInBands(path: string, { orientation = 1, autoOrient }: Metadata, folder: string) {
  const { width, height } = autoOrient;
  const rows = Math.ceil(BAND_PIXELS / width);
  function* bands() {
    for (let top = 0; top < height; top += rows) {
      const size = Math.min(rows, height - top);
      const start = END_FIRST.includes(orientation) ? height - top - size : top;
      const stored =
        orientation >= 5
          ? { left: start, top: 0, width: size, height: width }
          : { left: 0, top: start, width, height: size };
      yield sharp(path, DECODING).extract(stored).autoOrient();
    }
  }
  return stack(bands(), { left: 0, top: 0, width, height }, folder);
}

/** The picture in 8-bit sRGB. It is decoded once, to a file from which bands can be read. */
export async function convertInBands(path: string, nclx: Nclx, folder: string) {
  const deep = join(folder, 'deep');
  const decoding = sharp(path, { ...DECODING, ignoreIcc: true })
    .removeAlpha()
    .toColourspace('rgb16');
  const { width, height } = await unpacked(decoding).toFile(deep);
  const [rows, convert] = [Math.ceil(BAND_PIXELS / width), converterFrom(nclx, 0xffff)];
  async function* bands() {
    for (let top = 0; top < height; top += rows) {
      const size = { width, height: Math.min(rows, height - top) };
      const band = sharp(deep, DECODING).extract({ left: 0, top, ...size });
      const bytes = await band.toColourspace('rgb16').raw({ depth: 'ushort' }).toBuffer();
      yield sharp(convert(new Uint16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2)), {
        raw: { ...size, channels: 3 },
      });
    }
  }
  return stack(bands(), { left: 0, top: 0, width, height }, folder);
}
